import { type LimitName, phrase } from "@shiftpoints/i18n";
import { attempts } from "@shiftpoints/infra/schema";
import { MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { eq, lte, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import { ApiError } from "./apiError";
import { digestOf } from "./secrets";

type Limit = { what: LimitName; most: number; minutes: number };

export const MINUTES_A_DAY = 24 * 60;

/** The subject of a limit that holds for the server as a whole. */
export const EVERYONE = "everyone";

const tryAgainIn = (minutes: number) =>
  minutes > 90
    ? phrase("refusal.tryInHours", { hours: Math.ceil(minutes / 60) })
    : phrase("refusal.tryInMinutes", { minutes: Math.ceil(minutes) });

/** A sliding window per subject, kept in the database so that it holds across processes. */
export function rateLimit({ what, most, minutes }: Limit) {
  const windowMs = minutes * MINUTE_MS;
  const keyOf = (subject: string) => digestOf(`${what}:${subject}`);
  /** A later one was stamped by a clock that ran ahead, and would count until then. */
  const latestTry = (now: number) => now + windowMs;

  function tooMany(waitMs: number) {
    const limit = phrase(`tooMany.${what}`, { most, minutes });
    const wait = tryAgainIn(waitMs / MINUTE_MS);
    const retryAfterSeconds = Math.ceil(waitMs / 1000);
    return new ApiError(429, "too_many_tries", [limit, wait], { retryAfterSeconds });
  }

  async function waitMsFor(db: Queryable, subject: string, now: number): Promise<number> {
    const [row] = await db
      .select()
      .from(attempts)
      .where(eq(attempts.key, keyOf(subject)));
    const times = row?.times.filter((time) => time <= latestTry(now));
    const decisive = times?.sort((a, b) => b - a)[most - 1];
    return decisive === undefined ? 0 : decisive + windowMs - now;
  }

  /** Whether the subject is still within the limit; if so, and `counts`, this try is added. */
  async function tryOnce(db: Queryable, subject: string, now: number, counts = true) {
    const recent = sql`array(
      select t from unnest(${attempts.times}) t where t > ${now - windowMs} and t <= ${latestTry(now)})`;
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

  /** Refuses early, before work that would be wasted. It counts nothing. */
  async function check(db: Queryable, subject: string, now: number) {
    const waitMs = await waitMsFor(db, subject, now);
    if (waitMs > 0) throw tooMany(waitMs);
  }

  /** Refuses past the limit, and otherwise adds this try if it `counts`. */
  async function spend(db: Queryable, subject: string, now: number, counts = true) {
    if (await tryOnce(db, subject, now, counts)) return;
    throw tooMany(Math.max(await waitMsFor(db, subject, now), 1));
  }

  return {
    tryOnce,
    check,
    spend,

    /**
     * Makes a guess, which is wrong if it finds nothing. Right and wrong guesses then queue on one
     * row, so of any number made at once only those within the limit learn their result.
     */
    async guess<Found>(db: Queryable, subject: string, now: number, find: () => Promise<Found>) {
      await check(db, subject, now);
      const found = await find();
      await spend(db, subject, now, !found);
      return found;
    },

    /** Takes back one try that was counted at `now`. */
    async refund(db: Queryable, subject: string, now: number) {
      const at = sql`array_position(times, ${now}::bigint)`;
      await db
        .update(attempts)
        .set({ times: sql`times[:${at} - 1] || times[${at} + 1:]` })
        .where(sql`key = ${keyOf(subject)} and ${at} is not null`);
    },

    async forget(db: Queryable, subject: string) {
      await db.delete(attempts).where(eq(attempts.key, keyOf(subject)));
    },
  };
}

export async function deleteExpiredAttempts(db: Queryable, now: number) {
  await db.delete(attempts).where(lte(attempts.expiresAt, toInstant(now)));
}
