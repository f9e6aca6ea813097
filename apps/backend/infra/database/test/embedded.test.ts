import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync, renameSync, rmSync, statSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import { expect, onTestFinished, test, vi } from "vitest";

import { dependencies as packaged } from "../../../../../package.json";
import { dependencies } from "../../../package.json";
import { embeddedSession } from "../../backup/session";
import { tempFolder } from "../../test/tempFolder";
import { createEmbedded, openEmbedded } from "../embedded";
import { lockDataFolder } from "../embeddedLock";
import { checkpoint, vacuum } from "../upkeep";

vi.setConfig({ testTimeout: 120_000 });

async function open(dataDir) {
  const pglite = await openEmbedded(dataDir);
  onTestFinished(() => pglite.closed || pglite.close());
  return pglite;
}

function startChild(dataDir, trouble) {
  const script = fileURLToPath(new URL("embeddedChild.ts", import.meta.url));
  const child = spawn(process.execPath, ["--import", "tsx", script, dataDir, trouble]);
  const exit = once(child, "exit");
  const kill = () => child.kill("SIGKILL") && exit;
  onTestFinished(kill);
  return { child, exit, kill };
}

async function hangingChild(dataDir, trouble = "busy") {
  const { child, kill } = startChild(dataDir, trouble);
  await once(child.stdout, "data");
  return { pid: child.pid, kill };
}

const firstCell = async (pglite, sql) => Object.values((await pglite.query(sql)).rows[0])[0];

test("a second process is refused by name however long the first is busy", async () => {
  const dataDir = tempFolder();
  const holder = await hangingChild(dataDir);
  utimesSync(join(dataDir, "lock"), 0, 0);

  await expect(lockDataFolder(dataDir)).rejects.toThrow(
    `The data folder ${dataDir} is in use by process ${holder.pid}.`,
  );
});

test("the lock ends with its holder, by a kill or a release", async () => {
  const dataDir = tempFolder();
  await (await hangingChild(dataDir)).kill();

  const lock = await lockDataFolder(dataDir);
  await expect(lockDataFolder(dataDir)).rejects.toThrow(`by process ${process.pid}.`);
  lock.release();
  (await lockDataFolder(dataDir)).release();
});

test("upkeep keeps a much-updated table and the log from growing", async () => {
  const dataDir = tempFolder();
  const pglite = await open(dataDir);
  await pglite.exec(
    "CREATE TABLE note AS SELECT repeat('x', 1000) AS text FROM generate_series(1, 15000)",
  );
  const tableSize = () => firstCell(pglite, "SELECT pg_table_size('note')::int");
  const before = await tableSize();
  const session = await embeddedSession(pglite);

  for (let round = 0; round < 12; round++) {
    await pglite.exec(`UPDATE note SET text = repeat('${round % 10}', 1000)`);
    await vacuum(session);
    await checkpoint(session);
  }

  const log = join(dataDir, "database", "pg_wal");
  const logBytes = readdirSync(log).reduce((sum, name) => sum + statSync(join(log, name)).size, 0);
  expect(await tableSize()).toBeLessThan(3 * before);
  expect(logBytes).toBeLessThan(150 * 2 ** 20);
  expect(await firstCell(pglite, "SHOW max_wal_size")).toBe("128MB");
});

test("a kill during the first start leaves nothing that the next start trips on", async () => {
  const dataDir = tempFolder();
  await (await hangingChild(dataDir, "creating")).kill();
  expect(existsSync(join(dataDir, "database"))).toBe(false);
  // As if the kill had come before these were unpacked.
  rmSync(join(dataDir, "database.draft", "global"), { recursive: true });

  expect(await firstCell(await open(dataDir), "SELECT 1")).toBe(1);
  expect(readdirSync(dataDir)).toEqual(["database", "lock"]);
  expect(statSync(join(dataDir, "database")).mode & 0o077).toBe(0);
});

test("the room that a killed backup took is given back at the next start", async () => {
  const dataDir = tempFolder();
  await (await hangingChild(dataDir, "copying")).kill();
  const copies = join(dataDir, "database", "base", "pgsql_tmp");
  expect(readdirSync(copies)).not.toEqual([]);

  await open(dataDir);
  expect(existsSync(copies)).toBe(false);
});

test("a kill between the two renames of a restore does not start an empty database", async () => {
  const dataDir = tempFolder();
  await createEmbedded(dataDir, (pglite) => pglite.exec("CREATE TABLE note AS SELECT 7 AS n"));
  renameSync(join(dataDir, "database"), join(dataDir, "database.ready"));

  expect(await firstCell(await open(dataDir), "SELECT n FROM note")).toBe(7);
});

test("a full disk ends the process with a line, and what was committed is still there", async () => {
  const dataDir = tempFolder();
  const { child, exit } = startChild(dataDir, "full");
  expect(await text(child.stderr)).toMatch(/^shiftpoints: .*No space left on device.*\n$/);
  expect(await exit).toEqual([1, null]);

  expect(await firstCell(await open(dataDir), "SELECT n FROM note")).toBe(7);
});

test("PGlite is pinned, since another version may not open the folder; the package agrees", () => {
  expect(dependencies["@electric-sql/pglite"]).toBe("0.6.4");
  expect(dependencies).toMatchObject(packaged);
});
