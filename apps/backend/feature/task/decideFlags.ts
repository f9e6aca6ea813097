import type { FlagRequest, TaskId, TaskToSettle, UserId } from "@shiftpoints/contract";
import { changedSinceSeen, type Instant, type Present, toInstant } from "@shiftpoints/rules";

import { ApiError } from "../../lib/apiError";
import { excusedMeanwhile, refusalOf, takenAway } from "./employeeRefusals";
import { findFlag } from "./flagView";
import type { Ledger, LedgerTask, TaskChange } from "./ledger";
import { checkSeen, existingTask } from "./managerChecks";
import { type ActionId, claimsWithout, hasFlagAction, withFlagAction } from "./storedFlags";
import { toTask } from "./taskView";

function checkUndone(task: LedgerTask, present: Present) {
  if (!task.completedAt) return;
  const details = { task: toTask(task, present) };
  throw new ApiError(409, "task_completed", "This task is completed already.", details);
}

/** A mistake is about one tick. If that has been undone, a later tick is not meant. */
function checkStillTicked(task: LedgerTask, flaggedAt: number, present: Present) {
  if (!task.completedAt) {
    const details = { task: toTask(task, present) };
    throw new ApiError(409, "task_not_completed", "This task is not completed.", details);
  }
  if (task.reopenedAt && flaggedAt < Date.parse(task.reopenedAt)) {
    throw refusalOf("reopened", task, present);
  }
}

/**
 * Replaces the assignee's earlier flag. A tap that is sent again changes nothing, even after a
 * dismissal. `completedAt` comes with a completion that arrived too late.
 */
export function decideFlag(
  { tasks, present }: Ledger,
  { taskId, userId }: { taskId: TaskId; userId: UserId },
  { reason, note, actionId, flaggedAt, seen, completedAt }: FlagRequest & { completedAt?: Instant },
): TaskChange[] {
  const task = tasks.get(taskId);
  if (task?.assigneeId !== userId) throw takenAway();
  if (task.excuse) throw excusedMeanwhile();
  if (hasFlagAction(task, actionId)) return [];

  const claimedAt = flaggedAt ? Date.parse(flaggedAt) : present.now;
  if (reason === "mistake") checkStillTicked(task, claimedAt, present);
  else checkUndone(task, present);
  if (changedSinceSeen(task, seen).length > 0) throw refusalOf("rewritten", task, present);
  if (!actionId && task.flag?.reason === reason && task.flag.note === note) return [];

  const canBeTrue = claimedAt >= Date.parse(task.givenAt) && claimedAt <= present.now;
  const flag = { reason, note, at: toInstant(canBeTrue ? claimedAt : present.now), completedAt };
  const event = { kind: "flagged", note, details: { reason, completedAt } } as const;
  return [{ taskId, task: { ...withFlagAction(task, actionId), flag }, event }];
}

/** The assignee takes her flag back. A tap that is sent again leaves a later flag alone. */
export function decideFlagWithdrawal(task: LedgerTask, actionId: ActionId): TaskChange[] {
  if (!task.flag || hasFlagAction(task, actionId)) return [];
  const unflagged = { ...withFlagAction(task, actionId), flag: null };
  return [{ taskId: task.id, task: unflagged, event: { kind: "flag_withdrawn" } }];
}

/** A manager has read one flag, and leaves the task as it is. No change if there is none. */
export function decideFlagDismissal(
  ledger: Ledger,
  taskId: TaskId,
  { flag: chosen, ...seen }: Omit<TaskToSettle, "id">,
): TaskChange[] {
  const task = existingTask(ledger, taskId);
  const flag = findFlag(task, chosen);
  if (!flag) return [];
  checkSeen(task, seen, ledger.present);
  const left = flag.handOver ? { claims: claimsWithout(task, flag.userId) } : { flag: null };
  return [{ taskId, task: { ...task, ...left }, event: { kind: "flag_dismissed" } }];
}
