// Deleting, reopening and excusing change how a task counts, and not what it asks for.

import type { ExcuseRequest, ReopenRequest, SeenByManager, TaskId } from "@shiftpoints/contract";
import { laterOf, pointsEarnedBy, toInstant } from "@shiftpoints/rules";

import { ApiError } from "../lib/apiError";
import { NOT_DONE } from "./decideAssignment";
import { unpaidAfterChange, withPresentChance } from "./forLaterCompletions";
import type { Ledger, TaskChange } from "./ledger";
import {
  checkNotCompleted,
  checkNotHandedOn,
  checkNotWithdrawn,
  checkSeen,
  existingTask,
  isAssigneeGone,
  nobodyHasIt,
  shownStatus,
} from "./managerChecks";
import { canBeMissed } from "./taskView";

export function decideDeletion(ledger: Ledger, taskId: TaskId, seen: SeenByManager): TaskChange[] {
  const task = existingTask(ledger, taskId);
  checkSeen(task, seen, ledger.present);
  checkNotCompleted(task, ledger.present);
  // A routine deletes planned tasks by the thousand, and nobody has answered their steps.
  const steps = task.date <= ledger.present.today ? task.steps : null;
  const { title, typeId, date, start, overnight, groupId } = task;
  const details = { deleted: { title, steps, typeId, date, start, overnight, groupId } };
  return [{ taskId, task: null, event: { kind: "deleted", details } }];
}

/**
 * Gives a completed, missed or excused task the deadline that it would have if it were dated today.
 * A shared one returns to its list.
 */
export function decideReopening(
  ledger: Ledger,
  taskId: TaskId,
  request: ReopenRequest,
): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  checkSeen(before, request, present);
  checkNotHandedOn(before);

  if (!canBeMissed(before)) throw nobodyHasIt();

  const was = shownStatus(before, present);
  const reason = request.reason || null;
  const push = before.unassigned ? undefined : ({ kind: "reopened", reason } as const);
  // A repeated request must not move the reopening past a tap that is still on its way.
  if (was === "assigned") {
    const event = { kind: "reopened", note: reason } as const;
    return before.flag ? [{ taskId, task: { ...before, flag: null }, event, push }] : [];
  }
  // A completion that was not true can always be undone, and the work then given to another.
  if (!before.completedAt && !before.shared && isAssigneeGone(ledger, before)) {
    throw new ApiError(409, "member_removed", "refusal.cannotReopen");
  }

  const task = {
    ...before,
    ...NOT_DONE,
    unassigned: before.shared ? ("anyone" as const) : null,
    unpaidIds: unpaidAfterChange(ledger, before),
    check: was === "completed" ? null : before.check,
    flag: null,
    excuse: null,
    dueThrough: laterOf(before.date, present.today),
    reopenedAt: toInstant(present.now),
    // Undoing a completion asks for the work again. A miss may only be work that has not arrived.
    chances: was === "completed" ? null : withPresentChance(before, present),
  };
  const points = was === "completed" ? pointsEarnedBy(before.assigneeId, before) : undefined;
  const details = {
    was,
    points,
    ...(before.shared && ({ shared: true, waitsAgain: true } as const)),
  };
  const event = { kind: "reopened", note: reason, details } as const;
  return [{ taskId, task, event, push }];
}

/**
 * No change if a manager has excused the task already. A departure's excuse is replaced, since that
 * one ends with her return. The deadline stays, for work that is on its way.
 */
export function decideExcuse(ledger: Ledger, taskId: TaskId, request: ExcuseRequest): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  const reason = request.reason || null;
  // An excuse whose answer was lost is sent again, with the same reason.
  const byManager = before.excuse?.departure ? null : before.excuse;
  if (byManager?.reason !== reason) checkSeen(before, request, present);
  if (byManager) return [];
  checkNotCompleted(before, present);
  checkNotWithdrawn(before);

  const at = before.excuse?.at ?? toInstant(present.now);
  const task = { ...before, flag: null, excuse: { reason, at } };
  return [{ taskId, task, event: { kind: "excused", note: reason } }];
}
