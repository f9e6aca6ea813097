import type { Push } from "@shiftpoints/contract";
import { taskIdSchema } from "@shiftpoints/contract";
import { MINUTE_MS, type ReminderKind } from "@shiftpoints/rules";
import * as z from "zod";

/** What a tap opens. The system stores it with the notice, so it is checked when it comes back. */
export const targetSchema = z.discriminatedUnion("screen", [
  z.object({ screen: z.literal("Task"), id: taskIdSchema }),
  z.object({ screen: z.literal("Day"), date: z.string() }),
  z.object({ screen: z.enum(["Week", "Performance"]) }),
]);
export type Target = z.infer<typeof targetSchema>;

/** A push or a reminder, as it is shown. */
export type Notice = {
  id: string;
  kind: Push["kind"] | ReminderKind;
  title: string;
  body: string;
  target: Target;
};

/** A reminder that the system holds back, as Android may, is still of use for this long. */
export const REMINDER_LATE_MS = 15 * MINUTE_MS;
