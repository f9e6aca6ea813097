import type { TaskId } from "@shiftpoints/contract";
import { runningLists, type ShownTask, tickedSharedTasks } from "@shiftpoints/pending-actions";
import { presentAt, taskStatus } from "@shiftpoints/rules";
import { useMemo } from "react";
import { useStore } from "zustand";

import { useNextDeadline, usePresent, useWorkspace } from "./SessionContext";
import { useScreenStore } from "./useScreenStore";

export const useHerLists = () => useScreenStore(useWorkspace().lists);

/** The shared lists that she can work on now. */
export function useRunningLists() {
  const { now, zone } = useWorkspace();
  const lists = useHerLists();
  const deadline = useNextDeadline();
  // biome-ignore lint/correctness/useExhaustiveDependencies: lists begin and end at a deadline
  return useMemo(() => runningLists(lists, presentAt(now(), zone)), [lists, now, zone, deadline]);
}

/** What her lists say of a task: it is open or has her waiting tick, or a colleague has done it. */
export function useListedTask(taskId: TaskId) {
  const { userId, actions } = useWorkspace().account;
  const present = usePresent();
  const { undone, done } = useHerLists();
  const onIt = useStore(actions).filter((action) => action.taskId === taskId);
  const task = tickedSharedTasks(onIt, present)[0] ?? undone.find(({ id }) => id === taskId);
  const listed: ShownTask | undefined = task && { ...task, status: taskStatus(task, present) };
  return { listed, byColleague: done.find((each) => each.id === taskId && each.userId !== userId) };
}
