import type { DateOrder } from "@shiftpoints/contract";
import { addDays, type LocalDate } from "@shiftpoints/rules";
import { DateTime, Info } from "luxon";

import { plain } from "./cellValues";

/** Last week's file, sent again, must not be taken for next year's. */
const DAYS_STILL_MEANT = 31;

const inEachLanguage = (namesIn: typeof Info.weekdays) =>
  ["en", "es", "de"]
    .flatMap((locale) => [namesIn("long", { locale }), namesIn("short", { locale })])
    .map((names) => names.map(plain));

const MONTHS = inEachLanguage(Info.months);
const WEEKDAYS = inEachLanguage(Info.weekdays).flat();

/** From 1 to 12, for a name or at least its first three letters. */
function monthCalled(word: string): number | undefined {
  if (word.length < 3) return undefined;
  // German Excel's March is the one short name that is not how the long one begins.
  if (word === "mrz") return 3;
  return MONTHS.map((names) => names.findIndex((name) => name.startsWith(word)) + 1).find(Boolean);
}

const dateOf = (year: string, month: string | number, day: string): LocalDate | null =>
  DateTime.utc(Number(year.padStart(4, "20")), Number(month), Number(day)).toISODate();

function nextSuchDay(month: number, day: string, today: LocalDate): LocalDate | null {
  const from = addDays(today, -DAYS_STILL_MEANT);
  const year = Number(from.slice(0, 4));
  const dates = [year, year + 1].map((each) => dateOf(String(each), month, day));
  return dates.find((date) => date && date >= from) ?? null;
}

const FILLERS = ["st", "nd", "rd", "th", "of", "de", "del"];

function readWithMonthName(text: string, today: LocalDate): LocalDate | null {
  const parts = text.match(/\d+|\p{L}+/gu) ?? [];
  const [first = "", second = "", year, more] = parts.filter((part) => !FILLERS.includes(part));
  const month = monthCalled(first) ?? monthCalled(second);
  const day = [first, second].find((part) => /^\d\d?$/.test(part));
  if (!month || !day || more) return null;
  if (!year) return nextSuchDay(month, day, today);
  // "March 18-28" is some days, and not a day of 2028.
  const isYear = /^\d{4}$/.test(year) || (day === first && /^\d\d$/.test(year));
  return isYear ? dateOf(year, month, day) : null;
}

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DIGITS_ALONE = /^(\d{4})(\d\d)(\d\d)$/;
/** A date cell that has lost its format: days since the end of 1899, here from 2009 to 2091. */
const SERIAL = /^[456]\d{4}$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const TIME_OF_DAY = /[t ]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$|t00:00:00(\.0+)?z$/;

type Readings = Record<DateOrder, LocalDate | null>;

function readBareDate(text: string, today: LocalDate): Readings {
  if (SERIAL.test(text)) return readBareDate(addDays("1899-12-30", Number(text)), today);
  const [, first, separator, second, lastYear] = text.match(YEAR_LAST) ?? [];
  if (first && second && lastYear) {
    const dayFirst = dateOf(lastYear, second, first);
    // Nobody writes the month first with dots.
    return { dayFirst, monthFirst: separator === "." ? dayFirst : dateOf(lastYear, first, second) };
  }
  const [, year, month, day] = text.match(YEAR_FIRST) ?? text.match(DIGITS_ALONE) ?? [];
  const date = year && month && day ? dateOf(year, month, day) : readWithMonthName(text, today);
  return { dayFirst: date, monthFirst: date };
}

/** What a date cell says in each order. The two differ only for a date such as 03/04/2027. */
export function readDate(cell: string, today: LocalDate): Readings {
  const text = plain(cell).replace(TIME_OF_DAY, "");
  // The whole text is tried first, since "mar" is March as well as a Spanish Tuesday.
  const whole = readBareDate(text, today);
  const [, word, rest = ""] = text.match(/^([a-z]{2,})[., ]+(.*)$/) ?? [];
  const hasWeekday = word && WEEKDAYS.some((name) => name.startsWith(word));
  return hasWeekday && !whole.dayFirst ? readBareDate(rest, today) : whole;
}

/** The order that the file's own dates prove, if they prove one and not the other. */
export function provenDateOrder(dates: Readings[]): DateOrder | undefined {
  const isDayFirst = dates.some((date) => date.dayFirst && !date.monthFirst);
  const isMonthFirst = dates.some((date) => date.monthFirst && !date.dayFirst);
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? "dayFirst" : "monthFirst";
}
