import { type Member, taskIdSchema } from "@shiftpoints/contract";
import { useState } from "react";

import { assignTask, type TaskValues } from "../../data/writes/taskWrites";
import { newId } from "../../device/newId";
import { useWorkspace } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { shieldScreen } from "../common/gesture/TapShield";
import { showToast } from "../common/sheet/Toast";

const newTaskId = () => taskIdSchema.parse(newId());

/** Gives the function that saves a form's new task, and says so. */
export function useAssigning(members: readonly Member[]) {
  const t = useT();
  const workspace = useWorkspace();
  // The id stays through every try, so that the server makes one task of them.
  const [id, setId] = useState(newTaskId);

  return async (values: TaskValues) => {
    const task = await assignTask(workspace, id, values);
    const name = members.find(({ userId }) => userId === task.assigneeId)?.displayName;
    showToast(name ? t("team.form.assigned", { title: task.title, name }) : t("team.form.saved"));
    shieldScreen();
    setId(newTaskId());
    return task;
  };
}
