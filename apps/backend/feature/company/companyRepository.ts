import type { CompanyId, Role, UserId } from "@shiftpoints/contract";
import { companies, inviteCodes, memberships } from "@shiftpoints/infra/schema";
import { type Instant, toInstant } from "@shiftpoints/rules";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { membershipFields } from "../account/userRepository";

export const insertCompany = (tx: Queryable, company: typeof companies.$inferInsert) =>
  tx.insert(companies).values(company).returning().then(onlyRow);

/** Puts changes to one company's roles, types and invites in a row. */
export async function lockCompany(tx: Queryable, companyId: CompanyId) {
  await tx.select().from(companies).where(eq(companies.id, companyId)).for("no key update");
}

export async function hasActiveMembership(db: Queryable, userId: UserId): Promise<boolean> {
  const isActive = and(eq(memberships.userId, userId), eq(memberships.active, true));
  return (await db.$count(memberships, isActive)) > 0;
}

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
      set: { active: true, role: membership.role },
    })
    .returning(membershipFields)
    .then(onlyRow);

/** Gives nothing if the code is taken. */
export async function insertInvite(db: Queryable, invite: typeof inviteCodes.$inferInsert) {
  const { code, companyId, createdBy, expiresAt, uses, maxUses } = inviteCodes;
  const [inserted] = await db
    .insert(inviteCodes)
    .values(invite)
    .onConflictDoNothing()
    .returning({ code, companyId, createdBy, expiresAt, uses, maxUses });
  return inserted;
}

type Presented = { code: string; userId: UserId; now: number };

const isValidAt = (now: number) =>
  and(gt(inviteCodes.expiresAt, toInstant(now)), lt(inviteCodes.uses, inviteCodes.maxUses));

export const countValidInvites = (db: Queryable, companyId: CompanyId, now: number) =>
  db.$count(inviteCodes, and(eq(inviteCodes.companyId, companyId), isValidAt(now)));

const admits = ({ userId, now }: Presented) =>
  and(
    isValidAt(now),
    sql`not exists (
      select from memberships m
      where m.user_id = ${userId} and m.company_id = invite_codes.company_id
        and m.barred_through_invite >= invite_codes.serial
    )`,
  );

export async function findInvite(db: Queryable, presented: Presented) {
  const [invite] = await db
    .select({ company: companies, isUsable: sql<boolean>`${admits(presented)}` })
    .from(inviteCodes)
    .innerJoin(companies, eq(companies.id, inviteCodes.companyId))
    .where(eq(inviteCodes.code, presented.code));
  return invite;
}

/** False if others took its last uses in the meantime. */
export async function spendInvite(tx: Queryable, presented: Presented): Promise<boolean> {
  const spent = await tx
    .update(inviteCodes)
    .set({ uses: sql`${inviteCodes.uses} + 1` })
    .where(and(eq(inviteCodes.code, presented.code), admits(presented)))
    .returning({ code: inviteCodes.code });
  return spent.length > 0;
}
