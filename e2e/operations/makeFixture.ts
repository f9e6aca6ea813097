import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { backUp } from "@shiftpoints/backend/infra/backup/backUp";
import { readSettings } from "@shiftpoints/backend/infra/settings";

import { version } from "../../package.json";
import { launchServer } from "../setup/server";
import { packDataFolder } from "./packedFolder";
import { fillCompany, whatTheySee } from "./sampleCompany";

// Run once for each release, with `npx tsx e2e/operations/makeFixture.ts`. It saves a small
// company's backup and data folder, and what its people saw, for every later release to open.
const folder = join(import.meta.dirname, "fixtures", version);
const server = await launchServer();
try {
  const company = await fillCompany(server);
  await mkdir(folder, { recursive: true });
  await backUp(join(folder, "backup.sql"), readSettings({ DATA_DIR: server.dataDir }));
  const seen = await whatTheySee(server, company);
  await writeFile(join(folder, "seen.json"), JSON.stringify({ company, seen }, null, 2));
  await server.stop();
  packDataFolder(server.dataDir, join(folder, "data.tar.br"));
} finally {
  await server.close();
}
