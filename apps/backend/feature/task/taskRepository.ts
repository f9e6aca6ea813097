import type { Task, TaskId } from "@shiftpoints/contract";
import { memberships, pointEntries, tasks } from "@shiftpoints/infra/schema";
import type { Present } from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import { taskRecords, toTasks } from "./taskView";

/** A task's row, without the taps that only a completion writes. */
export type TaskRow = Omit<typeof tasks.$inferSelect, "appliedActionIds">;

const selectTask = prepared("selectTask", (db, slot: Slot<{ id: TaskId }>) =>
  db
    .select({ records: taskRecords(sql`t.id = ${slot("id")}`) })
    .from(memberships)
    .where(sql`memberships.id = (select member_id from tasks where id = ${slot("id")})`),
);

/** From any company: the caller checks whose it is. */
export async function findTask(
  db: Queryable,
  id: TaskId,
  present: Present,
): Promise<Task | undefined> {
  const [found] = await selectTask(db, { id });
  return found && toTasks(found.records, present)[0];
}

/**
 * Puts managers' changes to one task in a row, whether or not it exists yet. A row lock would
 * deadlock with a completion, which takes the member first and the task second.
 */
export const lockTaskId = prepared("lockTaskId", (db, slot: Slot<{ id: TaskId }>) =>
  db.select({ locked: sql`1` }).from(sql`pg_advisory_xact_lock(1, hashtext(${slot("id")}))`),
);

export const saveTask = prepared("saveTask", (db, slot: Slot<TaskRow>) => {
  const value = (name: keyof TaskRow) => sql`${slot(name)}`;
  const changeable = {
    memberId: value("memberId"),
    assignerId: value("assignerId"),
    typeId: value("typeId"),
    title: value("title"),
    description: value("description"),
    date: value("date"),
    start: value("start"),
    overnight: value("overnight"),
    durationMin: value("durationMin"),
    points: value("points"),
    note: value("note"),
    dueThrough: value("dueThrough"),
    givenAt: value("givenAt"),
    reopenedAt: value("reopenedAt"),
    completedAt: value("completedAt"),
    receivedAt: value("receivedAt"),
    updatedAt: value("updatedAt"),
  };
  return db
    .insert(tasks)
    .values({ id: value("id"), companyId: value("companyId"), ...changeable })
    .onConflictDoUpdate({ target: tasks.id, set: changeable });
});

export async function deleteTask(tx: Queryable, id: TaskId) {
  await tx.delete(tasks).where(eq(tasks.id, id));
}

export async function deleteCredit(tx: Queryable, taskId: TaskId) {
  await tx.delete(pointEntries).where(eq(pointEntries.taskId, taskId));
}
