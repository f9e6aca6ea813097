import type { UserId } from "@shiftpoints/contract";

import type { LedgerTask } from "./ledger";

export type ActionId = string | null | undefined;

// Marked, since a refused completion lends its id to a flag, and has completed nothing.
const marked = (actionId: ActionId) => (actionId ? [`flag:${actionId}`] : []);

export const hasFlagAction = (task: LedgerTask, actionId: ActionId) =>
  marked(actionId).some((id) => task.appliedActionIds.includes(id));

export const withFlagAction = (task: LedgerTask, actionId: ActionId): LedgerTask => ({
  ...task,
  appliedActionIds: task.appliedActionIds.concat(marked(actionId)),
});

export const claimOf = (task: LedgerTask, userId: UserId | undefined) =>
  task.claims?.find((claim) => claim.userId === userId);

export function claimsWithout(task: LedgerTask, userId: UserId | undefined) {
  const others = task.claims?.filter((claim) => claim.userId !== userId);
  return others?.length ? others : null;
}
