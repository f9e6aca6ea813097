import type { ExcuseRequest, TaskId } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import type { Ledger, TaskChange } from "./ledger";
import { checkNotCompleted, checkSeen, existingTask } from "./managerChecks";

/** No change if the task is excused already. Its deadline stays, for work that is on its way. */
export function decideExcuse(ledger: Ledger, taskId: TaskId, request: ExcuseRequest): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  if (before.excuse) return [];
  checkSeen(before, request, present);
  checkNotCompleted(before, present);

  const reason = request.reason || null;
  const task = { ...before, flag: null, excuse: { reason, at: toInstant(present.now) } };
  return [{ taskId, task, event: { kind: "excused", note: reason } }];
}
