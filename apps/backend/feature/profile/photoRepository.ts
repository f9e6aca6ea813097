import { randomUUID } from "node:crypto";

import { PHOTOS_PATH, type UserId } from "@shiftpoints/contract";
import { photos } from "@shiftpoints/infra/schema";
import { and, eq, or, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";

/** Replaces the user's photo, and gives the new one's address. */
export async function savePhoto(db: Queryable, userId: UserId, jpeg: Uint8Array): Promise<string> {
  const id = randomUUID();
  await db
    .insert(photos)
    .values({ id, userId, jpeg })
    .onConflictDoUpdate({ target: photos.userId, set: { id, jpeg: sql`excluded.jpeg` } });
  return PHOTOS_PATH + id;
}

/** The viewer's own photo, or that of someone in the same company. */
export async function findPhoto(db: Queryable, id: string, viewerId: UserId) {
  const isColleagues = sql`exists (
    select from memberships owner join memberships viewer using (company_id)
    where owner.user_id = photos.user_id and owner.active
      and viewer.user_id = ${viewerId} and viewer.active
  )`;
  const [photo] = await db
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(and(eq(photos.id, id), or(eq(photos.userId, viewerId), isColleagues)));
  return photo?.jpeg;
}
