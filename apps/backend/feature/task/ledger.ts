import type { MembershipId, TaskEventKind, TaskId, UserId } from "@shiftpoints/contract";
import type { EventDetails, TypeCounts } from "@shiftpoints/infra/schema";
import type { LocalDate, Present, Rota } from "@shiftpoints/rules";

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
  /** Covers the ledger's dates. */
  rota: Rota;
  typeTotals: TypeCounts;
};

/** What to read: these tasks' assignees and these people, on these tasks' dates and these dates. */
export type LedgerScope = { taskIds: TaskId[]; userIds?: UserId[]; dates?: LocalDate[] };

/** The whole days that a change concerns, as they were stored at one moment. */
export type Ledger = {
  members: Map<UserId, LedgerMember>;
  dates: Set<LocalDate>;
  /** Every task of those members on those dates, excused ones too. */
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
