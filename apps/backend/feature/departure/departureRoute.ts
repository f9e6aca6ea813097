import type { departureRoutes } from "@shiftpoints/contract";
import { presentAt } from "@shiftpoints/rules";

import { readOpenTasks } from "../../ledger/taskRepository";
import { viewedMember } from "../../ledger/viewedMember";
import { managerOnly } from "../../lib/apiError";
import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { readSoleRoutines } from "../../planning/soleRoutines";
import { isDeleted } from "../account/userRepository";
import { createDepartureUsecase } from "./departureUsecase";

export function departureHandlers(services: Services): Handlers<typeof departureRoutes> {
  const departure = createDepartureUsecase(services);
  const { database, clock } = services;

  return {
    "GET /open-tasks": async ({ caller, query }) => {
      const member = await viewedMember(database.db, caller.scope, query.userId);
      const present = presentAt(clock(), caller.zone);
      const tasks = await readOpenTasks(database.db, member, present);
      const sole =
        caller.role === "manager" ? await readSoleRoutines(database.db, member, present) : [];
      return { tasks, soleRoutines: sole.map(({ routine: { id, name } }) => ({ id, name })) };
    },

    "POST /me/leave": ({ caller, query: { handOnTo } }) => {
      if (handOnTo && caller.role !== "manager") throw managerOnly();
      return departure.leave(caller, handOnTo);
    },

    "DELETE /me": ({ caller, body }) => departure.deleteAccount(caller, body.password),

    "POST /auth/deletion/check": async ({ body }) => ({
      deleted: await isDeleted(database.db, body.userId),
    }),
  };
}
