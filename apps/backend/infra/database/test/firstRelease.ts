import { readFileSync } from "node:fs";

import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { onTestFinished } from "vitest";

import { emptyPglite } from "../../../test/sharedPglite";
import { createTestBackend } from "../../../test/testBackend";
import { connectPglite } from "../connect";

const FIXTURE = new URL("../../../../../e2e/operations/fixtures/1.0.0/", import.meta.url);
const read = (name) => readFileSync(new URL(name, FIXTURE), "utf8");

/** Today's backend on what 1.0.0 stored, on Monday 11 January. `before` is SQL for the old schema. */
export async function upgradedFirstRelease(before = "") {
  const pglite = emptyPglite();
  await pglite.exec(read("backup.sql"));
  await pglite.exec(before);

  const database = await connectPglite(pglite, MIGRATIONS_DIR);
  const api = await createTestBackend({ database, now: "2027-01-11T08:00:00Z" });
  onTestFinished(api.close);
  return { api, company: JSON.parse(read("seen.json")).company };
}
