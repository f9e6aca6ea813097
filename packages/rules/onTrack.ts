import type { DateRange, LocalDate } from "./calendar";
import type { Figures } from "./day";
import type { Present } from "./deadline";
import { isLate, type TaskWithEnd } from "./dueWork";
import { type Rate, wholePercent } from "./rate";
import { taskState } from "./task";

type Counts = Pick<Figures, "completed" | "counted">;

/** The open tasks that are not late yet. */
export const countInTime = (tasks: readonly TaskWithEnd[], present: Present): number =>
  tasks.filter((task) => taskState(task, present) === "open" && !isLate(task, present)).length;

/** Whether a rate is under 100% only because of the `inTime` open tasks that are not late yet. */
export const isOnTrack = ({ completed, counted }: Counts, inTime: number): boolean =>
  inTime > 0 && completed + inTime === counted;

/**
 * Whether a rate is under the previous period's only because of such tasks: with them done, it
 * will be no lower than that period's was in the end.
 */
export function willCatchUp(
  { completed, counted, open }: Counts & { open: number },
  inTime: number,
  previous: { soFar: Rate; inTheEnd: Rate },
): boolean {
  const { soFar, inTheEnd } = previous;
  if (open === 0 || inTime !== open || soFar === null || inTheEnd === null) return false;
  const isDown = wholePercent(completed / counted) < wholePercent(soFar);
  return isDown && wholePercent((completed + open) / counted) >= wholePercent(inTheEnd);
}

/** How an arrow is coloured. Being behind is no alarm while tasks are left to catch up with. */
export function toneOfChange(change: number | null, { open }: { open: number }) {
  if (!change) return "neutral";
  if (change > 0) return "good";
  return open > 0 ? "neutral" : "bad";
}

/** Whether a bucket has an open task, so that its figures can still rise. */
export const isUnfinished = (
  { from, to }: DateRange,
  { openDates }: { openDates: readonly LocalDate[] },
): boolean => openDates.some((date) => date >= from && date <= to);
