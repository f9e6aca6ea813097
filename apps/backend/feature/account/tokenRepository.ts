import { LIMITS, type UserId } from "@shiftpoints/contract";
import { companies, memberships, passwordResets, tokens, users } from "@shiftpoints/infra/schema";
import { DAY_MS, type Instant, toInstant } from "@shiftpoints/rules";
import { and, desc, eq, gt, inArray, isNotNull, ne, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import { together } from "../../lib/together";

const TOKEN_LIFE_MS = 30 * DAY_MS;
const MOST_TOKENS_TOGETHER = 100;

/** A token that was last used at this moment or earlier has expired. */
export const oldestLiveUse = (now: number): Instant => toInstant(now - TOKEN_LIFE_MS);

/** Each token's user, with the active membership if there is one and else an ended one. */
const selectTokenOwners = prepared(
  "selectTokenOwners",
  (db, slot: Slot<{ hashes: readonly string[]; usedAfter: Instant }>) => {
    const membership = db
      .select({
        id: memberships.id,
        companyId: memberships.companyId,
        role: memberships.role,
        leadGroupIds: memberships.leadGroupIds,
        active: memberships.active,
        zone: companies.timeZone,
      })
      .from(memberships)
      .innerJoin(companies, eq(companies.id, memberships.companyId))
      .where(eq(memberships.userId, tokens.userId))
      .orderBy(desc(memberships.active))
      .limit(1)
      .as("membership");
    return db
      .select({
        userId: tokens.userId,
        tokenHash: tokens.hash,
        usedAt: tokens.usedAt,
        membership: {
          id: membership.id,
          companyId: membership.companyId,
          role: membership.role,
          leadGroupIds: membership.leadGroupIds,
          active: membership.active,
        },
        zone: membership.zone,
      })
      .from(tokens)
      .leftJoinLateral(membership, sql`true`)
      .where(and(sql`hash = any(${slot("hashes")}::text[])`, gt(tokens.usedAt, slot("usedAfter"))));
  },
);

/**
 * Finds a live token's owner by its hash. Requests that arrive at the same moment share
 * a round trip. Nothing is cached, so a sign-out or a removal holds from the next request.
 */
export function createTokenFinder(db: Queryable, clock: () => number) {
  const findOwner = together(async (_, hashes: readonly string[]) => {
    const owners = await selectTokenOwners(db, { hashes, usedAfter: oldestLiveUse(clock()) });
    return hashes.map((hash) => owners.find((owner) => owner.tokenHash === hash));
  }, MOST_TOKENS_TOGETHER);
  return (hash: string) => findOwner(db, hash);
}

export const touchToken = prepared("touchToken", (db, slot: Slot<{ hash: string; now: Instant }>) =>
  db
    .update(tokens)
    .set({ usedAt: sql`${slot("now")}` })
    .where(eq(tokens.hash, slot("hash"))),
);

/** Past the user's limit, the token that has gone unused the longest ends. */
export async function insertToken(db: Queryable, token: typeof tokens.$inferInsert) {
  const surplus = db
    .select({ hash: tokens.hash })
    .from(tokens)
    .where(eq(tokens.userId, token.userId))
    .orderBy(desc(tokens.usedAt))
    .offset(LIMITS.tokensPerUser - 1);
  await db.delete(tokens).where(inArray(tokens.hash, surplus));
  await db.insert(tokens).values(token);
}

export const hasToken = async (db: Queryable, hash: string) =>
  (await db.$count(tokens, eq(tokens.hash, hash))) > 0;

export async function deleteToken(db: Queryable, hash: string) {
  await db.delete(tokens).where(eq(tokens.hash, hash));
}

/** Does nothing without a user, in the same one statement, so that it takes as long. */
export async function insertPasswordReset(
  db: Queryable,
  { userId, hash, expiresAt }: { userId?: UserId; hash: string; expiresAt: Instant },
) {
  await db
    .insert(passwordResets)
    .select(
      sql`select ${hash}, id, ${expiresAt}::timestamptz from users where id = ${userId ?? null}`,
    );
}

export async function deletePasswordReset(db: Queryable, hash: string) {
  await db.delete(passwordResets).where(eq(passwordResets.hash, hash));
}

export async function deletePasswordResetsOf(tx: Queryable, userId: UserId) {
  await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
}

export async function findPasswordReset(db: Queryable, hash: string, now: number) {
  const [owner] = await db
    .select({ userId: passwordResets.userId })
    .from(passwordResets)
    // One that was asked for just as a sign-in link cleared her address opens nothing.
    .innerJoin(users, and(eq(users.id, passwordResets.userId), isNotNull(users.email)))
    .where(and(eq(passwordResets.hash, hash), gt(passwordResets.expiresAt, toInstant(now))));
  return owner;
}

/** Ends every reset link of a user, and every sign-in but the one with `keptHash`. */
export async function deleteTokensOf(tx: Queryable, userId: UserId, keptHash = "") {
  await deletePasswordResetsOf(tx, userId);
  await tx.delete(tokens).where(and(eq(tokens.userId, userId), ne(tokens.hash, keptHash)));
}
