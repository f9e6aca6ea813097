import type { MembershipId, UserId } from "@shiftpoints/contract";
import { memberships, rotaDays, shiftPatterns, users } from "@shiftpoints/infra/schema";
import type { DayOverride, LocalDate, Rota, ShiftPattern } from "@shiftpoints/rules";
import { and, eq, gt, inArray, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { areaOf, areaSql } from "../../lib/area";
import { memberName } from "../../lib/identitySql";
import { rotaBetween } from "../../lib/rotaSql";
import type { Scope } from "../../lib/scope";
import { insertRows } from "../../lib/sqlRows";

export type RotaHolder = {
  id: MembershipId;
  userId: UserId;
  displayName: string;
  active: boolean;
  rota: Rota;
};

/** Those of these members whom the caller oversees, each with the whole of their rota from a date on. */
export async function readRotas(
  tx: Queryable,
  scope: Scope,
  userIds: UserId[],
  from: LocalDate,
): Promise<Map<UserId, RotaHolder>> {
  const rows = await tx
    .select({
      id: memberships.id,
      userId: memberships.userId,
      displayName: memberName,
      active: memberships.active,
      rota: rotaBetween(from, sql`'infinity'`),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(areaSql(areaOf(scope)).hasMember, inArray(memberships.userId, userIds)));
  return new Map(rows.map((row) => [row.userId, row]));
}

export async function savePattern(
  tx: Queryable,
  membershipId: MembershipId,
  { from, shifts }: ShiftPattern,
) {
  await tx
    .insert(shiftPatterns)
    .values({ membershipId, holdsFrom: from, shifts })
    .onConflictDoUpdate({
      target: [shiftPatterns.membershipId, shiftPatterns.holdsFrom],
      set: { shifts },
    });
}

export async function deletePatternsAfter(tx: Queryable, id: MembershipId, date: LocalDate) {
  await tx
    .delete(shiftPatterns)
    .where(and(eq(shiftPatterns.membershipId, id), gt(shiftPatterns.holdsFrom, date)));
}

type DayToSave = { member: RotaHolder; date: LocalDate; override: DayOverride | null };

export async function saveOverrides(tx: Queryable, days: readonly DayToSave[]) {
  const keys = days.map(({ member, date }) => ({ id: member.id, date }));
  await tx.delete(rotaDays).where(sql`(member_id, date) in (
    select * from jsonb_to_recordset(${JSON.stringify(keys)}::jsonb) as day(id uuid, date date))`);

  const rows = days.flatMap(({ member, date, override }) =>
    override ? { membershipId: member.id, date, ...override } : [],
  );
  await tx.execute(insertRows(rotaDays, sql`${JSON.stringify(rows)}`, sql`true`));
}
