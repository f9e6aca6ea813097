import type { serverRoutes } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";

import { version } from "../../../../package.json";
import type { Handlers } from "../../lib/handlers";
import { openApiDocument } from "../../lib/openApi";
import { rateLimit } from "../../lib/rateLimit";
import type { Services } from "../../lib/services";

const crashReports = rateLimit({ what: "crash reports", most: 10, minutes: 60 });

export function serverHandlers({
  database: { db },
  clock,
  logger,
  dailyLimits,
}: Services): Handlers<typeof serverRoutes> {
  let document: object | undefined;

  return {
    "GET /health": async () => {
      await db.execute(sql`select 1`);
      return { status: "ok" };
    },

    "GET /server": async () => ({ takesNewCompanies: dailyLimits.newCompanies > 0 }),

    "POST /crashes": async ({ caller: { userId }, body }) => {
      await crashReports.spend(db, userId, clock());
      logger.error({ userId, crash: body }, "The app crashed");
    },

    "GET /openapi.json": async () => {
      document ??= openApiDocument({ title: "Shiftpoints", version });
      return { ...document };
    },
  };
}
