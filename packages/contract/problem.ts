import { isOutOfRange, TASK_STATUSES } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import {
  body,
  id,
  instant,
  localDate,
  localTime,
  sentGroupId,
  sentInstant,
  sentProblemId,
  sentTaskId,
  text,
} from "./fields";
import { narrowing } from "./group";
import { groupIdSchema, problemIdSchema, taskIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { sentPhotoId, sentReadings, stepSchema } from "./proof";
import { noteField } from "./task";

export const PROBLEM_KINDS = ["reported", "broken", "reading"] as const;

const repairSchema = z.union([
  z.object({
    status: z.enum([...TASK_STATUSES, "excused"]),
    assigneeId: userIdSchema,
    assigneeName: z.string(),
    date: localDate,
    start: localTime,
    overnight: z.boolean(),
  }),
  z.object({ status: z.literal("deleted") }),
]);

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
    groupId: z.nullish(groupIdSchema).check(z.describe("Null if it belongs to no group.")),
    repairTaskId: z
      .nullable(taskIdSchema)
      .check(z.describe("The task made from it, if the caller may see that.")),
    repair: z
      .optional(repairSchema)
      .check(
        z.describe("How that task stands. Of several, a completed one, or else the one due last."),
      ),
    isInRepair: z
      .boolean()
      .check(z.describe("That task is open, whether or not the caller may see it.")),
    closedAt: z.nullable(instant),
    closedByName: z.nullable(z.string()).check(z.describe("The manager or lead who closed it.")),
    closingNote: z.nullable(z.string()),
    wasRepaired: z.boolean().check(z.describe("It was closed by the completion of its task.")),
  })
  .register(z.globalRegistry, { id: "Problem" });
export type Problem = z.infer<typeof problemSchema>;

const NEXT_PAGE = /^((open|closed)_\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/;

export const problemsQuery = z.object({
  after: z.optional(z.string().check(z.regex(NEXT_PAGE, fault("validation.afterPage")))),
  mine: z
    .optional(z.string())
    .check(z.describe("With `true`, a manager or a lead too gets only her own.")),
  ...narrowing,
});

export const problemsSchema = z.object({
  problems: z.array(problemSchema).check(z.describe("The open ones first, and then the newest.")),
  next: z.optional(z.string()).check(z.describe("If there are more: the `after` that gives them.")),
});
export type Problems = z.infer<typeof problemsSchema>;

const TOO_MANY_PHOTOS = fault("validation.tooManyPhotos", { most: LIMITS.photosPerProblem });

export const problemRequest = body({
  id: z.optional(sentProblemId).check(z.describe("With it, the call is safe to repeat.")),
  text: z.nullish(text("text", LIMITS.note)),
  photoIds: z.nullish(
    z
      .array(sentPhotoId, fault("validation.list"))
      .check(z.maxLength(LIMITS.photosPerProblem, TOO_MANY_PHOTOS)),
  ),
  readings: z
    .pipe(
      z.nullish(sentReadings),
      z.transform((sent) => sent?.filter(({ step, value }) => isOutOfRange(step, value))),
    )
    .check(z.describe("From a task that could not be completed. Those out of range are kept.")),
  taskId: z.nullish(sentTaskId),
  taskTitle: z
    .nullish(text("title", LIMITS.title))
    .check(z.describe("As her screen showed it, in case the task was renamed since.")),
  groupId: z
    .nullish(sentGroupId)
    .check(
      z.describe(
        "Null for none. Left out, or unless she is in it or oversees it: its task's, or else her only one.",
      ),
    ),
  companyId: z
    .nullish(id(fault("validation.uuid")).brand<"CompanyId", "inout">())
    .check(z.describe("Where it was made, in case she has changed companies since.")),
  reportedAt: z
    .nullish(sentInstant)
    .check(z.describe("When it was made, if that was not just now.")),
}).check(
  z.refine(
    (problem) => Boolean(problem.text || problem.photoIds?.length || problem.readings?.length),
    {
      path: ["text"],
      error: fault("validation.wordsOrPhoto"),
    },
  ),
);
export type ProblemRequest = z.infer<typeof problemRequest>;

export const closeProblemRequest = body({ note: noteField });
