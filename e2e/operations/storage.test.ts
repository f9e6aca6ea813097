import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { backUp } from "@shiftpoints/backend/infra/backup/backUp";
import { createClosers } from "@shiftpoints/backend/infra/closers";
import { readSettings } from "@shiftpoints/backend/infra/settings";
import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { openStorage } from "@shiftpoints/backend/storage";
import { copyMigratedDatabase } from "@shiftpoints/backend/test/sharedPostgres";
import { createTestBackend, PASSWORD, START } from "@shiftpoints/backend/test/testBackend";
import { DAY_MS, HOUR_MS, toInstant } from "@shiftpoints/rules";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { onEmbedded } from "./databases";
import { restoreAt } from "./restoreAt";

const OLD_BACKUP = join(import.meta.dirname, "fixtures/1.0.0/backup.sql");
const NEW_PASSWORD = "a staple of batteries";
const LATER_MIGRATION = `INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('', 9e15)`;

beforeEach(() => {
  vi.setSystemTime(START);
  return () => vi.useRealTimers();
});
const pass = (ms) => vi.setSystemTime(Date.now() + ms);

async function onSharedPostgres() {
  const { url, drop } = await copyMigratedDatabase();
  onTestFinished(drop);
  return { env: { DATABASE_URL: url, DATA_DIR: tempFolder() } };
}

const DATABASES = [
  { database: "the embedded database", prepare: onEmbedded },
  { database: "PostgreSQL", prepare: onSharedPostgres },
];

/** The backend on the storage that these settings name, in this process and with no schedule. */
async function open(env) {
  const closers = createClosers();
  onTestFinished(closers.closeAll);
  const surroundings = { clock: () => Date.now(), closers };
  const storage = await openStorage(readSettings(env), surroundings).catch(async (error) => {
    await closers.closeAll();
    throw error;
  });
  const api = await createTestBackend({ database: storage.database, now: Date.now() });
  closers.add(api.waiting.stop);
  const status = async (...request) => (await api.call(...request)).status;
  return {
    ...api,
    status,
    signIn: ({ email }, password = PASSWORD) =>
      status(null, "POST /auth/sign-in", { email, password }),
    backupStatus: storage.backupStatus,
    runUpkeep: () => Promise.all(storage.upkeep.map((chore) => chore.run())),
    close: closers.closeAll,
  };
}

async function backupOf(env) {
  const file = join(tempFolder(), "backup.sql");
  await backUp(file, readSettings(env));
  return file;
}

async function restoreAnHourLater(file, env) {
  pass(HOUR_MS);
  await restoreAt(Date.now(), file, env);
  return open(env);
}

const changePassword = (api, person) =>
  api.ok(person, "POST /me/password", { password: PASSWORD, newPassword: NEW_PASSWORD });

