import type { FieldName } from "@shiftpoints/i18n";
import * as z from "zod/mini";

import { fault } from "./fault";
import { textLength } from "./limits";

type Bounds = { min: number; max: number };

// PostgreSQL cannot store NUL, and half a surrogate pair would be stored as something else.
const isStorable = (text: string) => !text.includes("\0") && !/\p{Surrogate}/u.test(text);

/** Text as typed, measured without its outer spaces. */
export const untrimmedText = (field: FieldName, { min, max }: Bounds) =>
  z
    .string({
      error: ({ input }) =>
        fault(input == null ? "validation.required" : "validation.notText", { field }),
    })
    .check(
      z.refine(isStorable, fault("validation.notStorable", { field })),
      z.refine(
        (value) => textLength(value.replace(/^\p{Cf}+$/u, "")) >= min,
        min === 1
          ? fault("validation.required", { field })
          : fault("validation.tooShort", { field, min }),
      ),
      z.refine((value) => textLength(value) <= max, fault("validation.tooLong", { field, max })),
      z.meta({ minLength: min, maxLength: max }),
    );

export const text = (field: FieldName, bounds: Bounds) =>
  untrimmedText(field, bounds).check(z.trim());

export function wholeNumber(field: FieldName, { min, max }: Bounds) {
  const error = fault("validation.wholeNumber", { field, min, max });
  return z.int({ error }).check(z.minimum(min, error), z.maximum(max, error));
}

export const hasNoRepeats = (values: unknown[]) => new Set(values).size === values.length;

export const id = (error: string) => z.guid({ error }).check(z.toLowerCase());

export const sentTaskId = id(fault("validation.uuid")).brand<"TaskId", "inout">();
export const sentProblemId = id(fault("validation.uuid")).brand<"ProblemId", "inout">();
export const sentGroupId = id(fault("validation.group")).brand<"GroupId", "inout">();
export const sentUserId = id(fault("validation.member")).brand<"UserId", "inout">();

export const localDate = z.iso
  .date({ error: fault("validation.date"), abort: true })
  .check(z.refine((date) => date >= "1900" && date < "3000", fault("validation.dateRange")));

const TIME_ERROR = fault("validation.time");
export const localTime = z
  .string(TIME_ERROR)
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_ERROR));

export const instant = z.iso.datetime({ offset: true });

/** From a caller, who may leave the seconds out. */
export const sentInstant = z.union(
  [instant, z.iso.datetime({ offset: true, precision: -1 })],
  fault("validation.instant"),
);

/** In a query, where an empty value means none. */
export const optionalDate = z.optional(
  z.pipe(
    z.transform((date) => date || undefined),
    z.optional(localDate),
  ),
);

export const trueOrFalse = (field: FieldName) =>
  z.boolean(fault("validation.trueOrFalse", { field }));

export const body = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  z.object(shape, fault("validation.body"));

export const count = z.int().check(z.nonnegative());
// Release 1.1.0 cached answers without it, and those must still be read.
export const onTrack = z
  ._default(z.boolean(), false)
  .check(z.describe("The rate is down only because of open tasks that are not late yet."));

export const rate = z.nullable(z.number().check(z.minimum(0), z.maximum(1)));

export const revision = count.check(
  z.describe(
    "Grows with every change to this member's tasks. Of two answers, the higher one is the newer.",
  ),
);
