import { chownSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { expect, test } from "vitest";

import { copyEmptyDatabase } from "../setup/dataFolder";
import { expectRefusal, runCommand, serveCommand } from "./command";

const BACKUP = join(import.meta.dirname, "fixtures/1.0.0/backup.sql");

test("the server and a restore typed elsewhere find the same data through the settings file", async () => {
  const folder = tempFolder();
  const dataDir = join(folder, "served");
  await copyEmptyDatabase(dataDir);
  const env = { SETTINGS_FILE: join(folder, "shiftpoints.env") };
  writeFileSync(
    env.SETTINGS_FILE,
    '\uFEFFDATA_DIR = "served"\r\n# The environment wins:\r\nPORT=1\r\n',
  );

  const cwd = tempFolder();
  const { stdout } = await runCommand(["restore", BACKUP, "--force"], { env, cwd });
  expect(stdout).toContain(`Restored ${BACKUP} into ${dataDir}.`);
  expect(readdirSync(cwd)).toEqual([]);

  const server = await serveCommand({ env });
  expect(server.output.stdout).toContain(`data in ${dataDir};`);
  expect(new URL(server.url).port).not.toBe("1");
});

test("--force is refused where nothing names a database and ./data holds none", async () => {
  const cwd = tempFolder();
  expect(await runCommand(["restore", BACKUP, "--force"], { env: {}, cwd })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`no database to replace in ${join(cwd, "data")}`),
  });
  expect(readdirSync(cwd)).toEqual([]);
});

test("a settings file that is named must be there", async () => {
  const SETTINGS_FILE = join(tempFolder(), "missing.env");
  await expectRefusal([], { SETTINGS_FILE }, `Cannot read the settings in ${SETTINGS_FILE}`);
});

test("root may not leave files in a service's folder that it could not open", async ({ skip }) => {
  skip(process.getuid() !== 0, "Only root can do this");
  const DATA_DIR = tempFolder();
  writeFileSync(join(DATA_DIR, "lock"), "");
  chownSync(join(DATA_DIR, "lock"), 4321, 4321);

  await expectRefusal(["restore", BACKUP, "--force"], { DATA_DIR }, "sudo -u '#4321'");
  expect(readdirSync(DATA_DIR)).toEqual(["lock"]);
});
