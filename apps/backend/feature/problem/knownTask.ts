import type { CompanyId, TaskId, UserId } from "@shiftpoints/contract";
import { taskEvents } from "@shiftpoints/infra/schema";
import type { Step } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { readTask } from "../../ledger/taskPast";

type StoredEvent = typeof taskEvents.$inferSelect;

type KnownTask = { id: TaskId; companyId: CompanyId; title: string | null; steps: Step[] };

/** What has happened to a task since it was last hers. Null if it never was. */
function eventsSinceHeld(events: StoredEvent[], userId: UserId) {
  let holderId: UserId | undefined;
  let since: StoredEvent[] | null = null;
  for (const event of events) {
    const { assigneeId, edits, waitsAgain } = event.details;
    const isNobodys = event.kind === "unassigned" || event.kind === "deleted" || waitsAgain;
    holderId = isNobodys ? undefined : (assigneeId ?? edits?.assigneeId?.to ?? holderId);
    if (holderId === userId) since = [];
    else since?.push(event);
  }
  return since;
}

/**
 * A task as someone could last read it, also after it has left her or was deleted. Null if she
 * never could. `managesId` is the company that she manages, if any.
 */
export async function readKnownTask(
  db: Queryable,
  id: TaskId,
  { userId, managesId }: { userId: UserId; managesId?: CompanyId },
): Promise<KnownTask | null> {
  const task = await readTask(db, id);
  if (task && (task.companyId === managesId || (task.assigneeId === userId && !task.unassigned))) {
    return { id, companyId: task.companyId, title: task.title, steps: task.steps ?? [] };
  }

  // Read second, so that it holds every change that the task shows.
  const events = await db
    .select()
    .from(taskEvents)
    .where(eq(taskEvents.taskId, id))
    .orderBy(taskEvents.id);
  const last = events.at(-1);
  const since = eventsSinceHeld(events, userId);
  if (!last || !since) return null;

  const latest = task ?? last.details.deleted;
  const edits = since.flatMap(({ details }) => details.edits ?? []);
  const { from: title } = edits.find((edit) => edit.title)?.title ?? { from: latest?.title };
  const { from: steps } = edits.find((edit) => edit.steps)?.steps ?? { from: latest?.steps };
  return { id, companyId: last.companyId, title: title ?? null, steps: steps ?? [] };
}
