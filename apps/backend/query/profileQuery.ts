import { type MembershipId, type Profile, RECENT_TASKS_SHOWN } from "@shiftpoints/contract";
import { translatorFor } from "@shiftpoints/i18n/server";
import { memberships, users } from "@shiftpoints/infra/schema";
import {
  BADGES,
  type DayTally,
  latestCompletionFirst,
  levelFor,
  type Present,
  pointsOf,
} from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";

import { userFields } from "../feature/account/userRepository";
import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { badgeFields, newBadges } from "../ledger/badgeRepository";
import { storedTasks, toTasks } from "../ledger/taskView";
import type { ActiveMember } from "../lib/caller";
import { jsonRows } from "../lib/sqlJson";
import { detailedTallies, type RecentDays, recentDays } from "./recentDays";

type Earned = Pick<DayTally, "taskPoints" | "bonusPoints">;

const selectProfile = prepared(
  "selectProfile",
  (db, slot: Slot<RecentDays & { membershipId: MembershipId }>) =>
    db
      .select({
        ...badgeFields,
        user: userFields,
        revision: memberships.revision,
        total: sql<Earned>`(
          select json_build_object(
            'taskPoints', coalesce(sum(task_points), 0), 'bonusPoints', coalesce(sum(bonus_points), 0))
          from day_tallies where member_id = memberships.id)`,
        recentTasks: storedTasks(sql`t.id = any(array(
          select task_id from point_entries where member_id = memberships.id and kind = 'task'
          order by earned_at desc, task_id limit ${sql.raw(String(RECENT_TASKS_SHOWN))}))`),
        detailedDays: jsonRows<Earned & Pick<DayTally, "date">>(sql`
          select date, task_points as "taskPoints", bonus_points as "bonusPoints"
          from ${detailedTallies(slot, slot("detailFrom"))} day order by date`),
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.id, slot("membershipId"))),
);

export async function readProfile(
  db: Queryable,
  { membershipId }: ActiveMember,
  present: Present,
): Promise<Profile> {
  const { today } = present;
  const recent = recentDays(today);
  const row = onlyRow(await selectProfile(db, { membershipId, ...recent }));
  const earned = [...row.kept, ...newBadges(row, present)];
  const t = translatorFor(row.user.language);
  const totalPoints = pointsOf(row.total);

  return {
    user: row.user,
    totalPoints,
    ...levelFor(totalPoints),
    badges: BADGES.map(({ id }) => {
      const earnedAt = earned.find((badge) => badge.badgeId === id)?.earnedAt ?? null;
      return {
        id,
        name: t(`badge.${id}.name`),
        description: t(`badge.${id}.description`),
        rule: t(`badge.${id}.rule`),
        earnedAt,
      };
    }),
    recentTasks: toTasks(row.recentTasks, present).sort(latestCompletionFirst),
    revision: row.revision,
    detailFrom: recent.detailFrom,
    dayPoints: row.detailedDays
      .map((day) => ({ date: day.date, points: pointsOf(day) }))
      .filter(({ date, points }) => points > 0 || date < recent.detailFrom),
  };
}
