import { PHOTOS_PATH } from "@shiftpoints/contract";
import { sql } from "drizzle-orm";

/** For a select from `memberships`. Null also after a removal, when colleagues may not see it. */
export const memberPhotoUrl = sql<string | null>`(
  select ${PHOTOS_PATH}::text || p.id from photos p
  where p.user_id = memberships.user_id and memberships.active)`;
