import { canBeCredited, type TaskId, type TaskToSettle } from "@shiftpoints/contract";
import { pointsEarnedBy, toInstant } from "@shiftpoints/rules";

import { editsBetween } from "../../ledger/decideEdit";
import { findFlag } from "../../ledger/flagView";
import {
  dayKey,
  holderIn,
  type Ledger,
  type LedgerTask,
  type TaskChange,
} from "../../ledger/ledger";
import { checkSeen, existingTask, isAssigneeGone } from "../../ledger/managerChecks";
import { ApiError } from "../../lib/apiError";
import { claimOf, claimsWithout } from "./decideFlags";

const nothingToCredit = () => new ApiError(409, "task_changed", "refusal.nothingToCredit");

/**
 * Completes a task for the person whose did_it flag it has, on the date when it was hers and at
 * her time. Her answers bring the steps that she saw. The ledger must hold what `readCreditExtent` names.
 */
export function decideCredit(
  ledger: Ledger,
  taskId: TaskId,
  { flag: chosen, ...seen }: Omit<TaskToSettle, "id">,
): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  checkSeen(before, seen, present);
  if (before.completedAt && before.assigneeId === chosen?.userId) return [];
  const flag = findFlag(before, chosen ?? { reason: "did_it" });
  if (!flag || !canBeCredited(before, flag, present.today)) throw nothingToCredit();

  const claim = flag.handOver && claimOf(before, flag.userId);
  const assigneeId = claim?.userId ?? before.assigneeId;
  const date = claim?.tenure.date ?? before.date;
  const member = holderIn(ledger, assigneeId);
  // The flag came after the extent was read, so the manager has not seen it.
  if (!member || !ledger.days.has(dayKey({ assigneeId, date }))) throw nothingToCredit();

  const { steps, results, completedAt = flag.at } = flag;
  const task: LedgerTask = {
    ...before,
    ...claim?.tenure,
    shared: claim?.tenure.shared ?? false,
    assigneeId,
    membershipId: member.id,
    note: flag.note,
    steps: steps ?? before.steps,
    results: results ?? null,
    check: null,
    completedAt,
    receivedAt: toInstant(present.now),
    flag: null,
    claims: claimsWithout(before, assigneeId),
    excuse: null,
    unassigned: null,
  };
  const edits = editsBetween(before, task);
  // Steps without results are how the history knows that it was credited with no proof.
  const proof = { steps: task.steps ?? undefined, results };
  const points = pointsEarnedBy(assigneeId, task);
  const details = { assigneeId, date, completedAt, points, edits, ...proof };
  const push = isAssigneeGone(ledger, task) ? undefined : ({ kind: "credited" } as const);
  return [{ taskId, task, event: { kind: "credited", details }, push }];
}
