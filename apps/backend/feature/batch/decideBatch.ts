import type { AssignTaskRequest, SeenByManager, TaskId } from "@shiftpoints/contract";
import { groupBy } from "es-toolkit/array";

import { decideAssignment } from "../../ledger/decideAssignment";
import { decideEdit } from "../../ledger/decideEdit";
import { decideDeletion } from "../../ledger/decideWhatCounts";
import {
  createDayRoom,
  dayIsFull,
  dayKey,
  type Ledger,
  type TaskChange,
  type TaskEdit,
} from "../../ledger/ledger";
import { assigneeFields, checkNotExcused, existingTask } from "../../ledger/managerChecks";
import type { Catalog } from "../../ledger/taskRepository";
import { ApiError, invalidField, type Said } from "../../lib/apiError";
import { undoable } from "./decideUndo";

type Proposed = AssignTaskRequest & { id: TaskId };

const likenessOf = (task: Pick<Proposed, "assigneeId" | "date" | "start" | "title">) =>
  dayKey(task) + task.start + task.title.toLowerCase();

/** Sets apart what is there already. One stored task stands for one request, so twins stay twins. */
export function withoutExisting(ledger: Ledger, requests: Proposed[]) {
  const ownIds = new Set(requests.map(({ id }) => id));
  const others = [...ledger.tasks.values()].filter((task) => !ownIds.has(task.id) && !task.excuse);
  const alike = groupBy(others, likenessOf);

  const wanted: Proposed[] = [];
  const existingIds: TaskId[] = [];
  for (const request of requests) {
    const existing = !ledger.tasks.has(request.id) && alike[likenessOf(request)]?.pop();
    if (existing) existingIds.push(existing.id);
    else wanted.push(request);
  }
  return { wanted, existingIds };
}

/** Refuses with every task's fault, each under its whole path, and the status of the first. */
export function decideAssignments(
  ledger: Ledger,
  catalog: Catalog,
  requests: Proposed[],
): TaskChange[] {
  const room = createDayRoom(ledger);
  const ids = new Set<TaskId>();

  function decideOne(request: Proposed) {
    if (ids.has(request.id)) throw invalidField("id", "refusal.idTwice");
    ids.add(request.id);
    const changes = decideAssignment(ledger, catalog, request);
    // A task that was sent before has its room already.
    if (changes.length === 0) return [];
    if (!room.fits(request)) throw dayIsFull();
    room.take(request);
    return changes;
  }

  const fields: Record<string, Said> = {};
  let refusal: ApiError | undefined;
  const changes = requests.flatMap((request, place) => {
    try {
      return decideOne(request);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const [field = "id"] = Object.keys(error.details.fields ?? {});
      fields[`tasks.${place}.${field}`] = error.phrases[0];
      refusal ??= error;
      return [];
    }
  });
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.phrases, { fields });
  return changes;
}

type Decided = { changes: TaskChange[]; skipped: TaskId[] };

/** A task that someone else got to first is skipped. Any other refusal stops the whole batch. */
function decideEach<Item extends { id: TaskId }>(
  ledger: Ledger,
  items: Item[],
  decideOne: (item: Item) => TaskChange[],
): Decided {
  const decided: Decided = { changes: [], skipped: [] };
  for (const item of items) {
    try {
      if (ledger.tasks.has(item.id)) decided.changes.push(...decideOne(item));
      else decided.skipped.push(item.id);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 409)) throw error;
      decided.skipped.push(item.id);
    }
  }
  return { ...decided, changes: decided.changes.map((change) => undoable(ledger, change)) };
}

export function decideEdits(ledger: Ledger, catalog: Catalog, edits: TaskEdit[]): Decided {
  // A wrong assignee is refused even if every task would be skipped.
  for (const { assigneeId } of edits) if (assigneeId) assigneeFields(ledger, catalog, assigneeId);
  return decideEach(ledger, edits, ({ id, ...edit }) => {
    // A task may have been excused since the list was made. It goes along only if it was seen so.
    if (edit.seenStatus !== "excused") checkNotExcused(existingTask(ledger, id));
    return decideEdit(ledger, catalog, id, edit);
  });
}

/** A task that is gone already is as wanted, so a deletion is safe to repeat. */
export function decideDeletions(
  ledger: Ledger,
  shown: (SeenByManager & { id: TaskId })[],
): Decided {
  const held = shown.filter(({ id }) => ledger.tasks.has(id));
  return decideEach(ledger, held, ({ id, ...seen }) => decideDeletion(ledger, id, seen));
}
