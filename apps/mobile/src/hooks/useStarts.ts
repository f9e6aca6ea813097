import type { Task } from "@shiftpoints/contract";
import { isBeforeItsStart, nextTask } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { useWorkspace } from "./SessionContext";

// Both draw their caller again at the minute when a task that waits for its start opens.

export function useWaitsForStart(task: Task): boolean {
  const { shownTime, zone } = useWorkspace();
  return useStore(shownTime, (now) => !task.completedAt && isBeforeItsStart(task, now, zone));
}

export function useNextTask<Shown extends Task>(toDo: readonly Shown[]): Shown | undefined {
  const { shownTime, zone } = useWorkspace();
  return useStore(shownTime, (now) => nextTask(toDo, now, zone));
}
