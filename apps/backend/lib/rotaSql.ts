import type { LocalDate, Rota, RotaHours, ShiftPattern } from "@shiftpoints/rules";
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

const patternsAndOverrides = (from: DateValue, to: DateValue) => sql`
  'patterns', ${patternsFrom(from)},
  'overrides', ${jsonRows(sql`
    select date, shifts, away from rota_days
    where member_id = memberships.id and date between ${from}::date and ${to}::date`)}`;

export const rotaBetween = (from: DateValue, to: DateValue) =>
  sql<Rota>`json_build_object(${patternsAndOverrides(from, to)}, 'firstShiftOn', ${firstShiftOn})`;

/** From the first to the last of an array of dates. */
export const rotaAround = (dates: SQL) => sql<RotaHours>`(
  select json_build_object(${patternsAndOverrides(sql`span.first_date`, sql`span.last_date`)})
  from (select min(listed) as first_date, max(listed) as last_date from unnest(${dates}) listed) span)`;
