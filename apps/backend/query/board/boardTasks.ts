// How a board finds its tasks. `offset 0` keeps the planner to one member at a time, and so to the indexes.
import { LIMITS } from "@shiftpoints/contract";
import { isFlagged, isReopenedAfterItsDate } from "@shiftpoints/infra/schema";
import { type SQL, sql } from "drizzle-orm";

import { waitsForCheck } from "../../lib/checkSql";
import { allTasks, countedTasks, tasksOnDays } from "../../lib/taskSql";
import { type BoardSql, type Midnights, onBothDays } from "./boardExtent";

export const isUnfinished = sql`completed_at is null`;

/** Those of the outer member's tasks that the board is about. More conditions can follow. */
export const ownTasks = ({ area }: BoardSql, table: SQL) => sql`
  select * from ${table} where member_id = memberships.id and ${area.filter(area.hasTask)}`;

/**
 * Those of a select's tasks that are dated on the board's date or the day before, or were reopened
 * for one of those. Each half has its own index.
 */
export const around = (board: BoardSql, select: SQL) => sql`(
  ${select} and date ${onBothDays(board)}
  union all
  ${select} and ${isReopenedAfterItsDate} and due_through ${onBothDays(board)}
    and date < ${board.slot("dayBefore")}::date)`;

export const ownTasksAround = (board: BoardSql, condition: SQL) =>
  around(board, sql`${ownTasks(board, tasksOnDays)} and ${condition}`);

/** What a select of the outer member's tasks gives for all of the board's workers together. */
export const ofEachWorker = ({ area }: BoardSql, tasks: SQL) => sql`(
  select found.*, memberships.active
  from memberships, lateral (select * from (${tasks}) own offset 0) found
  where ${area.hasWorker}) tasks`;

/** A whole company has an index for each such condition, and so has each member. */
function searched(board: BoardSql, table: SQL, condition: SQL) {
  const { slot, area } = board;
  const isListed = sql`${condition} and (${slot("isToday")}::boolean or date = ${slot("date")})`;
  return area.isOfGroups
    ? ofEachWorker(board, sql`${ownTasks(board, table)} and ${isListed}`)
    : sql`(select * from ${table} where ${area.hasTask} and ${isListed}) tasks`;
}

export const flaggedTasks = (board: BoardSql) => searched(board, allTasks, isFlagged);

/** The bound spares reading what is planned. A change of zone can put done work two days ahead. */
export const tasksToCheck = (board: BoardSql) =>
  searched(board, tasksOnDays, sql`${waitsForCheck} and date <= ${board.slot("date")}::date + 2`);

export const latestToCheck = (board: BoardSql) => sql`(
  select id, member_id from ${tasksToCheck(board)}
  order by date desc, completed_at desc, id
  limit ${sql.raw(String(LIMITS.tasksToCheckOnBoard))}) waiting`;

const idsAround = (board: BoardSql, condition: SQL) =>
  sql`select id from ${ofEachWorker(board, ownTasksAround(board, condition))} where active`;

export function noteIds(board: BoardSql<Midnights>) {
  const { slot } = board;
  const arrivedOnDate = sql`received_at >= ${slot("beginsAt")} and received_at < ${slot("endsAt")}`;
  return idsAround(board, sql`note is not null and (date = ${slot("date")} or ${arrivedOnDate})`);
}

/** A miss that a manager has dismissed is listed again only after a change that was not undone. */
export const isNotDismissed = sql`
  (select kind from (
    select id, kind, lead(kind) over (order by id) as next from task_events where task_id = tasks.id) history
  where kind <> 'restored' and next is distinct from 'restored' order by id desc limit 1)
  is distinct from 'miss_dismissed'`;

export function missIds(board: BoardSql) {
  const { slot } = board;
  const wasDue = sql`${isUnfinished} and due_through = ${slot("missedOn")}`;
  // Today lists what needs a manager, which a miss that was handed on no longer does.
  const isOfInterest = sql`(handed_on_as is null or not ${slot("isToday")}::boolean)`;
  return idsAround(
    board,
    sql`${wasDue} and ${isOfInterest} and not ${isFlagged} and ${isNotDismissed}`,
  );
}

/** Only its own people's: whether anyone else is away, a lead is not told. */
export function leftWithAwayIds(board: BoardSql) {
  const { slot, area } = board;
  const own = ownTasks(board, countedTasks);
  return sql`
    select found.id
    from memberships,
      lateral (
        select date from rota_days
        where member_id = memberships.id and away
          and date between ${slot("aheadFrom")}::date and ${slot("aheadTo")}::date
        offset 0) absence,
      lateral (
        ${own} and date = absence.date
        union all
        ${own} and ${isReopenedAfterItsDate} and due_through = absence.date
        offset 0) found
    where ${area.hasMember} and memberships.active and ${isUnfinished} and not ${isFlagged}`;
}
