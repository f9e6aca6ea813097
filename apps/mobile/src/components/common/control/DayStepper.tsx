import { addDays, type LocalDate } from "@shiftpoints/rules";

import { useToday } from "../../../hooks/SessionContext";
import { shortDate } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { DateStepper } from "./DateStepper";

type Props = { date: LocalDate; onChange: (date: LocalDate) => void };

export function DayStepper({ date, onChange }: Props) {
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
