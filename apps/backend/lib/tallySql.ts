import type { DayTally } from "@shiftpoints/rules";
import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { jsonRows } from "./sqlJson";

/** For a select from `memberships`: that member's tallies in a range of dates. */
export const talliesBetween = (from: Placeholder | SQL, to: Placeholder | SQL) =>
  jsonRows<DayTally>(sql`
    select date, tasks, completed, task_points as "taskPoints", bonus_points as "bonusPoints"
    from day_tallies where member_id = memberships.id and date between ${from} and ${to}`);
