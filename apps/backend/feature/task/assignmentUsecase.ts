import { randomUUID } from "node:crypto";

import {
  type AssignTaskRequest,
  LIMITS,
  type MembershipId,
  type TaskChangeRequest,
  type TaskId,
  type TaskTypeId,
  type UserId,
} from "@shiftpoints/contract";
import {
  addMonths,
  earliestOpenDate,
  laterOf,
  type Present,
  presentAt,
  toInstant,
} from "@shiftpoints/rules";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { ApiError, invalidField, notFound } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { listTaskTypes } from "../company/taskTypeRepository";
import { queuePushes } from "../push/pushQueue";
import { type LockedMember, lockMembers } from "../team/memberRepository";
import { applyTaskChange } from "./taskChange";
import { findTask, lockTaskId, type TaskRow } from "./taskRepository";

const NOT_DONE = { note: null, completedAt: null, receivedAt: null };

function checkDate({ date, overnight }: Pick<TaskRow, "date" | "overnight">, at: Present) {
  if (date < earliestOpenDate(overnight, at))
    throw invalidField("date", "Choose today or a later date");
  if (date > addMonths(at.today, LIMITS.monthsAhead)) {
    throw invalidField("date", `A task can be at most ${LIMITS.monthsAhead / 12} years ahead`);
  }
}

function activeAssignee(members: LockedMember[], userId: UserId): MembershipId {
  const member = members.find((locked) => locked.userId === userId);
  if (!member) throw notFound("Member", "assigneeId");
  if (!member.active) throw invalidField("assigneeId", "This member was removed from the company");
  return member.id;
}

async function checkType(tx: Queryable, caller: ActiveMember, typeId: TaskTypeId) {
  const types = await listTaskTypes(tx, caller);
  if (!types.some(({ id }) => id === typeId)) throw notFound("Type", "typeId");
}

function checkNotCompleted(task: TaskRow) {
  if (task.completedAt) {
    throw new ApiError(409, "task_completed", "This task is completed. Reopen it first.");
  }
}

/** A task that the caller may see: their own, or any of the company's for a manager. */
export async function visibleTask(db: Queryable, caller: ActiveMember, id: TaskId, at: Present) {
  const task = await findTask(db, id, at);
  if (task?.companyId !== caller.companyId) throw notFound("Task");
  if (caller.role !== "manager" && task.assigneeId !== caller.userId) throw notFound("Task");
  return task;
}

export function createAssignmentUsecase({ database: { transaction }, clock }: Services) {
  /** Read once the locks are held, so that stored times follow the order of the changes. */
  function present({ zone }: ActiveMember) {
    const at = presentAt(clock(), zone);
    return { now: toInstant(at.now), today: at.today, zone, at };
  }

  /** Locks a task, its assignee and perhaps a new one, and gives the task as it then is. */
  async function lockTask(tx: Queryable, caller: ActiveMember, id: TaskId, newAssigneeId?: UserId) {
    await lockTaskId(tx, { id });
    const { assigneeId } = await visibleTask(tx, caller, id, present(caller).at);
    const members = await lockMembers(tx, caller.companyId, [assigneeId, newAssigneeId]);
    const memberId = onlyRow(members.filter((member) => member.userId === assigneeId)).id;
    const moment = present(caller);
    const task = await visibleTask(tx, caller, id, moment.at);
    return { before: { ...task, memberId }, members, ...moment };
  }

  return {
    assign: (
      caller: ActiveMember,
      { id = randomUUID() as TaskId, ...request }: AssignTaskRequest,
    ) =>
      transaction(async (tx) => {
        await lockTaskId(tx, { id });
        const repeated = await findTask(tx, id, present(caller).at);
        if (repeated?.companyId === caller.companyId) return repeated;
        if (repeated) throw new ApiError(409, "id_taken", "This id is taken. Send another.");

        const members = await lockMembers(tx, caller.companyId, [request.assigneeId]);
        const { now, today, zone, at } = present(caller);
        const overnight = request.overnight ?? false;
        checkDate({ date: request.date, overnight }, at);
        const after: TaskRow = {
          ...request,
          ...NOT_DONE,
          id,
          companyId: caller.companyId,
          memberId: activeAssignee(members, request.assigneeId),
          assignerId: caller.userId,
          description: request.description ?? "",
          overnight,
          dueThrough: request.date,
          givenAt: now,
          reopenedAt: null,
          updatedAt: now,
        };
        await checkType(tx, caller, after.typeId);
        await applyTaskChange(tx, { before: null, after, today, zone });
        await queuePushes(tx, [{ memberId: after.memberId, kind: "newTask", taskId: id }], now);
        return visibleTask(tx, caller, id, at);
      }),

    edit: (caller: ActiveMember, id: TaskId, change: TaskChangeRequest) =>
      transaction(async (tx) => {
        const { before, members, now, today, zone, at } = await lockTask(
          tx,
          caller,
          id,
          change.assigneeId,
        );
        checkNotCompleted(before);
        const edited = { ...before, ...change };
        const after = { ...edited, description: edited.description ?? "", updatedAt: now };

        if (after.date !== before.date) {
          checkDate(after, at);
          after.dueThrough = after.date;
          after.givenAt = now;
        }
        const isReassigned = after.assigneeId !== before.assigneeId;
        if (isReassigned) {
          after.memberId = activeAssignee(members, after.assigneeId);
          after.assignerId = caller.userId;
          after.givenAt = now;
        }
        if (after.typeId !== before.typeId) await checkType(tx, caller, after.typeId);

        await applyTaskChange(tx, { before, after, today, zone });
        if (isReassigned)
          await queuePushes(tx, [{ memberId: after.memberId, kind: "newTask", taskId: id }], now);
        return visibleTask(tx, caller, id, at);
      }),

    remove: (caller: ActiveMember, id: TaskId) =>
      transaction(async (tx) => {
        const { before, today, zone } = await lockTask(tx, caller, id);
        checkNotCompleted(before);
        await applyTaskChange(tx, { before, after: null, today, zone });
      }),

    reopen: (caller: ActiveMember, id: TaskId) =>
      transaction(async (tx) => {
        const { before, now, today, zone, at } = await lockTask(tx, caller, id);
        // A repeated request must not move the reopening past a tap that is still on its way.
        if (before.status !== "assigned") {
          const dueThrough = laterOf(before.date, today);
          const after = { ...before, ...NOT_DONE, dueThrough, reopenedAt: now, updatedAt: now };
          await applyTaskChange(tx, { before, after, today, zone });
          await queuePushes(tx, [{ memberId: after.memberId, kind: "reopened", taskId: id }], now);
        }
        return visibleTask(tx, caller, id, at);
      }),
  };
}
