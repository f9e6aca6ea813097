import { addDays, type DateRange, type LocalDate } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { useToday, useWorkspace } from "../../../hooks/SessionContext";
import { dateRange } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";

/** "4 Jan, 9–17 Jan" */
function datesInWords(dates: readonly LocalDate[], today: LocalDate) {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const last = ranges.at(-1);
    if (last && addDays(last.to, 1) === date) last.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges.map((range) => dateRange(range, today)).join(", ");
}

/** Says which days are missing from the figures on a screen. */
export function MissingDaysNote({ dates }: { dates: readonly LocalDate[] }) {
  const t = useT();
  const today = useToday();
  if (dates.length === 0) return null;
  const message = t("refresh.notOnPhone", { dates: datesInWords(dates, today) });
  return <Banner tone="accent" message={message} />;
}

type Props = DateRange & {
  /** Dates that the screen should show, but storage had no room for before this start. */
  missing?: readonly LocalDate[];
};

/** Says which of the user's own days in a range are not there, or will not be offline. */
export function StorageNote({ from, to, missing = [] }: Props) {
  const t = useT();
  const today = useToday();
  const unstored = Object.values(useStore(useWorkspace().unstoredDates))
    .flat()
    .filter((date) => date >= from && date <= to);

  const sentences = [
    missing.length > 0 && t("refresh.notOnPhone", { dates: datesInWords(missing, today) }),
    unstored.length > 0 && t("refresh.notStored", { dates: datesInWords(unstored, today) }),
  ];
  return <Banner tone="accent" message={sentences.filter(Boolean).join(" ")} />;
}
