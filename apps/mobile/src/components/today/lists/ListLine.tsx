import ChevronDown from "@lucide/icons/icons/chevron-down";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import Circle from "@lucide/icons/icons/circle";
import CircleCheck from "@lucide/icons/icons/circle-check";
import CircleSlash from "@lucide/icons/icons/circle-slash";
import X from "@lucide/icons/icons/x";
import { useNavigation } from "@react-navigation/native";
import { isolated, type ListedTask } from "@shiftpoints/contract";
import type { ReactNode } from "react";

import { useOversight, useToday } from "../../../hooks/SessionContext";
import { useTimeThen } from "../../../hooks/useTimeThen";
import { clockTime, dotted } from "../../../strings/format";
import { shownName } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { Icon } from "../../common/base/Icon";
import { Pressable } from "../../common/base/Pressable";
import { View } from "../../common/base/View";
import { Chip } from "../../common/control/Chip";
import { Card } from "../../common/layout/Card";
import { firstFew } from "../../common/plan/tellOutcome";
import { Text } from "../../common/text/Text";
import { ActionButtons } from "../TaskActions";
import type { TodayState } from "../useTodayScreen";
import { describeDate, describeDoers, describeProgress } from "./describeList";
import type { ListRow } from "./listRows";

type Props<Kind = ListRow["kind"]> = { row: ListRow & { kind: Kind }; state: TodayState };

/** The board's own name for her tells namesakes apart. */
const doerOn = ({ nameOf }: TodayState, { userId, userName }: ListedTask) =>
  (userId && nameOf(userId)) || shownName(userName ?? "");

type ActionsProps = { tasks: ListedTask[]; subject: string; state: TodayState };

/** The ways to settle uncompleted shared tasks that fit every one of them. */
function ListedActions({ tasks, subject, state }: ActionsProps) {
  const fits = {
    give: tasks.every(({ handedOn }) => !handedOn),
    excuse: true,
    dismiss: tasks.every(({ leftUndone }) => leftUndone),
  };
  return (
    <ActionButtons
      actions={(["give", "excuse", "dismiss"] as const).filter((action) => fits[action])}
      subject={subject}
      onPress={(action) => state.act(action === "give" ? "reassign" : action, tasks)}
    />
  );
}

/** How far a list is. What is late or left undone can be settled here all at once. */
function ListCard({ row: { key, list, isUnfolded, overdue }, state }: Props<"list">) {
  const t = useT();
  const { findGroup, hasChoice } = useOversight();
  const { late, leftUndone } = list;
  const group = hasChoice && !state.chosen.choice && findGroup(list.groupId)?.name;
  const name = dotted(list.name ?? t("lists.unnamed"), group);
  const date = describeDate(list, useToday());
  const facts = dotted(date, describeProgress(list));
  const doers = describeDoers(list, (task) => doerOn(state, task));
  const lateness = dotted(
    leftUndone > 0 && t("board.person.leftUndone", { count: leftUndone }),
    late > 0 && t("board.person.late", { count: late }),
  );

  return (
    <Card isBare>
      <Pressable
        role="button"
        aria-label={[name, lateness, facts, doers].filter(Boolean).join(", ")}
        aria-expanded={isUnfolded}
        onPress={() => state.toggleUnfolded(key)}
        className="min-h-12 flex-row items-center gap-2 px-3 py-2 active:opacity-70"
      >
        <View className="min-w-0 flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong" className="max-w-full shrink">
              {name}
            </Text>
            {lateness ? <Chip label={lateness} tone="danger" /> : null}
          </View>
          <Text variant="small">{facts}</Text>
          {doers ? (
            <Text variant="small" tone="muted">
              {doers}
            </Text>
          ) : null}
        </View>
        <Icon glyph={isUnfolded ? ChevronDown : ChevronRight} />
      </Pressable>
      {overdue.length > 0 && (
        <View className="border-t border-line px-1 pt-2">
          <Text variant="small" tone="danger" className="px-2">
            {t("sharedLists.notDone", {
              titles: firstFew(overdue.map(({ title }) => isolated(title))),
            })}
          </Text>
          <ListedActions tasks={overdue} subject={`${name}, ${date}`} state={state} />
        </View>
      )}
      {isUnfolded && list.tasks.length < list.total && (
        <Text variant="small" tone="muted" className="px-3 pb-2">
          {t("sharedLists.tooMany")}
        </Text>
      )}
    </Card>
  );
}

const MARKS = {
  assigned: { glyph: Circle, color: "muted" },
  completed: { glyph: CircleCheck, color: "success" },
  missed: { glyph: X, color: "danger" },
  excused: { glyph: CircleSlash, color: "muted" },
} as const;

type TaskRowProps = {
  task: Pick<ListedTask, "id" | "title">;
  mark: keyof typeof MARKS;
  fact: string;
  children?: ReactNode;
};

function TaskRow({ task, mark, fact, children }: TaskRowProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-3">
      <Pressable
        role="button"
        aria-label={`${task.title}, ${fact}`}
        onPress={() => navigation.navigate("Task", { id: task.id })}
        className="min-h-12 min-w-32 flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Icon {...MARKS[mark]} />
        <View className="min-w-0 flex-1">
          <Text>{task.title}</Text>
          <Text variant="small" tone="muted">
            {fact}
          </Text>
        </View>
      </Pressable>
      {children}
    </View>
  );
}

function ListedRow({ row: { task, canSettle }, state }: Props<"listed">) {
  const t = useT();
  const timeThen = useTimeThen();
  const fact = task.completedAt
    ? t("lists.doneBy", { name: doerOn(state, task), when: timeThen(task.completedAt) })
    : dotted(
        clockTime(task.start),
        task.late && t("task.late"),
        task.status === "missed" && t("task.status.missed"),
        task.handedOn && t("flags.handedOn"),
        !canSettle && t("flags.flagged"),
      );
  return (
    <TaskRow task={task} mark={task.status} fact={fact}>
      {canSettle && (
        <View className="max-w-full">
          <ListedActions tasks={[task]} subject={task.title} state={state} />
        </View>
      )}
    </TaskRow>
  );
}

/** Draws one row of the shared lists. */
export function ListLine({ row, state }: Props) {
  const t = useT();
  if (row.kind === "list") return <ListCard row={row} state={state} />;
  if (row.kind === "listed") return <ListedRow row={row} state={state} />;
  const fact = dotted(clockTime(row.task.start), t("flags.excused"));
  return <TaskRow task={row.task} mark="excused" fact={fact} />;
}
