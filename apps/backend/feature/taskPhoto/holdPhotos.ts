import { LIMITS, type ProblemId, type TaskId } from "@shiftpoints/contract";
import { taskPhotos, taskPhotoUses } from "@shiftpoints/infra/schema";
import { DAY_MS, toInstant } from "@shiftpoints/rules";
import { and, inArray, isNull } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { ApiError } from "../../lib/apiError";
import type { MemberKey } from "../../lib/caller";
import { lockCaller } from "../account/userRepository";
import { countPhotosSince, isTakenBy } from "./taskPhotoRepository";

/** The photos that someone gives for a task or a problem. */
export type PhotoUse = { subjectId: TaskId | ProblemId; photoIds: string[] };

/** Like `holdPhotos`, but passes over other people's ids. Gives those that are the sender's. */
export async function holdOwnPhotos(
  tx: Queryable,
  sender: MemberKey,
  { subjectId, photoIds }: PhotoUse,
  now: number,
): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const { companyId, userId: takerId } = sender;
  // Every change that a person makes to her photos holds this lock, as does deleting her account.
  await lockCaller(tx, takerId);

  const createdAt = toInstant(now);
  const added = await tx
    .insert(taskPhotos)
    .values(photoIds.toSorted().map((id) => ({ id, companyId, takerId, createdAt })))
    .onConflictDoNothing()
    .returning({ id: taskPhotos.id });
  if (added.length > 0) {
    const toCome = await countPhotosSince(tx, takerId, now - DAY_MS, isNull(taskPhotos.storedAt));
    if (toCome > LIMITS.photosToComePerDay) {
      throw new ApiError(429, "too_many_tries", "refusal.tooManyPhotosToCome", {
        retryAfterSeconds: 600,
      });
    }
  }

  const own = await tx
    .select({ photoId: taskPhotos.id })
    .from(taskPhotos)
    .where(and(inArray(taskPhotos.id, photoIds), isTakenBy(sender)))
    .for("key share");
  if (own.length === 0) return [];
  await tx
    .insert(taskPhotoUses)
    .values(own.map(({ photoId }) => ({ photoId, subjectId })))
    .onConflictDoNothing();
  return own.map(({ photoId }) => photoId);
}

/**
 * Notes what photos were given for, and holds the ids of those still to come for their sender. A
 * colleague's or another company's id is refused. It locks the user, so in its transaction it must
 * come before any member is locked or changed.
 */
export async function holdPhotos(tx: Queryable, sender: MemberKey, use: PhotoUse, now: number) {
  const ownIds = await holdOwnPhotos(tx, sender, use, now);
  if (use.photoIds.every((id) => ownIds.includes(id))) return;
  const message = "refusal.photoNotYours";
  throw new ApiError(422, "proof_missing", message, { fields: { photoIds: message } });
}
