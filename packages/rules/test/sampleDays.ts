import fc from "fast-check";

import { addDays, toInstant } from "../calendar";
import { presentAt } from "../deadline";
import { recountDays } from "../history";
import { computeStats } from "../stats";
import { verdictsOf } from "../verdicts";

const TYPES = ["Cleaning", "Laundry"].map((name) => ({ id: name, name, color: "#000000" }));

/** Tasks of 20 points, given the day before; the first `completed` of them done at 10:00 UTC. */
export const dayOf = (date: string, completed: number, tasks: number) => ({
  date,
  tasks: Array.from({ length: tasks }, (_, index) => ({
    date,
    typeId: TYPES[index % 2].id,
    points: 20,
    start: "09:00",
    durationMin: 60,
    dueThrough: date,
    givenAt: toInstant(Date.parse(addDays(date, -1))),
    overnight: false,
    reopenedAt: null,
    completedAt: index < completed ? `${date}T10:00:00.000Z` : null,
  })),
});

const historyOf = (days) =>
  recountDays(
    {
      days: [],
      detailFrom: "0001-01-01",
      types: [],
      extended: [],
      credits: [],
      nightTasks: [],
      unfinished: [],
    },
    days,
  );

/** `now` is an instant, or a date for its noon in UTC. `date` asks for an earlier week or month. */
export function statsOf(period, days, now: string, zone = "UTC", date = undefined) {
  const history = historyOf(days);
  const present = presentAt(Date.parse(now.includes("T") ? now : `${now}T12:00:00Z`), zone);
  const stats = computeStats({ period, date, history, taskTypes: TYPES, ...present });
  return { ...stats, ...verdictsOf(history, stats, present) };
}

export const anyDate = fc.integer({ min: 0, max: 1500 }).map((days) => addDays("2026-01-01", days));

/** Some today, and days of work from years before it to a few days after. */
export const anyWork = fc
  .tuple(
    anyDate,
    fc.constantFrom(3, 40, 200, 2000).chain((reach) =>
      fc.uniqueArray(
        fc.record({
          ago: fc.integer({ min: -3, max: reach }),
          done: fc.nat(4),
          undone: fc.nat(2),
        }),
        { selector: (day) => day.ago, maxLength: 60, size: "max" },
      ),
    ),
  )
  .map(([today, days]) => ({
    today,
    days: days.map(({ ago, done, undone }) =>
      dayOf(addDays(today, -ago), ago < 0 ? 0 : done, done + undone),
    ),
  }));
