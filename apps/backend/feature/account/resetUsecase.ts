import { HOUR_MS, toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import { invalidField } from "../../lib/apiError";
import { rateLimit } from "../../lib/rateLimit";
import { digestOf, newSecret } from "../../lib/secrets";
import type { Services } from "../../lib/services";
import { hashNewPassword } from "./password";
import { deleteTokensOf, findPasswordReset, insertPasswordReset } from "./tokenRepository";
import { lockUser, savePasswordHash } from "./userRepository";
import { forgetWrongPasswords } from "./wrongPasswords";

const LINK_LIFE_MS = HOUR_MS;

// As long as a link lasts, so whoever meets the limit still holds a link that works.
const resetMails = rateLimit({ what: "reset mails", most: 3, minutes: 60 });

export function createResetUsecase({ database, clock, mailer, logger, publicUrl }: Services) {
  async function mailLink(to: string, token: string) {
    const link = `${publicUrl().replace(/\/+$/, "")}/app/reset?token=${token}`;
    const text = [
      "Open this link to choose a new Shiftpoints password. It works once, within an hour.",
      link,
      "If you did not ask for it, ignore this mail. Your password stays as it is.",
    ].join("\n\n");
    try {
      await mailer.send({ to, subject: "Reset your Shiftpoints password", text });
    } catch (error) {
      logger.error({ error: describeError(error) }, "A reset mail could not be sent");
    }
  }

  async function ownerOf(db: Queryable, token: string) {
    const owner = await findPasswordReset(db, digestOf(token), clock());
    if (owner) return owner;
    throw invalidField("token", "This link has expired or was already used. Ask for a new one.");
  }

  return {
    /** Known and unknown addresses run the same statements, and the mail leaves after the answer. */
    async request(email: string): Promise<void> {
      const now = clock();
      const token = newSecret();
      const reset = { email, hash: digestOf(token), expiresAt: toInstant(now + LINK_LIFE_MS) };
      const isIssued = await database.transaction(
        async (tx) => (await resetMails.tryOnce(tx, email, now)) && insertPasswordReset(tx, reset),
      );
      if (isIssued) setImmediate(mailLink, email, token);
    },

    async confirm(token: string, password: string): Promise<void> {
      const { userId, email } = await ownerOf(database.db, token);
      const passwordHash = await hashNewPassword(password);
      await database.transaction(async (tx) => {
        const user = await lockUser(tx, userId);
        // Again under the lock, so that the link works once even when it is opened twice at once.
        await ownerOf(tx, token);
        await savePasswordHash(tx, userId, passwordHash);
        await deleteTokensOf(tx, userId);
        await forgetWrongPasswords(tx, user);
        await resetMails.forget(tx, email);
      });
    },
  };
}
