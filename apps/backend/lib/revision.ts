import type { Instant } from "@shiftpoints/rules";
import { type Placeholder, sql } from "drizzle-orm";

/** What to set on a membership whenever that member's days would read differently. */
export const raisedRevision = (now: Instant | Placeholder) => ({
  revision: sql`revision + 1`,
  revisedAt: sql`${now}::timestamptz`,
});
