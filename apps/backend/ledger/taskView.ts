import type { Day, ExcusedTask, RoutineId, Task, TaskId, UserId } from "@shiftpoints/contract";
import type { Excuse, HeldChance, HeldUntil, Unassigned } from "@shiftpoints/infra/schema";
import {
  type BonusTerms,
  compareTasks,
  dayFigures,
  dueAtOf,
  type Instant,
  type LocalDate,
  type Present,
  type Rota,
  rotaOn,
  taskStatus,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { nameInCompany } from "../lib/identitySql";
import { isoText, jsonRows, selectList } from "../lib/sqlJson";
import { claimantNames, type Reader, type StoredFlags, toFlags } from "./flagView";

/** A task with the names that it is shown with, and without what depends on the time of reading. */
export type StoredTask = Omit<
  Task,
  | "status"
  | "unassigned"
  | "dueAt"
  | "keptDeadline"
  | "earlierChances"
  | "routineId"
  | "routineItemId"
  | "flag"
  | "moreFlags"
  | "excuse"
  | "handedOnAs"
  | "bonusTerms"
> &
  StoredFlags & {
    unassigned: Unassigned | null;
    keptDeadline: Instant | null;
    chances: HeldChance[] | null;
    routineId: RoutineId | null;
    routineItemId: string | null;
    listOwnerId: UserId | null;
    heldUntil: HeldUntil | null;
    excuse: Excuse | null;
    handedOnAs: TaskId | null;
    bonusTerms: BonusTerms | null;
  };

const STORED_TASK: Record<keyof StoredTask, SQL> = {
  id: sql`t.id`,
  companyId: sql`t.company_id`,
  assigneeId: sql`memberships.user_id`,
  unassigned: sql`t.unassigned`,
  assignerId: sql`t.assigner_id`,
  assignerName: nameInCompany("t.assigner_id", "t.company_id"),
  title: sql`t.title`,
  description: sql`t.description`,
  typeId: sql`t.type_id`,
  typeName: sql`type.name`,
  typeColor: sql`type.color`,
  date: sql`t.date`,
  start: sql`t.start`,
  overnight: sql`t.overnight`,
  routineId: sql`t.routine_id`,
  routineItemId: sql`t.routine_item_id`,
  listOwnerId: sql`t.list_owner_id`,
  heldUntil: sql`t.held_until`,
  durationMin: sql`t.duration_min`,
  points: sql`t.points`,
  note: sql`t.note`,
  flag: sql`t.flag`,
  claims: sql`t.claims`,
  claimantNames,
  excuse: sql`t.excuse`,
  handedOnAs: sql`t.handed_on_as`,
  bonusTerms: sql`t.bonus_terms`,
  dueThrough: sql`t.due_through`,
  keptDeadline: isoText("t.kept_deadline"),
  givenAt: isoText("t.given_at"),
  reopenedAt: isoText("t.reopened_at"),
  chances: sql`t.chances`,
  completedAt: isoText("t.completed_at"),
  receivedAt: isoText("t.received_at"),
  updatedAt: isoText("t.updated_at"),
};

/** The tasks `t` that meet a condition and are filed under the outer `memberships` row. */
export const filedTasks = <More = unknown>(condition: SQL, more?: Record<keyof More, SQL>) =>
  jsonRows<StoredTask & More>(sql`
    select ${selectList({ ...STORED_TASK, ...more })}
    from tasks t
    join task_types type on type.id = t.type_id
    where t.member_id = memberships.id and ${condition}`);

/** A condition for `storedTasks`. Its first half lets it use the index of excused tasks. */
export const isExcusedByDeparture = sql`t.excuse is not null and t.excuse ? 'departure'`;

/** Those of them that are on her days: excused ones too, but no unassigned one. */
export const storedTasks = (condition: SQL) =>
  filedTasks(sql`t.unassigned is null and ${condition}`);

/** The tasks whose ids a select gives, of whichever members. */
export const storedTasksWithIds = (ids: SQL) =>
  jsonRows<StoredTask>(sql`
    select ${selectList(STORED_TASK)}
    from tasks t
    join memberships on memberships.id = t.member_id
    join task_types type on type.id = t.type_id
    where t.id = any(array(${ids}))`);

function chancesOfAssignee({ chances, assigneeId, date }: StoredTask): Task["earlierChances"] {
  const own = chances?.filter((held) => held.assigneeId === assigneeId && held.date === date);
  return own?.length ? own.map(({ from, until }) => ({ from, until })) : undefined;
}

/** Nobody misses a task that nobody has. */
export const statusOf = (task: StoredTask, present: Present) =>
  task.unassigned ? "assigned" : taskStatus(task, present);

export const toTask = (stored: StoredTask, present: Present, reader?: Reader): Task => ({
  id: stored.id,
  companyId: stored.companyId,
  assigneeId: stored.assigneeId,
  unassigned: stored.unassigned ? true : undefined,
  assignerId: stored.assignerId,
  assignerName: stored.assignerName,
  title: stored.title,
  description: stored.description,
  typeId: stored.typeId,
  typeName: stored.typeName,
  typeColor: stored.typeColor,
  date: stored.date,
  start: stored.start,
  overnight: stored.overnight,
  dueAt: dueAtOf(stored, present.zone),
  keptDeadline: stored.keptDeadline ?? undefined,
  routineId: stored.routineId,
  routineItemId: stored.routineItemId,
  durationMin: stored.durationMin,
  points: stored.points,
  status: statusOf(stored, present),
  note: stored.note,
  ...toFlags(stored, reader),
  excuse: stored.excuse && { reason: stored.excuse.reason },
  dueThrough: stored.dueThrough,
  givenAt: stored.givenAt,
  reopenedAt: stored.reopenedAt,
  earlierChances: chancesOfAssignee(stored),
  handedOnAs: stored.handedOnAs ?? undefined,
  bonusTerms: stored.bonusTerms ?? undefined,
  completedAt: stored.completedAt,
  receivedAt: stored.receivedAt,
  updatedAt: stored.updatedAt,
});

/** Leaves out the excused ones, which no answer has among its tasks. */
export const toTasks = (stored: StoredTask[], present: Present, reader?: Reader): Task[] =>
  stored.filter((task) => !task.excuse).map((task) => toTask(task, present, reader));

const toExcusedTasks = (stored: StoredTask[]): ExcusedTask[] =>
  stored.flatMap(({ id, title, start, overnight, excuse, handedOnAs, updatedAt }) =>
    excuse
      ? {
          id,
          title,
          start,
          overnight,
          reason: excuse.reason,
          handedOnAs: handedOnAs ?? undefined,
          updatedAt,
        }
      : [],
  );

type Schedule = { revision: number; rota: Rota; tasks: StoredTask[] };

export function toDay(schedule: Schedule, date: LocalDate, present: Present, reader?: Reader): Day {
  const stored = schedule.tasks.filter((task) => task.date === date).sort(compareTasks);
  const tasks = toTasks(stored, present, reader);
  return {
    date,
    ...rotaOn(date, schedule.rota),
    tasks,
    excused: toExcusedTasks(stored),
    ...dayFigures(date, tasks, present),
    revision: schedule.revision,
  };
}
