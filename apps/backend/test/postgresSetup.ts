import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";

import { connectPostgres } from "../infra/database/connect";
import { startPostgres } from "./postgres";

/** One cluster for the run, with a migrated database for each test file to copy. */
export default async function setup(project) {
  const postgres = await startPostgres({ settings: ["max_connections = 400"] });
  try {
    const url = await postgres.createDatabase();
    await (await connectPostgres(url, MIGRATIONS_DIR)).close();
    project.provide("postgres", { url: postgres.url, template: new URL(url).pathname.slice(1) });
  } catch (error) {
    await postgres.remove();
    throw error;
  }
  return postgres.remove;
}
