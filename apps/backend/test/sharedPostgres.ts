import { createDatabase, runSql } from "./postgres";

/** Whether postgresSetup.ts has started a cluster for this run. A script has none. */
export const hasSharedPostgres = () => Boolean(process.env.TEST_TEMPLATE_URL);

/** A migrated database on the run's cluster. Copying one takes milliseconds; a PGlite takes seconds. */
export async function copyMigratedDatabase() {
  const template = process.env.TEST_TEMPLATE_URL;
  const cluster = new URL("postgres", template).href;
  const url = await createDatabase(cluster, nameOf(template));
  return { url, drop: () => runSql(cluster, `drop database if exists ${nameOf(url)} (force)`) };
}

const nameOf = (url: string) => new URL(url).pathname.slice(1);
