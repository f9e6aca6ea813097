import type { Member, Routine } from "@shiftpoints/contract";
import { sumBy } from "@shiftpoints/rules";

import { useOversight, useToday } from "../../hooks/SessionContext";
import { dotted, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Chip } from "../common/control/Chip";
import { describeRule } from "../common/plan/describeRule";
import { Text } from "../common/text/Text";
import { describePeople, namesOf } from "./describeRoutine";
import { LeftOut } from "./LeftOut";

/** A routine in a few lines: when, who, how much, and whatever needs the manager. */
export function RoutineSummary({
  routine,
  members,
}: {
  routine: Routine;
  members: readonly Member[];
}) {
  const t = useT();
  const today = useToday();
  const { name, items, paused, appliesFrom, nextDates } = routine;
  const next = nextDates.find(({ assigneeIds }) => assigneeIds.length > 0);
  const uncovered = nextDates.find(({ assigneeIds }) => assigneeIds.length === 0);
  const group = useOversight().findGroup(routine.groupId);
  const inWords = (date: string) => shortDate(date, today);
  return (
    <View className="gap-0.5">
      <Text variant="heading">{name}</Text>
      <Text>{describeRule(routine, today)}</Text>
      {group && (
        <Text variant="small" tone="muted">
          {dotted(
            t("groups.named", { name: group.name }),
            routine.assigneeIds.length === 0 && t("groups.everyone"),
          )}
        </Text>
      )}
      <Text variant="small" tone="muted">
        {describePeople(routine, members)}
      </Text>
      <LeftOut routine={routine} members={members} />
      <Text variant="small" tone="muted">
        {dotted(
          t("common.tasks", { count: items.length }),
          t("common.minutes", { count: sumBy(items, (item) => item.durationMin) }),
          routine.overnight && t("task.night"),
        )}
      </Text>
      {next && (
        <Text variant="small" tone="muted">
          {t("routines.next", {
            date: inWords(next.date),
            people: namesOf(next.assigneeIds, members),
          })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        {routine.mode === "anyone" && <Chip label={t("lists.title")} />}
        {paused && <Chip tone="accent" label={t("routines.paused")} />}
        {!paused && nextDates.length === 0 && <Chip label={t("routines.over")} />}
        {appliesFrom && <Chip label={t("routines.changesOn", { date: inWords(appliesFrom) })} />}
        {uncovered && (
          <Chip
            tone="danger"
            label={t("routines.uncoveredOn", { date: inWords(uncovered.date) })}
          />
        )}
      </View>
    </View>
  );
}
