// A manager with 120 rooms must not get 120 pushes. So a push about work to check stands also for
// the same groups' work that arrives after it, and she gets the next one once none of that waits.
import { pushes } from "@shiftpoints/infra/schema";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { uniq, uniqBy } from "es-toolkit/array";

import type { Queryable } from "../infra/database/database";
import { groupsOfTask } from "../lib/area";
import { waitsForCheck } from "../lib/checkSql";
import type { AddressedNews } from "./news";
import { oldestFreshPush } from "./pushQueue";

const groupsOfPush = sql`
  select ${groupsOfTask("told")}
  from unnest(p.task_ids) as listed(id) left join tasks told on told.id = listed.id`;

/** What still waits of the work that the push `p` stands for. The date keeps a backlog unread. */
export const idsToCheckOfPush = sql`
  select id from tasks
  where company_id = (select company_id from memberships reader where reader.id = p.member_id)
    and (date >= p.created_at::date - 3 or id = any(p.task_ids)) and ${waitsForCheck}
    and received_at >= p.created_at and member_id <> p.member_id
    and ${groupsOfTask("tasks")} in (${groupsOfPush})`;

export const isAboutChecks = ({ kind }: AddressedNews) => kind === "toCheck";

const keyOf = ({ membershipId, groupIds }: Pick<AddressedNews, "membershipId" | "groupIds">) =>
  [membershipId, ...groupIds].join();

/** Leaves out a push about work to check for whoever has one that still stands for it. */
export async function withoutRepeatedChecks(db: Queryable, news: AddressedNews[], now: number) {
  const checks = news.filter(isAboutChecks);
  if (checks.length === 0) return news;

  const p = alias(pushes, "p");
  const readerIds = uniq(checks.map(({ membershipId }) => membershipId));
  const told = new Set<string>();
  for (const { groupIds } of uniqBy(checks, (check) => check.groupIds.join())) {
    const isOfTheseGroups = sql`${groupsOfTask("tasks")} = ${sql.param(groupIds)}::uuid[]`;
    const standing = await db
      .select({ membershipId: p.membershipId })
      .from(p)
      .where(
        and(
          inArray(p.membershipId, readerIds),
          eq(p.kind, "toCheck"),
          gt(p.createdAt, oldestFreshPush(now)),
          sql`exists (${idsToCheckOfPush} and ${isOfTheseGroups})`,
        ),
      );
    for (const { membershipId } of standing) told.add(keyOf({ membershipId, groupIds }));
  }
  return news.filter((one) => !isAboutChecks(one) || !told.has(keyOf(one)));
}
