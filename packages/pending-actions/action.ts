import { taskIdSchema } from "@shiftpoints/contract";
import { MINUTE_MS } from "@shiftpoints/rules";
import * as z from "zod";

const refusalSchema = z.object({
  /** `changed`: reassigned, deleted or reopened. `outdone`: completed before, with another note. */
  kind: z.enum(["changed", "refused", "outdone"]),
  message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** The stored form. A later release must keep reading every version that was ever written. */
export const pendingActionSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  taskId: taskIdSchema,
  note: z.string().nullable(),
  completedAt: z.iso.datetime(),
  tries: z.int(),
  /** Epoch milliseconds on the server's clock; null until a try has failed. */
  nextTryAt: z.number().nullable(),
  lastError: z.string().nullable(),
  /** Set once the server has said no. The action then only waits to be read and dismissed. */
  refusal: refusalSchema.nullable(),
  /** Enough to show the work after its task, or the whole company, is gone from the phone. */
  title: z.string(),
  date: z.iso.date(),
  timeZone: z.string(),
});
export type PendingAction = z.infer<typeof pendingActionSchema>;

export const isWaiting = (action: PendingAction): boolean => action.refusal === null;

const RETRY_MINUTES = [1, 5];
const LATER_RETRY_MINUTES = 30;

/** 1, 5 and 30 minutes, then every 30, without end. */
export const retryDelayMs = (failedTries: number): number =>
  (RETRY_MINUTES[failedTries - 1] ?? LATER_RETRY_MINUTES) * MINUTE_MS;

/** A next try further off than any back-off was planned by a clock that has been put right since. */
export const isDue = ({ nextTryAt, tries }: PendingAction, now: number): boolean =>
  nextTryAt === null || nextTryAt <= now || nextTryAt - now > retryDelayMs(tries) + MINUTE_MS;
