import { isDeepStrictEqual } from "node:util";

import type { FlagRequest, TaskId, TaskToSettle, UserId } from "@shiftpoints/contract";
import type { Claim } from "@shiftpoints/infra/schema";
import { flagRefusal, type Instant, toInstant } from "@shiftpoints/rules";

import { findFlag } from "../../ledger/flagView";
import type { Ledger, LedgerTask, TaskChange } from "../../ledger/ledger";
import { checkSeen, existingTask } from "../../ledger/managerChecks";
import { ApiError } from "../../lib/apiError";
import { findingOf } from "../problem/tapFindings";
import { excusedMeanwhile, refusalOf, takenAway } from "./employeeRefusals";
import { keptProof } from "./proofOfTap";

export type ActionId = string | null | undefined;

// Marked by what the tap did: a refused one lends its id to a flag or a claim, but has not landed.
type Effect = "flag" | "claim";

const marked = (effect: Effect, actionId: ActionId) => (actionId ? [`${effect}:${actionId}`] : []);

const hasAction = (task: LedgerTask, effect: Effect, actionId: ActionId) =>
  marked(effect, actionId).some((id) => task.appliedActionIds.includes(id));

const withAction = (task: LedgerTask, effect: Effect, actionId: ActionId): LedgerTask => ({
  ...task,
  appliedActionIds: task.appliedActionIds.concat(marked(effect, actionId)),
});

export const claimOf = (task: LedgerTask, userId: UserId | undefined) =>
  task.claims?.find((claim) => claim.userId === userId);

export function claimsWithout(task: LedgerTask, userId: UserId | undefined) {
  const others = task.claims?.filter((claim) => claim.userId !== userId);
  return others?.length ? others : null;
}

/**
 * Replaces the assignee's earlier flag. A tap that is sent again changes nothing, even after a
 * dismissal. `completedAt` comes with a completion that arrived too late.
 */
export function decideFlag(
  { tasks, present }: Ledger,
  { taskId, userId }: { taskId: TaskId; userId: UserId },
  request: FlagRequest & { completedAt?: Instant },
): TaskChange[] {
  const { reason, note, actionId, flaggedAt, seen, completedAt } = request;
  const results = (reason === "did_it" && request.results) || [];
  const task = tasks.get(taskId);
  if (task?.assigneeId !== userId || task.unassigned) throw takenAway();
  if (task.excuse) throw excusedMeanwhile();
  if (hasAction(task, "flag", actionId)) return [];

  const claimedAt = flaggedAt ? Date.parse(flaggedAt) : present.now;
  const refusal = flagRefusal(task, { reason, flaggedAt: claimedAt, seen, results });
  if (refusal) throw refusalOf(refusal, task, present);
  // The task is hers again, and the managers have had this tap as a claim.
  if (hasAction(task, "claim", actionId)) return [];
  const proof = keptProof(task.steps, results);
  const saysTheSame =
    task.flag?.reason === reason &&
    task.flag.note === note &&
    isDeepStrictEqual(task.flag.results, proof?.results);
  if (!actionId && saysTheSame) return [];

  const canBeTrue = claimedAt >= Date.parse(task.givenAt) && claimedAt <= present.now;
  const at = toInstant(canBeTrue ? claimedAt : present.now);
  const flag = { reason, note, at, completedAt, ...proof };
  const details = { reason, completedAt, flaggedAt: at, ...proof };
  const event = { kind: "flagged", note, details } as const;
  const finding = findingOf(task, { says: reason, note, results, actionId }, completedAt ?? at);
  return [{ taskId, task: { ...withAction(task, "flag", actionId), flag }, event, finding }];
}

/** The assignee takes her flag back. A tap that is sent again leaves a later flag alone. */
export function decideFlagWithdrawal(task: LedgerTask, actionId: ActionId): TaskChange[] {
  if (!task.flag || hasAction(task, "flag", actionId)) return [];
  const unflagged = { ...withAction(task, "flag", actionId), flag: null };
  return [{ taskId: task.id, task: unflagged, event: { kind: "flag_withdrawn" } }];
}

/** A manager has read one flag, and leaves the task as it is. No change if there is none. */
export function decideFlagDismissal(
  ledger: Ledger,
  taskId: TaskId,
  { flag: chosen, ...seen }: Omit<TaskToSettle, "id">,
): TaskChange[] {
  const task = existingTask(ledger, taskId);
  checkSeen(task, seen, ledger.present);
  const flag = findFlag(task, chosen);
  if (!flag && chosen) throw new ApiError(409, "task_changed", "refusal.flagGone");
  if (!flag) return [];
  const left = flag.handOver ? { claims: claimsWithout(task, flag.userId) } : { flag: null };
  return [{ taskId, task: { ...task, ...left }, event: { kind: "flag_dismissed" } }];
}

/** It can stand on a task in any state. A tap sent again changes nothing, even after a dismissal. */
export function decideClaim(task: LedgerTask, claim: Claim, actionId: ActionId): TaskChange[] {
  const { userId, note, completedAt, steps, results } = claim;
  const wasCounted =
    task.appliedActionIds.some((applied) => applied === actionId) ||
    (task.completedAt !== null && task.assigneeId === userId);
  const earlier = claimOf(task, userId);
  const isRepeated = actionId
    ? hasAction(task, "claim", actionId) || hasAction(task, "flag", actionId)
    : earlier?.note === note && earlier.completedAt === completedAt;
  if (wasCounted || isRepeated) return [];

  const claims = [...(claimsWithout(task, userId) ?? []), claim];
  const details = { reason: "did_it", completedAt, flaggedAt: claim.at, steps, results } as const;
  const event = { kind: "flagged", note, details } as const;
  return [{ taskId: task.id, task: { ...withAction(task, "claim", actionId), claims }, event }];
}

/** She says that her tick was a mistake, so no manager is to credit it. */
export function decideDisowning(
  task: LedgerTask,
  userId: UserId,
  actionId: ActionId,
): TaskChange[] {
  if (!claimOf(task, userId) || hasAction(task, "flag", actionId)) return [];
  const disowned = { ...withAction(task, "flag", actionId), claims: claimsWithout(task, userId) };
  return [{ taskId: task.id, task: disowned, event: { kind: "flag_withdrawn" } }];
}
