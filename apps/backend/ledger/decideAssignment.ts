import type { AssignTaskRequest, TaskId } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import { idTaken, notFound } from "../lib/apiError";
import { askedProof } from "./askedProof";
import type { Ledger, LedgerTask, TaskChange } from "./ledger";
import {
  checkDate,
  checkNotRemoved,
  groupOfNewTask,
  memberFields,
  typeFields,
} from "./managerChecks";
import type { Catalog } from "./taskRepository";

export const NOT_DONE = {
  note: null,
  results: null,
  check: null,
  completedAt: null,
  receivedAt: null,
};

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
