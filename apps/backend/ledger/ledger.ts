import {
  type GroupId,
  LIMITS,
  type MembershipId,
  type TaskChangeRequest,
  type TaskEventKind,
  type TaskId,
  type UserId,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import type { EventDetails, TypeCounts } from "@shiftpoints/infra/schema";
import {
  addDays,
  type LocalDate,
  type Present,
  type RotaHours,
  type TakenWork,
} from "@shiftpoints/rules";

import { invalidField } from "../lib/apiError";
import type { Scope } from "../lib/scope";
import type { Finding } from "./findings";
import type { PushFact } from "./pushQueue";
import type { StoredTask } from "./taskView";

export type LedgerTask = StoredTask & {
  membershipId: MembershipId;
  /** Every tap that ever completed, flagged or unflagged it. */
  appliedActionIds: string[];
};

export type LedgerMember = {
  id: MembershipId;
  userId: UserId;
  active: boolean;
  groupIds: GroupId[];
  revision: number;
  /** Covers this member's days in the ledger. */
  rota: RotaHours;
  typeTotals: TypeCounts;
  /** What has left those days. */
  takenWork: (TakenWork & { date: LocalDate })[];
};

export type MemberDay = { assigneeId: UserId; date: LocalDate };

export const dayKey = ({ assigneeId, date }: MemberDay) => assigneeId + date;

/** A day that a stored task may land on. What is left out is as the task has it. */
type Landing = Partial<MemberDay> & { taskId: TaskId };

/** What to read: the days that these tasks are on, and some other days. */
export type LedgerExtent = { taskIds: TaskId[]; days?: (MemberDay | Landing)[] };

type Holder = Pick<LedgerMember, "id" | "active" | "groupIds">;

/** The whole days that a change concerns, as they were stored at one moment. */
export type Ledger = {
  members: Map<UserId, LedgerMember>;
  /** Each as its `dayKey`. */
  days: Set<string>;
  /** Every task on those days, excused ones too, and the unassigned ones that the extent names. */
  tasks: Map<TaskId, LedgerTask>;
  present: Present;
  /** Set where a lead decides. `members` and `tasks` then lack all that is outside her scope. */
  lead?: {
    scope: Scope;
    /** She can give them no work, but they may hold or claim a task of her groups. */
    outsiders: Map<UserId, Holder>;
    /** Her own tasks outside her groups. */
    ownTaskIds: Set<TaskId>;
  };
};

/** Someone whom a task names already. Whoever is to be given work is looked up in `members`. */
export const holderIn = ({ members, lead }: Ledger, userId: UserId): Holder | undefined =>
  members.get(userId) ?? lead?.outsiders.get(userId);

/** One decision about one task. Points, tallies, revisions and `updatedAt` follow from it. */
export type TaskChange = {
  taskId: TaskId;
  /** The task as it is to be, or null to delete it. */
  task: LedgerTask | null;
  event: { kind: TaskEventKind; note?: string | null; details?: EventDetails };
  /** What its assignee is to be told. */
  push?: Pick<PushFact, "kind" | "reason">;
  /** What its author found wrong, which opens a problem. */
  finding?: Finding;
};

export type TaskEdit = TaskChangeRequest & { id: TaskId };

/** The days that some edited tasks are on, and those that they may land on. */
export function extentOfEdits(edits: TaskEdit[], today: LocalDate): LedgerExtent {
  // A past day's task that is reassigned moves to today, and midnight may pass while this runs.
  const todayThen = [today, addDays(today, 1)];
  const assigneeIds = new Set(edits.flatMap(({ assigneeId }) => assigneeId ?? []));
  return {
    taskIds: edits.map(({ id }) => id),
    days: [
      ...edits.map(({ id, assigneeId, date }) => ({ taskId: id, assigneeId, date })),
      ...[...assigneeIds].flatMap((assigneeId) => todayThen.map((date) => ({ assigneeId, date }))),
    ],
  };
}

export const dayIsFull = () =>
  invalidField("date", phrase("refusal.dayIsFull", { most: LIMITS.tasksPerMemberAndDay }));

/** The room in each member's days, as the changes decided so far leave it. Only tasks that count take any. */
export function createDayRoom(ledger: Ledger) {
  const counts = new Map<string, number>();
  const countOn = (day: MemberDay) => counts.get(dayKey(day)) ?? 0;
  const take = (day: MemberDay, tasks = 1) => counts.set(dayKey(day), countOn(day) + tasks);
  for (const task of ledger.tasks.values()) {
    if (!task.excuse && !task.unassigned && !task.shared) take(task);
  }

  return {
    fits: (day: MemberDay, tasks = 1) => countOn(day) + tasks <= LIMITS.tasksPerMemberAndDay,
    take,
    free: (day: MemberDay) => take(day, -1),
  };
}
