import type { CompleteRequest, TaskId, TaskRefusal, UserId } from "@shiftpoints/contract";
import {
  type CompletionRefusal,
  judgeCompletion,
  LATE_ARRIVAL_DAYS,
  toInstant,
} from "@shiftpoints/rules";

import { ApiError } from "../../lib/apiError";
import type { Ledger, TaskChange } from "./ledger";
import { toTask } from "./taskView";

const taskChanged = (refusal: TaskRefusal) =>
  new ApiError(409, "task_changed", "Task changed by your manager.", refusal);

/** Also for an id that names no task, which must look like one that was deleted. */
export const takenAway = () => taskChanged({ reason: "taken_away" });

const TOO_LATE = `This work arrived too late to count: over ${LATE_ARRIVAL_DAYS} days after it was due. Your manager can reopen the task.`;

const REFUSALS: Record<CompletionRefusal, (task: TaskRefusal["task"]) => ApiError> = {
  reopened: (task) => taskChanged({ reason: "reopened", task }),
  rewritten: (task) => taskChanged({ reason: "rewritten", task }),
  task_not_due: (task) => new ApiError(422, "task_not_due", "This task is not due yet.", { task }),
  task_missed: (task) =>
    new ApiError(422, "task_missed", "This task was missed. Your manager can reopen it.", { task }),
  too_late: (task) => new ApiError(422, "task_missed", TOO_LATE, { reason: "too_late", task }),
};

/** No change if the task is already completed, so a completion is safe to repeat. */
export function decideCompletion(
  { tasks, present }: Ledger,
  { taskId, userId }: { taskId: TaskId; userId: UserId },
  { actionId, note, seen, completedAt: claimed }: CompleteRequest,
): TaskChange[] {
  const task = tasks.get(taskId);
  if (task?.assigneeId !== userId) throw takenAway();

  const { now, zone } = present;
  const shown = toTask(task, present);
  const claim = {
    claimedAt: claimed ? Date.parse(claimed) : now,
    wasApplied: task.appliedActionIds.some((applied) => applied === actionId),
    seen,
  };
  const verdict = judgeCompletion(shown, claim, now, zone);
  if (verdict.outcome === "already_completed") return [];
  if (verdict.outcome !== "completed") throw REFUSALS[verdict.outcome](shown);

  const { completedAt } = verdict;
  const appliedActionIds = task.appliedActionIds.concat(actionId ?? []);
  return [
    {
      taskId,
      task: { ...task, note, completedAt, receivedAt: toInstant(now), appliedActionIds },
      event: { kind: "completed", note, details: { completedAt, points: task.points } },
      push: { kind: "completion" },
    },
  ];
}
