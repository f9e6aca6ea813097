import type { TaskEventKind } from "@shiftpoints/contract";

import type { LedgerTask, TaskChange } from "./ledger";

const OVERRULING_KINDS: TaskEventKind[] = ["edited", "excused", "deleted"];

/**
 * A manager who edits, moves, excuses or deletes a routine's task overrules the routine. This is
 * what the routine must then remember, so that it neither undoes that nor makes the task again.
 */
export function routineExceptionOf(task: LedgerTask, { kind, details }: TaskChange["event"]) {
  const { routineId, routineItemId, date, assigneeId } = task;
  const isOverruled = OVERRULING_KINDS.includes(kind) && !details?.routineId;
  return routineId && routineItemId && isOverruled
    ? { routineId, routineItemId, date, assigneeId }
    : null;
}
