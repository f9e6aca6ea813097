import { type Member, type Problem, taskIdSchema } from "@shiftpoints/contract";
import { useState } from "react";

import { assignTask, type TaskValues } from "../../data/writes/taskWrites";
import { newId } from "../../device/newId";
import { useWorkspace } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { shieldScreen } from "../common/gesture/TapShield";
import { useGroupOfWork } from "../common/plan/useGroupOfWork";
import { showToast } from "../common/sheet/Toast";

const newTaskId = () => taskIdSchema.parse(newId());

/** Gives the function that saves a form's new task, and says so. */
export function useAssigning(members: readonly Member[], problem?: Problem) {
  const t = useT();
  const workspace = useWorkspace();
  const groupOf = useGroupOfWork({ from: problem?.groupId });
  // The id stays through every try, so that the server makes one task of them.
  const [id, setId] = useState(newTaskId);

  return async (values: TaskValues) => {
    const people = members.filter(({ userId }) => userId === values.assigneeId);
    const { groupId } = groupOf(people, values.groupId);
    const task = await assignTask(workspace, id, { ...values, groupId });
    const name = members.find(({ userId }) => userId === task.assigneeId)?.displayName;
    showToast(name ? t("team.form.assigned", { title: task.title, name }) : t("team.form.saved"));
    shieldScreen();
    setId(newTaskId());
    return task;
  };
}
