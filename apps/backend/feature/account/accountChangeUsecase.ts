import {
  type AccountChangeRequest,
  firstPasswordRequest,
  type Me,
  type PasswordChangeRequest,
  type UserId,
} from "@shiftpoints/contract";
import { type Instant, toInstant } from "@shiftpoints/rules";

import { brokenConstraint, type Queryable } from "../../infra/database/database";
import { invalidField } from "../../lib/apiError";
import type { SignedInUser } from "../../lib/caller";
import { validate } from "../../lib/request";
import { raiseAllRevisions } from "../../lib/revision";
import type { Services } from "../../lib/services";
import { emailTaken } from "./accountUsecase";
import { hashNewPassword } from "./password";
import { forgetAttempts } from "./resetLinks";
import { deletePasswordResetsOf, deleteTokensOf } from "./tokenRepository";
import {
  type Credentials,
  findAccounts,
  lockCaller,
  lockCompaniesOf,
  membershipsOf,
  readCredentials,
  readMe,
  updateUser,
} from "./userRepository";
import { provePassword } from "./wrongPasswords";

/** Colleagues' days show who assigned each task, so a change to a user reaches them all. */
export async function raiseColleaguesRevisions(tx: Queryable, userId: UserId, now: Instant) {
  for (const { companyId } of await membershipsOf(tx, userId)) {
    await raiseAllRevisions(tx, companyId, now);
  }
}

async function changeEmail(tx: Queryable, user: Credentials, email: string) {
  const holders = await findAccounts(tx, email);
  if (holders.some(({ id }) => id !== user.id)) throw emailTaken();
  await forgetAttempts(tx, user);
  await updateUser(tx, user.id, { email }).catch((error) => {
    throw brokenConstraint(error) === "users_email_unique" ? emailTaken() : error;
  });
  // Whoever reads the old mailbox must not get in by a link that was sent there.
  await deletePasswordResetsOf(tx, user.id);
}

/** Someone without a password chooses one by sending it with her address. */
async function hashIfFirstPassword(db: Queryable, userId: UserId, password: string) {
  const { passwordHash } = await readCredentials(db, userId);
  if (passwordHash !== null) return undefined;
  validate(firstPasswordRequest, { password });
  return hashNewPassword(password);
}

export function createAccountChangeUsecase({
  database: { db, transaction },
  clock,
  mailer,
}: Services) {
  return {
    async change(
      caller: SignedInUser,
      { displayName, language, email, password }: AccountChangeRequest,
    ): Promise<Me> {
      const { userId } = caller;
      if (password && !email && (await readCredentials(db, userId)).passwordHash === null) {
        throw invalidField("email", "refusal.addCredentials");
      }
      const lockProvenUser = email ? await provePassword(db, caller, password, clock()) : undefined;
      const passwordHash = email && password && (await hashIfFirstPassword(db, userId, password));
      const before = await transaction(async (tx) => {
        await lockCompaniesOf(tx, userId);
        const user = await (lockProvenUser?.(tx) ?? lockCaller(tx, userId));
        // The members before the address: a new one holds up every task that is saved in the
        // user's name, and such a save has locked its members already.
        if (email || displayName) await raiseColleaguesRevisions(tx, userId, toInstant(clock()));
        if (email && email !== user.email) await changeEmail(tx, user, email);
        if (passwordHash) await updateUser(tx, userId, { passwordHash });
        if (displayName || language) await updateUser(tx, userId, { displayName, language });
        return user;
      });
      if (email && before.email && email !== before.email) {
        await mailer.folder?.discardMailTo(before.email);
      }
      return readMe(db, userId);
    },

    async changePassword(caller: SignedInUser, request: PasswordChangeRequest) {
      const { userId, tokenHash } = caller;
      const lockProvenUser = await provePassword(db, caller, request.password, clock());
      const passwordHash = await hashNewPassword(request.newPassword, "newPassword");
      await transaction(async (tx) => {
        const user = await lockProvenUser(tx);
        await updateUser(tx, userId, { passwordHash });
        await deleteTokensOf(tx, userId, tokenHash);
        await forgetAttempts(tx, user);
      });
    },
  };
}
