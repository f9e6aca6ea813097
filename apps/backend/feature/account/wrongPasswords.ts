import { LIMITS, plainEmail, type UserId } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { users } from "@shiftpoints/infra/schema";
import { eq, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { ApiError, invalidField, notSignedIn } from "../../lib/apiError";
import type { SignedInUser } from "../../lib/caller";
import { rateLimit } from "../../lib/rateLimit";
import { isPasswordOf } from "./password";
import { hasToken } from "./tokenRepository";
import { type Credentials, lockCaller, readCredentials } from "./userRepository";

export const wrongPasswords = rateLimit({ what: "wrongPasswords", most: 10, minutes: 15 });

type Guessed = { email: string; knownInstallations: string[] };

/**
 * What a wrong password counts against. Each installation on which the user has signed in has a
 * count of its own, so that no one elsewhere can lock it out. All others share the address's,
 * whether or not that has an account.
 */
export const guesserOf = ({ email, knownInstallations }: Guessed, installationId?: string) =>
  installationId && knownInstallations.includes(installationId)
    ? `${plainEmail(email)} ${installationId}`
    : plainEmail(email);

/** A signed-in user's count is apart from the address's, which any stranger can fill. */
const signedInGuesser = (userId: UserId) => `signed in as ${userId}`;

function wrongPassword() {
  const message = "refusal.wrongPassword";
  // Not 401, which tells an app that its token has ended.
  return new ApiError(400, "wrong_password", message, { fields: { password: message } });
}

/**
 * Checks a signed-in user's password, counting a wrong one. The check is slow, so it is made before
 * a transaction. The result locks the user in one, and refuses if the password has changed since.
 * For someone who has no password, her sign-in stands in.
 */
export async function provePassword(
  db: Queryable,
  { userId, tokenHash }: SignedInUser,
  password: string | undefined,
  now: number,
) {
  const { passwordHash } = await readCredentials(db, userId);
  if (passwordHash !== null) {
    if (password === undefined)
      throw invalidField("password", phrase("validation.required", { field: "password" }));
    const isRight = await wrongPasswords.guess(db, signedInGuesser(userId), now, () =>
      isPasswordOf(passwordHash, password),
    );
    if (!isRight) throw wrongPassword();
  }

  return async function lockProvenUser(tx: Queryable) {
    const user = await lockCaller(tx, userId);
    // A new link may just have ended this sign-in, which may be a stranger's.
    if (passwordHash === null && !(await hasToken(tx, tokenHash))) throw notSignedIn();
    if (user.passwordHash !== passwordHash) throw wrongPassword();
    return user;
  };
}

export async function forgetWrongPasswords(
  tx: Queryable,
  { id, email, knownInstallations }: Credentials,
) {
  await wrongPasswords.forget(tx, signedInGuesser(id));
  if (!email) return;
  for (const installationId of [undefined, ...knownInstallations]) {
    await wrongPasswords.forget(tx, guesserOf({ email, knownInstallations }, installationId));
  }
}

export async function rememberInstallation(tx: Queryable, userId: UserId, installationId: string) {
  const others = sql`array_remove(${users.knownInstallations}, ${installationId}::text)`;
  const newestFirst = sql`array_prepend(${installationId}::text, ${others})`;
  await tx
    .update(users)
    .set({ knownInstallations: sql`(${newestFirst})[1:${LIMITS.devicesPerUser}]` })
    .where(eq(users.id, userId));
}
