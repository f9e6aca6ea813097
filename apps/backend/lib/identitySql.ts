import { PHOTOS_PATH } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";

/** For a select from `memberships`. Null also after a removal, when colleagues may not see it. */
export const memberPhotoUrl = sql<string | null>`(
  select ${PHOTOS_PATH}::text || p.id from photos p
  where p.user_id = memberships.user_id and memberships.active)`;

/** For a select that joins `users`. A deleted account has no address, though its column is filled. */
export const memberEmail = sql<string>`case when users.deleted_at is null then users.email else '' end`;
