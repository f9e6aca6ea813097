import { bonusEarnedAt, DAILY_BONUS } from "./bonus";
import { compareText, type Instant, type LocalDate } from "./calendar";
import { type DayTally, hasTasksOrPoints, tallyDay } from "./day";
import { type DeadlineFacts, isBeforeNoon, isPastDeadline, type Present } from "./deadline";
import type { TaskWithEnd } from "./dueWork";
import { type SharedFacts, withoutShared } from "./sharedList";
import { sumBy } from "./sum";
import type { TaskFacts } from "./task";

/** How many days back a history keeps each day's detail: enough for this day of last month. */
export const DETAIL_DAYS = 31;

/** Tasks of one type on one date. A null date pools all the days that have no rows of their own. */
export type TypeTally<TypeId = string> = {
  typeId: TypeId;
  date: LocalDate | null;
  tasks: number;
  completed: number;
};

/** Uncompleted tasks that stay open past the midnight after their date: nights and reopened ones. */
export type ExtendedTally<TypeId = string> = DeadlineFacts & {
  date: LocalDate;
  typeId?: TypeId;
  tasks: number;
};

/** An overnight task. On its date it counts from noon, or from its completion if that is earlier. */
export type NightTask = { date: LocalDate; completedAt: Instant | null };

/** A PointEntry, with the moment at which it was earned. */
export type Credit = {
  date: LocalDate;
  earnedAt: Instant;
  amount: number;
  kind: "task" | "shared" | "bonus";
};

/**
 * A member's work, tallied. Every figure on Performance is computed from this. `TypeId` lets the
 * contract's branded ids pass through the rules, which cannot import them.
 */
export type History<TypeId = string> = {
  /** Each day that has tasks or points, oldest first. */
  days: DayTally[];
  /** Days from this date on, and days in `extended`, have their own rows in `types`. */
  detailFrom: LocalDate;
  types: TypeTally<TypeId>[];
  /** Those that can still be completed. */
  extended: ExtendedTally<TypeId>[];
  /** Of recent days, so that they can be counted up to a time of day. */
  credits: Credit[];
  /** Of the same days as `credits`. */
  nightTasks: NightTask[];
  /** Uncompleted tasks from yesterday on. An older one that is still open is late in any case. */
  unfinished: TaskWithEnd[];
};

type TasksOfDay<TypeId> = {
  date: LocalDate;
  tasks: readonly (TaskFacts & TaskWithEnd & SharedFacts & { typeId: TypeId })[];
};

function creditsOf({ date, tasks }: TasksOfDay<unknown>): Credit[] {
  const credits = tasks.flatMap(({ completedAt, points, shared }): Credit[] =>
    completedAt
      ? [{ date, earnedAt: completedAt, amount: points, kind: shared ? "shared" : "task" }]
      : [],
  );
  const earnedAt = bonusEarnedAt(tasks);
  return earnedAt ? [...credits, { date, earnedAt, amount: DAILY_BONUS, kind: "bonus" }] : credits;
}

const outlastsItsDate = (task: TaskFacts) =>
  task.overnight || task.dueThrough > task.date || Boolean(task.keptDeadline);

function timesOf(task: TaskWithEnd): TaskWithEnd {
  const { date, dueThrough, overnight, keptDeadline, start, durationMin, completedAt } = task;
  return { date, dueThrough, overnight, keptDeadline, start, durationMin, completedAt };
}

/** Counts some days again from their tasks, so doing it twice changes nothing. */
export function recountDays<TypeId>(
  history: History<TypeId>,
  days: readonly TasksOfDay<TypeId>[],
): History<TypeId> {
  const recounted = new Set<LocalDate | null>(days.map((day) => day.date));
  const untouched = <Row extends { date: LocalDate | null }>(rows: Row[]) =>
    rows.filter((row) => !recounted.has(row.date));
  const tasks = days.flatMap((day) => withoutShared(day.tasks));
  const detailed = new Set(history.types.map((row) => row.date));

  return {
    detailFrom: history.detailFrom,
    days: [
      ...untouched(history.days),
      ...days.map((day) => tallyDay(day.date, day.tasks)).filter(hasTasksOrPoints),
    ].sort((a, b) => compareText(a.date, b.date)),
    types: [
      ...untouched(history.types),
      // An old day's share of the pooled rows is unknown, so those stay as they are.
      ...tasks
        .filter(({ date }) => date >= history.detailFrom || detailed.has(date))
        .map(({ typeId, date, completedAt }) => ({
          typeId,
          date,
          tasks: 1,
          completed: completedAt ? 1 : 0,
        })),
    ],
    extended: [
      ...untouched(history.extended),
      ...tasks
        .filter((task) => !task.completedAt && outlastsItsDate(task))
        .map(({ date, dueThrough, overnight, keptDeadline, typeId }) => ({
          date,
          dueThrough,
          overnight,
          keptDeadline,
          typeId,
          tasks: 1,
        })),
    ],
    credits: [...untouched(history.credits), ...days.flatMap(creditsOf)],
    nightTasks: [
      ...untouched(history.nightTasks),
      ...tasks
        .filter((task) => task.overnight)
        .map(({ date, completedAt }) => ({ date, completedAt })),
    ],
    unfinished: [
      ...untouched(history.unfinished),
      ...tasks.filter((task) => !task.completedAt).map(timesOf),
    ],
  };
}

/** A history without the tasks that are still planned for tonight. Doing it twice changes nothing. */
export function countedHistory<TypeId>(
  history: History<TypeId>,
  present: Present,
): History<TypeId> {
  const { today } = present;
  const planned = history.extended.filter((row) => row.overnight && row.date === today);
  if (planned.length === 0 || !isBeforeNoon(present)) return history;

  const tasksIn = (rows: { tasks: number }[]) => sumBy(rows, (row) => row.tasks);
  const todays = history.types.filter((row) => row.date === today);
  const countedTypes = [...new Set(todays.map((row) => row.typeId))].map((typeId) => {
    const rows = todays.filter((row) => row.typeId === typeId);
    const tasks = tasksIn(rows) - tasksIn(planned.filter((row) => row.typeId === typeId));
    return { typeId, date: today, tasks, completed: sumBy(rows, (row) => row.completed) };
  });
  return {
    ...history,
    days: history.days
      .map((day) => (day.date === today ? { ...day, tasks: day.tasks - tasksIn(planned) } : day))
      .filter(hasTasksOrPoints),
    types: [...history.types.filter((row) => row.date !== today), ...countedTypes],
    extended: history.extended.filter((row) => !planned.includes(row)),
  };
}

export type OpenTally = Pick<ExtendedTally, "date" | "typeId" | "tasks">;

/** Earlier days' tasks whose deadline is still ahead. */
export const openFromEarlierDays = (history: History, present: Present): ExtendedTally[] =>
  history.extended.filter((row) => row.date < present.today && !isPastDeadline(row, present));

/** The tasks that count already and can still be completed. */
export function openTallies(history: History, present: Present): OpenTally[] {
  const todays = countedHistory(history, present)
    .types.filter((row) => row.date === present.today && row.completed < row.tasks)
    .map(({ typeId, tasks, completed }) => ({
      date: present.today,
      typeId,
      tasks: tasks - completed,
    }));
  return [...todays, ...openFromEarlierDays(history, present)];
}
