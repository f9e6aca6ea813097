import { type Present, toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { keepEarnedBadges } from "../../ledger/badgeRepository";
import { type LockedMember, updateMember } from "../../ledger/memberRepository";
import { deletePushesOf } from "../../ledger/pushQueue";
import { ApiError } from "../../lib/apiError";
import { deleteSignInLinkOf } from "../account/signInLinkRepository";
import { deletePasswordResetsOf } from "../account/tokenRepository";
import { outdateGroupsOf } from "../group/groupRepository";
import { endLinksMadeBy } from "./endLinksMadeBy";

export const lastManager = () => new ApiError(409, "last_manager", "refusal.lastManager");

/** Stores a change of role or access. The company, the user and the members must be locked. */
export async function saveMemberChange(
  tx: Queryable,
  before: LockedMember,
  after: LockedMember,
  present: Present,
) {
  if (before.active && !after.active) {
    await keepEarnedBadges(tx, [before.id], present);
    await deletePushesOf(tx, before.id);
  }
  // A link that a manager made for an employee must not open what the account becomes.
  if (before.active && (!after.active || before.role !== after.role)) {
    await deletePasswordResetsOf(tx, before.userId);
    if (before.role === "manager") await endLinksMadeBy(tx, before);
  }
  if (before.role !== after.role) await deleteSignInLinkOf(tx, before.userId);
  const now = toInstant(present.now);
  if (before.active !== after.active) await outdateGroupsOf(tx, before.id, now);
  await updateMember(tx, before, after, now);
}
