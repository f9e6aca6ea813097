import { existsSync, readdirSync, readFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

import { createDemo } from "@shiftpoints/backend/demo/createDemo";
import { readSettings } from "@shiftpoints/backend/infra/settings";
import { startServer } from "@shiftpoints/backend/server";
import { instantAt } from "@shiftpoints/rules";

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
};

/** The real server in this process, with shortcuts for calling its API. */
export async function launchServer(options: ServerOptions = {}) {
  const { timeZone = "UTC", demo, env = {} } = options;
  const webDir = options.webDir ?? WEB_DIR;
  const now = new Date(options.now ?? instantAt("2027-01-06", "09:00", timeZone)).getTime();
  const dataDir = await mkdtemp(join(tmpdir(), "shiftpoints-"));
  if (demo) await createDemo(dataDir, { now, timeZone, days: demo.days });
  else if (!env.DATABASE_URL) await copyEmptyDatabase(dataDir);

  const clock = createClock(now);
  const startOn = (PORT: string) =>
    startServer(readSettings({ LOG_LEVEL: "warn", ...env, PORT, DATA_DIR: dataDir }), {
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
    stop: () => running.stop(),
    /** After `stop`: the same data at the same address. */
    async start() {
      running = await startOn(new URL(url).port);
    },
    async close() {
      await running.stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
