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
import { isBeforeNoon, type Present, presentAt } from "./deadline";
import {
  type Credit,
  countedHistory,
  type History,
  type NightTask,
  openFromEarlierDays,
} from "./history";
import { type Period, previousRange } from "./period";
import { sumBy } from "./sum";

/** The days that are not over: a night that is still on, and today while it or that night has work left. */
function runningDates(history: History, present: Present): LocalDate[] {
  const { today } = present;
  const night = openFromEarlierDays(history, present).find((row) => row.dueThrough === row.date);
  if (night) return [night.date, today];
  return history.days.some((day) => day.date === today && day.completed < day.tasks) ? [today] : [];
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
    taskPoints: sumBy([...ofKind("task"), ...ofKind("shared")], (credit) => credit.amount),
    bonusPoints: sumBy(ofKind("bonus"), (credit) => credit.amount),
  };
}

/** How many of a date's tasks were still planned at an earlier moment. */
function plannedAt(history: History, date: LocalDate, then: Present): number {
  if (date !== then.today || !isBeforeNoon(then)) return 0;
  const wasDone = ({ completedAt }: NightTask) =>
    completedAt && Date.parse(completedAt) <= then.now;
  return history.nightTasks.filter((task) => task.date === date && !wasDone(task)).length;
}

/** A day as it stood at an earlier moment. Null if its credits are not held. */
function cutDay(history: History, date: LocalDate, then: Present): History | null {
  const whole = history.days.find((day) => day.date === date);
  if (!whole) return history;
  const held = countCredits(whole, history.credits);
  if (held.completed !== whole.completed || held.taskPoints !== whole.taskPoints) return null;

  const credits = history.credits.filter(
    (credit) => credit.date !== date || Date.parse(credit.earnedAt) <= then.now,
  );
  const tasks = whole.tasks - plannedAt(history, date, then);
  const days = history.days.map((day) =>
    day === whole ? countCredits({ ...day, tasks }, credits) : day,
  );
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
  let compared: ReturnType<typeof historyAsFarAlong> = {
    history: countedHistory(history, present),
    asOf: null,
  };
  // On Monday morning Sunday's night may still be on. Months end on days that do not match.
  if (range.to < today && period === "month") return compared;

  for (const date of runningDates(history, present)) {
    const match = date >= range.from && date <= range.to && matchingDate(period, date);
    if (!match) continue;
    const at = instantAt(addDays(match, daysBetween(date, today)), time, zone) + (now % MINUTE_MS);
    const cut = cutDay(compared.history, match, presentAt(at, zone));
    if (cut) compared = { history: cut, asOf: time };
  }
  return compared;
}
