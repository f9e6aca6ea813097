import type { LocalDate, Repeat, RoutineCalendar } from "@shiftpoints/rules";

import { listed, shortDate, weekdayName } from "../../../strings/format";
import { t } from "../../../strings/i18n";

const SHORTEST_MONTH = 28;

function describeWeekdays(weekdays: readonly number[]): string {
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  const isRun = weekdays.length > 2 && last - first === weekdays.length - 1;
  if (!isRun) return listed(weekdays.map(weekdayName));
  return t("routines.rule.span", { first: weekdayName(first), last: weekdayName(last) });
}

function describeRepeat(repeat: Repeat): string {
  if ("monthDay" in repeat) {
    const day = repeat.monthDay;
    return t(`routines.rule.${day > SHORTEST_MONTH ? "monthlyOrLast" : "monthly"}`, { day });
  }
  const { weekdays, everyWeeks = 1 } = repeat;
  const days = describeWeekdays(weekdays);
  if (everyWeeks > 1) return t("routines.rule.everyWeeks", { count: everyWeeks, days });
  return weekdays.length === 7 ? t("routines.rule.daily") : t("routines.rule.weekly", { days });
}

/** "Every Monday to Friday, from Mon 11 Jan". A first date that has come is left out. */
export function describeRule({ repeat, from, until }: RoutineCalendar, today: LocalDate): string {
  let rule = describeRepeat(repeat);
  if (from > today) rule = t("routines.rule.from", { rule, date: shortDate(from, today) });
  return until ? t("routines.rule.until", { rule, date: shortDate(until, today) }) : rule;
}
