import Check from "@lucide/icons/icons/check";
import ListChecks from "@lucide/icons/icons/list-checks";
import { useNavigation } from "@react-navigation/native";
import type { Task } from "@shiftpoints/contract";

import { useT } from "../../../strings/useT";
import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { useCompletion } from "./useCompletion";

/** As tall as its row, for a gloved thumb. */
const TARGET = "min-h-12 w-14 items-center justify-center active:opacity-50";
const RING = "h-8 w-8 items-center justify-center rounded-full border-2 border-outline";

/** Stands for the check of a task that has steps to answer. */
export function StepsCheck({ task }: { task: Task }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t("task.openSteps", { title: task.title })}
      onPress={() => navigation.navigate("Task", { id: task.id })}
      className={TARGET}
    >
      <View className={RING}>
        <Icon glyph={ListChecks} size={18} />
      </View>
    </Pressable>
  );
}

/** Opens the confirmation straight from a list. */
export function CompleteCheck({ task }: { task: Task }) {
  const t = useT();
  const { completeWithNote } = useCompletion();
  return (
    <Pressable
      role="checkbox"
      aria-checked={false}
      aria-label={t("task.check", { title: task.title })}
      onPress={() => completeWithNote(task)}
      className={TARGET}
    >
      <View className={RING}>
        <Icon glyph={Check} size={18} />
      </View>
    </Pressable>
  );
}
