import type { flagRoutes } from "@shiftpoints/contract";

import { notFound } from "../../lib/apiError";
import type { Handlers } from "../../lib/handlers";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { changeManyTasks, changeTasks } from "./changeTasks";
import { decideExcuse } from "./decideExcusing";
import { decideFlag, decideFlagDismissal, decideFlagWithdrawal } from "./decideFlags";
import { decideSettling } from "./decideSettling";
import { takenAway } from "./employeeRefusals";
import { taskWithItsDay } from "./ledgerView";
import { existingTask } from "./managerChecks";
import { tellManagersOfFlag } from "./tellManagers";

export function flagHandlers(services: Services): Handlers<typeof flagRoutes> {
  return {
    "POST /tasks/{id}/flag": async ({ caller, params, body }) => {
      if (!isId(params.id)) throw takenAway();
      const taskId = recordId(params.id, "Task");
      const change = await changeTasks(services, caller, { taskIds: [taskId] }, (ledger) =>
        decideFlag(ledger, { taskId, userId: caller.userId }, body),
      );
      await tellManagersOfFlag(services.database, taskId, change);
      return taskWithItsDay(change.after, taskId);
    },

    "DELETE /tasks/{id}/flag": async ({ caller, params, query }) => {
      const taskId = recordId(params.id, "Task");
      await changeTasks(services, caller, { taskIds: [taskId] }, (ledger) => {
        const task = existingTask(ledger, taskId);
        if (task.assigneeId === caller.userId) return decideFlagWithdrawal(task, query.actionId);
        // A manager's queued withdrawal must not dismiss the flag of whoever has the task now.
        if (caller.role !== "manager" || query.actionId) throw notFound("Task");
        return decideFlagDismissal(ledger, taskId, query);
      });
    },

    "POST /tasks/{id}/excuse": async ({ caller, params, body }) => {
      const taskId = recordId(params.id, "Task");
      await changeTasks(services, caller, { taskIds: [taskId] }, (ledger) =>
        decideExcuse(ledger, taskId, body),
      );
    },

    "POST /tasks/settle": async ({ caller, body }) => {
      const scope = { taskIds: body.tasks.map(({ id }) => id) };
      const { outcome } = await changeManyTasks(services, caller, scope, (ledger) =>
        decideSettling(ledger, body),
      );
      return outcome;
    },
  };
}
