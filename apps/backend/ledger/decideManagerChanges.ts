import { isDeepStrictEqual } from "node:util";

import {
  type AssignTaskRequest,
  EDITABLE_FIELDS,
  type ExcuseRequest,
  type ReopenRequest,
  type SeenByManager,
  type TaskChangeRequest,
  type TaskId,
  type UserId,
} from "@shiftpoints/contract";
import type { HeldChance, StoredEdits } from "@shiftpoints/infra/schema";
import {
  dueAtOf,
  isItsDayOver,
  laterOf,
  type Present,
  pointsEarnedBy,
  taskStatus,
  toInstant,
} from "@shiftpoints/rules";
import { union } from "es-toolkit/array";

import { ApiError, idTaken, invalidField, notFound } from "../lib/apiError";
import { askedProof } from "./askedProof";
import type { Ledger, LedgerTask, TaskChange } from "./ledger";
import {
  assigneeFields,
  checkDate,
  checkGroup,
  checkNotCompleted,
  checkNotExcused,
  checkNotHandedOn,
  checkNotRemoved,
  checkNotWithdrawn,
  checkSeen,
  existingTask,
  groupOfNewTask,
  isAssigneeGone,
  memberFields,
  nobodyHasIt,
  shownStatus,
  typeFields,
} from "./managerChecks";
import type { Catalog } from "./taskRepository";
import { canBeMissed, type StoredTask } from "./taskView";

const NOT_DONE = { note: null, results: null, check: null, completedAt: null, receivedAt: null };

type Assignment = AssignTaskRequest & { id: TaskId };

/** A task as it begins, with no check of whether its member can be given it. */
export function newTask(ledger: Ledger, catalog: Catalog, request: Assignment): LedgerTask {
  const { id, assigneeId, date, overnight = false } = request;
  const now = toInstant(ledger.present.now);
  return {
    id,
    companyId: catalog.companyId,
    title: request.title,
    description: request.description ?? "",
    date,
    start: request.start,
    overnight,
    durationMin: request.durationMin,
    points: request.points,
    dueThrough: date,
    keptDeadline: null,
    givenAt: now,
    updatedAt: now,
    reopenedAt: null,
    chances: null,
    flag: null,
    claims: null,
    claimantNames: null,
    excuse: null,
    handedOnAs: null,
    bonusTerms: null,
    groupId: groupOfNewTask(ledger, catalog, request),
    routineId: null,
    routineItemId: null,
    listOwnerId: null,
    heldUntil: null,
    unassigned: null,
    shared: false,
    unpaidIds: null,
    appliedActionIds: [],
    problemId: request.problemId ?? null,
    checkerName: null,
    ...askedProof(request),
    ...NOT_DONE,
    ...memberFields(ledger, catalog, assigneeId),
    ...typeFields(catalog, request.typeId),
  };
}

/** No change if the id is stored already, so an assignment is safe to repeat. */
export function decideAssignment(
  ledger: Ledger,
  catalog: Catalog,
  request: Assignment,
): TaskChange[] {
  const { id, assigneeId, date, overnight = false, problemId } = request;
  if (ledger.tasks.has(id)) return [];
  if (catalog.takenIds.includes(id)) throw idTaken();
  checkDate({ dueThrough: date, overnight }, ledger.present);
  checkNotRemoved(ledger, assigneeId);
  if (problemId && !catalog.problems.some((problem) => problem.id === problemId)) {
    throw notFound("Problem", "problemId");
  }

  const task = newTask(ledger, catalog, request);
  const event = { kind: "assigned", details: { assigneeId, date } } as const;
  return [{ taskId: id, task, event, push: { kind: "newTask" } }];
}

/** Remembers the time that the assignee has had so far: work done in it may still be on its way. */
function withPresentChance(task: LedgerTask, { zone }: Present): HeldChance[] {
  const chance = presentChance(task, zone);
  const { assigneeId, date, until } = chance;
  const chances = task.chances ?? [];
  const isKnown = chances.some(
    (held) => held.assigneeId === assigneeId && held.date === date && held.until >= until,
  );
  return isKnown ? chances : [...chances, chance];
}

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

