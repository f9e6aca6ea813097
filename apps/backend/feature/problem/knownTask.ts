import type { CompanyId, GroupId, TaskId, UserId } from "@shiftpoints/contract";
import { taskEvents } from "@shiftpoints/infra/schema";
import type { Step } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";
import { uniqBy } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import { listOf, readListPlaces } from "../../ledger/listPlaces";
import { readTask } from "../../ledger/taskPast";

type StoredEvent = typeof taskEvents.$inferSelect;

export type KnownTask = {
  id: TaskId;
  companyId: CompanyId;
  title: string | null;
  groupId: GroupId | null;
  /** With those that were dropped before then, which an answer may still be on its way to. */
  steps: Step[];
};

/** How many of a task's events had happened when it was last hers, or on her list. 0 if it never was. */
function countSeenEvents(events: StoredEvent[], userId: UserId, wasOnList: boolean) {
  let holderId: UserId | undefined;
  const holders = events.map(({ kind, details: { assigneeId, edits, waitsAgain, shared } }) => {
    const isNobodys = kind === "unassigned" || waitsAgain;
    const readerId = shared && wasOnList ? userId : undefined;
    holderId = isNobodys ? readerId : (assigneeId ?? edits?.assigneeId?.to ?? holderId);
    return holderId;
  });
  return holders.lastIndexOf(userId) + 1;
}

const editsIn = (events: StoredEvent[]) => events.flatMap(({ details }) => details.edits ?? []);

/**
 * A task as someone could last read it, also after it has left her or was deleted. Null if she
 * never could. `managesId` is the company in which she reads it as a manager or a lead, if any.
 */
export async function readKnownTask(
  db: Queryable,
  id: TaskId,
  { userId, managesId }: { userId: UserId; managesId?: CompanyId },
): Promise<KnownTask | null> {
  const task = await readTask(db, id);
  // Read second, so that it holds every change that the task shows.
  const events = await db
    .select()
    .from(taskEvents)
    .where(eq(taskEvents.taskId, id))
    .orderBy(taskEvents.id);
  const last = events.at(-1);
  const companyId = (task ?? last)?.companyId;
  if (!companyId) return null;

  // Another company can use the id of a deleted task again.
  const history = events.filter((event) => event.companyId === companyId);
  const places = await readListPlaces(db, userId, listOf({ task, events: history }));
  const isHers = task?.assigneeId === userId && !task.unassigned;
  const seen =
    isHers || companyId === managesId
      ? history.length
      : countSeenEvents(history, userId, places.length > 0);
  if (seen === 0 && !isHers) return null;

  const latest = task ?? last?.details.deleted;
  const unseen = editsIn(history.slice(seen));
  const { from: title } = unseen.find((edit) => edit.title)?.title ?? { from: latest?.title };
  const { from: steps } = unseen.find((edit) => edit.steps)?.steps ?? { from: latest?.steps };
  const { from: groupId } = unseen.find((edit) => edit.groupId)?.groupId ?? {
    from: latest?.groupId,
  };
  const earlier = editsIn(history.slice(0, seen)).map((edit) => edit.steps?.from);
  const everyStep = [steps, ...earlier.reverse()].flatMap((list) => list ?? []);
  return {
    id,
    companyId,
    title: title ?? null,
    groupId: groupId ?? null,
    steps: uniqBy(everyStep, (step) => step.id),
  };
}
