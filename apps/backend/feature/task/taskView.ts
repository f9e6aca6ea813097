import type { CompanyId, Day, Task, TaskId, TaskTypeId, UserId } from "@shiftpoints/contract";
import type { WeeklyShift } from "@shiftpoints/infra/schema";
import {
  compareTasks,
  dayFigures,
  deadlineOf,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Present,
  shiftOn,
  taskStatus,
  toInstant,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { isoText } from "../../lib/sqlJson";

/** A list, because without field names a week of these is a third cheaper to build and to parse. */
export type TaskRecord = [
  id: TaskId,
  companyId: CompanyId,
  assigneeId: UserId,
  assignerId: UserId,
  assignerName: string,
  title: string,
  description: string,
  typeId: TaskTypeId,
  typeName: string,
  typeColor: string,
  date: LocalDate,
  start: LocalTime,
  durationMin: number,
  points: number,
  note: string | null,
  dueThrough: LocalDate,
  givenAt: Instant,
  reopenedAt: Instant | null,
  completedAt: Instant | null,
  receivedAt: Instant | null,
  updatedAt: Instant,
  overnight: boolean,
];

/** The tasks `t` that meet a condition, all of them the outer `memberships` row's. */
export const taskRecords = (condition: SQL) => sql<TaskRecord[]>`(
  select coalesce(json_agg(json_build_array(
    t.id, t.company_id, memberships.user_id, t.assigner_id, assigner.display_name, t.title,
    t.description, t.type_id, type.name, type.color, t.date, t.start, t.duration_min, t.points,
    t.note, t.due_through, ${isoText("t.given_at")}, ${isoText("t.reopened_at")},
    ${isoText("t.completed_at")}, ${isoText("t.received_at")}, ${isoText("t.updated_at")},
    t.overnight
  )), '[]')
  from tasks t
  join users assigner on assigner.id = t.assigner_id
  join task_types type on type.id = t.type_id
  where t.member_id = memberships.id and ${condition})`;

export const toTasks = (records: TaskRecord[], present: Present): Task[] =>
  records.map((record) => ({
    id: record[0],
    companyId: record[1],
    assigneeId: record[2],
    assignerId: record[3],
    assignerName: record[4],
    title: record[5],
    description: record[6],
    typeId: record[7],
    typeName: record[8],
    typeColor: record[9],
    date: record[10],
    start: record[11],
    overnight: record[21],
    dueAt: toInstant(deadlineOf({ dueThrough: record[15], overnight: record[21] }, present.zone)),
    durationMin: record[12],
    points: record[13],
    status: taskStatus(
      { date: record[10], dueThrough: record[15], overnight: record[21], completedAt: record[18] },
      present,
    ),
    note: record[14],
    dueThrough: record[15],
    givenAt: record[16],
    reopenedAt: record[17],
    completedAt: record[18],
    receivedAt: record[19],
    updatedAt: record[20],
  }));

type Schedule = { revision: number; shifts: WeeklyShift[]; tasks: Task[] };

export function toDay(schedule: Schedule, date: LocalDate, today: LocalDate): Day {
  const tasks = schedule.tasks.filter((task) => task.date === date).sort(compareTasks);
  return {
    date,
    shift: shiftOn(date, schedule.shifts),
    tasks,
    ...dayFigures(date, tasks, today),
    revision: schedule.revision,
  };
}
