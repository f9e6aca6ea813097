import type { CompanyId, GroupId, UserId } from "@shiftpoints/contract";
import { companies, inviteCodes } from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";
import { and, desc, eq, gt, lt, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";

const inviteFields = {
  code: inviteCodes.code,
  companyId: inviteCodes.companyId,
  createdBy: inviteCodes.createdBy,
  expiresAt: inviteCodes.expiresAt,
  uses: inviteCodes.uses,
  maxUses: inviteCodes.maxUses,
  groupId: inviteCodes.groupId,
};

/** Gives nothing if the code is taken. */
export async function insertInvite(db: Queryable, invite: typeof inviteCodes.$inferInsert) {
  const [inserted] = await db
    .insert(inviteCodes)
    .values(invite)
    .onConflictDoNothing()
    .returning(inviteFields);
  return inserted;
}

type Presented = { code: string; userId: UserId; now: number };

const isValidAt = (now: number) =>
  and(gt(inviteCodes.expiresAt, toInstant(now)), lt(inviteCodes.uses, inviteCodes.maxUses));

export const countValidInvites = (db: Queryable, companyId: CompanyId, now: number) =>
  db.$count(inviteCodes, and(eq(inviteCodes.companyId, companyId), isValidAt(now)));

export async function findValidInvite(db: Queryable, code: string, now: number) {
  const [invite] = await db
    .select(inviteFields)
    .from(inviteCodes)
    .where(and(eq(inviteCodes.code, code), isValidAt(now)));
  return invite;
}

export async function findInvitingCompany(db: Queryable, code: string, now: number) {
  const [found] = await db
    .select({ companyName: companies.name })
    .from(inviteCodes)
    .innerJoin(companies, eq(companies.id, inviteCodes.companyId))
    .where(and(eq(inviteCodes.code, code), isValidAt(now)));
  return found;
}

export const listValidInvites = (db: Queryable, companyId: CompanyId, now: number) =>
  db
    .select(inviteFields)
    .from(inviteCodes)
    .where(and(eq(inviteCodes.companyId, companyId), isValidAt(now)))
    .orderBy(desc(inviteCodes.serial));

/** False if the company has no such code. */
export async function revokeInvite(db: Queryable, companyId: CompanyId, code: string) {
  const isNamed = and(eq(inviteCodes.companyId, companyId), eq(inviteCodes.code, code));
  return (await db.delete(inviteCodes).where(isNamed).returning()).length > 0;
}

export async function revokeAllInvites(tx: Queryable, companyId: CompanyId) {
  await tx.delete(inviteCodes).where(eq(inviteCodes.companyId, companyId));
}

/** They still let people into the company. */
export async function dropGroupOfInvites(tx: Queryable, companyId: CompanyId, groupId: GroupId) {
  await tx
    .update(inviteCodes)
    .set({ groupId: null })
    .where(and(eq(inviteCodes.companyId, companyId), eq(inviteCodes.groupId, groupId)));
}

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

/** Gives nothing if others took its last uses in the meantime. */
export async function spendInvite(tx: Queryable, presented: Presented) {
  const [spent] = await tx
    .update(inviteCodes)
    .set({ uses: sql`${inviteCodes.uses} + 1` })
    .where(and(eq(inviteCodes.code, presented.code), admits(presented)))
    .returning(inviteFields);
  return spent;
}
