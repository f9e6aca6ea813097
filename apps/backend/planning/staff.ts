import type { CompanyId, UserId } from "@shiftpoints/contract";
import { memberships, type RoutineCover, type RoutineTerms } from "@shiftpoints/infra/schema";
import {
  type DateRange,
  dateAt,
  hasShiftEnded,
  isAtWork,
  isAvailable,
  type LocalDate,
  type LocalTime,
  overrideOn,
  overseesPerson,
  type Present,
  rotaOn,
  routineSeats,
  type Seat,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { nameInCompany } from "../lib/identitySql";
import { rotaBetween } from "../lib/rotaSql";
import type { Scope } from "../lib/scope";

type StaffKey = DateRange & { companyId: CompanyId; userIds: UserId[] };

const selectStaff = prepared("selectRoutineStaff", (db, slot: Slot<StaffKey>) =>
  db
    .select({
      membershipId: memberships.id,
      userId: memberships.userId,
      displayName: nameInCompany("memberships.user_id", "memberships.company_id"),
      active: memberships.active,
      groupIds: memberships.groupIds,
      joinedAt: memberships.joinedAt,
      enteredGroupAt: memberships.enteredGroupAt,
      rota: rotaBetween(slot("from"), slot("to")),
    })
    .from(memberships)
    .where(sql`user_id = any(${slot("userIds")}::uuid[]) and company_id = ${slot("companyId")}`),
);

/** Some members, each with their rota for a range of dates. */
export type Staff = Map<UserId, Awaited<ReturnType<typeof selectStaff>>[number]>;

export async function readStaff(db: Queryable, key: StaffKey): Promise<Staff> {
  const members = await selectStaff(db, { ...key, userIds: [...new Set(key.userIds)] });
  return new Map(members.map((member) => [member.userId, member]));
}

export function isOverseen(scope: Scope, staff: Staff, userId: UserId): boolean {
  const member = staff.get(userId);
  return member !== undefined && overseesPerson(scope, member);
}

/** A manager may call in someone who has the day off, but not someone who is away. */
export function canCover(staff: Staff, { userId, date }: RoutineCover): boolean {
  const member = staff.get(userId);
  return member?.active === true && !rotaOn(date, member.rota).away;
}

export function isThere(staff: Staff, userId: UserId, date: LocalDate): boolean {
  const member = staff.get(userId);
  return member !== undefined && isAvailable(date, member);
}

export function isAway(staff: Staff, userId: UserId, date: LocalDate): boolean {
  const member = staff.get(userId);
  return member !== undefined && rotaOn(date, member.rota).away;
}

export function hasGoneHome(staff: Staff, userId: UserId, date: LocalDate, present: Present) {
  const member = staff.get(userId);
  return member !== undefined && hasShiftEnded(date, member, present);
}

/** Whether she came to the company, or into a group, on a later date. */
export function joinedAfter(staff: Staff, userId: UserId, date: LocalDate, { zone }: Present) {
  const member = staff.get(userId);
  const arrivals = [member?.joinedAt, member?.enteredGroupAt];
  return arrivals.some((at) => at && dateAt(Date.parse(at), zone) > date);
}

/** A member as she would be on a date with no absence or removal. */
function unhindered(staff: Staff, userId: UserId, date: LocalDate) {
  const member = staff.get(userId);
  if (!member) return undefined;
  const shifts = overrideOn(date, member.rota)?.shifts;
  const overrides = shifts ? [{ date, shifts, away: false }] : [];
  return { ...member, active: true, rota: { ...member.rota, overrides } };
}

export function wouldBeThere(staff: Staff, userId: UserId, date: LocalDate): boolean {
  const member = unhindered(staff, userId, date);
  return member !== undefined && isAvailable(date, member);
}

type SeatedDay = {
  date: LocalDate;
  terms: Pick<RoutineTerms, "mode" | "assigneeIds" | "overnight">;
  covers: RoutineCover[];
};

/** Who should have each copy of an item on a date. Without an item, hours make no difference. */
export function seatsOf(
  { date, terms, covers }: SeatedDay,
  item: { start: LocalTime } | undefined,
  staff: Staff,
): Seat<UserId>[] {
  const given = covers.filter((cover) => cover.date === date && canCover(staff, cover));
  return routineSeats(terms, given, {
    isAvailable: (userId) => isThere(staff, userId, date),
    isInHerHours(userId) {
      const member = unhindered(staff, userId, date);
      if (!item || !member) return false;
      const isCovered = given.some(({ forUserId }) => forUserId === userId);
      // A day off has no hours, so her cover takes her place at any time.
      if (!isAvailable(date, member)) return isCovered;
      return isAtWork({ date, start: item.start, overnight: terms.overnight }, member);
    },
  });
}
