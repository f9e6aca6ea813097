import type { TaskId } from "@shiftpoints/contract";
import type { ShownDay, ShownTask } from "@shiftpoints/pending-actions";
import { taskState } from "@shiftpoints/rules";
import { useEffect } from "react";

import type { WeekAddress } from "../../data/answers/week";
import { isRefusal } from "../../data/http/apiError";
import { useAtWork, usePresent } from "../../hooks/SessionContext";
import { useWeek } from "../../hooks/useDays";
import { useTaskHome } from "../../hooks/useTaskHome";
import { useCompletion } from "./useCompletion";
import { type NoteDraft, useNoteDraft } from "./useNoteDraft";

/** Looks for the task's week. The note being typed is kept here, so that it outlasts the task. */
export function useTaskScreen(id: TaskId) {
  const { home, error, searchAgain } = useTaskHome(id);
  return { home, error, searchAgain, isGone: isRefusal(error, 404), draft: useNoteDraft(id) };
}

/** The task and its day as they are shown, with unsent work laid over them. */
export function useShownTask(id: TaskId, home: WeekAddress) {
  const { days, earlierDays } = useWeek(home.start, home.memberId);
  const day = [...earlierDays, ...days].find(({ tasks }) => tasks.some((task) => task.id === id));
  const task = day?.tasks.find((each) => each.id === id);
  return day && task ? { task, day } : undefined;
}

export type TaskInDay = { task: ShownTask; day: ShownDay; draft: NoteDraft };

/** What the user can do with a task that was found. */
export function useTaskDetail({ task, day, draft }: TaskInDay) {
  const { user, membership, workspace } = useAtWork();
  const present = usePresent();
  const completion = useCompletion(task, day, draft);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change made while it is open is seen too
  useEffect(() => workspace.markOpened(task.id), [workspace, task.id, task.updatedAt]);

  const state = taskState(task, present);
  const isAssignee = task.assigneeId === user.id;
  return {
    today: present.today,
    state,
    canComplete: isAssignee && state === "open",
    canCompleteLater: isAssignee && state === "planned",
    isManager: membership.role === "manager",
    completion,
  };
}
