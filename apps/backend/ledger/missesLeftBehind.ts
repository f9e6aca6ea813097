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

/** Nobody missed a task that is credited. A miss from before the credited date is still true. */
export function missesEndedBy({ tasks }: Ledger, { task, event }: TaskChange): LedgerTask[] {
  if (!task || event.kind !== "credited") return [];
  return [...tasks.values()].filter(
    (miss) => miss.handedOnAs === task.id && miss.date >= task.date,
  );
}

const deletionOf = ({ id }: LedgerTask): TaskChange => ({
  taskId: id,
  task: null,
  event: { kind: "deleted" },
});

/**
 * A miss stays a miss: an edit that takes a task off a day that is over leaves a copy of it there.
 * Every save passes through this, so no way of moving a task has to think of it.
 */
export function withMissesLeftBehind(ledger: Ledger, changes: TaskChange[]) {
  const { tasks, present } = ledger;
  return changes.flatMap((change) => {
    const { task: after, event } = change;
    const before = tasks.get(change.taskId);
    if (!before) return change;
    if (!KINDS_FOR_A_MISS.includes(event.kind)) checkNotHandedOn(before);
    if (event.kind === "credited")
      return [change, ...missesEndedBy(ledger, change).map(deletionOf)];

    const leavesItsList = event.kind === "assigned" && before.unassigned === "anyone";
    const isHandedOn =
      (event.kind === "edited" || leavesItsList) && after && dayKey(after) !== dayKey(before);
    return isHandedOn && !before.excuse && isItsDayOver(before, present)
      ? [change, missLeftBy(before, after, present)]
      : change;
  });
}
