import * as z from "zod/mini";

import { fault } from "./fault";
import { body, instant, sentInstant, sentProblemId, sentTaskId, text } from "./fields";
import { problemIdSchema, taskIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { sentPhotoId, stepSchema } from "./proof";
import { noteField } from "./task";

export const PROBLEM_KINDS = ["reported", "broken", "reading"] as const;

export const problemSchema = z
  .object({
    id: problemIdSchema,
    kind: z
      .enum(PROBLEM_KINDS)
      .check(z.describe("It was reported as such, or opened by a flag or by a bad reading.")),
    text: z.string().check(z.describe("The reporter's own words, which may be none.")),
    photoIds: z.array(z.string()),
    readings: z
      .array(z.object({ step: stepSchema, value: z.number() }))
      .check(z.describe("Those that were out of range.")),
    reporterId: userIdSchema,
    reporterName: z.string(),
    reportedAt: instant,
    taskId: z.nullable(taskIdSchema).check(z.describe("The task at which it was found.")),
    taskTitle: z.nullable(z.string()).check(z.describe("That task's title at the time.")),
    repairTaskId: z.nullable(taskIdSchema).check(z.describe("The latest task made from it.")),
    closedAt: z.nullable(instant),
    closedByName: z.nullable(z.string()),
    closingNote: z.nullable(z.string()),
    wasRepaired: z.boolean().check(z.describe("It was closed by the completion of its task.")),
  })
  .register(z.globalRegistry, { id: "Problem" });
export type Problem = z.infer<typeof problemSchema>;

export const problemsSchema = z.object({
  problems: z.array(problemSchema).check(z.describe("The open ones first, and then the newest.")),
});

const TOO_MANY_PHOTOS = fault("validation.tooManyPhotos", { most: LIMITS.photosPerProblem });

export const problemRequest = body({
  id: z.optional(sentProblemId).check(z.describe("With it, the call is safe to repeat.")),
  text: z.nullish(text("text", LIMITS.note)),
  photoIds: z.nullish(
    z
      .array(sentPhotoId, fault("validation.list"))
      .check(z.maxLength(LIMITS.photosPerProblem, TOO_MANY_PHOTOS)),
  ),
  taskId: z.nullish(sentTaskId),
  reportedAt: z
    .nullish(sentInstant)
    .check(z.describe("When it was made, if that was not just now.")),
}).check(
  z.refine((problem) => Boolean(problem.text || problem.photoIds?.length), {
    path: ["text"],
    error: fault("validation.wordsOrPhoto"),
  }),
);
export type ProblemRequest = z.infer<typeof problemRequest>;

export const closeProblemRequest = body({ note: noteField });
