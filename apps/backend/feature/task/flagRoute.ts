import type { FlagRequest, flagRoutes } from "@shiftpoints/contract";

import { changeManyTasks, changeTasks } from "../../ledger/changeTasks";
import { readCreditScope } from "../../ledger/creditScope";
import { decideExcuse } from "../../ledger/decideManagerChanges";
import { existingTask } from "../../ledger/managerChecks";
import { notFound } from "../../lib/apiError";
import { activeMember, type Callers } from "../../lib/caller";
import type { Handlers } from "../../lib/handlers";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { decideFlag, decideFlagDismissal, decideFlagWithdrawal } from "./decideFlags";
import { decideSettling } from "./decideSettling";
import { takenAway } from "./employeeRefusals";
import { keepAndRefuse } from "./refusedWork";
import { taskWithItsDay } from "./taskUsecase";

export function flagHandlers(services: Services): Handlers<typeof flagRoutes> {
  async function flag(sender: Callers["memberOrFormer"], id: string, request: FlagRequest) {
    const caller = activeMember(sender);
    if (!isId(id)) throw takenAway();
    const taskId = recordId(id, "Task");
    const { after } = await changeTasks(services, caller, { taskIds: [taskId] }, (ledger) =>
      decideFlag(ledger, { taskId, userId: caller.userId }, request),
    );
    return taskWithItsDay(after, taskId, caller);
  }

  return {
    "POST /tasks/{id}/flag": ({ caller, params, body }) =>
      flag(caller, params.id, body).catch((error) => {
        const { reason: says, flaggedAt: at, actionId, note } = body;
        if (says !== "did_it" && says !== "mistake") throw error;
        const tap = { userId: caller.userId, taskId: params.id, says, at, actionId, note };
        return keepAndRefuse(services, tap, error);
      }),

    "DELETE /tasks/{id}/flag": async ({ caller, params, query }) => {
      const taskId = recordId(params.id, "Task");
      await changeTasks(services, caller, { taskIds: [taskId] }, (ledger) => {
        const task = existingTask(ledger, taskId);
        // A manager's queued withdrawal must not dismiss somebody else's flag.
        const mayDismiss = caller.role === "manager" && !query.actionId;
        if (task.assigneeId === caller.userId && (task.flag || !mayDismiss)) {
          return decideFlagWithdrawal(task, query.actionId);
        }
        if (!mayDismiss) throw notFound("Task");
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
      const taskIds = body.tasks.map(({ id }) => id);
      const scope =
        body.action === "credit"
          ? await readCreditScope(services.database.db, caller.companyId, taskIds)
          : { taskIds };
      const { outcome } = await changeManyTasks(services, caller, scope, (ledger) =>
        decideSettling(ledger, body),
      );
      return outcome;
    },
  };
}
