import type { LinkSignInRequest, SignedIn } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { invalidField } from "../../lib/apiError";
import type { Services } from "../../lib/services";
import { raiseColleaguesRevisions } from "./accountChangeUsecase";
import { issueToken } from "./issueToken";
import { forgetAttempts } from "./resetLinks";
import { deleteSignInLinkOf, findLinkOwner, markSignedIn } from "./signInLinkRepository";
import { deleteTokensOf } from "./tokenRepository";
import { type Credentials, lockCompaniesOf, lockUser, updateUser } from "./userRepository";

export async function ownerOfLink(db: Queryable, token: string, now: number) {
  const owner = await findLinkOwner(db, token, now);
  if (owner) return owner;
  throw invalidField("token", "refusal.signInLinkEnded");
}

/** A stranger may have scanned her last slip, so no way in that he could have set up stays. */
async function endEveryWayIn(tx: Queryable, user: Credentials, now: number) {
  // The members before the address, as in any change of address.
  if (user.email) await raiseColleaguesRevisions(tx, user.id, toInstant(now));
  await forgetAttempts(tx, user);
  await updateUser(tx, user.id, { email: null, passwordHash: null, knownInstallations: [] });
  await deleteTokensOf(tx, user.id);
  await deleteSignInLinkOf(tx, user.id);
}

export async function signInByLink(
  { database, clock, mailer }: Services,
  { token, installationId }: LinkSignInRequest,
): Promise<SignedIn> {
  const now = clock();
  const { userId } = await ownerOfLink(database.db, token, now);
  const { signedIn, oldEmail } = await database.transaction(async (tx) => {
    await lockCompaniesOf(tx, userId);
    const user = await lockUser(tx, userId);
    // Again under the lock, so that the link works once even when it is sent twice at once.
    await ownerOfLink(tx, token, now);
    await endEveryWayIn(tx, user, now);
    await markSignedIn(tx, userId);
    return { signedIn: await issueToken(tx, userId, installationId, now), oldEmail: user.email };
  });
  if (oldEmail) await mailer.folder?.discardMailTo(oldEmail);
  return signedIn;
}
