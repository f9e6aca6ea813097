import {
  companyIdSchema,
  phraseSchema,
  stepSchema,
  type Task,
  taskIdSchema,
  userIdSchema,
} from "@shiftpoints/contract";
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

/** The server has no room for this photo, and so none for the next. */
export const SHORTAGES = ["photoQuotaFull", "serverDiskFull"] as const;

const failureSchema = z.enum([
  ...OUTAGES,
  ...SHORTAGES,
  "serverDeclined",
  "answerNotStored",
  "fileUnreadable",
  "needsUpdate",
]);
export type Failure = z.infer<typeof failureSchema>;

const everyRefusal = z.object({
  /** The server put the work before the managers, as a `did_it` flag with its time and note. */
  isFlagged: z.optional(z.boolean()),
  /** The employee has said that she ticked it by mistake. */
  isDisowned: z.optional(z.boolean()),
  /** Its bad reading, or what it calls broken, reached the managers all the same. */
  hasOpenedProblem: z.optional(z.boolean()),
});

const refusalSchema = z.discriminatedUnion("kind", [
  z.extend(everyRefusal, {
    kind: z.literal("changed"),
    /** Absent where the server did not say. */
    how: z.optional(z.enum(["takenAway", "rewritten", "reopened", "excused", "shared"])),
    /** The task as it was when the server refused. */
    task: z.optional(
      z.object({
        date: z.iso.date(),
        title: z.string(),
        description: z.string(),
        steps: z.optional(z.array(stepSchema)),
        updatedAt: z.string(),
      }),
    ),
  }),
  /**
   * `outdone`: the task was completed before, with another note.
   * `removed`: she was no member. It alone is not final, and is lifted if she returns.
   * `fileLost`: a photo's file is gone from the phone, and the server does not have it.
   */
  z.extend(everyRefusal, {
    kind: z.enum(["notDue", "missed", "outdone", "tooLate", "removed", "fileLost"]),
  }),
  z.extend(everyRefusal, {
    kind: z.literal("proofMissing"),
    lacksOnlyNote: z.optional(z.boolean()),
  }),
  z.extend(everyRefusal, { kind: z.literal("tooEarly"), start: z.string() }),
  /** A colleague completed the shared task first. */
  z.extend(everyRefusal, {
    kind: z.literal("doneByOther"),
    doneBy: z.object({ userId: userIdSchema, userName: z.string(), completedAt: z.string() }),
  }),
  /** Any other reason. The server's words serve where the app has none for `phrases`. */
  z.extend(everyRefusal, {
    kind: z.literal("other"),
    serverMessage: z.string(),
    phrases: z.optional(z.array(phraseSchema)),
  }),
]);
export type Refusal = z.infer<typeof refusalSchema>;

/** Where an accepted completion earned something other than its toast said. */
const correctionSchema = z.object({
  points: z.optional(z.object({ shown: z.int(), earned: z.int() })),
  /** `openTitle` is absent where no task is left to do, as on a day that a departure cut short. */
  bonus: z.optional(
    z.object({ shown: z.int(), openTitle: z.optional(z.string()), isMissed: z.boolean() }),
  ),
});
export type Correction = z.infer<typeof correctionSchema>;

/** What an action of any kind stores. Each kind, in kinds/, adds its own fields. */
export const everyAction = z.object({
  version: z.literal(3),
  id: z.string(),
  /** Null for an action that is about no task. */
  taskId: z.nullable(taskIdSchema),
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
  /** Absent where she saw none, as with every action of versions 1 and 2. */
  steps: z.optional(z.array(stepSchema)),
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

type AnyAction = z.infer<typeof everyAction>;

type Place = Pick<AnyAction, "companyId" | "title" | "date" | "timeZone">;

/** What every new action has. The queue gives it its position. */
export const newActionWithoutTask = (id: string, { companyId, title, date, timeZone }: Place) => ({
  version: 3 as const,
  id,
  taskId: null,
  companyId,
  position: 0,
  note: null,
  title,
  date,
  description: null,
  seenUpdatedAt: null,
  timeZone,
  tries: 0,
  nextTryAt: null,
  lastError: null,
  refusal: null,
  correction: null,
  wasAnnounced: false,
});

export const newAction = (id: string, seen: Task, note: string | null, timeZone: string) => ({
  ...newActionWithoutTask(id, { ...seen, timeZone }),
  taskId: seen.id,
  note,
  description: seen.description,
  seenUpdatedAt: seen.updatedAt,
  steps: seen.steps,
});

export const isWaiting = (action: AnyAction): boolean => !action.refusal && !action.correction;

/** The server takes an action only while its task still reads like this. */
export const seenIn = ({ date, title, description, steps = [] }: AnyAction) => ({
  date,
  title,
  description: description ?? undefined,
  steps,
});

/** If the answer that the employee saw could not be stored, a restart brings back an older copy. */
export const isOlderThanSeen = (task: Task, action: AnyAction): boolean =>
  task.updatedAt < (action.seenUpdatedAt ?? "");

/** What to hold the phone's copy of a task against. */
export const seenAgainst = (task: Task, action: AnyAction) =>
  isOlderThanSeen(task, action) ? { date: action.date } : seenIn(action);
