import { useNavigation } from "@react-navigation/native";
import type { ShownTask } from "@shiftpoints/pending-actions";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash2 from "lucide-react-native/icons/trash-2";
import { View } from "react-native";

import { deleteTask, reopenTask } from "../../data/writes/taskWrites";
import { teamResource } from "../../data/writes/team";
import { useAtWork, useWorkspace } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useWrite } from "../../hooks/useWrite";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { confirm } from "../common/ConfirmSheet";
import { Heading, Text } from "../common/Text";
import { showToast } from "../common/Toast";
import { memberName } from "../team/describeMember";

function useTaskActions({ id, title, status }: ShownTask) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const reopening = useWrite();
  const deleting = useWrite();

  function leave() {
    // She may have gone back while the request was under way.
    if (navigation.isFocused()) navigation.goBack();
    showToast(t("team.task.deleted"));
  }

  return {
    reopening,
    deleting,
    edit: () => navigation.navigate("EditTask", { id }),

    async reopen() {
      const message = t(
        status === "missed" ? "team.task.reopenMissed" : "team.task.reopenCompleted",
      );
      if (!(await confirm({ title: t("team.task.reopenQuestion", { title }), message }))) return;
      await reopening.run(async () => {
        await reopenTask(workspace, id);
        showToast(t("team.task.reopened"));
      });
    },

    async remove() {
      const message = t("team.task.deleteWarning");
      if (!(await confirm({ title: t("team.task.deleteQuestion", { title }), message }))) return;
      await deleting.run(() => deleteTask(workspace, id, leave));
    },
  };
}

/** What a manager can do to a task in its present state. */
export function ManagerActions({ task }: { task: ShownTask }) {
  const { user } = useAtWork();
  const members = useResource(teamResource).data?.members;
  const assignee = members?.find(({ userId }) => userId === task.assigneeId);
  const { reopening, deleting, edit, reopen, remove } = useTaskActions(task);

  return (
    <View className="gap-2">
      <View>
        <Heading>{t("team.task.heading")}</Heading>
        {assignee && (
          <Text tone="muted">
            {t("team.task.assignedTo", { name: memberName(assignee, user.id) })}
          </Text>
        )}
      </View>
      {task.unsent && <Text tone="muted">{t("team.task.unsent")}</Text>}
      {task.status !== "assigned" && !task.unsent && (
        <>
          <Banner message={reopening.error} />
          <Button
            kind="secondary"
            glyph={RotateCcw}
            label={t("team.task.reopen")}
            isBusy={reopening.isBusy}
            onPress={reopen}
          />
        </>
      )}
      {task.status !== "completed" && (
        <Button kind="secondary" glyph={Pencil} label={t("team.task.edit")} onPress={edit} />
      )}
      <Banner message={deleting.error} />
      {task.status !== "completed" && (
        <Button
          kind="danger"
          glyph={Trash2}
          label={t("team.task.delete")}
          isBusy={deleting.isBusy}
          onPress={remove}
        />
      )}
    </View>
  );
}
