import type { NotificationPrefs, PrefsChangeRequest, UserId } from "@shiftpoints/contract";
import { users } from "@shiftpoints/infra/schema";
import { eq, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../../infra/database/database";

const selectPrefs = prepared("selectPrefs", (db, slot: Slot<{ userId: UserId }>) =>
  db
    .select({ prefs: users.prefs })
    .from(users)
    .where(eq(users.id, slot("userId"))),
);

export async function readPrefs(db: Queryable, userId: UserId): Promise<NotificationPrefs> {
  return { userId, ...onlyRow(await selectPrefs(db, { userId })).prefs };
}

/** Merged in the database, so two toggles saved at once both hold. */
export async function changePrefs(
  db: Queryable,
  userId: UserId,
  change: PrefsChangeRequest,
): Promise<NotificationPrefs> {
  const changed = await db
    .update(users)
    .set({ prefs: sql`prefs || ${JSON.stringify(change)}::jsonb` })
    .where(eq(users.id, userId))
    .returning({ prefs: users.prefs });
  return { userId, ...onlyRow(changed).prefs };
}
