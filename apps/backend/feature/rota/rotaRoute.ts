import type { rotaRoutes } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";

import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { createRotaUsecase } from "./rotaUsecase";
import { readRotaWeek } from "./rotaView";

export function rotaHandlers(services: Services): Handlers<typeof rotaRoutes> {
  const { database, clock } = services;
  const rota = createRotaUsecase(services);

  return {
    "GET /rota": ({ caller, query }) =>
      readRotaWeek(database.db, caller.companyId, query.start ?? dateAt(clock(), caller.zone)),

    "PUT /rota": async ({ caller, body }) => ({ changed: await rota.setDays(caller, body.days) }),

    "PUT /shifts": async ({ caller, body }) => ({ shifts: await rota.setPattern(caller, body) }),
  };
}
