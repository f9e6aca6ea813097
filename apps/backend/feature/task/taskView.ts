import type { Day, Task } from "@shiftpoints/contract";
import type { WeeklyShift } from "@shiftpoints/infra/schema";
import {
  compareTasks,
  dayFigures,
  type LocalDate,
  taskStatus,
  weekdayOf,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { isoText, jsonRows } from "../../lib/sqlJson";

export type TaskRecord = Omit<Task, "status">;

/** The tasks `t` that meet a condition, all of them the outer `memberships` row's. */
export const taskRecords = (condition: SQL) =>
  jsonRows<TaskRecord>(sql`
    select t.id, t.company_id as "companyId", memberships.user_id as "assigneeId",
      t.assigner_id as "assignerId", assigner.display_name as "assignerName",
      t.title, t.description, t.type_id as "typeId", type.name as "typeName",
      type.color as "typeColor", t.date, t.start, t.duration_min as "durationMin", t.points, t.note,
      t.due_through as "dueThrough", ${isoText("t.given_at")} as "givenAt",
      ${isoText("t.reopened_at")} as "reopenedAt", ${isoText("t.completed_at")} as "completedAt",
      ${isoText("t.received_at")} as "receivedAt", ${isoText("t.updated_at")} as "updatedAt"
    from tasks t
    join users assigner on assigner.id = t.assigner_id
    join task_types type on type.id = t.type_id
    where t.member_id = memberships.id and ${condition}`);

export const toTask = (record: TaskRecord, today: LocalDate): Task => ({
  ...record,
  status: taskStatus(record, today),
});

type Schedule = { revision: number; shifts: WeeklyShift[]; tasks: TaskRecord[] };

export function toDay(schedule: Schedule, date: LocalDate, today: LocalDate): Day {
  const weekday = weekdayOf(date);
  const shift = schedule.shifts.find((weekly) => weekly.weekday === weekday);
  const tasks = schedule.tasks
    .filter((record) => record.date === date)
    .map((record) => toTask(record, today))
    .sort(compareTasks);
  return {
    date,
    shift: shift ? { start: shift.start, end: shift.end } : null,
    tasks,
    ...dayFigures(date, tasks, today),
    revision: schedule.revision,
  };
}
