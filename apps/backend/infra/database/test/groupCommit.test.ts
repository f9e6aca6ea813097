import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";

import { protocol } from "@electric-sql/pglite";
import { expect, onTestFinished, test, vi } from "vitest";

import { tempFolder } from "../../test/tempFolder";
import { openEmbedded } from "../embedded";
import { createGroupCommit } from "../groupCommit";

test("every commit is synced before it is answered, and those that wait together share a sync", async () => {
  const pglite = await openEmbedded(tempFolder());
  await pglite.exec("CREATE TABLE note (n int)");
  const runGroup = await createGroupCommit(pglite);
  const fsync = vi.spyOn(fs, "fsyncSync");
  syncBuiltinESMExports();
  // With the time standing still, a group takes all that wait.
  const now = vi.spyOn(performance, "now").mockReturnValue(0);
  onTestFinished(async () => {
    fsync.mockRestore();
    now.mockRestore();
    syncBuiltinESMExports();
    await pglite.close();
  });

  async function syncsOf(...statements) {
    const waiting = statements.map((text) => protocol.serialize.query(text));
    fsync.mockClear();
    while (waiting.length > 0) await runGroup(waiting.shift(), () => waiting.shift());
    return fsync.mock.calls.length;
  }
  const write = "INSERT INTO note VALUES (1)";

  for (let n = 0; n < 20; n++) expect(await syncsOf(write)).toBe(1);
  expect(await syncsOf(write, write, write)).toBe(1);
  expect(await syncsOf(write, "SELECT 1/0")).toBe(1);
  expect(await syncsOf(`WITH written AS (${write}) SELECT 1`)).toBe(1);
  expect(await syncsOf("SELECT 1")).toBe(0);

  // A read with no commit before it is answered without waiting for the next statement.
  const nextWaiting = vi.fn();
  await runGroup(protocol.serialize.query("SELECT * FROM note"), nextWaiting);
  expect(nextWaiting).not.toHaveBeenCalled();

  expect(await syncsOf("BEGIN", write)).toBe(0);
  expect(await syncsOf("COMMIT")).toBe(1);
  expect(await syncsOf("BEGIN", write, "SAVEPOINT a", write, "ROLLBACK TO a", "COMMIT")).toBe(1);
  // The write is answered although the group ends inside a transaction that can run nothing more.
  expect(await syncsOf(write, "BEGIN", "SELECT 1/0")).toBe(1);
  await syncsOf("ROLLBACK");
  expect(await syncsOf("BEGIN", write, "COMMIT", "BEGIN")).toBe(1);
  await syncsOf("ROLLBACK");
});
