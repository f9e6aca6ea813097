import type { MembershipId, UserId } from "@shiftpoints/contract";
import { memberships, passwordResets, signInLinks } from "@shiftpoints/infra/schema";
import { inArray, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";

/**
 * Someone who is no longer a manager must not get in as an employee by a link that she kept.
 * The company's members must be locked.
 */
export async function endLinksMadeBy(tx: Queryable, maker: { id: MembershipId; userId: UserId }) {
  const isColleague = sql`company_id = (select company_id from memberships where id = ${maker.id})`;

  // Only its notice says who made a reset link.
  const notice = JSON.stringify([{ makerId: maker.userId, kind: "reset" }]);
  await tx.delete(passwordResets).where(sql`user_id in (
    select users.id from memberships join users on users.id = memberships.user_id
    where ${isColleague} and link_notices @> ${notice}::jsonb)`);

  const ended = await tx
    .delete(signInLinks)
    .where(sql`user_id in (
      select user_id from memberships where ${isColleague} and link_made_by = ${maker.userId})`)
    .returning({ userId: signInLinks.userId });
  // Team would otherwise take these people to hold a code that works.
  const userIds = ended.map(({ userId }) => userId);
  await tx
    .update(memberships)
    .set({ linkMadeBy: null, linkMadeAt: null })
    .where(inArray(memberships.userId, userIds));
}
