import { LIMITS, plainEmail, type UserId } from "@shiftpoints/contract";
import { passwordResets } from "@shiftpoints/infra/schema";
import { HOUR_MS, toInstant } from "@shiftpoints/rules";
import { lte } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { rateLimit } from "../../lib/rateLimit";
import { digestOf, newSecret } from "../../lib/secrets";
import { insertPasswordReset } from "./tokenRepository";
import { type Credentials, findAccounts } from "./userRepository";
import { forgetWrongPasswords } from "./wrongPasswords";

const LINK_LIFE_MS = HOUR_MS;

// As long as a link lasts, so whoever meets the limit still holds a link that works.
export const resetMails = rateLimit({
  what: "resetMails",
  most: LIMITS.resetMailsPerHour,
  minutes: 60,
});

/** Without a user the token opens nothing. */
export async function issueResetToken(db: Queryable, userId: UserId | undefined, now: number) {
  const token = newSecret();
  const expiresAt = toInstant(now + LINK_LIFE_MS);
  await insertPasswordReset(db, { userId, hash: digestOf(token), expiresAt });
  return { token, expiresAt };
}

/** For the operator, who may make one for anybody. Null if the address has no account. */
export async function issueResetTokenByEmail(db: Queryable, email: string, now: number) {
  const [account] = await findAccounts(db, email);
  return account ? (await issueResetToken(db, account.id, now)).token : null;
}

/**
 * Expired sign-ins and sign-in links are not deleted so, since a clock that ran ahead would end
 * them all for good. A user can have only a few of either.
 */
export async function deleteExpiredResetLinks(db: Queryable, now: number) {
  await db.delete(passwordResets).where(lte(passwordResets.expiresAt, toInstant(now)));
}

/** Clears the counts of wrong passwords and reset mails that are kept under a user's address. */
export async function forgetAttempts(tx: Queryable, user: Credentials) {
  await forgetWrongPasswords(tx, user);
  if (user.email) await resetMails.forget(tx, plainEmail(user.email));
}
