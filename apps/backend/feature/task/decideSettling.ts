import type { SettleAction, Settled, SettleRequest } from "@shiftpoints/contract";

import { ApiError } from "../../lib/apiError";
import { decideExcuse } from "./decideExcusing";
import { decideFlagDismissal } from "./decideFlags";
import { decideReopening } from "./decideManagerChanges";
import type { Ledger, TaskChange } from "./ledger";

const DECIDE: Record<SettleAction, typeof decideExcuse> = {
  excuse: decideExcuse,
  reopen: decideReopening,
  dismiss: decideFlagDismissal,
};

/** Does one thing to several tasks. One that would be refused on its own is skipped. */
export function decideSettling(ledger: Ledger, { action, reason, tasks }: SettleRequest) {
  const changes: TaskChange[] = [];
  const outcome: Settled = { settled: [], skipped: [] };

  for (const [id, seen] of new Map(tasks.map(({ id, ...seen }) => [id, seen]))) {
    try {
      changes.push(...DECIDE[action](ledger, id, { reason, ...seen }));
      outcome.settled.push(id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      outcome.skipped.push(id);
    }
  }
  return { changes, outcome };
}
