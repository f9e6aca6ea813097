import type { Task } from "@shiftpoints/contract";
import { isOutOfRange, missingProof, type Step } from "@shiftpoints/rules";
import { useStore } from "zustand";

import {
  type Answer,
  answersToOffer,
  resultOf,
  resultsOf,
  writeAnswer,
} from "../data/proof/answers";
import { subjectOfStep } from "../data/proof/proofDrafts";
import { useT } from "../strings/useT";
import { whyNoReading } from "../strings/whyNoReading";
import { useSignedIn } from "./SessionContext";
import { useCamera } from "./useCamera";
import { useNoteDraft } from "./useNoteDraft";

function judged(answer: Answer) {
  const { step, done = false, typed = "", photoId } = answer;
  const result = resultOf(answer);
  const value = result?.value;
  return {
    step,
    done,
    typed,
    photoId,
    value,
    isAnswered: result !== undefined,
    isOutOfRange: value !== undefined && isOutOfRange(step, value),
    error: whyNoReading(typed),
  };
}

export type ShownAnswer = ReturnType<typeof judged>;

/** The answers to an open task's steps. Every change is stored, and completing takes them along. */
export function useAnswers(task: Task) {
  useT();
  const { account } = useSignedIn();
  useStore(account.proofDrafts.byKey);
  useStore(account.actions);
  const note = useNoteDraft(account, task.id).text.trim();
  const { take, ...camera } = useCamera();

  const offered = answersToOffer(account, task);
  const answers: ShownAnswer[] = offered.map(judged);
  return {
    answers,
    /** What a completion would still lack. */
    missing: missingProof({ steps: task.steps ?? [], results: resultsOf(offered) }, note),
    setDone: (step: Step, done: boolean) => writeAnswer(account, task, { step, done }),
    setTyped: (step: Step, typed: string) => writeAnswer(account, task, { step, typed }),
    /** A new photo replaces the step's earlier one. */
    takePhoto: (step: Step) => take(subjectOfStep(task, step)),
    removePhoto: (step: Step) => writeAnswer(account, task, { step }),
    camera,
  };
}
