import { sql } from "drizzle-orm";

import type { ActiveMember } from "./caller";
import { countedAndExcusedTasks } from "./taskSql";

// The one place that decides whose problems a member reads, and so whose photos of them.

export const isProblemListedFor = ({ companyId, userId, role }: ActiveMember) =>
  role === "manager"
    ? sql`company_id = ${companyId}`
    : sql`company_id = ${companyId} and reporter_id = ${userId}`;

/** Also one that is to be repaired by a task of hers, for as long as that task is hers. */
export const isProblemVisibleTo = (caller: ActiveMember) => sql`(
  (${isProblemListedFor(caller)}) or exists (
    select from ${countedAndExcusedTasks}
    where problem_id = problems.id and member_id = ${caller.membershipId}))`;
