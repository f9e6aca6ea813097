import type {
  CompanyId,
  GroupId,
  MembershipId,
  TaskEvent,
  TaskId,
  UserId,
} from "@shiftpoints/contract";
import { groups, memberships, taskEvents, taskTypes, users } from "@shiftpoints/infra/schema";
import { isInCharge, overseesGroup } from "@shiftpoints/rules";
import { and, desc, eq, isNull, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import type { Reader } from "../../ledger/flagView";
import type { Ledger } from "../../ledger/ledger";
import { areaOf, areaSql } from "../../lib/area";
import type { ActiveMember } from "../../lib/caller";
import { memberEmail, memberName } from "../../lib/identitySql";
import { markedName, markNamesakes } from "../../lib/nameKey";
import type { Scope } from "../../lib/scope";

type TaskKey = { companyId: CompanyId; id: TaskId };

const selectEvents = prepared("selectTaskEvents", (db, slot: Slot<TaskKey>) =>
  db
    .select()
    .from(taskEvents)
    .where(and(eq(taskEvents.taskId, slot("id")), eq(taskEvents.companyId, slot("companyId"))))
    .orderBy(taskEvents.id),
);

/** The latest event of each task, as it is stored. */
export const selectLatestEvents = prepared(
  "selectLatestEvents",
  (db, slot: Slot<{ companyId: CompanyId; ids: TaskId[] }>) =>
    db
      .selectDistinctOn([taskEvents.taskId])
      .from(taskEvents)
      .where(sql`task_id = any(${slot("ids")}::uuid[]) and company_id = ${slot("companyId")}`)
      .orderBy(taskEvents.taskId, desc(taskEvents.id)),
);

type NamesKey = { companyId: CompanyId; membershipId: MembershipId; ids: string[] };

/** Of people, of types, and of the groups that the reader oversees or is in. */
const selectNames = prepared("selectNames", (db, slot: Slot<NamesKey>) => {
  const named = sql`any(${slot("ids")}::uuid[])`;
  return db
    .select({ id: sql<string>`users.id`, name: memberName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(sql`user_id = ${named} and company_id = ${slot("companyId")}`)
    .unionAll(
      db
        .select({ id: sql<string>`id`, name: taskTypes.name })
        .from(taskTypes)
        .where(sql`id = ${named}`),
    )
    .unionAll(
      db
        .select({ id: sql<string>`id`, name: groups.name })
        .from(groups)
        .where(sql`id = ${named} and exists (
          select from memberships reader where reader.id = ${slot("membershipId")}
            and (role = 'manager' or groups.id = any(group_ids || lead_group_ids)))`),
    );
});

/** Their marks hold addresses, so they are looked for only among the people whom she oversees. */
async function readNamesakes(db: Queryable, scope: Scope) {
  if (!isInCharge(scope)) return [];
  const members = await db
    .select({ userId: users.id, displayName: memberName, email: memberEmail })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(areaSql(areaOf(scope)).hasMember, isNull(users.deletedAt)));
  return markNamesakes(members).filter(({ sharesName }) => sharesName);
}

type StoredEvent = typeof taskEvents.$inferSelect;

function idsIn({
  actorId,
  details: { assigneeId, handedOnTo, edits = {} },
}: StoredEvent): string[] {
  const edited = [edits.assigneeId, edits.typeId, edits.groupId].flatMap((edit) => [
    edit?.from,
    edit?.to,
  ]);
  return [actorId, assigneeId, handedOnTo?.assigneeId, ...edited].flatMap((id) => id ?? []);
}

async function readNames(
  db: Queryable,
  { companyId, membershipId, scope }: ActiveMember,
  events: StoredEvent[],
) {
  const ids = [...new Set(events.flatMap(idsIn))];
  const named = await selectNames(db, { companyId, membershipId, ids });
  const names = new Map(named.map((row) => [row.id, row.name]));
  for (const person of await readNamesakes(db, scope)) names.set(person.userId, markedName(person));
  return names;
}

function toEvent({ at, kind, actorId, note, details }: StoredEvent, names: Map<string, string>) {
  const nameOf = (personOrType: string) => names.get(personOrType) ?? "";
  const byName = (edit?: { from: string; to: string }) =>
    edit && { from: nameOf(edit.from), to: nameOf(edit.to) };
  const groupName = (id: GroupId | null) => id && nameOf(id);

  const {
    assigneeId,
    handedOnTo,
    edits,
    before: _before,
    deleted: _deleted,
    waitsAgain: _waits,
    claimedAt: _claimedAt,
    ...facts
  } = details;
  const actorName = actorId && nameOf(actorId);
  const event: TaskEvent = { at, kind, actorName, note, ...facts };
  if (assigneeId) event.assigneeName = nameOf(assigneeId);
  if (handedOnTo) event.handedOnTo = { name: nameOf(handedOnTo.assigneeId), date: handedOnTo.date };
  if (edits) {
    const { assigneeId: assignee, typeId: type, groupId: group, steps, ...values } = edits;
    event.changes = { assignee: byName(assignee), type: byName(type), ...values };
    if (group) event.changes.group = { from: groupName(group.from), to: groupName(group.to) };
    if (steps) event.changes.steps = { from: steps.from ?? [], to: steps.to ?? [] };
  }
  return event;
}

/** A note is by, or a reason is for, whoever had the task then. No other employee reads it. */
function withOwnNotesOnly(events: StoredEvent[], readerId: UserId): StoredEvent[] {
  let holderId: UserId | undefined;
  return events.map((event) => {
    holderId = event.details.assigneeId ?? event.details.edits?.assigneeId?.to ?? holderId;
    // A flag can come from someone who had the task earlier, and a second completion never is hers.
    const isOthers = event.kind === "flagged" || event.kind === "also_completed";
    const isForReader = holderId === readerId && !isOthers;
    return isForReader || event.actorId === readerId ? event : { ...event, note: null };
  });
}

/** Likewise for answers. A credit's are those of the person who was credited. */
function withOwnAnswersOnly(event: StoredEvent, readerId: UserId): StoredEvent {
  const { steps: _steps, results: _results, ...details } = event.details;
  const answererId = event.kind === "credited" ? details.assigneeId : event.actorId;
  return answererId === readerId ? event : { ...event, details };
}

/** Oldest first. An event stores ids, so it shows people and types by the names that they have now. */
export async function readHistory(
  db: Queryable,
  caller: ActiveMember,
  id: TaskId,
  reader: Reader,
): Promise<TaskEvent[]> {
  const { companyId, userId } = caller;
  const stored = await selectEvents(db, { companyId, id });
  const events =
    reader.role === "manager"
      ? stored
      : withOwnNotesOnly(stored, userId).map((event) => withOwnAnswersOnly(event, userId));
  const names = await readNames(db, caller, events);
  return events.map((event) => toEvent(event, names));
}

/** The latest event of each task that the caller's ledger shows, or that was deleted in her scope. */
export async function readLatestEvents(
  db: Queryable,
  caller: ActiveMember,
  ledger: Ledger,
  ids: TaskId[],
) {
  if (ids.length === 0) return undefined;
  const latest = await selectLatestEvents(db, { companyId: caller.companyId, ids });
  const events = latest.filter(
    ({ taskId, details }) =>
      ledger.tasks.has(taskId) || overseesGroup(caller.scope, details.deleted?.groupId),
  );
  const names = await readNames(db, caller, events);
  return events.map((event) => ({ taskId: event.taskId, event: toEvent(event, names) }));
}
