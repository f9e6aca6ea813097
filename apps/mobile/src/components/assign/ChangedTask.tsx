import type { Member, Task } from "@shiftpoints/contract";

import { t } from "../../strings/i18n";
import { View } from "../common/base/View";
import { TaskSummary } from "../common/task/TaskSummary";
import { Heading, Text } from "../common/text/Text";

/** The task as the server has it, above a form that was refused because the task had changed. */
export function ChangedTask({ task, members }: { task: Task; members: readonly Member[] }) {
  const name = members.find(({ userId }) => userId === task.assigneeId)?.displayName;
  return (
    <View className="gap-2">
      <View>
        <Heading>{t("team.form.taskNow")}</Heading>
        {name ? <Text tone="muted">{t("team.task.assignedTo", { name })}</Text> : null}
      </View>
      <TaskSummary task={task} />
      <Heading className="mt-2">{t("team.form.yourVersion")}</Heading>
    </View>
  );
}
