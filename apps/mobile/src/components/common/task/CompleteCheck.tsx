import Check from "@lucide/icons/icons/check";
import type { Task } from "@shiftpoints/contract";

import { useT } from "../../../strings/useT";
import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { useCompletion } from "./useCompletion";

/** Opens the confirmation straight from a list. It is as tall as its row, for a gloved thumb. */
export function CompleteCheck({ task }: { task: Task }) {
  const t = useT();
  const { completeWithNote } = useCompletion();
  return (
    <Pressable
      role="checkbox"
      aria-checked={false}
      aria-label={t("task.check", { title: task.title })}
      onPress={() => completeWithNote(task)}
      className="min-h-12 w-14 items-center justify-center active:opacity-50"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-outline">
        <Icon glyph={Check} size={18} />
      </View>
    </Pressable>
  );
}
