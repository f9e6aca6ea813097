import { type Group, type GroupId, LIMITS, type UserId } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { compact, uniq } from "es-toolkit/array";

import { invalidField, notFound } from "../../lib/apiError";
import type { Planning } from "../../planning/alignRoutines";
import { findGroup } from "./groupRepository";
import { regroup } from "./regroup";

const hasRoomFor = (group: Group, joining: UserId[]) =>
  group.memberIds.length + joining.length <= LIMITS.peoplePerGroup;

/** Puts people whom a manager has just added into the groups that she named for them. */
export async function placeAdded(
  planning: Planning,
  people: { id: UserId; groupId?: GroupId | null }[],
) {
  const moves = uniq(compact(people.map(({ groupId }) => groupId))).map((groupId) => ({
    groupId,
    joining: people.filter((person) => person.groupId === groupId).map(({ id }) => id),
    leaving: [],
  }));
  if (moves.length === 0) return;

  for (const { groupId, joining } of moves) {
    const group = await findGroup(planning.tx, planning.author.companyId, groupId);
    if (!group) throw notFound("Group", "groupId");
    if (!hasRoomFor(group, joining)) {
      throw invalidField("groupId", phrase("refusal.groupIsFull", { most: LIMITS.peoplePerGroup }));
    }
  }
  await regroup(planning, moves);
}

/** Puts the author into her invite's group. A full one does not keep her out of the company. */
export async function placeInvited(planning: Planning, groupId: GroupId) {
  const { companyId, userId } = planning.author;
  const group = await findGroup(planning.tx, companyId, groupId);
  if (group && !group.memberIds.includes(userId) && hasRoomFor(group, [userId])) {
    await regroup(planning, [{ groupId, joining: [userId], leaving: [] }]);
  }
}
