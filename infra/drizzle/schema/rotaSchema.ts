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

/** A date that overrides the pattern. With no shift, the member is off or away. */
export const rotaDays = pgTable(
  "rota_days",
  {
    membershipId: membership(),
    date: date("date").notNull(),
    shift: jsonb("shift").$type<Hours>(),
    away: boolean("away").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.date] }),
    index("rota_days_with_shift").on(table.membershipId).where(sql`shift is not null`),
    check("away_has_no_shift", sql`not away or shift is null`),
  ],
);
