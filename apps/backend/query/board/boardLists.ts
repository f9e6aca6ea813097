import { type BoardList, LIMITS, type ListedTask, type Task } from "@shiftpoints/contract";
import { isExcused, isFlagged } from "@shiftpoints/infra/schema";
import {
  compareTasks,
  compareText,
  isItsDayOver,
  isLate,
  type Present,
  type TaskWithEnd,
  taskState,
  taskStatus,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";
import { groupBy, partition } from "es-toolkit/array";
import { pick } from "es-toolkit/object";

import { nameInCompany } from "../../lib/identitySql";
import { compareNames } from "../../lib/nameKey";
import { isoText, jsonRows } from "../../lib/sqlJson";
import { sharedTasks } from "../../lib/taskSql";
import type { BoardSql } from "./boardExtent";
import { around, isNotDismissed, isUnfinished } from "./boardTasks";

type SharedRow = Pick<BoardList, "routineId" | "name" | "groupId"> &
  Pick<Task, "id" | "title" | "givenAt" | "updatedAt"> &
  Pick<ListedTask, "userId" | "userName" | "handedOn"> &
  TaskWithEnd & { isWanted: boolean; isExcused: boolean };

// A flagged one is among the board's flags.
const isWanted = sql`(${isUnfinished} and excuse is null and handed_on_as is null
  and not ${isFlagged} and ${isNotDismissed})`;

/** Every task of the lists that the board shows. */
export function sharedRows(board: BoardSql) {
  const { slot, area } = board;
  const recent = area.findUnassigned((isOfArea) =>
    around(board, sql`select * from ${sharedTasks} where ${isOfArea}`),
  );
  const isOfLastNight = sql`overnight and date >= ${slot("nightsFrom")}::date`;
  return jsonRows<SharedRow>(sql`
    select list.*, task.*, doer.user_id as "userId",
      ${nameInCompany("doer.user_id", "doer.company_id")} as "userName"
    from (
      select routine_id as "routineId", date, (select name from routines where id = routine_id)
      from ${recent}
      where date = ${slot("date")} or (${slot("isToday")}::boolean and (${isOfLastNight} or ${isWanted}))
      group by routine_id, date) list
    cross join lateral (
      select id, member_id, group_id as "groupId", title, start, overnight,
        due_through as "dueThrough", duration_min as "durationMin", ${isWanted} as "isWanted",
        ${isExcused} as "isExcused", handed_on_as is not null as "handedOn",
        ${isoText("kept_deadline")} as "keptDeadline", ${isoText("completed_at")} as "completedAt",
        ${isoText("given_at")} as "givenAt", ${isoText("updated_at")} as "updatedAt"
      from ${sharedTasks}
      where routine_id = list."routineId" and date = list.date
        and ${area.filter(area.hasUnassignedTask)}
      offset 0) task
    left join lateral (
      select user_id, company_id from memberships
      where id = task.member_id and task."completedAt" is not null offset 0) doer on true
    order by task.id`);
}

function toListedTask(row: SharedRow, present: Present): ListedTask {
  const status = taskStatus(row, present);
  return {
    ...pick(row, ["id", "title", "date", "start", "overnight", "durationMin", "dueThrough"]),
    ...pick(row, ["keptDeadline", "completedAt", "updatedAt", "handedOn", "userId", "userName"]),
    status,
    late: isLate(row, present),
    leftUndone: status === "missed" && row.isWanted,
  };
}

/** A past day's list runs again while one of its tasks is reopened. */
function stateOf(rows: SharedRow[], present: Present): BoardList["state"] {
  const isPlanned = (row: SharedRow) =>
    taskState({ ...row, completedAt: null }, present) === "planned";
  const isOver = (row: SharedRow) =>
    isItsDayOver(row, present) && taskState(row, present) !== "open";
  if (rows.every(isPlanned)) return "planned";
  return rows.every(isOver) ? "over" : "running";
}

function toList(rows: SharedRow[], present: Present): BoardList[] {
  const [first] = rows.sort(compareTasks);
  if (!first) return [];
  const { routineId, name, groupId, date } = first;
  const [excusedRows, counted] = partition(rows, (row) => row.isExcused);
  const tasks = counted.map((row) => toListedTask(row, present));
  const excused = excusedRows.map((row) => pick(row, ["id", "title", "start", "overnight"]));
  const state = stateOf(counted.length > 0 ? counted : rows, present);
  const counts = {
    total: tasks.length,
    completed: tasks.filter((task) => task.completedAt).length,
    late: tasks.filter((task) => task.late).length,
    leftUndone: tasks.filter((task) => task.leftUndone).length,
  };
  return [{ routineId, name, groupId, date, state, ...counts, tasks, excused }];
}

const keyOf = ({ routineId, date, groupId }: Pick<BoardList, "routineId" | "date" | "groupId">) =>
  `${routineId} ${date} ${groupId}`;

const byDateAndName = (a: BoardList, b: BoardList) =>
  compareText(a.date, b.date) ||
  compareNames(a.name ?? "", b.name ?? "") ||
  compareText(keyOf(a), keyOf(b));

export function toLists(rows: SharedRow[], present: Present): BoardList[] {
  const lists = Object.values(groupBy(rows, keyOf)).flatMap((list) => toList(list, present));
  let room: number = LIMITS.sharedTasksOnBoard;
  return lists.sort(byDateAndName).map((list) => {
    room -= list.total + list.excused.length;
    return room >= 0 ? list : { ...list, tasks: [], excused: [] };
  });
}
