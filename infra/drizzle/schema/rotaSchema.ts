import type { MembershipId } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, jsonb, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { memberships } from "./companySchema";

type Hours = { start: string; end: string };
export type WeeklyShift = Hours & { weekday: number };

const membership = () =>
  uuid("member_id")
    .$type<MembershipId>()
    .notNull()
    .references(() => memberships.id);

/** A member's weekly shifts, which hold until the member's next row. */
export const shiftPatterns = pgTable(
  "shift_patterns",
  {
    membershipId: membership(),
    holdsFrom: date("holds_from").notNull(),
    shifts: jsonb("shifts").$type<WeeklyShift[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.holdsFrom] })],
);

/** A date that overrides the pattern. An absence lies over its hours, and leaves them stored. */
export const rotaDays = pgTable(
  "rota_days",
  {
    membershipId: membership(),
    date: date("date").notNull(),
    /** Empty for a day off, and null where the pattern's shifts hold. */
    shifts: jsonb("shifts").$type<Hours[]>(),
    away: boolean("away").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.date] }),
    index("rota_days_with_shift").on(table.membershipId, table.date).where(sql`shifts <> '[]'`),
    check("overrides_something", sql`away or shifts is not null`),
  ],
);
