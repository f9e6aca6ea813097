import type { TaskId, UserId } from "@shiftpoints/contract";
import { companies, memberships, taskEvents, tasks } from "@shiftpoints/infra/schema";
import { and, eq } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";

export async function readTask(db: Queryable, id: TaskId) {
  const [found] = await db
    .select({ task: tasks, assigneeId: memberships.userId })
    .from(tasks)
    .innerJoin(memberships, eq(memberships.id, tasks.membershipId))
    .where(eq(tasks.id, id));
  return found && { ...found.task, assigneeId: found.assigneeId };
}

/** A task with its history. Null unless it is of a company that the user is or was in. */
export async function readTaskPast(db: Queryable, taskId: TaskId, userId: UserId) {
  const task = await readTask(db, taskId);
  if (!task) return null;
  // Read second, so that it holds every change that the task shows.
  const events = await db
    .select({ at: taskEvents.at, kind: taskEvents.kind, details: taskEvents.details })
    .from(taskEvents)
    .where(eq(taskEvents.taskId, taskId))
    .orderBy(taskEvents.id);

  const [member] = await db
    .select({
      isMember: memberships.active,
      zones: { timeZone: companies.timeZone, earlierZones: companies.earlierZones },
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(and(eq(memberships.companyId, task.companyId), eq(memberships.userId, userId)));
  return member ? { task, events, ...member } : null;
}

export type TaskPast = NonNullable<Awaited<ReturnType<typeof readTaskPast>>>;
