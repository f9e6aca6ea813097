import { isolated } from "@shiftpoints/contract";
import {
  addDays,
  type DateRange,
  type DeadlineFacts,
  dateAt,
  deadlineOf,
  type LocalDate,
  type LocalTime,
  type Present,
  type Rate,
  type ShiftHours,
  type Slot,
  startDateOf,
  timeAt,
  wholePercent,
} from "@shiftpoints/rules";

import { t, wording } from "./i18n";

// Read at each call, so that these follow a change of language, region or clock.
const formats = () => wording.getState().formats;

export const shownClock = () => formats().clock;
/** "14:00" or "2:00 PM". No time is shown without it. */
export const clockTime = (time: LocalTime) => formats().time(time);
/** "14:00" or "2 PM" */
export const clockHour = (time: LocalTime) => formats().hour(time);
/** A shift as the values of a sentence. */
export const clockHours = ({ start, end }: ShiftHours) => ({
  start: clockTime(start),
  end: clockTime(end),
});

/** "9,105", for a number that stands alone. `t` does the same for those in a sentence. */
export const figure = (value: number) => formats().number(value);
export const exactFigure = (value: number) => formats().exactNumber(value);
/** "Ana, Ben and Cleo" */
export const listed = (words: readonly string[]) => formats().list(words);

/** Monday is 1. */
export const weekdayName = (weekday: number) => formats().weekdayName(weekday);
export const shortWeekday = (weekday: number) => formats().shortWeekday(weekday);

export const monthName = (date: LocalDate) => formats().monthName(date);
export const shortMonth = (date: LocalDate) => formats().shortMonth(date);
export const monthAndYear = (date: LocalDate) => formats().monthAndYear(date);
export const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));
export const yearOf = (date: LocalDate): string => date.slice(0, 4);

/** "8 Jan" */
export const dayAndMonth = (date: LocalDate) => formats().dayAndMonth(date);
/** "Fri 8 Jan", with the year when it is not today's. */
export const shortDate = (date: LocalDate, today: LocalDate) => formats().shortDate(date, today);
/** "Friday 8 January" */
export const spokenDate = (date: LocalDate) => formats().spokenDate(date);
/** "Friday 8 January 2027" */
export const fullDate = (date: LocalDate) => formats().fullDate(date);
/** "4–10 Jan" or "28 Dec – 3 Jan", with the year when it ends in another than today's. */
export const dateRange = (range: DateRange, today: LocalDate) => formats().dateRange(range, today);

export const weekRange = (start: LocalDate, today: LocalDate): string =>
  dateRange({ from: start, to: addDays(start, 6) }, today);

/** "09:41" in the company's zone, with the date when it is not today's. */
export function moment(ms: number, zone: string, today: LocalDate): string {
  const date = dateAt(ms, zone);
  const time = clockTime(timeAt(ms, zone));
  return date === today ? time : `${time}, ${shortDate(date, today)}`;
}

/** When a task starts: "Wed 6 Jan, 10:05". A night's morning has the next day's date. */
export const shownStart = (task: Slot, today: LocalDate): string =>
  `${shortDate(startDateOf(task), today)}, ${clockTime(task.start)}`;

/** A deadline as the values of a sentence. `form` picks the sentence; a night's is always `atTime`. */
export function shownDeadline(task: DeadlineFacts, { zone, today }: Present) {
  const deadline = deadlineOf(task, zone);
  const time = clockTime(timeAt(deadline, zone));
  return task.overnight || task.keptDeadline
    ? { form: "atTime" as const, time, date: shortDate(dateAt(deadline, zone), today) }
    : { form: "endOfDay" as const, time, date: shortDate(task.dueThrough, today) };
}

/** "75%", or "—" when no task counts. */
export const percent = (rate: Rate): string =>
  rate === null ? t("common.noRate") : t("common.percent", { percent: wholePercent(rate) });

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.flatMap((part) => (part ? isolated(part) : [])).join(" · ");

/** Keeps a line from breaking between a count and the word that follows it. */
export const countsKeptWhole = (text: string) => text.replace(/(\d) /g, "$1\u00a0");

/** For a weekday or a month as a heading: Spanish writes them small inside a sentence. */
export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
