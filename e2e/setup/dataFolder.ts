import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { createEmbedded } from "@shiftpoints/backend/infra/database/embedded";

import { dependencies } from "../../package.json";

const CACHE = fileURLToPath(new URL("../../node_modules/.cache/shiftpoints", import.meta.url));
const TEMPLATE = join(CACHE, `pglite-${dependencies["@electric-sql/pglite"]}`);

/** Making a database takes seconds and copying one does not. The template has no tables yet. */
export async function copyEmptyDatabase(dataDir: string) {
  if (!existsSync(TEMPLATE)) {
    await mkdir(CACHE, { recursive: true });
    const draft = await mkdtemp(join(CACHE, "draft-"));
    await createEmbedded(draft);
    // Another worker may have got there first.
    await rename(draft, TEMPLATE).catch(() => rm(draft, { recursive: true }));
  }
  await cp(TEMPLATE, dataDir, { recursive: true });
}
