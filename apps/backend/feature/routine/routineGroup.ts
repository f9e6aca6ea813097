import type { GroupId, UserId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import { overseesGroup, soleGroupOf } from "@shiftpoints/rules";
import { and, eq, inArray } from "drizzle-orm";
import { uniq } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import { notFound } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import { readGroupPeople } from "../../planning/routineRepository";
import { findGroup } from "../group/groupRepository";

/** The group that a request gives a routine, with its people. The caller must oversee it. */
export async function readRoutineGroup(
  db: Queryable,
  { companyId, scope }: ActiveMember,
  groupId: GroupId | null,
) {
  if (!groupId) return { groupId, groupPeople: [] };
  const group = overseesGroup(scope, groupId) && (await findGroup(db, companyId, groupId));
  if (!group) throw notFound("Group", "groupId");
  const people = await readGroupPeople(db, companyId, [groupId]);
  return { groupId, groupPeople: people.get(groupId) ?? [] };
}

/**
 * The group of a new routine that names none: the one that all its people have as their only one.
 * For a lead it is the one of her groups that they are all in.
 */
export async function defaultGroupOf(
  db: Queryable,
  { companyId, scope }: ActiveMember,
  userIds: UserId[],
): Promise<GroupId | null> {
  const people = await db
    .select({ groupIds: memberships.groupIds })
    .from(memberships)
    .where(and(eq(memberships.companyId, companyId), inArray(memberships.userId, userIds)));
  if (people.length === 0) return null;
  if (scope.role === "manager") {
    return soleGroupOf(uniq(people.map(({ groupIds }) => soleGroupOf(groupIds))));
  }
  const hasThemAll = (id: GroupId) => people.every(({ groupIds }) => groupIds.includes(id));
  return soleGroupOf(scope.leadGroupIds.filter(hasThemAll));
}
