import { TASK_STATUSES } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import {
  body,
  count,
  id,
  instant,
  localDate,
  localTime,
  sentGroupId,
  sentInstant,
  sentProblemId,
  sentTaskId,
  sentUserId,
  text,
  trueOrFalse,
  wholeNumber,
} from "./fields";
import {
  companyIdSchema,
  groupIdSchema,
  problemIdSchema,
  routineIdSchema,
  taskIdSchema,
  taskTypeIdSchema,
  userIdSchema,
} from "./ids";
import { LIMITS } from "./limits";
import {
  askedProofFields,
  checkSchema,
  proofFields,
  seenSteps,
  sentResults,
  stepResultSchema,
  stepSchema,
} from "./proof";
import { syncQuery } from "./sync";

/** What "Can't do it" offers. */
export const CANT_DO_REASONS = ["no_access", "no_supplies", "broken", "did_it", "other"] as const;
export const FLAG_REASONS = [...CANT_DO_REASONS, "mistake"] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

/** A member's word to the managers about a task. It changes no status and no figure. */
export const flagSchema = z.object({
  reason: z.enum(FLAG_REASONS),
  note: z
    .nullable(z.string())
    .check(z.describe("Null for anyone but its writer and those in charge.")),
  at: instant,
  // Release 1.1.0 cached flags without it.
  userId: z.optional(userIdSchema).check(z.describe("Who raised it. Always sent.")),
  completedAt: z
    .optional(instant)
    .check(z.describe("With did_it: when the work was ticked, if it was.")),
  handOver: z
    .optional(z.object({ userName: z.string(), date: localDate }))
    .check(
      z.describe("On work done before the task left its person: her name, and its date then."),
    ),
  ...proofFields,
});
export type Flag = z.infer<typeof flagSchema>;

export const excuseFields = {
  reason: z.nullable(z.string()),
  byDeparture: z
    .optional(z.boolean())
    .check(z.describe("Its assignee's going excused it, so it has no reason.")),
};

// Typed as an id, which it is for every task on somebody's day. `unassigned` marks the others.
const assigneeId = z
  .nullable(userIdSchema)
  .check(z.describe("Null only for a shared task that nobody has completed.")) as unknown;

export const taskSchema = z
  .object({
    id: taskIdSchema,
    companyId: companyIdSchema,
    assigneeId: assigneeId as typeof userIdSchema,
    unassigned: z
      .optional(z.literal(true))
      .check(
        z.describe("It is on nobody's day. An `assigneeId` is then whom it was last meant for."),
      ),
    shared: z
      .optional(z.literal(true))
      .check(
        z.describe("It is on a list for anyone, or was completed from one. It is in no rate."),
      ),
    unpaidIds: z
      .optional(z.array(userIdSchema))
      .check(z.describe("On a shared task: the leads who wrote or changed it. It pays them 0.")),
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
      ._default(z.boolean(), false)
      .check(z.describe("It belongs to the night that begins on its date.")),
    dueAt: z
      .optional(instant)
      .check(z.describe("Its deadline, from which it is missed. Always sent.")),
    keptDeadline: z
      .nullish(instant)
      .check(
        z.describe("Sent only where `dueAt` dates from before a change of the company's zone."),
      ),
    routineId: z
      .nullish(routineIdSchema)
      .check(z.describe("The routine that made it. Always sent.")),
    routineItemId: z
      .nullish(z.string())
      .check(
        z.describe(
          "The routine's item that it follows. Null once a manager has changed it singly.",
        ),
      ),
    groupId: z.nullish(groupIdSchema).check(z.describe("Null if it belongs to no group.")),
    durationMin: count,
    points: count,
    status: z.enum(TASK_STATUSES),
    note: z.nullable(z.string()),
    flag: z._default(z.nullable(flagSchema), null),
    moreFlags: z
      .optional(z.array(flagSchema))
      .check(z.describe("Where several stand: those after `flag`, with the assignee's own last.")),
    excuse: z
      .nullish(z.object(excuseFields))
      .check(z.describe("Set if it is excused, and so counts in no figure. Always sent.")),
    dueThrough: localDate.check(
      z.describe("Its date, or the day on which a manager last reopened it."),
    ),
    givenAt: instant.check(z.describe("When it was given to this person for this date.")),
    reopenedAt: z.nullable(instant),
    earlierChances: z
      .optional(z.array(z.object({ from: instant, until: instant })))
      .check(
        z.describe(
          "When this person could complete it before a manager's change. Absent if never.",
        ),
      ),
    handedOnAs: z
      .optional(taskIdSchema)
      .check(
        z.describe("Only on a miss that stayed behind: the id of the task that was handed on."),
      ),
    bonusTerms: z
      .optional(
        z.object({
          owedSince: instant.check(z.describe("The bonus counts the task as given then.")),
          departure: z
            .optional(z.object({ at: instant, tasks: count }))
            .check(
              z.describe(
                "When its assignee left with the day unfinished, and the day's tasks then.",
              ),
            ),
        }),
      )
      .check(z.describe("Absent unless undone work has left its day.")),
    steps: z
      .optional(z.array(stepSchema))
      .check(
        z.describe(
          "This and the next four are left out of a task that asks for nothing but the tap.",
        ),
      ),
    notBefore: z
      .optional(z.boolean())
      .check(z.describe("It cannot be completed before its start.")),
    needsCheck: z
      .optional(z.boolean())
      .check(z.describe("Once completed, it waits for a manager's Pass or Send back.")),
    results: z
      .optional(z.array(stepResultSchema))
      .check(z.describe("Empty until it is completed, and if it was credited without answers.")),
    check: z
      .nullish(checkSchema)
      .check(z.describe("The Pass of its completion, or the Send back that reopened it.")),
    problemId: z
      .optional(problemIdSchema)
      .check(z.describe("Only on a task that was made from a problem.")),
    completedAt: z.nullable(instant),
    receivedAt: z.nullable(instant).check(z.describe("When the completion reached the server.")),
    updatedAt: instant,
  })
  .register(z.globalRegistry, { id: "Task" });
