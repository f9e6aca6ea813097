import type { CompanyId, GroupId } from "@shiftpoints/contract";
import { isUnchecked } from "@shiftpoints/infra/schema";
import { type Placeholder, sql } from "drizzle-orm";

import type { Scope } from "./scope";
import { jsonRows } from "./sqlJson";

/**
 * A condition on tasks, which has an index by company and date. One that its assignee has flagged
 * as ticked by mistake waits for that to be settled first.
 */
export const waitsForCheck = sql`(${isUnchecked} and completed_at is not null and flag is null)`;

export type InCharge = Omit<Scope, "companyId"> & { groupIds: GroupId[] };

/** What `checkerIdsOf` takes: a company's managers and leads. */
export const peopleInCharge = (companyId: CompanyId | Placeholder) =>
  jsonRows<InCharge>(sql`
    select user_id as "userId", role, group_ids as "groupIds", lead_group_ids as "leadGroupIds"
    from memberships
    where company_id = ${companyId} and active and (role = 'manager' or lead_group_ids <> '{}')
    order by user_id`);
