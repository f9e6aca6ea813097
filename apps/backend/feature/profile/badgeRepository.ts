import type { MembershipId, UserId } from "@shiftpoints/contract";
import { memberships, userBadges } from "@shiftpoints/infra/schema";
import {
  BADGES,
  type Badge,
  type BadgeDay,
  type BadgeFacts,
  type Instant,
} from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../../infra/database/database";
import { isoText, jsonRows } from "../../lib/sqlJson";

type EarnedBadge = { badgeId: string; earnedAt: Instant };
type Present = Pick<BadgeFacts, "today" | "zone">;

/** A list of facts is read only while a badge that it decides is still locked. */
function anyLocked(reads: Badge["reads"]) {
  const ids = BADGES.filter((badge) => badge.reads === reads).map((badge) => badge.id);
  return sql`(
    select count(*) from user_badges where user_id = memberships.user_id and badge_id in ${ids}
  ) < ${ids.length}`;
}

/** The outer member's badges, and the evidence for those that they lack. */
export const badgeFields = {
  userId: memberships.userId,
  kept: jsonRows<EarnedBadge>(sql`
    select badge_id as "badgeId", ${isoText("earned_at")} as "earnedAt"
    from user_badges where user_id = memberships.user_id`),
  days: jsonRows<BadgeDay>(sql`
    select date, tasks, completed,
      case when completed = tasks then ${isoText("last_completed_at")} end as "lastCompletedAt"
    from day_tallies where member_id = memberships.id and ${anyLocked("days")} order by date`),
  credits: jsonRows<BadgeFacts["credits"][number]>(sql`
    select ${isoText("earned_at")} as "earnedAt", amount
    from point_entries where member_id = memberships.id and ${anyLocked("credits")}`),
};

type Evidence = Pick<BadgeFacts, "days" | "credits"> & { userId: UserId; kept: EarnedBadge[] };

/** Stores the badges that the evidence newly earns, and gives all that the user has. */
export async function awardBadges(
  db: Queryable,
  { userId, kept, days, credits }: Evidence,
  { today, zone }: Present,
): Promise<EarnedBadge[]> {
  const fresh = BADGES.flatMap((badge) => {
    if (kept.some(({ badgeId }) => badgeId === badge.id)) return [];
    const earnedAt = badge.earnedAt({ days, credits, today, zone });
    return earnedAt ? [{ userId, badgeId: badge.id, earnedAt }] : [];
  });
  if (fresh.length > 0) await db.insert(userBadges).values(fresh).onConflictDoNothing();
  return [...kept, ...fresh];
}

const selectEvidence = prepared(
  "selectBadgeEvidence",
  (db, slot: Slot<{ memberId: MembershipId }>) =>
    db
      .select(badgeFields)
      .from(memberships)
      .where(eq(memberships.id, slot("memberId"))),
);

/** Call before any change that could take a badge's evidence away. */
export async function keepEarnedBadges(tx: Queryable, memberId: MembershipId, present: Present) {
  await awardBadges(tx, onlyRow(await selectEvidence(tx, { memberId })), present);
}
