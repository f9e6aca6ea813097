import { dateAt, type Instant, type LocalDate } from "./calendar";
import { isPastDeadline, type Present } from "./deadline";
import { canBeCompleted, isItsDayOver, type StateFacts, taskState } from "./task";

export type SharedFacts = {
  /** It is on a list for anyone, or was completed from one. */
  shared?: boolean;
  /** The leads who wrote or changed it. */
  unpaidIds?: readonly string[] | null;
};

/** Nobody assigned a shared task, so it counts in nobody's rate, bonus or streak. */
export const withoutShared = <Task extends SharedFacts>(tasks: readonly Task[]): Task[] =>
  tasks.filter((task) => !task.shared);

/** A shared task pays nothing to a lead who wrote it. */
export const pointsEarnedBy = (userId: string, task: SharedFacts & { points: number }): number =>
  task.shared && task.unpaidIds?.includes(userId) ? 0 : task.points;

/** A time in which someone was on a date's list, and available. `until` is null while she still is. */
export type ListPlace = { since: Instant; until: Instant | null };

export const isOnList = (places: readonly ListPlace[]): boolean =>
  places.some(({ until }) => until === null);

export const wasOnListAt = (places: readonly ListPlace[], at: Instant): boolean =>
  places.some(({ since, until }) => since <= at && at <= (until ?? at));

/** She may if she is on the task's list, or was when she tapped, at a time that can be true. */
export function mayCompleteShared(
  { date, givenAt }: { date: LocalDate; givenAt: Instant },
  places: readonly ListPlace[],
  tappedAt: Instant | null,
  zone: string,
): boolean {
  if (isOnList(places)) return true;
  if (!tappedAt || tappedAt < givenAt || dateAt(Date.parse(tappedAt), zone) < date) return false;
  return wasOnListAt(places, tappedAt);
}

/**
 * Sorts the tasks of someone's lists, and leaves out those whose deadline has passed. A night is
 * one list until its deadline, so while last night's runs, tonight's is still to come.
 */
export function sortSharedTasks<Task extends StateFacts & { routineId?: string | null }>(
  tasks: readonly Task[],
  present: Present,
) {
  const due = tasks.filter((task) => !isPastDeadline(task, present));
  const ofLastNight = due.filter(
    (task) => task.date < present.today && !isItsDayOver(task, present),
  );
  const stillRunning = new Set(ofLastNight.map((task) => task.routineId));
  const isForNow = (task: Task) =>
    stillRunning.has(task.routineId)
      ? taskState(task, present) === "open"
      : canBeCompleted(task, present);
  return {
    open: due.filter(isForNow),
    done: due.filter((task) => task.completedAt),
    upcoming: due.filter((task) => !task.completedAt && !isForNow(task)),
  };
}
