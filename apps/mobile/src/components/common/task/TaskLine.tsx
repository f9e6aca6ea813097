import Clock from "@lucide/icons/icons/clock";
import MessageSquare from "@lucide/icons/icons/message-square";
import TextIcon from "@lucide/icons/icons/text-align-start";
import { useNavigation } from "@react-navigation/native";
import { isForAnyone, type ShownTask } from "@shiftpoints/pending-actions";
import { canBeCompleted, isLate, presentAt } from "@shiftpoints/rules";
import { memo } from "react";
import { useStore } from "zustand";

import { useWorkspace } from "../../../hooks/SessionContext";
import { useWaitsForStart } from "../../../hooks/useStarts";
import { clockTime, dotted } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Chip } from "../control/Chip";
import { Card } from "../layout/Card";
import { useIsNarrow } from "../layout/width";
import { Text } from "../text/Text";
import { useTextScale } from "../text/textScale";
import { useLargeText } from "../text/useLargeText";
import { CompleteCheck, StepsCheck } from "./CompleteCheck";
import {
  FlaggedChip,
  flagsLabel,
  HandedOnChip,
  StatusChip,
  useIsHeldUp,
  WaitingChip,
} from "./StatusChips";
import { TypeLabel } from "./TypeLabel";

export type TaskLineProps = {
  task: ShownTask;
  /** The time in the margin, where that is not the task's start. */
  time?: string;
  /** Stands under the time: "Next", or the date in a list of several days. */
  aside?: string;
  /** For a list whose heading already says what its tasks' status is. */
  hidesStatus?: boolean;
};

/** Room for a chip, by its word: "Atrasada" takes twice that of "Late". */
const roomForChip = (label: string) => 22 + 7 * label.length;
const ROOM_FOR_GLYPH = 18;

/** What is true of a task just now, apart from its status. */
function useTaskFacts(task: ShownTask) {
  useT();
  const { account, marks, shownTime, zone } = useWorkspace();
  const isOpen = useStore(shownTime, (now) => canBeCompleted(task, presentAt(now, zone)));
  const waitsForStart = useWaitsForStart(task);
  return {
    mark: useStore(marks.store, (all) => all[task.id]),
    isHeldUp: useIsHeldUp(task),
    flags: flagsLabel(task, account.userId),
    isOverdue: useStore(shownTime, (now) => isLate(task, presentAt(now, zone))),
    waitsForStart,
    canComplete: isOpen && !waitsForStart && task.assigneeId === account.userId,
  };
}

/** A task in two lines. The row opens it, and its check completes it or opens its steps. */
export const TaskLine = memo(function TaskLine(props: TaskLineProps) {
  const t = useT();
  const { task, time = task.start, aside, hidesStatus } = props;
  const navigation = useNavigation();
  const { mark, flags, isHeldUp, isOverdue, waitsForStart, canComplete } = useTaskFacts(task);
  const isStacked = useLargeText();
  const textScale = useTextScale();
  const besideTime = textScale > 1 ? "pl-20" : "pl-16";
  // The margin has no room for "PM" beside the digits, and must be tall enough for it below them.
  const [digits, halfOfDay] = clockTime(time).split(/\s/);
  const height = halfOfDay && aside?.includes("\n") ? "min-h-20" : "min-h-0";

  const markLabel = mark && t(`task.mark.${mark}`);
  const steps = task.steps?.length ? t("stepEditor.count", { count: task.steps.length }) : null;
  const from = waitsForStart && t("task.from", { time: clockTime(task.start) });
  const sentBack = task.check?.passed === false && t("task.sentBack");
  const Check = steps ? StepsCheck : CompleteCheck;
  const size = [
    t("common.minutes", { count: task.durationMin }),
    t("common.points", { count: task.points }),
  ];
  const spoken = [
    task.title,
    aside,
    clockTime(time),
    isOverdue && t("task.late"),
    task.typeName,
    ...size,
    steps,
    !isForAnyone(task) && t(`task.status.${task.status}`),
    task.shared && t("lists.title"),
    from,
    sentBack,
    task.handedOnAs && t("flags.handedOn"),
    flags,
    isHeldUp && t("outbox.waitingToSend"),
    markLabel,
    task.description && t("task.hasDescription"),
    task.note && t("task.hasNote"),
  ];

  // One chip stands beside the title, where there is room. Any others follow the second line.
  const hasCorner = !useIsNarrow() && !isStacked;
  const corner = hasCorner ? `absolute top-2.5 ${canComplete ? "right-0" : "right-3"}` : "";
  const besideLate = isOverdue ? roomForChip(t("task.late")) : 0;
  const besideCorner = hidesStatus
    ? besideLate
    : roomForChip(t(`task.status.${task.status}`)) + ROOM_FOR_GLYPH;

  return (
    <Card
      isTinted={isHeldUp}
      isBare
      className={`relative flex-row ${isStacked && mark ? "pt-4" : ""}`}
    >
      <Pressable
        role="button"
        aria-label={spoken.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("Task", { id: task.id })}
        className={`relative flex-1 flex-row flex-wrap items-center gap-x-2 py-2 active:opacity-60 ${height} ${canComplete ? "pr-0" : "pr-3"} ${isStacked ? "pl-3" : besideTime}`}
      >
        {/* In the order in which it is spoken; the time and a chip are then moved aside. */}
        <Text
          variant="strong"
          className="w-full"
          style={{ paddingRight: hasCorner ? besideCorner * textScale : 0 }}
        >
          {task.title}
        </Text>
        <View className={`flex-col-reverse ${isStacked ? "w-full" : "absolute left-2.5 top-2"}`}>
          {aside ? (
            <Text variant="tag" tone="accent" className="leading-none">
              {aside}
            </Text>
          ) : null}
          {halfOfDay ? (
            <View>
              <Text variant="strong">{digits}</Text>
              <Text variant="caption" tone="muted" className="-mt-1.5">
                {halfOfDay}
              </Text>
            </View>
          ) : (
            <Text variant="strong">{digits}</Text>
          )}
        </View>
        {isOverdue && (
          <Chip label={t("task.late")} tone="danger" className={hidesStatus ? corner : ""} />
        )}
        <TypeLabel name={task.typeName} color={task.typeColor} />
        <View className="shrink flex-row items-center gap-1.5">
          <Text variant="small" tone="muted" className="shrink">
            {dotted(...size)}
          </Text>
          {task.description ? <Icon glyph={TextIcon} size={14} /> : null}
          {task.note ? <Icon glyph={MessageSquare} size={14} color="accent-ink" /> : null}
        </View>
        {steps ? <Chip label={steps} /> : null}
        {!hidesStatus && <StatusChip status={task.status} className={corner} />}
        {task.shared && task.completedAt ? <Chip label={t("lists.title")} /> : null}
        {from ? <Chip label={from} glyph={Clock} /> : null}
        {sentBack ? <Chip label={sentBack} tone="danger" /> : null}
        {task.handedOnAs && <HandedOnChip />}
        {flags ? <FlaggedChip label={flags} /> : null}
        {isHeldUp && <WaitingChip />}
      </Pressable>
      {canComplete && <Check task={task} />}
      {markLabel ? (
        <View className="pointer-events-none absolute -top-1.5 left-2 rounded-sm border border-accent bg-accent-tint px-1">
          <Text variant="tag" tone="accent" className="leading-none">
            {markLabel}
          </Text>
        </View>
      ) : null}
    </Card>
  );
});
