import Moon from "@lucide/icons/icons/moon";
import { isOvernight, type LocalDate, shiftsOf, weekdayOf } from "@shiftpoints/rules";
import { memo } from "react";

import { dayOfMonth, shortWeekday } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { Pressable } from "../common/base/Pressable";
import { spokenAs } from "../common/base/spokenAs";
import { View } from "../common/base/View";
import { stackedHoursText } from "../common/shift/describeRotaDay";
import { describeDuty } from "../common/shift/describeShift";
import { Text } from "../common/text/Text";
import { useTextScale } from "../common/text/textScale";
import { DayRing, DayYield } from "./DayParts";
import { type DayFacts, describeDay } from "./describeDay";

const RING_SIZE = 42;

function AsColumn({ date, today, day }: DayFacts) {
  const t = useT();
  const isToday = date === today;
  const shift = day?.shift;
  return (
    <View aria-hidden className="grow items-center gap-0.5 py-1">
      <Text variant={isToday ? "tag" : "caption"} tone={isToday ? "ink" : "muted"}>
        {shortWeekday(weekdayOf(date))}
      </Text>
      <View
        className={`min-w-8 items-center rounded-full px-1 py-0.5 ${isToday ? "bg-ink" : "bg-transparent"}`}
      >
        <Text variant="strong" tone={isToday ? "inverse" : "ink"}>
          {dayOfMonth(date)}
        </Text>
      </View>
      <View className="min-h-8 grow items-center justify-center">
        {day && (
          <Text variant="caption" tone="muted" className="text-center">
            {shift ? stackedHoursText(shiftsOf(day)) : t(day.away ? "rota.away" : "day.off")}
          </Text>
        )}
        {shift && isOvernight(shift) && (
          <View className="flex-row items-center gap-0.5">
            <Icon glyph={Moon} size={11} />
            <Text variant="caption" tone="muted">
              {t("day.nextDay")}
            </Text>
          </View>
        )}
      </View>
      <DayRing day={day} size={RING_SIZE} />
      <View className="min-h-4">
        <DayYield day={day} />
      </View>
    </View>
  );
}

function AsRow({ date, today, day }: DayFacts) {
  const t = useT();
  return (
    <View aria-hidden className="flex-row items-center gap-2 p-2">
      <View className="flex-1 items-start">
        <Text variant="strong">{`${shortWeekday(weekdayOf(date))} ${dayOfMonth(date)}`}</Text>
        {date === today && <Text variant="tag">{t("calendar.today")}</Text>}
        <Text variant="caption" tone="muted">
          {day ? describeDuty(day) : t("refresh.neverUpdated")}
        </Text>
        <DayYield day={day} />
      </View>
      <DayRing day={day} size={RING_SIZE * useTextScale()} />
    </View>
  );
}

type Props = DayFacts & { isRow: boolean; onOpen: (date: LocalDate) => void };

/** One of the week's seven columns, or with large text one of its rows. */
export const DayCell = memo(function DayCell({ isRow, onOpen, ...facts }: Props) {
  useT();
  const ground =
    facts.date === facts.today
      ? "border-accent bg-accent-tint"
      : "border-transparent bg-transparent";
  return (
    <Pressable
      role="button"
      {...spokenAs(describeDay(facts))}
      onPress={() => onOpen(facts.date)}
      className={`relative rounded-xl border active:opacity-60 ${ground} ${isRow ? "flex-none" : "flex-1"}`}
    >
      {isRow ? <AsRow {...facts} /> : <AsColumn {...facts} />}
      {(facts.marked > 0 || facts.isChanged) && (
        <View className="absolute right-0.5 top-0.5 h-2 w-2 rounded-full bg-accent" />
      )}
    </Pressable>
  );
});
