import { attempts } from "@shiftpoints/infra/schema";
import { MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { eq, lte, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import { ApiError } from "./apiError";
import { digestOf } from "./secrets";

type Limit = { what: string; most: number; minutes: number };

/** A sliding window per subject, kept in the database so that it holds across processes. */
export function rateLimit({ what, most, minutes }: Limit) {
  const windowMs = minutes * MINUTE_MS;
  const keyOf = (subject: string) => digestOf(`${what}:${subject}`);

  function tooMany(waitMs: number) {
    const wait = `${Math.ceil(waitMs / MINUTE_MS)} min`;
    const message = `Too many ${what}: the limit is ${most} in ${minutes} minutes. Try again in ${wait}.`;
    const retryAfterSeconds = Math.ceil(waitMs / 1000);
    return new ApiError(429, "too_many_tries", message, { retryAfterSeconds });
  }

  async function waitMsFor(db: Queryable, subject: string, now: number): Promise<number> {
    const [row] = await db
      .select()
      .from(attempts)
      .where(eq(attempts.key, keyOf(subject)));
    const decisive = row?.times.toSorted((a, b) => b - a)[most - 1];
    return decisive === undefined ? 0 : decisive + windowMs - now;
  }

  /** Whether the subject is still within the limit; if so, and `counts`, this try is added. */
  async function tryOnce(db: Queryable, subject: string, now: number, counts = true) {
    const recent = sql`array(select t from unnest(${attempts.times}) t where t > ${now - windowMs})`;
    const expiresAt = toInstant(now + windowMs);
    const allowed = await db
      .insert(attempts)
      .values({ key: keyOf(subject), times: counts ? [now] : [], expiresAt })
      .onConflictDoUpdate({
        target: attempts.key,
        set: { times: sql`${recent} || excluded.times`, expiresAt },
        setWhere: sql`cardinality(${recent}) < ${most}`,
      })
      .returning({ key: attempts.key });
    return allowed.length > 0;
  }

  return {
    tryOnce,

    /**
     * Makes a guess, which is wrong if it finds nothing. Right and wrong guesses then queue on one
     * row, so of any number made at once only those within the limit learn their result.
     */
    async guess<Found>(db: Queryable, subject: string, now: number, find: () => Promise<Found>) {
      const waitMs = await waitMsFor(db, subject, now);
      if (waitMs > 0) throw tooMany(waitMs);

      const found = await find();
      if (await tryOnce(db, subject, now, !found)) return found;
      throw tooMany(Math.max(await waitMsFor(db, subject, now), 1));
    },

    async forget(db: Queryable, subject: string) {
      await db.delete(attempts).where(eq(attempts.key, keyOf(subject)));
    },
  };
}

export async function deleteExpiredAttempts(db: Queryable, now: number) {
  await db.delete(attempts).where(lte(attempts.expiresAt, toInstant(now)));
}
