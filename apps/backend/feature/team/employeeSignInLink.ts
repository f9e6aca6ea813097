import { LIMITS, PAGES, type SignInLink, type UserId } from "@shiftpoints/contract";
import type { Language } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { memberships } from "@shiftpoints/infra/schema";

import type { Queryable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import { isMember } from "../../ledger/memberRepository";
import { ApiError, notFound, type Said } from "../../lib/apiError";
import type { ActiveMember, MemberKey } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { addLinkNotice } from "../account/linkNotices";
import { canGetLink } from "../account/managedAccounts";
import { issueSignInLink } from "../account/signInLinkRepository";
import { lockUser } from "../account/userRepository";
import { noticeMails } from "./employeeResetLink";

const notAllowed = (reason: Said) => new ApiError(403, "link_not_allowed", reason);

async function checkMayGetLink(tx: Queryable, { companyId, userId }: MemberKey) {
  const [member] = await tx
    .select({ active: memberships.active, canGetLink })
    .from(memberships)
    .where(isMember(companyId, userId));
  if (!member) throw notFound("Member");
  if (!member.active) throw notAllowed("refusal.noLinkOnceGone");
  if (!member.canGetLink) {
    throw notAllowed("refusal.linkNotAllowed");
  }
}

function mailNotice(
  { mailer, logger }: Services,
  to: string,
  language: Language,
  makerName: string,
) {
  const t = translatorFor(language);
  const text = [
    t("mail.signInNotice.made", { name: makerName, days: LIMITS.signInLinkDays }),
    t("mail.signInNotice.notYou"),
  ].join("\n\n");
  mailer
    .send({ to, subject: t("mail.signInNotice.subject"), text })
    .catch((error) =>
      logger.error({ error: describeError(error) }, "A mail about a link could not be sent"),
    );
}

export async function makeEmployeeSignInLink(
  services: Services,
  maker: ActiveMember,
  userId: UserId,
): Promise<SignInLink> {
  const { database, clock, mailer, publicUrl } = services;
  const member = { companyId: maker.companyId, userId };
  const now = clock();

  const { user, link, makerName, isMailed } = await database.transaction(async (tx) => {
    // Once so that no stranger's row is locked, and again under the lock.
    await checkMayGetLink(tx, member);
    const user = await lockUser(tx, userId);
    await checkMayGetLink(tx, member);
    const canMail = user.email !== null && !mailer.folder;
    return {
      user,
      link: await issueSignInLink(tx, userId, maker, now),
      makerName: await addLinkNotice(tx, userId, maker, now, "signIn"),
      isMailed: canMail && (await noticeMails.tryOnce(tx, `signIn ${maker.userId}${userId}`, now)),
    };
  });
  // Not awaited: a slow mail server must not hold up the link.
  if (isMailed && user.email) mailNotice(services, user.email, user.language, makerName);
  return { url: publicUrl() + PAGES.signInLink(link.token), ...link, language: user.language };
}
