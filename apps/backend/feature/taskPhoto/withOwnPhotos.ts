import type { CompleteRequest, TaskId, UserId } from "@shiftpoints/contract";
import { memberships, taskEvents, taskPhotos, taskPhotoUses } from "@shiftpoints/infra/schema";
import { photoIdsOf } from "@shiftpoints/rules";
import { and, eq, inArray, sql } from "drizzle-orm";
import { partition } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import type { MemberKey } from "../../lib/caller";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { allTasks } from "../../lib/taskSql";
import { lockUser } from "../account/userRepository";
import { holdOwnPhotos, type PhotoUse } from "./holdPhotos";
import { isUnused } from "./taskPhotoRepository";

/** A completion, or a flag that carries answers. */
type Answering = Pick<CompleteRequest, "results">;

const keepingPhotos = <Request extends Answering>(request: Request, ids: string[]): Request => ({
  ...request,
  results: request.results?.map((result) => ({
    ...result,
    photoId: ids.find((id) => id === result.photoId),
  })),
});

/** The user in the task's company, which she may have left since. */
async function findSender(db: Queryable, userId: UserId, taskId: TaskId) {
  const tasksCompany = sql`(select company_id from ${allTasks} where tasks.id = ${taskId})`;
  const [sender] = await db
    .select({ companyId: memberships.companyId, userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.companyId, tasksCompany)));
  return sender;
}

/** All work that is kept, as a completion or a flag, has its answers in the task's history. */
async function readKeptPhotoIds(db: Queryable, { userId }: MemberKey, taskId: TaskId) {
  const events = await db
    .select({ details: taskEvents.details })
    .from(taskEvents)
    .where(and(eq(taskEvents.taskId, taskId), eq(taskEvents.actorId, userId)));
  return events.flatMap(({ details }) => photoIdsOf(details.results ?? []));
}

async function releasePhotos(tx: Queryable, { subjectId, photoIds }: PhotoUse) {
  if (photoIds.length === 0) return;
  await tx
    .delete(taskPhotoUses)
    .where(and(inArray(taskPhotoUses.photoId, photoIds), eq(taskPhotoUses.subjectId, subjectId)));
  await tx
    .delete(taskPhotos)
    .where(and(inArray(taskPhotos.id, photoIds), eq(taskPhotos.bytes, 0), isUnused));
}

/**
 * Saves answers with only the sender's own photos in them: anyone else's leaves its step unanswered.
 * Hers are held before the save, so that no saved work names a photo that is not, and let go again
 * if it kept nothing of them.
 */
export async function withOwnPhotos<Request extends Answering, Result>(
  { database: { db, transaction }, clock }: Pick<Services, "database" | "clock">,
  tap: { userId: UserId; taskId: string },
  request: Request,
  save: (request: Request) => Promise<Result>,
): Promise<Result> {
  const sentIds = request.results?.flatMap(({ photoId }) => photoId ?? []);
  if (!sentIds?.length || !isId(tap.taskId)) return save(request);

  const subjectId = recordId(tap.taskId, "Task");
  const sender = await findSender(db, tap.userId, subjectId);
  if (!sender) return save(keepingPhotos(request, []));

  const hold = (tx: Queryable, photoIds: string[]) =>
    holdOwnPhotos(tx, sender, { subjectId, photoIds }, clock());
  const ownIds = await transaction((tx) => hold(tx, sentIds));
  try {
    return await save(keepingPhotos(request, ownIds));
  } finally {
    await transaction(async (tx) => {
      await lockUser(tx, sender.userId);
      const keptIds = await readKeptPhotoIds(tx, sender, subjectId);
      const [kept, others] = partition(ownIds, (id) => keptIds.includes(id));
      // Again, since a copy of this request that was refused meanwhile has let them go.
      await hold(tx, kept);
      await releasePhotos(tx, { subjectId, photoIds: others });
    });
  }
}
