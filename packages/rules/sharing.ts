import type { LocalTime } from "./calendar";
import { deadlineMinuteOf, startMinuteOf } from "./task";

const timeOfMinutes = (minutes: number): LocalTime =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");

export type TimedWork = { start: LocalTime; overnight: boolean; durationMin: number };

/**
 * Starts that follow one another, and overlap none of the work that is `held` on that date.
 * One that would fall after the day's or night's end is null.
 */
export function startsInTurn(
  first: { start: LocalTime; overnight: boolean },
  durationsMin: readonly number[],
  held: readonly TimedWork[] = [],
): (LocalTime | null)[] {
  const busy = held
    .map((task) => ({ from: startMinuteOf(task), to: startMinuteOf(task) + task.durationMin }))
    .sort((a, b) => a.from - b.from);
  let next = startMinuteOf(first);
  return durationsMin.map((duration) => {
    for (const { from, to } of busy) if (from < next + duration && next < to) next = to;
    const start = next < deadlineMinuteOf(first) ? timeOfMinutes(next) : null;
    next += duration;
    return start;
  });
}

/**
 * Shares tasks out so that people end with planned minutes as even as may be. Tasks of one length
 * go in runs, so that neighbouring rooms stay with one person. Each share keeps the tasks' order.
 */
export function shareOut<
  Task extends { durationMin: number },
  Person extends { plannedMin: number },
>(tasks: readonly Task[], people: readonly Person[]): { person: Person; tasks: Task[] }[] {
  if (people.length === 0) return [];
  const shares = people.map((person) => ({
    person,
    load: person.plannedMin,
    taken: [] as number[],
  }));
  const longestFirst = [...new Set(tasks.map((task) => task.durationMin))].sort((a, b) => b - a);

  for (const duration of longestFirst) {
    const places = tasks.flatMap((task, place) => (task.durationMin === duration ? place : []));
    const takers = places.map(() => {
      const lightest = shares.reduce((best, share) => (share.load < best.load ? share : best));
      lightest.load += duration;
      return lightest;
    });
    for (const share of shares) {
      share.taken.push(...places.splice(0, takers.filter((taker) => taker === share).length));
    }
  }
  return shares.map(({ person, taken }) => ({
    person,
    tasks: taken.sort((a, b) => a - b).flatMap((place) => tasks[place] ?? []),
  }));
}