export type Task = z.infer<typeof taskSchema>;

const taskFields = body({
  assigneeId: sentUserId,
  title: text("title", LIMITS.title),
  description: z.nullish(text("description", LIMITS.description)),
  typeId: id(fault("validation.type")).brand<"TaskTypeId", "inout">(),
  date: localDate,
  start: localTime,
  overnight: z.optional(trueOrFalse("overnight")),
  durationMin: wholeNumber("duration", LIMITS.durationMin),
  points: wholeNumber("points", LIMITS.points),
  ...askedProofFields,
  groupId: z
    .nullish(sentGroupId)
    .check(
      z.describe("Null for none. A new task without it gets its person's, if she has just one."),
    ),
});

/** What a task asks for, apart from who has it, on which date and for which group. */
export const DETAIL_FIELDS = [
  "title",
  "description",
  "typeId",
  "start",
  "overnight",
  "durationMin",
  "points",
  "steps",
  "notBefore",
  "needsCheck",
] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export const EDITABLE_FIELDS = ["assigneeId", "date", "groupId", ...DETAIL_FIELDS] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

export const assignTaskRequest = z.extend(taskFields, {
  id: z.optional(sentTaskId),
  problemId: z.nullish(sentProblemId).check(z.describe("Completing the task closes this problem.")),
});
export type AssignTaskRequest = z.infer<typeof assignTaskRequest>;

/** What the manager's screen showed. A write is refused if the task is no longer like that. */
export const seenByManager = z.object({
  seenStatus: z.optional(z.enum([...TASK_STATUSES, "excused"], fault("validation.seenStatus"))),
  seenUpdatedAt: z.optional(sentInstant),
});
export type SeenByManager = z.infer<typeof seenByManager>;

export const taskChangeRequest = z.extend(z.partial(taskFields), seenByManager.shape);
export type TaskChangeRequest = z.infer<typeof taskChangeRequest>;

export const reopenRequest = body({
  reason: z.nullish(text("reason", LIMITS.note)),
  ...seenByManager.shape,
});
export type ReopenRequest = z.infer<typeof reopenRequest>;

/** Trimmed; an empty note is null. */
export const noteField = z.pipe(
  z.nullish(text("note", LIMITS.note)),
  z.transform((note) => note || null),
);

export const checkRequest = body({
  passed: trueOrFalse("passed"),
  note: noteField,
  ...seenByManager.shape,
});
export type CheckRequest = z.infer<typeof checkRequest>;

/** What the employee's screen showed. A completion is refused if one of these has changed. */
export const seenByEmployee = z.partial(
  z.object(
    {
      date: localDate,
      title: z.string(fault("validation.seenTitle")),
      description: z.string(fault("validation.seenDescription")),
      steps: seenSteps,
    },
    fault("validation.seenTask"),
  ),
);

export const completeRequest = body({
  seen: z.nullish(seenByEmployee),
  note: noteField,
  results: z.nullish(sentResults),
  completedAt: z.nullish(sentInstant),
  actionId: z.nullish(text("actionId", LIMITS.opaqueId)),
  sync: z.nullish(syncQuery).check(z.describe("Asks for `sync` and `profile` in the answer.")),
});
export type CompleteRequest = z.infer<typeof completeRequest>;
