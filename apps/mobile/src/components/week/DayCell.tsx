import { isOvernight, weekdayOf } from "@shiftpoints/rules";
import Moon from "lucide-react-native/icons/moon";
import { Pressable, View } from "react-native";

import { useTextScale } from "../../device/textScale";
import { dayOfMonth, shortWeekday } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { describeShift } from "../day/describeShift";
import { DayRing, DayYield, NewsDot } from "./DayParts";
import { type DayFacts, describeDay } from "./describeDay";

type Props = DayFacts & { onPress: () => void };

const RING_SIZE = 42;
const groundOf = (isToday: boolean) =>
  `rounded-xl border active:opacity-60 ${isToday ? "border-accent bg-accent-tint" : "border-transparent bg-transparent"}`;

/** One of seven columns. */
export function DayCell({ onPress, ...facts }: Props) {
  const { date, today, day, marked } = facts;
  const isToday = date === today;
  const shift = day?.shift;
  return (
    <Pressable
      role="button"
      aria-label={describeDay(facts)}
      onPress={onPress}
      className={`flex-1 items-center gap-1 py-2 ${groundOf(isToday)}`}
    >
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
      <View className="min-h-8 items-center justify-center">
        {day && (
          <Text variant="caption" tone="muted" className="text-center">
            {shift ? `${shift.start}\n${shift.end}` : t("day.off")}
          </Text>
        )}
        {shift && isOvernight(shift) && (
          <View className="absolute -right-2 bottom-1">
            <Icon glyph={Moon} size={9} color="accent-ink" />
          </View>
        )}
      </View>
      <DayRing day={day} size={RING_SIZE} />
      <View className="min-h-4">
        <DayYield day={day} className="text-center" />
      </View>
      {marked > 0 && <NewsDot />}
    </Pressable>
  );
}

/** The same day as a row, for large text. */
export function DayRow({ onPress, ...facts }: Props) {
  const { date, today, day, marked } = facts;
  const isToday = date === today;
  return (
    <Pressable
      role="button"
      aria-label={describeDay(facts)}
      onPress={onPress}
      className={`flex-row items-center gap-2 p-2 ${groundOf(isToday)}`}
    >
      <View className="flex-1">
        <Text variant="strong">{`${shortWeekday(weekdayOf(date))} ${dayOfMonth(date)}`}</Text>
        {isToday && <Text variant="tag">{t("calendar.today")}</Text>}
        <Text variant="caption" tone="muted">
          {day ? describeShift(day.shift) : t("refresh.neverUpdated")}
        </Text>
        <DayYield day={day} />
      </View>
      <DayRing day={day} size={RING_SIZE * useTextScale()} />
      {marked > 0 && <NewsDot />}
    </Pressable>
  );
}
