import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";

import { tempFolder } from "../../test/tempFolder";
import { dumpThroughDesk, openBackupDesk } from "../backupDesk";

async function openDesk() {
  const dataDir = tempFolder();
  const transact = vi.fn(() => Promise.reject(new Error("no space left")));
  onTestFinished((await openBackupDesk(dataDir, { transact })).close);
  return { dataDir, transact };
}

test("it listens on loopback and does nothing without the key", async () => {
  const { dataDir, transact } = await openDesk();
  const { url } = JSON.parse(readFileSync(join(dataDir, "backup-desk.json"), "utf8"));
  expect(new URL(url).hostname).toBe("127.0.0.1");
  for (const headers of [{}, { Authorization: "Bearer guess" }]) {
    expect((await fetch(url, { method: "POST", headers })).status).toBe(401);
  }
  expect(transact).not.toHaveBeenCalled();
});

test("the server's failure reaches the command, which writes no file", async () => {
  const { dataDir } = await openDesk();
  const target = tempFolder();
  await expect(dumpThroughDesk(join(target, "a.sql"), dataDir)).rejects.toThrow("no space left");
  expect(readdirSync(target)).toEqual([]);
});
