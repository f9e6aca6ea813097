import type { SignedIn, UserId } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { digestOf, newSecret } from "../../lib/secrets";
import { tellLinkNotices } from "./linkNotices";
import { insertToken } from "./tokenRepository";
import { readMe } from "./userRepository";
import { rememberInstallation } from "./wrongPasswords";

/** Signs in a user who is new or locked. */
export async function issueToken(
  tx: Queryable,
  userId: UserId,
  installationId: string | undefined,
  now: number,
): Promise<SignedIn> {
  if (installationId) await rememberInstallation(tx, userId, installationId);
  const token = newSecret();
  await insertToken(tx, { hash: digestOf(token), userId, usedAt: toInstant(now) });
  return { token, ...(await readMe(tx, userId)), ...(await tellLinkNotices(tx, userId, now)) };
}
