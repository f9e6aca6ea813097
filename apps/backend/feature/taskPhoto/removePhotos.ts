import { type CompanyId, LIMITS } from "@shiftpoints/contract";
import {
  hasFilesToDelete,
  isFlagged,
  isOpenProblem,
  isUnchecked,
  taskPhotos,
} from "@shiftpoints/infra/schema";
import { DAY_MS, type Instant, toInstant } from "@shiftpoints/rules";
import { and, eq, gt, inArray, isNotNull, isNull, or, type SQL, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit/math";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import { deleteDraftsBefore, deletePhotoFiles } from "../../infra/photos/photoFiles";
import type { Services } from "../../lib/services";
import { inSlice } from "../../lib/slices";
import { allTasks } from "../../lib/taskSql";
import { addToPhotoTotal, isUnused } from "./taskPhotoRepository";

// A photo goes in two steps, so that a kill between them loses track of nothing: its row is marked,
// from when nobody can open it, and then its files are deleted.

const JUDGED_PER_SLICE = 1000;
const DELETED_PER_SLICE = 200;

const isOlderThan = (days: number | SQL, now: number) =>
  sql`task_photos.created_at < ${toInstant(now)}::timestamptz - ${days}::int * interval '24 hours'`;

/** A manager has yet to close its problem, check its task, or settle that task's flag. */
const awaitsManager = sql`exists (
  select from task_photo_uses where photo_id = task_photos.id and (
    (select ${isOpenProblem} from problems where problems.id = subject_id)
    or (select ${isFlagged} or (${isUnchecked} and completed_at is not null)
      from ${allTasks} where tasks.id = subject_id)))`;

const isPastKeeping = (days: number | SQL, now: number) =>
  sql`(${isOlderThan(days, now)} and not ${awaitsManager})`;

const companysKeepDays = sql`(select keep_photos_days from companies where companies.id = task_photos.company_id)`;

/** Closing removes a company's photos. A restore, or a former member's late work, can add some. */
const isOfClosedCompany = sql`task_photos.company_id in (
  select company_id from memberships group by company_id having not bool_or(active))`;

export async function markPhotosRemoved(tx: Queryable, which: SQL, removedAt: Instant) {
  await tx
    .update(taskPhotos)
    .set({ removedAt })
    .where(and(which, isNull(taskPhotos.removedAt)));
}

/** What would go tonight if the company kept its photos for this many days. */
export const countOldPhotos = (db: Queryable, companyId: CompanyId, days: number, now: number) =>
  db
    .select({
      photos: sql`count(*)`.mapWith(Number),
      bytes: sql`coalesce(sum(bytes), 0)`.mapWith(Number),
    })
    .from(taskPhotos)
    .where(
      and(
        eq(taskPhotos.companyId, companyId),
        isNotNull(taskPhotos.storedAt),
        isNull(taskPhotos.removedAt),
        isPastKeeping(days, now),
      ),
    )
    .then(onlyRow);

/** Deletes the files of some removed photos of one company. Gives whether there were any. */
async function deleteSomeFiles({ database: { db, transaction }, photos }: Services) {
  const next = await db
    .select()
    .from(taskPhotos)
    .where(hasFilesToDelete)
    .orderBy(taskPhotos.companyId)
    .limit(DELETED_PER_SLICE);
  const companyId = next[0]?.companyId;
  if (!companyId) return false;
  const removed = next.filter((photo) => photo.companyId === companyId);
  for (const photo of removed) await deletePhotoFiles(photos.folder, photo);

  const isAmongThem = inArray(
    taskPhotos.id,
    removed.map(({ id }) => id),
  );
  await transaction(async (tx) => {
    // Read again, since another process may have done the same meanwhile.
    const counted = await tx
      .select()
      .from(taskPhotos)
      .where(isAmongThem)
      .orderBy(taskPhotos.id)
      .for("no key update");
    await tx.update(taskPhotos).set({ bytes: 0 }).where(isAmongThem);
    // The others stay, so that their tasks and problems can say that the photo was removed.
    await tx.delete(taskPhotos).where(and(isAmongThem, isUnused));
    await addToPhotoTotal(tx, companyId, -sumBy(counted, ({ bytes }) => bytes));
  });
  return true;
}

export async function deleteRemovedPhotos(services: Services) {
  let hasMore = true;
  while (hasMore) hasMore = await inSlice(() => deleteSomeFiles(services));
}

/** For a request that has removed photos, and has succeeded whatever happens here. A job does the rest. */
export async function beginDeletingPhotos(services: Services) {
  await deleteSomeFiles(services).catch((error) => {
    services.logger.error(
      { error: describeError(error) },
      "Removed photos could not be deleted yet",
    );
  });
}

/** Gives the last id that it judged, if there was one. */
async function markSomeExpired({ database: { db }, clock }: Services, afterId?: string) {
  const now = clock();
  const next = await db
    .select({ id: taskPhotos.id })
    .from(taskPhotos)
    .where(afterId ? gt(taskPhotos.id, afterId) : undefined)
    .orderBy(taskPhotos.id)
    .limit(JUDGED_PER_SLICE);
  const ids = next.map(({ id }) => id);
  const hasExpired = or(
    isPastKeeping(companysKeepDays, now),
    and(isOlderThan(LIMITS.unusedPhotoDays, now), isUnused),
    isOfClosedCompany,
  );
  await markPhotosRemoved(
    db,
    sql`${inArray(taskPhotos.id, ids)} and ${hasExpired}`,
    toInstant(now),
  );
  return ids.at(-1);
}

export async function removeExpiredPhotos(services: Services) {
  let afterId: string | undefined;
  do {
    afterId = await inSlice(() => markSomeExpired(services, afterId));
  } while (afterId);
  await deleteRemovedPhotos(services);
  await deleteDraftsBefore(services.photos.folder, services.clock() - DAY_MS);
}
