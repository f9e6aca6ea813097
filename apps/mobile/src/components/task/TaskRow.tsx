import { useNavigation } from "@react-navigation/native";
import type { ShownTask } from "@shiftpoints/pending-actions";
import { memo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useWorkspace } from "../../session/SessionContext";
import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { PressableCard } from "../common/Card";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { TypeLabel } from "../common/TypeLabel";
import { useLargeText } from "../common/useLargeText";
import { StatusChips, useIsHeldUp } from "./StatusChips";

type Props = {
  task: ShownTask;
  /** Stands under the start time: "Next", or the date in a list of several days. */
  aside?: string;
};

export const TaskRow = memo(function TaskRow({ task, aside }: Props) {
  const navigation = useNavigation();
  const mark = useStore(useWorkspace().marks.store, (marks) => marks[task.id]);
  const isHeldUp = useIsHeldUp(task);
  const isStacked = useLargeText();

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
      className={isStacked ? "flex-col gap-1" : "flex-row gap-3"}
    >
      <View className={isStacked ? "w-auto" : "w-12"}>
        <Text variant="strong">{task.start}</Text>
        {aside ? (
          <Text variant="tag" tone="accent">
            {aside}
          </Text>
        ) : null}
      </View>
      <View className="shrink grow gap-1">
        <Text variant="strong">{task.title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <TypeLabel name={task.typeName} color={task.typeColor} />
          <Text variant="small" tone="muted" className="shrink">
            {dotted(...size)}
          </Text>
        </View>
        <View className="mt-0.5 flex-row flex-wrap gap-1.5">
          <StatusChips task={task} isHeldUp={isHeldUp} />
          {markLabel ? <Chip label={markLabel} tone="accent" /> : null}
        </View>
      </View>
    </PressableCard>
  );
});
