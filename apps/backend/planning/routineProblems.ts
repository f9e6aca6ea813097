import { type CompanyId, LIMITS, type RoutineProblem } from "@shiftpoints/contract";
import { routineProblems } from "@shiftpoints/infra/schema";
import { isRoutineDate, type LocalDate } from "@shiftpoints/rules";
import { and, inArray, type Placeholder, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import { jsonRows } from "../lib/sqlJson";
import { insertRows } from "../lib/sqlRows";
import { uncoveredTasks } from "../lib/taskSql";
import type { Step } from "./alignSteps";
import type { StoredProblem } from "./decideRoutineTasks";
import { countLeftOut } from "./routineList";
import type { RoutineDates } from "./routineRepository";
import { versionOn } from "./routineVersions";

type Bound = LocalDate | Placeholder;

/** A company's dates. Nights count from `nightsFrom`, since last night may still be running. */
type Dates = { companyId: CompanyId | Placeholder; from: Bound; nightsFrom: Bound; to: Bound };

const uncoveredOn = ({ companyId, from, nightsFrom, to }: Dates) => sql`
  ${uncoveredTasks}
  where company_id = ${companyId} and date between ${nightsFrom}::date and ${to}::date
    and (overnight or date >= ${from}::date)`;

export const uncoveredTaskIds = (dates: Dates) => sql`
  select id from ${uncoveredOn(dates)}
  order by date, routine_id, id limit ${sql.raw(String(LIMITS.uncoveredTasksOnBoard))}`;

/** A subquery: the dates on which some of a routine's work is with nobody. */
export const routineProblemsSql = (dates: Dates) =>
  jsonRows<RoutineProblem>(sql`
    select r.id as "routineId", r.name, p.date, p.kind, p.user_id as "userId"
    from routines r join (
      select routine_id, date, kind, user_id from routine_problems
      where routine_id in (select id from routines where company_id = ${dates.companyId})
        and date between ${dates.from}::date and ${dates.to}::date
      union
      select routine_id, date, 'uncovered', null from ${uncoveredOn(dates)}
    ) p on p.routine_id = r.id
    order by p.date, r.name, r.id, p.user_id`);

/** Differs whenever those dates could, for a reason other than a change to a task. */
export const routineProblemsState = (companyId: Placeholder) => sql<string | null>`(
  select sum(hashtextextended(concat_ws('|', r.id, r.name, p.date, p.kind, p.user_id), 0))::text
  from routines r left join routine_problems p on p.routine_id = r.id
  where r.company_id = ${companyId})`;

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
