import type {
  SeenByManager,
  SettleAction,
  Settled,
  SettleRequest,
  TaskId,
} from "@shiftpoints/contract";

import { ApiError } from "../../lib/apiError";
import { decideExcuse } from "./decideExcusing";
import { decideFlagDismissal } from "./decideFlags";
import { decideReopening } from "./decideManagerChanges";
import type { Ledger, TaskChange } from "./ledger";
import { checkSeen, existingTask, shownStatus } from "./managerChecks";

/** Dismisses a task's flag, or else its miss, which then leaves the board and still counts. */
function decideDismissal(ledger: Ledger, taskId: TaskId, seen: SeenByManager): TaskChange[] {
  const task = existingTask(ledger, taskId);
  if (task.flag || shownStatus(task, ledger.present) !== "missed") {
    return decideFlagDismissal(ledger, taskId, seen);
  }
  checkSeen(task, seen, ledger.present);
  return [{ taskId, task, event: { kind: "miss_dismissed" } }];
}

const DECIDE: Record<Exclude<SettleAction, "credit">, typeof decideExcuse> = {
  excuse: decideExcuse,
  reopen: decideReopening,
  dismiss: decideDismissal,
};

/** Does one thing to several tasks. One that would be refused on its own is skipped. */
export function decideSettling(ledger: Ledger, { action, reason, tasks }: SettleRequest) {
  const changes: TaskChange[] = [];
  const outcome: Settled = { settled: [], skipped: [] };

  for (const [id, seen] of new Map(tasks.map(({ id, ...seen }) => [id, seen]))) {
    try {
      if (action === "credit") throw new ApiError(409, "task_changed", "Nothing to credit.");
      changes.push(...DECIDE[action](ledger, id, { reason, ...seen }));
      outcome.settled.push(id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      outcome.skipped.push(id);
    }
  }
  return { changes, outcome };
}
