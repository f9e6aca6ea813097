import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import Undo2 from "@lucide/icons/icons/undo-2";
import { addDays, type LocalDate, weekStartOf } from "@shiftpoints/rules";

import { useToday } from "../../../hooks/SessionContext";
import { shortDate, weekRange } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Heading } from "../text/Text";
import { Button, IconButton } from "./Button";

type Props = {
  title: string;
  isCurrent: boolean;
  names: { previous: string; next: string; current: string };
  onStep: (step: -1 | 1) => void;
  onReturn: () => void;
};

/** Arrows around a date or a week. The present one is a dark pill; any other offers the way back. */
export function DateStepper({ title, isCurrent, names, onStep, onReturn }: Props) {
  return (
    <View className="-mx-2 items-center">
      <View className="w-full max-w-content flex-row items-center">
        <IconButton glyph={ChevronLeft} name={names.previous} onPress={() => onStep(-1)} />
        <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2">
          <View
            className={`shrink rounded-xl py-1.5 ${isCurrent ? "bg-ink px-4" : "bg-transparent px-1"}`}
          >
            <Heading
              variant="strong"
              tone={isCurrent ? "inverse" : "ink"}
              aria-live="polite"
              className="text-center"
            >
              {title}
            </Heading>
          </View>
          {!isCurrent && (
            <Button kind="secondary" glyph={Undo2} label={names.current} onPress={onReturn} />
          )}
        </View>
        <IconButton glyph={ChevronRight} name={names.next} onPress={() => onStep(1)} />
      </View>
    </View>
  );
}

type DayStepperProps = { date: LocalDate; onChange: (date: LocalDate) => void };

export function DayStepper({ date, onChange }: DayStepperProps) {
  const t = useT();
  const today = useToday();
  return (
    <DateStepper
      title={shortDate(date, today)}
      isCurrent={date === today}
      names={{ previous: t("day.previous"), next: t("day.next"), current: t("calendar.today") }}
      onStep={(step) => onChange(addDays(date, step))}
      onReturn={() => onChange(today)}
    />
  );
}

type WeekStepperProps = {
  start: LocalDate;
  /** Gets the chosen Monday, or none for this week, which moves on with the calendar. */
  onChange: (start: LocalDate | undefined) => void;
};

export function WeekStepper({ start, onChange }: WeekStepperProps) {
  const t = useT();
  const today = useToday();
  const thisWeek = weekStartOf(today);
  const show = (chosen: LocalDate) => onChange(chosen === thisWeek ? undefined : chosen);
  return (
    <DateStepper
      title={weekRange(start, today)}
      isCurrent={start === thisWeek}
      names={{ previous: t("week.previous"), next: t("week.next"), current: t("week.thisWeek") }}
      onStep={(step) => show(addDays(start, 7 * step))}
      onReturn={() => show(thisWeek)}
    />
  );
}
