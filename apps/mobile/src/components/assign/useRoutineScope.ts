import type { Task } from "@shiftpoints/contract";
import { ownFlagOf } from "@shiftpoints/contract";
import { earliestOpenDate, taskStatus } from "@shiftpoints/rules";
import { useState } from "react";

import { changeFromThisDay } from "../../data/writes/routines";
import { changesTo, detailsOf } from "../../data/writes/taskDetails";
import { usePresent, useWorkspace } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { showToast } from "../common/sheet/Toast";
import type { TaskFormState } from "./useTaskForm";

/**
 * Puts a question before `saveThisDay` where the edit could hold for the task's routine too. A new
 * person or date is about one day, and a routine no longer touches a missed or flagged task.
 */
export function useRoutineScope(
  state: TaskFormState,
  task: Task,
  saveThisDay: () => Promise<void>,
) {
  const t = useT();
  const workspace = useWorkspace();
  const present = usePresent();
  const [isAsking, setIsAsking] = useState(false);
  const { routineId, routineItemId, date } = task;
  const followsRoutine =
    !ownFlagOf(task) &&
    date >= earliestOpenDate(task.overnight, present) &&
    taskStatus(task, present) === "assigned";
  if (!routineId || !routineItemId || !followsRoutine) return { save: saveThisDay };

  const save = state.form.handleSubmit((values) => {
    const changed = Object.keys(changesTo(task, values));
    const suitsRoutine = changed.length > 0 && changed.every((field) => field in detailsOf(task));
    return suitsRoutine ? setIsAsking(true) : saveThisDay();
  });

  const saveFromThisDay = state.submitWith(async (values) => {
    await changeFromThisDay(workspace, { routineId, routineItemId, date }, changesTo(task, values));
    showToast(t("routines.saved", { count: 1 }));
    state.leaveSaved();
  });

  const closeThen = (next?: () => void) => () => {
    setIsAsking(false);
    next?.();
  };
  const answers = {
    onThisDay: closeThen(saveThisDay),
    onFromThisDay: closeThen(saveFromThisDay),
    onCancel: closeThen(),
  };
  return { save: () => save(), question: isAsking ? answers : undefined };
}
