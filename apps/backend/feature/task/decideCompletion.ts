import type { CompleteRequest, TaskId, UserId } from "@shiftpoints/contract";
import {
  type CompletionVerdict,
  type Instant,
  judgeCompletion,
  type Present,
  pointsEarnedBy,
  toInstant,
} from "@shiftpoints/rules";

import type { Ledger, LedgerTask, TaskChange } from "../../ledger/ledger";
import { toTask } from "../../ledger/taskView";
import { findingOf } from "../problem/tapFindings";
import { claimsWithout, decideFlag } from "./decideFlags";
import { refusalOf, takenAway } from "./employeeRefusals";
import { keptProof } from "./proofOfTap";

export type Completer = { taskId: TaskId; userId: UserId; zoneThen?: string };

const timeOfTap = ({ completedAt }: CompleteRequest, { now }: Present) =>
  completedAt ? Date.parse(completedAt) : now;

export function judgeTap(
  task: LedgerTask,
  request: CompleteRequest,
  present: Present,
  zoneThen?: string,
) {
  const { actionId, note, results, seen } = request;
  const claim = {
    claimedAt: timeOfTap(request, present),
    wasApplied: task.appliedActionIds.some((applied) => applied === actionId),
    seen,
    results: results ?? [],
    note,
    zoneThen,
  };
  return judgeCompletion(toTask(task, present), claim, present.now, present.zone);
}

/** Completes a task for the assignee that it names. */
export function completedBy(
  task: LedgerTask,
  { actionId, note, results, completedAt: claimed }: CompleteRequest,
  completedAt: Instant,
  present: Present,
): TaskChange {
  const { id: taskId, assigneeId } = task;
  const proof = keptProof(task.steps, results);
  const done = {
    note,
    results: proof?.results ?? null,
    check: null,
    completedAt,
    receivedAt: toInstant(present.now),
    appliedActionIds: task.appliedActionIds.concat(actionId ?? []),
    unassigned: null,
  };
  const points = pointsEarnedBy(assigneeId, task);
  const claimedAt =
    claimed && Date.parse(claimed) !== Date.parse(completedAt) ? claimed : undefined;
  return {
    taskId,
    task: { ...task, ...done, flag: null, claims: claimsWithout(task, assigneeId), excuse: null },
    event: { kind: "completed", note, details: { completedAt, claimedAt, points, ...proof } },
    push: { kind: "completion" },
    finding: proof && findingOf(task, { says: "completed", note, results, actionId }, completedAt),
  };
}

/** Her tap lands if it came while the task was hers, and the routine still asks for the work. */
function landsWhileUnassigned(task: LedgerTask, verdict: CompletionVerdict) {
  const heldUntil = task.heldUntil?.[task.assigneeId];
  if (!heldUntil || task.unassigned === "withdrawn") return false;
  return verdict.outcome === "completed" && verdict.completedAt <= heldUntil;
}

/**
 * No change if the task is already completed, so a completion is safe to repeat. Work done in time
 * counts even if the task was excused meanwhile. Work that arrives too late only flags the task.
 */
export function decideCompletion(
  ledger: Ledger,
  { taskId, userId, zoneThen }: Completer,
  request: CompleteRequest,
): TaskChange[] {
  const { actionId, note, results, completedAt: claimed } = request;
  const { tasks, present } = ledger;
  const task = tasks.get(taskId);
  if (task?.assigneeId !== userId) throw takenAway();

  const verdict = judgeTap(task, request, present, zoneThen);
  if (task.unassigned && !(claimed && landsWhileUnassigned(task, verdict))) {
    throw takenAway();
  }
  if (verdict.outcome === "already_completed") return [];
  if (verdict.outcome === "too_late" && !task.excuse) {
    const work = { note, results, actionId, completedAt: toInstant(timeOfTap(request, present)) };
    return decideFlag(ledger, { taskId, userId }, { reason: "did_it", ...work });
  }
  if (verdict.outcome !== "completed") throw refusalOf(verdict.outcome, task, present);

  return [completedBy({ ...task, shared: false }, request, verdict.completedAt, present)];
}
