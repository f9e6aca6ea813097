import type { Task } from "@shiftpoints/contract";
import { useState } from "react";

import { isSame } from "../../data/http/copy";
import { createTaskEdit } from "../../data/writes/taskWrites";
import { useWorkspace } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { type TypedTask, typedTask } from "../common/plan/taskFormSchema";
import { showToast } from "../common/sheet/Toast";
import { useTaskForm } from "./useTaskForm";

/** Edit Task's form. If the task has changed since it was opened, the form starts from the new one. */
export function useTaskEdit(opened: Task) {
  const t = useT();
  const workspace = useWorkspace();
  const state = useTaskForm(typedTask(opened));
  const [edit] = useState(() => createTaskEdit(workspace, opened));
  const [changedTask, setChangedTask] = useState<Task>();
  const task = changedTask ?? opened;

  /** The fields that the manager has not touched take their new values. */
  function startFrom(newer: Task) {
    const before = typedTask(task);
    const typed = state.form.getValues();
    state.form.reset(typedTask(newer));
    for (const field of Object.keys(before) as (keyof TypedTask)[]) {
      if (!isSame(typed[field], before[field]) || edit.hasSent(field)) {
        state.form.setValue(field, typed[field], { shouldDirty: true });
      }
    }
    setChangedTask(newer);
  }

  const save = state.submitWith(async (values) => {
    const { isStale, task: latest } = await edit.save(values);
    if (isStale) return startFrom(latest);
    showToast(t("team.form.saved"));
    state.leaveSaved();
  });

  const refusal =
    changedTask && t(changedTask.completedAt ? "team.form.staleCompleted" : "team.form.stale");
  const error = state.error ?? (state.isBusy ? undefined : refusal);
  return { state: { ...state, error }, task, changedTask, save };
}
