import { companyIdSchema, FLAG_REASONS, type Task, taskIdSchema } from "@shiftpoints/contract";
import * as z from "zod/mini";

/** The server did not answer. That says nothing against the action which was being sent. */
export const OUTAGES = [
  "noConnection",
  "timeout",
  "foreignAnswer",
  "tokenDropped",
  "noServer",
  "keychain",
] as const;
export type Outage = (typeof OUTAGES)[number];

const failureSchema = z.enum([...OUTAGES, "serverDeclined", "answerNotStored", "needsUpdate"]);
export type Failure = z.infer<typeof failureSchema>;

const everyRefusal = z.object({
  /** The server put the work before the managers, as a `did_it` flag with its time and note. */
  isFlagged: z.optional(z.boolean()),
  /** The employee has said that she ticked it by mistake. */
  isDisowned: z.optional(z.boolean()),
});

const refusalSchema = z.discriminatedUnion("kind", [
  z.extend(everyRefusal, {
    kind: z.literal("changed"),
    /** Absent where the server did not say. */
    how: z.optional(z.enum(["takenAway", "rewritten", "reopened", "excused"])),
    /** The task as it was when the server refused. */
    task: z.optional(
      z.object({
        date: z.iso.date(),
        title: z.string(),
        description: z.string(),
        updatedAt: z.string(),
      }),
    ),
  }),
  /**
   * `outdone`: the task was completed before, with another note.
   * `removed`: she was no member. It alone is not final, and is lifted if she returns.
   */
  z.extend(everyRefusal, { kind: z.enum(["notDue", "missed", "outdone", "tooLate", "removed"]) }),
  /** A reason that this release has no words for, so it keeps the server's. */
  z.extend(everyRefusal, { kind: z.literal("other"), serverMessage: z.string() }),
]);
export type Refusal = z.infer<typeof refusalSchema>;

/** Where an accepted completion earned something other than its toast said. */
const correctionSchema = z.object({
  points: z.optional(z.object({ shown: z.int(), earned: z.int() })),
  bonus: z.optional(z.object({ shown: z.int(), openTitle: z.string(), isMissed: z.boolean() })),
});
export type Correction = z.infer<typeof correctionSchema>;

const everyAction = z.object({
  version: z.literal(3),
  id: z.string(),
  taskId: taskIdSchema,
  /** Null where versions 1 and 2 did not keep it. */
  companyId: z.nullable(companyIdSchema),
  /** Its place in the queue. Times cannot give the order, since a clock can be put back. */
  position: z.int(),
  note: z.nullable(z.string()),

  /** What the employee saw. It also names the work once its task has left the phone. */
  title: z.string(),
  date: z.iso.date(),
  /** Null where version 1 did not keep it. */
  description: z.nullable(z.string()),
  /** The task's `updatedAt` on that screen. Null likewise. */
  seenUpdatedAt: z.nullable(z.string()),
  timeZone: z.string(),

  /** The failed tries that count towards the back-off. */
  tries: z.int(),
  /** Epoch milliseconds on the server's clock; null until a try has failed. */
  nextTryAt: z.nullable(z.number()),
  lastError: z.nullable(failureSchema),

  /** With either of these the action is not sent again. It waits to be read and dismissed. */
  refusal: z.nullable(refusalSchema),
  correction: z.nullable(correctionSchema),
  /** The refusal or correction has had its toast. */
  wasAnnounced: z.boolean(),
});

const completionSchema = z.extend(everyAction, {
  kind: z.literal("completion"),
  completedAt: z.iso.datetime(),
  /** The day on which it was due, from which its time to arrive is counted. */
  dueThrough: z.iso.date(),
  /** What its toast said. Null where version 1 did not keep it. */
  shownPoints: z.nullable(z.int()),
  shownBonus: z.int(),
});

export type Completion = z.infer<typeof completionSchema>;

const flagActionSchema = z.extend(everyAction, {
  kind: z.literal("flag"),
  /** Null withdraws the task's flag. */
  reason: z.nullable(z.enum(FLAG_REASONS)),
  madeAt: z.iso.datetime(),
});
export type FlagAction = z.infer<typeof flagActionSchema>;

/** The stored form. A later release must keep reading every version that was ever written. */
export const pendingActionSchema = z.discriminatedUnion("kind", [
  completionSchema,
  flagActionSchema,
]);
export type PendingAction = z.infer<typeof pendingActionSchema>;

/** Reads an action as release 1.1.0 stored it: today's form without its company. */
export const version2Schema = z.pipe(
  z.pipe(
    z.looseObject({ version: z.literal(2) }),
    z.transform((stored): unknown => ({ ...stored, version: 3, companyId: null })),
  ),
  pendingActionSchema,
);

/** When the employee did it. */
export const timeOf = (action: PendingAction): string =>
  action.kind === "completion" ? action.completedAt : action.madeAt;

/** What every new action has. The queue gives it its position. */
export const newAction = (id: string, seen: Task, note: string | null, timeZone: string) => ({
  version: 3 as const,
  id,
  taskId: seen.id,
  companyId: seen.companyId,
  position: 0,
  note,
  title: seen.title,
  date: seen.date,
  description: seen.description,
  seenUpdatedAt: seen.updatedAt,
  timeZone,
  tries: 0,
  nextTryAt: null,
  lastError: null,
  refusal: null,
  correction: null,
  wasAnnounced: false,
});

export const isWaiting = (action: PendingAction): boolean => !action.refusal && !action.correction;

export const isMistakeFlag = (action: PendingAction): boolean =>
  action.kind === "flag" && action.reason === "mistake";

/** Whether this copy of a task is from after the one on which the action was made. */
export const isNewerThanSeen = (task: Pick<Task, "updatedAt">, action: PendingAction): boolean =>
  task.updatedAt > (action.seenUpdatedAt ?? timeOf(action));

/** The server takes an action only while its task still reads like this. */
export const seenIn = ({ date, title, description }: PendingAction) => ({
  date,
  title,
  description: description ?? undefined,
});
