import { LIMITS } from "../limits";
import {
  assignBatchRequest,
  assignedBatchSchema,
  changeBatchRequest,
  changedBatchSchema,
  deleteBatchRequest,
  deletedBatchSchema,
  undoBatchRequest,
} from "../taskBatch";
import type { RouteTable } from "./route";

const BULK = { who: "managerOrLead", mostBodyBytes: LIMITS.bulkBodyBytes } as const;

export const batchRoutes = {
  "POST /tasks/batch": {
    ...BULK,
    summary: "Assign many tasks, all or none. Ids sent again make no second task",
    body: assignBatchRequest,
    status: 201,
    answer: assignedBatchSchema,
    refusals: {
      404: "No such member, type, group or problem",
      409: "id_taken, problem_closed or problem_in_repair",
    },
  },
  "PATCH /tasks/batch": {
    ...BULK,
    summary: "Reassign or move many tasks, all or none, skipping those that changed meanwhile",
    body: changeBatchRequest,
    answer: changedBatchSchema,
    refusals: { 404: "No such member" },
  },
  "POST /tasks/batch/delete": {
    ...BULK,
    summary: "Delete many tasks, skipping those that changed meanwhile",
    body: deleteBatchRequest,
    answer: deletedBatchSchema,
  },
  "POST /tasks/batch/undo": {
    ...BULK,
    summary: "Take back your own batch's reassigning, moving or deleting of tasks unchanged since",
    body: undoBatchRequest,
    answer: changedBatchSchema,
  },
} satisfies RouteTable;
