import * as z from "zod/mini";

import { count, instant, localDate, localTime } from "./fields";
import { routineIdSchema, taskIdSchema } from "./ids";
import { proofFields, stepSchema } from "./proof";
import { FLAG_REASONS } from "./task";

const fromTo = <Value extends z.ZodMiniType>(value: Value) => z.object({ from: value, to: value });

/** Only the fields that an edit changed. A member, a type and a group are given by name. */
const taskEditsSchema = z.partial(
  z.object({
    assignee: fromTo(z.string()),
    date: fromTo(localDate),
    title: fromTo(z.string()),
    description: fromTo(z.string()),
    type: fromTo(z.string()),
    group: fromTo(z.nullable(z.string())).check(
      z.describe(
        "Null for none, and empty for a group that the reader neither oversees nor is in.",
      ),
    ),
    start: fromTo(localTime),
    overnight: fromTo(z.boolean()),
    durationMin: fromTo(count),
    points: fromTo(count),
    steps: fromTo(z.array(stepSchema)),
    notBefore: fromTo(z.boolean()),
    needsCheck: fromTo(z.boolean()),
  }),
);
export type TaskEdits = z.infer<typeof taskEditsSchema>;

export const TASK_EVENT_KINDS = [
  "assigned",
  "edited",
  "completed",
  "reopened",
  "deleted",
  "restored",
  "flagged",
  "flag_withdrawn",
  "flag_dismissed",
  "miss_dismissed",
  "excused",
  "handed_on",
  "credited",
  "unassigned",
  "passed",
  "also_completed",
] as const;
export type TaskEventKind = (typeof TASK_EVENT_KINDS)[number];

export const taskEventSchema = z
  .object({
    at: instant.check(z.describe("When the server stored it.")),
    kind: z.enum(TASK_EVENT_KINDS),
    actorName: z
      .nullable(z.string())
      .check(
        z.describe(
          "Null for a reopening that release 1.0.0 stored, and where a restore repeated a removal.",
        ),
      ),
    note: z.nullable(z.string()).check(z.describe("The employee's note, or the manager's reason.")),
    assigneeName: z
      .optional(z.string())
      .check(
        z.describe("With assigned and credited: who got it. With a check: whose work it was."),
      ),
    date: z
      .optional(localDate)
      .check(z.describe("With assigned, credited and a check: the date that it was for.")),
    routineId: z.optional(routineIdSchema).check(z.describe("Where a routine made the change.")),
    handedOnTo: z
      .optional(z.object({ name: z.string(), date: localDate }))
      .check(
        z.describe(
          "With handed_on, which begins a miss that stayed behind: who got its task, for when.",
        ),
      ),
    changes: z
      .optional(taskEditsSchema)
      .check(z.describe("With edited, and with any other event that changed these fields.")),
    completedAt: z
      .optional(instant)
      .check(z.describe("With any completion, flagged and a check: when the work was done.")),
    points: z
      .optional(count)
      .check(z.describe("With completed and credited: earned. With reopened: taken back.")),
    reason: z.optional(z.enum(FLAG_REASONS)).check(z.describe("With flagged.")),
    flaggedAt: z
      .optional(instant)
      .check(z.describe("With flagged: the flag's own time. Release 1.1.0 did not keep it.")),
    departure: z
      .optional(z.enum(["excused", "returned", "dismissed"]))
      .check(
        z.describe(
          "Of a task that a departure excused, at that event and later. With reopened: its assignee returned. With miss_dismissed: it stays excused.",
        ),
      ),
    was: z
      .optional(z.enum(["completed", "missed", "excused"]))
      .check(z.describe("With reopened, where it is known.")),
    shared: z
      .optional(z.literal(true))
      .check(z.describe("The event put the task on a shared list, or completed it from one.")),
    sentBack: z.optional(z.literal(true)).check(z.describe("With reopened: a check did it.")),
    ...proofFields,
  })
  .register(z.globalRegistry, { id: "TaskEvent" });
export type TaskEvent = z.infer<typeof taskEventSchema>;

export const meanwhileSchema = z
  .optional(z.array(z.object({ taskId: taskIdSchema, event: taskEventSchema })))
  .check(z.describe("If any task was skipped: the latest change to each such task."));
export type Meanwhile = z.infer<typeof meanwhileSchema>;

/** Oldest first. */
export const taskHistorySchema = z.object({ events: z.array(taskEventSchema) });
export type TaskHistory = z.infer<typeof taskHistorySchema>;
