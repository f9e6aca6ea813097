import {
  type MembershipId,
  NO_GROUP,
  type TaskEventKind,
  type TaskId,
} from "@shiftpoints/contract";
import type {
  dayTallies,
  lateChanges,
  pointEntries,
  routineExceptions,
  StoredProblem,
  takenWork,
  taskEvents,
  tasks,
} from "@shiftpoints/infra/schema";
import { isPastDeadline, type LocalDate, toInstant } from "@shiftpoints/rules";

import type { Ledger, LedgerTask, TaskChange } from "./ledger";
import type { PushFact } from "./pushQueue";
import { canBeMissed } from "./taskView";

type DayKey = { membershipId: MembershipId; date: LocalDate };
type PointEntry = Omit<typeof pointEntries.$inferSelect, "id">;

/** What one save writes. Each list is one step of its statement. */
export type LedgerRows = {
  newTasks: (typeof tasks.$inferSelect)[];
  changedTasks: (typeof tasks.$inferSelect)[];
  deletedTasks: { id: TaskId }[];
  credits: PointEntry[];
  forfeitedCredits: { taskId: TaskId }[];
  bonuses: PointEntry[];
  forfeitedBonuses: DayKey[];
  tallies: (typeof dayTallies.$inferSelect)[];
  emptiedDays: DayKey[];
  takenWork: (typeof takenWork.$inferSelect)[];
  lateChanges: (typeof lateChanges.$inferSelect)[];
  events: Omit<typeof taskEvents.$inferSelect, "id">[];
  pushes: PushFact[];
  problems: StoredProblem[];
  routineExceptions: (typeof routineExceptions.$inferSelect)[];
};

export const noRows = (): LedgerRows => ({
  newTasks: [],
  changedTasks: [],
  deletedTasks: [],
  credits: [],
  forfeitedCredits: [],
  bonuses: [],
  forfeitedBonuses: [],
  tallies: [],
  emptiedDays: [],
  takenWork: [],
  lateChanges: [],
  events: [],
  pushes: [],
  problems: [],
  routineExceptions: [],
});

/** A flag, a dismissal, a Pass or a second completion changes no figure. */
const changesNoFigure = ({ event }: TaskChange) =>
  event.kind.startsWith("flag") ||
  ["miss_dismissed", "passed", "also_completed"].includes(event.kind);

/** The days that these changes alter after they were over. A night is over at the next noon. */
export function lateChangesOf({ tasks, present }: Ledger, changes: TaskChange[]) {
  const days = new Map<string, LedgerRows["lateChanges"][number]>();
  const changedAt = toInstant(present.now);
  for (const change of changes) {
    const task = tasks.get(change.taskId);
    if (!task || changesNoFigure(change)) continue;
    // A credit can bring a task to a past day.
    for (const side of [task, change.task ?? task]) {
      const { membershipId, date, overnight, unassigned } = side;
      const isOver = isPastDeadline({ dueThrough: date, overnight }, present);
      if (!isOver || !canBeMissed({ unassigned })) continue;
      const groupKey = side.groupId ?? NO_GROUP;
      days.set(membershipId + date + groupKey, { membershipId, date, groupKey, changedAt });
    }
  }
  return [...days.values()];
}

export const listOwnerOf = (task: Pick<LedgerTask, "listOwnerId" | "assigneeId">) =>
  task.listOwnerId ?? task.assigneeId;

const OVERRULING_KINDS: TaskEventKind[] = ["assigned", "edited", "excused", "deleted"];

/**
 * A manager who gives, edits, moves, excuses or deletes a routine's task overrules the routine. This is
 * what the routine must then remember, so that it neither undoes that nor makes the task again.
 */
export function routineExceptionOf(task: LedgerTask, { kind, details }: TaskChange["event"]) {
  const { routineId, routineItemId, date } = task;
  const assigneeId = listOwnerOf(task);
  const isOverruled = OVERRULING_KINDS.includes(kind) && !details?.routineId;
  return routineId && routineItemId && isOverruled
    ? { routineId, routineItemId, date, assigneeId }
    : null;
}
