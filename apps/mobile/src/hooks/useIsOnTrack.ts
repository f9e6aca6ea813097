import type { ShownDay } from "@shiftpoints/pending-actions";
import { countInTime, isOnTrack, presentAt, sumFigures } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { useWorkspace } from "./SessionContext";

/** Whether some days together are on track. Draws the caller again when a task turns late. */
export function useIsOnTrack(days: readonly ShownDay[]): boolean {
  const { shownTime, zone } = useWorkspace();
  const figures = sumFigures(days);
  const tasks = days.flatMap((day) => day.tasks);
  return useStore(shownTime, (now) => isOnTrack(figures, countInTime(tasks, presentAt(now, zone))));
}
