import type { companyRoutes } from "@shiftpoints/contract";

import { notFound } from "../../lib/apiError";
import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { listValidInvites, revokeInvite } from "../invite/inviteRepository";
import { createCompanyUsecase } from "./companyUsecase";
import { listTaskTypes } from "./taskTypeRepository";
import { createTaskTypeUsecase } from "./taskTypeUsecase";

export function companyHandlers(services: Services): Handlers<typeof companyRoutes> {
  const { db } = services.database;
  const company = createCompanyUsecase(services);
  const types = createTaskTypeUsecase(services);

  return {
    "POST /companies": ({ caller, body }) => company.create(caller.userId, body),

    "PATCH /company": ({ caller, body }) => company.change(caller.companyId, body),

    "GET /invites": async ({ caller }) => ({
      invites: await listValidInvites(db, caller.companyId, services.clock()),
    }),

    "DELETE /invites/{code}": async ({ caller, params }) => {
      if (!(await revokeInvite(db, caller.companyId, params.code))) throw notFound("Invite");
    },

    "POST /invites": ({ caller, body }) => company.invite(caller, body),

    "POST /join": ({ caller, body }) => company.join(caller.userId, body.code),

    "POST /join/check": ({ body }) => company.checkInvite(body.code),

    "GET /task-types": async ({ caller }) => ({ taskTypes: await listTaskTypes(db, caller) }),

    "POST /task-types": ({ caller, body }) => types.add(caller.companyId, body),

    "PATCH /task-types/{id}": ({ caller, params, body }) =>
      types.change(caller.companyId, recordId(params.id, "Type"), body),
  };
}
