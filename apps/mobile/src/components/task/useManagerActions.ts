import { useNavigation } from "@react-navigation/native";
import type { Task } from "@shiftpoints/contract";
import { laterOf, presentAt } from "@shiftpoints/rules";
import { useState } from "react";

import { deleteTask, reopenTask } from "../../data/writes/taskWrites";
import { useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { shownDeadline } from "../../strings/format";
import { useT } from "../../strings/useT";
import { useReasonQuestion } from "../common/flag/useReasonQuestion";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";

/** Each action is about the task as it was shown at the tap, whatever arrives during the question. */
export function useManagerActions(task: Task) {
  const t = useT();
  const { id, title, overnight } = task;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const reopening = useWrite();
  const question = useReasonQuestion();
  const deleting = useWrite();
  const [refusal, setRefusal] = useState<string>();

  function refuse(action: "notReopened" | "notDeleted", latest: Task) {
    const isNewlyCompleted = latest.completedAt && latest.completedAt !== task.completedAt;
    const why = isNewlyCompleted ? "completed" : "changed";
    const message = t(`team.task.${action}.${why}`);
    // A task that has moved may be loaded afresh, and this part of the screen with it.
    const hasMoved = latest.date !== task.date || latest.assigneeId !== task.assigneeId;
    if (hasMoved) showToast(message);
    else setRefusal(message);
  }

  function leave() {
    // The manager may have gone back while the request was under way.
    if (navigation.isFocused()) navigation.goBack();
    showToast(t("team.task.deleted"));
  }

  return {
    reopening,
    deleting,
    refusal,

    edit() {
      setRefusal(undefined);
      navigation.navigate("EditTask", { id });
    },

    async reopen() {
      setRefusal(undefined);
      const present = presentAt(workspace.now(), workspace.zone);
      const deadline = shownDeadline(
        { dueThrough: laterOf(task.date, present.today), overnight },
        present,
      );
      const message = task.completedAt
        ? t(`team.task.reopenCompleted.${deadline.form}`, deadline)
        : t(`team.task.reopenMissed.${deadline.form}`, deadline);
      const subject = `reopen ${id}`;
      const reason = await question.ask({
        subject,
        title: t("team.task.reopenQuestion", { title }),
        message: task.shared ? `${t("sharedLists.returns")} ${message}` : message,
        reopens: [task],
      });
      if (reason === null) return;
      await reopening.run(async () => {
        const { isStale, task: latest } = await reopenTask(workspace, task, reason);
        if (isStale) return refuse("notReopened", latest);
        question.forget(subject);
        showToast(t("team.task.reopened"));
      });
    },

    async remove() {
      setRefusal(undefined);
      const message = t("team.task.deleteWarning");
      if (!(await confirm({ title: t("team.task.deleteQuestion", { title }), message }))) return;
      await deleting.run(async () => {
        const changed = await deleteTask(workspace, task, leave);
        if (changed) refuse("notDeleted", changed);
      });
    },
  };
}
