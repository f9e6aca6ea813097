import type { CompanyId, TaskId, UserId } from "@shiftpoints/contract";
import {
  companies,
  type EventDetails,
  memberships,
  taskEvents,
  tasks,
  taskTypes,
  users,
} from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { and, desc, eq, sql } from "drizzle-orm";

import { onlyRow, type Queryable } from "../infra/database/database";
import type { LedgerTask } from "./ledger";

/** Who asks, and the id under which a task holds her tap, if it has one. */
type Sender = { userId: UserId; appliedId: string | undefined };

type Dropped = NonNullable<EventDetails["dropped"]>;

/** The task on which a claim is to stand. */
type Target = { id: TaskId; companyId: CompanyId; comesBackAs?: LedgerTask };

async function readTask(db: Queryable, id: TaskId) {
  const [found] = await db
    .select({ task: tasks, assigneeId: memberships.userId })
    .from(tasks)
    .innerJoin(memberships, eq(memberships.id, tasks.membershipId))
    .where(eq(tasks.id, id));
  return found && { ...found.task, assigneeId: found.assigneeId };
}

/**
 * The task that the routine has since made for the same work, so that it is paid once. If there is
 * none, the dropped one comes back excused, and so counts against nobody.
 */
async function readSuccessor(
  db: Queryable,
  dropped: Dropped,
  at: Instant,
  { userId, appliedId }: Sender,
): Promise<Target> {
  const { id, companyId, routineId, routineItemId, date, membershipId } = dropped;
  // Credit gives the successor the dropped task's `given_at`, and an edit takes it off its item.
  const isHers = sql`member_id in (select id from memberships where user_id = ${userId})`;
  const hasHadTap = sql`${appliedId ?? null}::text = any(applied_action_ids)`;
  const [successor] = await db
    .select({ id: tasks.id, companyId: tasks.companyId })
    .from(tasks)
    .where(sql`
      routine_id = ${routineId} and date >= ${date} and (${hasHadTap} or
        routine_item_id = ${routineItemId} and date = ${date} and (given_at >= ${at} or ${isHers}))`)
    .orderBy(
      sql`(${hasHadTap}) is true desc`,
      desc(isHers),
      desc(eq(tasks.membershipId, membershipId)),
      tasks.id,
    )
    .limit(1);
  if (successor) return successor;

  const names = await db
    .select({
      assignerName: users.displayName,
      typeName: taskTypes.name,
      typeColor: taskTypes.color,
    })
    .from(users)
    .innerJoin(taskTypes, eq(taskTypes.id, dropped.typeId))
    .where(eq(users.id, dropped.assignerId))
    .then(onlyRow);
  const excuse = { reason: null, at };
  return { id, companyId, comesBackAs: { ...dropped, ...names, claimantNames: null, excuse } };
}

/**
 * A task with its history, also one that its routine has dropped. Null unless it is of a company
 * that the user is or was in.
 */
export async function readTaskPast(db: Queryable, taskId: TaskId, sender: Sender) {
  const stored = await readTask(db, taskId);
  // Read second, so that it holds every change that the task shows.
  const events = await db
    .select({ at: taskEvents.at, kind: taskEvents.kind, details: taskEvents.details })
    .from(taskEvents)
    .where(eq(taskEvents.taskId, taskId))
    .orderBy(taskEvents.id);
  const last = events.at(-1);
  const task = last?.details.dropped ?? stored;
  if (!task) return null;

  const [member] = await db
    .select({
      isMember: memberships.active,
      zones: { timeZone: companies.timeZone, earlierZones: companies.earlierZones },
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(and(eq(memberships.companyId, task.companyId), eq(memberships.userId, sender.userId)));
  if (!member) return null;

  const target: Target = last?.details.dropped
    ? await readSuccessor(db, task, last.at, sender)
    : task;
  return { task, events, target, ...member };
}

export type TaskPast = NonNullable<Awaited<ReturnType<typeof readTaskPast>>>;
