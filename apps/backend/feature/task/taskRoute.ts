import type { taskRoutes } from "@shiftpoints/contract";
import { presentAt } from "@shiftpoints/rules";

import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { createAssignmentUsecase, visibleTask } from "./assignmentUsecase";
import { createCompletionUsecase } from "./completionUsecase";

export function taskHandlers(services: Services): Handlers<typeof taskRoutes> {
  const assignment = createAssignmentUsecase(services);
  const complete = createCompletionUsecase(services);
  const taskId = (params: { id: string }) => recordId(params.id, "Task");

  return {
    "POST /tasks": ({ caller, body }) => assignment.assign(caller, body),

    "GET /tasks/{id}": ({ caller, params }) => {
      const present = presentAt(services.clock(), caller.zone);
      return visibleTask(services.database.db, caller, taskId(params), present);
    },

    "PATCH /tasks/{id}": ({ caller, params, body }) =>
      assignment.edit(caller, taskId(params), body),

    "DELETE /tasks/{id}": ({ caller, params }) => assignment.remove(caller, taskId(params)),

    "POST /tasks/{id}/reopen": ({ caller, params }) => assignment.reopen(caller, taskId(params)),

    "POST /tasks/{id}/complete": ({ caller, params, body }) => complete(caller, params.id, body),
  };
}
