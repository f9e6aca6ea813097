import { useNavigation } from "@react-navigation/native";
import type { BoardMember, RoutineProblem, Task } from "@shiftpoints/contract";
import { startDateOf } from "@shiftpoints/rules";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { Pressable } from "react-native";

import { useToday } from "../../hooks/SessionContext";
import { dotted, shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { personName } from "../../strings/personName";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { onSpaceBar } from "../common/spaceBar";
import { Text } from "../common/Text";
import { View } from "../common/View";
import { FlagNote } from "../flags/FlagNote";
import { Byline } from "./Byline";
import { type TaskAction, TaskActions } from "./TaskActions";

type TaskProps = {
  task: Task;
  member: BoardMember | undefined;
  isSelected: boolean;
  onToggle: () => void;
  onAct: (action: TaskAction, tasks: Task[]) => void;
};

/** A task that needs the manager, with the ways to settle it. */
export function TaskNeed({ task, member, isSelected, onToggle, onAct }: TaskProps) {
  const navigation = useNavigation();
  const when = `${shortDate(startDateOf(task), useToday())}, ${task.start}`;
  const subject = [task.title, member && personName(member)].filter(Boolean).join(", ");

  return (
    <Card isBare>
      <View className="flex-row items-center">
        <Pressable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t("board.select", { title: subject })}
          onPress={onToggle}
          {...onSpaceBar(onToggle)}
          className="h-12 w-12 items-center justify-center active:opacity-50"
        >
          <Icon glyph={isSelected ? SquareCheck : Square} color="ink" size={24} />
        </Pressable>
        <Pressable
          role="button"
          onPress={() => navigation.navigate("Task", { id: task.id })}
          className="min-w-0 flex-1 py-1.5 pr-3 active:opacity-70"
        >
          <Text variant="strong">{task.title}</Text>
          <Byline member={member} fact={when} />
        </Pressable>
      </View>
      {task.flag && (
        <View className="px-3">
          <FlagNote flag={task.flag} />
        </View>
      )}
      <View className="px-1">
        <TaskActions tasks={[task]} subject={subject} onAct={onAct} />
      </View>
    </Card>
  );
}

type RoutineProps = {
  problem: RoutineProblem;
  member: BoardMember | undefined;
  onCover: () => void;
};

/** A date on which a routine made no tasks. `member` is the one whose day had no room. */
export function RoutineNeed({ problem, member, onCover }: RoutineProps) {
  const navigation = useNavigation();
  const date = shortDate(problem.date, useToday());
  const why = member
    ? t("board.routine.overfull", { name: personName(member) })
    : t("board.routine.uncovered");
  const subject = `${problem.name}, ${date}`;
  const named = (action: string) =>
    ({ kind: "quiet", label: action, name: t("board.named", { action, subject }) }) as const;
  return (
    <Card isBare className="flex-row flex-wrap items-center py-1.5 pl-3 pr-2">
      <View className="min-w-32 flex-1">
        <Text variant="strong">{problem.name}</Text>
        <Text variant="small" tone="muted">
          {dotted(date, why)}
        </Text>
      </View>
      <Button {...named(t("board.actions.cover"))} onPress={onCover} />
      <Button
        {...named(t("routines.edit"))}
        onPress={() => navigation.navigate("EditRoutine", { id: problem.routineId })}
      />
    </Card>
  );
}
