import type { CompanyId, Member, MembershipId, Shift, Team } from "@shiftpoints/contract";
import { memberships, users, type WeeklyShift } from "@shiftpoints/infra/schema";
import {
  addDays,
  compareText,
  completionRate,
  type DateRange,
  earlierOf,
  type LocalDate,
  weekStartOf,
} from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";

import { isMember } from "../feature/team/memberRepository";
import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { notFound } from "../lib/apiError";
import type { MemberKey } from "../lib/caller";

const membersWithWeek = (db: Queryable, slot: Slot<DateRange>) =>
  db
    .select({
      memberId: memberships.id,
      userId: memberships.userId,
      displayName: users.displayName,
      role: memberships.role,
      active: memberships.active,
      shifts: memberships.shifts,
      completed: sql<number>`week.completed`,
      counted: sql<number>`week.counted`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .crossJoinLateral(sql`(
      select coalesce(sum(completed), 0)::int as completed, coalesce(sum(tasks), 0)::int as counted
      from day_tallies
      where member_id = memberships.id and date between ${slot("from")} and ${slot("to")}
    ) week`);

const selectTeam = prepared("selectTeam", (db, slot: Slot<DateRange & { companyId: CompanyId }>) =>
  membersWithWeek(db, slot).where(eq(memberships.companyId, slot("companyId"))),
);

const selectMember = prepared("selectMember", (db, slot: Slot<DateRange & MemberKey>) =>
  membersWithWeek(db, slot).where(isMember(slot("companyId"), slot("userId"))),
);

export const toShifts = (memberId: MembershipId, key: MemberKey, shifts: WeeklyShift[]): Shift[] =>
  shifts.map(({ weekday, start, end }) => ({
    id: `${memberId}-${weekday}`,
    companyId: key.companyId,
    userId: key.userId,
    weekday,
    start,
    end,
  }));

type MemberRow = Awaited<ReturnType<typeof selectTeam>>[number];

function toMember(companyId: CompanyId, row: MemberRow): Member {
  const { userId, displayName, role, active, completed, counted } = row;
  return {
    userId,
    displayName,
    role,
    active,
    completed,
    counted,
    completionRate: completionRate(completed, counted),
    shifts: toShifts(row.memberId, { companyId, userId }, row.shifts),
  };
}

/** The days of a date's week that count by today. */
function countedDays(date: LocalDate, today: LocalDate): DateRange {
  const from = weekStartOf(date);
  return { from, to: earlierOf(addDays(from, 6), today) };
}

const byName = new Intl.Collator("en").compare;

/** Active members first, each group by name. */
export async function readTeam(
  db: Queryable,
  companyId: CompanyId,
  date: LocalDate,
  today: LocalDate,
): Promise<Team> {
  const days = countedDays(date, today);
  const rows = await selectTeam(db, { companyId, ...days });
  rows.sort(
    (a, b) =>
      Number(b.active) - Number(a.active) ||
      byName(a.displayName, b.displayName) ||
      compareText(a.userId, b.userId),
  );
  return { start: days.from, members: rows.map((row) => toMember(companyId, row)) };
}

export async function readMember(db: Queryable, key: MemberKey, today: LocalDate): Promise<Member> {
  const [row] = await selectMember(db, { ...key, ...countedDays(today, today) });
  if (!row) throw notFound("Member");
  return toMember(key.companyId, row);
}
