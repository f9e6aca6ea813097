import { PAGES, type ResetLink, type UserId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";

import type { Queryable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import { isMember } from "../../ledger/memberRepository";
import { ApiError, notFound } from "../../lib/apiError";
import type { ActiveMember, MemberKey } from "../../lib/caller";
import { rateLimit } from "../../lib/rateLimit";
import type { Services } from "../../lib/services";
import { addLinkNotice } from "../account/linkNotices";
import { wasInAnotherCompany } from "../account/managedAccounts";
import { issueResetToken } from "../account/resetLinks";
import { lockUser } from "../account/userRepository";

/** By manager and employee, so that making links cannot flood a mailbox. */
export const noticeMails = rateLimit({ what: "mails about a link", most: 1, minutes: 60 });

const notAllowed = (reason: string) =>
  new ApiError(
    403,
    "reset_not_allowed",
    `${reason} Whoever runs your Shiftpoints server can make them a link.`,
  );

/** The link opens the whole account, so a manager gets one only where that holds nothing else. */
async function checkMayBeReset(tx: Queryable, { companyId, userId }: MemberKey) {
  const { active, role, wasManager } = memberships;
  const [member] = await tx
    .select({ active, role, wasManager, wasInAnotherCompany })
    .from(memberships)
    .where(isMember(companyId, userId));
  if (!member) throw notFound("Member");
  if (!member.active) throw notAllowed("This person is no longer in the company.");
  if (member.role === "manager") throw notAllowed("A manager's password can't be reset from here.");
  if (member.wasManager) throw notAllowed("This person has been a manager.");
  if (member.wasInAnotherCompany) {
    throw notAllowed("This person has also belonged to another company.");
  }
}

function mailNotice({ mailer, logger }: Services, to: string, makerName: string) {
  const text = [
    `Your manager ${makerName} made a link for choosing a new Shiftpoints password for you. It works once, within an hour.`,
    "If you did not ask for it, change your password, which ends the link. If your password no longer works, use “Forgot password?”.",
  ].join("\n\n");
  mailer
    .send({ to, subject: "A manager made a link to reset your Shiftpoints password", text })
    .catch((error) =>
      logger.error({ error: describeError(error) }, "A mail about a link could not be sent"),
    );
}

export async function makeEmployeeResetLink(
  services: Services,
  maker: ActiveMember,
  userId: UserId,
): Promise<ResetLink> {
  const { database, clock, mailer, publicUrl } = services;
  const member = { companyId: maker.companyId, userId };
  const now = clock();

  const { link, email, makerName, isMailed } = await database.transaction(async (tx) => {
    // Once so that no stranger's row is locked, and again under the lock.
    await checkMayBeReset(tx, member);
    const { email } = await lockUser(tx, userId);
    await checkMayBeReset(tx, member);
    if (!email)
      throw new ApiError(
        403,
        "reset_not_allowed",
        "This person has no e-mail address. Make a sign-in link.",
      );
    return {
      email,
      link: await issueResetToken(tx, userId, now),
      makerName: await addLinkNotice(tx, userId, maker, now, "reset"),
      isMailed: !mailer.folder && (await noticeMails.tryOnce(tx, maker.userId + userId, now)),
    };
  });
  // Not awaited: a slow mail server must not hold up the link.
  if (isMailed) mailNotice(services, email, makerName);
  return { url: publicUrl() + PAGES.reset(link.token), ...link };
}
