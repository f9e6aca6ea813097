import { PAGES, type ResetLink, type UserId } from "@shiftpoints/contract";
import type { Language } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { memberships } from "@shiftpoints/infra/schema";

import type { Queryable } from "../../infra/database/database";
import { isMember } from "../../ledger/memberRepository";
import { ApiError, notFound, type Said } from "../../lib/apiError";
import type { ActiveMember, MemberKey } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { addLinkNotice } from "../account/linkNotices";
import { wasInAnotherCompany } from "../account/managedAccounts";
import { issueResetToken } from "../account/resetLinks";
import { lockUser } from "../account/userRepository";
import { lockCompanyAsManager } from "../company/companyRepository";
import { mailNotice, noticeMails } from "./linkNoticeMail";

const notAllowed = (reason: Said) =>
  new ApiError(403, "reset_not_allowed", [reason, "refusal.askOperator"]);

/** The link opens the whole account, so a manager gets one only where that holds nothing else. */
async function checkMayBeReset(tx: Queryable, { companyId, userId }: MemberKey) {
  const { active, role, wasManager } = memberships;
  const [member] = await tx
    .select({ active, role, wasManager, wasInAnotherCompany })
    .from(memberships)
    .where(isMember(companyId, userId));
  if (!member) throw notFound("Member");
  if (!member.active) throw notAllowed("refusal.personGone");
  if (member.role === "manager") throw notAllowed("refusal.isManager");
  if (member.wasManager) throw notAllowed("refusal.wasManager");
  if (member.wasInAnotherCompany) {
    throw notAllowed("refusal.wasElsewhere");
  }
}

function noticeIn(language: Language, name: string) {
  const t = translatorFor(language);
  return {
    subject: t("mail.resetNotice.subject"),
    paragraphs: [t("mail.resetNotice.made", { name }), t("mail.resetNotice.notYou")],
  };
}

export async function makeEmployeeResetLink(
  services: Services,
  maker: ActiveMember,
  userId: UserId,
): Promise<ResetLink> {
  const { database, clock, mailer, publicUrl } = services;
  const member = { companyId: maker.companyId, userId };
  const now = clock();

  const { link, email, language, makerName, isMailed } = await database.transaction(async (tx) => {
    await lockCompanyAsManager(tx, maker);
    // Once so that no stranger's row is locked, and again under the lock.
    await checkMayBeReset(tx, member);
    const { email, language } = await lockUser(tx, userId);
    await checkMayBeReset(tx, member);
    if (!email) throw new ApiError(403, "reset_not_allowed", "refusal.lacksEmail");
    return {
      email,
      language,
      link: await issueResetToken(tx, userId, now),
      makerName: await addLinkNotice(tx, userId, maker, now, "reset"),
      isMailed: !mailer.folder && (await noticeMails.tryOnce(tx, maker.userId + userId, now)),
    };
  });
  if (isMailed) mailNotice(services, email, noticeIn(language, makerName));
  return { url: publicUrl() + PAGES.reset(link.token), ...link };
}
