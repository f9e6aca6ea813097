import * as z from "zod";

import { body, count, localDate, localTime, optionalDate, sentUserId, trueOrFalse } from "./fields";
import { userIdSchema } from "./ids";
import { LIMITS } from "./limits";

const hours = z.object({ start: localTime, end: localTime }, "A shift needs a start and an end");

const rotaDaySchema = z
  .object({
    date: localDate,
    shift: hours.nullable().describe("Null when off or away."),
    away: z.boolean(),
    usualShift: hours.nullable().describe("What the weekly pattern gives this date."),
    overridden: z.boolean(),
    available: z.boolean(),
    taskCount: count,
    plannedMin: count.describe("The minutes of that day's tasks, done or not."),
  })
  .meta({ id: "RotaDay" });
export type RotaDay = z.infer<typeof rotaDaySchema>;

export const rotaQuery = z.object({ start: optionalDate });

const rotaMemberSchema = z.object({
  userId: userIdSchema,
  displayName: z.string(),
  days: z.array(rotaDaySchema).length(7),
});
export type RotaMember = z.infer<typeof rotaMemberSchema>;

export const rotaWeekSchema = z.object({ start: localDate, members: z.array(rotaMemberSchema) });
export type RotaWeek = z.infer<typeof rotaWeekSchema>;

const dayChange = z
  .object(
    {
      userId: sentUserId,
      date: localDate,
      shift: hours.nullable().optional().describe("Other hours, or null for off."),
      away: trueOrFalse("Away").optional().describe("False alone takes an absence back."),
      usual: trueOrFalse("Usual").optional().describe("True takes the override back."),
      seen: z
        .object({ shift: hours.nullable(), away: trueOrFalse("Away") })
        .optional()
        .describe("What the screen showed. If the day has changed since, nothing is stored."),
    },
    "A day needs a member and a date",
  )
  .refine(
    ({ shift, away, usual }) => shift !== undefined || away !== undefined || usual,
    "Give the day a shift, away or usual",
  )
  .refine(
    ({ shift, away, usual }) => (usual ? shift === undefined && !away : !(shift && away)),
    "Give the day only one of shift, away and usual",
  );
export type RotaDayChange = z.infer<typeof dayChange>;

export const rotaRequest = body({
  days: z
    .array(dayChange, "Days must be a list")
    .max(LIMITS.rotaDaysPerRequest, `Change at most ${LIMITS.rotaDaysPerRequest} days at a time`),
});

export const rotaSavedSchema = z.object({
  changed: count.describe("How many of the days now have other hours or another absence."),
});