/**
 * A lead who edits or reopens a shared task could otherwise make points for herself. Any routine's
 * task may have been on a list, and a tick from that time can still be credited.
 */
const unpaidAfterChange = ({ lead }: Ledger, { routineId, unpaidIds }: LedgerTask) =>
  lead && routineId ? union(unpaidIds ?? [], [lead.scope.userId]) : unpaidIds;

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

export function decideDeletion(ledger: Ledger, taskId: TaskId, seen: SeenByManager): TaskChange[] {
  const task = existingTask(ledger, taskId);
  checkSeen(task, seen, ledger.present);
  checkNotCompleted(task, ledger.present);
  // A routine deletes planned tasks by the thousand, and nobody has answered their steps.
  const steps = task.date <= ledger.present.today ? task.steps : null;
  const { title, typeId, date, start, overnight, groupId } = task;
  const details = { deleted: { title, steps, typeId, date, start, overnight, groupId } };
  return [{ taskId, task: null, event: { kind: "deleted", details } }];
}

/**
 * Gives a completed, missed or excused task the deadline that it would have if it were dated today.
 * A shared one returns to its list.
 */
export function decideReopening(
  ledger: Ledger,
  taskId: TaskId,
  request: ReopenRequest,
): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  checkSeen(before, request, present);
  checkNotHandedOn(before);

  if (!canBeMissed(before)) throw nobodyHasIt();

  const was = shownStatus(before, present);
  const reason = request.reason || null;
  const push = before.unassigned ? undefined : ({ kind: "reopened", reason } as const);
  // A repeated request must not move the reopening past a tap that is still on its way.
  if (was === "assigned") {
    const event = { kind: "reopened", note: reason } as const;
    return before.flag ? [{ taskId, task: { ...before, flag: null }, event, push }] : [];
  }
  // A completion that was not true can always be undone, and the work then given to another.
  if (!before.completedAt && !before.shared && isAssigneeGone(ledger, before)) {
    throw new ApiError(409, "member_removed", "refusal.cannotReopen");
  }

  const task = {
    ...before,
    ...NOT_DONE,
    unassigned: before.shared ? ("anyone" as const) : null,
    unpaidIds: unpaidAfterChange(ledger, before),
    check: was === "completed" ? null : before.check,
    flag: null,
    excuse: null,
    dueThrough: laterOf(before.date, present.today),
    reopenedAt: toInstant(present.now),
    // Undoing a completion asks for the work again. A miss may only be work that has not arrived.
    chances: was === "completed" ? null : withPresentChance(before, present),
  };
  const points = was === "completed" ? pointsEarnedBy(before.assigneeId, before) : undefined;
  const details = {
    was,
    points,
    ...(before.shared && ({ shared: true, waitsAgain: true } as const)),
  };
  const event = { kind: "reopened", note: reason, details } as const;
  return [{ taskId, task, event, push }];
}

/**
 * No change if a manager has excused the task already. A departure's excuse is replaced, since that
 * one ends with her return. The deadline stays, for work that is on its way.
 */
export function decideExcuse(ledger: Ledger, taskId: TaskId, request: ExcuseRequest): TaskChange[] {
  const { present } = ledger;
  const before = existingTask(ledger, taskId);
  const reason = request.reason || null;
  // An excuse whose answer was lost is sent again, with the same reason.
  const byManager = before.excuse?.departure ? null : before.excuse;
  if (byManager?.reason !== reason) checkSeen(before, request, present);
  if (byManager) return [];
  checkNotCompleted(before, present);
  checkNotWithdrawn(before);

  const at = before.excuse?.at ?? toInstant(present.now);
  const task = { ...before, flag: null, excuse: { reason, at } };
  return [{ taskId, task, event: { kind: "excused", note: reason } }];
}

type Timed = Pick<
  StoredTask,
  "assigneeId" | "date" | "dueThrough" | "overnight" | "givenAt" | "reopenedAt"
>;

/** The time in which the assignee can complete a task, as it now stands. */
function presentChance(task: Timed, zone: string): HeldChance {
  const { assigneeId, date, givenAt, reopenedAt } = task;
  const from = laterOf(givenAt, reopenedAt ?? givenAt);
  return { assigneeId, date, from, until: dueAtOf(task, zone) };
}
