import * as z from "zod/mini";

import { idInAddress } from "../ids";
import {
  assignTaskRequest,
  checkRequest,
  completeRequest,
  reopenRequest,
  seenByManager,
  taskChangeRequest,
  taskSchema,
} from "../task";
import { taskHistorySchema } from "../taskHistory";
import { completedSchema } from "../week";
import type { RouteTable } from "./route";

export const taskParams = z.object({ id: idInAddress<"TaskId">() });

const NO_TASK = { 404: "No such task" };
const COMPLETED = { 409: "task_completed, or task_changed if it is not as the caller saw it" };

export const taskRoutes = {
  "POST /tasks": {
    summary: "Assign a task. The same id sent again makes no second one",
    who: "managerOrLead",
    body: assignTaskRequest,
    status: 201,
    answer: taskSchema,
    refusals: {
      404: "No such member, type, group or problem",
      409: "id_taken, problem_closed or problem_in_repair",
    },
  },
  "GET /tasks/{id}": {
    summary: "One of the caller's tasks, or one that she reads as a manager or a lead",
    who: "member",
    params: taskParams,
    answer: taskSchema,
    refusals: NO_TASK,
  },
  "GET /tasks/{id}/history": {
    summary: "Every change to a task that the caller may see, oldest first",
    who: "member",
    params: taskParams,
    answer: taskHistorySchema,
    refusals: NO_TASK,
  },
  "PATCH /tasks/{id}": {
    summary: "Edit, move or reassign a task",
    who: "managerOrLead",
    params: taskParams,
    body: taskChangeRequest,
    answer: taskSchema,
    refusals: { 404: "No such task, member, type or group", ...COMPLETED },
  },
  "DELETE /tasks/{id}": {
    summary: "Delete a task",
    who: "managerOrLead",
    params: taskParams,
    query: seenByManager,
    status: 204,
    refusals: { ...NO_TASK, ...COMPLETED },
  },
  "POST /tasks/{id}/reopen": {
    summary: "Open a completed, missed or excused task again, with the deadline of one dated today",
    who: "managerOrLead",
    params: taskParams,
    body: reopenRequest,
    answer: taskSchema,
    refusals: {
      ...NO_TASK,
      409: "member_removed, or task_changed if it is not as the caller saw it",
    },
  },
  "POST /tasks/{id}/check": {
    summary: "Pass completed work that needs a check, or send it back. Safe to repeat",
    who: "managerOrLead",
    params: taskParams,
    body: checkRequest,
    answer: taskSchema,
    refusals: {
      ...NO_TASK,
      403: "manager_only, or own_work for a lead and while somebody else could check it",
      409: "task_not_completed, no_check_needed, task_disowned, or task_changed if it is not as the caller saw it",
    },
  },
  "POST /tasks/{id}/complete": {
    summary: "Complete one of the caller's tasks, or one of her shared lists. Safe to repeat",
    who: "memberOrFormer",
    params: taskParams,
    body: completeRequest,
    answer: completedSchema,
    refusals: {
      409: "The task is not the caller's, is not as the caller saw it, or was reopened since this tap",
      422: "task_missed, task_not_due or proof_missing",
      429: "Too many problems, or photos still to come",
    },
  },
} satisfies RouteTable;
