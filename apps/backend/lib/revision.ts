import type { CompanyId, MembershipId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { eq, inArray, type Placeholder, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";

/** What to set on a membership whenever that member's days would read differently. */
export const raisedRevision = (now: Instant | Placeholder) => ({
  revision: sql`revision + 1`,
  revisedAt: sql`${now}::timestamptz`,
});

export async function raiseRevisions(tx: Queryable, ids: MembershipId[], now: Instant) {
  await tx.update(memberships).set(raisedRevision(now)).where(inArray(memberships.id, ids));
}

/** Locks the members in the order of their ids, as every change to several of them does. */
export async function raiseAllRevisions(tx: Queryable, companyId: CompanyId, now: Instant) {
  const members = tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.companyId, companyId))
    .orderBy(memberships.id)
    .for("no key update");
  await tx.update(memberships).set(raisedRevision(now)).where(inArray(memberships.id, members));
}
