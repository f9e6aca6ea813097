import { useNavigation } from "@react-navigation/native";
import type { ShownTask } from "@shiftpoints/pending-actions";
import { memo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useWorkspace } from "../../hooks/SessionContext";
import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { PressableCard } from "./Card";
import { Chip } from "./Chip";
import { StatusChips, useIsHeldUp } from "./StatusChips";
import { Text } from "./Text";
import { TypeLabel } from "./TypeLabel";
import { useLargeText } from "./useLargeText";

type Props = {
  task: ShownTask;
  /** Stands under the start time: "Next", or the date in a list of several days. */
  aside?: string;
};

export const TaskLine = memo(function TaskLine({ task, aside }: Props) {
  const navigation = useNavigation();
  const mark = useStore(useWorkspace().marks.store, (marks) => marks[task.id]);
  const isHeldUp = useIsHeldUp(task);
  const isStacked = useLargeText();
  const indent = isStacked ? "ml-0" : "ml-14";

  const markLabel = mark && t(`task.mark.${mark}`);
  const size = [
    t("common.minutes", { count: task.durationMin }),
    t("common.points", { count: task.points }),
  ];
  const state = [t(`task.status.${task.status}`), isHeldUp && t("outbox.waitingToSend"), markLabel];
  const spoken = [task.title, aside, task.start, task.typeName, ...size, ...state];

  return (
    <PressableCard
      isTinted={isHeldUp}
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Task", { id: task.id })}
      className="gap-1"
    >
      {/* In the order in which it is spoken; the time is then moved into the margin. */}
      <Text variant="strong" className={indent}>
        {task.title}
      </Text>
      <View className={`flex-col-reverse ${isStacked ? "" : "absolute left-4 top-4 w-14"}`}>
        {aside ? (
          <Text variant="tag" tone="accent">
            {aside}
          </Text>
        ) : null}
        <Text variant="strong">{task.start}</Text>
      </View>
      <View className={`flex-row flex-wrap items-center gap-x-3 ${indent}`}>
        <TypeLabel name={task.typeName} color={task.typeColor} />
        <Text variant="small" tone="muted" className="shrink">
          {dotted(...size)}
        </Text>
      </View>
      <View className={`mt-0.5 flex-row flex-wrap gap-1.5 ${indent}`}>
        <StatusChips task={task} isHeldUp={isHeldUp} />
        {markLabel ? <Chip label={markLabel} tone="accent" /> : null}
      </View>
    </PressableCard>
  );
});
