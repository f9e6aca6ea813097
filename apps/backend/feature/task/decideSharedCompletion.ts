import type { CompleteRequest } from "@shiftpoints/contract";
import {
  dateAt,
  earlierOf,
  type ListPlace,
  mayCompleteShared,
  type Proof,
  toInstant,
} from "@shiftpoints/rules";

import { editsBetween } from "../../ledger/decideEdit";
import { dayKey, type Ledger, type TaskChange } from "../../ledger/ledger";
import { asListedFor } from "../../ledger/taskView";
import { type Completer, completedBy, decideCompletion, judgeTap } from "./decideCompletion";
import { refusalOf, takenAway } from "./employeeRefusals";

type ListedCompleter = Completer & {
  places: ListPlace[];
  /** Her answers with the steps that she saw, which the task may no longer have. */
  proofAsSeen?: Proof;
};

/**
 * Moves a shared task to the day of whoever completes it. If a colleague came first, her work
 * only goes into the history: the task is not hers afterwards, and the caller of this refuses her.
 */
export function decideSharedCompletion(
  ledger: Ledger,
  completer: ListedCompleter,
  request: CompleteRequest,
): TaskChange[] {
  const { present } = ledger;
  const { taskId, userId, places } = completer;
  const task = ledger.tasks.get(taskId);
  if (!task?.shared) return decideCompletion(ledger, completer, request);
  if (task.completedAt && task.assigneeId === userId) return [];

  const tappedAt = request.completedAt ? toInstant(Date.parse(request.completedAt)) : null;
  const wasHerOwn =
    tappedAt !== null &&
    tappedAt <= (task.heldUntil?.[userId] ?? "") &&
    dateAt(Date.parse(tappedAt), present.zone) >= task.date;
  // As her own it would pay a lead the points that she has since given it.
  if (wasHerOwn && !task.unpaidIds?.includes(userId))
    return decideCompletion(ledger, completer, request);

  const member = ledger.members.get(userId);
  const isHerDayRead = ledger.days.has(dayKey({ assigneeId: userId, date: task.date }));
  const isListed = task.unassigned !== "withdrawn" && !task.handedOnAs;
  const isForHer = mayCompleteShared(task, places, tappedAt, present.zone);
  if (!member || !isHerDayRead || !isListed || !isForHer) throw takenAway();

  const mark = `second:${userId}:${request.actionId ?? tappedAt ?? task.reopenedAt}`;
  if (task.appliedActionIds.some((id) => id === mark || id === request.actionId)) return [];

  const verdict = judgeTap(task, request, present, completer.zoneThen);
  if (verdict.outcome === "already_completed" || verdict.outcome === "reopened") {
    // A reopened task stays filed under the person whose completion was undone.
    if (task.assigneeId === userId) return [];
    const now = toInstant(present.now);
    const details = { completedAt: earlierOf(tappedAt ?? now, now), ...completer.proofAsSeen };
    const marked = { ...task, appliedActionIds: [...task.appliedActionIds, mark] };
    return [
      { taskId, task: marked, event: { kind: "also_completed", note: request.note, details } },
    ];
  }
  if (verdict.outcome !== "completed") {
    throw refusalOf(verdict.outcome, asListedFor(userId, task), present);
  }

  const hers = { ...task, assigneeId: userId, membershipId: member.id, listOwnerId: null };
  const change = completedBy(hers, request, verdict.completedAt, present);
  // Where it once was somebody's own, the history must show that it left her.
  const edits = task.heldUntil ? editsBetween(task, hers) : undefined;
  const taken = { shared: true, assigneeId: userId, edits } as const;
  return [
    { ...change, event: { ...change.event, details: { ...change.event.details, ...taken } } },
  ];
}
