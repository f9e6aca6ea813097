import type { routineRoutes } from "@shiftpoints/contract";

import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { createCoverUsecase } from "./coverUsecase";
import { createRoutineUsecase } from "./routineUsecase";

export function routineHandlers(services: Services): Handlers<typeof routineRoutes> {
  const routines = createRoutineUsecase(services);
  const covers = createCoverUsecase(services);
  const routineId = (params: { id: string }) => recordId(params.id, "Routine");

  return {
    "POST /routines": ({ caller, body }) => routines.create(caller, body),

    "GET /routines": async ({ caller, query }) => ({
      routines: await routines.list(caller, query.groupId),
    }),

    "POST /routines/preview": ({ caller, body }) => routines.preview(caller, body),

    "GET /routines/{id}": ({ caller, params }) => routines.read(caller, routineId(params)),

    "PATCH /routines/{id}": ({ caller, params, body }) =>
      routines.change(caller, routineId(params), body),

    "DELETE /routines/{id}": ({ caller, params, query }) =>
      routines.end(caller, routineId(params), query),

    "POST /routines/{id}/cover": ({ caller, params, body }) =>
      covers.cover(caller, routineId(params), body),

    "DELETE /routines/{id}/cover": ({ caller, params, query }) =>
      covers.uncover(caller, routineId(params), query),

    "GET /routines/{id}/leaves": async ({ caller, params, query }) => ({
      leaves: await covers.leaves(caller, routineId(params), query.date),
    }),
  };
}
