import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";
import { afterAll, expect, test } from "vitest";

import { emptyPglite } from "../../../test/sharedPglite";
import { connectPglite } from "../../database/connect";
import { tempFolder } from "../../test/tempFolder";
import { backupFolder, createDailyBackup } from "../dailyBackup";
import { saveBackup } from "../format";

const pglite = emptyPglite();
const { session, close } = await connectPglite(pglite, MIGRATIONS_DIR);
afterAll(close);
const backUpIfDue = (dataDir, from, now) =>
  createDailyBackup(dataDir, from, saveBackup).runIfDue(now);
const noon = new Date(2027, 0, 6, 12).getTime();
const daily = (...days) =>
  days.map((day) => `daily-2027-01-${String(day).padStart(2, "0")}.sql.gz`);

test("one backup a day, the next at 03:00 of the server's zone", async () => {
  const dataDir = tempFolder();
  await backUpIfDue(dataDir, session, noon);
  await backUpIfDue(dataDir, { transact: () => expect.unreachable() }, noon + 14 * HOUR_MS);
  await backUpIfDue(dataDir, session, noon + 15 * HOUR_MS);

  expect(readdirSync(backupFolder(dataDir))).toEqual(daily(6, 7));
  const packed = readFileSync(join(backupFolder(dataDir), ...daily(6)));
  expect(String(gunzipSync(packed))).toContain('TABLE "tasks"');
});

test("a week is kept; a person's own backups stay and a killed one is cleared", async () => {
  const dataDir = tempFolder();
  mkdirSync(backupFolder(dataDir));
  for (const name of [
    "manual-1.sql",
    "daily-2027-01-04.sql",
    "daily-2027-01-05.sql.1.unfinished",
  ]) {
    writeFileSync(join(backupFolder(dataDir), name), "");
  }
  for (let day = 0; day < 10; day++) await backUpIfDue(dataDir, session, noon + day * DAY_MS);

  expect(readdirSync(backupFolder(dataDir))).toEqual([
    ...daily(9, 10, 11, 12, 13, 14, 15),
    "manual-1.sql",
  ]);
});

test("a backup that fails leaves no file and costs no earlier one", async () => {
  const dataDir = tempFolder();
  for (let day = 0; day < 7; day++) await backUpIfDue(dataDir, session, noon + day * DAY_MS);
  const failingLate = {
    ...session,
    run: (sql) => session.run(sql.includes("FROM public.pushes_id_seq") ? "SELECT 1/0" : sql),
  };

  await expect(backUpIfDue(dataDir, failingLate, noon + 7 * DAY_MS)).rejects.toThrow("division");
  expect(readdirSync(backupFolder(dataDir))).toEqual(daily(6, 7, 8, 9, 10, 11, 12));
  expect(
    await session.run("SELECT nspname FROM pg_namespace WHERE nspname LIKE 'backup%'"),
  ).toEqual([]);
});

test("a backup made while the clock was ahead is neither the newest nor that day's own", async () => {
  const dataDir = tempFolder();
  const backup = createDailyBackup(dataDir, session, saveBackup);
  for (const now of [noon, noon + 25 * DAY_MS, noon + HOUR_MS]) await backup.runIfDue(now);
  expect((await backup.status()).lastAt).toBe(noon);

  await backup.runIfDue(noon + 25 * DAY_MS);
  expect(readdirSync(backupFolder(dataDir))).toEqual([...daily(6, 31), `misdated-${daily(31)}`]);
});

test("backups count as stopped from a failed try until the next that works", async () => {
  let failure: Error | undefined;
  const run = (sql) => (failure ? Promise.reject(failure) : session.run(sql));
  const backup = createDailyBackup(tempFolder(), { ...session, run }, saveBackup);
  expect(await backup.status()).toEqual({ lastAt: null, hasStopped: false });
  await backup.runIfDue(noon);

  failure = new Error("no room");
  await expect(backup.runIfDue(noon + DAY_MS)).rejects.toThrow(failure);
  expect(await backup.status()).toEqual({ lastAt: noon, hasStopped: true });

  failure = undefined;
  await backup.runIfDue(noon + 25 * HOUR_MS);
  expect(await backup.status()).toEqual({ lastAt: noon + 25 * HOUR_MS, hasStopped: false });
});
