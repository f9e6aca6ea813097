import type { TaskId } from "@shiftpoints/contract";
import { isForAnyone, type ShownTask } from "@shiftpoints/pending-actions";
import { canBeCompleted, taskState, weekStartOf } from "@shiftpoints/rules";
import { useRef, useState } from "react";

import { isRefusal } from "../../data/http/apiError";
import type { WeekAddress } from "../../data/weeks/week";
import { useAtWork, usePresent, useToday } from "../../hooks/SessionContext";
import { useWeek } from "../../hooks/useDays";
import { useListedTask } from "../../hooks/useLists";
import { useMarkOpened } from "../../hooks/useMarkOpened";
import { useNoteDraft } from "../../hooks/useNoteDraft";
import { useWaitsForStart } from "../../hooks/useStarts";
import { useTaskHome } from "../../hooks/useTaskHome";
import { useCompletion } from "../common/task/useCompletion";
import type { StepsHandle } from "./steps/TaskSteps";

/** Looks for the task's week. The note being typed is kept here, so that it outlasts the task. */
export function useTaskScreen(id: TaskId) {
  const { account, oversight } = useAtWork();
  const thisWeek: WeekAddress = { start: weekStartOf(useToday()) };
  const { listed, byColleague } = useListedTask(id);
  // Of a colleague's completion, only those in charge can read more than the list says.
  const maySearch = !listed && (!byColleague || oversight.isInCharge);
  const { home, loose, error, searchAgain } = useTaskHome(id, maySearch);
  return {
    // Her lists are pulled with this week.
    home: listed ? thisWeek : home,
    listed,
    byColleague: listed ? undefined : byColleague,
    loose,
    error,
    searchAgain,
    isGone: isRefusal(error, 404),
    draft: useNoteDraft(account, id),
  };
}

/** The task as it is shown, with unsent work laid over it, and the week that a pull asks for. */
export function useShownTask(id: TaskId, home: WeekAddress) {
  const { live, days, earlierDays } = useWeek(home.start, home.memberId);
  const tasks = [...earlierDays, ...days].flatMap((day) => day.tasks);
  return { live, task: tasks.find((task) => task.id === id) };
}

/** What the user can do with a task that was found. */
export function useTaskDetail(task: ShownTask) {
  const { account, user, oversight } = useAtWork();
  const present = usePresent();
  const [error, setError] = useState<string>();
  const { complete } = useCompletion(setError);
  const waitsForStart = useWaitsForStart(task);
  const steps = useRef<StepsHandle>(null);
  useMarkOpened(task.id);

  // Tonight's task is in no rate until noon, but it can be done before.
  const state = canBeCompleted(task, present) ? "open" : taskState(task, present);
  const isAssignee = task.assigneeId === user.id && (!task.unassigned || isForAnyone(task));
  const [wasOpenAtFirst] = useState(state === "open");
  return {
    account,
    wasJustCompleted: isAssignee && wasOpenAtFirst && state === "completed",
    state,
    waitsForStart,
    canComplete: isAssignee && state === "open" && !waitsForStart,
    canCompleteLater: isAssignee && (state === "planned" || (state === "open" && waitsForStart)),
    mayChange: oversight.mayChange(task),
    steps,
    completion: {
      error,
      complete() {
        setError(undefined);
        if (!steps.current?.pointOutGaps()) complete(task);
      },
    },
  };
}
