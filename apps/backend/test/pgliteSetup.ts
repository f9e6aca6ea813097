import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";

/** Makes the database that `emptyPglite` copies: one for the run, however many projects ask for it. */
export default async function setup() {
  if (process.env.TEST_EMPTY_PGLITE) return;
  const folder = await mkdtemp(join(tmpdir(), "shiftpoints-template-"));
  const file = join(folder, "empty.tar");
  const pglite = await PGlite.create();
  await writeFile(file, (await pglite.dumpDataDir("none")).stream());
  await pglite.close();

  process.env.TEST_EMPTY_PGLITE = file;
  return () => {
    delete process.env.TEST_EMPTY_PGLITE;
    return rm(folder, { recursive: true, force: true });
  };
}
