import { PAGES, type ResetLink, type UserId } from "@shiftpoints/contract";

import { ApiError, notFound } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { issueResetToken } from "../account/resetLinks";
import { lockUser, membershipsOf } from "../account/userRepository";

const notAllowed = (reason: string) =>
  new ApiError(
    403,
    "reset_not_allowed",
    `${reason} Whoever runs your Shiftpoints server can make them a link.`,
  );

/** The link opens the whole account, so a manager gets one only where that holds nothing else. */
export const makeEmployeeResetLink = (
  { database, clock, publicUrl }: Services,
  { companyId }: ActiveMember,
  userId: UserId,
): Promise<ResetLink> =>
  database.transaction(async (tx) => {
    async function readMemberships() {
      const all = await membershipsOf(tx, userId);
      const here = all.find((membership) => membership.companyId === companyId);
      if (!here) throw notFound("Member");
      return { here, hasOthers: all.length > 1 };
    }
    // Once so that no stranger's row is locked, and again under the lock.
    await readMemberships();
    await lockUser(tx, userId);
    const { here, hasOthers } = await readMemberships();
    if (!here.active) throw notAllowed("This person is no longer in the company.");
    if (here.role === "manager") throw notAllowed("A manager's password can't be reset from here.");
    if (hasOthers) throw notAllowed("This person has also belonged to another company.");

    const { token, expiresAt } = await issueResetToken(tx, userId, clock());
    return { url: publicUrl() + PAGES.reset(token), token, expiresAt };
  });
