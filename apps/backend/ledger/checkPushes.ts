// A manager with 120 rooms must not get 120 pushes. So a push about work to check stands also for
// the work that arrives after it, and she gets the next one once none of that waits.
import { pushes } from "@shiftpoints/infra/schema";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Queryable } from "../infra/database/database";
import { waitsForCheck } from "../lib/checkSql";
import type { AddressedNews } from "./news";
import { oldestFreshPush } from "./pushQueue";

/** What still waits of the work that the push `p` stands for. The date keeps a backlog unread. */
export const idsToCheckOfPush = sql`
  select id from tasks
  where company_id = (select company_id from memberships reader where reader.id = p.member_id)
    and (date >= p.created_at::date - 3 or id = any(p.task_ids)) and ${waitsForCheck}
    and received_at >= p.created_at and member_id <> p.member_id`;

export const isAboutChecks = ({ kind }: AddressedNews) => kind === "toCheck";

/** Leaves out a push about work to check for whoever has one that still stands. */
export async function withoutRepeatedChecks(db: Queryable, news: AddressedNews[], now: number) {
  const readerIds = new Set(news.filter(isAboutChecks).map(({ membershipId }) => membershipId));
  if (readerIds.size === 0) return news;

  const p = alias(pushes, "p");
  const standing = await db
    .select({ membershipId: p.membershipId })
    .from(p)
    .where(
      and(
        inArray(p.membershipId, [...readerIds]),
        eq(p.kind, "toCheck"),
        gt(p.createdAt, oldestFreshPush(now)),
        sql`exists (${idsToCheckOfPush})`,
      ),
    );
  const toldIds = new Set(standing.map(({ membershipId }) => membershipId));
  return news.filter((one) => !isAboutChecks(one) || !toldIds.has(one.membershipId));
}
