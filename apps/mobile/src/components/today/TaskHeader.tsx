import Square from "@lucide/icons/icons/square";
import SquareCheck from "@lucide/icons/icons/square-check";
import { useNavigation } from "@react-navigation/native";
import type { BoardMember, Task } from "@shiftpoints/contract";

import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { Pressable } from "../common/base/Pressable";
import { View } from "../common/base/View";
import { Text } from "../common/text/Text";
import { Byline } from "./Byline";

type Props = {
  task: Task;
  member: BoardMember | undefined;
  fact: string;
  /** Absent for a task that the manager cannot settle. */
  choice?: { subject: string; isSelected: boolean; onToggle: () => void };
};

/** The top of a task's card: a box that selects it, and its title, which opens it. */
export function TaskHeader({ task, member, fact, choice }: Props) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <View className={`flex-row items-center ${choice ? "pl-0" : "pl-3"}`}>
      {choice && (
        <Pressable
          role="checkbox"
          aria-checked={choice.isSelected}
          aria-label={t("board.select", { title: choice.subject })}
          onPress={choice.onToggle}
          className="h-12 w-12 items-center justify-center active:opacity-50"
        >
          <Icon glyph={choice.isSelected ? SquareCheck : Square} color="ink" size={24} />
        </Pressable>
      )}
      <Pressable
        role="button"
        onPress={() => navigation.navigate("Task", { id: task.id })}
        className="min-w-0 flex-1 py-1.5 pr-3 active:opacity-70"
      >
        <Text variant="strong">{task.title}</Text>
        <Byline member={member} fact={fact} />
      </Pressable>
    </View>
  );
}
