export const STEP_KINDS = ["check", "number", "photo"] as const;

/** One thing that a task asks for. Only a number has a unit and a range, which includes its ends. */
export type Step = {
  id: string;
  kind: (typeof STEP_KINDS)[number];
  label: string;
  unit?: string;
  min?: number;
  max?: number;
};

/** The answer to one step. It has the one field that the step's kind asks for. */
export type StepResult = { stepId: string; done?: true; value?: number; photoId?: string };

/** As a caller may send it: `done: false` and a null value are no answers. */
export type SentResult = {
  stepId: string;
  done?: boolean | null;
  value?: number | null;
  photoId?: string | null;
};

/** Answers, with the steps as they read when those answers were given. */
export type Proof = { steps: Step[]; results: StepResult[] };

export function answerTo({ id: stepId, kind }: Step, sent: readonly SentResult[]) {
  const { done, value, photoId } = sent.find((result) => result.stepId === stepId) ?? {};
  let answer: StepResult | undefined;
  if (kind === "check" && done) answer = { stepId, done };
  if (kind === "number" && typeof value === "number") answer = { stepId, value };
  if (kind === "photo" && photoId) answer = { stepId, photoId };
  return answer;
}

/** Keeps what really answers these steps, in their order. */
export const proofOf = (steps: Step[], sent: readonly SentResult[]): Proof => ({
  steps,
  results: steps.flatMap((step) => answerTo(step, sent) ?? []),
});

/** Whether an answer names a step that is not among these, as from a screen that showed others. */
export const answersOtherSteps = (steps: readonly Step[], sent: readonly SentResult[]): boolean =>
  sent.some(({ stepId }) => !steps.some(({ id }) => id === stepId));

export const unansweredSteps = ({ steps, results }: Proof): Step[] =>
  steps.filter((step) => !answerTo(step, results));

export const isOutOfRange = ({ min, max }: Step, value: number): boolean =>
  (min !== undefined && value < min) || (max !== undefined && value > max);

export type Reading = { step: Step; value: number };

export const badReadings = ({ steps, results }: Proof): Reading[] =>
  steps.flatMap((step) => {
    const value = answerTo(step, results)?.value;
    return value !== undefined && isOutOfRange(step, value) ? { step, value } : [];
  });

/** Whether a tap reports done work, and so has answers. `says` is "completed" or a flag's reason. */
export const bringsAnswers = (says: string): boolean => says === "completed" || says === "did_it";

/** The problem that a completion or a flag opens, also if it is refused. */
export function problemOpenedBy(says: string, proof: Proof) {
  if (says === "broken") return { kind: "broken" as const, readings: [] };
  const readings = bringsAnswers(says) ? badReadings(proof) : [];
  return readings.length > 0 ? { kind: "reading" as const, readings } : undefined;
}

/** What a completion still lacks, or null. An honest bad reading needs only a note. */
export function missingProof(proof: Proof, note: string | null): "answer" | "note" | null {
  if (unansweredSteps(proof).length > 0) return "answer";
  return !note && badReadings(proof).length > 0 ? "note" : null;
}

export const photoIdsOf = (results: readonly StepResult[]): string[] =>
  results.flatMap(({ photoId }) => photoId ?? []);

const STEP_FIELDS = ["id", "kind", "label", "unit", "min", "max"] as const;

export const isSameStep = (a: Step, b: Step | undefined): boolean =>
  STEP_FIELDS.every((field) => a[field] === b?.[field]);

/** A task without steps may have an empty list or none. */
export function areSameSteps(a?: readonly Step[] | null, b?: readonly Step[] | null): boolean {
  const [these, those] = [a ?? [], b ?? []];
  return these.length === those.length && these.every((step, at) => isSameStep(step, those[at]));
}
