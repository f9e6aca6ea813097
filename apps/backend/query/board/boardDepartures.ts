import { type Departure, LIMITS } from "@shiftpoints/contract";
import { isFlagged } from "@shiftpoints/infra/schema";
import { compareTasks, compareText, type Present } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { MANAGER } from "../../ledger/flagView";
import type { PackedTasks } from "../../ledger/packedTasks";
import { storedTaskPacking, toTask } from "../../ledger/taskView";
import { nameInCompany } from "../../lib/identitySql";
import { byName } from "../../lib/nameKey";
import { isoText, jsonRows } from "../../lib/sqlJson";
import { excusedTasks } from "../../lib/taskSql";
import type { BoardSql, Midnights } from "./boardExtent";
import { ownTasks } from "./boardTasks";

/** How far back it looks for those who are members now, who may have years of excused tasks. */
const DAYS_FOR_A_MEMBER = sql.raw("30");

type DepartureRow = Pick<Departure, "userId" | "displayName"> & { packed: PackedTasks };

/** What the outer member's going excused, and nobody has handed on or dismissed. */
export function ownUnsettledTasks(board: BoardSql) {
  const since = sql`case when memberships.active
    then ${board.slot("date")}::date - ${DAYS_FOR_A_MEMBER} else '-infinity' end`;
  return sql`
    ${ownTasks(board, excusedTasks)} and date >= ${since} and not ${isFlagged}
      and excuse ? 'departure' and excuse #> '{departure,isDismissed}' is null`;
}

export function departureRows(board: BoardSql) {
  const unsettled = ownUnsettledTasks(board);
  return jsonRows<DepartureRow>(sql`
    select memberships.user_id as "userId", ${storedTaskPacking.pack(sql`(${unsettled}) t`)} as packed,
      ${nameInCompany("memberships.user_id", "memberships.company_id")} as "displayName"
    from memberships
    where ${board.slot("isToday")}::boolean and ${board.area.hasWorker} and exists (${unsettled} offset 0)`);
}

/** Her going may have excused nothing, and a manager must still hear of it, also after a weekend. */
export const recentlyLeft = ({ slot, area }: BoardSql<Midnights>) =>
  jsonRows<Pick<Departure, "userId" | "displayName" | "at">>(sql`
    select user_id as "userId", ${isoText("left_at")} as at,
      ${nameInCompany("memberships.user_id", "memberships.company_id")} as "displayName"
    from memberships
    where ${area.hasMember} and not active and left_at < ${slot("endsAt")}
      and left_at >= ${slot("beginsAt")}::timestamptz - interval '48 hours'
    order by left_at, user_id`);

function toDeparture({ packed, ...member }: DepartureRow, present: Present): Departure[] {
  const tasks = storedTaskPacking.unpack(packed);
  const [latest] = tasks
    .flatMap(({ excuse }) => excuse ?? [])
    .sort((a, b) => compareText(b.at, a.at));
  if (!latest?.departure) return [];
  const listed = tasks
    .toSorted((a, b) => compareText(a.date, b.date) || compareTasks(a, b))
    .slice(0, LIMITS.tasksPerRequest)
    .map((task) => toTask(task, present, MANAGER));
  return [{ ...member, hasLeft: latest.departure.hasLeft, at: latest.at, tasks: listed }];
}

export const toDepartures = (rows: DepartureRow[], present: Present): Departure[] =>
  rows.flatMap((row) => toDeparture(row, present)).sort(byName);