test.for(DATABASES)(
  "on $database, what had ended stays ended after a restore",
  async ({ prepare }) => {
    const { env } = await prepare();
    const before = await open(env);
    const maria = await before.createCompany();
    const people = [];
    for (const name of "ABCDEFG") people.push(await before.hire(maria, name));
    const [signedOut, changed, moved, removed, deleted, demoted, linked] = people;
    await before.ok(maria, `PATCH /team/${demoted.userId}`, { role: "manager" });
    const task = await before.assign(maria, removed, { date: "2027-01-08" });
    const revoked = await before.ok(maria, "POST /invites");
    const used = await before.ok(maria, "POST /invites");
    await before.ok(null, "POST /auth/reset", { email: linked.email });
    const [, token] = before.mail[0].text.match(/token=([\w-]+)/);
    const file = await backupOf(env);

    await before.ok(signedOut, "POST /auth/sign-out");
    await changePassword(before, changed);
    for (const role of ["manager", "employee"]) {
      await before.ok(maria, `PATCH /team/${changed.userId}`, { role });
    }
    await before.ok(moved, "PATCH /me", { email: "moved@example.com", password: PASSWORD });
    await before.ok(maria, `PATCH /team/${removed.userId}`, { active: false });
    await before.ok(deleted, "DELETE /me", { password: PASSWORD });
    await before.ok(maria, `PATCH /team/${demoted.userId}`, { role: "employee" });
    await before.ok(null, "POST /auth/reset/confirm", { token, password: NEW_PASSWORD });
    await before.ok(maria, `DELETE /invites/${revoked.code}`);
    const { members } = await before.ok(maria, "GET /team");
    await before.ok(await before.signUp(), "POST /join", { code: used.code });
    const invites = await before.ok(maria, "GET /invites");
    await before.close();

    const after = await restoreAnHourLater(file, env);
    const statuses = await Promise.all(people.map((person) => after.status(person, "GET /week")));
    expect(statuses).toEqual([401, 200, 200, 403, 401, 200, 401]);
    for (const person of [changed, moved, deleted]) expect(await after.signIn(person)).toBe(401);
    expect(await after.signIn(changed, NEW_PASSWORD)).toBe(200);
    expect(await after.signIn({ email: "moved@example.com" })).toBe(200);
    await expect(after.ok(null, "POST /auth/reset/check", { token })).rejects.toThrow(
      "already used",
    );
    expect(await after.ok(maria, "GET /invites")).toEqual(invites);
    expect((await after.ok(maria, `GET /tasks/${task.id}`)).excuse).toBeTruthy();
    const { events } = await after.ok(maria, `GET /tasks/${task.id}/history`);
    expect(events.at(-1)).toMatchObject({ kind: "excused", actorName: null });
    expect(await after.status(maria, `POST /team/${changed.userId}/reset-link`)).toBe(403);

    const restored = { backTo: START, at: toInstant(Date.now()) };
    expect(await after.ok(maria, "GET /team")).toMatchObject({ members, restored });
    after.clock.advance(7 * DAY_MS);
    expect(await after.ok(maria, "GET /team")).not.toHaveProperty("restored");
  },
);

test("a restore brings back neither an ended sign-in link nor the stranger whom one shut out", async () => {
  const { env } = await onSharedPostgres();
  const before = await open(env);
  const maria = await before.createCompany();
  const people = [..."ABCD"].map((displayName) => ({ displayName }));
  const { members } = await before.ok(maria, "POST /team/batch", { people });
  const [robbed, replaced, settled] = members;
  const linkFor = ({ userId }) => before.ok(maria, `POST /team/${userId}/sign-in-link`);
  const use = (link) => before.ok(null, "POST /auth/link", link);
  const his = { email: "stranger@example.com", password: PASSWORD };
  const hers = { email: "settled@example.com", password: PASSWORD };
  const stranger = await use(await linkFor(robbed));
  await before.ok(stranger, "PATCH /me", his);
  const links = await Promise.all(members.map(linkFor));
  const file = await backupOf(env);

  await use(links[0]);
  await linkFor(replaced);
  await before.ok(await use(links[2]), "PATCH /me", hers);
  await before.close();

  const after = await restoreAnHourLater(file, env);
  const statuses = await Promise.all(
    links.map((link) => after.status(null, "POST /auth/link", link)),
  );
  expect(statuses).toEqual([400, 400, 400, 200]);
  expect(await after.status(stranger, "GET /me")).toBe(401);
  expect(await after.signIn(his)).toBe(401);
  expect((await after.ok(maria, "GET /team")).members[0].email).toBeNull();
  expect((await after.ok(null, "POST /auth/sign-in", hers)).user.id).toBe(settled.userId);
});

test("a company whose only manager joined after the backup still has her", async () => {
  const { env } = await onSharedPostgres();
  const before = await open(env);
  const maria = await before.createCompany();
  const file = await backupOf(env);
  const ana = await before.hire(maria);
  await before.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
  await before.ok(maria, "POST /me/leave");
  await before.close();

  const after = await restoreAnHourLater(file, env);
  const signedIn = await after.ok(null, "POST /auth/sign-in", {
    email: ana.email,
    password: PASSWORD,
  });
  expect(await after.status(signedIn, "GET /team")).toBe(200);
  expect(await after.status(maria, "GET /team")).toBe(403);
});

