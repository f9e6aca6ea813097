import { toInstant } from "@shiftpoints/rules";

import { lockAllMembers } from "../../ledger/memberRepository";
import type { Planning } from "../../planning/alignRoutines";
import { detachRoutines, followGroups } from "../../planning/followGroups";
import { type Move, saveMove } from "./groupRepository";

/** With `isDeleted` the group has just been marked so, and all who were in it are `leaving`. */
type Regrouping = Move & { isDeleted?: true };

/**
 * Every change of who is in a group goes through here, and so does a group's deletion. Going from
 * the company and returning do not: a former member keeps her groups.
 */
export async function regroup(planning: Planning, changes: Regrouping[]) {
  const { tx, clock, author } = planning;
  // Work can pass between any of a routine's people, and members are locked in one order.
  await lockAllMembers(tx, author.companyId);
  for (const change of changes) {
    if (change.isDeleted) await detachRoutines(planning, change.groupId);
    await saveMove(tx, author.companyId, "groupIds", change, toInstant(clock()));
  }
  await followGroups(planning, {
    groupIds: changes.map(({ groupId }) => groupId),
    userIds: changes.flatMap(({ joining, leaving }) => [...joining, ...leaving]),
  });
}
