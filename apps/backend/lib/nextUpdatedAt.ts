import { type Instant, toInstant } from "@shiftpoints/rules";

/** Always later than the last one, so that it tells any two versions of a record apart. */
export const nextUpdatedAt = (before: { updatedAt: Instant } | undefined, now: number): Instant =>
  toInstant(before ? Math.max(now, Date.parse(before.updatedAt) + 1) : now);
