import { ownFlagOf, type TaskRefusal } from "@shiftpoints/contract";
import {
  type CompletionRefusal,
  type FlagRefusal,
  LATE_ARRIVAL_DAYS,
  type Present,
} from "@shiftpoints/rules";

import type { LedgerTask } from "../../ledger/ledger";
import { toTask } from "../../ledger/taskView";
import { ApiError } from "../../lib/apiError";

const taskChanged = (refusal: TaskRefusal) =>
  new ApiError(409, "task_changed", "Task changed by your manager.", refusal);

/** Also for an id that names no task, which must look like one that was deleted. */
export const takenAway = () => taskChanged({ reason: "taken_away" });

export const excusedMeanwhile = () => taskChanged({ reason: "excused" });

const TOO_LATE = `This work arrived too late to count: over ${LATE_ARRIVAL_DAYS} days after it was due. Your manager can reopen the task.`;

const REFUSALS: Record<CompletionRefusal | FlagRefusal, (task: TaskRefusal["task"]) => ApiError> = {
  reopened: (task) => taskChanged({ reason: "reopened", task }),
  rewritten: (task) => taskChanged({ reason: "rewritten", task }),
  task_not_due: (task) => new ApiError(422, "task_not_due", "This task is not due yet.", { task }),
  task_missed: (task) =>
    new ApiError(422, "task_missed", "This task was missed. Your manager can reopen it.", { task }),
  task_completed: (task) =>
    new ApiError(409, "task_completed", "This task is completed already.", { task }),
  task_not_completed: (task) =>
    new ApiError(409, "task_not_completed", "This task is not completed.", { task }),
  too_late(task) {
    const flagged = (task && ownFlagOf(task)?.reason === "did_it") || undefined;
    return new ApiError(422, "task_missed", TOO_LATE, { reason: "too_late", flagged, task });
  },
};

/** What the assignee is answered. It holds the task as it now is, unless that is excused. */
export function refusalOf(
  why: CompletionRefusal | FlagRefusal,
  task: LedgerTask,
  present: Present,
): ApiError {
  if (!task.excuse) return REFUSALS[why](toTask(task, present));
  return why === "too_late" ? REFUSALS.too_late(undefined) : excusedMeanwhile();
}
