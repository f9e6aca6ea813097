import { existsSync, readdirSync, readFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

import { createDemo } from "@shiftpoints/backend/demo/createDemo";
import { type DemoOptions, seedDemo } from "@shiftpoints/backend/demo/seedDemo";
import { connectPostgres } from "@shiftpoints/backend/infra/database/connect";
import { readSettings, usualPhotoFolder } from "@shiftpoints/backend/infra/settings";
import { startServer } from "@shiftpoints/backend/server";
import { copyMigratedDatabase, hasSharedPostgres } from "@shiftpoints/backend/test/sharedPostgres";
import { instantAt } from "@shiftpoints/rules";

import { MIGRATIONS_DIR } from "../../infra/drizzle/migrationsDir";
import { apiAt } from "./api";
import { createClock } from "./clock";
import { copyEmptyDatabase } from "./dataFolder";

const MOBILE = fileURLToPath(new URL("../../apps/mobile", import.meta.url));
export const WEB_DIR = resolve(MOBILE, process.env.WEB_OUT_DIR || "dist/web");

type ServerOptions = {
  /** The zone of companies made through `createCompany`, and of phones. UTC by default. */
  timeZone?: string;
  /** Where the clock starts: by default Wednesday 2027-01-06, 09:00 in that zone. */
  now?: string | number;
  /** Starts with the demo company, with six months of history or this many days of it. */
  demo?: true | { days: number };
  /** Settings as the command reads them, such as SMTP_URL or DATABASE_URL. */
  env?: Record<string, string>;
  webDir?: string;
  /** The embedded database in `dataDir`, as in a script. Tests otherwise get PostgreSQL. */
  embedded?: boolean;
};

async function prepareFolder(dataDir: string, demo?: DemoOptions) {
  await (demo ? createDemo(dataDir, demo) : copyEmptyDatabase(dataDir));
}

async function preparePostgres(dataDir: string, demo?: DemoOptions) {
  const copy = await copyMigratedDatabase();
  if (demo) {
    const database = await connectPostgres(copy.url, MIGRATIONS_DIR);
    await seedDemo(database, usualPhotoFolder(dataDir), demo).finally(database.close);
  }
  return copy;
}

/** The real server in this process, with shortcuts for calling its API. */
export async function launchServer(options: ServerOptions = {}) {
  const { timeZone = "UTC", env = {}, embedded = !hasSharedPostgres() } = options;
  const webDir = options.webDir ?? WEB_DIR;
  const now = new Date(options.now ?? instantAt("2027-01-06", "09:00", timeZone)).getTime();
  const dataDir = await mkdtemp(join(tmpdir(), "shiftpoints-"));
  const demo = options.demo && { now, timeZone, days: options.demo.days };
  const prepare = () => (embedded ? prepareFolder(dataDir, demo) : preparePostgres(dataDir, demo));
  const postgres = env.DATABASE_URL ? undefined : await prepare();
  // Most tests run on PostgreSQL, and need no backup at each start.
  const DAILY_BACKUP = embedded ? "on" : "off";
  const settings = {
    LOG_LEVEL: "warn",
    DAILY_BACKUP,
    DATABASE_URL: postgres?.url,
    ...env,
    DATA_DIR: dataDir,
  };

  const clock = createClock(now);
  const startOn = (PORT: string) =>
    startServer(readSettings({ ...settings, PORT }), {
      clock: clock.now,
      webDir,
    });
  let running = await startOn("0");
  await clock.set(now);
  const { url, mailDir } = running;
  const api = apiAt(url, clock.now);

  return {
    ...api,
    createCompany: (fields = {}) => api.createCompany({ timeZone, ...fields }),
    url,
    timeZone,
    clock,
    dataDir,
    /** Runs the schedule's jobs now, as after moving the clock to Sunday evening. */
    runJobs: () => Promise.all(Object.values(running.jobs).map((job) => job())),
    /** The text of each mail written so far, oldest first. */
    mail: () =>
      (existsSync(mailDir) ? readdirSync(mailDir) : [])
        .filter((name) => name.endsWith(".txt"))
        .map((name) => readFileSync(join(mailDir, name), "utf8")),
    countWaiting: () => running.countWaiting(),
    stop: () => running.stop(),
    /** After `stop`: the same data at the same address. */
    async start() {
      running = await startOn(new URL(url).port);
    },
    async close() {
      await running.stop();
      await postgres?.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}
