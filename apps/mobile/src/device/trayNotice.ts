import { type Push, taskIdSchema } from "@shiftpoints/contract";
import type { ReminderKind } from "@shiftpoints/rules";
import * as z from "zod/mini";

/** What a tap opens. The system stores it with the notice, so it is checked when it comes back. */
export const targetSchema = z.discriminatedUnion("screen", [
  z.object({ screen: z.literal("Task"), id: taskIdSchema }),
  z.object({ screen: z.literal("Day"), date: z.string() }),
  z.object({ screen: z.literal("Week") }),
  z.object({ screen: z.literal("Today") }),
  z.object({ screen: z.literal("MyProblems") }),
  z.object({ screen: z.literal("Performance"), week: z.optional(z.string()) }),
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

/**
 * Every confirmation of a completion has this id, so each takes the place of the one before and
 * they never pile up.
 */
export const CONFIRMATION_ID = "push.completion";
