import type { Role, UserId } from "@shiftpoints/contract";
import { companies, memberships, taskEvents, users } from "@shiftpoints/infra/schema";
import { presentAt, toInstant } from "@shiftpoints/rules";
import { and, eq, inArray, isNull, sql } from "drizzle-orm";

import type { Access } from "../../infra/backup/replacedAccess";
import type { Queryable } from "../../infra/database/database";
import { lockMembers } from "../../ledger/memberRepository";
import { releaseWork } from "../../planning/releaseWork";
import { DEFAULT_PREFS } from "../account/defaultPrefs";
import { insertUser, lockUser } from "../account/userRepository";
import { hasActiveMembership, lockCompany, saveMembership } from "../company/companyRepository";
import { eraseUser } from "../departure/eraseUser";
import { saveMemberChange } from "../team/saveMemberChange";

const hasAccount = async (tx: Queryable, { id }: Access["users"][number]) =>
  (await tx.$count(users, and(eq(users.id, id), isNull(users.deletedAt)))) > 0;

/** Who removed them is not known, and a history calls an event without an actor "a manager's". */
async function clearActors(tx: Queryable, removedIds: UserId[], now: number) {
  await tx
    .update(taskEvents)
    .set({ actorId: null })
    .where(and(inArray(taskEvents.actorId, removedIds), eq(taskEvents.at, toInstant(now))));
}

/** Removals, departures and changes of role happen again, with all that follows from them. */
export async function keepMemberChanges(tx: Queryable, replaced: Access, now: number) {
  const removedIds: UserId[] = [];
  for (const later of replaced.memberships) {
    const { company_id: companyId, user_id: userId, active } = later;
    const role: Role = later.role === "manager" ? "manager" : "employee";
    const [before] = await lockMembers(tx, companyId, [userId]);
    // Also for someone who was promoted and demoted since, and so has the role that she had.
    if (before && later.was_manager) {
      await tx.update(memberships).set({ wasManager: true }).where(eq(memberships.id, before.id));
    }
    if (!before?.active || (active && role === before.role)) continue;

    const { timeZone: zone } = await lockCompany(tx, companyId);
    const after = { ...before, role, active, hasLeft: later.has_left };
    await saveMemberChange(tx, before, after, presentAt(now, zone));
    const planning = { tx, clock: () => now, author: { companyId, userId, zone } };
    if (!active) await releaseWork(planning, after);
    if (!active && !after.hasLeft) removedIds.push(userId);
  }
  await clearActors(tx, removedIds, now);
}

/** Someone who had stopped leading a group does not get to read its people again. */
export async function endLeadings(tx: Queryable, replaced: Access) {
  const leads = await tx.select().from(memberships).where(sql`lead_group_ids <> '{}'`);
  for (const { id, companyId, userId, leadGroupIds } of leads) {
    const stillLed = replaced.memberships.find(
      (later) => later.company_id === companyId && later.user_id === userId,
    )?.lead_group_ids;
    if (!stillLed) continue;
    await tx
      .update(memberships)
      .set({ leadGroupIds: leadGroupIds.filter((groupId) => stillLed.includes(groupId)) })
      .where(eq(memberships.id, id));
  }
}

export async function eraseDeletedUsers(tx: Queryable, replaced: Access, now: number) {
  for (const user of replaced.users) {
    if (user.deleted_at && (await hasAccount(tx, user))) {
      await eraseUser(tx, await lockUser(tx, user.id), toInstant(now));
    }
  }
}

/** A company whose managers all joined after the backup would otherwise be left with none. */
export async function admitLaterManagers(tx: Queryable, replaced: Access, now: number) {
  const unmanaged = await tx
    .select({ id: companies.id })
    .from(companies)
    .where(sql`id not in (select company_id from memberships where active and role = 'manager')`);
  const unmanagedIds = new Set(unmanaged.map(({ id }) => id));
  const managers = replaced.memberships.filter(
    ({ active, role, company_id }) => active && role === "manager" && unmanagedIds.has(company_id),
  );

  for (const { company_id: companyId, user_id: userId } of managers) {
    const user = replaced.users.find(({ id }) => id === userId);
    if (!user) continue;
    await insertUser(tx, {
      id: userId,
      email: user.email,
      passwordHash: user.password_hash,
      displayName: user.display_name,
      prefs: DEFAULT_PREFS,
      createdAt: toInstant(now),
    });
    if ((await hasAccount(tx, user)) && !(await hasActiveMembership(tx, userId))) {
      await saveMembership(tx, { companyId, userId, role: "manager", joinedAt: toInstant(now) });
    }
  }
}
