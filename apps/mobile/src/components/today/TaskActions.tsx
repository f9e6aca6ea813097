import type { Task } from "@shiftpoints/contract";
import { View } from "react-native";

import { t } from "../../strings/i18n";
import { Button } from "../common/Button";

const isMissed = (task: Task) => task.status === "missed";

const ACTIONS = {
  excuse: () => true,
  reassign: () => true,
  move: () => true,
  reopen: isMissed,
  dismiss: (task: Task) => task.flag !== null || isMissed(task),
};
export type TaskAction = keyof typeof ACTIONS;

type Props = {
  tasks: Task[];
  /** What the buttons are about, for screen readers. */
  subject: string;
  onAct: (action: TaskAction, tasks: Task[]) => void;
};

/** The ways to settle tasks that fit every one of them. */
export function TaskActions({ tasks, subject, onAct }: Props) {
  const offered = (Object.keys(ACTIONS) as TaskAction[]).filter((action) =>
    tasks.every(ACTIONS[action]),
  );
  return (
    <View className="max-w-full flex-row flex-wrap">
      {offered.map((action) => (
        <Button
          key={action}
          kind="quiet"
          label={t(`board.actions.${action}`)}
          name={t("board.named", { action: t(`board.actions.${action}`), subject })}
          onPress={() => onAct(action, tasks)}
          className="max-w-full"
        />
      ))}
    </View>
  );
}
