import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";

import { connectPglite } from "../infra/database/connect";

/** Migrates once. Loading a copy is several times quicker than making a database. */
export default async function setup(project) {
  const folder = await mkdtemp(join(tmpdir(), "shiftpoints-template-"));
  const file = join(folder, "migrated.tar");
  const pglite = new PGlite();
  await connectPglite(pglite, MIGRATIONS_DIR);
  await writeFile(file, (await pglite.dumpDataDir("none")).stream());
  await pglite.close();

  project.provide("pgliteTemplate", file);
  return () => rm(folder, { recursive: true, force: true });
}
