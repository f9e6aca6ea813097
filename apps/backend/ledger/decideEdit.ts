import { isDeepStrictEqual } from "node:util";

import {
  EDITABLE_FIELDS,
  type SeenByManager,
  type TaskChangeRequest,
  type TaskId,
  type UserId,
} from "@shiftpoints/contract";
import type { StoredEdits } from "@shiftpoints/infra/schema";
import { isItsDayOver, taskStatus, toInstant } from "@shiftpoints/rules";

import { invalidField } from "../lib/apiError";
import { askedProof } from "./askedProof";
import { unpaidAfterChange, withPresentChance } from "./forLaterCompletions";
import type { Ledger, LedgerTask, TaskChange } from "./ledger";
import {
  assigneeFields,
  checkDate,
  checkGroup,
  checkNotCompleted,
  checkNotExcused,
  checkNotHandedOn,
  checkNotWithdrawn,
  checkSeen,
  existingTask,
  isAssigneeGone,
  nobodyHasIt,
  typeFields,
} from "./managerChecks";
import type { Catalog } from "./taskRepository";

export function editsBetween(before: LedgerTask, after: LedgerTask): StoredEdits {
  const edited = EDITABLE_FIELDS.filter((field) => !isDeepStrictEqual(before[field], after[field]));
  return Object.fromEntries(
    edited.map((field) => [field, { from: before[field], to: after[field] }]),
  );
}

function wasReassignedAfter({ givenAt, chances, assigneeId }: LedgerTask, at?: string | null) {
  const last = chances?.at(-1);
  return at && last && last.assigneeId !== assigneeId && Date.parse(givenAt) > Date.parse(at);
}

/** A Send back is about one person's work, and its note is for her alone. */
const checkFor = (assigneeId: UserId, before: LedgerTask) =>
  assigneeId === before.assigneeId ? before.check : null;

/** Puts an unassigned task on someone's day, as `wanted` has it. Only a list keeps a miss. */
export function decideGiving(ledger: Ledger, catalog: Catalog, wanted: LedgerTask): TaskChange[] {
  const { present } = ledger;
  const { id: taskId, assigneeId, date } = wanted;
  const before = existingTask(ledger, taskId);
  const task: LedgerTask = {
    ...wanted,
    ...assigneeFields(ledger, catalog, assigneeId),
    ...typeFields(catalog, wanted.typeId),
    unassigned: null,
    shared: false,
    excuse: null,
    check: checkFor(assigneeId, before),
    dueThrough: date,
    givenAt: toInstant(present.now),
    chances: before.heldUntil ? withPresentChance(before, present) : before.chances,
  };
  checkDate(task, present);
  const details = { assigneeId, date, edits: editsBetween(before, task) };
  return [{ taskId, task, event: { kind: "assigned", details }, push: { kind: "newTask" } }];
}

/** Edits a shared task that stays on its list. */
function decideListedEdit(
  ledger: Ledger,
  catalog: Catalog,
  { before, edited }: { before: LedgerTask; edited: LedgerTask },
  seen: SeenByManager,
): TaskChange[] {
  const { present } = ledger;
  const edits = editsBetween(before, edited);
  checkNotExcused(before);
  if (Object.keys(edits).length === 0) return [];
  checkSeen(before, seen, present);
  if (taskStatus(before, present) !== "missed") checkDate(edited, present);

  const task = { ...edited, ...typeFields(catalog, edited.typeId) };
  return [{ taskId: task.id, task, event: { kind: "edited", details: { edits } } }];
}

/**
 * Edits, moves or reassigns a task. An excused one can only be handed on, and then counts again.
 * The ledger must hold today, where a past day's task may land.
 */
export function decideEdit(
  ledger: Ledger,
  catalog: Catalog,
  taskId: TaskId,
  { seenStatus, seenUpdatedAt, ...fields }: TaskChangeRequest,
): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  const description = fields.description === undefined ? before.description : fields.description;
  const { groupId = before.groupId } = fields;
  // A deleted group's task can still be edited, and keeps that group.
  if (groupId !== before.groupId) checkGroup(catalog, groupId);
  const edited = { ...before, ...fields, groupId, description: description ?? "" };
  const task = { ...edited, ...askedProof(edited), unpaidIds: unpaidAfterChange(ledger, before) };
  if (before.unassigned === "anyone" && !fields.assigneeId && task.date === before.date) {
    return decideListedEdit(
      ledger,
      catalog,
      { before, edited: task },
      { seenStatus, seenUpdatedAt },
    );
  }
  if (before.unassigned) {
    checkNotWithdrawn(before);
    if (!fields.assigneeId) throw nobodyHasIt();
    checkSeen(before, { seenStatus, seenUpdatedAt }, present);
    const date = fields.date ?? (isItsDayOver(task, present) ? present.today : task.date);
    return decideGiving(ledger, catalog, { ...task, date });
  }
  const isReassigned = task.assigneeId !== before.assigneeId;
  if (!isReassigned && task.date === before.date) checkNotExcused(before);

  // An edit whose answer was lost is sent again, and finds the task as it wants it.
  const isAsWanted = Object.keys(editsBetween(before, task)).length === 0;
  // Reassigning a miss moves it too, which is not the move that was asked for.
  const isOthersMove =
    fields.date && !fields.assigneeId && wasReassignedAfter(before, seenUpdatedAt);
  if (isAsWanted && !isOthersMove && !before.completedAt) return [];
  checkSeen(before, { seenStatus, seenUpdatedAt }, present);
  checkNotCompleted(before, present);
  checkNotHandedOn(before);

  const wasMissed = taskStatus(before, present) === "missed";
  const isOfPastDay = isItsDayOver(before, present) || isItsDayOver(task, present);
  if (isOfPastDay && isReassigned && task.date === before.date) task.date = present.today;
  const isMoved = task.date !== before.date;

  if (isMoved) task.dueThrough = task.date;
  if (isMoved || !wasMissed) checkDate(task, present);
  if (isReassigned) Object.assign(task, assigneeFields(ledger, catalog, task.assigneeId));
  const getsNewTime = isMoved || (wasMissed && taskStatus(task, present) !== "missed");
  if (getsNewTime && isAssigneeGone(ledger, task)) {
    throw invalidField("assigneeId", "refusal.needsNewAssignee");
  }
  if (isMoved || isReassigned) {
    task.givenAt = toInstant(present.now);
    task.flag = null;
    task.excuse = null;
    task.check = checkFor(task.assigneeId, before);
    task.chances = withPresentChance(before, present);
  }
  Object.assign(task, typeFields(catalog, task.typeId));

  const event = { kind: "edited", details: { edits: editsBetween(before, task) } } as const;
  return [{ taskId, task, event, push: isReassigned ? { kind: "newTask" } : undefined }];
}
