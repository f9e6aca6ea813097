import { taskIdSchema } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";
import * as z from "zod/mini";

import type { Failure, Refusal } from "./action";
import { type PendingAction, pendingActionSchema } from "./kinds/table";

// Version 1 stored the sentences that it showed. They are known here only to find their keys.
const FAILURES: Record<string, Failure> = {
  "The server can't be reached.": "noConnection",
  "The server didn't answer within 15 seconds.": "timeout",
  "Something other than the server answered. This network may need a sign-in.": "foreignAnswer",
  "The phone's secure storage couldn't be read.": "keychain",
  "Something went wrong on this phone.": "answerNotStored",
};
const REFUSALS: Record<string, Refusal> = {
  "This task is not due yet.": { kind: "notDue" },
  "This task was missed. Your manager can reopen it.": { kind: "missed" },
};

const refusalSchema = z.pipe(
  z.object({ kind: z.enum(["changed", "refused", "outdone"]), message: z.string() }),
  z.transform(({ kind, message }): Refusal => {
    if (kind !== "refused") return { kind };
    return REFUSALS[message] ?? { kind: "other", serverMessage: message };
  }),
);

/** Reads an action as release 1.0.0 stored it, and gives it in today's form. */
export const version1Schema = z.pipe(
  z.object({
    version: z.literal(1),
    id: z.string(),
    taskId: taskIdSchema,
    note: z.nullable(z.string()),
    completedAt: z.iso.datetime(),
    tries: z.int(),
    nextTryAt: z.nullable(z.number()),
    lastError: z.nullable(z.string()),
    refusal: z.nullable(refusalSchema),
    title: z.string(),
    date: z.iso.date(),
    timeZone: z.string(),
  }),
  z.transform(
    (stored): PendingAction => ({
      ...stored,
      version: 3,
      companyId: null,
      kind: "completion",
      position: 0,
      description: null,
      seenUpdatedAt: null,
      // A task could then be completed only on the day on which it was due.
      dueThrough: dateAt(Date.parse(stored.completedAt), stored.timeZone),
      shownPoints: null,
      shownBonus: 0,
      lastError: stored.lastError ? (FAILURES[stored.lastError] ?? "serverDeclined") : null,
      correction: null,
      wasAnnounced: stored.refusal !== null,
    }),
  ),
);

/** Reads an action as release 1.1.0 stored it: today's form without its company. */
export const version2Schema = z.pipe(
  z.pipe(
    z.looseObject({ version: z.literal(2) }),
    z.transform((stored): unknown => ({ ...stored, version: 3, companyId: null })),
  ),
  pendingActionSchema,
);
