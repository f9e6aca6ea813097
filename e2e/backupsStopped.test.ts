import { mkdirSync, readdirSync, rmdirSync } from "node:fs";
import { join } from "node:path";

import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { restoreAt } from "./operations/restoreAt";
import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const STOPPED = /^Backups have stopped\. The last one was made on Wed 6 Jan\./;

test("Team tells the manager while the server's backups fail, and after a restore", async () => {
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

  await server.stop();
  const [oldest] = readdirSync(join(server.dataDir, "backups")).sort();
  const backup = join(server.dataDir, "backups", oldest);
  await restoreAt(server.clock.now(), backup, { DATA_DIR: server.dataDir });
  await server.start();
  await app.tap("Refresh");
  await app.see(/^A backup was restored, so the data went back to 09:0\d, Wed 6 Jan\./);
});
