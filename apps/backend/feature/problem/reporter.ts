import { type CompanyId, type GroupId, LIMITS, type UserId } from "@shiftpoints/contract";
import { companies, memberships } from "@shiftpoints/infra/schema";
import {
  DAY_MS,
  type Instant,
  LATE_ARRIVAL_DAYS,
  overseesGroup,
  toInstant,
} from "@shiftpoints/rules";
import { and, desc, eq, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { MINUTES_A_DAY, rateLimit } from "../../lib/rateLimit";
import { findGroup } from "../group/groupRepository";

/** Her membership of a company. Without one named: her present one, or else her last. */
export async function readReporter(db: Queryable, userId: UserId, companyId?: CompanyId) {
  const [reporter] = await db
    .select({
      userId: memberships.userId,
      companyId: memberships.companyId,
      zone: companies.timeZone,
      active: memberships.active,
      role: memberships.role,
      groupIds: memberships.groupIds,
      leadGroupIds: memberships.leadGroupIds,
      joinedAt: memberships.joinedAt,
      endedAt: memberships.endedAt,
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(and(eq(memberships.userId, userId), companyId && eq(memberships.companyId, companyId)))
    .orderBy(desc(memberships.active), sql`ended_at desc nulls last`)
    .limit(1);
  return reporter;
}

export type Reporter = NonNullable<Awaited<ReturnType<typeof readReporter>>>;

/** A live group that she is in or oversees. Any other is passed over, since a report may be old. */
export async function mayReportFor(db: Queryable, reporter: Reporter, groupId: GroupId) {
  if (!reporter.groupIds.includes(groupId) && !overseesGroup(reporter, groupId)) return false;
  return (await findGroup(db, reporter.companyId, groupId)) !== undefined;
}

/**
 * When a problem counts as reported: at the time that she gives, or now if that cannot be true.
 * Null if she has gone, unless she made it as a member and it comes as soon as work must.
 */
export function timeOfReport(
  { active, joinedAt, endedAt }: Reporter,
  claimed: string | null | undefined,
  now: number,
): Instant | null {
  const at = claimed ? Date.parse(claimed) : null;
  const canBeTrue = at !== null && at >= Date.parse(joinedAt) && at <= now;
  if (active) return toInstant(canBeTrue ? at : now);

  if (!canBeTrue || !endedAt || at > Date.parse(endedAt)) return null;
  return now <= Date.parse(endedAt) + LATE_ARRIVAL_DAYS * DAY_MS ? toInstant(at) : null;
}

export const NEW_PROBLEMS = rateLimit({
  what: "problems",
  most: LIMITS.problemsPerHour,
  minutes: 60,
});

/** She can give any time, so without this she could go on writing to managers who removed her. */
const AFTER_GOING = rateLimit({
  what: "problems",
  most: LIMITS.problemsAfterGoing,
  minutes: LATE_ARRIVAL_DAYS * MINUTES_A_DAY,
});

/** Counts a new problem. A member is told to wait, and a former member's last is simply her last. */
export async function admitNewProblem(tx: Queryable, reporter: Reporter, now: number) {
  const { userId, endedAt } = reporter;
  if (!reporter.active) return AFTER_GOING.tryOnce(tx, `${userId} went ${endedAt}`, now);
  await NEW_PROBLEMS.spend(tx, userId, now);
  return true;
}
