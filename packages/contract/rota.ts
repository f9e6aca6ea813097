import * as z from "zod/mini";

import { fault } from "./fault";
import { body, count, localDate, optionalDate, sentUserId, trueOrFalse } from "./fields";
import { narrowing } from "./group";
import { userIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { dayHoursFields, hours, movesField, previewField, shiftChecks } from "./shifts";

const rotaDaySchema = z
  .object({
    date: localDate,
    ...dayHoursFields,
    away: z.boolean(),
    usualShift: z.nullable(hours).check(z.describe("What the weekly pattern gives this date.")),
    usualShifts: z.optional(z.array(hours)).check(z.describe("The same, one by one. Always sent.")),
    plannedShifts: z
      .optional(z.array(hours))
      .check(z.describe("As `shifts`, but also what lies under an absence. Always sent.")),
    overridden: z.boolean(),
    available: z.boolean(),
    taskCount: count,
    plannedMin: count.check(z.describe("The minutes of that day's tasks, done or not.")),
    remainingMin: z.optional(count).check(z.describe("Those not done yet. Always sent.")),
  })
  .register(z.globalRegistry, { id: "RotaDay" });
export type RotaDay = z.infer<typeof rotaDaySchema>;

export const rotaQuery = z.object({ start: optionalDate, ...narrowing });

const rotaMemberSchema = z.object({
  userId: userIdSchema,
  displayName: z.string(),
  days: z.array(rotaDaySchema).check(z.length(7)),
});
export type RotaMember = z.infer<typeof rotaMemberSchema>;

export const rotaWeekSchema = z.object({ start: localDate, members: z.array(rotaMemberSchema) });
export type RotaWeek = z.infer<typeof rotaWeekSchema>;

const dayChange = z
  .object(
    {
      userId: sentUserId,
      date: localDate,
      shift: z.optional(z.nullable(hours)).check(z.describe("Other hours, or null for off.")),
      shifts: z
        .optional(
          z.array(hours, fault("validation.shiftList")).check(...shiftChecks((day) => [day])),
        )
        .check(z.describe("In place of `shift`: up to three, or none for off.")),
      away: z
        .optional(trueOrFalse("away"))
        .check(z.describe("False alone takes an absence back, and restores the hours under it.")),
      usual: z.optional(trueOrFalse("usual")).check(z.describe("True takes the override back.")),
      seen: z
        .optional(z.object({ ...dayHoursFields, away: trueOrFalse("away") }))
        .check(
          z.describe("What the screen showed. If the day has changed since, nothing is stored."),
        ),
    },
    fault("validation.rotaDay"),
  )
  .check(
    z.refine(
      ({ shift, shifts, away, usual }) =>
        shift !== undefined || shifts || away !== undefined || usual,
      fault("validation.dayWithoutChange"),
    ),
    z.refine(
      ({ shift, shifts }) => shift === undefined || !shifts,
      fault("validation.shiftAndShifts"),
    ),
    z.refine(
      ({ shift, shifts, away, usual }) =>
        usual ? shift === undefined && !shifts && !away : !(away && (shift || shifts?.length)),
      fault("validation.dayWithTwoChanges"),
    ),
  );
export type RotaDayChange = z.infer<typeof dayChange>;

export const rotaRequest = body({
  preview: previewField,
  days: z
    .array(dayChange, fault("validation.dayList"))
    .check(
      z.maxLength(
        LIMITS.rotaDaysPerRequest,
        fault("validation.tooManyDays", { most: LIMITS.rotaDaysPerRequest }),
      ),
    ),
});
export type RotaRequest = z.infer<typeof rotaRequest>;

export const rotaSavedSchema = z.object({
  changed: count.check(z.describe("How many of the days now have other hours or another absence.")),
  moves: movesField,
});
