import type { serverRoutes } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";

import { version } from "../../../../package.json";
import type { Handlers } from "../../lib/handlers";
import { openApiDocument } from "../../lib/openApi";
import type { Services } from "../../lib/services";

export function serverHandlers({
  database: { db },
  dailyLimits,
}: Services): Handlers<typeof serverRoutes> {
  let document: object | undefined;

  return {
    "GET /health": async () => {
      await db.execute(sql`select 1`);
      return { status: "ok" };
    },

    "GET /server": async () => ({ takesNewCompanies: dailyLimits.newCompanies > 0 }),

    "GET /openapi.json": async () => {
      document ??= openApiDocument({ title: "Shiftpoints", version });
      return { ...document };
    },
  };
}
