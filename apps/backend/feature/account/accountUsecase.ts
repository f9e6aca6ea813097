import type { SignedIn, SignInRequest, SignUpRequest } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { ApiError } from "../../lib/apiError";
import { EVERYONE, MINUTES_A_DAY, rateLimit } from "../../lib/rateLimit";
import type { Services } from "../../lib/services";
import { findValidInvite } from "../invite/inviteRepository";
import { DEFAULT_PREFS } from "./defaultPrefs";
import { issueToken } from "./issueToken";
import { hashNewPassword, isPasswordOf } from "./password";
import { type Credentials, findAccounts, insertUser, lockUser } from "./userRepository";
import { guesserOf, wrongPasswords } from "./wrongPasswords";

const wrongCredentials = () => new ApiError(401, "wrong_credentials", "refusal.wrongCredentials");

export function emailTaken() {
  const message = "refusal.emailTaken";
  return new ApiError(409, "email_taken", message, { fields: { email: message } });
}

async function accountWithPassword(accounts: Credentials[], password: string) {
  // An unknown address takes as long as a known one.
  for (const account of accounts.length > 0 ? accounts : [undefined]) {
    if (await isPasswordOf(account?.passwordHash, password)) return account;
  }
  return undefined;
}

export function createAccountUsecase({
  database: { db, transaction },
  clock,
  dailyLimits,
}: Services) {
  const daily = { most: dailyLimits.signUps, minutes: MINUTES_A_DAY };
  const signUps = rateLimit({ what: "signUps", ...daily });
  // Counted by company, so that no stranger can keep a team out, not even with invites of his own.
  const invitedSignUps = rateLimit({ what: "invitedSignUps", ...daily });

  async function countSignUp(tx: Queryable, inviteCode: string | undefined, now: number) {
    const invite = inviteCode && (await findValidInvite(tx, inviteCode, now));
    if (invite) {
      // A code that got into the wrong hands uses up only its own share.
      const share = rateLimit({ ...daily, what: "signUpsByCode", most: invite.maxUses });
      const isWithinShare = await share.tryOnce(tx, invite.code, now);
      if (isWithinShare) return invitedSignUps.spend(tx, invite.companyId, now);
    }
    return signUps.spend(tx, EVERYONE, now);
  }

  return {
    async signUp({
      email,
      password,
      displayName,
      language,
      installationId,
      inviteCode,
    }: SignUpRequest): Promise<SignedIn> {
      // A code is looked up only after the slow hash, so that guessing codes here is slow too.
      if (!inviteCode) await signUps.check(db, EVERYONE, clock());
      const passwordHash = await hashNewPassword(password);
      return transaction(async (tx) => {
        await countSignUp(tx, inviteCode, clock());
        if ((await findAccounts(tx, email)).length > 0) throw emailTaken();
        const createdAt = toInstant(clock());
        const user = {
          email,
          passwordHash,
          displayName,
          language,
          prefs: DEFAULT_PREFS,
          createdAt,
        };
        const userId = await insertUser(tx, user);
        if (!userId) throw emailTaken();
        return issueToken(tx, userId, installationId, clock());
      });
    },

    async signIn({ email, password, installationId }: SignInRequest): Promise<SignedIn> {
      const accounts = await findAccounts(db, email);
      const knownInstallations = accounts.flatMap((account) => account.knownInstallations);
      const guesser = guesserOf({ email, knownInstallations }, installationId);
      const user = await wrongPasswords.guess(db, guesser, clock(), () =>
        accountWithPassword(accounts, password),
      );
      if (!user) throw wrongCredentials();

      return transaction(async (tx) => {
        // A reset may have ended this password while it was being checked.
        const { passwordHash } = await lockUser(tx, user.id);
        if (passwordHash !== user.passwordHash) throw wrongCredentials();
        return issueToken(tx, user.id, installationId, clock());
      });
    },
  };
}
