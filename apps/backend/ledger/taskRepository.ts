import type { CompanyId, ProblemId, Task, TaskId, TaskType, UserId } from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import { compareText, type LocalDate, type Present } from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { notFound } from "../lib/apiError";
import type { ActiveMember, MemberKey } from "../lib/caller";
import { userName } from "../lib/identitySql";
import { jsonRows } from "../lib/sqlJson";
import { mayStillBeDue } from "../lib/taskSql";
import { isMember } from "./memberRepository";
import {
  filedTasks,
  isExcusedByDeparture,
  type StoredTask,
  storedTasks,
  toTasks,
} from "./taskView";

const selectTask = prepared("selectTask", (db, slot: Slot<{ id: TaskId }>) =>
  db
    .select({ tasks: filedTasks(sql`t.id = ${slot("id")}`) })
    .from(memberships)
    .where(sql`memberships.id = (select member_id from tasks where id = ${slot("id")})`),
);

/** A task that the caller may see: their own, or any of the company's for a manager. */
export async function findVisibleTask(
  db: Queryable,
  caller: ActiveMember,
  id: TaskId,
): Promise<StoredTask | null> {
  const [found] = await selectTask(db, { id });
  const task = found?.tasks[0];
  if (task?.companyId !== caller.companyId) return null;
  const isOwn = task.assigneeId === caller.userId && !task.unassigned;
  if (caller.role !== "manager" && !isOwn) return null;
  if (task.unassigned === "withdrawn" && !task.claims) return null;
  return task;
}

export async function readVisibleTask(db: Queryable, caller: ActiveMember, id: TaskId) {
  const task = await findVisibleTask(db, caller, id);
  if (!task) throw notFound("Task");
  return task;
}

/** What a manager's change may refer to, beside the ledger. */
export type Catalog = {
  companyId: CompanyId;
  manager: { userId: UserId; name: string };
  types: Omit<TaskType, "companyId">[];
  /** Those of the proposed ids that another company's tasks have. */
  foreignTaskIds: TaskId[];
  /** Those of the named problems that are this company's. */
  problemIds: ProblemId[];
};

type CatalogKey = {
  companyId: CompanyId;
  userId: UserId;
  proposedIds: TaskId[];
  problemIds: ProblemId[];
};

const selectCatalog = prepared("selectCatalog", (db, slot: Slot<CatalogKey>) =>
  db
    .select({
      manager: { userId: users.id, name: userName },
      types: jsonRows<Catalog["types"][number]>(sql`
        select id, name, color from task_types where company_id = ${slot("companyId")}`),
      foreignTaskIds: sql<TaskId[]>`to_json(array(
        select id from tasks
        where id = any(${slot("proposedIds")}::uuid[]) and company_id <> ${slot("companyId")}))`,
      problemIds: sql<ProblemId[]>`to_json(array(
        select id from problems
        where id = any(${slot("problemIds")}::uuid[]) and company_id = ${slot("companyId")}))`,
    })
    .from(users)
    .where(eq(users.id, slot("userId"))),
);

export async function readCatalog(
  db: Queryable,
  { companyId, userId }: Pick<ActiveMember, "companyId" | "userId">,
  proposedIds: TaskId[] = [],
  problemIds: ProblemId[] = [],
): Promise<Catalog> {
  const found = await selectCatalog(db, { companyId, userId, proposedIds, problemIds });
  return { companyId, ...onlyRow(found) };
}

/** A member's open and planned tasks, by date. */
export async function readOpenTasks(
  db: Queryable,
  { companyId, userId }: MemberKey,
  present: Present,
): Promise<Task[]> {
  const mayBeOpen = sql`t.completed_at is null and ${mayStillBeDue(present.today)}`;
  const [member] = await db
    .select({ tasks: storedTasks(mayBeOpen) })
    .from(memberships)
    .where(isMember(companyId, userId));
  if (!member) throw notFound("Member");
  return toTasks(member.tasks, present)
    .filter((task) => task.status === "assigned")
    .sort((a, b) => compareText(a.date, b.date));
}

/** The tasks that a member's going excused, and that nobody has taken. */
export async function readReleasedTasks(db: Queryable, { companyId, userId }: MemberKey) {
  const member = await db
    .select({ tasks: storedTasks(isExcusedByDeparture) })
    .from(memberships)
    .where(isMember(companyId, userId))
    .then(onlyRow);
  return member.tasks;
}

/** The unassigned tasks that are filed under a member, of a date and the night before it. */
export async function readUnassignedAround(
  db: Queryable,
  { companyId, userId }: MemberKey,
  date: LocalDate,
) {
  const isWanted = sql`t.unassigned is not null and t.date between ${date}::date - 1 and ${date}::date`;
  const member = await db
    .select({ tasks: filedTasks(isWanted) })
    .from(memberships)
    .where(isMember(companyId, userId))
    .then(onlyRow);
  return member.tasks;
}
