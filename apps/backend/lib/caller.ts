import type {
  Audience,
  CompanyId,
  MembershipId,
  Role,
  TaskRefusal,
  UserId,
} from "@shiftpoints/contract";

import { ApiError } from "./apiError";
import type { Scope } from "./scope";

export type SignedInUser = { userId: UserId; tokenHash: string };

export type ActiveMember = SignedInUser & {
  membershipId: MembershipId;
  companyId: CompanyId;
  role: Role;
  zone: string;
  scope: Scope;
};

type FormerMember = SignedInUser & { isFormer: true };

export const membershipEnded = (details?: TaskRefusal) =>
  new ApiError(403, "membership_inactive", "refusal.membershipEnded", details);

export function activeMember(caller: ActiveMember | FormerMember): ActiveMember {
  if ("isFormer" in caller) throw membershipEnded();
  return caller;
}

/** What a handler knows of its caller, by who may call the route. */
export type Callers = {
  anyone: null;
  user: SignedInUser;
  memberOrFormer: ActiveMember | FormerMember;
  member: ActiveMember;
  managerOrLead: ActiveMember;
  manager: ActiveMember;
};

/** Each gives the caller for an Authorization header, or throws the refusal. */
export type Guards = {
  [Who in Audience]: (authorization: string | undefined) => Promise<Callers[Who]>;
};

/** Names a member within the caller's company. */
export type MemberKey = { companyId: CompanyId; userId: UserId };

/** Who makes a change, as the tasks' history will say, and their company's time zone. */
export type Author = MemberKey & { zone: string };

/** An author with her scope, as a caller is. `notOverseeing` says what null means. */
export type ScopedAuthor = Author & { scope: Scope | null };

/**
 * For a change that is no act of overseeing, and so has no scope to obey: someone's own completion
 * or flag, or what the server does by itself, such as following a routine.
 */
export const notOverseeing = ({ companyId, userId, zone }: Author): ScopedAuthor => ({
  companyId,
  userId,
  zone,
  scope: null,
});
