import type { CompanyId, UserId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { and, eq, type Placeholder, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import type { MemberKey } from "../lib/caller";

export const isMember = (companyId: CompanyId | Placeholder, userId: UserId | Placeholder) =>
  and(eq(memberships.companyId, companyId), eq(memberships.userId, userId));

const selectLocked = prepared(
  "lockMembers",
  (db, slot: Slot<{ companyId: CompanyId; userIds: UserId[] }>) =>
    db
      .select({
        id: memberships.id,
        userId: memberships.userId,
        role: memberships.role,
        active: memberships.active,
        hasLeft: memberships.hasLeft,
        revision: memberships.revision,
      })
      .from(memberships)
      .where(sql`user_id = any(${slot("userIds")}::uuid[]) and company_id = ${slot("companyId")}`)
      .orderBy(memberships.id)
      .for("no key update"),
);

export type LockedMember = Awaited<ReturnType<typeof selectLocked>>[number];

/** Always in the order of their ids, so that two reassignments cannot wait for each other. */
export const lockMembers = (
  tx: Queryable,
  companyId: CompanyId,
  userIds: UserId[],
): Promise<LockedMember[]> => selectLocked(tx, { companyId, userIds });

/** For a change that can pass one member's work to any colleague. */
export async function lockAllMembers(tx: Queryable, companyId: CompanyId) {
  await tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.companyId, companyId))
    .orderBy(memberships.id)
    .for("no key update");
}

const isActiveManager = (companyId: CompanyId) =>
  sql`company_id = ${companyId} and active and role = 'manager'`;

export const countActiveManagers = (tx: Queryable, companyId: CompanyId): Promise<number> =>
  tx.$count(memberships, isActiveManager(companyId));

export const isManager = async (db: Queryable, { companyId, userId }: MemberKey) =>
  (await db.$count(memberships, sql`${isActiveManager(companyId)} and user_id = ${userId}`)) > 0;

/** With these set, the company reads the account's own name and address. */
export const NO_FORMER_IDENTITY = { formerName: null, formerEmail: null };

const IDENTITY_AT_DEPARTURE = {
  formerName: sql`(select display_name from users where users.id = memberships.user_id)`,
  formerEmail: sql`(select email from users where users.id = memberships.user_id)`,
};

/** When a member last went, if that was by her own act. */
export async function readLeftAt(db: Queryable, { companyId, userId }: MemberKey) {
  const { leftAt } = memberships;
  const found = await db.select({ leftAt }).from(memberships).where(isMember(companyId, userId));
  return onlyRow(found).leftAt;
}

export async function updateMember(
  tx: Queryable,
  before: LockedMember,
  after: LockedMember,
  now: Instant,
) {
  const departure = {
    ...IDENTITY_AT_DEPARTURE,
    endedAt: now,
    leftAt: after.hasLeft ? now : null,
    // She keeps her groups for a return, but only a manager makes her a lead again.
    leadGroupIds: [],
  };
  const isRemoved = before.active && !after.active && !after.hasLeft;
  const newestInvite = sql`(select coalesce(max(serial), 0) from invite_codes)`;
  await tx
    .update(memberships)
    .set({
      role: after.role,
      active: after.active,
      hasLeft: after.hasLeft,
      barredThroughInvite: isRemoved ? newestInvite : undefined,
      wasManager: before.role === "manager" ? true : undefined,
      ...(after.active && NO_FORMER_IDENTITY),
      ...(before.active && !after.active && departure),
    })
    .where(eq(memberships.id, before.id));
}
