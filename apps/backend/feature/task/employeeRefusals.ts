import { ownFlagOf, type TaskRefusal } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import {
  type CompletionRefusal,
  type FlagRefusal,
  LATE_ARRIVAL_DAYS,
  type Present,
} from "@shiftpoints/rules";

import { type StoredTask, toTask } from "../../ledger/taskView";
import { ApiError } from "../../lib/apiError";

const taskChanged = (refusal: TaskRefusal) =>
  new ApiError(409, "task_changed", "refusal.changedByManager", refusal);

/** Also for an id that names no task, which must look like one that was deleted. */
export const takenAway = () => taskChanged({ reason: "taken_away" });

export const excusedMeanwhile = () => taskChanged({ reason: "excused" });

export const forAnyone = () =>
  new ApiError(409, "task_changed", "refusal.forAnyone", { reason: "shared" });

const TOO_LATE = phrase("refusal.tooLate", { days: LATE_ARRIVAL_DAYS });

const REFUSALS: Record<CompletionRefusal | FlagRefusal, (task: TaskRefusal["task"]) => ApiError> = {
  reopened: (task) => taskChanged({ reason: "reopened", task }),
  rewritten: (task) => taskChanged({ reason: "rewritten", task }),
  task_not_due: (task) => new ApiError(422, "task_not_due", "refusal.notDue", { task }),
  task_missed: (task) => new ApiError(422, "task_missed", "refusal.missed", { task }),
  proof_missing: (task) => new ApiError(422, "proof_missing", "refusal.proofMissing", { task }),
  task_completed: (task) =>
    new ApiError(409, "task_completed", "refusal.completedAlready", { task }),
  task_not_completed: (task) =>
    new ApiError(409, "task_not_completed", "refusal.notCompleted", { task }),
  too_late(task) {
    const flagged = (task && ownFlagOf(task)?.reason === "did_it") || undefined;
    return new ApiError(422, "task_missed", TOO_LATE, { reason: "too_late", flagged, task });
  },
};

/** What the assignee is answered. It holds the task as it now is, unless that is excused. */
export function refusalOf(
  why: CompletionRefusal | FlagRefusal,
  task: StoredTask,
  present: Present,
): ApiError {
  if (!task.excuse) return REFUSALS[why](toTask(task, present));
  return why === "too_late" ? REFUSALS.too_late(undefined) : excusedMeanwhile();
}
