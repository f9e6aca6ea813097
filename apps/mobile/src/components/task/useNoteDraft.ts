import type { TaskId } from "@shiftpoints/contract";
import { useEffect, useState } from "react";

import { useSignedIn } from "../../hooks/SessionContext";

/** The note being typed for a task. Every change is stored, so it survives a restart. */
export function useNoteDraft(taskId: TaskId) {
  const { drafts } = useSignedIn().account;
  const [text, setText] = useState<string>();

  useEffect(() => {
    drafts.read(taskId).then((stored) => stored && setText((typed) => typed ?? stored));
  }, [drafts, taskId]);

  return {
    text: text ?? "",
    change(typed: string) {
      setText(typed);
      drafts.write(taskId, typed);
    },
  };
}

export type NoteDraft = ReturnType<typeof useNoteDraft>;
