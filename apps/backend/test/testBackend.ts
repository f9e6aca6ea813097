import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import { serve } from "@hono/node-server";
import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { pino } from "pino";

import { createBackend } from "../app";
import { connectPglite, connectPostgres } from "../infra/database/connect";
import type { Database } from "../infra/database/database";
import type { Mailer } from "../infra/mail/mailer";
import type { PushDelivery } from "../infra/push/pushDelivery";
import { DEFAULT_PHOTO_QUOTA_BYTES } from "../infra/settings";
import { createApiHelpers } from "./apiHelpers";
import { copyMigratedDatabase, hasSharedPostgres } from "./sharedPostgres";

export { type Manager, PASSWORD, type Person } from "./apiHelpers";

/** A Wednesday, and the "today" of the worked example in the docs. */
export const START = "2027-01-06T09:00:00.000Z";

type Options = {
  /** A PostgreSQL database to use. Without it or `database`, a new one: in a script, a PGlite. */
  databaseUrl?: string;
  database?: Database;
  now?: string | number;
  mailer?: Mailer;
  dailyLimits?: { signUps: number; newCompanies: number };
  pushDelivery?: PushDelivery;
  photos?: { folder?: string; quotaBytes?: number };
  /** Sees every answer to `call` and the shortcuts. */
  onAnswer?: (route: string, answer: object) => void;
};

/** Stands still until it is moved. */
function createClock(start: string | number) {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set(moment: string | number) {
      now = new Date(moment).getTime();
    },
    advance(ms: number) {
      now += ms;
    },
  };
}

async function openDatabase(url?: string): Promise<Database> {
  if (url) return connectPostgres(url, MIGRATIONS_DIR);
  if (!hasSharedPostgres()) return connectPglite(new PGlite(), MIGRATIONS_DIR);
  const copy = await copyMigratedDatabase();
  const database = await connectPostgres(copy.url, MIGRATIONS_DIR);
  return { ...database, close: () => database.close().finally(copy.drop) };
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/** The real backend with a settable clock, captured mail and logs, and shortcuts for setting up. */
export async function createTestBackend(options: Options = {}) {
  const database = options.database ?? (await openDatabase(options.databaseUrl));
  const clock = createClock(options.now ?? START);
  const mail = [];
  /** Every line of the log but the one for each request, which goes to `requestLog`. */
  const logs: string[] = [];
  const requestLog: string[] = [];
  const servers = [];
  let publicUrl = "https://shiftpoints.example.com";
  // The first photo makes it.
  const ownPhotoFolder = join(tmpdir(), `shiftpoints-photos-${randomUUID()}`);
  const photos = {
    folder: ownPhotoFolder,
    quotaBytes: DEFAULT_PHOTO_QUOTA_BYTES,
    ...options.photos,
  };

  const { app, waiting, jobs, nightlyJobs } = createBackend({
    database,
    photos,
    clock: clock.now,
    backupStatus: async () => ({ lastAt: null, hasStopped: false }),
    mailer: options.mailer ?? { send: async (message) => void mail.push(message) },
    logger: pino(
      { level: "trace" },
      { write: (line) => (line.includes('"msg":"request"') ? requestLog : logs).push(line) },
    ),
    publicUrl: () => publicUrl,
    pushDelivery: options.pushDelivery,
    // Many tests share one database, and one day.
    dailyLimits: options.dailyLimits ?? { signUps: 100_000, newCompanies: 100_000 },
  });

  return {
    app,
    waiting,
    jobs,
    nightlyJobs,
    database,
    photos,
    clock,
    mail,
    logs,
    requestLog,
    ...createApiHelpers(app.request, clock.now, options.onAnswer),

    /** Serves the app on a free loopback port, and gives its address. */
    async listen() {
      const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
      servers.push(server);
      await once(server, "listening");
      publicUrl = `http://127.0.0.1:${server.address().port}`;
      return publicUrl;
    },

    async close() {
      waiting.stop();
      for (const server of servers) server.close().closeAllConnections();
      await database.close();
      await rm(ownPhotoFolder, { recursive: true, force: true });
    },
  };
}
