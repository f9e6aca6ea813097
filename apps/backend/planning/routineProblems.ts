import { LIMITS, type RoutineProblem } from "@shiftpoints/contract";
import { routineProblems } from "@shiftpoints/infra/schema";
import { isRoutineDate, type LocalDate } from "@shiftpoints/rules";
import { and, inArray, type Placeholder, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import type { AreaSql } from "../lib/area";
import { jsonRows } from "../lib/sqlJson";
import { insertRows } from "../lib/sqlRows";
import { uncoveredTasks } from "../lib/taskSql";
import type { Step } from "./alignSteps";
import type { StoredProblem } from "./decideRoutineTasks";
import { countLeftOut } from "./routineList";
import type { RoutineDates } from "./routineRepository";
import { versionOn } from "./routineVersions";

type Bound = LocalDate | Placeholder;

/** An area's dates. Nights count from `nightsFrom`, since last night may still be running. */
type Dates = { area: AreaSql; from: Bound; nightsFrom: Bound; to: Bound };

export const uncoveredOn = ({ area, from, nightsFrom, to }: Dates) =>
  area.findUnassigned(
    (isOfArea) => sql`
    select * from ${uncoveredTasks}
    where ${isOfArea} and date between ${nightsFrom}::date and ${to}::date
      and (overnight or date >= ${from}::date)`,
  );

export const uncoveredTaskIds = (dates: Dates) => sql`
  select id from ${uncoveredOn(dates)}
  order by date, routine_id, id limit ${sql.raw(String(LIMITS.uncoveredTasksOnBoard))}`;

/** A routine's date is here once for each group that has some of its work. */
export const troubledDates = (dates: Dates) => sql`(
  select routine_id, date, kind, user_id, group_id
  from routines join routine_problems on routine_id = routines.id
  where ${dates.area.hasRoutine} and date between ${dates.from}::date and ${dates.to}::date
  union
  select routine_id, date, 'uncovered', null, group_id from ${uncoveredOn(dates)}) troubled`;

/** A subquery: the dates on which some of a routine's work is with nobody. */
export const routineProblemsSql = (dates: Dates) =>
  jsonRows<RoutineProblem>(sql`
    select distinct routine_id as "routineId", name, date, kind, user_id as "userId"
    from ${troubledDates(dates)}, lateral (select name from routines where id = routine_id offset 0) named
    order by date, name, routine_id, user_id, kind`);

/** Differs whenever those dates could, for a reason other than a change to a task. */
export const routineProblemsState = (area: AreaSql) => sql<string | null>`(
  select sum(hashtextextended(concat_ws('|', id, name, date, kind, user_id), 0))::text
  from routines left join routine_problems on routine_id = routines.id
  where ${area.hasRoutine})`;

/** The dates on which a routine leaves out some of its group. */
export const outgrownDates = ({ routines, dates }: Step): StoredProblem[] =>
  routines.flatMap((routine) =>
    dates.flatMap((date) => {
      const { terms } = versionOn(routine.versions, date);
      if (countLeftOut(routine, terms) === 0 || terms.paused || !isRoutineDate(terms, date))
        return [];
      return { routineId: routine.id, date, kind: "outgrown", userId: null };
    }),
  );

export async function replaceProblems(
  tx: Queryable,
  { routineIds, dates }: RoutineDates,
  problems: (typeof routineProblems.$inferSelect)[],
) {
  const { routineId, date } = routineProblems;
  await tx.delete(routineProblems).where(and(inArray(routineId, routineIds), inArray(date, dates)));
  if (problems.length > 0) {
    await tx.execute(insertRows(routineProblems, sql`${JSON.stringify(problems)}`, sql`true`));
  }
}
