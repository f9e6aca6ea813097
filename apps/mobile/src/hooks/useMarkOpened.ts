import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "./SessionContext";

/** Clears the mark of the task or day on the screen, also one that comes while it is in view. */
export function useMarkOpened(taskIdOrDate: string | undefined) {
  const { marks, markOpened } = useWorkspace();
  const isInView = useIsFocused();
  const mark = useStore(marks.store, (all) => taskIdOrDate && all[taskIdOrDate]);
  useEffect(() => {
    if (taskIdOrDate && mark && isInView) markOpened(taskIdOrDate);
  }, [taskIdOrDate, mark, isInView, markOpened]);
}
