import { STEP_KINDS } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import { hasNoRepeats, id, instant, text, trueOrFalse } from "./fields";
import { userIdSchema } from "./ids";
import { LIMITS } from "./limits";

export const stepSchema = z
  .object({
    id: z.string(),
    kind: z.enum(STEP_KINDS),
    label: z.string(),
    unit: z.optional(z.string()),
    min: z.optional(z.number()),
    max: z.optional(z.number()),
  })
  .register(z.globalRegistry, { id: "Step" });

export const stepResultSchema = z
  .object({
    stepId: z.string(),
    done: z.optional(z.literal(true)).check(z.describe("For a check.")),
    value: z.optional(z.number()).check(z.describe("For a number.")),
    photoId: z.optional(z.string()).check(z.describe("For a photo, which may be still to come.")),
  })
  .register(z.globalRegistry, { id: "StepResult" });

/** For whatever keeps answers apart from their task: a flag, or an event of its history. */
export const proofFields = {
  steps: z.optional(z.array(stepSchema)).check(z.describe("As they read when they were answered.")),
  results: z.optional(z.array(stepResultSchema)),
};

export const checkSchema = z.object({
  passed: z.boolean().check(z.describe("False if the work was sent back.")),
  note: z.nullable(z.string()),
  userId: userIdSchema,
  userName: z.string(),
  at: instant,
});
export type Check = z.infer<typeof checkSchema>;

const READING_ERROR = fault("validation.reading", LIMITS.reading);
export const readingField = z
  .number(READING_ERROR)
  .check(
    z.minimum(LIMITS.reading.min, READING_ERROR),
    z.maximum(LIMITS.reading.max, READING_ERROR),
  );

const stepId = text("stepId", LIMITS.stepId);
export const sentPhotoId = id(fault("validation.uuid"));

const sentStep = z.object(
  {
    id: z.nullish(stepId).check(z.describe("Without one, it gets an id made from what it asks.")),
    kind: z.enum(STEP_KINDS, fault("validation.stepKind")),
    label: text("label", LIMITS.stepLabel),
    unit: z.nullish(text("unit", LIMITS.stepUnit)),
    min: z.nullish(readingField),
    max: z.nullish(readingField),
  },
  fault("validation.step"),
);

export const stepRequest = sentStep.check(
  z.refine(({ min, max }) => min == null || max == null || min <= max, {
    path: ["max"],
    error: fault("validation.rangeBackwards"),
  }),
  z.refine(({ kind, unit, min, max }) => kind === "number" || (!unit && (min ?? max) == null), {
    path: ["kind"],
    error: fault("validation.rangeOnNumberOnly"),
  }),
);
export type StepRequest = z.infer<typeof stepRequest>;

const listOfSteps = <Item extends z.ZodMiniType>(item: Item) =>
  z
    .array(item, fault("validation.list"))
    .check(
      z.maxLength(
        LIMITS.stepsPerTask,
        fault("validation.tooManySteps", { most: LIMITS.stepsPerTask }),
      ),
    );

/** What a manager can ask of a task, or of a routine's item, beyond the tap. */
export const askedProofFields = {
  steps: z.nullish(
    listOfSteps(stepRequest).check(
      z.refine(
        (steps) => hasNoRepeats(steps.flatMap((step) => step.id ?? [])),
        fault("validation.stepIdTwice"),
      ),
    ),
  ),
  notBefore: z.optional(trueOrFalse("notBefore")),
  needsCheck: z.optional(trueOrFalse("needsCheck")),
};

const seenStep = z.extend(sentStep, {
  id: stepId,
  unit: z.optional(text("unit", LIMITS.stepUnit)),
  min: z.optional(readingField),
  max: z.optional(readingField),
});

/** The steps that the employee's screen showed. */
export const seenSteps = listOfSteps(seenStep);

export const sentReadings = listOfSteps(
  z.object({ step: seenStep, value: readingField }, fault("validation.result")),
);

export const sentResults = listOfSteps(
  z.object(
    {
      stepId,
      done: z.nullish(trueOrFalse("done")),
      value: z.nullish(readingField),
      photoId: z.nullish(sentPhotoId),
    },
    fault("validation.result"),
  ),
).check(
  z.refine(
    (results) => hasNoRepeats(results.map((result) => result.stepId)),
    fault("validation.answeredTwice"),
  ),
);
