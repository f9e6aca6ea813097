import { sql } from "drizzle-orm";

// A manager's link opens the whole account, so she gets one only where that holds nothing else.
// Each of these is for a select from `memberships`.

/** A company that never had anyone else, as one made by mistake, closed when she left it. */
export const wasInAnotherCompany = sql<boolean>`exists (
  select from memberships other
  join memberships colleague on colleague.company_id = other.company_id and colleague.id <> other.id
  where other.user_id = memberships.user_id and other.id <> memberships.id)`;

/** Whether managers may restore her after she left and, while she is a member, sign her in. */
export const canGetLink = sql<boolean>`(memberships.added_by_name
  and memberships.role <> 'manager' and not memberships.was_manager and not ${wasInAnotherCompany})`;
