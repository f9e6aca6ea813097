import type { LocalDate, Rota, ShiftPattern } from "@shiftpoints/rules";
import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { jsonRows } from "./sqlJson";

// Parts of a select on `memberships`. Each reads that row's rota by index, and only for the dates
// asked for, so a long history costs nothing.

type DateValue = LocalDate | Placeholder | SQL;

/** The pattern that holds on a date, and all later ones. */
export const patternsFrom = (date: DateValue) =>
  jsonRows<ShiftPattern>(sql`
    select holds_from as "from", shifts from shift_patterns
    where member_id = memberships.id and holds_from >= coalesce((
      select max(holds_from) from shift_patterns
      where member_id = memberships.id and holds_from <= ${date}::date), ${date}::date)
    order by holds_from`);

const firstShiftOn = sql`least(
  (select min(holds_from) from shift_patterns where member_id = memberships.id and shifts <> '[]'),
  (select min(date) from rota_days where member_id = memberships.id and shifts <> '[]'))`;

/** `span` is a select of one row with `first_date` and `last_date`. */
const rotaWithin = (span: SQL) => sql<Rota>`(
  select json_build_object(
    'patterns', ${patternsFrom(sql`span.first_date`)},
    'firstShiftOn', ${firstShiftOn},
    'overrides', ${jsonRows(sql`
      select date, shifts, away from rota_days
      where member_id = memberships.id and date between span.first_date and span.last_date`)})
  from (${span}) span)`;

export const rotaBetween = (from: DateValue, to: DateValue) =>
  rotaWithin(sql`select ${from}::date as first_date, ${to}::date as last_date`);

/** From the first to the last of an array of dates. */
export const rotaAround = (dates: SQL) =>
  rotaWithin(sql`
    select min(listed) as first_date, max(listed) as last_date from unnest(${dates}) listed`);
