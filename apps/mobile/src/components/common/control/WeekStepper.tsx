import { addDays, type LocalDate, weekStartOf } from "@shiftpoints/rules";

import { useToday } from "../../../hooks/SessionContext";
import { weekRange } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { DateStepper } from "./DateStepper";

type Props = {
  start: LocalDate;
  /** Gets the chosen Monday, or none for this week, which moves on with the calendar. */
  onChange: (start: LocalDate | undefined) => void;
};

export function WeekStepper({ start, onChange }: Props) {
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
