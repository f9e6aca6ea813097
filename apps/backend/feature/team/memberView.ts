import type { CompanyId, Member, MembershipId, Shift, Team, UserId } from "@shiftpoints/contract";
import { memberships, users, type WeeklyShift } from "@shiftpoints/infra/schema";
import {
  addDays,
  countInTime,
  countPlannedTonight,
  type DateRange,
  daysWithin,
  isOnTrack,
  type LocalDate,
  overseesGroup,
  type Present,
  patternOn,
  poolDays,
  weekStartOf,
} from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";
import { omit } from "es-toolkit/object";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import { notFound } from "../../lib/apiError";
import { preparedForArea, type ScopedArea } from "../../lib/area";
import type { MemberKey } from "../../lib/caller";
import { memberEmail, memberName, memberPhotoUrl, nameInCompany } from "../../lib/identitySql";
import { byName, markNamesakes } from "../../lib/nameKey";
import { patternsFrom } from "../../lib/rotaSql";
import type { Scope } from "../../lib/scope";
import { talliesBetween, unfinishedAround } from "../../lib/taskSql";
import { canGetLink } from "../account/managedAccounts";

/** The week whose rate is asked for, and the date whose shifts are. */
type Dates = DateRange & { today: LocalDate };

const membersWithWeek = (db: Queryable, slot: Slot<Dates>) =>
  db
    .select({
      membershipId: memberships.id,
      userId: memberships.userId,
      displayName: memberName,
      email: memberEmail,
      photoUrl: memberPhotoUrl,
      role: memberships.role,
      active: memberships.active,
      groupIds: memberships.groupIds,
      leadGroupIds: memberships.leadGroupIds,
      hasLeft: memberships.hasLeft,
      language: users.language,
      canGetLink,
      awaitsSignIn: memberships.awaitsSignIn,
      lacksCredentials: sql<boolean>`users.email is null or users.password_hash is null`,
      linkMadeBy: nameInCompany("memberships.link_made_by", "memberships.company_id"),
      linkMadeAt: memberships.linkMadeAt,
      patterns: patternsFrom(slot("today")),
      days: talliesBetween(slot("from"), slot("to")),
      unfinished: unfinishedAround(slot("today")),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId));

const selectTeam = preparedForArea("selectTeam", (db, slot: Slot<Dates>, area) =>
  membersWithWeek(db, slot).where(area.hasMember),
);

const selectMembers = prepared(
  "selectNamedMembers",
  (db, slot: Slot<Dates & { companyId: CompanyId; userIds: UserId[] }>) =>
    membersWithWeek(db, slot).where(
      sql`memberships.company_id = ${slot("companyId")} and users.id = any(${slot("userIds")}::uuid[])`,
    ),
);

export const toShifts = (
  membershipId: MembershipId,
  key: MemberKey,
  shifts: WeeklyShift[],
): Shift[] =>
  shifts.map(({ weekday, start, end }, place) => ({
    // A weekday's first shift keeps its id when its hours change.
    id: `${membershipId}-${weekday}${shifts[place - 1]?.weekday === weekday ? `-${start}` : ""}`,
    companyId: key.companyId,
    userId: key.userId,
    weekday,
    start,
    end,
  }));

type MemberRow = Awaited<ReturnType<typeof selectTeam>>[number];

function toMember(companyId: CompanyId, row: MemberRow, week: DateRange, present: Present): Member {
  const { today } = present;
  const { userId, displayName, email, photoUrl, role, active } = row;
  const unfinished = daysWithin(row.unfinished, week);
  const planned = countPlannedTonight(unfinished, present);
  const { completed, counted, completionRate } = poolDays(row.days, today, planned);
  const laterPatterns = row.patterns.filter((pattern) => pattern.from > today);
  return {
    userId,
    displayName,
    email,
    photoUrl,
    role,
    active,
    groupIds: row.groupIds,
    leadGroupIds: row.leadGroupIds,
    hasLeft: row.hasLeft,
    language: active ? row.language : undefined,
    canGetLink: row.canGetLink,
    awaitsSignIn: row.awaitsSignIn,
    lacksCredentials: active ? row.lacksCredentials : undefined,
    lastSignInLink: row.linkMadeAt ? { madeBy: row.linkMadeBy, at: row.linkMadeAt } : undefined,
    completed,
    counted,
    completionRate,
    onTrack: isOnTrack({ completed, counted }, countInTime(unfinished, present)),
    shifts: toShifts(row.membershipId, { companyId, userId }, patternOn(today, row.patterns)),
    laterPatterns: laterPatterns.length > 0 ? laterPatterns : undefined,
  };
}

function weekOf(date: LocalDate): DateRange {
  const from = weekStartOf(date);
  return { from, to: addDays(from, 6) };
}

/** A lead learns of no other group, and sign-in links are the managers' matter. */
function asSeenBy(scope: Scope, member: Member): Member {
  if (scope.role === "manager") return member;
  return {
    ...omit(member, ["canGetLink", "lacksCredentials", "lastSignInLink"]),
    groupIds: member.groupIds.filter((id) => overseesGroup(scope, id)),
    leadGroupIds: member.leadGroupIds.filter((id) => overseesGroup(scope, id)),
  };
}

/** The active members by name, and then the former ones. */
export async function readTeam(
  db: Queryable,
  area: ScopedArea,
  date: LocalDate,
  present: Present,
): Promise<Team> {
  const days = weekOf(date);
  const rows = await selectTeam(db, { area, today: present.today, ...days });
  rows.sort((a, b) => Number(b.active) - Number(a.active) || byName(a, b));
  const members = rows.map((row) =>
    asSeenBy(area.scope, toMember(area.companyId, row, days, present)),
  );
  return { start: days.from, members: markNamesakes(members) };
}

/** In the order of `userIds`. */
export async function readMembers(
  db: Queryable,
  companyId: CompanyId,
  userIds: UserId[],
  present: Present,
): Promise<Member[]> {
  const { today } = present;
  const week = weekOf(today);
  const rows = await selectMembers(db, { companyId, userIds, today, ...week });
  rows.sort((a, b) => userIds.indexOf(a.userId) - userIds.indexOf(b.userId));
  return rows.map((row) => toMember(companyId, row, week, present));
}

export async function readMember(db: Queryable, key: MemberKey, present: Present): Promise<Member> {
  const [member] = await readMembers(db, key.companyId, [key.userId], present);
  if (!member) throw notFound("Member");
  return member;
}
