import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import {
  answering,
  filesIn,
  filesOf,
  JPEG,
  PHOTO_STEP,
  workWithPhoto,
} from "@shiftpoints/backend/feature/taskPhoto/test/photoKit";
import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { runSql } from "@shiftpoints/backend/test/postgres";
import { expect, test, vi } from "vitest";

import { runCommand, serveCommand } from "./command";
import { DATABASES, onEmbedded, onPostgres } from "./databases";
import { fillCompany, whatTheySee } from "./sampleCompany";

vi.setConfig({ testTimeout: 600_000 });

const succeeded = { code: 0, stderr: "" };
const refusedWith = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

/** A running server with a small company, and a backup taken while it runs. */
async function serveAndBackUp(env) {
  const server = await serveCommand({ env });
  const company = await fillCompany(server);
  const file = join(tempFolder(), "company.sql");
  expect(await runCommand(["backup", file], { env })).toMatchObject(succeeded);
  return { server, company, file, seen: await whatTheySee(server, company) };
}

test.for(DATABASES)(
  "a backup of $database, taken while serving, restores into both",
  async ({ prepare }) => {
    const { server, company, file, seen } = await serveAndBackUp((await prepare()).env);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    await server.assign(company.manager, company.employee);

    for (const env of [{ DATA_DIR: join(tempFolder(), "new") }, (await onPostgres()).env]) {
      expect(await runCommand(["restore", file], { env })).toMatchObject(succeeded);
      const restored = await serveCommand({ env });
      expect(await whatTheySee(restored, company)).toEqual(seen);

      // Work goes on: counters continue, and a new hire, task and credit collide with nothing.
      const newcomer = await restored.hire(company.manager);
      const { day } = await restored.complete(
        newcomer,
        await restored.assign(company.manager, newcomer),
      );
      expect(day.points).toBe(30);
    }
  },
);

test("a backup of a stopped server goes to the data folder, and psql loads it unzipped", async () => {
  const { env } = await onEmbedded();
  const { server, company, file, seen } = await serveAndBackUp(env);
  expect(await runCommand(["backup", file], { env })).toMatchObject(refusedWith("already exists"));
  await server.kill("SIGKILL");

  const { stdout } = await runCommand(["backup"], { env });
  const [, saved] = stdout.match(/^Backed up to (.*)$/m);
  expect(saved).toContain(join(env.DATA_DIR, "backups", "manual-20270106T"));

  const target = await onPostgres();
  const input = gunzipSync(readFileSync(saved));
  execFileSync("psql", ["-X", "-v", "ON_ERROR_STOP=1", target.env.DATABASE_URL], { input });
  cpSync(join(saved, "../backup-photos"), join(target.env.DATA_DIR, "photos"), { recursive: true });
  expect(await whatTheySee(await serveCommand(target), company)).toEqual(seen);
});

test.for(DATABASES)(
  "on $database, restore replaces data only when forced, and whole",
  async ({ prepare }) => {
    const { env } = await prepare();
    const { server, company, file, seen } = await serveAndBackUp(env);
    const { employee, manager } = company;
    await server.assign(manager, employee, { title: "After the backup" });
    const seenLater = await whatTheySee(server, company);
    const pushesAfter = async (from, id) =>
      (await from.ok(employee, `GET /pushes?installationId=phone&after=${id}`)).pushes;
    const lastPush = (await pushesAfter(server, 0)).at(-1);
    const { revision } = await server.ok(employee, "GET /me/profile");
    if (!env.DATABASE_URL) {
      expect(await runCommand(["restore", file, "--force"], { env })).toMatchObject(
        refusedWith("in use"),
      );
    }
    await server.kill("SIGTERM");

    expect(await runCommand(["restore", file], { env })).toMatchObject(refusedWith("Add --force"));
    const sql = readFileSync(file, "utf8");
    for (const [content, message] of [
      [sql.slice(0, sql.indexOf('INSERT INTO public."tasks"')), "is cut short"],
      [sql.replace('INSERT INTO public."tasks"', "INSERT INTO nowhere"), "does not load"],
      [gzipSync(sql).subarray(0, -4), "is cut short"],
      ["DROP TABLE tasks;", "is not a Shiftpoints backup"],
      ["", "is not a Shiftpoints backup"],
    ]) {
      writeFileSync(`${file}.bad`, content);
      const result = await runCommand(["restore", `${file}.bad`, "--force"], { env });
      expect(result).toMatchObject(refusedWith(message));
    }
    const untouched = await serveCommand({ env });
    expect(await whatTheySee(untouched, company)).toEqual(seenLater);
    await untouched.kill("SIGTERM");

    const { stdout } = await runCommand(["restore", file, "--force"], { env });
    const restored = await serveCommand({ env });
    expect(await whatTheySee(restored, company)).toEqual(seen);

    // A phone that saw the later data takes the restored answers as newer, and misses no push.
    expect((await restored.ok(employee, "GET /me/profile")).revision).toBeGreaterThan(revision);
    const { id } = await restored.assign(manager, employee);
    expect(await pushesAfter(restored, lastPush.id)).toMatchObject([{ taskId: id }]);

    const [kept] = stdout.match(/\S*(database\.replaced|public_replaced)\S*/);
    const laterTask = "title = 'After the backup'";
    if (env.DATABASE_URL) {
      expect(
        await runSql(env.DATABASE_URL, `SELECT 1 FROM ${kept}.tasks WHERE ${laterTask}`),
      ).toHaveLength(1);
    } else {
      expect(readdirSync(kept)).toContain("PG_VERSION");
    }
  },
);

