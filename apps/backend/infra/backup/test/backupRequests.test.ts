import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { expect, onTestFinished, test, vi } from "vitest";

import { emptyPglite } from "../../../test/sharedPglite";
import { answerCommands } from "../../commands/commandPort";
import { connectPglite } from "../../database/connect";
import { tempFolder } from "../../test/tempFolder";
import { answerBackup, dumpOfServer } from "../backupRequests";
import { saveBackup } from "../format";

const answerBackupRequests = (dataDir, session) =>
  answerCommands(dataDir, { backup: answerBackup(dataDir, session) });

async function failingServer() {
  const dataDir = tempFolder();
  const run = vi.fn(() => Promise.reject(new Error("no space left")));
  onTestFinished((await answerBackupRequests(dataDir, { run })).close);
  return { dataDir, run };
}

test("it listens on loopback and does nothing without the key", async () => {
  const { dataDir, run } = await failingServer();
  const { url } = JSON.parse(readFileSync(join(dataDir, "command-port.json"), "utf8"));
  expect(new URL(url).hostname).toBe("127.0.0.1");
  for (const headers of [{}, { Authorization: "Bearer guess" }]) {
    expect((await fetch(`${url}/backup`, { method: "POST", headers })).status).toBe(401);
  }
  expect(run).not.toHaveBeenCalled();
});

test("the server's failure reaches the command, which writes no file", async () => {
  const { dataDir } = await failingServer();
  const target = tempFolder();
  await expect(saveBackup(join(target, "a.sql"), dumpOfServer(dataDir))).rejects.toThrow(
    "no space left",
  );
  expect(readdirSync(target)).toEqual([]);
});

test("a failure part of the way through leaves no file either", async () => {
  const dataDir = tempFolder();
  const { session, close } = await connectPglite(emptyPglite(), MIGRATIONS_DIR);
  onTestFinished(close);
  const run = (sql) => session.run(sql.includes("FROM public.pushes_id_seq") ? "SELECT 1/0" : sql);
  onTestFinished((await answerBackupRequests(dataDir, { ...session, run })).close);

  const target = tempFolder();
  await expect(saveBackup(join(target, "a.sql.gz"), dumpOfServer(dataDir))).rejects.toThrow(
    "gave no backup",
  );
  expect(readdirSync(target)).toEqual([]);
  expect(
    await session.run("SELECT nspname FROM pg_namespace WHERE nspname LIKE 'backup%'"),
  ).toEqual([]);
});
