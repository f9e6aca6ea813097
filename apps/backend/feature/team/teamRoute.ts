import type { teamRoutes } from "@shiftpoints/contract";

import { onlyRow } from "../../infra/database/database";
import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { addMembers } from "./addMembers";
import { makeEmployeeResetLink } from "./employeeResetLink";
import { makeEmployeeSignInLink } from "./employeeSignInLink";
import { createTeamUsecase } from "./teamUsecase";

export function teamHandlers(services: Services): Handlers<typeof teamRoutes> {
  const team = createTeamUsecase(services);

  return {
    "POST /team": ({ caller, body }) => addMembers(services, caller, [body]).then(onlyRow),

    "POST /team/batch": async ({ caller, body }) => {
      const people = body.people.map((person) => ({ groupId: body.groupId, ...person }));
      return { members: await addMembers(services, caller, people) };
    },

    "PATCH /team/{userId}": ({ caller, params, body }) =>
      team.changeMember(caller, recordId(params.userId, "Member"), body),

    "POST /team/{userId}/reset-link": ({ caller, params }) =>
      makeEmployeeResetLink(services, caller, recordId(params.userId, "Member")),

    "POST /team/{userId}/sign-in-link": ({ caller, params }) =>
      makeEmployeeSignInLink(services, caller, recordId(params.userId, "Member")),
  };
}
