import { companies, memberships } from "@shiftpoints/infra/schema";
import {
  addDays,
  DAY_MS,
  dateAt,
  instantAt,
  type LocalDate,
  toInstant,
  WEEKLY_SUMMARY_TIME,
  weekStartOf,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { queuePushes } from "../../ledger/pushQueue";
import type { Services } from "../../lib/services";

const BATCH_SIZE = 100;

type DueWeek = { zone: string; monday: LocalDate; dueAt: number };

/** The week whose Sunday 18:00 was less than a day ago, if there is one. */
function weekDueIn(zone: string, now: number): DueWeek | null {
  const monday = weekStartOf(addDays(dateAt(now, zone), -1));
  const sunday = addDays(monday, 6);
  const dueAt = instantAt(sunday, WEEKLY_SUMMARY_TIME, zone);
  return now >= dueAt && now < dueAt + DAY_MS ? { zone, monday, dueAt } : null;
}

/**
 * Marks members as summarized, which also locks them. One who is busy waits for the next run.
 * A later week's mark was left by a clock that ran ahead, and so does not count.
 */
const claimMembers = (tx: Queryable, { zone, monday, dueAt }: DueWeek) =>
  tx
    .update(memberships)
    .set({ summarizedWeek: monday })
    .where(sql`id in (
      select m.id from memberships m join companies c on c.id = m.company_id
      where c.time_zone = ${zone} and m.active and m.joined_at <= ${toInstant(dueAt)}
        and m.summarized_week is distinct from ${monday}
      limit ${BATCH_SIZE} for no key update of m skip locked)`)
    .returning({ membershipId: memberships.id });

/** Queues each member's summary once a week, however many processes run this. */
export async function queueWeeklySummaries({ database, clock }: Services): Promise<void> {
  const now = clock();

  async function summarize(week: DueWeek): Promise<void> {
    const count = await database.transaction(async (tx) => {
      const members = await claimMembers(tx, week);
      const facts = members.map(({ membershipId }) => ({
        membershipId,
        kind: "weeklySummary" as const,
      }));
      await queuePushes(tx, facts, toInstant(now), week.monday);
      return members.length;
    });
    if (count > 0) await summarize(week);
  }

  const zones = await database.db.selectDistinct({ zone: companies.timeZone }).from(companies);
  for (const { zone } of zones) {
    const week = weekDueIn(zone, now);
    if (week) await summarize(week);
  }
}
