import * as z from "zod/mini";

import { instant } from "./fields";
import { routineIdSchema, userIdSchema } from "./ids";
import { taskSchema } from "./task";

const sharedTaskSchema = z
  .extend(taskSchema, { assigneeId: z.null() })
  .register(z.globalRegistry, { id: "SharedTask" });
export type SharedTask = z.infer<typeof sharedTaskSchema>;

/** All that colleagues learn of a completion. */
const doneTaskSchema = z.extend(
  z.pick(taskSchema, {
    id: true,
    routineId: true,
    groupId: true,
    title: true,
    date: true,
    start: true,
    overnight: true,
    dueThrough: true,
  }),
  { dueAt: instant, userId: userIdSchema, userName: z.string(), completedAt: instant },
);
export type DoneSharedTask = z.infer<typeof doneTaskSchema>;

export const sharedTasksSchema = z.object({
  tasks: z
    .array(sharedTaskSchema)
    .check(z.describe("What the caller may complete now. `points` is what she would earn.")),
  done: z
    .array(doneTaskSchema)
    .check(z.describe("What anyone has completed of her lists, until its deadline.")),
  upcoming: z
    .array(sharedTaskSchema)
    .check(z.describe("Tomorrow's, and tonight's while last night's list still runs.")),
  lists: z.array(
    z.object({
      routineId: routineIdSchema,
      name: z.nullable(z.string()).check(z.describe("Null once the routine has been ended.")),
    }),
  ),
  mark: z
    .optional(z.string())
    .check(z.describe("What GET /sync has as `sharedMark` while this answer holds.")),
});
export type SharedTasks = z.infer<typeof sharedTasksSchema>;
