import { type Task, type TaskId, workOfTask } from "@shiftpoints/contract";
import { companies } from "@shiftpoints/infra/schema";
import { checkerIdsOf, isOwnWork, mayCheck } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { peopleInCharge } from "../../lib/checkSql";
import type { Scope } from "../../lib/scope";

/** Of the work to check on her board, what she may not check. Nearly always it reads nothing. */
export async function readLeftToOthers(
  db: Queryable,
  scope: Scope,
  toCheck: Task[],
): Promise<TaskId[]> {
  const own = toCheck.filter((task) => isOwnWork(scope, workOfTask(task)));
  if (own.length === 0) return [];

  const { companyId, userId } = scope;
  const { inCharge } = await db
    .select({ inCharge: peopleInCharge(companyId) })
    .from(companies)
    .where(eq(companies.id, companyId))
    .then(onlyRow);
  const herGroupIds = inCharge.find((person) => person.userId === userId)?.groupIds;
  return own
    .filter(
      (task) => !mayCheck(userId, task, checkerIdsOf(workOfTask(task, herGroupIds), inCharge)),
    )
    .map(({ id }) => id);
}
