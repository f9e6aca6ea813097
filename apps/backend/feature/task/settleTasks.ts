import type { Settled, SettleRequest } from "@shiftpoints/contract";
import { difference, partition } from "es-toolkit/array";

import { changeManyTasks } from "../../ledger/changeTasks";
import { readCreditExtent } from "../../ledger/creditExtent";
import type { ActiveMember } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { readChecker } from "./checkTask";
import { decideSettling, isAlreadyDone } from "./decideSettling";
import { readLatestEvents } from "./historyRepository";

/** Settles the tasks that are as the manager saw them, and says what became of the others. */
export async function settleTasks(
  services: Services,
  caller: ActiveMember,
  request: SettleRequest,
): Promise<Settled> {
  const { db } = services.database;
  const { action, reason, tasks } = request;
  const taskIds = tasks.map(({ id }) => id);
  const extent =
    action === "credit" ? await readCreditExtent(db, caller.companyId, taskIds) : { taskIds };
  const checker = await readChecker(db, caller);
  const { outcome, after } = await changeManyTasks(services, caller, extent, (ledger) =>
    decideSettling(ledger, request, checker),
  );

  // A flag is gone however it was settled, so only the history tells a retry from a conflict.
  const latest = await readLatestEvents(db, caller, after, outcome.skipped);
  if (!latest) return outcome;
  const flags = new Map(tasks.map(({ id, flag }) => [id, flag]));
  const [repeats, others] = partition(latest, ({ taskId: id, event }) =>
    isAlreadyDone(after, { id, flag: flags.get(id), action, reason }, event),
  );
  const repeatedIds = repeats.map(({ taskId }) => taskId);
  return {
    settled: [...outcome.settled, ...repeatedIds],
    skipped: difference(outcome.skipped, repeatedIds),
    meanwhile: others.length > 0 ? others : undefined,
  };
}
