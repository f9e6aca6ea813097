import type { TaskId } from "@shiftpoints/contract";
import {
  type Instant,
  isItsDayOver,
  isPastDeadline,
  type Present,
  presentAt,
  taskState,
  toInstant,
} from "@shiftpoints/rules";

import { createDayRoom, type Ledger, type LedgerTask, type TaskChange } from "./ledger";
import { existingTask } from "./managerChecks";

/**
 * Excuses a task, so that it does not turn missed. Its flag stays, since no manager has settled it.
 * A past day's reopened task is left alone, since excusing it would change that day's figures.
 */
export function decideRelease(ledger: Ledger, taskId: TaskId, hasLeft: boolean): TaskChange[] {
  const before = existingTask(ledger, taskId);
  if (isItsDayOver(before, ledger.present)) return [];
  const excuse = { reason: null, at: toInstant(ledger.present.now), departure: { hasLeft } };
  return [
    {
      taskId,
      task: { ...before, excuse },
      event: { kind: "excused", details: { departure: "excused" } },
    },
  ];
}

/** What was open when she left by her own act returns as missed, so that leaving mends no rate. */
function returnsWithHer(task: LedgerTask, leftAt: Instant | null, present: Present) {
  const { excuse, unassigned } = task;
  if (task.shared) return false;
  const isStillDue = !isPastDeadline(task, present);
  const wasOpenAt = (at: Instant) =>
    taskState(task, presentAt(Date.parse(at), present.zone)) === "open";
  if (excuse?.departure) return isStillDue || (excuse.departure.hasLeft && wasOpenAt(excuse.at));

  // While an unassigned task is still due, its routine says who gets it.
  if (excuse || !unassigned || unassigned === "withdrawn" || isStillDue) return false;
  const heldUntil = task.heldUntil?.[task.assigneeId];
  return Boolean(leftAt && heldUntil && heldUntil >= leftAt && wasOpenAt(leftAt));
}

/** Gives back what a departure took. Unlike a reopening, it gives no task more time. */
export function decideReturn(
  ledger: Ledger,
  taskIds: TaskId[],
  leftAt: Instant | null,
): TaskChange[] {
  const room = createDayRoom(ledger);
  return taskIds.flatMap((taskId): TaskChange[] => {
    const before = existingTask(ledger, taskId);
    if (!returnsWithHer(before, leftAt, ledger.present) || !room.fits(before)) return [];
    room.take(before);
    const task = { ...before, excuse: null, unassigned: null };
    return [{ taskId, task, event: { kind: "reopened", details: { departure: "returned" } } }];
  });
}

/** Takes a task that a departure excused off Today. It stays excused. */
export function decideLeftExcused(before: LedgerTask): TaskChange[] {
  const { id: taskId, excuse } = before;
  if (!excuse?.departure || excuse.departure.isDismissed) return [];
  const departure = { ...excuse.departure, isDismissed: true as const };
  const task = { ...before, excuse: { ...excuse, departure } };
  return [{ taskId, task, event: { kind: "miss_dismissed", details: { departure: "dismissed" } } }];
}
