import { isInCharge } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { areaOf, areaSql } from "./area";
import type { ActiveMember } from "./caller";
import { countedAndExcusedTasks } from "./taskSql";

// The one place that decides whose problems a member reads, and so whose photos of them.

export function isProblemListedFor({ companyId, userId, scope }: ActiveMember) {
  const isHere = sql`company_id = ${companyId}`;
  if (scope.role === "manager") return isHere;
  const isHers = sql`reporter_id = ${userId}`;
  if (!isInCharge(scope)) return sql`${isHere} and ${isHers}`;
  return sql`${isHere} and (${isHers} or ${areaSql(areaOf(scope)).hasProblem})`;
}

/** Also one that is to be repaired by a task of hers, for as long as that task is hers. */
export const isProblemVisibleTo = (caller: ActiveMember) => sql`(
  (${isProblemListedFor(caller)}) or exists (
    select from ${countedAndExcusedTasks}
    where problem_id = problems.id and member_id = ${caller.membershipId}))`;
