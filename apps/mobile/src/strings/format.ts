import { isolated } from "@shiftpoints/contract";
import {
  addDays,
  type DateRange,
  type DeadlineFacts,
  dateAt,
  daysBetween,
  deadlineOf,
  type LocalDate,
  type Present,
  type Rate,
  timeAt,
  weekdayOf,
  wholePercent,
} from "@shiftpoints/rules";

import { t } from "./i18n";

// Names come from our own strings: Intl on Hermes is not dependable for them.
const WEEKDAYS = t("calendar.weekdays", { returnObjects: true });
const MONTHS = t("calendar.months", { returnObjects: true });

/** Monday is 1. */
export const weekdayName = (weekday: number): string => WEEKDAYS[weekday - 1] ?? "";
export const shortWeekday = (weekday: number): string => weekdayName(weekday).slice(0, 3);

export const monthName = (date: LocalDate): string => MONTHS[Number(date.slice(5, 7)) - 1] ?? "";
export const shortMonth = (date: LocalDate): string => monthName(date).slice(0, 3);
export const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));
export const yearOf = (date: LocalDate): string => date.slice(0, 4);

/** "8 Jan" */
export const dayAndMonth = (date: LocalDate): string => `${dayOfMonth(date)} ${shortMonth(date)}`;

const yearUnlessCurrent = (date: LocalDate, today: LocalDate) =>
  yearOf(date) === yearOf(today) ? "" : ` ${yearOf(date)}`;

/** "Fri 8 Jan", with the year when it is not today's. */
export const shortDate = (date: LocalDate, today: LocalDate): string =>
  `${shortWeekday(weekdayOf(date))} ${dayAndMonth(date)}${yearUnlessCurrent(date, today)}`;

/** "Friday 8 January" */
export const spokenDate = (date: LocalDate): string =>
  `${weekdayName(weekdayOf(date))} ${dayOfMonth(date)} ${monthName(date)}`;

/** "4–10 Jan" or "28 Dec – 3 Jan", with the year when it ends in another than today's. */
export function dateRange({ from, to }: DateRange, today: LocalDate): string {
  const end = dayAndMonth(to) + yearUnlessCurrent(to, today);
  if (from === to) return end;
  // Over half a year, the first date's year no longer goes without saying.
  if (yearOf(from) !== yearOf(to) && daysBetween(from, to) > 182) {
    return `${dayAndMonth(from)} ${yearOf(from)} – ${dayAndMonth(to)} ${yearOf(to)}`;
  }
  return from.slice(0, 7) === to.slice(0, 7)
    ? `${dayOfMonth(from)}–${end}`
    : `${dayAndMonth(from)} – ${end}`;
}

export const weekRange = (start: LocalDate, today: LocalDate): string =>
  dateRange({ from: start, to: addDays(start, 6) }, today);

/** "09:41" in the company's zone, with the date when it is not today's. */
export function moment(ms: number, zone: string, today: LocalDate): string {
  const date = dateAt(ms, zone);
  return date === today ? timeAt(ms, zone) : `${timeAt(ms, zone)}, ${shortDate(date, today)}`;
}

/** Follows "due by": "the end of Fri 8 Jan", or for a night "12:00 on Sat 9 Jan". */
export function deadlineInWords(task: DeadlineFacts, { zone, today }: Present): string {
  const deadline = deadlineOf(task, zone);
  const date = shortDate(dateAt(deadline, zone), today);
  return task.overnight || task.keptDeadline
    ? t("task.deadline.night", { time: timeAt(deadline, zone), date })
    : t("task.deadline.day", { date: shortDate(task.dueThrough, today) });
}

/** "75%", or "—" when no task counts. */
export const percent = (rate: Rate): string =>
  rate === null ? t("common.noRate") : t("common.percent", { percent: wholePercent(rate) });

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.flatMap((part) => (part ? isolated(part) : [])).join(" · ");
