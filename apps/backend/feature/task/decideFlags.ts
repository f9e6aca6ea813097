import type { FlagRequest, SeenByManager, TaskId, UserId } from "@shiftpoints/contract";
import { changedSinceSeen, toInstant } from "@shiftpoints/rules";

import { ApiError } from "../../lib/apiError";
import { excusedMeanwhile, refusalOf, takenAway } from "./employeeRefusals";
import type { Ledger, LedgerTask, TaskChange } from "./ledger";
import { checkSeen, existingTask } from "./managerChecks";
import { toTask } from "./taskView";

type ActionId = string | null | undefined;

// Marked, since a completion that came too late lends its id to a flag, and has completed nothing.
const marked = (actionId: ActionId) => (actionId ? [`flag:${actionId}`] : []);

const wasApplied = (task: LedgerTask, actionId: ActionId) =>
  marked(actionId).some((id) => task.appliedActionIds.includes(id));

const withAction = (task: LedgerTask, actionId: ActionId): LedgerTask => ({
  ...task,
  appliedActionIds: task.appliedActionIds.concat(marked(actionId)),
});

/** Replaces any earlier flag. A tap that is sent again changes nothing, even after a dismissal. */
export function decideFlag(
  { tasks, present }: Ledger,
  { taskId, userId }: { taskId: TaskId; userId: UserId },
  { reason, note, actionId, flaggedAt, seen }: FlagRequest,
): TaskChange[] {
  const task = tasks.get(taskId);
  if (task?.assigneeId !== userId) throw takenAway();
  if (task.excuse) throw excusedMeanwhile();
  if (wasApplied(task, actionId)) return [];
  if (task.completedAt) {
    const details = { task: toTask(task, present) };
    throw new ApiError(409, "task_completed", "This task is completed already.", details);
  }
  if (changedSinceSeen(task, seen).length > 0) throw refusalOf("rewritten", task, present);
  if (!actionId && task.flag?.reason === reason && task.flag.note === note) return [];

  const claimedAt = flaggedAt ? Date.parse(flaggedAt) : present.now;
  const canBeTrue = claimedAt >= Date.parse(task.givenAt) && claimedAt <= present.now;
  const flag = { reason, note, at: toInstant(canBeTrue ? claimedAt : present.now) };
  const event = { kind: "flagged", note, details: { reason } } as const;
  return [{ taskId, task: { ...withAction(task, actionId), flag }, event }];
}

/** The assignee takes a flag back. A tap that is sent again leaves a later flag alone. */
export function decideFlagWithdrawal(task: LedgerTask, actionId: ActionId): TaskChange[] {
  if (!task.flag || wasApplied(task, actionId)) return [];
  const unflagged = { ...withAction(task, actionId), flag: null };
  return [{ taskId: task.id, task: unflagged, event: { kind: "flag_withdrawn" } }];
}

/** A manager has read a flag, and leaves the task as it is. No change if there is none. */
export function decideFlagDismissal(
  ledger: Ledger,
  taskId: TaskId,
  seen: SeenByManager,
): TaskChange[] {
  const task = existingTask(ledger, taskId);
  if (!task.flag) return [];
  checkSeen(task, seen, ledger.present);
  return [{ taskId, task: { ...task, flag: null }, event: { kind: "flag_dismissed" } }];
}
