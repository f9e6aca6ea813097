import { isCounted } from "@shiftpoints/infra/schema";
import type { DayTally, TaskWithEnd } from "@shiftpoints/rules";
import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { isoText, jsonRows } from "./sqlJson";

/** For a select from `memberships`: that member's tallies in a range of dates. */
export const talliesBetween = (from: Placeholder | SQL, to: Placeholder | SQL) =>
  jsonRows<DayTally>(sql`
    select date, tasks, completed, task_points as "taskPoints", bonus_points as "bonusPoints"
    from day_tallies where member_id = memberships.id and date between ${from} and ${to}`);

/**
 * Likewise, the uncompleted tasks of today and the day before. Tallies cannot tell which of those
 * are still planned for tonight, or late.
 */
export const unfinishedAround = (today: Placeholder | SQL) =>
  jsonRows<TaskWithEnd>(sql`
    select date, due_through as "dueThrough", overnight, start, duration_min as "durationMin",
      ${isoText("kept_deadline")} as "keptDeadline", completed_at as "completedAt"
    from tasks
    where member_id = memberships.id and date between ${today}::date - 1 and ${today}::date
      and completed_at is null and ${isCounted}
    order by 1, 2, 3, 4, 5`);
