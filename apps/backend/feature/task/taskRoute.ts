import type { Completed, CompleteRequest, taskRoutes } from "@shiftpoints/contract";
import type { Habits } from "@shiftpoints/i18n";

import { onlyRow } from "../../infra/database/database";
import { activeMember, type Callers } from "../../lib/caller";
import type { Handlers } from "../../lib/handlers";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { readAfterCompletion } from "../../query/syncQuery";
import { withOwnPhotos } from "../taskPhoto/withOwnPhotos";
import { checkTask } from "./checkTask";
import { takenAway } from "./employeeRefusals";
import { keepAndRefuse } from "./refusedWork";
import { createTaskUsecase } from "./taskUsecase";

export function taskHandlers(services: Services): Handlers<typeof taskRoutes> {
  const tasks = createTaskUsecase(services);
  const taskId = (params: { id: string }) => recordId(params.id, "Task");

  async function complete(
    sender: Callers["memberOrFormer"],
    params: { id: string },
    request: CompleteRequest,
    habits: Habits,
  ): Promise<Completed> {
    const caller = activeMember(sender);
    if (!isId(params.id)) throw takenAway();
    const completed = await tasks.complete(caller, taskId(params), request);
    if (!request.sync) return completed;
    return {
      ...completed,
      ...(await readAfterCompletion(services, caller, request.sync, habits)),
    };
  }

  return {
    "POST /tasks": ({ caller, body }) => tasks.assign(caller, [body]).then(onlyRow),

    "GET /tasks/{id}": ({ caller, params }) => tasks.read(caller, taskId(params)),

    "GET /tasks/{id}/history": ({ caller, params }) => tasks.history(caller, taskId(params)),

    "PATCH /tasks/{id}": ({ caller, params, body }) => tasks.edit(caller, taskId(params), body),

    "DELETE /tasks/{id}": ({ caller, params, query }) =>
      tasks.remove(caller, taskId(params), query),

    "POST /tasks/{id}/reopen": ({ caller, params, body }) =>
      tasks.reopen(caller, taskId(params), body),

    "POST /tasks/{id}/check": ({ caller, params, body }) =>
      checkTask(services, caller, taskId(params), body),

    "POST /tasks/{id}/complete": ({ caller, params, body, habits }) =>
      withOwnPhotos(services, { userId: caller.userId, taskId: params.id }, body, (request) =>
        complete(caller, params, request, habits()).catch((error) => {
          const { completedAt: at, actionId, note, seen, results } = request;
          const tap = {
            userId: caller.userId,
            taskId: params.id,
            at,
            actionId,
            note,
            seen,
            results,
          };
          return keepAndRefuse(services, { ...tap, says: "completed" }, error);
        }),
      ),
  };
}
