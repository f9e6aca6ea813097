import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "./SessionContext";

/** Clears the mark of the task or day on the screen, also one that comes while it is in view. */
export function useMarkOpened(taskIdOrDate: string | undefined) {
  const { marks, markOpened } = useWorkspace();
  const mark = useStore(marks.store, (all) => taskIdOrDate && all[taskIdOrDate]);
  // Not useIsFocused, which would draw the whole screen again as it is left and returned to.
  useFocusEffect(
    useCallback(() => {
      if (taskIdOrDate && mark) markOpened(taskIdOrDate);
    }, [taskIdOrDate, mark, markOpened]),
  );
}
