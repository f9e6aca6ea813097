import { mkdirSync, rmdirSync } from "node:fs";
import { join } from "node:path";

import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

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
