import * as z from "zod";

import { taskSchema } from "./task";

/** What a refusal about a task adds to an error, so that the caller can say what happened. */
const taskRefusal = z.object({
  reason: z
    .enum(["taken_away", "rewritten", "reopened", "excused", "stale", "too_late"])
    .optional()
    .describe("Tells apart the cases of task_changed; too_late comes with task_missed."),
  flagged: z
    .literal(true)
    .optional()
    .describe("The refused work stands before the managers, as the caller's did_it flag."),
  task: taskSchema.optional().describe("The task as it now is, if the caller may see it."),
});
export type TaskRefusal = z.infer<typeof taskRefusal>;

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      ...taskRefusal.shape,
    }),
  })
  .meta({ id: "Error" });
export type ErrorBody = z.infer<typeof errorSchema>;

/** On every API answer: the server's clock when the request arrived, as an ISO instant. */
export const SERVER_TIME_HEADER = "x-server-time";
