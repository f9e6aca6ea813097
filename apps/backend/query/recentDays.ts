import { isReopenedAfterItsDate } from "@shiftpoints/infra/schema";
import { addDays, DETAIL_DAYS, LATE_ARRIVAL_DAYS, type LocalDate } from "@shiftpoints/rules";
import { type Placeholder, sql } from "drizzle-orm";

import type { Slot } from "../infra/database/database";
import { countedTasks } from "../lib/taskSql";

/** Bounds the days that an unsent completion can still change, which answers give in detail. */
export type RecentDays = { detailFrom: LocalDate; oldestDue: LocalDate };

export const recentDays = (today: LocalDate): RecentDays => ({
  detailFrom: addDays(today, -DETAIL_DAYS),
  oldestDue: addDays(today, -LATE_ARRIVAL_DAYS),
});

/** The outer member's tasks that were reopened after their date and can still be completed. */
export const reopenedTasks = (slot: Slot<RecentDays>) => sql`
  (select date, due_through, overnight, type_id, kept_deadline from ${countedTasks}
   where member_id = memberships.id and ${isReopenedAfterItsDate} and due_through >= ${slot("oldestDue")}
     and completed_at is null)`;

/** The outer member's tallies from a date on, and those of earlier days with a reopened task. */
export const detailedTallies = (slot: Slot<RecentDays>, from: Placeholder) => sql`
  (select * from day_tallies where member_id = memberships.id and date >= ${from}
   union all
   select * from day_tallies where member_id = memberships.id
     and date = any(array(select date from ${reopenedTasks(slot)} reopened where date < ${from})))`;
