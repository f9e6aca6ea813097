import type { serverRoutes } from "@shiftpoints/contract";

import { version } from "../../../../package.json";
import type { Handlers } from "../../lib/handlers";
import { openApiDocument } from "../../lib/openApi";
import { rateLimit } from "../../lib/rateLimit";
import type { Services } from "../../lib/services";
import { createWriteCheck } from "./writeCheck";

const crashReports = rateLimit({ what: "crashReports", most: 10, minutes: 60 });

export function serverHandlers(services: Services): Handlers<typeof serverRoutes> {
  const { database, backupStatus, clock, logger, dailyLimits, mailer } = services;
  const checkWrites = createWriteCheck(services);
  let document: object | undefined;

  return {
    "GET /health": async () => {
      await checkWrites();
      const { lastAt } = await backupStatus();
      const ageSeconds = lastAt && Math.max(0, Math.floor((clock() - lastAt) / 1000));
      return { status: "ok", lastBackupAgeSeconds: ageSeconds };
    },

    "GET /server": async () => ({
      takesNewCompanies: dailyLimits.newCompanies > 0,
      sendsMail: !mailer.folder,
    }),

    "POST /crashes": async ({ caller: { userId }, body }) => {
      await crashReports.spend(database.db, userId, clock());
      logger.error({ userId, crash: body }, "The app crashed");
    },

    "GET /openapi.json": async () => {
      document ??= openApiDocument({ title: "Shiftpoints", version });
      return { ...document };
    },
  };
}
