import { randomUUID } from "node:crypto";

import type { TaskEventKind, TaskId } from "@shiftpoints/contract";
import { isItsDayOver, isPastDeadline, type Present } from "@shiftpoints/rules";

import { dayKey, type Ledger, type LedgerTask, type TaskChange } from "./ledger";
import { checkNotHandedOn } from "./managerChecks";

/** All that can be done to a miss that stayed behind. Anything else could pay its work twice. */
const KINDS_FOR_A_MISS: TaskEventKind[] = ["excused", "deleted", "miss_dismissed"];

function missLeftBy(before: LedgerTask, after: LedgerTask, present: Present): TaskChange {
  const id = randomUUID() as TaskId;
  const { assigneeId, date } = before;
  // The time that a reopening gave goes on with the task.
  const deadline = isPastDeadline(before, present)
    ? {}
    : { dueThrough: date, keptDeadline: null, reopenedAt: null };
  const task: LedgerTask = {
    ...before,
    ...deadline,
    id,
    handedOnAs: before.id,
    flag: null,
    claims: null,
    claimantNames: null,
    check: null,
    chances: null,
    routineItemId: null,
    appliedActionIds: [],
  };
  const handedOnTo = { assigneeId: after.assigneeId, date: after.date };
  return {
    taskId: id,
    task,
    event: { kind: "handed_on", details: { assigneeId, date, handedOnTo } },
  };
}

/**
 * A miss stays a miss: an edit that takes a task off a day that is over leaves a copy of it there.
 * Every save passes through this, so no way of moving a task has to think of it.
 */
export function withMissesLeftBehind({ tasks, present }: Ledger, changes: TaskChange[]) {
  return changes.flatMap((change) => {
    const { task: after, event } = change;
    const before = tasks.get(change.taskId);
    if (!before) return change;
    if (!KINDS_FOR_A_MISS.includes(event.kind)) checkNotHandedOn(before);

    const isHandedOn = event.kind === "edited" && after && dayKey(after) !== dayKey(before);
    return isHandedOn && !before.excuse && isItsDayOver(before, present)
      ? [change, missLeftBy(before, after, present)]
      : change;
  });
}
