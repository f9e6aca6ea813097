import { companies, isMove, type StoredEdits } from "@shiftpoints/infra/schema";
import { eq, sql } from "drizzle-orm";
import { uniqBy } from "es-toolkit/array";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { dayKey, type MemberDay } from "../../ledger/ledger";
import { type Area, areaSql } from "../../lib/area";
import { jsonRows } from "../../lib/sqlJson";
import { allTasks } from "../../lib/taskSql";
import type { TaskVersion } from "./knownRows";

type EditedTask = TaskVersion & { isUnassigned: boolean; newestFirst: StoredEdits[] | null };

function versionsOf({ isUnassigned, newestFirst, ...task }: EditedTask): TaskVersion[] {
  let version = task;
  const earlier = (newestFirst ?? []).map((edits) => {
    const before = Object.entries(edits).map(([field, edit]) => [field, edit?.from]);
    version = { ...version, ...Object.fromEntries(before) };
    return version;
  });
  return isUnassigned ? [task, ...earlier] : earlier;
}

/**
 * How tasks stood before each edit, and before they became unassigned, for those that are on these
 * days or may have left them.
 */
export async function readFormerVersions(db: Queryable, area: Area, rows: MemberDay[]) {
  const { companyId } = area;
  const days = uniqBy(rows, dayKey);
  const dates = sql`${sql.param(days.map((day) => day.date))}::text[]`;
  const userIds = sql`${sql.param(days.map((day) => day.assigneeId))}::uuid[]`;
  const onTheDays = sql`
    select tasks.id from unnest(${userIds}, ${dates}::date[]) as wanted(user_id, date)
    join memberships on memberships.user_id = wanted.user_id and memberships.company_id = ${companyId}
    join ${allTasks} on tasks.member_id = memberships.id and tasks.date = wanted.date`;
  const moved = sql`
    select tasks.id from task_events join ${allTasks} on tasks.id = task_id
    where task_events.company_id = ${companyId} and ${isMove}
      and coalesce(details #>> '{edits,date,from}', tasks.date::text) = any(${dates})`;

  const found = await db
    .select({
      edited: jsonRows<EditedTask>(sql`
        select tasks.id, user_id as "assigneeId", date, start, overnight, title, description,
          unassigned is not null as "isUnassigned", history.edits as "newestFirst"
        from ${allTasks}
        join memberships on memberships.id = tasks.member_id
        cross join lateral (
          select jsonb_agg((details -> 'edits') - 'steps' order by task_events.id desc) as edits
          from task_events where task_id = tasks.id and details ? 'edits') history
        where tasks.id in (${onTheDays} union ${moved}) and unassigned is distinct from 'withdrawn'
          and ${areaSql(area).hasTask}
          and not shared and (history.edits is not null or unassigned is not null)`),
    })
    .from(companies)
    .where(eq(companies.id, companyId));
  return onlyRow(found).edited.flatMap(versionsOf);
}
