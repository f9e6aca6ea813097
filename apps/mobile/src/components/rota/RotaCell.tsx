import type { RotaDay } from "@shiftpoints/contract";
import { type LocalDate, shiftsOf, weekdayOf } from "@shiftpoints/rules";

import { dayOfMonth, shortWeekday, spokenDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { Pressable } from "../common/base/Pressable";
import { spokenAs } from "../common/base/spokenAs";
import { dutyText, hoursText, loadText, stackedHoursText } from "../common/shift/describeRotaDay";
import { Text } from "../common/text/Text";
import { arrowKeysAt } from "./arrowKeys";

/** Seven narrow columns on a phone, a table's cells at a desk, and with large text one a line. */
export type Layout = "columns" | "table" | "lines";

function shownDuty(day: RotaDay, layout: Layout) {
  if (day.shift) {
    return layout === "columns" ? stackedHoursText(shiftsOf(day)) : hoursText(shiftsOf(day));
  }
  return day.available ? t("common.noRate") : dutyText(day);
}

function groundOf({ away, shift, overridden }: RotaDay) {
  const edge = overridden ? "border-dashed border-accent" : "border-solid border-line";
  if (away) return `${edge} bg-danger-tint`;
  return `${edge} ${shift ? "bg-surface" : "bg-transparent"}`;
}

type Props = {
  name: string;
  day: RotaDay;
  today: LocalDate;
  layout: Layout;
  row: number;
  onPress: () => void;
};

export function RotaCell({ name, day, today, layout, row, onPress }: Props) {
  const t = useT();
  const weekday = weekdayOf(day.date);
  const isToday = day.date === today;
  const isNarrow = layout === "columns";
  const spoken = [
    t("rota.cell", { name, date: spokenDate(day.date), duty: dutyText(day) }),
    day.overridden && !day.away && t("rota.changed"),
    loadText(day),
  ];
  const minutes = t(isNarrow ? "rota.shortMinutes" : "rota.planned", { count: day.plannedMin });

  return (
    <Pressable
      role="button"
      {...spokenAs(spoken.filter(Boolean).join(", "))}
      {...arrowKeysAt(row, weekday)}
      onPress={onPress}
      className={`min-h-12 items-center rounded-lg border py-1 active:opacity-60 ${groundOf(day)} ${layout === "lines" ? "flex-none" : "flex-1"}`}
    >
      {layout !== "table" && (
        <Text aria-hidden variant={isToday ? "tag" : "caption"} tone={isToday ? "accent" : "muted"}>
          {isNarrow ? shortWeekday(weekday) : `${shortWeekday(weekday)} ${dayOfMonth(day.date)}`}
        </Text>
      )}

      <Text
        aria-hidden
        variant={isNarrow ? "tag" : "label"}
        tone={day.away ? "danger" : "ink"}
        className="my-auto text-center"
      >
        {shownDuty(day, layout)}
      </Text>

      {day.plannedMin > 0 && (
        <Text
          aria-hidden
          variant="caption"
          tone={day.available ? "muted" : "danger"}
          className="text-center"
        >
          {minutes}
        </Text>
      )}
    </Pressable>
  );
}
