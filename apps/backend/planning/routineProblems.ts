import type { CompanyId, RoutineId, RoutineProblem } from "@shiftpoints/contract";
import { routineProblems } from "@shiftpoints/infra/schema";
import type { DateRange, LocalDate } from "@shiftpoints/rules";
import { and, between, inArray, type Placeholder, type SQL, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import { jsonRows } from "../lib/sqlJson";
import { insertRows } from "../lib/sqlRows";

type Bound = LocalDate | Placeholder | SQL;

/** A subquery: the dates in a range for which a company's routines could not make their tasks. */
export const routineProblemsSql = (companyId: CompanyId | Placeholder, from: Bound, to: Bound) =>
  jsonRows<RoutineProblem>(sql`
    select r.id as "routineId", r.name, p.date, p.kind, p.user_id as "userId"
    from routines r join routine_problems p on p.routine_id = r.id
    where r.company_id = ${companyId} and p.date between ${from}::date and ${to}::date
    order by p.date, r.name, r.id, p.user_id`);

export async function replaceProblems(
  tx: Queryable,
  routineIds: RoutineId[],
  { from, to }: DateRange,
  problems: (typeof routineProblems.$inferSelect)[],
) {
  const { routineId, date } = routineProblems;
  await tx
    .delete(routineProblems)
    .where(and(inArray(routineId, routineIds), between(date, from, to)));
  if (problems.length > 0) {
    await tx.execute(insertRows(routineProblems, sql`${JSON.stringify(problems)}`, sql`true`));
  }
}
