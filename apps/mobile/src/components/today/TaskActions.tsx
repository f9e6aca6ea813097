import { canBeCredited, type Task } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { useToday } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Pressable } from "../common/base/Pressable";
import { View } from "../common/base/View";
import { Text } from "../common/text/Text";

const isMissed = (task: Task) => task.status === "missed";
/** Work done before a hand-over is settled only by Credit or Dismiss, so those come first. */
const isUndone = (task: Task) => !task.completedAt && !task.flag?.handOver;
/** A miss that stayed behind is only a record: its work has gone on already. */
const canGoOn = (task: Task) => isUndone(task) && !task.handedOnAs;

const ACTIONS = {
  credit: (task: Task, today: LocalDate) =>
    task.flag !== null && canBeCredited(task, task.flag, today),
  excuse: (task: Task) => isUndone(task) && !task.excuse,
  reassign: canGoOn,
  move: canGoOn,
  reopen: (task: Task) => task.completedAt !== null || (canGoOn(task) && isMissed(task)),
  dismiss: (task: Task) => task.flag !== null || isMissed(task),
};
export type TaskAction = keyof typeof ACTIONS;

type ButtonsProps<Action> = {
  actions: Action[];
  /** What the buttons are about, for screen readers. */
  subject: string;
  onPress: (action: Action) => void;
};

export function ActionButtons<Action extends TaskAction | "give">(props: ButtonsProps<Action>) {
  const t = useT();
  const { actions, subject, onPress } = props;
  const labelOf = (action: TaskAction | "give") => t(`board.actions.${action}`);
  const padding = actions.length > 3 ? "px-0.5" : "px-2";
  return (
    <View className="max-w-full grow flex-row flex-wrap">
      {actions.map((action) => (
        // Smaller than a Button, so that five stand in one line on the narrowest phone.
        <Pressable
          key={action}
          role="button"
          aria-label={t("board.named", { action: labelOf(action), subject })}
          onPress={() => onPress(action)}
          className={`min-h-12 min-w-12 max-w-full grow items-center justify-center active:opacity-70 ${padding}`}
        >
          <Text variant="label" tone="accent">
            {labelOf(action)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

type Props = { tasks: Task[]; subject: string; onAct: (action: TaskAction, tasks: Task[]) => void };

/** The ways to settle tasks that fit every one of them. */
export function TaskActions({ tasks, subject, onAct }: Props) {
  const today = useToday();
  const offered = (Object.keys(ACTIONS) as TaskAction[]).filter((action) =>
    tasks.every((task) => ACTIONS[action](task, today)),
  );
  return (
    <ActionButtons actions={offered} subject={subject} onPress={(action) => onAct(action, tasks)} />
  );
}
