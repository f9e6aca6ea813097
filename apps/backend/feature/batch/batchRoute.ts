import type { batchRoutes, ChangeBatchRequest } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";
import { difference } from "es-toolkit/array";

import { changeManyTasks } from "../../ledger/changeTasks";
import { extentOfEdits } from "../../ledger/ledger";
import { readCatalog } from "../../ledger/taskRepository";
import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { readLatestEvents } from "../task/historyRepository";
import { createTaskUsecase, taskIn } from "../task/taskUsecase";
import { decideAssignments, decideDeletions, decideEdits, withoutExisting } from "./decideBatch";
import { undoBatch } from "./undoBatch";

type NamedTask = NonNullable<ChangeBatchRequest["tasks"]>[number];

/** Each task that a request names, once. */
function namedTasks({ ids = [], tasks }: Pick<ChangeBatchRequest, "ids" | "tasks">): NamedTask[] {
  const named = tasks ?? ids.map((id) => ({ id }));
  return [...new Map(named.map((task) => [task.id, task])).values()];
}

export function batchHandlers(services: Services): Handlers<typeof batchRoutes> {
  const { database, clock } = services;
  const { assignWith } = createTaskUsecase(services);

  return {
    "POST /tasks/batch": async ({ caller, body }) => {
      const { after, wanted, existingIds } = await assignWith(
        caller,
        body.tasks,
        (ledger, catalog, proposed) => {
          const sorted = body.skipExisting
            ? withoutExisting(ledger, proposed)
            : { wanted: proposed, existingIds: undefined };
          return { ...sorted, changes: decideAssignments(ledger, catalog, sorted.wanted) };
        },
      );
      return {
        tasks: wanted.map(({ id }) => taskIn(after, id)),
        existing: existingIds?.map((id) => taskIn(after, id)),
      };
    },

    "PATCH /tasks/batch": async ({ caller, body }) => {
      const { ids, tasks, ...forAll } = body;
      const edits = namedTasks({ ids, tasks }).map((task) => ({ ...forAll, ...task }));
      const extent = extentOfEdits(edits, dateAt(clock(), caller.zone));
      const catalog = await readCatalog(database.db, caller);

      const { after, skipped } = await changeManyTasks(services, caller, extent, (ledger) =>
        decideEdits(ledger, catalog, edits),
      );
      const changed = difference(extent.taskIds, skipped);
      const meanwhile = await readLatestEvents(database.db, caller, after, skipped);
      return { tasks: changed.map((id) => taskIn(after, id)), skipped, meanwhile };
    },

    "POST /tasks/batch/delete": async ({ caller, body }) => {
      const shown = namedTasks(body);
      const extent = { taskIds: shown.map(({ id }) => id) };
      const { after, skipped } = await changeManyTasks(services, caller, extent, (ledger) =>
        decideDeletions(ledger, shown),
      );
      return { skipped, meanwhile: await readLatestEvents(database.db, caller, after, skipped) };
    },

    "POST /tasks/batch/undo": ({ caller, body }) => undoBatch(services, caller, namedTasks(body)),
  };
}
