import * as z from "zod/mini";

import { phraseSchema } from "./fault";
import { instant } from "./fields";
import { problemIdSchema, userIdSchema } from "./ids";
import { taskSchema } from "./task";

/** What a refusal about a task adds to an error, so that the caller can say what happened. */
const taskRefusal = z.object({
  reason: z
    .optional(
      z.enum([
        "taken_away",
        "rewritten",
        "reopened",
        "excused",
        "stale",
        "too_late",
        "done_by_other",
        "shared",
      ]),
    )
    .check(z.describe("Tells apart the cases of task_changed; too_late comes with task_missed.")),
  doneBy: z
    .optional(z.object({ userId: userIdSchema, userName: z.string(), completedAt: instant }))
    .check(z.describe("With done_by_other: who completed the shared task first.")),
  flagged: z
    .optional(z.literal(true))
    .check(z.describe("The refused work stands before the managers, as the caller's did_it flag.")),
  problemId: z
    .optional(problemIdSchema)
    .check(
      z.describe("What the refused call said was wrong has reached the managers, as this problem."),
    ),
  task: z
    .optional(taskSchema)
    .check(z.describe("The task as it now is, if the caller may see it.")),
});
export type TaskRefusal = z.infer<typeof taskRefusal>;

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string().check(z.describe("In the language of Accept-Language, or in English.")),
      fields: z.optional(z.record(z.string(), z.string())),
      phrases: z
        .optional(z.array(phraseSchema))
        .check(
          z.describe(
            "The sentences of `message`, for the app to word again. Their codes may change.",
          ),
        ),
      fieldPhrases: z
        .optional(z.record(z.string(), phraseSchema))
        .check(z.describe("The same for `fields`.")),
      ...taskRefusal.shape,
    }),
  })
  .register(z.globalRegistry, { id: "Error" });
export type ErrorBody = z.infer<typeof errorSchema>;

/** On every API answer: the server's clock when the request arrived, as an ISO instant. */
export const SERVER_TIME_HEADER = "x-server-time";
