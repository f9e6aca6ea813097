import { companies, memberships } from "@shiftpoints/infra/schema";
import { BADGES, DAY_MS, presentAt, toInstant } from "@shiftpoints/rules";
import { and, eq, gt, sql } from "drizzle-orm";

import { keepEarnedBadges } from "../../ledger/badgeRepository";
import type { Services } from "../../lib/services";

/** A perfect week is earned when it ends, which can be a week after its last change. */
const LOOK_BACK_MS = 8 * DAY_MS;

/**
 * Profile works out the badges that are not stored, from a member's whole past. Storing them keeps
 * that quick; nothing is lost if this never runs.
 */
export async function keepRecentBadges({ database: { db }, clock }: Services): Promise<void> {
  const now = clock();
  const members = await db
    .select({ id: memberships.id, zone: companies.timeZone })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(
      and(
        gt(memberships.revisedAt, toInstant(now - LOOK_BACK_MS)),
        sql`(select count(*) from user_badges where user_id = memberships.user_id) < ${BADGES.length}`,
      ),
    );
  // One at a time, so that requests get their turn on the embedded database.
  for (const { id, zone } of members) await keepEarnedBadges(db, [id], presentAt(now, zone));
}
