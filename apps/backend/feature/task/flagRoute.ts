import type { FlagRequest, flagRoutes, SeenByManager, TaskId } from "@shiftpoints/contract";
import { isInCharge } from "@shiftpoints/rules";

import { changeManyTasks, changeTasks } from "../../ledger/changeTasks";
import { decideExcuse } from "../../ledger/decideWhatCounts";
import { findFlag } from "../../ledger/flagView";
import { checkSeen, existingTask } from "../../ledger/managerChecks";
import { findListedTask } from "../../ledger/taskRepository";
import { ApiError, notFound } from "../../lib/apiError";
import { type ActiveMember, activeMember, type Callers, notOverseeing } from "../../lib/caller";
import type { Handlers } from "../../lib/handlers";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { NEW_PROBLEMS } from "../problem/reporter";
import { keepStrayReadings } from "../problem/strayReadings";
import { mayOpenProblem } from "../problem/tapFindings";
import { withOwnPhotos } from "../taskPhoto/withOwnPhotos";
import { decideFlag, decideFlagDismissal, decideFlagWithdrawal } from "./decideFlags";
import { forAnyone, takenAway } from "./employeeRefusals";
import { readLatestEvents } from "./historyRepository";
import { keepAndRefuse } from "./refusedWork";
import { settleTasks } from "./settleTasks";
import { taskWithItsDay } from "./taskUsecase";

export function flagHandlers(services: Services): Handlers<typeof flagRoutes> {
  async function flag(sender: Callers["memberOrFormer"], id: string, request: FlagRequest) {
    const caller = activeMember(sender);
    if (!isId(id)) throw takenAway();
    const taskId = recordId(id, "Task");
    // A task is completed once, but it can be flagged any number of times.
    if (mayOpenProblem({ ...request, says: request.reason })) {
      await NEW_PROBLEMS.spend(services.database.db, caller.userId, services.clock());
    }
    const { after } = await changeTasks(
      services,
      notOverseeing(caller),
      { taskIds: [taskId] },
      (ledger) => decideFlag(ledger, { taskId, userId: caller.userId }, request),
    ).catch(async (error) => {
      const isListed =
        error instanceof ApiError && (await findListedTask(services.database.db, caller, taskId));
      throw isListed ? forAnyone() : error;
    });
    const flagged = taskWithItsDay(after, taskId, caller);
    const tap = { ...request, says: request.reason, userId: caller.userId, at: request.flaggedAt };
    await keepStrayReadings(services, flagged.task, tap);
    return flagged;
  }

  async function dismissFlag(caller: ActiveMember, taskId: TaskId, seen: SeenByManager) {
    const extent = { taskIds: [taskId] };
    const { changes, after } = await changeManyTasks(services, caller, extent, (ledger) => {
      const hasFlag = findFlag(existingTask(ledger, taskId));
      return { changes: hasFlag ? decideFlagDismissal(ledger, taskId, seen) : [] };
    });
    if (changes.length > 0) return;

    // The flag was gone. That is as she wants it only if it went by a dismissal.
    const latest = await readLatestEvents(services.database.db, caller, after, [taskId]);
    if (latest?.[0]?.event.kind === "flag_dismissed") return;
    checkSeen(existingTask(after, taskId), seen, after.present);
  }

  return {
    "POST /tasks/{id}/flag": ({ caller, params, body }) =>
      withOwnPhotos(services, { userId: caller.userId, taskId: params.id }, body, (request) =>
        flag(caller, params.id, request).catch((error) => {
          const { reason: says, flaggedAt: at, ...written } = request;
          if (says !== "did_it" && says !== "mistake" && says !== "broken") throw error;
          const tap = { userId: caller.userId, taskId: params.id, says, at, ...written };
          return keepAndRefuse(services, tap, error);
        }),
      ),

    "DELETE /tasks/{id}/flag": async ({ caller, params, query }) => {
      const taskId = recordId(params.id, "Task");
      // A manager's queued withdrawal must not dismiss somebody else's flag.
      const mayDismiss = isInCharge(caller.scope) && !query.actionId;
      const extent = { taskIds: [taskId] };
      const { isHers } = await changeManyTasks(
        services,
        notOverseeing(caller),
        extent,
        (ledger) => {
          const task = existingTask(ledger, taskId);
          const isHers = task.assigneeId === caller.userId && (task.flag !== null || !mayDismiss);
          return { isHers, changes: isHers ? decideFlagWithdrawal(task, query.actionId) : [] };
        },
      );
      if (isHers) return;
      if (!mayDismiss) throw notFound("Task");
      await dismissFlag(caller, taskId, query);
    },

    "POST /tasks/{id}/excuse": async ({ caller, params, body }) => {
      const taskId = recordId(params.id, "Task");
      await changeTasks(services, caller, { taskIds: [taskId] }, (ledger) =>
        decideExcuse(ledger, taskId, body),
      );
    },

    "POST /tasks/settle": ({ caller, body }) => settleTasks(services, caller, body),
  };
}
