import type { ShownDay } from "@shiftpoints/pending-actions";
import { isOvernight, type LocalDate, shiftsOf, withoutShared } from "@shiftpoints/rules";

import { describeSharedWork } from "../../strings/describeShared";
import { clockHours, percent, spokenDate } from "../../strings/format";
import { t } from "../../strings/i18n";

export type DayFacts = {
  date: LocalDate;
  today: LocalDate;
  /** Missing until the week has been downloaded. */
  day: ShownDay | undefined;
  /** How many of its tasks are new or changed. */
  marked: number;
  /** Its shift changed, or it lost a task, since it was last opened. */
  isChanged: boolean;
};

function spokenShifts(day: ShownDay) {
  if (!day.shift) return t(day.away ? "rota.away" : "day.dayOff");
  return shiftsOf(day).map((shift) =>
    t(isOvernight(shift) ? "day.spokenOvernightShift" : "day.spokenShift", clockHours(shift)),
  );
}

function spokenProgress({ tasks, completed, counted, completionRate }: ShownDay) {
  if (tasks.length === 0) return t("day.noTasks");
  const count = withoutShared(tasks).length;
  if (counted === 0) return count > 0 && t("day.planned", { count });
  return t("day.spokenDone", { completed, counted, rate: percent(completionRate) });
}

/** A day of the strip in sentences, for screen readers. */
export function describeDay({ date, today, day, marked, isChanged }: DayFacts): string {
  const sentences = [
    date === today ? `${t("calendar.today")}, ${spokenDate(date)}` : spokenDate(date),
    day ? spokenShifts(day) : t("refresh.neverUpdated"),
    day && [spokenProgress(day), describeSharedWork(day.tasks)].filter(Boolean).join(", "),
    day?.bonusPoints && t("day.spokenBonus", { count: day.bonusPoints }),
    marked > 0 && t("day.spokenMarked", { count: marked }),
    isChanged && t("task.mark.changed"),
  ];
  // One that ends in "p.m." has its stop.
  return sentences
    .flat()
    .flatMap((sentence) => (sentence ? sentence.replace(/\.?$/, ".") : []))
    .join(" ");
}
