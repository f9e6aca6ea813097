import { type GroupId, LIMITS, problemRequest, type Task } from "@shiftpoints/contract";
import { layOverProblems } from "@shiftpoints/pending-actions";
import { useState } from "react";
import { useStore } from "zustand";

import { ownProblemsResource } from "../data/browse/resources";
import {
  changeProblemDraft,
  readProblemDraft,
  removeProblemPhoto,
} from "../data/proof/problemDraft";
import { subjectOfProblem } from "../data/proof/proofDrafts";
import { describeFault } from "../strings/serverWords";
import { useT } from "../strings/useT";
import { useAtWork } from "./SessionContext";
import { useCamera } from "./useCamera";
import { useResource } from "./useResource";

/** The problems that she reported. The waiting ones come first, also while `live` has no data. */
export function useOwnProblems() {
  const { account, user } = useAtWork();
  const live = useResource(ownProblemsResource, "always");
  const actions = useStore(account.actions);
  return { live, problems: layOverProblems(live.data?.problems ?? [], actions, user) };
}

/** The problem that she is writing, at a task or at none. Every change is stored. */
export function useProblemDraft(task?: Pick<Task, "id" | "title">) {
  const t = useT();
  const { account, workspace } = useAtWork();
  const subject = subjectOfProblem(task);
  const read = () => readProblemDraft(account, subject);
  const { text, photoIds, groupId } = useStore(account.proofDrafts.byKey, read);
  const { take, ...camera } = useCamera();
  const [failure, setFailure] = useState<"invalid" | "notStored">();
  const fault = problemRequest.safeParse({ text, photoIds }).error?.issues[0]?.message;

  /** Gives true once it is stored, which is the time for a toast. */
  async function report(): Promise<boolean> {
    setFailure(fault ? "invalid" : undefined);
    if (fault) return false;
    try {
      await workspace.reportProblem(subject);
    } catch {
      setFailure("notStored");
      return false;
    }
    workspace.sendQueue();
    return true;
  }

  return {
    text,
    photoIds,
    groupId,
    setGroup: (chosen: GroupId) => changeProblemDraft(account, subject, { groupId: chosen }),
    canAddPhoto: photoIds.length < LIMITS.photosPerProblem,
    setText: (typed: string) => changeProblemDraft(account, subject, { text: typed }),
    takePhoto: () => take(subject),
    removePhoto: (id: string) => removeProblemPhoto(account, subject, id),
    discard: () => account.proofDrafts.remove(subject),
    report,
    /** For the text's field, once she has tried to send. */
    fieldError: failure === "invalid" ? describeFault(fault) : undefined,
    error: failure === "notStored" ? t("unsent.problemNotStored") : undefined,
    camera,
  };
}
