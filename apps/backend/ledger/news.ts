import type { UserId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import { and, eq, inArray, ne, or } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import type { MemberKey } from "../lib/caller";
import type { TaskChange } from "./ledger";
import type { PushFact } from "./pushQueue";

/** A push for people whose own days need not change: for those in charge, or for one person. */
export type News = Omit<PushFact, "membershipId"> & { to: "managers" | UserId };

/** A push, and the member who must be locked while it is stored. */
export type AddressedNews = PushFact & { userId: UserId };

export const newsOf = (changes: TaskChange[]): News[] =>
  changes.flatMap(({ taskId, task, event }) => {
    if (event.kind === "flagged") return { to: "managers", kind: "flagged", taskId };
    const completes = event.kind === "completed" || event.kind === "credited";
    return completes && task?.needsCheck ? { to: "managers", kind: "toCheck", taskId } : [];
  });

/** The one place that decides who is told. Its author never is, nor anyone who has gone. */
export async function addressNews(
  db: Queryable,
  author: MemberKey,
  news: News[],
): Promise<AddressedNews[]> {
  if (news.length === 0) return [];
  const namedIds = news.flatMap(({ to }) => (to === "managers" ? [] : to));
  const readers = await db
    .select({ id: memberships.id, userId: memberships.userId, role: memberships.role })
    .from(memberships)
    .where(
      and(
        eq(memberships.companyId, author.companyId),
        eq(memberships.active, true),
        ne(memberships.userId, author.userId),
        or(eq(memberships.role, "manager"), inArray(memberships.userId, namedIds)),
      ),
    );

  return news.flatMap(({ to, ...fact }) =>
    readers
      .filter(({ role, userId }) => (to === "managers" ? role === "manager" : userId === to))
      .map(({ id, userId }) => ({ ...fact, membershipId: id, userId })),
  );
}
