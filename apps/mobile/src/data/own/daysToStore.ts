import type { Day, SharedTask, SharedTasks, Week } from "@shiftpoints/contract";
import { daysBetween, type LocalDate } from "@shiftpoints/rules";

import { bytesOf, ENTRY_LIMIT_BYTES } from "../cache/answerCache";
import { daysOf } from "../weeks/week";

/** The rest of the cache is for Performance, Profile, the photo and the team. */
const ROOM_FOR_DAYS_BYTES = 1_600_000;
/** Beside this week at its largest, the cache still has room for this much. */
const ROOM_FOR_LISTS_BYTES = 900_000;
/** More than a day needs beside its tasks, its share of the week's entry included. */
const DAY_FRAME_BYTES = 1000;

// Measuring means writing the tasks out as text, and most days are the same from one save to the next.
const measured = new WeakMap<Day["tasks"], number>();

function bytesOfDay({ tasks, excused }: Day): number {
  const bytes = measured.get(tasks) ?? bytesOf(JSON.stringify(tasks)) + DAY_FRAME_BYTES;
  measured.set(tasks, bytes);
  return bytes + bytesOf(JSON.stringify(excused));
}

type Needs = { today: LocalDate; datesWithUnsentWork: readonly LocalDate[] };

/** Today comes first, then days with due or unsent work, then the others by how near they are. */
function placeInLine(day: Day, week: Week, { today, datesWithUnsentWork }: Needs): number {
  if (day.date === today) return 0;
  if (day.date < week.start || datesWithUnsentWork.includes(day.date)) return 1;
  // A day to come is of more use than one that is over.
  const daysAhead = daysBetween(today, day.date);
  return daysAhead > 0 ? 2 * daysAhead : 1 - 2 * daysAhead;
}

/** The weeks, each with as many of its days as storage has room for. */
export function cutToFit(weeks: readonly Week[], needs: Needs): Week[] {
  const line = weeks
    .flatMap((week) => daysOf(week).map((day) => ({ week, day })))
    .sort((a, b) => placeInLine(a.day, a.week, needs) - placeInLine(b.day, b.week, needs));

  const leftOut = new Set<Day>();
  const bytesOfWeeks = new Map<Week, number>();
  let bytesInAll = 0;
  for (const { week, day } of line) {
    const bytes = bytesOfDay(day);
    const bytesOfWeek = (bytesOfWeeks.get(week) ?? 0) + bytes;
    if (bytesOfWeek > ENTRY_LIMIT_BYTES || bytesInAll + bytes > ROOM_FOR_DAYS_BYTES) {
      leftOut.add(day);
    } else {
      bytesOfWeeks.set(week, bytesOfWeek);
      bytesInAll += bytes;
    }
  }

  const fits = (day: Day) => !leftOut.has(day);
  return weeks.map((week) =>
    daysOf(week).every(fits)
      ? week
      : { ...week, days: week.days.filter(fits), earlierDays: week.earlierDays.filter(fits) },
  );
}

/** Her lists with as many tasks as storage has room for, today's first, and the dates of the rest. */
export function cutListsToFit(lists: SharedTasks) {
  const leftOut = new Set<LocalDate>();
  let bytes = bytesOf(JSON.stringify(lists.done));
  function fits(task: SharedTask) {
    bytes += bytesOf(JSON.stringify(task));
    if (bytes > ROOM_FOR_LISTS_BYTES) leftOut.add(task.date);
    return bytes <= ROOM_FOR_LISTS_BYTES;
  }
  const data = { ...lists, tasks: lists.tasks.filter(fits), upcoming: lists.upcoming.filter(fits) };
  return { data, leftOut: [...leftOut] };
}
