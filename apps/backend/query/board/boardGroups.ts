import type { Board, BoardGroup, BoardList, GroupId, UserId } from "@shiftpoints/contract";
import { companies, isOpenProblem, isShared } from "@shiftpoints/infra/schema";
import { type Present, sumBy, type TaskWithEnd } from "@shiftpoints/rules";
import { eq, type SQL, sql } from "drizzle-orm";
import { partition } from "es-toolkit/array";

import { onlyRow, type Queryable, type Slot } from "../../infra/database/database";
import { preparedForArea } from "../../lib/area";
import { jsonRows } from "../../lib/sqlJson";
import { taskWithEnd } from "../../lib/taskSql";
import { troubledDates } from "../../planning/routineProblems";
import { byGroup, groupLines, namedGroups } from "../groupLines";
import { type BoardExtent, type BoardSql, datesAhead, withWorkers } from "./boardExtent";
import { countLate, progressOf } from "./boardPeople";
import { isUnfinished, ownTasksAround, tasksToCheck } from "./boardTasks";

/** Those whose own line is about last night, because its shift still runs. */
type NightWorkers = { nightUserIds: UserId[] };

type Counted = { groupId: GroupId | null; count: number };

/** So many tasks that are alike. `isOfLine`: they have the date of their person's line. */
type WorkRow = Counted & TaskWithEnd & { isOfLine: boolean };

function workRows(board: BoardSql<NightWorkers>) {
  const { slot, area } = board;
  const alike = sql`group_id, date, due_through, overnight, start, duration_min, kept_deadline`;
  return jsonRows<WorkRow>(sql`
    select group_id as "groupId", is_of_line as "isOfLine", count, ${taskWithEnd} from (
      select ${alike}, date = line_date as is_of_line, max(completed_at) as completed_at, count(*)
      from (
        select id, case when user_id = any(${slot("nightUserIds")}::uuid[])
          then ${slot("dayBefore")}::date else ${slot("date")}::date end as line_date
        from memberships where ${area.hasWorker} offset 0) memberships,
        lateral (select * from ${ownTasksAround(board, sql`not ${isShared}`)} own offset 0) task
      where date = line_date or (${slot("isToday")}::boolean and date < line_date and ${isUnfinished})
      group by ${alike}, is_of_line, ${isUnfinished}) alike`);
}

const countedByGroup = (source: SQL) =>
  jsonRows<Counted>(sql`select group_id as "groupId", count(*) from ${source} group by group_id`);

/** What the board itself cannot tell: it has tasks by person, and cuts its longer lists short. */
const selectGroupRows = preparedForArea(
  "selectBoardGroups",
  (db, slot: Slot<BoardExtent & NightWorkers>, asked) => {
    const { statement, area } = withWorkers(db, asked);
    const board = { slot, area };
    return statement
      .select({
        groups: namedGroups(area),
        work: workRows(board),
        problems: countedByGroup(sql`problems where ${area.hasProblem} and ${isOpenProblem}`),
        toCheck: countedByGroup(tasksToCheck(board)),
        uncovered: countedByGroup(sql`(
          select distinct group_id, routine_id, kind, user_id, case when kind <> 'outgrown' then date end
          from ${troubledDates(datesAhead(board))}) listed`),
      })
      .from(companies)
      .where(eq(companies.id, area.companyId));
  },
);

const total = (rows: Counted[]) => sumBy(rows, ({ count }) => count);

const unfinishedOf = (rows: WorkRow[]) =>
  rows.flatMap((row) => (row.completedAt ? [] : Array<TaskWithEnd>(row.count).fill(row)));

function progressOfGroup(work: WorkRow[], { date }: BoardExtent, present: Present) {
  const [ofDate, before] = partition(work, (row) => row.isOfLine);
  const [unfinished, earlier] = [unfinishedOf(ofDate), unfinishedOf(before)];
  const tasks = total(ofDate);
  const completed = tasks - unfinished.length;
  return {
    ...progressOf({ date, tasks, completed, unfinished, earlier }, present),
    late: countLate([...unfinished, ...earlier], present),
  };
}

function progressOfLists(lists: BoardList[], { isToday }: BoardExtent): BoardGroup["shared"] {
  const current = lists.filter(({ state }) => !isToday || state === "running");
  return {
    total: sumBy(current, (list) => list.total),
    completed: sumBy(current, (list) => list.completed),
    late: sumBy(current, (list) => list.late),
    leftUndone: sumBy(lists, (list) => list.leftUndone),
  };
}

/** A statement of its own, which a company without groups never runs. */
export async function readBoardGroups(
  db: Queryable,
  board: Board,
  extent: BoardExtent,
  present: Present,
): Promise<BoardGroup[]> {
  const nightUserIds = board.members
    .filter(({ date }) => date < board.date)
    .map(({ userId }) => userId);
  const rows = onlyRow(await selectGroupRows(db, { ...extent, nightUserIds }));
  const workOf = byGroup(rows.work);
  const listsOf = byGroup(board.lists);
  const flaggedOf = byGroup(board.flagged);
  const problemsOf = byGroup(rows.problems);
  const checksOf = byGroup(rows.toCheck);
  const uncoveredOf = byGroup(rows.uncovered);
  const strandedOf = byGroup([
    ...board.leftWithAway,
    ...board.departures.flatMap(({ tasks }) => tasks),
  ]);
  const missesOf = byGroup(board.missed);

  return groupLines(rows.groups, (groupId) => ({
    ...progressOfGroup(workOf(groupId), extent, present),
    shared: progressOfLists(listsOf(groupId), extent),
    flagged: flaggedOf(groupId).length,
    problems: total(problemsOf(groupId)),
    toCheck: total(checksOf(groupId)),
    uncovered: total(uncoveredOf(groupId)),
    toHandOn: strandedOf(groupId).length,
    missed: missesOf(groupId).length,
  }));
}
