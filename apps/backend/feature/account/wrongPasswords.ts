import { LIMITS, type UserId } from "@shiftpoints/contract";
import { users } from "@shiftpoints/infra/schema";
import { eq, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { rateLimit } from "../../lib/rateLimit";

export const wrongPasswords = rateLimit({ what: "wrong passwords", most: 10, minutes: 15 });

type Guessed = { email: string; knownInstallations: string[] };

/**
 * What a wrong password counts against. Each installation on which the user has signed in has a
 * count of its own, so that no one elsewhere can lock it out. All others share the address's,
 * whether or not that has an account.
 */
export const guesserOf = ({ email, knownInstallations }: Guessed, installationId?: string) =>
  installationId && knownInstallations.includes(installationId)
    ? `${email} ${installationId}`
    : email;

export async function forgetWrongPasswords(tx: Queryable, user: Guessed) {
  for (const installationId of [undefined, ...user.knownInstallations]) {
    await wrongPasswords.forget(tx, guesserOf(user, installationId));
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
