import type { MembershipId, TaskEventKind, TaskId, UserId } from "@shiftpoints/contract";
import type { EventDetails, TypeCounts } from "@shiftpoints/infra/schema";
import type { LocalDate, Present, Rota, TakenWork } from "@shiftpoints/rules";

import type { PushFact } from "../push/pushQueue";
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
  revision: number;
  /** Covers this member's days in the ledger. */
  rota: Rota;
  typeTotals: TypeCounts;
  /** What has left those days. Read only for a scope with `days`, since nothing else can return. */
  takenWork: (TakenWork & { date: LocalDate })[];
};

export type MemberDay = { assigneeId: UserId; date: LocalDate };

export const dayKey = ({ assigneeId, date }: MemberDay) => assigneeId + date;

/** A day that a stored task may land on. What is left out is as the task has it. */
type Landing = Partial<MemberDay> & { taskId: TaskId };

/** What to read: the days that these tasks are on, and some other days. */
export type LedgerScope = { taskIds: TaskId[]; days?: (MemberDay | Landing)[] };

/** The whole days that a change concerns, as they were stored at one moment. */
export type Ledger = {
  members: Map<UserId, LedgerMember>;
  /** Each as its `dayKey`. */
  days: Set<string>;
  /** Every task on those days, excused ones too. */
  tasks: Map<TaskId, LedgerTask>;
  present: Present;
};

/** One decision about one task. Points, tallies, revisions and `updatedAt` follow from it. */
export type TaskChange = {
  taskId: TaskId;
  /** The task as it is to be, or null to delete it. */
  task: LedgerTask | null;
  event: { kind: TaskEventKind; note?: string | null; details?: EventDetails };
  /** What its assignee is to be told. */
  push?: Pick<PushFact, "kind" | "reason">;
};
