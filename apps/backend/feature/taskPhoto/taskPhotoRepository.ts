import type { CompanyId, UserId } from "@shiftpoints/contract";
import { taskPhotos, taskPhotoTotals } from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";
import { and, eq, getTableColumns, gt, type SQL, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../../infra/database/database";
import type { MemberKey } from "../../lib/caller";

/** A condition on photos. */
export const isUnused = sql`not exists (select from task_photo_uses where photo_id = task_photos.id)`;

export const isTakenBy = ({ companyId, userId }: MemberKey) =>
  and(eq(taskPhotos.companyId, companyId), eq(taskPhotos.takerId, userId));

const selectPhoto = prepared("selectTaskPhoto", (db, slot: Slot<{ id: string }>) =>
  db
    .select({
      ...getTableColumns(taskPhotos),
      subjectIds: sql<string[]>`to_json(array(
        select subject_id from task_photo_uses where photo_id = task_photos.id))`,
    })
    .from(taskPhotos)
    .where(eq(taskPhotos.id, slot("id"))),
);

/** A photo, with the ids of the tasks and problems that it was given for. */
export const findTaskPhoto = async (db: Queryable, id: string) =>
  (await selectPhoto(db, { id })).at(0);

export type TaskPhoto = NonNullable<Awaited<ReturnType<typeof findTaskPhoto>>>;

export const countPhotosSince = (db: Queryable, takerId: UserId, since: number, which: SQL) =>
  db.$count(
    taskPhotos,
    and(eq(taskPhotos.takerId, takerId), gt(taskPhotos.createdAt, toInstant(since)), which),
  );

/** What a company's photos take. Null if it has never had one. */
export async function readPhotoTotal(db: Queryable, companyId: CompanyId) {
  const [total] = await db
    .select()
    .from(taskPhotoTotals)
    .where(eq(taskPhotoTotals.companyId, companyId));
  return total?.bytes ?? null;
}

/** Gives the new total. Call it last in a transaction: all of the company's photos wait for it. */
export async function addToPhotoTotal(tx: Queryable, companyId: CompanyId, bytes: number) {
  const totals = await tx
    .insert(taskPhotoTotals)
    .values({ companyId, bytes })
    .onConflictDoUpdate({
      target: taskPhotoTotals.companyId,
      set: { bytes: sql`${taskPhotoTotals.bytes} + excluded.bytes` },
    })
    .returning();
  return onlyRow(totals).bytes;
}
