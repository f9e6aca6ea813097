import type { CompanyId, GroupId, RoutineId, UserId } from "@shiftpoints/contract";
import {
  companies,
  groups,
  isUnaligned,
  memberships,
  routineExceptions,
  routineProblems,
  routines,
} from "@shiftpoints/infra/schema";
import {
  addDays,
  dateAt,
  HOUR_MS,
  type Instant,
  type LocalDate,
  toInstant,
} from "@shiftpoints/rules";
import { and, eq, inArray, lt, type SQL, sql } from "drizzle-orm";
import { uniq } from "es-toolkit/array";
import { omit } from "es-toolkit/object";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { storedTasksWithIds } from "../ledger/taskView";
import { allTasks, countedAndExcusedTasks, sharedTasks, uncoveredTasks } from "../lib/taskSql";
import { followsGroup } from "./routineList";
import type { StoredRoutine } from "./routineVersions";

const selectGroupPeople = prepared(
  "selectGroupPeople",
  (db, slot: Slot<{ companyId: CompanyId; groupIds: GroupId[] }>) =>
    db
      .select({
        id: groups.id,
        userIds: sql<UserId[]>`to_json(array(
          select user_id from memberships where group_ids @> array[groups.id] and active
          order by joined_at, user_id))`,
      })
      .from(groups)
      .where(sql`id = any(${slot("groupIds")}::uuid[]) and company_id = ${slot("companyId")}`),
);

/** Each group's present people, the longest in the company first. */
export async function readGroupPeople(db: Queryable, companyId: CompanyId, groupIds: GroupId[]) {
  const found = groupIds.length > 0 ? await selectGroupPeople(db, { companyId, groupIds }) : [];
  return new Map<GroupId | null, UserId[]>(found.map(({ id, userIds }) => [id, userIds]));
}

export async function readRoutines(
  db: Queryable,
  companyId: CompanyId,
  condition?: SQL,
): Promise<StoredRoutine[]> {
  const rows = await db
    .select()
    .from(routines)
    .where(and(eq(routines.companyId, companyId), condition))
    .orderBy(sql`lower(name)`, routines.id);
  const following = rows.filter(({ versions }) =>
    versions.some(({ terms }) => followsGroup(terms)),
  );
  const groupIds = uniq(following.flatMap(({ groupId }) => groupId ?? []));
  const people = await readGroupPeople(db, companyId, groupIds);
  return rows.map((row) => ({ ...row, groupPeople: people.get(row.groupId) ?? [] }));
}

export async function findRoutine(db: Queryable, companyId: CompanyId, id: RoutineId) {
  const [routine] = await readRoutines(db, companyId, eq(routines.id, id));
  return routine;
}

export const readRoutinesWithIds = (db: Queryable, companyId: CompanyId, ids: RoutineId[]) =>
  readRoutines(db, companyId, inArray(routines.id, ids));

export const readRoutinesOfGroup = (db: Queryable, companyId: CompanyId, groupId: GroupId) =>
  readRoutines(db, companyId, eq(routines.groupId, groupId));

const namesAnyOf = (userIds: UserId[]) => sql`
  jsonb_path_query_array(versions, '$[*].terms.assigneeIds[*]')
    || jsonb_path_query_array(versions, '$[*].terms.standInId')
    || jsonb_path_query_array(covers, '$[*].userId') ?| ${sql.param(userIds)}::text[]`;

const namesNobody = sql`jsonb_path_exists(versions, '$[*].terms ? (@.assigneeIds.size() == 0)')`;

/** The routines that name any of these members, or take their people from a group of theirs. */
export function readRoutinesOf(db: Queryable, companyId: CompanyId, userIds: UserId[]) {
  const isOfTheirGroups = sql`group_id in (
    select unnest(group_ids) from memberships
    where user_id = any(${sql.param(userIds)}::uuid[]) and company_id = ${companyId})`;
  return readRoutines(
    db,
    companyId,
    sql`(${namesAnyOf(userIds)} or ${isOfTheirGroups} and ${namesNobody})`,
  );
}

