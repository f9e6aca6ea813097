import {
  faultOfShifts,
  MOST_SHIFTS_A_DAY,
  type ShiftHours,
  type ShiftsFault,
} from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import { count, localDate, localTime, trueOrFalse } from "./fields";
import { routineIdSchema, userIdSchema } from "./ids";

export const hours = z.object({ start: localTime, end: localTime }, fault("validation.shift"));

/** A day's hours in an answer. Release 1.1.0 cached no `shifts`, so read them with `shiftsOf`. */
export const dayHoursFields = {
  shift: z
    .nullable(hours)
    .check(z.describe("From the first start to the last end. Null when off or away.")),
  shifts: z.optional(z.array(hours)).check(z.describe("Earliest first. Always sent.")),
};

const FAULT_MESSAGES: Record<ShiftsFault, string> = {
  tooMany: fault("validation.tooManyShifts", { most: MOST_SHIFTS_A_DAY }),
  overlap: fault("validation.shiftsOverlap"),
  tooLong: fault("validation.shiftsTooLong"),
};

/** Checks on a list of shifts, which `byDay` parts into each day's. */
export const shiftChecks = <Shift extends ShiftHours>(byDay: (shifts: Shift[]) => Shift[][]) =>
  Object.entries(FAULT_MESSAGES).map(([fault, message]) =>
    z.refine<Shift[]>(
      (shifts) => byDay(shifts).every((day) => faultOfShifts(day) !== fault),
      message,
    ),
  );

export const previewField = z
  .optional(trueOrFalse("preview"))
  .check(z.describe("True stores nothing, and answers with `moves`."));

const workMoveSchema = z
  .object({
    routineId: routineIdSchema,
    routineName: z.string(),
    taker: z
      .nullable(z.object({ userId: userIdSchema, displayName: z.string() }))
      .check(z.describe("Null if nobody would have the tasks.")),
    count,
    from: localDate,
    to: localDate,
  })
  .register(z.globalRegistry, { id: "WorkMove" });
export type WorkMove = z.infer<typeof workMoveSchema>;

export const movesField = z
  .optional(z.array(workMoveSchema))
  .check(z.describe("In a preview: the routines' tasks that the changed members would lose."));
