import { LIMITS, type ProblemId, type Problems } from "@shiftpoints/contract";
import { companies, isOpenProblem } from "@shiftpoints/infra/schema";
import { type Present, toInstant } from "@shiftpoints/rules";
import { eq, type SQL, sql } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { notFound } from "../../lib/apiError";
import { type AreaSql, areaSql, readArea } from "../../lib/area";
import type { ActiveMember } from "../../lib/caller";
import { isProblemListedFor, isProblemVisibleTo } from "../../lib/visibleProblems";
import { type ProblemRow, problemRows, toProblem } from "./problemView";

const PAGE = LIMITS.problemsPerAnswer;

const newest = (condition: SQL, most: number) => sql`(
  select * from problems where ${condition}
  order by reported_at desc, id desc limit ${sql.raw(String(most))})`;

/** For the board. `state` differs whenever anything stored of the others does. */
export function openProblemsSql({ hasProblem }: AreaSql) {
  const isOpenHere = sql`${hasProblem} and ${isOpenProblem}`;
  const listed = newest(isOpenHere, PAGE);
  const count = sql<number>`(select count(*)::int from problems where ${isOpenHere})`;
  // With `exists`, the planner would count on luck and read through everybody's.
  const hasAny = sql<boolean>`(select max(reported_at) is not null from problems where ${hasProblem})`;
  const state = sql<string>`(
    select concat_ws('|', ${count}, ${hasAny}, sum(hashtextextended(listed::text, 0)))
    from ${listed} listed)`;
  return { rows: problemRows(listed), count, hasAny, state };
}

async function readRows(db: Queryable, { companyId }: ActiveMember, chosen: SQL) {
  const { rows } = await db
    .select({ rows: problemRows(chosen) })
    .from(companies)
    .where(eq(companies.id, companyId))
    .then(onlyRow);
  return rows;
}

export async function readProblem(
  db: Queryable,
  caller: ActiveMember,
  id: ProblemId,
  present: Present,
) {
  const chosen = sql`select * from problems where id = ${id} and ${isProblemVisibleTo(caller)}`;
  const [row] = await readRows(db, caller, chosen);
  if (!row) throw notFound("Problem");
  return toProblem(row, present, caller.scope);
}

/** It names a place in the order and no row, so closing that problem loses none behind it. */
const cursorAfter = ({ closedAt, reportedAt, id }: ProblemRow) =>
  [closedAt ? "closed" : "open", Date.parse(reportedAt), id].join("_");

/** Which open and which closed problems come after a cursor. */
function remainingAfter(cursor: string | undefined) {
  if (!cursor) return { open: sql`true`, closed: sql`true` };
  const [among, time, id] = cursor.split("_");
  const older = sql`(reported_at, id) < (${toInstant(Number(time))}::timestamptz, ${id}::uuid)`;
  return among === "open"
    ? { open: older, closed: sql`true` }
    : { open: sql`false`, closed: older };
}

export async function readProblems(
  db: Queryable,
  caller: ActiveMember,
  { after, groupId }: { after?: string; groupId?: string },
  present: Present,
): Promise<Problems> {
  const isListed = groupId
    ? areaSql(await readArea(db, caller.scope, groupId)).hasProblem
    : isProblemListedFor(caller);
  const { open, closed } = remainingAfter(after);
  const pageOf = (condition: SQL) => newest(sql`${isListed} and ${condition}`, PAGE + 1);
  const chosen = sql`
    ${pageOf(sql`${isOpenProblem} and ${open}`)}
    union all ${pageOf(sql`not ${isOpenProblem} and ${closed}`)}`;
  const rows = await readRows(db, caller, chosen);

  const last = rows.length > PAGE && rows[PAGE - 1];
  return {
    problems: rows.slice(0, PAGE).map((row) => toProblem(row, present, caller.scope)),
    next: last ? cursorAfter(last) : undefined,
  };
}
