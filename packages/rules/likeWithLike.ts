import {
  addDays,
  type DateRange,
  daysBetween,
  instantAt,
  type LocalDate,
  type LocalTime,
  MINUTE_MS,
  timeAt,
} from "./calendar";
import type { DayTally } from "./day";
import type { Present } from "./deadline";
import { type Credit, type History, openFromEarlierDays, openTallies } from "./history";
import { type Period, previousRange } from "./period";
import { sumBy } from "./sum";

/** The days that are being worked now: today with an open task, and a night that is still on. */
function runningDates(history: History, present: Present): LocalDate[] {
  const todays = openTallies(history, present).filter((row) => row.date === present.today);
  const nights = openFromEarlierDays(history, present).filter((row) => row.dueThrough === row.date);
  return [...new Set([...todays, ...nights].map((row) => row.date))];
}

/** A date's match in the period before. Last month may have none. */
function matchingDate(period: Period, date: LocalDate): LocalDate | null {
  const match = previousRange(period, date)?.to ?? null;
  return period === "month" && match?.slice(8) !== date.slice(8) ? null : match;
}

function countCredits(day: DayTally, credits: readonly Credit[]): DayTally {
  const ofKind = (kind: Credit["kind"]) =>
    credits.filter((credit) => credit.date === day.date && credit.kind === kind);
  return {
    ...day,
    completed: ofKind("task").length,
    taskPoints: sumBy(ofKind("task"), (credit) => credit.amount),
    bonusPoints: sumBy(ofKind("bonus"), (credit) => credit.amount),
  };
}

/** A day as it stood at a moment; all its tasks count. Null if its credits are not held. */
function cutDay(history: History, date: LocalDate, at: number): History | null {
  const whole = history.days.find((day) => day.date === date);
  if (!whole) return history;
  if (countCredits(whole, history.credits).completed !== whole.completed) return null;

  const credits = history.credits.filter(
    (credit) => credit.date !== date || Date.parse(credit.earnedAt) <= at,
  );
  const days = history.days.map((day) => (day === whole ? countCredits(day, credits) : day));
  return { ...history, days, credits };
}

/**
 * The history to compare a period with. Each of its days that is still being worked is matched by
 * a day of the period before, counted only up to the same time of day, `asOf`.
 */
export function historyAsFarAlong(
  history: History,
  period: Period,
  range: DateRange,
  present: Present,
): { history: History; asOf: LocalTime | null } {
  const { now, zone, today } = present;
  const time = timeAt(now, zone);
  let compared: ReturnType<typeof historyAsFarAlong> = { history, asOf: null };
  // On Monday morning Sunday's night may still be on. Months end on days that do not match.
  if (range.to < today && period !== "week") return compared;

  for (const date of runningDates(history, present)) {
    const match = date >= range.from && date <= range.to && matchingDate(period, date);
    if (!match) continue;
    const at = instantAt(addDays(match, daysBetween(date, today)), time, zone) + (now % MINUTE_MS);
    const cut = cutDay(compared.history, match, at);
    if (cut) compared = { history: cut, asOf: time };
  }
  return compared;
}
