import type { Role } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import { findTokenOwner, oldestLiveUse, touchToken } from "../feature/account/tokenRepository";
import { ApiError, managerOnly } from "../lib/apiError";
import { recordId } from "../lib/ids";
import { digestOf } from "../lib/secrets";
import type { Services } from "../lib/services";

/** Decides who may call a route, from the Authorization header. */
export type Guard<Caller> = {
  needsToken: boolean;
  refusals: Record<number, string>;
  admit: (authorization: string | undefined) => Promise<Caller>;
};

export type SignedInUser = { userId: string; tokenHash: string };

export type ActiveMember = {
  userId: string;
  memberId: string;
  companyId: string;
  role: Role;
  zone: string;
};

export type Guards = ReturnType<typeof createGuards>;

/** A token's use is written down at most this often. */
const TOUCH_EVERY_MS = 60_000;

const NO_TOKEN = { 401: "No valid token" };
const notSignedIn = () => new ApiError(401, "unauthorized", "Sign in to continue");

export function createGuards({ database: { db }, clock }: Services) {
  async function identify(authorization: string | undefined) {
    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw notSignedIn();

    const now = clock();
    const hash = digestOf(token);
    const [owner] = await findTokenOwner(db, { hash, usedAfter: oldestLiveUse(now) });
    if (!owner) throw notSignedIn();
    if (now - Date.parse(owner.usedAt) >= TOUCH_EVERY_MS) {
      await touchToken(db, { hash, now: toInstant(now) });
    }
    return owner;
  }

  async function admitMember(authorization: string | undefined): Promise<ActiveMember> {
    const { userId, membership, zone } = await identify(authorization);
    if (!membership || !zone) {
      throw new ApiError(403, "no_membership", "Join or create a company first");
    }
    if (!membership.active) {
      throw new ApiError(403, "membership_inactive", "You are no longer a member of this company");
    }
    const { id: memberId, companyId, role } = membership;
    return { userId, memberId, companyId, role, zone };
  }

  const anyone: Guard<null> = { needsToken: false, refusals: {}, admit: async () => null };

  const user: Guard<SignedInUser> = { needsToken: true, refusals: NO_TOKEN, admit: identify };

  const member: Guard<ActiveMember> = {
    needsToken: true,
    refusals: { ...NO_TOKEN, 403: "no_membership or membership_inactive" },
    admit: admitMember,
  };

  const manager: Guard<ActiveMember> = {
    needsToken: true,
    refusals: { ...NO_TOKEN, 403: "no_membership, membership_inactive or manager_only" },
    async admit(authorization) {
      const caller = await admitMember(authorization);
      if (caller.role !== "manager") throw managerOnly();
      return caller;
    },
  };

  return { anyone, user, member, manager };
}

/** Names a member within the caller's company. */
export type MemberKey = { companyId: string; userId: string };

/** Whose work is asked for: the caller's own, or any member's if the caller is a manager. */
export function viewedMember(caller: ActiveMember, userId: string | undefined): MemberKey {
  const { companyId } = caller;
  if (!userId || userId.toLowerCase() === caller.userId)
    return { companyId, userId: caller.userId };
  if (caller.role !== "manager") throw managerOnly();
  return { companyId, userId: recordId(userId, "Member") };
}
