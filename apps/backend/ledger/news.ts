import type { UserId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import {
  addDays,
  type GroupedWork,
  groupsOfWork,
  type Present,
  type Rota,
  whoIsTold,
} from "@shiftpoints/rules";
import { and, eq, inArray, ne, or, sql } from "drizzle-orm";
import { uniq } from "es-toolkit/array";

import type { Queryable } from "../infra/database/database";
import type { MemberKey } from "../lib/caller";
import { rotaBetween } from "../lib/rotaSql";
import type { Ledger, TaskChange } from "./ledger";
import { workOf } from "./ledgerScope";
import type { PushFact } from "./pushQueue";

/** A push for people whose own days need not change: for those in charge of some work, or for one person. */
export type News = Omit<PushFact, "membershipId"> & { to: GroupedWork | UserId };

/** A push, the member who must be locked while it is stored, and the groups that it is about. */
export type AddressedNews = PushFact & { userId: UserId; groupIds: readonly string[] };

export const newsOf = (ledger: Ledger, changes: TaskChange[]): News[] =>
  changes.flatMap(({ taskId, task, event }) => {
    if (!task) return [];
    if (event.kind === "flagged") return { to: workOf(ledger, task), kind: "flagged", taskId };
    const completes = event.kind === "completed" || event.kind === "credited";
    return completes && task.needsCheck
      ? { to: workOf(ledger, task), kind: "toCheck", taskId }
      : [];
  });

const groupsOfNews = ({ to }: News) => (typeof to === "string" ? [] : groupsOfWork(to));

/** The managers, the leads of the groups concerned, and whoever is named. */
function readPossibleReaders(db: Queryable, author: MemberKey, news: News[], { today }: Present) {
  const namedIds = news.flatMap(({ to }) => (typeof to === "string" ? to : []));
  const isLead = sql`lead_group_ids && ${sql.param(uniq(news.flatMap(groupsOfNews)))}::uuid[]`;
  return db
    .select({
      id: memberships.id,
      userId: memberships.userId,
      role: memberships.role,
      leadGroupIds: memberships.leadGroupIds,
      rota: sql<Rota | null>`case when ${isLead} then ${rotaBetween(addDays(today, -1), today)} end`,
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.companyId, author.companyId),
        eq(memberships.active, true),
        ne(memberships.userId, author.userId),
        or(eq(memberships.role, "manager"), isLead, inArray(memberships.userId, namedIds)),
      ),
    );
}

/** The one place that decides who is told. Its author never is, nor anyone who has gone. */
export async function addressNews(
  db: Queryable,
  author: MemberKey,
  news: News[],
  present: Present,
): Promise<AddressedNews[]> {
  if (news.length === 0) return [];
  const people = await readPossibleReaders(db, author, news, present);

  return news.flatMap((one) => {
    const { to, ...fact } = one;
    const readers =
      typeof to === "string"
        ? people.filter(({ userId }) => userId === to)
        : whoIsTold(to, people, present);
    const groupIds = groupsOfNews(one);
    return readers.map(({ id, userId }) => ({ ...fact, membershipId: id, userId, groupIds }));
  });
}
