import type { CompanyId, MembershipId, RoutineId, UserId } from "@shiftpoints/contract";
import { listPlaces } from "@shiftpoints/infra/schema";
import { type LocalDate, type Present, toInstant } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";
import { difference } from "es-toolkit/array";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { insertRows } from "../lib/sqlRows";
import { sharedTasks } from "../lib/taskSql";
import { keyOf, type Step } from "./alignSteps";
import { canStillChange } from "./matchDay";
import type { RoutineDates } from "./routineRepository";
import { type StoredRoutine, termsOn } from "./routineVersions";
import { isThere, type Staff } from "./staff";

/** Who sees a routine's shared tasks on a date. Some may be left from before a change of its mode. */
const peopleOnList = (routine: StoredRoutine, date: LocalDate, staff: Staff): UserId[] =>
  termsOn(routine, date).assigneeIds.filter((userId) => isThere(staff, userId, date));

/** The dates on which these routines have shared tasks, or people who see them. */
const selectLists = prepared(
  "selectSharedLists",
  (db, slot: Slot<RoutineDates & { companyId: CompanyId }>) => {
    const isWanted = sql`
      routine_id = any(${slot("routineIds")}::uuid[]) and date = any(${slot("dates")}::date[])`;
    return db
      .select({
        routineId: sql<RoutineId>`routine_id`,
        date: sql<LocalDate>`date::text`,
        hasTasks: sql<boolean>`bool_or(member_id is null)`,
        placedIds: sql<MembershipId[]>`to_json(array_remove(array_agg(member_id), null))`,
      })
      .from(sql`(
        select routine_id, date, member_id from list_places where ${isWanted} and until is null
        union all
        select routine_id, date, null from ${sharedTasks}
        where company_id = ${slot("companyId")} and ${isWanted}) found`)
      .groupBy(sql`routine_id, found.date`);
  },
);

type Place = { membershipId: MembershipId; routineId: RoutineId; date: LocalDate };

/** Begins and ends places until they say who is on each of a step's lists. Its tasks are saved first. */
export async function alignListPlaces(
  tx: Queryable,
  companyId: CompanyId,
  { step, staff }: { step: Step; staff: Staff },
  present: Present,
) {
  const begun: Place[] = [];
  const ended: Place[] = [];
  for (const list of await selectLists(tx, { companyId, ...keyOf(step) })) {
    const { routineId, date, placedIds } = list;
    const routine = step.routines.find(({ id }) => id === routineId);
    if (!routine || !canStillChange({ routine, date }, present)) continue;
    const userIds = list.hasTasks ? peopleOnList(routine, date, staff) : [];
    const wantedIds = userIds.flatMap((userId) => staff.get(userId)?.membershipId ?? []);
    const toPlace = (membershipId: MembershipId) => ({ membershipId, routineId, date });
    begun.push(...difference(wantedIds, placedIds).map(toPlace));
    ended.push(...difference(placedIds, wantedIds).map(toPlace));
  }

  const now = toInstant(present.now);
  if (ended.length > 0) {
    await tx.execute(sql`
      update list_places set until = ${now}
      where until is null and (member_id, routine_id, date) in (
        select * from jsonb_to_recordset(${JSON.stringify(ended)}::jsonb)
          as ended("membershipId" uuid, "routineId" uuid, date date))`);
  }
  if (begun.length > 0) {
    const rows = JSON.stringify(begun.map((place) => ({ ...place, since: now })));
    await tx.execute(insertRows(listPlaces, sql`${rows}`, sql`true`));
  }
}
