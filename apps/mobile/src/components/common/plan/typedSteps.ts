import {
  askedProofFields,
  LIMITS,
  readingAsTyped,
  type StepRequest,
  stepRequest,
  typedReading,
} from "@shiftpoints/contract";
import * as z from "zod/mini";

import { isSame } from "../../../data/http/copy";
import type { AskedProof } from "../../../data/writes/taskDetails";
import { newId } from "../../../device/newId";
import { t } from "../../../strings/i18n";
import { describeFault } from "../../../strings/serverWords";
import { whyNoReading } from "../../../strings/whyNoReading";

type Texts = Record<"label" | "unit" | "min" | "max", string>;

/** A step as its fields hold it. `opened` is what it was when the form began. */
export type TypedStep = Texts & { key: string; kind: StepRequest["kind"]; opened?: StepRequest };
export type TypedProof = Omit<AskedProof, "steps"> & { steps: TypedStep[] };

const textsOf = ({ label, unit, min, max }: StepRequest): Texts => ({
  label,
  unit: unit ?? "",
  min: min == null ? "" : readingAsTyped(min),
  max: max == null ? "" : readingAsTyped(max),
});

export const typedSteps = (steps: StepRequest[]): TypedStep[] =>
  steps.map((step, at) => ({ key: String(at), kind: step.kind, ...textsOf(step), opened: step }));

export const newStep = (kind: TypedStep["kind"], label = ""): TypedStep => ({
  key: newId(),
  kind,
  ...textsOf({ kind, label }),
});

/** What Enter leaves after the last step. It is not saved. */
export const isBlank = ({ kind, label }: TypedStep) => kind === "check" && label.trim() === "";

const isUntouched = ({ opened, label, unit, min, max }: TypedStep) =>
  opened !== undefined && isSame(textsOf(opened), { label, unit, min, max });

export const hasLines = (step: TypedStep) => /[\r\n]/.test(step.label) && !isUntouched(step);

/** "- ", "• ", "2. " or "- [ ] " */
const LIST_MARK = /^(?:(?:[-*•☐□]|\d{1,2}[.)]|\[ ?\]) +)+/;

/** The first line stays the step's name, and each further one becomes a check. */
function stepsOfLines(step: TypedStep): TypedStep[] {
  if (!hasLines(step)) return [step];
  const lines = step.label
    .split(/[\r\n]/)
    .flatMap((line) => line.replaceAll("\t", " ").trim() || []);
  const [label = "", ...others] =
    lines.length > 1 ? lines.map((line) => line.replace(LIST_MARK, "")) : lines;
  return [{ ...step, label }, ...others.map((line) => newStep("check", line))];
}

/**
 * After Enter or a paste, makes checks of the lines, and an empty one to go on in. Lines for which
 * there is no room stay in their field, so that pasted text is never cut.
 */
export function spreadLines(typed: TypedStep[]): TypedStep[] {
  const room = LIMITS.stepsPerTask - typed.flatMap(stepsOfLines).length;
  if (room < 0) return typed;
  return typed.flatMap((step) => {
    const wantsNext = room > 0 && hasLines(step) && !isBlank(step);
    return wantsNext ? [...stepsOfLines(step), newStep("check")] : stepsOfLines(step);
  });
}

/** Only an untouched step keeps its id, so that no answer lands on one that was reworded. */
function requestOf(step: TypedStep): StepRequest {
  if (step.opened && isUntouched(step)) return step.opened;
  const [min, max] = [typedReading(step.min), typedReading(step.max)];
  return {
    kind: step.kind,
    label: step.label.trim(),
    ...(step.unit.trim() && { unit: step.unit.trim() }),
    ...(min !== null && { min }),
    ...(max !== null && { max }),
  };
}

export const readSteps = (typed: TypedStep[]): StepRequest[] =>
  typed.flatMap(stepsOfLines).flatMap((step) => (isBlank(step) ? [] : requestOf(step)));

/** The server's rules, on what was typed. */
export const typedStepsSchema = z.pipe(
  z.pipe(z.custom<TypedStep[]>(), z.transform(readSteps)),
  askedProofFields.steps.def.innerType.def.innerType,
);

export type StepFaults = Partial<Texts>;

/** What those rules find wrong with each field of one step. */
export function faultsOf(step: TypedStep): StepFaults | undefined {
  if (isBlank(step)) return undefined;
  if (hasLines(step)) return { label: t("validation.tooManySteps", { most: LIMITS.stepsPerTask }) };
  const issues = stepRequest.safeParse(requestOf(step)).error?.issues;
  const faults = issues?.map(({ path: [field], message }) => {
    const asTyped = field === "min" || field === "max" ? whyNoReading(step[field]) : undefined;
    return [field, asTyped ?? describeFault(message)];
  });
  return faults && Object.fromEntries(faults);
}
