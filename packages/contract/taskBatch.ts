import * as z from "zod";

import { body, localDate, sentTaskId } from "./fields";
import { taskIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { assignTaskRequest, seenByManager, taskSchema } from "./task";

const MOST = LIMITS.tasksPerRequest;

/** A list that is too long is cut before it is read, so that it is refused quickly. */
const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess(
    (list: z.input<Item>[]) => (Array.isArray(list) ? list.slice(0, MOST + 1) : list),
    z.array(item, "Send a list").max(MOST, `Send at most ${MOST} tasks at a time`),
  );

const assigneeId = assignTaskRequest.shape.assigneeId.optional();
const shownTask = seenByManager.extend({ id: sentTaskId });

export const assignBatchRequest = body({ tasks: batchOf(assignTaskRequest) });
export const assignedBatchSchema = z.object({ tasks: z.array(taskSchema) });

/** Tasks are named by `ids`, or by `tasks` where there is more to say of each. */
const namesTasksOnce = (request: { ids?: unknown; tasks?: unknown }) =>
  Boolean(request.ids) !== Boolean(request.tasks);
const NAME_TASKS = { path: ["ids"], error: "Send either ids or tasks" };

export const changeBatchRequest = body({
  ids: batchOf(sentTaskId).optional(),
  tasks: batchOf(shownTask.extend({ assigneeId })).optional(),
  assigneeId,
  date: localDate.optional(),
}).refine(namesTasksOnce, NAME_TASKS);
export type ChangeBatchRequest = z.infer<typeof changeBatchRequest>;

export const deleteBatchRequest = body({
  ids: batchOf(sentTaskId).optional(),
  tasks: batchOf(shownTask).optional(),
}).refine(namesTasksOnce, NAME_TASKS);
export type DeleteBatchRequest = z.infer<typeof deleteBatchRequest>;

export const changedBatchSchema = z.object({
  tasks: z.array(taskSchema),
  skipped: z.array(taskIdSchema).describe("Completed, deleted, or no longer as they were shown."),
});
export type ChangedBatch = z.infer<typeof changedBatchSchema>;

export const deletedBatchSchema = z.object({
  skipped: z.array(taskIdSchema).describe("Kept: completed, or no longer as they were shown."),
});
export type DeletedBatch = z.infer<typeof deletedBatchSchema>;