/** The routines whose tasks depend on whether these members are in these groups. */
export const readRoutinesThatFollow = (
  db: Queryable,
  companyId: CompanyId,
  { groupIds, userIds }: { groupIds: GroupId[]; userIds: UserId[] },
) =>
  readRoutines(
    db,
    companyId,
    sql`(group_id = any(${sql.param(groupIds)}::uuid[]) and ${namesNobody}
      or group_id is null and ${namesAnyOf(userIds)})`,
  );

export const countRoutines = (db: Queryable, companyId: CompanyId): Promise<number> =>
  db.$count(routines, eq(routines.companyId, companyId));

/** How much there is to read of a company's routines. */
export async function countRoutineBytes(db: Queryable, companyId: CompanyId): Promise<number> {
  const bytes = sql`coalesce(sum(octet_length(versions::text) + octet_length(covers::text)), 0)`;
  const sums = await db
    .select({ bytes: bytes.mapWith(Number) })
    .from(routines)
    .where(eq(routines.companyId, companyId));
  return onlyRow(sums).bytes;
}

/** False if the id is taken. */
export async function insertRoutine(tx: Queryable, routine: StoredRoutine): Promise<boolean> {
  const { id } = routines;
  const inserted = await tx
    .insert(routines)
    .values(omit(routine, ["groupPeople"]))
    .onConflictDoNothing()
    .returning({ id });
  return inserted.length > 0;
}

export async function updateRoutines(
  tx: Queryable,
  ids: RoutineId[],
  set: Partial<typeof routines.$inferSelect>,
) {
  await tx.update(routines).set(set).where(inArray(routines.id, ids));
}

export async function deleteRoutine(tx: Queryable, id: RoutineId) {
  await tx.delete(routines).where(eq(routines.id, id));
}

export async function deleteRoutineIfAligned(tx: Queryable, id: RoutineId) {
  await tx.delete(routines).where(sql`id = ${id} and not ${isUnaligned}`);
}

export type RoutineDates = { routineIds: RoutineId[]; dates: LocalDate[] };

export async function addUnalignedDates(tx: Queryable, { routineIds, dates }: RoutineDates) {
  const unalignedDates = sql`(
    select jsonb_agg(distinct date order by date)
    from jsonb_array_elements(unaligned_dates || ${JSON.stringify(dates)}::jsonb) date)`;
  await tx.update(routines).set({ unalignedDates }).where(inArray(routines.id, routineIds));
}

export async function removeUnalignedDates(tx: Queryable, { routineIds, dates }: RoutineDates) {
  const unalignedDates = sql`unaligned_dates - ${sql.param(dates)}::text[]`;
  await tx.update(routines).set({ unalignedDates }).where(inArray(routines.id, routineIds));
}

export const readUnalignedRoutines = (db: Queryable, companyId: CompanyId) =>
  readRoutines(db, companyId, isUnaligned);

export const readUnalignedCompanies = (db: Queryable) =>
  db.selectDistinct({ companyId: routines.companyId }).from(routines).where(isUnaligned);

const isOfRoutineDates = (slot: Slot<RoutineDates>) => sql`
  routine_id = any(${slot("routineIds")}::uuid[]) and date = any(${slot("dates")}::date[])`;

const selectFollowing = prepared("selectRoutineTasks", (db, slot: Slot<RoutineDates>) =>
  db
    .select({
      tasks: storedTasksWithIds(sql`
        select id from ${allTasks} where ${isOfRoutineDates(slot)} and routine_item_id is not null`),
    })
    .from(sql`(select) once`),
);

/** The tasks that still follow one of these routines' items, unassigned ones too. */
export const readRoutineTasks = async (db: Queryable, key: RoutineDates) =>
  onlyRow(await selectFollowing(db, key)).tasks;

/** Counts no further than it must. */
export async function hasMoreTasksThan(db: Queryable, key: RoutineDates, most: number) {
  return (await selectTaskAfter(db, { ...key, most })).length > 0;
}

const selectTaskAfter = prepared(
  "selectRoutineTaskAfter",
  (db, slot: Slot<RoutineDates & { most: number }>) =>
    db.select({ found: sql`true` }).from(sql`(
    select from ${allTasks} where ${isOfRoutineDates(slot)}
    order by routine_id, date offset ${slot("most")} limit 1) beyond`),
);

