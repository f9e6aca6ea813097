import type { CompanyId, TaskId } from "@shiftpoints/contract";
import { memberships, tasks } from "@shiftpoints/infra/schema";
import { earlierOf } from "@shiftpoints/rules";
import { and, eq, gte, inArray } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import type { LedgerExtent } from "./ledger";

/** What crediting some tasks may change: their days, their claimants' and their misses'. */
export async function readCreditExtent(
  db: Queryable,
  companyId: CompanyId,
  taskIds: TaskId[],
): Promise<LedgerExtent> {
  const claimed = await db
    .select({ claims: tasks.claims })
    .from(tasks)
    .where(and(inArray(tasks.id, taskIds), eq(tasks.companyId, companyId)));
  const days = claimed
    .flatMap(({ claims }) => claims ?? [])
    .map(({ userId, tenure }) => ({ assigneeId: userId, date: tenure.date }));
  if (days.length === 0) return { taskIds };

  // By member and date, since no index leads from a task to its misses.
  const earliest = days.map(({ date }) => date).reduce(earlierOf);
  const misses = await db
    .select({ id: tasks.id })
    .from(memberships)
    .innerJoin(tasks, and(eq(tasks.membershipId, memberships.id), gte(tasks.date, earliest)))
    .where(and(eq(memberships.companyId, companyId), inArray(tasks.handedOnAs, taskIds)));
  return { taskIds: [...taskIds, ...misses.map(({ id }) => id)], days };
}
