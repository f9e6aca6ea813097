import type { CompanyId, Group, GroupId, MembershipId, UserId } from "@shiftpoints/contract";
import { groups, memberships } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { and, desc, eq, inArray, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { compareNames } from "../../lib/nameKey";
import { raisedRevision } from "../../lib/revision";
import type { Scope } from "../../lib/scope";
import { allTasks } from "../../lib/taskSql";

const isLiveIn = (companyId: CompanyId) =>
  and(eq(groups.companyId, companyId), isNull(groups.deletedAt));

const presentMembersBy = (column: "group_ids" | "lead_group_ids") => sql<UserId[]>`to_json(array(
  select user_id from memberships
  where ${sql.raw(column)} @> array[groups.id] and active order by user_id::text))`;

const selectGroups = (db: Queryable, companyId: CompanyId, condition?: SQL): Promise<Group[]> =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      memberIds: presentMembersBy("group_ids"),
      leadIds: presentMembersBy("lead_group_ids"),
      updatedAt: groups.updatedAt,
    })
    .from(groups)
    .where(and(isLiveIn(companyId), condition));

/** The groups that a caller oversees, by name. */
export async function readGroupsOf(db: Queryable, { companyId, role, leadGroupIds }: Scope) {
  const isHers = role === "manager" ? undefined : inArray(groups.id, leadGroupIds);
  const found = await selectGroups(db, companyId, isHers);
  return found.sort((a, b) => compareNames(a.name, b.name));
}

export async function findGroup(db: Queryable, companyId: CompanyId, id: GroupId) {
  const [group] = await selectGroups(db, companyId, eq(groups.id, id));
  return group;
}

export const readGroupNames = (db: Queryable, companyId: CompanyId) =>
  db.select({ id: groups.id, name: groups.name }).from(groups).where(isLiveIn(companyId));

const isDeletedIn = (companyId: CompanyId) =>
  and(eq(groups.companyId, companyId), isNotNull(groups.deletedAt));

/** Those that have tasks to report on, the last deleted first. */
export const readDeletedGroups = (db: Queryable, companyId: CompanyId) =>
  db
    .select({ id: groups.id, name: groups.name })
    .from(groups)
    .where(
      and(isDeletedIn(companyId), sql`exists (select from ${allTasks} where group_id = groups.id)`),
    )
    .orderBy(desc(groups.deletedAt), groups.id);

export const wasDeleted = async (db: Queryable, companyId: CompanyId, id: GroupId) =>
  (await db.$count(groups, and(isDeletedIn(companyId), eq(groups.id, id)))) > 0;

/** False if the id is taken. */
export async function insertGroup(tx: Queryable, group: typeof groups.$inferInsert) {
  return (await tx.insert(groups).values(group).onConflictDoNothing().returning()).length > 0;
}

/** As `nextUpdatedAt`. */
const raisedUpdatedAt = (now: Instant) => ({
  updatedAt: sql`greatest(${now}::timestamptz, updated_at + interval '1 millisecond')`,
});

export async function updateGroup(
  tx: Queryable,
  id: GroupId,
  now: Instant,
  change: { name?: string; deletedAt?: Instant } = {},
) {
  await tx
    .update(groups)
    .set({ ...change, ...raisedUpdatedAt(now) })
    .where(eq(groups.id, id));
}

/** Her groups read differently when she goes or returns, which a screen from before must learn. */
export async function outdateGroupsOf(tx: Queryable, membershipId: MembershipId, now: Instant) {
  await tx
    .update(groups)
    .set(raisedUpdatedAt(now))
    .where(sql`id in (
      select unnest(group_ids || lead_group_ids) from memberships where id = ${membershipId})`);
}

/** A change to a group's people, or to its leads. */
export type Move = { groupId: GroupId; joining: UserId[]; leaving: UserId[] };

/**
 * The company and the members must be locked. Their revisions rise, so that a save which read
 * their groups before this is decided again.
 */
export async function saveMove(
  tx: Queryable,
  companyId: CompanyId,
  list: "groupIds" | "leadGroupIds",
  { groupId, joining, leaving }: Move,
  now: Instant,
) {
  const moved = [...joining, ...leaving];
  if (moved.length === 0) return;
  const others = sql`array_remove(${memberships[list]}, ${groupId}::uuid)`;
  const joins = inArray(memberships.userId, joining);
  const after = sql`case when ${joins}
    then array_append(${others}, ${groupId}::uuid) else ${others} end`;
  const enteredGroupAt =
    list === "groupIds"
      ? sql`case when ${joins} then ${now}::timestamptz else entered_group_at end`
      : undefined;
  await tx
    .update(memberships)
    .set({ [list]: after, enteredGroupAt, ...raisedRevision(now) })
    .where(and(eq(memberships.companyId, companyId), inArray(memberships.userId, moved)));
  await updateGroup(tx, groupId, now);
}

/** Its present people, and the former members who would return to it. */
export async function readAllPeopleOf(db: Queryable, groupId: GroupId): Promise<UserId[]> {
  const people = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(sql`group_ids @> array[${groupId}::uuid]`);
  return people.map(({ userId }) => userId);
}
