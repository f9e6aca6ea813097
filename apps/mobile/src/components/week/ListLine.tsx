import ChevronDown from "@lucide/icons/icons/chevron-down";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import CircleCheck from "@lucide/icons/icons/circle-check";
import { useNavigation } from "@react-navigation/native";
import type { DoneSharedTask } from "@shiftpoints/contract";
import { laterOf } from "@shiftpoints/rules";
import { memo } from "react";
import { useStore } from "zustand";

import { causeOf } from "../../data/http/apiError";
import { useAtWork, useToday } from "../../hooks/SessionContext";
import { useHeldUpCount } from "../../hooks/useOutbox";
import { useTimeThen } from "../../hooks/useTimeThen";
import { dotted, shortDate } from "../../strings/format";
import { shownName } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { Pressable } from "../common/base/Pressable";
import { View } from "../common/base/View";
import { WaitingChip } from "../common/task/StatusChips";
import { Heading, Text } from "../common/text/Text";
import type { ListName, ListRow } from "./useListRows";

const ROW = "min-h-12 flex-row items-center gap-3 py-1 active:opacity-60";

function Title({ error }: { error: unknown }) {
  const t = useT();
  return (
    <View className="pt-2">
      <Heading>{t("lists.title")}</Heading>
      <Text variant="small" tone="muted">
        {error ? t("lists.notLoaded", { cause: causeOf(error) }) : t("lists.hint")}
      </Text>
    </View>
  );
}

function Name({ list, isFolded, onToggle }: ListName) {
  const t = useT();
  const today = useToday();
  const tasks = [...list.open, ...list.done];
  const night = tasks.flatMap(({ overnight, date }) => (overnight ? date : [])).reduce(laterOf, "");
  // Two sites' lists may well have one name.
  const { groups } = useAtWork().membership;
  const group = groups.length > 1 && groups.find(({ id }) => id === tasks[0]?.groupId)?.name;
  return (
    <Pressable role="button" aria-expanded={!isFolded} onPress={onToggle} className={ROW}>
      <View className="flex-1">
        <Text variant="strong">{dotted(list.name ?? t("lists.unnamed"), group)}</Text>
        <Text variant="small" tone="muted">
          {dotted(
            night && t("common.nightOf", { date: shortDate(night, today) }),
            t("week.done", { completed: list.done.length, counted: tasks.length }),
          )}
        </Text>
      </View>
      <Icon glyph={isFolded ? ChevronRight : ChevronDown} />
    </Pressable>
  );
}

const Done = memo(function Done({ task }: { task: DoneSharedTask }) {
  const t = useT();
  const navigation = useNavigation();
  const { user, account } = useAtWork();
  const onIt = useStore(account.actions).filter(({ taskId }) => taskId === task.id);
  const isHeldUp = useHeldUpCount(onIt) > 0;
  const when = useTimeThen()(task.completedAt);
  const who =
    task.userId === user.id
      ? t("lists.doneByYou", { when })
      : t("lists.doneBy", { name: shownName(task.userName), when });
  const spoken = [task.title, who, isHeldUp && t("outbox.waitingToSend")];
  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Task", { id: task.id })}
      className={`${ROW} px-3`}
    >
      <Icon glyph={CircleCheck} color="success" />
      <View className="flex-1 items-start">
        <Text>{task.title}</Text>
        <Text variant="small" tone="muted">
          {who}
        </Text>
        {isHeldUp && <WaitingChip />}
      </View>
    </Pressable>
  );
});

export function ListLine({ row }: { row: ListRow }) {
  if (row.kind === "title") return <Title error={row.error} />;
  return row.kind === "name" ? <Name {...row} /> : <Done task={row.task} />;
}
