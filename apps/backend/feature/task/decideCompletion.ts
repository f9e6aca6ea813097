import type { CompleteRequest, TaskId, UserId } from "@shiftpoints/contract";
import { type CompletionVerdict, judgeCompletion, toInstant } from "@shiftpoints/rules";

import type { Ledger, LedgerTask, TaskChange } from "../../ledger/ledger";
import { toTask } from "../../ledger/taskView";
import { findingOf } from "../problem/tapFindings";
import { claimsWithout, decideFlag } from "./decideFlags";
import { refusalOf, takenAway } from "./employeeRefusals";
import { keptProof } from "./proofOfTap";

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
  { taskId, userId, zoneThen }: { taskId: TaskId; userId: UserId; zoneThen?: string },
  { actionId, note, results, seen, completedAt: claimed }: CompleteRequest,
): TaskChange[] {
  const { tasks, present } = ledger;
  const task = tasks.get(taskId);
  if (task?.assigneeId !== userId) throw takenAway();

  const { now, zone } = present;
  const shown = toTask(task, present);
  const claim = {
    claimedAt: claimed ? Date.parse(claimed) : now,
    wasApplied: task.appliedActionIds.some((applied) => applied === actionId),
    seen,
    results: results ?? [],
    note,
    zoneThen,
  };
  const verdict = judgeCompletion(shown, claim, now, zone);
  if (task.unassigned && !(claimed && landsWhileUnassigned(task, verdict))) {
    throw takenAway();
  }
  if (verdict.outcome === "already_completed") return [];
  if (verdict.outcome === "too_late" && !task.excuse) {
    const work = { note, results, actionId, completedAt: toInstant(claim.claimedAt) };
    return decideFlag(ledger, { taskId, userId }, { reason: "did_it", ...work });
  }
  if (verdict.outcome !== "completed") throw refusalOf(verdict.outcome, task, present);

  const { completedAt } = verdict;
  const appliedActionIds = task.appliedActionIds.concat(actionId ?? []);
  const proof = keptProof(task.steps, results);
  const done = {
    note,
    results: proof?.results ?? null,
    check: null,
    completedAt,
    receivedAt: toInstant(now),
    appliedActionIds,
    unassigned: null,
  };
  return [
    {
      taskId,
      task: { ...task, ...done, flag: null, claims: claimsWithout(task, userId), excuse: null },
      event: { kind: "completed", note, details: { completedAt, points: task.points, ...proof } },
      push: { kind: "completion" },
      finding:
        proof && findingOf(task, { says: "completed", note, results, actionId }, completedAt),
    },
  ];
}
