import { LIMITS, PAGES, type SignInLink, type UserId } from "@shiftpoints/contract";
import type { Language } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { memberships } from "@shiftpoints/infra/schema";

import type { Queryable } from "../../infra/database/database";
import { isMember } from "../../ledger/memberRepository";
import { ApiError, notFound, type Said } from "../../lib/apiError";
import type { ActiveMember, MemberKey } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { addLinkNotice } from "../account/linkNotices";
import { canGetLink } from "../account/managedAccounts";
import { issueSignInLink } from "../account/signInLinkRepository";
import { lockUser } from "../account/userRepository";
import { lockCompanyAsManager } from "../company/companyRepository";
import { mailNotice, noticeMails } from "./linkNoticeMail";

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

function noticeIn(language: Language, name: string) {
  const t = translatorFor(language);
  return {
    subject: t("mail.signInNotice.subject"),
    paragraphs: [
      t("mail.signInNotice.made", { name, days: LIMITS.signInLinkDays }),
      t("mail.signInNotice.notYou"),
    ],
  };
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
    await lockCompanyAsManager(tx, maker);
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
  if (isMailed && user.email) mailNotice(services, user.email, noticeIn(user.language, makerName));
  return { url: publicUrl() + PAGES.signInLink(link.token), ...link, language: user.language };
}
