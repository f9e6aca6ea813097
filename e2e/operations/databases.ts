import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { runSql, startPostgres } from "@shiftpoints/backend/test/postgres";
import { copyMigratedDatabase } from "@shiftpoints/backend/test/sharedPostgres";
import { onTestFinished } from "vitest";

import { copyEmptyDatabase } from "../setup/dataFolder";

/** A PostgreSQL cluster for one test, and the settings that point the command at it. */
export async function onPostgres(options = {}) {
  const postgres = await startPostgres(options);
  onTestFinished(postgres.remove);
  // As the docs advise: the database's owner, and no superuser.
  await runSql(postgres.url, "CREATE ROLE shiftpoints LOGIN");
  await runSql(postgres.url, "CREATE DATABASE shiftpoints OWNER shiftpoints");
  const DATABASE_URL = `postgres://shiftpoints@${new URL(postgres.url).host}/shiftpoints`;
  return { postgres, env: { DATA_DIR: tempFolder(), DATABASE_URL } };
}

export async function onEmbedded() {
  const DATA_DIR = tempFolder();
  await copyEmptyDatabase(DATA_DIR);
  return { env: { DATA_DIR } };
}

/** The quickest to start, for a test that does not depend on the database. */
export async function onAnyDatabase() {
  const { url, drop } = await copyMigratedDatabase();
  onTestFinished(drop);
  return { env: { DATA_DIR: tempFolder(), DATABASE_URL: url } };
}

export const DATABASES = [
  { database: "the embedded database", prepare: onEmbedded },
  { database: "PostgreSQL", prepare: onPostgres },
];
