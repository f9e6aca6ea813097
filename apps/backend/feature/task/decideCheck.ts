import type { CheckRequest, TaskId, UserId } from "@shiftpoints/contract";
import { checkerIdsOf, mayCheck, toInstant } from "@shiftpoints/rules";

import { decideReopening } from "../../ledger/decideWhatCounts";
import { MANAGER } from "../../ledger/flagView";
import type { Ledger, TaskChange } from "../../ledger/ledger";
import { workOf } from "../../ledger/ledgerScope";
import { checkSeen, existingTask } from "../../ledger/managerChecks";
import { toTask } from "../../ledger/taskView";
import { ApiError, type Said } from "../../lib/apiError";
import type { InCharge } from "../../lib/checkSql";

/** Who is checking, and all managers and leads, she among them. */
export type Checker = { userId: UserId; name: string; inCharge: InCharge[] };

/**
 * Passes completed work, or sends it back, which reopens it. Passed work can still be sent back,
 * but a second Pass changes nothing.
 */
export function decideCheck(
  ledger: Ledger,
  taskId: TaskId,
  { passed, note, ...seen }: CheckRequest,
  { userId, name, inCharge }: Checker,
): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  const { assigneeId, date, completedAt } = before;
  const checkerIds = checkerIdsOf(workOf(ledger, before), inCharge);
  const conflict = (code: string, message: Said) =>
    new ApiError(409, code, message, { task: toTask(before, present, MANAGER) });

  if (!before.unassigned && !mayCheck(userId, before, checkerIds))
    throw new ApiError(403, "own_work", "refusal.ownWork");
  // A check whose answer was lost is sent again, with the same note. Another manager's is no repeat.
  const { check } = before;
  if (check?.userId === userId && check.passed === passed && check.note === note) return [];
  checkSeen(before, seen, present);
  if (!completedAt) throw conflict("task_not_completed", "refusal.notCompleted");
  if (!before.needsCheck) throw conflict("no_check_needed", "refusal.noCheckNeeded");

  const checked = {
    check: { passed, note, userId, at: toInstant(present.now) },
    checkerName: name,
  };
  // The task may go to another person or date, and the record must still say whose work this was.
  const work = { assigneeId, date, completedAt };
  if (!passed) {
    return decideReopening(ledger, taskId, { reason: note }).map(({ task, event, push }) => ({
      taskId,
      task: task && { ...task, ...checked },
      event: { ...event, details: { ...event.details, ...work, sentBack: true } },
      push,
    }));
  }

  if (check) return [];
  if (before.flag?.reason === "mistake") throw conflict("task_disowned", "refusal.disowned");
  const event = { kind: "passed", note, details: work } as const;
  return [{ taskId, task: { ...before, ...checked }, event }];
}
