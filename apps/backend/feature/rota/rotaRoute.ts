import type { rotaRoutes } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";

import { readArea } from "../../lib/area";
import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { createRotaUsecase } from "./rotaUsecase";
import { readRotaWeek } from "./rotaView";

export function rotaHandlers(services: Services): Handlers<typeof rotaRoutes> {
  const { database, clock } = services;
  const rota = createRotaUsecase(services);

  return {
    "GET /rota": async ({ caller, query }) => {
      const area = await readArea(database.db, caller.scope, query.groupId);
      return readRotaWeek(database.db, area, query.start ?? dateAt(clock(), caller.zone));
    },

    "PUT /rota": ({ caller, body }) => rota.setDays(caller, body),

    "PUT /shifts": ({ caller, body }) => rota.setPattern(caller, body),
  };
}