/** The dates from `from` on which some task follows one of these routines, in order. */
export async function readDatesWithTasks(db: Queryable, some: StoredRoutine[], from: LocalDate) {
  const ids = sql.param(some.map(({ id }) => id));
  const found = await db.select({ date: sql<LocalDate>`date::text` }).from(sql`(
    select distinct date from ${allTasks}
    where routine_id = any(${ids}::uuid[]) and date >= ${from} and routine_item_id is not null) made`);
  return found.map(({ date }) => date).sort();
}

/** Who has a task of these routines. A completed or flagged one stays with someone taken off the list. */
export const readHolders = prepared("selectRoutineHolders", (db, slot: Slot<RoutineDates>) =>
  db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      sql`id = any(array(select distinct member_id from ${allTasks} where ${isOfRoutineDates(slot)}))`,
    ),
);

/** For each routine that has tasks on these dates, who has them. Null stands for any on Today. */
export const readTakers = prepared("selectRoutineTakers", (db, slot: Slot<RoutineDates>) =>
  db
    .select({
      routineId: sql<RoutineId>`routine_id`,
      userId: sql<UserId | null>`(select user_id from memberships where id = taken.member_id)`,
    })
    .from(sql`(
      select routine_id, member_id from ${countedAndExcusedTasks} where ${isOfRoutineDates(slot)}
      union
      select routine_id, null from ${uncoveredTasks} where ${isOfRoutineDates(slot)}
      union
      select routine_id, null from ${sharedTasks} where ${isOfRoutineDates(slot)}) taken`)
    .orderBy(sql`member_id`),
);

export const readExceptions = prepared("selectRoutineExceptions", (db, slot: Slot<RoutineDates>) =>
  db.select().from(routineExceptions).where(isOfRoutineDates(slot)),
);

type ListKey = { routineId: RoutineId; ownerId: UserId; from: LocalDate; before?: LocalDate };

/**
 * Makes one person's list of an "each" routine another's, with what is done or overruled of it.
 * No task changes hands by this. The company's members must be locked.
 */
export async function passList(tx: Queryable, list: ListKey, successorId: UserId) {
  const { routineId, ownerId, from, before = "infinity" } = list;
  const inRange = sql`routine_id = ${routineId} and date >= ${from} and date < ${before}`;
  await tx.execute(sql`
    update ${allTasks} set list_owner_id = ${successorId}
    where ${inRange} and ${ownerId} = coalesce(
      list_owner_id, (select user_id from memberships where id = tasks.member_id))`);
  await tx
    .update(routineExceptions)
    .set({ assigneeId: successorId })
    .where(and(inRange, eq(routineExceptions.assigneeId, ownerId)));
}

/**
 * No board reads a problem once its date is past, and two days back is past in every zone. The
 * exceptions stay: cleared by a clock that ran ahead, they would let deleted tasks be made again.
 */
export async function deletePastRoutineDates(db: Queryable, now: number) {
  const past: LocalDate = addDays(dateAt(now, "UTC"), -2);
  await db.delete(routineProblems).where(lt(routineProblems.date, past));
}

/** An extension is due at the next midnight at the latest, and no day has more than 26 hours. */
export const latestExtension = (now: number) => now + 26 * HOUR_MS;

const selectDue = prepared(
  "selectDueRoutines",
  (db, slot: Slot<{ now: Instant; latest: Instant }>) =>
    db
      .select({ id: routines.id, companyId: routines.companyId, zone: companies.timeZone })
      .from(routines)
      .innerJoin(companies, eq(companies.id, routines.companyId))
      .where(sql`extend_at <= ${slot("now")} or extend_at > ${slot("latest")}`)
      .orderBy(routines.madeThrough, routines.id),
);

/** Also those that were extended by a clock that ran ahead. */
export const readDueRoutines = (db: Queryable, now: number) =>
  selectDue(db, { now: toInstant(now), latest: toInstant(latestExtension(now)) });
