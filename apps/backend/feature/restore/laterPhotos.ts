import type { CompanyId, UserId } from "@shiftpoints/contract";
import { taskPhotos, taskPhotoTotals } from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";
import { and, eq, gt, inArray, isNotNull, sql } from "drizzle-orm";
import { chunk } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import { bytesOfPhoto, listPhotos, type PhotoKey } from "../../infra/photos/photoFiles";

const IDS_PER_STATEMENT = 1000;

async function withoutCounted(tx: Queryable, photos: PhotoKey[]) {
  const isAmongThem = inArray(
    taskPhotos.id,
    photos.map(({ id }) => id),
  );
  const counted = await tx
    .select({ id: taskPhotos.id })
    .from(taskPhotos)
    .where(and(isAmongThem, isNotNull(taskPhotos.storedAt), gt(taskPhotos.bytes, 0)));
  const countedIds = new Set(counted.map(({ id }) => id));
  return photos.filter(({ id }) => !countedIds.has(id));
}

async function adopt(tx: Queryable, folder: string, photo: PhotoKey, now: number) {
  const bytes = await bytesOfPhoto(folder, photo);
  if (!bytes) return;
  const companyId = photo.companyId as CompanyId;
  const takerId = photo.takerId as UserId;
  const storedAt = toInstant(now);
  await tx
    .insert(taskPhotos)
    .values({ id: photo.id, companyId, takerId, bytes, createdAt: storedAt, storedAt })
    .onConflictDoUpdate({
      target: taskPhotos.id,
      set: { bytes, storedAt },
      setWhere: and(eq(taskPhotos.companyId, companyId), eq(taskPhotos.takerId, takerId)),
    });
}

/**
 * Gives a row to each photo in the folder that arrived after the backup, since no phone will send it
 * again. One that the backup was waiting for then opens, and the others go in time as unused.
 */
export async function adoptLaterPhotos(tx: Queryable, folder: string, now: number) {
  for await (const ofOneTaker of listPhotos(folder)) {
    for (const photos of chunk(ofOneTaker, IDS_PER_STATEMENT)) {
      for (const photo of await withoutCounted(tx, photos)) await adopt(tx, folder, photo, now);
    }
  }
  await tx.delete(taskPhotoTotals);
  await tx
    .insert(taskPhotoTotals)
    .select(
      sql`select company_id, sum(bytes) from task_photos where stored_at is not null or bytes > 0 group by company_id`,
    );
}
