import * as z from "zod/mini";

import { textLength } from "./limits";

type Bounds = { min: number; max: number };

// PostgreSQL cannot store NUL, and half a surrogate pair would be stored as something else.
const isStorable = (text: string) => !text.includes("\0") && !/\p{Surrogate}/u.test(text);

/** Text as typed, measured without its outer spaces. */
export const untrimmedText = (label: string, { min, max }: Bounds) =>
  z
    .string({
      error: (issue) => `${label} ${issue.input == null ? "is required" : "must be text"}`,
    })
    .check(
      z.refine(isStorable, `${label} holds a character that cannot be stored`),
      z.refine(
        (value) => textLength(value.replace(/^\p{Cf}+$/u, "")) >= min,
        min === 1 ? `${label} is required` : `${label} needs at least ${min} characters`,
      ),
      z.refine((value) => textLength(value) <= max, `${label} can have at most ${max} characters`),
      z.meta({ minLength: min, maxLength: max }),
    );

export const text = (label: string, bounds: Bounds) => untrimmedText(label, bounds).check(z.trim());

export function wholeNumber(label: string, { min, max }: Bounds) {
  const error = `${label} must be a whole number from ${min} to ${max}`;
  return z.int({ error }).check(z.minimum(min, error), z.maximum(max, error));
}

export const id = (error: string) => z.guid({ error }).check(z.toLowerCase());

export const sentTaskId = id("The id must be a UUID").brand<"TaskId", "inout">();
export const sentUserId = id("Choose a member").brand<"UserId", "inout">();

export const localDate = z.iso
  .date({ error: "Enter a date as YYYY-MM-DD", abort: true })
  .check(z.refine((date) => date >= "1900" && date < "3000", "Enter a date from 1900 to 2999"));

const TIME_ERROR = "Enter a time as HH:mm";
export const localTime = z
  .string(TIME_ERROR)
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_ERROR));

export const instant = z.iso.datetime({ offset: true });

/** From a caller, who may leave the seconds out. */
export const sentInstant = z.union(
  [instant, z.iso.datetime({ offset: true, precision: -1 })],
  "Enter an ISO 8601 time with an offset, such as 2027-01-06T09:30:00Z",
);

/** In a query, where an empty value means none. */
export const optionalDate = z.optional(
  z.pipe(
    z.transform((date) => date || undefined),
    z.optional(localDate),
  ),
);

export const trueOrFalse = (label: string) => z.boolean(`${label} must be true or false`);

export const body = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  z.object(shape, "The body must be a JSON object");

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
