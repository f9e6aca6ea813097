import type { TaskId } from "@shiftpoints/contract";
import { useMemo } from "react";
import { useStore } from "zustand";

import { daysOf } from "../data/weeks/week";
import { useWorkspace } from "./SessionContext";

/** An excused task with its date and member, if one of the weeks in memory holds it. */
export function useExcusedHome(taskId: TaskId) {
  const weeks = useStore(useWorkspace().weeks);
  return useMemo(() => {
    for (const week of Object.values(weeks)) {
      for (const { date, excused } of daysOf(week)) {
        const task = excused.find(({ id }) => id === taskId);
        if (task) return { task, date, memberId: week.memberId };
      }
    }
    return undefined;
  }, [weeks, taskId]);
}

export type ExcusedHome = NonNullable<ReturnType<typeof useExcusedHome>>;
