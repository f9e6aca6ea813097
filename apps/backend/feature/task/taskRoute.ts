import {
  assignTaskRequest,
  completedSchema,
  completeRequest,
  taskChangeRequest,
  taskSchema,
} from "@shiftpoints/contract";
import { presentAt } from "@shiftpoints/rules";

import { idParams, recordId } from "../../lib/ids";
import type { Feature } from "../../lib/route";
import { createAssignmentUsecase, visibleTask } from "./assignmentUsecase";
import { createCompletionUsecase } from "./completionUsecase";

const NO_TASK = { 404: "No such task" };
const COMPLETED = { 409: "The task is completed" };

export const taskRoutes: Feature = (route, guards, services) => {
  const assignment = createAssignmentUsecase(services);
  const complete = createCompletionUsecase(services);
  const taskId = (params: { id: string }) => recordId(params.id, "Task");

  route(
    {
      method: "post",
      path: "/tasks",
      summary: "Assign a task. The same id sent again makes no second one",
      guard: guards.manager,
      body: assignTaskRequest,
      status: 201,
      answer: taskSchema,
      refusals: { 404: "No such member or type", 409: "The id is another company's" },
    },
    ({ caller, body }) => assignment.assign(caller, body),
  );

  route(
    {
      method: "get",
      path: "/tasks/{id}",
      summary: "One of the caller's tasks, or any of the company's for a manager",
      guard: guards.member,
      params: idParams,
      answer: taskSchema,
      refusals: NO_TASK,
    },
    ({ caller, params }) => {
      const present = presentAt(services.clock(), caller.zone);
      return visibleTask(services.database.db, caller, taskId(params), present);
    },
  );

  route(
    {
      method: "patch",
      path: "/tasks/{id}",
      summary: "Edit, move or reassign a task",
      guard: guards.manager,
      params: idParams,
      body: taskChangeRequest,
      answer: taskSchema,
      refusals: { 404: "No such task, member or type", ...COMPLETED },
    },
    ({ caller, params, body }) => assignment.edit(caller, taskId(params), body),
  );

  route(
    {
      method: "delete",
      path: "/tasks/{id}",
      summary: "Delete a task",
      guard: guards.manager,
      params: idParams,
      status: 204,
      refusals: { ...NO_TASK, ...COMPLETED },
    },
    ({ caller, params }) => assignment.remove(caller, taskId(params)),
  );

  route(
    {
      method: "post",
      path: "/tasks/{id}/reopen",
      summary: "Open a completed or missed task again, until tonight",
      guard: guards.manager,
      params: idParams,
      answer: taskSchema,
      refusals: NO_TASK,
    },
    ({ caller, params }) => assignment.reopen(caller, taskId(params)),
  );

  route(
    {
      method: "post",
      path: "/tasks/{id}/complete",
      summary: "Complete one of the caller's tasks. Safe to repeat",
      guard: guards.member,
      params: idParams,
      body: completeRequest,
      answer: completedSchema,
      refusals: {
        409: "The task is not the caller's, or was reopened since this tap",
        422: "task_missed or task_not_due",
      },
    },
    ({ caller, params, body }) => complete(caller, params.id, body),
  );
};
