import type { companyRoutes } from "@shiftpoints/contract";

import { onlyRow } from "../../infra/database/database";
import { notFound } from "../../lib/apiError";
import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { createCompanyUsecase } from "./companyUsecase";
import { insertTaskTypes, listTaskTypes, updateTaskType } from "./taskTypeRepository";

export function companyHandlers(services: Services): Handlers<typeof companyRoutes> {
  const { db } = services.database;
  const company = createCompanyUsecase(services);

  return {
    "POST /companies": ({ caller, body }) => company.create(caller.userId, body),

    "POST /invites": ({ caller, body }) => company.invite(caller, body),

    "POST /join": ({ caller, body }) => company.join(caller.userId, body.code),

    "GET /task-types": async ({ caller }) => ({ taskTypes: await listTaskTypes(db, caller) }),

    "POST /task-types": ({ caller, body }) =>
      insertTaskTypes(db, caller.companyId, [body]).then(onlyRow),

    "PATCH /task-types/{id}": async ({ caller: { companyId }, params, body }) => {
      const type = await updateTaskType(db, { companyId, id: recordId(params.id, "Type") }, body);
      if (!type) throw notFound("Type");
      return type;
    },
  };
}
