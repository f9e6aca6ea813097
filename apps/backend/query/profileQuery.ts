import { type MembershipId, type Profile, RECENT_TASKS_SHOWN } from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import { BADGES, latestCompletionFirst, levelFor, type Present } from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";

import { userFields } from "../feature/account/userRepository";
import { awardBadges, badgeFields } from "../feature/profile/badgeRepository";
import { taskRecords, toTasks } from "../feature/task/taskView";
import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import type { ActiveMember } from "../lib/caller";
import { jsonRows } from "../lib/sqlJson";
import { detailedTallies, type RecentDays, recentDays } from "./recentDays";

const selectProfile = prepared(
  "selectProfile",
  (db, slot: Slot<RecentDays & { memberId: MembershipId }>) =>
    db
      .select({
        ...badgeFields,
        user: userFields,
        revision: memberships.revision,
        totalPoints: sql<number>`(
          select coalesce(sum(task_points + bonus_points), 0)::int
          from day_tallies where member_id = memberships.id)`,
        recentTasks: taskRecords(sql`t.id = any(array(
          select task_id from point_entries where member_id = memberships.id and kind = 'task'
          order by earned_at desc, task_id limit ${sql.raw(String(RECENT_TASKS_SHOWN))}))`),
        dayPoints: jsonRows<Profile["dayPoints"][number]>(sql`
          select date, task_points + bonus_points as points
          from ${detailedTallies(slot, slot("detailFrom"))} day
          where task_points + bonus_points > 0 or date < ${slot("detailFrom")} order by date`),
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.id, slot("memberId"))),
);

export async function readProfile(
  db: Queryable,
  { memberId, zone }: ActiveMember,
  present: Present,
): Promise<Profile> {
  const { today } = present;
  const recent = recentDays(today);
  const row = onlyRow(await selectProfile(db, { memberId, ...recent }));
  const earned = await awardBadges(db, row, { today, zone });

  return {
    user: row.user,
    totalPoints: row.totalPoints,
    ...levelFor(row.totalPoints),
    badges: BADGES.map(({ id, name, description, rule }) => {
      const earnedAt = earned.find((badge) => badge.badgeId === id)?.earnedAt ?? null;
      return { id, name, description, rule, earnedAt };
    }),
    recentTasks: toTasks(row.recentTasks, present).sort(latestCompletionFirst),
    revision: row.revision,
    detailFrom: recent.detailFrom,
    dayPoints: row.dayPoints,
  };
}
