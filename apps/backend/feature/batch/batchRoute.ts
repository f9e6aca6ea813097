import type { batchRoutes, ChangeBatchRequest, TaskId } from "@shiftpoints/contract";
import { addDays, dateAt } from "@shiftpoints/rules";

import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { changeTasks } from "../task/changeTasks";
import { assigneeFields } from "../task/managerChecks";
import { readCatalog } from "../task/taskRepository";
import { createTaskUsecase, taskIn } from "../task/taskUsecase";
import { decideAssignments, decideDeletions, decideEdits } from "./decideBatch";

type NamedTask = NonNullable<ChangeBatchRequest["tasks"]>[number];

/** Each task that a request names, once. */
function namedTasks({ ids = [], tasks }: Pick<ChangeBatchRequest, "ids" | "tasks">): NamedTask[] {
  const named = tasks ?? ids.map((id) => ({ id }));
  return [...new Map(named.map((task) => [task.id, task])).values()];
}

export function batchHandlers(services: Services): Handlers<typeof batchRoutes> {
  const { database, clock } = services;
  const { assign } = createTaskUsecase(services);

  return {
    "POST /tasks/batch": async ({ caller, body }) => ({
      tasks: await assign(caller, body.tasks, decideAssignments),
    }),

    "PATCH /tasks/batch": async ({ caller, body }) => {
      const { ids, tasks, ...forAll } = body;
      const edits = namedTasks({ ids, tasks }).map((task) => ({ ...forAll, ...task }));
      const today = dateAt(clock(), caller.zone);
      const scope = {
        taskIds: edits.map(({ id }) => id),
        userIds: [...new Set(edits.flatMap(({ assigneeId }) => assigneeId ?? []))],
        // A missed task that is reassigned moves to today, and midnight may pass while this runs.
        dates: [today, addDays(today, 1)].concat(forAll.date ?? []),
      };
      const catalog = await readCatalog(database.db, caller);

      let skipped = new Set<TaskId>();
      const { after } = await changeTasks(services, caller, scope, (ledger) => {
        for (const userId of scope.userIds) assigneeFields(ledger, catalog, userId);
        const decided = decideEdits(ledger, catalog, edits);
        skipped = new Set(decided.skipped);
        return decided.changes;
      });
      const changed = scope.taskIds.filter((id) => !skipped.has(id));
      return { tasks: changed.map((id) => taskIn(after, id)), skipped: [...skipped] };
    },

    "POST /tasks/batch/delete": async ({ caller, body }) => {
      const shown = namedTasks(body);
      let skipped: TaskId[] = [];
      await changeTasks(services, caller, { taskIds: shown.map(({ id }) => id) }, (ledger) => {
        const decided = decideDeletions(ledger, shown);
        skipped = decided.skipped;
        return decided.changes;
      });
      return { skipped };
    },
  };
}
