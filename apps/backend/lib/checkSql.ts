import type { CompanyId, UserId } from "@shiftpoints/contract";
import { isUnchecked } from "@shiftpoints/infra/schema";
import { type Placeholder, sql } from "drizzle-orm";

/**
 * A condition on tasks, which has an index by company and date. One that its assignee has flagged
 * as ticked by mistake waits for that to be settled first.
 */
export const waitsForCheck = sql`(${isUnchecked} and completed_at is not null and flag is null)`;

/** What `mayCheck` takes: all those whose role lets them check a company's work. */
export const checkerIdsOf = (companyId: CompanyId | Placeholder) => sql<UserId[]>`to_json(array(
  select user_id from memberships
  where company_id = ${companyId} and active and role = 'manager' order by user_id))`;
