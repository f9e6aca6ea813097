import { mkdirSync, rmdirSync } from "node:fs";
import { join } from "node:path";

import { dump } from "@shiftpoints/backend/infra/backup/dump";
import { saveBackup } from "@shiftpoints/backend/infra/backup/format";
import { holdByCursors } from "@shiftpoints/backend/infra/backup/holdByCursors";
import { withPostgres } from "@shiftpoints/backend/infra/backup/session";
import { copyMigratedDatabase } from "@shiftpoints/backend/test/sharedPostgres";
import { DAY_MS } from "@shiftpoints/rules";
import { expect, onTestFinished, test } from "vitest";

import { restoreAt } from "./operations/restoreAt";
import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const STOPPED = /^Backups have stopped\. The last one was made on Wed 6 Jan\./;

test("Team tells the manager while the server's backups fail, and no longer", async () => {
  const { app, server, maria } = await openAsManager(undefined, {}, { embedded: true });
  // A backup first clears what an interrupted one left, and cannot clear a folder.
  const obstacle = join(server.dataDir, "backups", "daily-0.unfinished");
  const isStopped = async () => "backupsStopped" in (await server.ok(maria, "GET /team"));

  await server.stop();
  mkdirSync(obstacle);
  await server.clock.advance(DAY_MS);
  await server.start();
  await expect.poll(isStopped).toBe(true);
  await app.tap("Refresh");
  await app.see(STOPPED);
  await expectAccessible(app.page);

  await server.stop();
  rmdirSync(obstacle);
  await server.start();
  await app.tap("Refresh");
  await app.text(STOPPED).waitFor({ state: "hidden" });
});

test("after a restore, Team says to which time the data went back", async () => {
  const { url, drop } = await copyMigratedDatabase();
  onTestFinished(drop);
  const env = { DATABASE_URL: url };
  const { app, server } = await openAsManager(undefined, {}, { env });
  const file = join(server.dataDir, "backup.sql");
  const madeAt = Date.parse("2027-01-05T03:00:00Z");
  await withPostgres(url, (session) => saveBackup(file, dump(session, holdByCursors, madeAt)));

  await server.stop();
  await restoreAt(server.clock.now(), file, env);
  await server.start();
  await app.tap("Refresh");
  await app.see(/^A backup was restored, so the data went back to 03:00, Tue 5 Jan\./);
});
