import type {
  Day,
  ExcusedTask,
  GroupId,
  RoutineId,
  Task,
  TaskId,
  UserId,
} from "@shiftpoints/contract";
import type { Excuse, HeldChance, HeldUntil, Unassigned } from "@shiftpoints/infra/schema";
import {
  type BonusTerms,
  compareTasks,
  dayFigures,
  dueAtOf,
  type Instant,
  type LocalDate,
  type Present,
  pointsEarnedBy,
  type RotaHours,
  rotaOn,
  taskStatus,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { claimantNames, type Reader, type StoredFlags, toFlags } from "./flagView";
import { type TaskColumns, taskPacking } from "./packedTasks";
import { STORED_PROOF, type StoredProof, toProof } from "./proofView";

/** A task with the names that it is shown with, and without what depends on the time of reading. */
export type StoredTask = Omit<
  Task,
  | "status"
  | "unassigned"
  | "shared"
  | "unpaidIds"
  | "dueAt"
  | "keptDeadline"
  | "earlierChances"
  | "groupId"
  | "routineId"
  | "routineItemId"
  | "flag"
  | "moreFlags"
  | "excuse"
  | "handedOnAs"
  | "bonusTerms"
  | keyof StoredProof
> &
  StoredFlags &
  StoredProof & {
    unassigned: Unassigned | null;
    shared: boolean;
    unpaidIds: UserId[] | null;
    keptDeadline: Instant | null;
    chances: HeldChance[] | null;
    groupId: GroupId | null;
    routineId: RoutineId | null;
    routineItemId: string | null;
    listOwnerId: UserId | null;
    heldUntil: HeldUntil | null;
    excuse: Excuse | null;
    handedOnAs: TaskId | null;
    bonusTerms: BonusTerms | null;
  };

export const STORED_TASK: TaskColumns<StoredTask> = {
  id: sql`t.id`,
  companyId: sql`t.company_id`,
  assigneeId: sql`memberships.user_id`,
  unassigned: sql`t.unassigned`,
  shared: sql`t.shared`,
  unpaidIds: sql`t.unpaid_ids`,
  assignerId: sql`t.assigner_id`,
  title: sql`t.title`,
  description: sql`t.description`,
  typeId: sql`t.type_id`,
  date: sql`t.date`,
  start: sql`t.start`,
  overnight: sql`t.overnight`,
  groupId: sql`t.group_id`,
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
  keptDeadline: { instant: sql`t.kept_deadline` },
  givenAt: { instant: sql`t.given_at` },
  reopenedAt: { instant: sql`t.reopened_at` },
  chances: sql`t.chances`,
  completedAt: { instant: sql`t.completed_at` },
  receivedAt: { instant: sql`t.received_at` },
  updatedAt: { instant: sql`t.updated_at` },
  ...STORED_PROOF,
};

export const storedTaskPacking = taskPacking<StoredTask>(STORED_TASK);

/** The tasks `t` that meet a condition and are filed under the outer `memberships` row. */
export const filedUnderMember = (condition: SQL) =>
  sql`tasks t where t.member_id = memberships.id and ${condition}`;

/** Those of them that are on her days: excused ones too, but no unassigned one. */
const onMembersDays = (condition: SQL) =>
  filedUnderMember(sql`t.unassigned is null and ${condition}`);

/** A condition for these. Its first half lets it use the index of excused tasks. */
export const isExcusedByDeparture = sql`t.excuse is not null and t.excuse ? 'departure'`;

// Each of the next three is a whole field of a select, and cannot stand within other SQL.

export const filedTasks = (condition: SQL) => storedTaskPacking.field(filedUnderMember(condition));

export const storedTasks = (condition: SQL) => storedTaskPacking.field(onMembersDays(condition));

/** The tasks whose ids a select gives, of whichever members of one company. */
export const storedTasksWithIds = (ids: SQL) =>
  storedTaskPacking.field(sql`
    tasks t join memberships on memberships.id = t.member_id where t.id = any(array(${ids}))`);

function chancesOfAssignee({ chances, assigneeId, date }: StoredTask): Task["earlierChances"] {
  const own = chances?.filter((held) => held.assigneeId === assigneeId && held.date === date);
  return own?.length ? own.map(({ from, until }) => ({ from, until })) : undefined;
}

/** Nobody misses a task that nobody has, but a shared list does. */
export const canBeMissed = ({ unassigned }: Pick<StoredTask, "unassigned">) =>
  !unassigned || unassigned === "anyone";

export const statusOf = (task: StoredTask, present: Present) =>
  canBeMissed(task) ? taskStatus(task, present) : "assigned";

/** An uncompleted one has no assignee, and a completed one has the points that it earned. */
function toShared(stored: StoredTask) {
  if (!stored.shared) return undefined;
  const shared = { shared: true, unpaidIds: stored.unpaidIds ?? undefined };
  return stored.unassigned
    ? { ...shared, assigneeId: null }
    : { ...shared, points: pointsEarnedBy(stored.assigneeId, stored) };
}

/**
 * What a list's people may read of an uncompleted task: no colleague's flag, and a Send back only
 * if it was of the reader's own work.
 */
export const asListedFor = (userId: UserId, stored: StoredTask): StoredTask => ({
  ...stored,
  assigneeId: userId,
  claims: stored.claims?.filter((claim) => claim.userId === userId) ?? null,
  check: stored.assigneeId === userId ? stored.check : null,
  chances: stored.chances?.map((chance) => ({ ...chance, assigneeId: userId })) ?? null,
});

/** Every field is named: after a spread, V8 would add the rest one by one. */
export function toTask(stored: StoredTask, present: Present, reader?: Reader): Task {
  const { flag, moreFlags } = toFlags(stored, reader);
  const task: Task = {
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
    groupId: stored.groupId,
    routineId: stored.routineId,
    routineItemId: stored.routineItemId,
    durationMin: stored.durationMin,
    points: stored.points,
    status: statusOf(stored, present),
    note: stored.note,
    flag,
    moreFlags,
    excuse: stored.excuse && toExcuse(stored.excuse),
    dueThrough: stored.dueThrough,
    givenAt: stored.givenAt,
    reopenedAt: stored.reopenedAt,
    earlierChances: chancesOfAssignee(stored),
    handedOnAs: stored.handedOnAs ?? undefined,
    bonusTerms: stored.bonusTerms ?? undefined,
    completedAt: stored.completedAt,
    receivedAt: stored.receivedAt,
    updatedAt: stored.updatedAt,
  };
  Object.assign(task, toProof(stored), toShared(stored));
  return task;
}

/** Leaves out the excused ones, which no answer has among its tasks. */
export const toTasks = (stored: StoredTask[], present: Present, reader?: Reader): Task[] =>
  stored.filter((task) => !task.excuse).map((task) => toTask(task, present, reader));

function toExcuse({ reason, departure }: Excuse) {
  return departure ? { reason, byDeparture: true } : { reason };
}

const toExcusedTasks = (stored: StoredTask[]): ExcusedTask[] =>
  stored.flatMap(({ id, title, start, overnight, groupId, excuse, handedOnAs, updatedAt }) =>
    excuse
      ? {
          id,
          title,
          start,
          overnight,
          groupId: groupId ?? undefined,
          ...toExcuse(excuse),
          handedOnAs: handedOnAs ?? undefined,
          updatedAt,
        }
      : [],
  );

type Schedule = { revision: number; rota: RotaHours; tasks: StoredTask[] };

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
