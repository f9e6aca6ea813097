import { isolated, type Task } from "@shiftpoints/contract";
import { useEffect, useState } from "react";

import { type ShownAnswer, useAnswers } from "../../../hooks/useAnswers";
import { useT } from "../../../strings/useT";
import { showToast } from "../../common/sheet/Toast";

/** The 3 on the way to 38 is not too low, so a number is faulted only once she pauses. */
const PAUSE_MS = 800;
const STEPS_NAMED = 3;

/** A place in the form: a step by its id, or the note. */
export const NOTE = Symbol("note");
type Place = string | typeof NOTE;

const isFaulted = ({ isOutOfRange, error }: ShownAnswer) => isOutOfRange || Boolean(error);

export function useStepForm(task: Task) {
  const t = useT();
  const { answers, missing, setTyped, ...others } = useAnswers(task);
  const [typing, setTyping] = useState<{ stepId: string }>();
  const [hasTried, setHasTried] = useState(false);
  const [wanted, setWanted] = useState<Place>();

  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(() => setTyping(undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  /** Says what a completion still lacks, and goes there. Gives whether anything is lacking. */
  function pointOutGaps(): boolean {
    setTyping(undefined);
    if (!missing) return false;
    const gaps = answers.filter(({ isAnswered }) => !isAnswered).map(({ step }) => step);
    const labels = gaps.slice(0, STEPS_NAMED).map(({ label }) => isolated(label));
    const more = gaps.length > STEPS_NAMED ? "…" : "";
    if (missing === "note") showToast(t("steps.noteMissing"));
    else showToast(t("steps.missing", { count: gaps.length }), labels.join(", ") + more);
    setHasTried(true);
    setWanted(gaps[0]?.id ?? NOTE);
    return true;
  }

  return {
    ...others,
    answers: answers.map((answer) =>
      answer.step.id === typing?.stepId
        ? { ...answer, isOutOfRange: false, error: undefined }
        : answer,
    ),
    /** She has pressed "Mark complete" too soon, so each gap says that it is one. */
    hasTried,
    pointOutGaps,
    targetOf: (place: Place) => ({
      isWanted: wanted === place,
      onReached: () => setWanted(undefined),
    }),

    type(shown: ShownAnswer, typed: string) {
      setTyping(isFaulted(shown) ? undefined : { stepId: shown.step.id });
      setTyped(shown.step, typed);
    },
  };
}

export type StepForm = ReturnType<typeof useStepForm>;
