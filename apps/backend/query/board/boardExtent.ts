import {
  addDays,
  earliestOpenDate,
  type Instant,
  instantAt,
  type LocalDate,
  laterOf,
  type Present,
  ROUTINE_DAYS_AHEAD,
  toInstant,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import type { Queryable, Slot } from "../../infra/database/database";
import type { AreaSql, ScopedArea } from "../../lib/area";

/** What one board reads. */
export type BoardExtent = {
  area: ScopedArea;
  date: LocalDate;
  dayBefore: LocalDate;
  isToday: boolean;
  /** The date whose misses are listed. */
  missedOn: LocalDate;
  /** The dates in which it looks for trouble to come. There are none on a past board. */
  aheadFrom: LocalDate;
  aheadTo: LocalDate;
  /** As `aheadFrom`, but on today's board yesterday until that night is over. */
  nightsFrom: LocalDate;
};

/** Today's board looks ahead and behind. That of another date is about that date alone. */
export function extentOf(area: ScopedArea, date: LocalDate, present: Present): BoardExtent {
  const { today } = present;
  const isToday = date === today;
  const dayBefore = addDays(date, -1);
  return {
    area,
    date,
    dayBefore,
    isToday,
    missedOn: isToday ? dayBefore : date,
    aheadFrom: laterOf(date, today),
    nightsFrom: isToday ? earliestOpenDate(true, present) : laterOf(date, today),
    aheadTo: isToday ? addDays(date, ROUTINE_DAYS_AHEAD) : date,
  };
}

/** The instants at which the board's date begins and ends. They are slow to find, and a 304 needs none. */
export type Midnights = { beginsAt: Instant; endsAt: Instant };

export function midnightsOf(date: LocalDate, zone: string): Midnights {
  const midnightOf = (day: LocalDate) => toInstant(instantAt(day, "00:00", zone));
  return { beginsAt: midnightOf(date), endsAt: midnightOf(addDays(date, 1)) };
}

/** What each part of a board's statement is built from. */
export type BoardSql<More = unknown> = { slot: Slot<BoardExtent & More>; area: AreaSql };

/** Begins a statement in which some groups' workers are found once, however many parts ask for them. */
export function withWorkers(db: Queryable, area: AreaSql) {
  const workers = db
    .$with("workers", {})
    .as(sql`select id from memberships where ${area.hasWorker}`);
  const hasWorker = sql`memberships.id = any(array(select id from workers))`;
  return { statement: db.with(workers), area: area.isOfGroups ? { ...area, hasWorker } : area };
}

export const datesAhead = ({ slot, area }: BoardSql) => ({
  area,
  from: slot("aheadFrom"),
  nightsFrom: slot("nightsFrom"),
  to: slot("aheadTo"),
});

/** Follows a column: the board's date, or the day before. */
export const onBothDays = ({ slot }: BoardSql) =>
  sql`between ${slot("dayBefore")}::date and ${slot("date")}::date`;
