import { type DateOrder, withPlainDigits } from "@shiftpoints/contract";
import type { LocalDate, LocalTime } from "@shiftpoints/rules";
import { DateTime } from "luxon";

import { nameKey } from "../../lib/nameKey";

// Each reader takes a cell as people and spreadsheets write it, and gives null for anything else.

const plain = (cell: string) => nameKey(withPlainDigits(cell));

function readAs(text: string, formats: string[]): DateTime<true> | null {
  for (const format of formats) {
    const read = DateTime.fromFormat(text, format, { zone: "utc", locale: "en-US" });
    if (read.isValid) return read;
  }
  return null;
}

/** A date cell may carry a time of day, and a weekday before it. */
const dateTextOf = (cell: string) =>
  plain(cell)
    .replace(/[t ]\d{1,2}:\d\d(:\d\d)?( ?[ap]m)?$/, "")
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /, "");

const dateOf = (year: string, month: string, day: string): LocalDate | null =>
  DateTime.utc(Number(year.padStart(4, "20")), Number(month), Number(day)).toISODate();

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const WITH_MONTH_NAME = ["d MMM yyyy", "d MMMM yyyy", "MMM d yyyy", "MMMM d yyyy", "d MMM yy"];

/** What a date cell says in each order. The two differ only for a date such as 03/04/2027. */
export function readDate(cell: string): Record<DateOrder, LocalDate | null> {
  const text = dateTextOf(cell);
  const [, first, separator, second, lastYear] = text.match(YEAR_LAST) ?? [];
  if (first && second && lastYear) {
    const dayFirst = dateOf(lastYear, second, first);
    // Nobody writes the month first with dots.
    return { dayFirst, monthFirst: separator === "." ? dayFirst : dateOf(lastYear, first, second) };
  }
  const [, year, month, day] = text.match(YEAR_FIRST) ?? [];
  const date =
    year && month && day
      ? dateOf(year, month, day)
      : (readAs(text.replace(/[-,. ]+/g, " "), WITH_MONTH_NAME)?.toISODate() ?? null);
  return { dayFirst: date, monthFirst: date };
}

/** The order that the file's own dates prove, if they prove one and not the other. */
export function provenDateOrder(dates: ReturnType<typeof readDate>[]): DateOrder | undefined {
  const isDayFirst = dates.some((date) => date.dayFirst && !date.monthFirst);
  const isMonthFirst = dates.some((date) => date.monthFirst && !date.dayFirst);
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? "dayFirst" : "monthFirst";
}

const TIME = /^(\d\d?)(?:[:.h]?(\d\d)(?::00)?)? ?(?:([ap])\.? ?m\.?|h)?$/;

export function readTime(cell: string): LocalTime | null {
  const [, hours, minutes = "00", half] =
    plain(cell)
      .replace(/^[\d-]{10}[t ]/, "")
      .match(TIME) ?? [];
  let hour = Number(hours);
  if (half && (hour < 1 || hour > 12)) return null;
  if (half) hour = (hour % 12) + (half === "p" ? 12 : 0);
  return hour < 24 && minutes < "60" ? `${String(hour).padStart(2, "0")}:${minutes}` : null;
}

/** "30", "30.00" or "30 min". Three zeros could be thousands, and are refused. */
export function readWholeNumber(cell: string): number | null {
  const digits = plain(cell).match(/^\+?(\d+)([.,]00?)? ?(min|mins|minutes|pts|points)?$/)?.[1];
  return digits ? Number(digits) : null;
}

export function readYesOrNo(cell: string): boolean | null {
  if (["yes", "y", "true", "1", "x"].includes(plain(cell))) return true;
  return ["no", "n", "false", "0", ""].includes(plain(cell)) ? false : null;
}
