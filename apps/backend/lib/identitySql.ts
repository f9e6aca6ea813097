import { FORMER_MEMBER, PHOTOS_PATH } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";

/** For a select from `memberships`. Null also after a removal, when colleagues may not see it. */
export const memberPhotoUrl = sql<string | null>`(
  select ${PHOTOS_PATH}::text || p.id from photos p
  where p.user_id = memberships.user_id and memberships.active)`;

/** For a select from `users`. A deleted account has no name. */
export const userName = sql<string>`coalesce(nullif(users.display_name, ''), '${sql.raw(FORMER_MEMBER)}')`;

// A company reads a former member's name and address as they were when she went.

/** For a select that joins `memberships` and `users`. */
export const memberName = sql<string>`coalesce(memberships.former_name, ${userName})`;

/** Likewise. A deleted account has no address, though its column is filled. */
export const memberEmail = sql<string | null>`case
  when users.deleted_at is not null then ''
  when memberships.former_name is not null then memberships.former_email
  else users.email end`;

/** `memberName` for any select. Both arguments are qualified columns, never a request's values. */
export const nameInCompany = (userColumn: string, companyColumn: string) => sql<string>`(
  select coalesce(
    named.former_name, (select ${userName} from users where users.id = named.user_id))
  from memberships named
  where named.user_id = ${sql.raw(userColumn)} and named.company_id = ${sql.raw(companyColumn)})`;
