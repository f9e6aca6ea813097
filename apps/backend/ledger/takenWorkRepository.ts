import { takenWork } from "@shiftpoints/infra/schema";
import { addDays, dateAt, LATE_ARRIVAL_DAYS } from "@shiftpoints/rules";
import { lt, type SQL, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import { isoText, jsonRows } from "../lib/sqlJson";
import type { LedgerMember } from "./ledger";

/** What has left the outer `memberships` row's days on some dates. */
export const takenWorkOn = (dates: SQL) =>
  jsonRows<LedgerMember["takenWork"][number]>(sql`
    select date, task_id as "taskId", ${isoText("taken_at")} as "takenAt", bonus_terms as "bonusTerms"
    from taken_work where member_id = memberships.id and date = any(${dates})`);

/** Only Credit returns work to a past day. This leaves it time to arrive, and a manager as long again. */
export async function deleteOldTakenWork(db: Queryable, now: number) {
  const past = addDays(dateAt(now, "UTC"), -2 * LATE_ARRIVAL_DAYS);
  await db.delete(takenWork).where(lt(takenWork.date, past));
}
