import type {
  AssignTaskRequest,
  GroupId,
  SeenByManager,
  TaskId,
  TaskTypeId,
  UserId,
} from "@shiftpoints/contract";
import { isPastDeadline, type Present, soleGroupOf } from "@shiftpoints/rules";

import { ApiError, checkNotTooFar, invalidField, notFound, ownWork } from "../lib/apiError";
import { MANAGER } from "./flagView";
import { holderIn, type Ledger, type LedgerTask } from "./ledger";
import type { Catalog } from "./taskRepository";
import { statusOf, toTask } from "./taskView";

export function existingTask({ tasks, lead }: Ledger, id: TaskId): LedgerTask {
  const task = tasks.get(id);
  if (!task) throw lead?.ownTaskIds.has(id) ? ownWork() : notFound("Task");
  return task;
}

export const shownStatus = (task: LedgerTask, present: Present) =>
  task.excuse ? ("excused" as const) : statusOf(task, present);

export function checkNotExcused(task: LedgerTask) {
  if (task.excuse) {
    throw new ApiError(409, "task_changed", "refusal.excused", { reason: "excused" });
  }
}

export function checkNotWithdrawn(task: LedgerTask) {
  if (task.unassigned === "withdrawn") {
    const message = "refusal.withdrawn";
    throw new ApiError(409, "task_changed", message, { reason: "taken_away" });
  }
}

export const nobodyHasIt = () =>
  new ApiError(409, "task_changed", "refusal.unassigned", {
    reason: "taken_away",
  });

export function checkNotHandedOn(task: LedgerTask) {
  if (task.handedOnAs) {
    const message = "refusal.handedOn";
    throw new ApiError(409, "task_changed", message, { reason: "taken_away" });
  }
}

export function isAsSeen(task: LedgerTask, seen: SeenByManager, present: Present) {
  const { seenStatus, seenUpdatedAt } = seen;
  const hasOtherStatus = seenStatus && seenStatus !== shownStatus(task, present);
  const wasUpdated = seenUpdatedAt && Date.parse(seenUpdatedAt) !== Date.parse(task.updatedAt);
  return !hasOtherStatus && !wasUpdated;
}

/** Refuses a write from a screen that no longer shows the task as it is. */
export function checkSeen(task: LedgerTask, seen: SeenByManager, present: Present) {
  if (!isAsSeen(task, seen, present)) {
    checkNotExcused(task);
    const message = "refusal.taskChanged";
    throw new ApiError(409, "task_changed", message, {
      reason: "stale",
      task: toTask(task, present, MANAGER),
    });
  }
}

export function checkNotCompleted(task: LedgerTask, present: Present) {
  if (task.completedAt) {
    const message = "refusal.reopenFirst";
    throw new ApiError(409, "task_completed", message, { task: toTask(task, present, MANAGER) });
  }
}

/** Nobody is handed a miss: a task is given or moved only while its deadline lies ahead. */
export function checkDate(task: Pick<LedgerTask, "dueThrough" | "overnight">, present: Present) {
  if (isPastDeadline(task, present)) throw invalidField("date", "refusal.pastDate");
  checkNotTooFar("date", task.dueThrough, present.today);
}

/** Nobody who has left, or was removed, is given open work. */
export const isAssigneeGone = (ledger: Ledger, { assigneeId }: LedgerTask) =>
  !holderIn(ledger, assigneeId)?.active;

/** The fields of a task that say who has it and who gave it. */
export function memberFields({ members, lead }: Ledger, { manager }: Catalog, assigneeId: UserId) {
  // The save would refuse it too, but could not say which task of a batch or row of a file it is.
  if (assigneeId === lead?.scope.userId) throw ownWork("assigneeId");
  const member = members.get(assigneeId);
  if (!member) throw notFound("Member", "assigneeId");
  return {
    assigneeId,
    membershipId: member.id,
    assignerId: manager.userId,
    assignerName: manager.name,
  };
}

export function checkNotRemoved({ members }: Ledger, assigneeId: UserId) {
  if (members.get(assigneeId)?.active === false) {
    throw invalidField("assigneeId", "refusal.memberRemoved");
  }
}

/** `memberFields` for someone who is being given the task. */
export function assigneeFields(ledger: Ledger, catalog: Catalog, assigneeId: UserId) {
  checkNotRemoved(ledger, assigneeId);
  return memberFields(ledger, catalog, assigneeId);
}

export function typeFields({ types }: Catalog, typeId: TaskTypeId) {
  const type = types.find(({ id }) => id === typeId);
  if (!type) throw notFound("Type", "typeId");
  return { typeId, typeName: type.name, typeColor: type.color };
}

export function checkGroup({ groupIds }: Catalog, groupId: GroupId | null) {
  if (groupId && !groupIds.includes(groupId)) throw notFound("Group", "groupId");
}

type Grouped = Pick<AssignTaskRequest, "assigneeId" | "groupId" | "problemId">;

/**
 * The group that a request names. Without one: its problem's, or else the only one of its person's
 * groups that the author could have named.
 */
export function groupOfNewTask({ members }: Ledger, catalog: Catalog, request: Grouped) {
  if (request.groupId !== undefined) {
    checkGroup(catalog, request.groupId);
    return request.groupId;
  }
  const couldBeNamed = (id: GroupId) => catalog.groupIds.includes(id);
  const ofProblem = catalog.problems.find(({ id }) => id === request.problemId)?.groupId;
  if (ofProblem && couldBeNamed(ofProblem)) return ofProblem;
  return soleGroupOf(members.get(request.assigneeId)?.groupIds.filter(couldBeNamed) ?? []);
}
