import type { Company, CompanyId, MembershipId, Role, UserId } from "@shiftpoints/contract";
import { companies, memberships } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { and, eq } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { isManager, NO_FORMER_IDENTITY } from "../../ledger/memberRepository";
import { managerOnly } from "../../lib/apiError";
import type { MemberKey } from "../../lib/caller";
import { membershipFields } from "../account/userRepository";

export const insertCompany = (tx: Queryable, company: typeof companies.$inferInsert) =>
  tx.insert(companies).values(company).returning().then(onlyRow);

export const readCompany = (db: Queryable, companyId: CompanyId) =>
  db.select().from(companies).where(eq(companies.id, companyId)).then(onlyRow);

/** Puts changes to one company's settings, roles, groups, types and invites in a row. */
export const lockCompany = (tx: Queryable, companyId: CompanyId) =>
  tx.select().from(companies).where(eq(companies.id, companyId)).for("no key update").then(onlyRow);

/** The change that held the lock before this one may have taken the caller's role or access. */
export async function lockCompanyAsManager(tx: Queryable, caller: MemberKey) {
  await lockCompany(tx, caller.companyId);
  if (!(await isManager(tx, caller))) throw managerOnly();
}

export async function updateCompany(tx: Queryable, company: Company) {
  const { id, name, timeZone, earlierZones, keepPhotosDays } = company;
  await tx
    .update(companies)
    .set({ name, timeZone, earlierZones, keepPhotosDays })
    .where(eq(companies.id, id));
}

export async function activeMembershipIds(db: Queryable, companyId: CompanyId) {
  const isActive = and(eq(memberships.companyId, companyId), eq(memberships.active, true));
  const members = await db.select({ id: memberships.id }).from(memberships).where(isActive);
  return members.map(({ id }) => id);
}

export async function hasActiveMembership(db: Queryable, userId: UserId): Promise<boolean> {
  const isActive = and(eq(memberships.userId, userId), eq(memberships.active, true));
  return (await db.$count(memberships, isActive)) > 0;
}

export const readMembership = (db: Queryable, id: MembershipId) =>
  db.select(membershipFields).from(memberships).where(eq(memberships.id, id)).then(onlyRow);

/** Someone who comes back gets their old row, and with it their tasks and points. */
export const saveMembership = (
  tx: Queryable,
  membership: { companyId: CompanyId; userId: UserId; role: Role; joinedAt: Instant },
) =>
  tx
    .insert(memberships)
    .values(membership)
    .onConflictDoUpdate({
      target: [memberships.userId, memberships.companyId],
      set: { active: true, hasLeft: false, role: membership.role, ...NO_FORMER_IDENTITY },
    })
    .returning(membershipFields)
    .then(onlyRow);
