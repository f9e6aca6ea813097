import type { Completed } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import type { Reply } from "../http/http";
import type { Answers } from "./answers";
import type { KnownWeek } from "./knownWeeks";
import { daysOf, tasksOf, weekResource, withDay } from "./week";

export type RecorderParts = { answers: Answers; ownWeeks: () => KnownWeek[] };

/** Leaves no day in the cache that would show the task as open once its action is gone. */
export async function recordCompletion(
  { answers, ownWeeks }: RecorderParts,
  { data: { task, day }, serverTime }: Reply<Completed>,
  tappedDate: LocalDate,
) {
  await Promise.all([tappedDate, day.date].map((date) => answers.restore(weekResource(date))));
  const copyIn = (week: KnownWeek) => daysOf(week).find(({ date }) => date === day.date);

  // The task may have been moved, and a higher revision may be from before a restored backup.
  const doubtful = ownWeeks().filter(
    (week) =>
      tasksOf(week).some(({ id, date }) => id === task.id && date !== day.date) ||
      (copyIn(week)?.revision ?? 0) > day.revision,
  );
  for (const { start } of doubtful) await answers.renew(weekResource(start));

  const holders = ownWeeks().filter(copyIn);
  if (holders.length === 0) await answers.renew(weekResource(day.date));
  for (const { start } of holders) {
    await answers.amend(weekResource(start), (week) => withDay(week, day), serverTime);
  }
}
