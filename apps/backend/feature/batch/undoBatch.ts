import type { ChangedBatch, SeenByManager, TaskId } from "@shiftpoints/contract";
import { mayChangeWork } from "@shiftpoints/rules";
import { partition, uniq } from "es-toolkit/array";

import { within } from "../../infra/database/database";
import { changeManyTasks } from "../../ledger/changeTasks";
import type { LedgerTask } from "../../ledger/ledger";
import { ledgerWithin, workOf } from "../../ledger/ledgerScope";
import { lockAllMembers } from "../../ledger/memberRepository";
import { readLedger } from "../../ledger/readLedger";
import { ownWork } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { alignDates, type Planning } from "../../planning/alignRoutines";
import { readRoutinesWithIds } from "../../planning/routineRepository";
import { lockCompany } from "../company/companyRepository";
import { selectLatestEvents } from "../task/historyRepository";
import { taskIn } from "../task/taskUsecase";
import { type BatchStep, decideUndo } from "./decideUndo";
import { deleteExceptionsOf } from "./undoRepository";

/** The routine or the rota may have changed while these tasks did not follow them. */
async function followRoutinesAgain(planning: Planning, restored: LedgerTask[]) {
  const tasks = restored.filter((task) => task.routineItemId);
  if (tasks.length === 0) return;
  await deleteExceptionsOf(planning.tx, tasks);
  const routineIds = uniq(tasks.flatMap((task) => task.routineId ?? []));
  const routines = await readRoutinesWithIds(planning.tx, planning.author.companyId, routineIds);
  const dates = uniq(tasks.map((task) => task.date)).sort();
  await alignDates(planning, routines, dates, { isSilent: false });
}

/** Takes back the caller's own batch change, for each task to which nothing has happened since. */
export function undoBatch(
  { database, clock }: Pick<Services, "database" | "clock">,
  caller: ActiveMember,
  named: (SeenByManager & { id: TaskId })[],
): Promise<ChangedBatch> {
  const taskIds = named.map(({ id }) => id);
  return database.transaction(async (tx) => {
    // Locked first, so that no change falls between reading the histories and the tasks.
    const { timeZone } = await lockCompany(tx, caller.companyId);
    await lockAllMembers(tx, caller.companyId);
    const author = { ...caller, zone: timeZone };

    const latest = await selectLatestEvents(tx, { companyId: caller.companyId, ids: taskIds });
    const own = latest.filter(({ actorId }) => actorId === caller.userId);
    const lastEvents = new Map(own.map((event) => [event.taskId, event]));
    const steps = named.flatMap((shown): BatchStep[] => {
      const event = lastEvents.get(shown.id);
      const before = event?.details.before;
      return before
        ? [{ ...shown, at: event.at, isDeletion: event.kind === "deleted", before }]
        : [];
    });
    const days = steps.map(({ id: taskId, before: { assigneeId, date } }) => ({
      taskId,
      assigneeId,
      date,
    }));
    const { changes } = await changeManyTasks(
      { database: within(tx), clock },
      author,
      { taskIds, days },
      (ledger) => ({ changes: decideUndo(ledger, steps) }),
    );
    const restored = changes.flatMap(({ task }) => task ?? []);
    await followRoutinesAgain({ tx, clock, author }, restored);

    const after = ledgerWithin(caller.scope, await readLedger(tx, author, { taskIds }, clock));
    // Its routine may have passed a task on to the lead herself.
    for (const task of restored.flatMap(({ id }) => after.tasks.get(id) ?? [])) {
      if (!mayChangeWork(caller.scope, workOf(after, task))) throw ownWork();
    }
    const restoredIds = new Set(restored.map(({ id }) => id));
    // An undo whose answer was lost is sent again, and finds its own event.
    const isRestored = (id: TaskId) =>
      restoredIds.has(id) || lastEvents.get(id)?.kind === "restored";
    // Its routine may no longer ask for it.
    const isThere = (id: TaskId) =>
      after.tasks.has(id) && after.tasks.get(id)?.unassigned !== "withdrawn";
    const [back, skipped] = partition(taskIds, (id) => isRestored(id) && isThere(id));
    return { tasks: back.map((id) => taskIn(after, id)), skipped };
  });
}
