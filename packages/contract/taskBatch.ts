import * as z from "zod/mini";

import { fault } from "./fault";
import { body, localDate, sentTaskId, trueOrFalse } from "./fields";
import { taskIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { assignTaskRequest, seenByManager, taskSchema } from "./task";
import { meanwhileSchema } from "./taskHistory";

const MOST = LIMITS.tasksPerRequest;

/** A list that is too long is cut before it is read, so that it is refused quickly. */
const batchOf = <Item extends z.ZodMiniType>(item: Item) =>
  z.pipe(
    z.transform((list: z.input<Item>[]) => (Array.isArray(list) ? list.slice(0, MOST + 1) : list)),
    z
      .array(item, fault("validation.list"))
      .check(z.maxLength(MOST, fault("validation.tooManyTasks", { most: MOST }))),
  );

const assigneeId = z.optional(assignTaskRequest.shape.assigneeId);
const shownTask = z.extend(seenByManager, { id: sentTaskId });

export const assignBatchRequest = body({
  tasks: batchOf(assignTaskRequest),
  skipExisting: z
    .optional(trueOrFalse("skipExisting"))
    .check(z.describe("Leaves out a task whose person has one of that title, date and start.")),
});

export const assignedBatchSchema = z.object({
  tasks: z.array(taskSchema),
  existing: z
    .optional(z.array(taskSchema))
    .check(z.describe("With `skipExisting`: those that were there already.")),
});
export type AssignedBatch = z.infer<typeof assignedBatchSchema>;

/** Tasks are named by `ids`, or by `tasks` where there is more to say of each. */
const namesTasksOnce = (request: { ids?: unknown; tasks?: unknown }) =>
  Boolean(request.ids) !== Boolean(request.tasks);
const NAME_TASKS = { path: ["ids"], error: fault("validation.idsOrTasks") };

export const changeBatchRequest = body({
  ids: z.optional(batchOf(sentTaskId)),
  tasks: z.optional(batchOf(z.extend(shownTask, { assigneeId }))),
  assigneeId,
  date: z.optional(localDate),
}).check(z.refine(namesTasksOnce, NAME_TASKS));
export type ChangeBatchRequest = z.infer<typeof changeBatchRequest>;

export const deleteBatchRequest = body({
  ids: z.optional(batchOf(sentTaskId)),
  tasks: z.optional(batchOf(shownTask)),
}).check(z.refine(namesTasksOnce, NAME_TASKS));
export type DeleteBatchRequest = z.infer<typeof deleteBatchRequest>;

export const undoBatchRequest = body(deleteBatchRequest.shape).check(
  z.refine(namesTasksOnce, NAME_TASKS),
);

export const changedBatchSchema = z.object({
  tasks: z.array(taskSchema),
  skipped: z
    .array(taskIdSchema)
    .check(z.describe("Completed, deleted, or no longer as they were shown.")),
  meanwhile: meanwhileSchema,
});
export type ChangedBatch = z.infer<typeof changedBatchSchema>;

export const deletedBatchSchema = z.object({
  skipped: z
    .array(taskIdSchema)
    .check(z.describe("Kept: completed, or no longer as they were shown.")),
  meanwhile: meanwhileSchema,
});
export type DeletedBatch = z.infer<typeof deletedBatchSchema>;