test("a database that is older than the backup brings no old password back", async () => {
  const [first, second, spare] = await Promise.all([1, 2, 3].map(onSharedPostgres));
  const atFirst = await open(first.env);
  const maria = await atFirst.createCompany();
  await atFirst.close();
  const move = await backupOf(first.env);
  await restoreAt(Date.now() + 2 * HOUR_MS, move, spare.env);
  const atSecond = await restoreAnHourLater(move, second.env);
  await changePassword(atSecond, maria);
  const file = await backupOf(second.env);

  for (const { env } of [first, spare]) {
    const after = await restoreAnHourLater(file, env);
    expect(await after.signIn(maria, NEW_PASSWORD)).toBe(200);
    expect(await after.status(maria, "GET /team")).toBe(200);
  }
});

test("over a database that cannot be read, a restore works and ends every sign-in", async () => {
  const { env } = await onEmbedded();
  writeFileSync(join(env.DATA_DIR, "database/global/pg_control"), "damaged");
  const { company } = JSON.parse(readFileSync(join(OLD_BACKUP, "../seen.json"), "utf8"));

  const after = await restoreAnHourLater(OLD_BACKUP, env);
  expect(await after.status(company.manager, "GET /me")).toBe(401);
  const { email, password } = company.manager;
  const maria = await after.ok(null, "POST /auth/sign-in", { email, password });
  // That release's backups name no moment, so it is that of their last change.
  expect((await after.ok(maria, "GET /team")).restored.backTo).toMatch(/^2027-01-06T09:0/);
});

test.for(DATABASES)(
  "on $database, a later release's data is refused, with a way back",
  async ({ prepare }) => {
    const { env } = await prepare();
    const api = await open(env);
    const maria = await api.createCompany();
    const file = await backupOf(env);
    await api.database.db.execute(LATER_MIGRATION);
    await api.close();

    await expect(open(env)).rejects.toThrow(/^The data is from a later release.*restore a backup/);
    expect(await (await restoreAnHourLater(file, env)).status(maria, "GET /week")).toBe(200);
  },
);

test("a later release's backup is refused, and changes nothing", async () => {
  const { env } = await onSharedPostgres();
  const file = await backupOf(env);
  const ending = `${LATER_MIGRATION};\n--> statement-breakpoint\nCOMMIT;\n`;
  writeFileSync(file, readFileSync(file, "utf8").replace(/COMMIT;\n$/, ending));
  const api = await open(env);
  const maria = await api.createCompany();

  await expect(restoreAt(Date.now(), file, env)).rejects.toThrow("from a later release");
  expect(await api.status(maria, "GET /week")).toBe(200);
});

test("of several processes on PostgreSQL one backs it up each day, and all know how that went", async () => {
  const { env } = await onSharedPostgres();
  const folders = [tempFolder(), tempFolder()];
  const [one, two] = await Promise.all(folders.map((DATA_DIR) => open({ ...env, DATA_DIR })));
  const files = () =>
    folders
      .flatMap((folder) => readdirSync(folder, { recursive: true }))
      .filter((name) => name !== "backups")
      .sort();
  async function expectStatus(status) {
    for (const api of [one, two]) expect(await api.backupStatus()).toEqual(status);
  }

  for (const _ of [1, 2]) await Promise.all([one.runUpkeep(), two.runUpkeep()]);
  expect(files()).toEqual(["backups/daily-2027-01-06.sql.gz"]);
  await expectStatus({ lastAt: Date.now(), hasStopped: false });

  pass(DAY_MS);
  writeFileSync(join(env.DATA_DIR, "backups"), "not a folder");
  await expect((await open(env)).runUpkeep()).rejects.toThrow("EEXIST");
  await expectStatus({ lastAt: Date.parse(START), hasStopped: true });

  await two.runUpkeep();
  expect(files()).toHaveLength(2);
  await expectStatus({ lastAt: Date.now(), hasStopped: false });
});

test("an operator who makes the backups gets none, and managers no warning", async () => {
  const { env } = await onSharedPostgres();
  const api = await open({ ...env, DAILY_BACKUP: "off" });
  await api.runUpkeep();

  expect(existsSync(join(env.DATA_DIR, "backups"))).toBe(false);
  expect(await api.backupStatus()).toEqual({ lastAt: null, hasStopped: false });
});
