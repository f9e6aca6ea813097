import type {
  CompanyId,
  GroupId,
  ProblemId,
  Task,
  TaskId,
  TaskType,
  UserId,
} from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import { compareText, isOnList, type LocalDate, type Present, readsWork } from "@shiftpoints/rules";
import { eq, sql } from "drizzle-orm";
import { intersection } from "es-toolkit/array";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { notFound } from "../lib/apiError";
import { areaOf, preparedForArea, wholeCompany } from "../lib/area";
import type { ActiveMember, MemberKey, ScopedAuthor } from "../lib/caller";
import { userName } from "../lib/identitySql";
import { jsonRows } from "../lib/sqlJson";
import { mayStillBeDue } from "../lib/taskSql";
import { MANAGER, type Reader } from "./flagView";
import { readListPlaces } from "./listPlaces";
import { isMember } from "./memberRepository";
import {
  asListedFor,
  filedTasks,
  isExcusedByDeparture,
  type StoredTask,
  storedTasks,
  toTasks,
} from "./taskView";

const selectTask = prepared("selectTask", (db, slot: Slot<{ id: TaskId }>) =>
  db
    .select({
      person: { userId: memberships.userId, groupIds: memberships.groupIds },
      tasks: filedTasks(sql`t.id = ${slot("id")}`),
    })
    .from(memberships)
    .where(sql`memberships.id = (select member_id from tasks where id = ${slot("id")})`),
);

/**
 * A task that the caller may see: her own, or one that she reads as a manager or a lead. In the
 * second case she is a `reader` of all its notes and answers.
 */
export async function findVisibleTask(
  db: Queryable,
  caller: ActiveMember,
  id: TaskId,
): Promise<{ task: StoredTask; reader: Reader } | null> {
  const [found] = await selectTask(db, { id });
  const task = found?.tasks[0];
  if (task?.companyId !== caller.companyId) return null;
  const person = task.unassigned ? undefined : found?.person;
  const isOverseen = readsWork(caller.scope, { groupId: task.groupId, person });
  if (!isOverseen && person?.userId !== caller.userId) return null;
  if (task.unassigned === "withdrawn" && !task.claims) return null;
  return { task, reader: isOverseen ? MANAGER : caller };
}

/** An uncompleted task of a shared list that the caller is on. */
export async function findListedTask(db: Queryable, caller: ActiveMember, id: TaskId) {
  const [found] = await selectTask(db, { id });
  const task = found?.tasks[0];
  if (task?.companyId !== caller.companyId || task.unassigned !== "anyone") return null;
  if (!isOnList(await readListPlaces(db, caller.userId, task))) return null;
  return { task: asListedFor(caller.userId, task), reader: caller };
}

export async function readVisibleTask(db: Queryable, caller: ActiveMember, id: TaskId) {
  const visible = (await findVisibleTask(db, caller, id)) ?? (await findListedTask(db, caller, id));
  if (!visible) throw notFound("Task");
  return visible;
}

/** What a manager's or a lead's change may refer to, beside the ledger. */
export type Catalog = {
  companyId: CompanyId;
  manager: { userId: UserId; name: string };
  types: Omit<TaskType, "companyId">[];
  /** The groups that she oversees, without deleted ones. */
  groupIds: GroupId[];
  /** Those of the proposed ids that no new task of hers can have. */
  takenIds: TaskId[];
  /** Those of the named problems that she oversees. */
  problems: { id: ProblemId; groupId: GroupId | null }[];
};

type CatalogKey = {
  companyId: CompanyId;
  userId: UserId;
  isLead: boolean;
  proposedIds: TaskId[];
  problemIds: ProblemId[];
};

const selectCatalog = preparedForArea("selectCatalog", (db, slot: Slot<CatalogKey>, area) => {
  const proposed = sql`any(${slot("proposedIds")}::uuid[])`;
  return db
    .select({
      manager: { userId: users.id, name: userName },
      types: jsonRows<Catalog["types"][number]>(sql`
        select id, name, color from task_types where company_id = ${slot("companyId")}`),
      groupIds: sql<GroupId[]>`to_json(array(
        select id from groups where company_id = ${slot("companyId")} and deleted_at is null))`,
      // With a deleted task's id a lead would get its history, and with a problem's its photos.
      takenIds: sql<TaskId[]>`to_json(array(
        select id from tasks where id = ${proposed} and company_id <> ${slot("companyId")}
        union select task_id from task_events where task_id = ${proposed} and ${slot("isLead")}
        union select id from problems where id = ${proposed} and ${slot("isLead")}))`,
      problems: jsonRows<Catalog["problems"][number]>(sql`
        select id, group_id as "groupId" from problems
        where id = any(${slot("problemIds")}::uuid[]) and ${area.hasProblem}`),
    })
    .from(users)
    .where(eq(users.id, slot("userId")));
});

export async function readCatalog(
  db: Queryable,
  { companyId, userId, scope }: Omit<ScopedAuthor, "zone">,
  proposedIds: TaskId[] = [],
  problemIds: ProblemId[] = [],
): Promise<Catalog> {
  const area = scope === null ? wholeCompany(companyId) : areaOf(scope);
  const isLead = area.kind === "led";
  const key = { companyId, userId, isLead, proposedIds, problemIds };
  const found = onlyRow(await selectCatalog(db, { area, ...key }));
  const groupIds = isLead ? intersection(found.groupIds, area.groupIds) : found.groupIds;
  return { companyId, ...found, groupIds };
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
