import * as z from "zod/mini";

import { excuseRequest, flagRequest, settledSchema, settleRequest, unflagQuery } from "../flag";
import { LIMITS } from "../limits";
import { completedSchema } from "../week";
import type { RouteTable } from "./route";
import { taskParams } from "./taskRoutes";

export const flagRoutes = {
  "POST /tasks/{id}/flag": {
    summary:
      "Tell the managers that one's task cannot be done, or was ticked by mistake. Safe to repeat",
    who: "memberOrFormer",
    params: taskParams,
    body: flagRequest,
    answer: z.pick(completedSchema, { task: true, day: true }),
    refusals: {
      409: "task_completed, task_not_completed for a mistake, or task_changed if it is not the caller's, is excused, or is not as the caller saw it",
      429: "Too many problems, or photos still to come",
    },
  },
  "DELETE /tasks/{id}/flag": {
    summary: "Withdraw the flag on one's own task, or as a manager or a lead dismiss another's",
    who: "member",
    params: taskParams,
    query: unflagQuery,
    status: 204,
    refusals: { 404: "No such task", 409: "task_changed if it is not as the manager saw it" },
  },
  "POST /tasks/{id}/excuse": {
    summary: "Take a task out of every figure, and keep it on its day",
    who: "managerOrLead",
    params: taskParams,
    body: excuseRequest,
    status: 204,
    refusals: {
      404: "No such task",
      409: "task_completed, or task_changed if it is not as the caller saw it",
    },
  },
  "POST /tasks/settle": {
    summary:
      "Excuse, reopen, credit, pass or send back several tasks, or dismiss their flags or misses",
    who: "managerOrLead",
    body: settleRequest,
    mostBodyBytes: LIMITS.bulkBodyBytes,
    answer: settledSchema,
  },
} satisfies RouteTable;
