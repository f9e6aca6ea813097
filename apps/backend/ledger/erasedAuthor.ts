import { users } from "@shiftpoints/infra/schema";
import { and, eq, isNotNull } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";
import { notSignedIn } from "../lib/apiError";
import type { Author } from "../lib/caller";
import type { SavePlan } from "./planSave";

export async function refuseErasedAuthor(db: Queryable, { userId }: Pick<Author, "userId">) {
  const isErased = and(eq(users.id, userId), isNotNull(users.deletedAt));
  if ((await db.$count(users, isErased)) > 0) throw notSignedIn();
}

/**
 * Refuses a note or reason that was let in just before its author's account was deleted.
 * No lock is needed: a deletion that comes after this check raises every revision in the company,
 * so it either finds the note saved and erases it, or has the plan made and checked again.
 */
export async function refuseNotesOfErasedAuthor(db: Queryable, { userId }: Author, plan: SavePlan) {
  if (plan.after.members.get(userId)?.active) return;
  if (!plan.rows.events.some((event) => event.note)) return;
  await refuseErasedAuthor(db, { userId });
}
