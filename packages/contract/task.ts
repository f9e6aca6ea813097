import { TASK_STATUSES } from "@shiftpoints/rules";
import * as z from "zod";

import {
  body,
  count,
  id,
  instant,
  localDate,
  localTime,
  sentInstant,
  sentTaskId,
  sentUserId,
  text,
  trueOrFalse,
  wholeNumber,
} from "./fields";
import {
  companyIdSchema,
  routineIdSchema,
  taskIdSchema,
  taskTypeIdSchema,
  userIdSchema,
} from "./ids";
import { LIMITS } from "./limits";
import { syncQuery } from "./sync";

/** What "Can't do it" offers. */
export const CANT_DO_REASONS = ["no_access", "no_supplies", "broken", "did_it", "other"] as const;
export const FLAG_REASONS = [...CANT_DO_REASONS, "mistake"] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

/** A member's word to the managers about a task. It changes no status and no figure. */
export const flagSchema = z.object({
  reason: z.enum(FLAG_REASONS),
  note: z.string().nullable().describe("Null for anyone but its writer and the managers."),
  at: instant,
  // Release 1.1.0 cached flags without it.
  userId: userIdSchema.optional().describe("Who raised it. Always sent."),
  completedAt: instant.optional().describe("With did_it: when the work was ticked, if it was."),
  handOver: z
    .object({ userName: z.string(), date: localDate })
    .optional()
    .describe("On work done before the task left its person: her name, and its date then."),
});
export type Flag = z.infer<typeof flagSchema>;

export const taskSchema = z
  .object({
    id: taskIdSchema,
    companyId: companyIdSchema,
    assigneeId: userIdSchema,
    assignerId: userIdSchema,
    assignerName: z.string(),
    title: z.string(),
    description: z.string(),
    typeId: taskTypeIdSchema,
    typeName: z.string(),
    typeColor: z.string(),
    date: localDate,
    start: localTime,
    // Release 1.0.0 cached tasks without `overnight`, `dueAt` and `flag`, and those must still be read.
    overnight: z
      .boolean()
      .default(false)
      .describe("It belongs to the night that begins on its date."),
    dueAt: instant.optional().describe("Its deadline, from which it is missed. Always sent."),
    keptDeadline: instant
      .nullish()
      .describe("Sent only where `dueAt` dates from before a change of the company's zone."),
    routineId: routineIdSchema.nullish().describe("The routine that made it. Always sent."),
    routineItemId: z
      .string()
      .nullish()
      .describe("The routine's item that it follows. Null once a manager has changed it singly."),
    durationMin: count,
    points: count,
    status: z.enum(TASK_STATUSES),
    note: z.string().nullable(),
    flag: flagSchema.nullable().default(null),
    moreFlags: z
      .array(flagSchema)
      .optional()
      .describe("Where several stand: those after `flag`, with the assignee's own last."),
    excuse: z
      .object({ reason: z.string().nullable() })
      .nullish()
      .describe("Set if it is excused, and so counts in no figure. Always sent."),
    dueThrough: localDate.describe("Its date, or the day on which a manager last reopened it."),
    givenAt: instant.describe("When it was given to this person for this date."),
    reopenedAt: instant.nullable(),
    earlierChances: z
      .array(z.object({ from: instant, until: instant }))
      .optional()
      .describe("When this person could complete it before a manager's change. Absent if never."),
    handedOnAs: taskIdSchema
      .optional()
      .describe("Only on a miss that stayed behind: the id of the task that was handed on."),
    bonusTerms: z
      .object({
        owedSince: instant.describe("The bonus counts the task as given then."),
        departure: z
          .object({ at: instant, tasks: count })
          .optional()
          .describe("When its assignee left with the day unfinished, and the day's tasks then."),
      })
      .optional()
      .describe("Absent unless undone work has left its day."),
    completedAt: instant.nullable(),
    receivedAt: instant.nullable().describe("When the completion reached the server."),
    updatedAt: instant,
  })
  .meta({ id: "Task" });
export type Task = z.infer<typeof taskSchema>;

const taskFields = body({
  assigneeId: sentUserId,
  title: text("Title", LIMITS.title),
  description: text("Description", LIMITS.description).nullish(),
  typeId: id("Choose a type").brand<"TaskTypeId", "inout">(),
  date: localDate,
  start: localTime,
  overnight: trueOrFalse("Overnight").optional(),
  durationMin: wholeNumber("Duration", LIMITS.durationMin),
  points: wholeNumber("Points", LIMITS.points),
});

/** What a manager can edit in a task that stays with its person on its date. */
export const DETAIL_FIELDS = [
  "title",
  "description",
  "typeId",
  "start",
  "overnight",
  "durationMin",
  "points",
] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export const EDITABLE_FIELDS = ["assigneeId", "date", ...DETAIL_FIELDS] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

export const assignTaskRequest = taskFields.extend({
  id: sentTaskId.optional(),
});
export type AssignTaskRequest = z.infer<typeof assignTaskRequest>;

/** What the manager's screen showed. A write is refused if the task is no longer like that. */
export const seenByManager = z.object({
  seenStatus: z
    .enum([...TASK_STATUSES, "excused"], "Send the task's status as it was shown")
    .optional(),
  seenUpdatedAt: sentInstant.optional(),
});
export type SeenByManager = z.infer<typeof seenByManager>;

export const taskChangeRequest = taskFields.partial().extend(seenByManager.shape);
export type TaskChangeRequest = z.infer<typeof taskChangeRequest>;

export const reopenRequest = body({
  reason: text("Reason", LIMITS.note).nullish(),
  ...seenByManager.shape,
});
export type ReopenRequest = z.infer<typeof reopenRequest>;

/** Trimmed; an empty note is null. */
export const noteField = text("Note", LIMITS.note)
  .nullish()
  .transform((note) => note || null);

/** What the employee's screen showed. A completion is refused if one of these has changed. */
export const seenByEmployee = z
  .object(
    {
      date: localDate,
      title: z.string("The title that was shown must be text"),
      description: z.string("The description that was shown must be text"),
    },
    "Send the date, title and description that were shown",
  )
  .partial();

export const completeRequest = body({
  seen: seenByEmployee.nullish(),
  note: noteField,
  completedAt: sentInstant.nullish(),
  actionId: text("The action's id", LIMITS.opaqueId).nullish(),
  withRevisionBefore: trueOrFalse("withRevisionBefore").nullish(),
  sync: syncQuery.nullish().describe("Asks for `sync` and `profile` in the answer."),
});
export type CompleteRequest = z.infer<typeof completeRequest>;
