import type { UserId } from "@shiftpoints/contract";
import type { Claim } from "@shiftpoints/infra/schema";

import type { LedgerTask, TaskChange } from "./ledger";
import {
  type ActionId,
  claimOf,
  claimsWithout,
  hasFlagAction,
  withFlagAction,
} from "./storedFlags";

/** It can stand on a task in any state. A tap sent again changes nothing, even after a dismissal. */
export function decideClaim(task: LedgerTask, claim: Claim, actionId: ActionId): TaskChange[] {
  const { userId, note, completedAt } = claim;
  const wasCounted =
    task.appliedActionIds.some((applied) => applied === actionId) ||
    (task.completedAt !== null && task.assigneeId === userId);
  const earlier = claimOf(task, userId);
  const isRepeated = actionId
    ? hasFlagAction(task, actionId)
    : earlier?.note === note && earlier.completedAt === completedAt;
  if (wasCounted || isRepeated) return [];

  const claims = [...(claimsWithout(task, userId) ?? []), claim];
  const event = { kind: "flagged", note, details: { reason: "did_it", completedAt } } as const;
  return [{ taskId: task.id, task: { ...withFlagAction(task, actionId), claims }, event }];
}

/** She says that her tick was a mistake, so no manager is to credit it. */
export function decideDisowning(
  task: LedgerTask,
  userId: UserId,
  actionId: ActionId,
): TaskChange[] {
  if (!claimOf(task, userId) || hasFlagAction(task, actionId)) return [];
  const disowned = { ...withFlagAction(task, actionId), claims: claimsWithout(task, userId) };
  return [{ taskId: task.id, task: disowned, event: { kind: "flag_withdrawn" } }];
}
