import { stepResultSchema, type Task } from "@shiftpoints/contract";
import {
  isSameStep,
  type LocalDate,
  type Proof,
  proofOf,
  type StepResult,
} from "@shiftpoints/rules";
import * as z from "zod/mini";

/** For a kind that carries the answers to its task's steps. Both are absent where it has none. */
export const answerFields = {
  results: z.optional(z.array(stepResultSchema)),
  /** The task's `reopenedAt` when they were given. */
  seenReopenedAt: z.nullish(z.string()),
};

/** Those fields, for a new action on the task that was seen. */
export function answersFor(seen: Task, given: readonly StepResult[] = []) {
  const { results } = proofOf(seen.steps ?? [], given);
  return results.length > 0 ? { results, seenReopenedAt: seen.reopenedAt } : {};
}

type Occurrence = { date: LocalDate; seenReopenedAt?: string | null };

/** A task that was moved, reopened or sent back is to be done afresh, so its steps start empty. */
export const isSameOccurrence = (task: Task, { date, seenReopenedAt = null }: Occurrence) =>
  task.date === date && task.reopenedAt === seenReopenedAt;

/** Those of some earlier answers that still answer the task as it now is. */
export function resultsThatStand(earlier: Occurrence & Partial<Proof>, task: Task): StepResult[] {
  if (!isSameOccurrence(task, earlier)) return [];
  const unchanged = task.steps?.filter((step) =>
    earlier.steps?.some((was) => isSameStep(was, step)),
  );
  return proofOf(unchanged ?? [], earlier.results ?? []).results;
}

const isSameResult = (a: StepResult, b: StepResult) =>
  a.stepId === b.stepId && a.done === b.done && a.value === b.value && a.photoId === b.photoId;

export const includesResults = (
  all: readonly StepResult[] = [],
  some: readonly StepResult[] = [],
) => some.every((result) => all.some((other) => isSameResult(result, other)));
