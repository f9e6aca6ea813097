import type { CompanyId, RoutineId, UserId } from "@shiftpoints/contract";
import {
  companies,
  memberships,
  routineExceptions,
  routineProblems,
  routines,
} from "@shiftpoints/infra/schema";
import { addDays, dateAt, type Instant, type LocalDate, toInstant } from "@shiftpoints/rules";
import { and, eq, inArray, lt, lte, type SQL, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import { storedTasksWithIds } from "../ledger/taskView";
import { allTasks, countedAndExcusedTasks, uncoveredTasks } from "../lib/taskSql";
import type { StoredRoutine } from "./routineVersions";

export const readRoutines = (db: Queryable, companyId: CompanyId, condition?: SQL) =>
  db
    .select()
    .from(routines)
    .where(and(eq(routines.companyId, companyId), condition))
    .orderBy(sql`lower(name)`, routines.id);

export async function findRoutine(db: Queryable, companyId: CompanyId, id: RoutineId) {
  const [routine] = await readRoutines(db, companyId, eq(routines.id, id));
  return routine;
}

/** The routines that list any of these members, or that one of them covers. */
export const readRoutinesOf = (db: Queryable, companyId: CompanyId, userIds: UserId[]) =>
  readRoutines(
    db,
    companyId,
    sql`jsonb_path_query_array(versions, '$[*].terms.assigneeIds[*]')
      || jsonb_path_query_array(covers, '$[*].userId') ?| ${sql.param(userIds)}::text[]`,
  );

export const countRoutines = (db: Queryable, companyId: CompanyId): Promise<number> =>
  db.$count(routines, eq(routines.companyId, companyId));

/** False if the id is taken. */
export async function insertRoutine(tx: Queryable, routine: StoredRoutine): Promise<boolean> {
  const { id } = routines;
  const inserted = await tx
    .insert(routines)
    .values(routine)
    .onConflictDoNothing()
    .returning({ id });
  return inserted.length > 0;
}

export async function updateRoutines(tx: Queryable, ids: RoutineId[], set: Partial<StoredRoutine>) {
  await tx.update(routines).set(set).where(inArray(routines.id, ids));
}

export async function deleteRoutine(tx: Queryable, id: RoutineId) {
  await tx.delete(routines).where(eq(routines.id, id));
}

export type RoutineDates = { routineIds: RoutineId[]; dates: LocalDate[] };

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
      select routine_id, null from ${uncoveredTasks} where ${isOfRoutineDates(slot)}) taken`)
    .orderBy(sql`member_id`),
);

export const readExceptions = prepared("selectRoutineExceptions", (db, slot: Slot<RoutineDates>) =>
  db.select().from(routineExceptions).where(isOfRoutineDates(slot)),
);

/** No routine or board reads these rows once their date is past. Two days back is past in every zone. */
export async function deletePastRoutineDates(db: Queryable, now: number) {
  const past: LocalDate = addDays(dateAt(now, "UTC"), -2);
  await db.delete(routineExceptions).where(lt(routineExceptions.date, past));
  await db.delete(routineProblems).where(lt(routineProblems.date, past));
}

const selectDue = prepared("selectDueRoutines", (db, slot: Slot<{ now: Instant }>) =>
  db
    .select({ id: routines.id, companyId: routines.companyId, zone: companies.timeZone })
    .from(routines)
    .innerJoin(companies, eq(companies.id, routines.companyId))
    .where(lte(routines.extendAt, slot("now")))
    .orderBy(routines.madeThrough, routines.id),
);

export const readDueRoutines = (db: Queryable, now: number) =>
  selectDue(db, { now: toInstant(now) });
