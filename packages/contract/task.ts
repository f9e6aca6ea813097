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
  text,
  wholeNumber,
} from "./fields";
import { LIMITS } from "./limits";

export const taskSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    assigneeId: z.string(),
    assignerId: z.string(),
    assignerName: z.string(),
    title: z.string(),
    description: z.string(),
    typeId: z.string(),
    typeName: z.string(),
    typeColor: z.string(),
    date: localDate,
    start: localTime,
    durationMin: count,
    points: count,
    status: z.enum(TASK_STATUSES),
    note: z.string().nullable(),
    dueThrough: localDate.describe("Its date, or the day on which a manager last reopened it."),
    givenAt: instant.describe("When it was given to this person for this date."),
    reopenedAt: instant.nullable(),
    completedAt: instant.nullable(),
    receivedAt: instant.nullable().describe("When the completion reached the server."),
    updatedAt: instant,
  })
  .meta({ id: "Task" });
export type Task = z.infer<typeof taskSchema>;

const taskFields = body({
  assigneeId: id("Choose a member"),
  title: text("Title", LIMITS.title),
  description: text("Description", LIMITS.description).nullish(),
  typeId: id("Choose a type"),
  date: localDate,
  start: localTime,
  durationMin: wholeNumber("Duration", LIMITS.durationMin),
  points: wholeNumber("Points", LIMITS.points),
});

export const assignTaskRequest = taskFields.extend({ id: id("The id must be a UUID").optional() });
export type AssignTaskRequest = z.infer<typeof assignTaskRequest>;

export const taskChangeRequest = taskFields.partial();
export type TaskChangeRequest = z.infer<typeof taskChangeRequest>;

/** Trimmed; an empty note is null. */
export const noteField = text("Note", LIMITS.note)
  .nullish()
  .transform((note) => note || null);

export const completeRequest = body({
  note: noteField,
  completedAt: sentInstant.nullish(),
  actionId: text("The action's id", LIMITS.opaqueId).nullish(),
});
export type CompleteRequest = z.infer<typeof completeRequest>;
