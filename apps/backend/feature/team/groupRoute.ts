import type { groupRoutes } from "@shiftpoints/contract";

import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { readDeletedGroups, readGroupsOf } from "../group/groupRepository";
import { createGroupUsecase } from "./groupUsecase";

export function groupHandlers(services: Services): Handlers<typeof groupRoutes> {
  const { db } = services.database;
  const groups = createGroupUsecase(services);

  return {
    "GET /groups": async ({ caller, query }) => ({
      groups: await readGroupsOf(db, caller.scope),
      deleted:
        query.deleted === "true" && caller.role === "manager"
          ? await readDeletedGroups(db, caller.companyId)
          : undefined,
    }),

    "POST /groups": ({ caller, body }) => groups.add(caller, body),

    "PATCH /groups/{id}": ({ caller, params, body }) =>
      groups.change(caller, recordId(params.id, "Group"), body),

    "DELETE /groups/{id}": ({ caller, params }) =>
      groups.remove(caller, recordId(params.id, "Group")),
  };
}
