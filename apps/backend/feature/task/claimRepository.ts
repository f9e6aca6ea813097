import type { CompanyId, TaskId, UserId } from "@shiftpoints/contract";
import { companies, memberships, taskEvents, tasks } from "@shiftpoints/infra/schema";
import { earlierOf } from "@shiftpoints/rules";
import { and, eq, gte, inArray } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Queryable } from "../../infra/database/database";
import type { LedgerScope } from "./ledger";

const holder = alias(memberships, "holder");

/** A task with its history, if it is of a company that the user is or was in. */
export async function readTaskWithPast(db: Queryable, taskId: TaskId, userId: UserId) {
  const [found] = await db
    .select({
      task: tasks,
      assigneeId: holder.userId,
      isMember: memberships.active,
      zone: companies.timeZone,
    })
    .from(tasks)
    .innerJoin(holder, eq(holder.id, tasks.membershipId))
    .innerJoin(companies, eq(companies.id, tasks.companyId))
    .innerJoin(memberships, eq(memberships.companyId, tasks.companyId))
    .where(and(eq(tasks.id, taskId), eq(memberships.userId, userId)));
  if (!found) return null;

  // Read second, so that it holds every change that the task shows.
  const events = await db
    .select({ at: taskEvents.at, kind: taskEvents.kind, details: taskEvents.details })
    .from(taskEvents)
    .where(eq(taskEvents.taskId, taskId))
    .orderBy(taskEvents.id);
  const { task, assigneeId, isMember, zone } = found;
  return { task: { ...task, assigneeId }, events, isMember, zone };
}

/** What crediting some tasks may change: their days, their claimants' and their misses'. */
export async function readCreditScope(
  db: Queryable,
  companyId: CompanyId,
  taskIds: TaskId[],
): Promise<LedgerScope> {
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