test("backing up a place without data is an error, not an empty backup", async () => {
  const file = join(tempFolder(), "company.sql");
  const { env } = await onPostgres();
  expect(await runCommand(["backup", file], { env })).toMatchObject(
    refusedWith("no Shiftpoints data"),
  );
  expect(await runCommand(["backup", file], { env: { DATA_DIR: env.DATA_DIR } })).toMatchObject(
    refusedWith("There is no database"),
  );
  expect([...readdirSync(env.DATA_DIR), ...readdirSync(join(file, ".."))]).toEqual([]);
});

test.for(DATABASES)(
  "on $database, photos are backed up once, and open on another machine",
  async ({ prepare }) => {
    const env = { ...(await prepare()).env, PHOTO_DIR: tempFolder() };
    const server = await serveCommand({ env });
    const maria = await server.createCompany();
    const ana = await server.hire(maria);
    const vault = tempFolder();
    const backUpAs = (name) => runCommand(["backup", join(vault, name)], { env });

    const first = await workWithPhoto(server, maria, ana);
    expect((await backUpAs("monday.sql")).stdout).toContain(`photos are in ${vault}/backup-photos`);
    const copy = join(vault, "backup-photos", maria.company.id, ana.userId, `${first.id}.jpg`);
    const { ctimeMs } = statSync(copy);
    const second = await workWithPhoto(server, maria, ana);
    expect(await backUpAs("tuesday.sql.gz")).toMatchObject(succeeded);
    expect(filesIn(join(vault, "backup-photos"))).toEqual(filesOf(first.id, second.id));
    expect(statSync(copy)).toMatchObject({ ctimeMs, mode: 0o100600 });

    // The file alone restores, and says what it lacks.
    const { env: elsewhere } = await prepare();
    const fetched = join(elsewhere.DATA_DIR, "tuesday.sql.gz");
    cpSync(join(vault, "tuesday.sql.gz"), fetched);
    expect(await runCommand(["restore", fetched, "--force"], { env: elsewhere })).toMatchObject({
      code: 0,
      stderr: expect.stringContaining("2 of the backup's 2 photos are missing"),
    });
    cpSync(vault, elsewhere.DATA_DIR, { recursive: true });
    expect(await runCommand(["restore", fetched, "--force"], { env: elsewhere })).toMatchObject(
      succeeded,
    );
    const restored = await serveCommand({ env: elsewhere });
    for (const path of [first.id, second.id, `${second.id}?size=small`]) {
      const route = `GET /task-photos/${path}`;
      expect(await restored.ok(maria, route)).toEqual(await server.ok(maria, route));
    }
    expect((await restored.ok(maria, "GET /team")).photos).toEqual(
      (await server.ok(maria, "GET /team")).photos,
    );

    const misled = await runCommand(["backup"], { env: { ...env, PHOTO_DIR: "" } });
    expect(misled.stderr).toMatch(/The backup lacks \d of its 2 photos/);
  },
);

test("a restore keeps photos that came later, and a deleted account's photos leave with the last backup", async () => {
  const { env } = await onPostgres();
  const [live, copies] = ["photos", "backups/backup-photos"].map((path) =>
    join(env.DATA_DIR, path),
  );
  const server = await serveCommand({ env: { ...env, DAILY_BACKUP: "off" } });
  const maria = await server.createCompany();
  const [ana, ben] = [await server.hire(maria), await server.hire(maria, "Ben")];
  const anas = await workWithPhoto(server, maria, ana);
  const late = crypto.randomUUID();
  await server.complete(ben, await server.assign(maria, ben, PHOTO_STEP), answering(late));
  const file = join(env.DATA_DIR, "backups", "before-upgrade");
  expect(await runCommand(["backup", file], { env })).toMatchObject(succeeded);

  await server.ok(ben, `PUT /task-photos/${late}`, JPEG);
  await server.ok(ana, "DELETE /me", { password: ana.password });
  await server.kill("SIGTERM");
  expect(await runCommand(["restore", file, "--force"], { env })).toMatchObject(succeeded);

  // Just before a full minute, when removed photos are deleted.
  const nextDay = await serveCommand({ env, now: "2027-01-07T09:00:52Z" });
  const open = (id) => nextDay.call(maria, `GET /task-photos/${id}`);
  expect((await open(late)).status).toBe(200);
  expect((await open(anas.id)).body.error.code).toBe("photo_removed");
  await expect.poll(() => filesIn(live), { timeout: 90_000 }).toEqual(filesOf(late));
  await nextDay.kill("SIGTERM");
  expect(filesIn(copies)).toEqual(filesOf(anas.id, late));

  rmSync(file);
  await serveCommand({ env, now: "2027-01-08T09:00:00Z" });
  await expect.poll(() => filesIn(copies)).toEqual(filesOf(late));
});
