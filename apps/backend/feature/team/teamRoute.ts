import type { teamRoutes } from "@shiftpoints/contract";

import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { makeEmployeeResetLink } from "./employeeResetLink";
import { createTeamUsecase } from "./teamUsecase";

export function teamHandlers(services: Services): Handlers<typeof teamRoutes> {
  const team = createTeamUsecase(services);

  return {
    "PATCH /team/{userId}": ({ caller, params, body }) =>
      team.changeMember(caller, recordId(params.userId, "Member"), body),

    "POST /team/{userId}/reset-link": ({ caller, params }) =>
      makeEmployeeResetLink(services, caller, recordId(params.userId, "Member")),
  };
}
