import { useNavigation } from "@react-navigation/native";
import type { BoardMember, Task } from "@shiftpoints/contract";

import { useTimeThen } from "../../hooks/useTimeThen";
import { dotted } from "../../strings/format";
import { PressableCard } from "../common/layout/Card";
import { Text } from "../common/text/Text";
import { Byline } from "./Byline";

type Props = { task: Task; member: BoardMember | undefined; stranger: string | undefined };

/** A completion's note, whole. It opens its task. */
export function NoteCard({ task, member, stranger }: Props) {
  const navigation = useNavigation();
  const timeThen = useTimeThen();
  const when = task.completedAt && timeThen(task.completedAt);
  return (
    <PressableCard
      onPress={() => navigation.navigate("Task", { id: task.id })}
      className="gap-1 px-3 py-2"
    >
      <Text>{task.note}</Text>
      <Byline member={member} fact={dotted(stranger, task.title, when)} />
    </PressableCard>
  );
}
