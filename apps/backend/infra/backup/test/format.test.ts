import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { gzipSync } from "node:zlib";

import { expect, test } from "vitest";

import { tempFolder } from "../../test/tempFolder";
import { literal, readStatements, requireBackup, writeStatements } from "../format";

// Long enough that characters and line ends fall across the reader's chunks.
const STATEMENTS = Array.from(
  { length: 3000 },
  (_, n) => `SELECT ${n},\n${literal("完了 🧹\r\n".repeat(n % 9))};`,
);
const sql = await text(writeStatements(Readable.from(STATEMENTS)));
const fromWindows = `\uFEFF${sql.replaceAll("\n", "\r\n")}`;

test.for([
  ["plain", sql],
  ["gzipped", gzipSync(sql)],
  ["saved on Windows", fromWindows],
  ["saved on Windows and gzipped", gzipSync(fromWindows)],
])("a backup that is %s gives its statements, whatever its name", async ([, content]) => {
  const file = join(tempFolder(), "backup");
  writeFileSync(file, content);

  await requireBackup(file);
  expect(await Readable.from(readStatements(file)).toArray()).toEqual(STATEMENTS);
});
