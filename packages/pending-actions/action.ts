import { companyIdSchema, FLAG_REASONS, type Task, taskIdSchema } from "@shiftpoints/contract";
import * as z from "zod";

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
  isFlagged: z.boolean().optional(),
  /** The employee has said that she ticked it by mistake. */
  isDisowned: z.boolean().optional(),
});

const refusalSchema = z.discriminatedUnion("kind", [
  everyRefusal.extend({
    kind: z.literal("changed"),
    /** Absent where the server did not say. */
    how: z.enum(["takenAway", "rewritten", "reopened", "excused"]).optional(),
    /** The task as it was when the server refused. */
    task: z
      .object({
        date: z.iso.date(),
        title: z.string(),
        description: z.string(),
        updatedAt: z.string(),
      })
      .optional(),
  }),
  /**
   * `outdone`: the task was completed before, with another note.
   * `removed`: she was no member. It alone is not final, and is lifted if she returns.
   */
  everyRefusal.extend({ kind: z.enum(["notDue", "missed", "outdone", "tooLate", "removed"]) }),
  /** A reason that this release has no words for, so it keeps the server's. */
  everyRefusal.extend({ kind: z.literal("other"), serverMessage: z.string() }),
]);
export type Refusal = z.infer<typeof refusalSchema>;

/** Where an accepted completion earned something other than its toast said. */
const correctionSchema = z.object({
  points: z.object({ shown: z.int(), earned: z.int() }).optional(),
  bonus: z.object({ shown: z.int(), openTitle: z.string(), isMissed: z.boolean() }).optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

const everyAction = z.object({
  version: z.literal(3),
  id: z.string(),
  taskId: taskIdSchema,
  /** Null where versions 1 and 2 did not keep it. */
  companyId: companyIdSchema.nullable(),
  /** Its place in the queue. Times cannot give the order, since a clock can be put back. */
  position: z.int(),
  note: z.string().nullable(),

  /** What the employee saw. It also names the work once its task has left the phone. */
  title: z.string(),
  date: z.iso.date(),
  /** Null where version 1 did not keep it. */
  description: z.string().nullable(),
  /** The task's `updatedAt` on that screen. Null likewise. */
  seenUpdatedAt: z.string().nullable(),
  timeZone: z.string(),

  /** The failed tries that count towards the back-off. */
  tries: z.int(),
  /** Epoch milliseconds on the server's clock; null until a try has failed. */
  nextTryAt: z.number().nullable(),
  lastError: failureSchema.nullable(),

  /** With either of these the action is not sent again. It waits to be read and dismissed. */
  refusal: refusalSchema.nullable(),
  correction: correctionSchema.nullable(),
  /** The refusal or correction has had its toast. */
  wasAnnounced: z.boolean(),
});

const completionSchema = everyAction.extend({
  kind: z.literal("completion"),
  completedAt: z.iso.datetime(),
  /** The day on which it was due, from which its time to arrive is counted. */
  dueThrough: z.iso.date(),
  /** What its toast said. Null where version 1 did not keep it. */
  shownPoints: z.int().nullable(),
  shownBonus: z.int(),
});

export type Completion = z.infer<typeof completionSchema>;

const flagActionSchema = everyAction.extend({
  kind: z.literal("flag"),
  /** Null withdraws the task's flag. */
  reason: z.enum(FLAG_REASONS).nullable(),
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
export const version2Schema = z
  .looseObject({ version: z.literal(2) })
  .transform((stored): unknown => ({ ...stored, version: 3, companyId: null }))
  .pipe(pendingActionSchema);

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
