import type pg from "pg";

import { type Announce, applyMigrations } from "./migrations";
import { backendPidOf, ignoreError, openClient } from "./postgresClient";

export const MIGRATION_LOCK = 7_415_001;
const LOOK_EVERY_MS = 2_000;

/** Names, once each, the sessions that the migrating one waits for. Gives a function to stop. */
function watchForBlockers(url: string, pid: number, announce: Announce) {
  const named = new Set<number>();
  async function look(client: pg.Client) {
    const { rows } = await client.query("select unnest(pg_blocking_pids($1)) as blocker", [pid]);
    for (const { blocker } of rows.filter((row) => !named.has(row.blocker))) {
      named.add(blocker);
      announce(
        `Waiting for PostgreSQL's session ${blocker}, which holds a lock that the start needs. ` +
          `Unless another Shiftpoints is upgrading, end it: select pg_terminate_backend(${blocker})`,
      );
    }
  }
  const timer = setInterval(() => {
    openClient(url)
      .then((client) => look(client).finally(() => client.end()))
      .catch(ignoreError);
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Of processes that start together, one migrates while the others wait. */
export async function migratePostgres(url: string, folder: string, announce?: Announce) {
  const client = await openClient(url);
  let stopWatching: (() => void) | undefined;
  try {
    stopWatching = announce && watchForBlockers(url, await backendPidOf(client), announce);
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await applyMigrations(client, folder, announce);
  } finally {
    stopWatching?.();
    await client.end();
  }
}
