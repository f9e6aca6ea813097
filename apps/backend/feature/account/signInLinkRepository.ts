import { LIMITS, type LinkOwner, type UserId } from "@shiftpoints/contract";
import { companies, memberships, signInLinks, users } from "@shiftpoints/infra/schema";
import { DAY_MS, toInstant } from "@shiftpoints/rules";
import { and, eq, gt, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { isMember } from "../../ledger/memberRepository";
import type { MemberKey } from "../../lib/caller";
import { digestOf, newSecret } from "../../lib/secrets";
import { canGetLink } from "./managedAccounts";

/** Replaces the link of a user, who must be locked, and records who made it. */
export async function issueSignInLink(
  tx: Queryable,
  userId: UserId,
  maker: MemberKey,
  now: number,
) {
  const token = newSecret();
  const expiresAt = toInstant(now + LIMITS.signInLinkDays * DAY_MS);
  const link = { hash: digestOf(token), expiresAt };
  await tx
    .insert(signInLinks)
    .values({ userId, ...link })
    .onConflictDoUpdate({ target: signInLinks.userId, set: link });
  await tx
    .update(memberships)
    .set({ linkMadeBy: maker.userId, linkMadeAt: toInstant(now) })
    .where(isMember(maker.companyId, userId));
  return { token, expiresAt };
}

/** Whom a link would sign in now, if anybody. */
export async function findLinkOwner(
  db: Queryable,
  token: string,
  now: number,
): Promise<LinkOwner | undefined> {
  const [owner] = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      companyName: companies.name,
      language: users.language,
      clearsCredentials: sql<boolean>`users.email is not null or users.password_hash is not null`,
    })
    .from(signInLinks)
    .innerJoin(users, eq(users.id, signInLinks.userId))
    .innerJoin(memberships, and(eq(memberships.userId, users.id), eq(memberships.active, true)))
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(
      and(
        eq(signInLinks.hash, digestOf(token)),
        gt(signInLinks.expiresAt, toInstant(now)),
        canGetLink,
      ),
    );
  return owner;
}

export async function deleteSignInLinkOf(tx: Queryable, userId: UserId) {
  await tx.delete(signInLinks).where(eq(signInLinks.userId, userId));
}

export async function markSignedIn(tx: Queryable, userId: UserId) {
  await tx
    .update(memberships)
    .set({ awaitsSignIn: false })
    .where(and(eq(memberships.userId, userId), eq(memberships.awaitsSignIn, true)));
}
