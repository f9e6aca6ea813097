import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";

import { migratePostgres } from "../infra/database/migratePostgres";
import { startPostgres } from "./postgres";
import { hasSharedPostgres } from "./sharedPostgres";

const SETTINGS = ["max_connections = 400", "synchronous_commit = off", "full_page_writes = off"];

/**
 * One cluster for the run, however many projects ask for it, with a migrated database to copy.
 * Its address reaches workers and their children through the environment.
 */
export default async function setup() {
  if (hasSharedPostgres()) return;
  const postgres = await startPostgres({ settings: SETTINGS });
  try {
    const url = await postgres.createDatabase();
    await migratePostgres(url, MIGRATIONS_DIR);
    process.env.TEST_TEMPLATE_URL = url;
  } catch (error) {
    await postgres.remove();
    throw error;
  }
  return () => {
    delete process.env.TEST_TEMPLATE_URL;
    return postgres.remove();
  };
}
