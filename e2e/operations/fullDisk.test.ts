import { readdirSync } from "node:fs";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import {
  answering,
  filesIn,
  filesOf,
  JPEG,
  PHOTO_STEP,
  workWithPhoto,
} from "@shiftpoints/backend/feature/taskPhoto/test/photoKit";
import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { expect, test } from "vitest";

import { copyEmptyDatabase } from "../setup/dataFolder";
import { expectRefusal, runCommand, serveCommand } from "./command";
import { onPostgres } from "./databases";
import { smallDisk } from "./smallDisk";

const BACKUP = join(import.meta.dirname, "fixtures/1.0.0/backup.sql");
const isFull = (folder) => `The disk that holds ${folder} is full. Make room`;

async function serveOnSmallDisk(context) {
  const disk = smallDisk(120, context);
  const env = { DATA_DIR: disk.folder };
  await copyEmptyDatabase(disk.folder);
  const server = await serveCommand({ env });
  const manager = await server.createCompany();
  const health = (on = server) => on.call(null, "GET /health");
  await expect.poll(async () => (await health()).body.lastBackupAgeSeconds).not.toBeNull();
  return { disk, env, server, manager, health };
}

test("a first start or a restore without room says so, ends and leaves no draft", async (context) => {
  const env = { DATA_DIR: smallDisk(20, context).folder };
  await expectRefusal([], env, isFull(env.DATA_DIR));
  await expectRefusal(["restore", BACKUP], env, isFull(env.DATA_DIR));
  expect(readdirSync(env.DATA_DIR)).toEqual(["lock"]);
});

test("while the disk is full /health fails as writes do, and both recover with room", async (context) => {
  const { disk, server, manager, health } = await serveOnSmallDisk(context);
  // The checkpoint on each full minute would end the server, so this begins well before one.
  await expect
    .poll(() => new Date().getSeconds(), { timeout: 90_000 })
    .toSatisfy((second) => second >= 3 && second <= 30);

  disk.fill();
  const assign = () => server.call(manager, "POST /tasks", server.taskFor(manager, manager));
  expect((await assign()).status).toBe(503);
  await expect.poll(async () => (await health()).status).toBe(503);
  expect((await server.call(manager, "GET /week")).status).toBe(200);

  disk.makeRoom();
  expect((await health()).status).toBe(200);
  expect((await assign()).status).toBe(201);
});

test("a disk that stays full ends the server; a start refuses until there is room", async (context) => {
  const { disk, env, server, manager } = await serveOnSmallDisk(context);
  const task = await server.assign(manager, manager);

  disk.fill();
  let answered = task;
  // Until the next checkpoint, which is at most a minute away.
  for (let n = 0; server.child.exitCode === null; n++) {
    const change = { title: `Room ${n}` };
    const answer = await server.call(manager, `PATCH /tasks/${task.id}`, change).catch(() => null);
    if (answer?.status === 200) answered = answer.body;
    await setTimeout(200);
  }
  const { code, stderr } = await server.ended;
  expect([code, stderr]).toEqual([1, expect.stringContaining(isFull(env.DATA_DIR))]);

  disk.fill();
  expect(await expectRefusal([], env, isFull(env.DATA_DIR))).not.toContain("restore");

  disk.makeRoom();
  const restarted = await serveCommand({ env });
  expect((await restarted.ok(manager, "GET /days/2027-01-06")).tasks).toMatchObject([
    { id: task.id, title: answered.title },
  ]);
});

test("without room for the daily backup, work goes on and managers are told", async (context) => {
  const { disk, env, server, manager, health } = await serveOnSmallDisk(context);
  expect(await server.ok(manager, "GET /team")).not.toHaveProperty("backupsStopped");
  await server.kill("SIGTERM");

  disk.fill(20);
  const later = await serveCommand({ env, now: "2027-01-08T10:00:00Z" });
  await expect
    .poll(async () => (await later.ok(manager, "GET /team")).backupsStopped)
    .toEqual({ lastAt: expect.stringContaining("2027-01-06T09:0") });
  await expect.poll(() => later.output.stdout).toContain("has no room for a backup");
  const { body } = await health(later);
  expect(Math.round(body.lastBackupAgeSeconds / 3600)).toBe(49);
  await later.assign(manager, manager, { date: "2027-01-08" });

  const target = tempFolder();
  await expectRefusal(["backup", join(target, "a.sql")], env, "has no room for a backup");
  expect(readdirSync(target)).toEqual([]);
});

test("a backup to a disk without room fails with one line and keeps no file", async (context) => {
  const { env } = await serveOnSmallDisk(context);
  const target = smallDisk(1, context);
  target.fill();

  await expectRefusal(["backup", join(target.folder, "a.sql.gz")], env, "no space left");
  expect(readdirSync(target.folder)).toEqual(["filler"]);
  expect(await runCommand(["backup"], { env })).toMatchObject({ code: 0 });
});

test("without room for photos, work is saved, managers are told, and the photo is taken later", async (context) => {
  const disk = smallDisk(100, context);
  const env = { ...(await onPostgres()).env, PHOTO_DIR: join(disk.folder, "photos") };
  const server = await serveCommand({ env });
  const maria = await server.createCompany();
  const first = await workWithPhoto(server, maria, maria);

  disk.fill(90);
  const id = crypto.randomUUID();
  await server.complete(maria, await server.assign(maria, maria, PHOTO_STEP), answering(id));
  const send = () => server.call(maria, `PUT /task-photos/${id}`, JPEG);
  expect(await send()).toMatchObject({ status: 507, body: { error: { code: "disk_full" } } });
  expect((await server.ok(maria, "GET /team")).photos.warning).toBe("disk_full");
  await expectRefusal(
    ["backup", join(disk.folder, "a.sql")],
    env,
    "no room for the backup's photos",
  );

  disk.makeRoom();
  expect((await send()).status).toBe(204);
  expect(filesIn(disk.folder)).toEqual(filesOf(first.id, id));
});
