import { memberships } from "@shiftpoints/infra/schema";
import { isInCharge, overseesPerson } from "@shiftpoints/rules";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { managerOnly, notFound } from "../lib/apiError";
import type { MemberKey } from "../lib/caller";
import { recordId } from "../lib/ids";
import type { Scope } from "../lib/scope";
import { MANAGER, type Reader } from "./flagView";
import { isMember } from "./memberRepository";

const selectGroups = prepared("selectGroupsOfMember", (db, slot: Slot<MemberKey>) =>
  db
    .select({ groupIds: memberships.groupIds })
    .from(memberships)
    .where(isMember(slot("companyId"), slot("userId"))),
);

/** A member whose work the caller may read, and as whom she reads it. */
export type ViewedMember = MemberKey & { reader: Reader };

/** Whose work is asked for: the caller's own, or that of someone whom she oversees. */
export async function viewedMember(
  db: Queryable,
  scope: Scope,
  askedId: string | undefined,
): Promise<ViewedMember> {
  const { companyId } = scope;
  if (!askedId || askedId.toLowerCase() === scope.userId) {
    return { companyId, userId: scope.userId, reader: scope };
  }
  if (!isInCharge(scope)) throw managerOnly();

  const member = { companyId, userId: recordId(askedId, "Member") };
  if (scope.role !== "manager") {
    const [person] = await selectGroups(db, member);
    if (!person || !overseesPerson(scope, person)) throw notFound("Member");
  }
  return { ...member, reader: MANAGER };
}
