import { sql } from "drizzle-orm";

import type { Services } from "../../lib/services";

/** Anyone may ask for the server's health, so a write that worked is trusted for this long. */
const TRUSTED_MS = 5_000;

/** An update may fit into a page that is already there. A new table of 250 KB needs new ones. */
const TAKE_NEW_ROOM = sql`
  create temporary table write_check on commit drop as
  select repeat('x', 1000) from generate_series(1, 250)`;

/** Gives a check that fails when the database is away, read-only or out of room. */
export function createWriteCheck({ database: { db }, clock }: Services) {
  let workedAt = -Infinity;
  let underWay: Promise<void> | undefined;

  async function write() {
    await db.execute(TAKE_NEW_ROOM);
    workedAt = clock();
  }

  return async function checkWrites() {
    if (Math.abs(clock() - workedAt) < TRUSTED_MS) return void (await db.execute(sql`select 1`));
    underWay ??= write().finally(() => {
      underWay = undefined;
    });
    await underWay;
  };
}
