import { PAGES } from "@shiftpoints/contract";
import type { Language } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";

import type { Queryable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import { invalidField } from "../../lib/apiError";
import { digestOf } from "../../lib/secrets";
import type { Services } from "../../lib/services";
import { hashNewPassword } from "./password";
import { forgetAttempts, issueResetToken, resetMails } from "./resetLinks";
import { deletePasswordReset, deleteTokensOf, findPasswordReset } from "./tokenRepository";
import { findAccounts, lockUser, updateUser } from "./userRepository";

type Link = { token: string; language: Language };

export function createResetUsecase({ database, clock, mailer, logger, publicUrl }: Services) {
  const logFailure = (error: unknown) =>
    logger.error({ error: describeError(error) }, "A reset mail could not be sent");

  /** A mail that could not be sent leaves no link, and does not count towards the limit. */
  async function mailLink(to: string, { token, language }: Link, askedAt: number) {
    const t = translatorFor(language);
    const text = [
      t("mail.reset.open"),
      publicUrl() + PAGES.reset(token),
      t("mail.reset.notYou"),
    ].join("\n\n");
    try {
      await mailer.send({ to, subject: t("mail.reset.subject"), text });
    } catch (error) {
      logFailure(error);
      await resetMails.refund(database.db, to, askedAt);
      await deletePasswordReset(database.db, digestOf(token));
    }
  }

  async function ownerOf(db: Queryable, token: string) {
    const owner = await findPasswordReset(db, digestOf(token), clock());
    if (owner) return owner.userId;
    throw invalidField("token", "refusal.resetLinkEnded");
  }

  return {
    /** Known and unknown addresses run the same statements, and the mail leaves after the answer. */
    async request(email: string): Promise<void> {
      const now = clock();
      const link = await database.transaction(async (tx) => {
        if (!(await resetMails.tryOnce(tx, email, now))) return null;
        const [account] = await findAccounts(tx, email);
        const issued = await issueResetToken(tx, account?.id, now);
        return account ? { token: issued.token, language: account.language } : null;
      });
      if (link) setImmediate(() => mailLink(email, link, now).catch(logFailure));
    },

    async check(token: string): Promise<void> {
      await ownerOf(database.db, token);
    },

    async confirm(token: string, password: string): Promise<void> {
      const userId = await ownerOf(database.db, token);
      const passwordHash = await hashNewPassword(password);
      await database.transaction(async (tx) => {
        const user = await lockUser(tx, userId);
        // Again under the lock, so that the link works once even when it is opened twice at once.
        await ownerOf(tx, token);
        await updateUser(tx, userId, { passwordHash });
        await deleteTokensOf(tx, userId);
        await forgetAttempts(tx, user);
      });
    },
  };
}
