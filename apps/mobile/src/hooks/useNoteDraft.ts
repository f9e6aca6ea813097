import type { Task, TaskId } from "@shiftpoints/contract";
import { useStore } from "zustand";

import { noteToOffer } from "../data/queue/taps";
import type { Account } from "../data/session/account";

/** The text of a task's note field. Every change is stored, so it survives a restart. */
export function useNoteDraft(account: Account, taskId: TaskId) {
  useStore(account.actions);
  const text = useStore(account.drafts.byTask, () => noteToOffer(account, taskId));
  return {
    text,
    change: ({ title }: Task, typed: string) => account.drafts.write(taskId, typed, title),
  };
}

export type NoteDraft = ReturnType<typeof useNoteDraft>;
