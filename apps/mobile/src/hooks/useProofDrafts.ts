import { useStore } from "zustand";

import { isBlank } from "../data/proof/answers";
import type { ProblemDraft, ProofDraft, StepDraft } from "../data/proof/proofDrafts";
import { useSignedIn } from "./SessionContext";

export type HalfDoneTask = { task: StepDraft["task"]; answers: StepDraft[] };

/** The drafts that hold something: answers by their task, and problems. */
export function unfinishedIn(drafts: Record<string, ProofDraft>) {
  const tasks = new Map<string, HalfDoneTask>();
  const problems: ProblemDraft[] = [];
  for (const draft of Object.values(drafts)) {
    if (draft.kind === "problem") {
      if (draft.text.trim() || draft.photoIds.length > 0) problems.push(draft);
    } else if (!isBlank(draft)) {
      const { task } = draft;
      tasks.set(task.id, { task, answers: [...(tasks.get(task.id)?.answers ?? []), draft] });
    }
  }
  return { tasks: [...tasks.values()], problems };
}

export const useProofDrafts = () => unfinishedIn(useStore(useSignedIn().account.proofDrafts.byKey));
