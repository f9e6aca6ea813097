import type { LocalDate, Repeat, RoutineCalendar } from "@shiftpoints/rules";

import { listed, shortDate, weekdayName } from "../../../strings/format";
import { t } from "../../../strings/i18n";

const SHORTEST_MONTH = 28;

function describeWeekly(weekdays: readonly number[], everyWeeks = 1): string {
  if (everyWeeks === 1 && weekdays.length === 7) return t("routines.rule.daily");
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  const isRun = weekdays.length > 2 && last - first === weekdays.length - 1;
  if (isRun) {
    const span = { first: weekdayName(first), last: weekdayName(last) };
    return everyWeeks === 1
      ? t("routines.rule.weeklySpan", span)
      : t("routines.rule.everyWeeksSpan", { ...span, count: everyWeeks });
  }
  const days = listed(weekdays.map(weekdayName));
  return everyWeeks === 1
    ? t("routines.rule.weekly", { days })
    : t("routines.rule.everyWeeks", { days, count: everyWeeks });
}

function describeRepeat(repeat: Repeat): string {
  if ("monthDay" in repeat) {
    const day = repeat.monthDay;
    return t(`routines.rule.${day > SHORTEST_MONTH ? "monthlyOrLast" : "monthly"}`, { day });
  }
  return describeWeekly(repeat.weekdays, repeat.everyWeeks);
}

/** "Every Monday to Friday, from Mon 11 Jan". A first date that has come is left out. */
export function describeRule({ repeat, from, until }: RoutineCalendar, today: LocalDate): string {
  const rule = describeRepeat(repeat);
  const first = from > today && shortDate(from, today);
  const last = until && shortDate(until, today);
  if (first && last) return t("routines.rule.between", { rule, from: first, until: last });
  if (first) return t("routines.rule.from", { rule, date: first });
  return last ? t("routines.rule.until", { rule, date: last }) : rule;
}
