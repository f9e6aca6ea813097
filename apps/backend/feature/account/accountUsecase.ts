import type { SignedIn, SignInRequest, SignUpRequest, UserId } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { ApiError } from "../../lib/apiError";
import { digestOf, newSecret } from "../../lib/secrets";
import type { Services } from "../../lib/services";
import { DEFAULT_PREFS } from "./defaultPrefs";
import { hashPassword, isPasswordOf, wrongPasswords } from "./password";
import { insertToken } from "./tokenRepository";
import { findCredentials, insertUser, lockUser, readMe } from "./userRepository";

const wrongCredentials = () => new ApiError(401, "wrong_credentials", "Wrong e-mail or password");

export function createAccountUsecase({ database: { db, transaction }, clock }: Services) {
  async function issueToken(tx: Queryable, userId: UserId): Promise<SignedIn> {
    const token = newSecret();
    await insertToken(tx, { hash: digestOf(token), userId, usedAt: toInstant(clock()) });
    return { token, ...(await readMe(tx, userId)) };
  }

  return {
    async signUp({ email, password, displayName }: SignUpRequest): Promise<SignedIn> {
      const passwordHash = await hashPassword(password);
      return transaction(async (tx) => {
        const createdAt = toInstant(clock());
        const user = { email, passwordHash, displayName, prefs: DEFAULT_PREFS, createdAt };
        const userId = await insertUser(tx, user);
        if (userId) return issueToken(tx, userId);

        const message = "This e-mail already has an account";
        throw new ApiError(409, "email_taken", message, { fields: { email: message } });
      });
    },

    async signIn({ email, password }: SignInRequest): Promise<SignedIn> {
      const user = await wrongPasswords.guess(db, email, clock(), async () => {
        const found = await findCredentials(db, email);
        return (await isPasswordOf(found?.passwordHash, password)) && found;
      });
      if (!user) throw wrongCredentials();

      return transaction(async (tx) => {
        // A reset may have ended this password while it was being checked.
        const { passwordHash } = await lockUser(tx, user.id);
        if (passwordHash !== user.passwordHash) throw wrongCredentials();
        return issueToken(tx, user.id);
      });
    },
  };
}
