import { sql } from "drizzle-orm";
import * as z from "zod";

import { version } from "../../package.json";
import { accountRoutes } from "./feature/account/accountRoute";
import { deleteExpiredTokens } from "./feature/account/tokenRepository";
import { companyRoutes } from "./feature/company/companyRoute";
import { photoRoutes } from "./feature/profile/photoRoute";
import { deliverPushes } from "./feature/push/deliveryJob";
import { deleteStalePushes } from "./feature/push/pushQueue";
import { pushRoutes } from "./feature/push/pushRoute";
import { queueWeeklySummaries } from "./feature/push/weeklySummaryJob";
import { taskRoutes } from "./feature/task/taskRoute";
import { teamRoutes } from "./feature/team/teamRoute";
import { createApi } from "./lib/api";
import type { Services } from "./lib/services";
import { createGuards } from "./middleware/guards";
import { deleteExpiredAttempts } from "./middleware/rateLimit";
import { queryRoutes } from "./query/queryRoute";

const FEATURES = [
  accountRoutes,
  companyRoutes,
  teamRoutes,
  taskRoutes,
  queryRoutes,
  photoRoutes,
  pushRoutes,
];

/** The whole API, wired once. Each job is safe to run every minute, from several processes. */
export function createBackend(services: Services) {
  const { db } = services.database;
  const { app, addRoute } = createApi(services);
  const guards = createGuards(services);
  for (const addFeature of FEATURES) addFeature(addRoute, guards, services);

  addRoute(
    {
      method: "get",
      path: "/health",
      summary: "Answers once the database does",
      guard: guards.anyone,
      answer: z.object({ status: z.string() }),
    },
    async () => {
      await db.execute(sql`select 1`);
      return { status: "ok" };
    },
  );

  let document: object | undefined;
  addRoute(
    {
      method: "get",
      path: "/openapi.json",
      summary: "This document",
      guard: guards.anyone,
      answer: z.looseObject({}),
    },
    async () => {
      const info = { title: "Shiftpoints", version };
      document ??= app.getOpenAPI31Document({ openapi: "3.1.0", info });
      return { ...document };
    },
  );

  const jobs = {
    queueWeeklySummaries: () => queueWeeklySummaries(services),
    deliverPushes: () => deliverPushes(services),
    async clearExpired() {
      const now = services.clock();
      await deleteExpiredTokens(db, now);
      await deleteExpiredAttempts(db, now);
      await deleteStalePushes(db, now);
    },
  };

  return { app, jobs };
}
