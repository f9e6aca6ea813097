import type { MembershipId } from "@shiftpoints/contract";
import { memberships, userBadges } from "@shiftpoints/infra/schema";
import {
  BADGES,
  type Badge,
  type BadgeDay,
  type BadgeFacts,
  type Instant,
  type Present,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { isoText, jsonRows } from "../lib/sqlJson";

type EarnedBadge = { badgeId: string; earnedAt: Instant };

/** A list of facts is read only while a badge that it decides is still locked. */
function anyLocked(reads: Badge["reads"]) {
  const ids = BADGES.filter((badge) => badge.reads === reads).map((badge) => badge.id);
  return sql`(
    select count(*) from user_badges where user_id = memberships.user_id and badge_id in ${ids}
  ) < ${ids.length}`;
}

/** The outer member's badges, and the evidence for those that they lack. */
export const badgeFields = {
  kept: jsonRows<EarnedBadge>(sql`
    select badge_id as "badgeId", ${isoText("earned_at")} as "earnedAt"
    from user_badges where user_id = memberships.user_id`),
  days: jsonRows<BadgeDay>(sql`
    select date, tasks, completed, ${isoText("last_completed_at")} as "lastCompletedAt"
    from day_tallies
    where member_id = memberships.id and tasks > 0 and ${anyLocked("days")} order by date`),
  credits: jsonRows<BadgeFacts["credits"][number]>(sql`
    select ${isoText("earned_at")} as "earnedAt", amount
    from point_entries where member_id = memberships.id and ${anyLocked("credits")}`),
};

type Evidence = Pick<BadgeFacts, "days" | "credits"> & { kept: EarnedBadge[] };

/** The badges that the evidence earns and that are not stored yet. */
export const newBadges = ({ kept, days, credits }: Evidence, { today, zone }: Present) =>
  BADGES.flatMap((badge): EarnedBadge[] => {
    if (kept.some(({ badgeId }) => badgeId === badge.id)) return [];
    const earnedAt = badge.earnedAt({ days, credits, today, zone });
    return earnedAt ? [{ badgeId: badge.id, earnedAt }] : [];
  });

const selectEvidence = prepared(
  "selectBadgeEvidence",
  (db, slot: Slot<{ membershipIds: MembershipId[] }>) =>
    db
      .select({ userId: memberships.userId, ...badgeFields })
      .from(memberships)
      .where(sql`memberships.id = any(${slot("membershipIds")}::uuid[])`),
);

/** Stores what these members have earned. Call before a change that could take evidence away. */
export async function keepEarnedBadges(
  db: Queryable,
  membershipIds: MembershipId[],
  present: Present,
) {
  if (membershipIds.length === 0) return;
  const members = await selectEvidence(db, { membershipIds });
  const earned = members.flatMap(({ userId, ...evidence }) =>
    newBadges(evidence, present).map((badge) => ({ userId, ...badge })),
  );
  if (earned.length > 0) await db.insert(userBadges).values(earned).onConflictDoNothing();
}
