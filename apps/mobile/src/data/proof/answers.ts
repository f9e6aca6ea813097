import {
  ownFlagOf,
  readingAsTyped,
  readingField,
  type Task,
  type TaskId,
  typedReading,
} from "@shiftpoints/contract";
import {
  includesResults,
  isSameOccurrence,
  isWaiting,
  type PendingAction,
  type Queue,
  resultsThatStand,
} from "@shiftpoints/pending-actions";
import { answerTo, isSameStep, type Step, type StepResult } from "@shiftpoints/rules";

import { type ProofDraft, type ProofDrafts, type StepDraft, subjectOfStep } from "./proofDrafts";

/** A step, with what its field holds. */
export type Answer = Pick<StepDraft, "step" | "done" | "typed" | "photoId">;

type Holders = { queue: Queue; proofDrafts: ProofDrafts };

export const isBlank = ({ done, typed, photoId }: Answer) => !done && !typed?.trim() && !photoId;

/** Nothing for a step that is not answered, or whose text is no reading. */
export function resultOf({ step, done, typed = "", photoId }: Answer): StepResult | undefined {
  const value = readingField.safeParse(typedReading(typed)).data;
  return answerTo(step, [{ stepId: step.id, done, value, photoId }]);
}

export const resultsOf = (answers: readonly Answer[]) =>
  answers.flatMap((answer) => resultOf(answer) ?? []);

function answerFrom(step: Step, results: readonly StepResult[] = []): Answer {
  const { done, value, photoId } = answerTo(step, results) ?? {};
  return { step, done, typed: value === undefined ? undefined : readingAsTyped(value), photoId };
}

const resultsIn = (action: PendingAction) => ("results" in action ? action.results : undefined);

/** The answers that an action carries, with the steps as she saw them. */
export const answersIn = (action: PendingAction): Answer[] =>
  (action.steps ?? [])
    .map((step) => answerFrom(step, resultsIn(action)))
    .filter((answer) => !isBlank(answer));

/** Her answers in work that has not counted: a refused or waiting action, or her "I did it". */
function earlierResults(queue: Queue, task: Task): StepResult[] {
  const action = queue
    .list()
    .filter((held) => held.taskId === task.id && resultsIn(held))
    .filter((held) => (held.refusal ? !held.refusal.isDisowned : isWaiting(held)))
    .at(-1);
  if (action) return resultsThatStand(action, task);

  const flag = ownFlagOf(task);
  if (!flag || flag.at < task.givenAt || flag.at < (task.reopenedAt ?? "")) return [];
  return resultsThatStand({ ...flag, date: task.date, seenReopenedAt: task.reopenedAt }, task);
}

const standsOn = (task: Task, draft: StepDraft) =>
  isSameOccurrence(task, draft) &&
  Boolean(task.steps?.some((step) => isSameStep(step, draft.step)));

/** What each step of a task opens with: its draft, or else the answer of work which did not count. */
export function answersToOffer({ queue, proofDrafts }: Holders, task: Task): Answer[] {
  const earlier = earlierResults(queue, task);
  return (task.steps ?? []).map((step) => {
    const draft = proofDrafts.read(subjectOfStep(task, step));
    if (!draft || !standsOn(task, draft)) return answerFrom(step, earlier);
    return { step, done: draft.done, typed: draft.typed, photoId: draft.photoId };
  });
}

/** Stores an answer as it is given. A blank is kept only to hide an earlier answer. */
export async function writeAnswer({ queue, proofDrafts }: Holders, task: Task, answer: Answer) {
  const subject = subjectOfStep(task, answer.step);
  const isNeeded = !isBlank(answer) || answerTo(answer.step, earlierResults(queue, task));
  await (isNeeded ? proofDrafts.write({ ...subject, ...answer }) : proofDrafts.remove(subject));
}

export const stepDraftsOf = (proofDrafts: ProofDrafts, taskId: TaskId) =>
  proofDrafts
    .list()
    .filter((draft) => draft.kind === "step")
    .filter((draft) => draft.task.id === taskId);

function carries(action: PendingAction, draft: ProofDraft) {
  if (draft.kind === "problem") return action.id === draft.id;
  if (action.taskId !== draft.task.id || !("results" in action)) return false;
  if (!action.steps?.some((step) => isSameStep(step, draft.step))) return false;
  const result = resultOf(draft);
  const isOfThatTime = action.date === draft.date && action.seenReopenedAt === draft.seenReopenedAt;
  return isOfThatTime && result !== undefined && includesResults(action.results, [result]);
}

/** After a tap. An answer that the action lacks stays, as when another tab was first with its own. */
export function removeSpentDrafts({ proofDrafts }: Holders, task: Task, action: PendingAction) {
  const isSpent = (draft: StepDraft) =>
    carries(action, draft) || isBlank(draft) || !standsOn(task, draft);
  return proofDrafts.remove(...stepDraftsOf(proofDrafts, task.id).filter(isSpent));
}

/** At a start. A kill can come between the storing of an action and the removal of its drafts. */
export function removeCarriedDrafts({ queue, proofDrafts }: Holders) {
  const waiting = queue.list().filter(isWaiting);
  const isCarried = (draft: ProofDraft) => waiting.some((action) => carries(action, draft));
  return proofDrafts.remove(...proofDrafts.list().filter(isCarried));
}
