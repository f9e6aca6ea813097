import {
  type Day,
  type Profile,
  RECENT_TASKS_SHOWN,
  type StatsSource,
  type Task,
  type TaskTypeId,
  unpackHistory,
} from "@shiftpoints/contract";
import {
  addDays,
  compareTasks,
  type DateRange,
  dayFigures,
  type History,
  laterOf,
  latestCompletionFirst,
  levelFor,
  type Present,
  presentAt,
  recountDays,
  splitRange,
  sumBy,
  taskStatus,
} from "@shiftpoints/rules";

import { isWaiting } from "./action";
import type { Completion } from "./kinds/completion";
import type { FlagAction } from "./kinds/flag";
import { kindOf, type PendingAction } from "./kinds/table";
import { supersedes, waitingSharedTicks } from "./sharedLists";

/** `unsent` is the completion that the phone holds for this task, and `unsentFlag` its flag or withdrawal. */
export type ShownTask = Task & { unsent?: Completion; unsentFlag?: FlagAction };
export type ShownDay = Omit<Day, "tasks"> & { tasks: ShownTask[] };

function layOverTask(task: Task, actions: readonly PendingAction[], present: Present) {
  let shown: ShownTask = task;
  for (const action of actions) {
    shown = kindOf(action).layOver?.(shown, action, present) ?? shown;
  }
  const status = taskStatus(shown, present);
  return status === shown.status ? shown : { ...shown, status };
}

function waitingByTask(actions: readonly PendingAction[]) {
  const byTask = new Map<string | null, PendingAction[]>();
  for (const action of actions.filter(isWaiting)) {
    byTask.set(action.taskId, [...(byTask.get(action.taskId) ?? []), action]);
  }
  return byTask;
}

/** The tasks from shared lists that her waiting actions complete. */
export function tickedSharedTasks(
  actions: readonly PendingAction[],
  present: Present,
): ShownTask[] {
  const byTask = waitingByTask(actions);
  return waitingSharedTicks(actions)
    .map(({ sharedTask, taskId }) => layOverTask(sharedTask, byTask.get(taskId) ?? [], present))
    .filter((task) => task.completedAt);
}

/** Where the day has one of them already, the later state counts. */
function withTicked(tasks: ShownTask[], ticked: ShownTask[]): ShownTask[] {
  const joining = ticked.filter((task) => !tasks.some((held) => supersedes(held, task)));
  if (joining.length === 0) return tasks;
  const others = tasks.filter(({ id }) => !joining.some((task) => task.id === id));
  return [...others, ...joining].sort(compareTasks);
}

/**
 * What the server will say about these days once it has the waiting actions. Each day is
 * counted again from its tasks, so an action that an answer already holds changes nothing.
 */
export function layOverDays(
  days: readonly Day[],
  actions: readonly PendingAction[],
  now: number,
  zone: string,
): ShownDay[] {
  const byTask = waitingByTask(actions);
  const present = presentAt(now, zone);
  const ticked = tickedSharedTasks(actions, present);
  return days.map((day) => {
    const tasks = withTicked(
      day.tasks.map((task) => layOverTask(task, byTask.get(task.id) ?? [], present)),
      ticked.filter(({ date }) => date === day.date),
    );
    return { ...day, tasks, ...dayFigures(day.date, tasks, present) };
  });
}

const knowsMoreThan = (answer: { revision: number }, day: ShownDay) =>
  day.revision > answer.revision || day.tasks.some((task) => task.unsent);

/** The server's tallies, corrected by the days that the phone knows better. */
export const layOverHistory = (
  source: StatsSource,
  days: readonly ShownDay[],
): History<TaskTypeId> =>
  recountDays(
    unpackHistory(source.history),
    days.filter((day) => knowsMoreThan(source, day) || day.date > source.to),
  );

/** The dates of a range that came after the tallies, and whose days are not on the phone either. */
export const datesNotKnown = (source: StatsSource, days: readonly ShownDay[], range: DateRange) =>
  splitRange({ from: laterOf(range.from, addDays(source.to, 1)), to: range.to }, "day")
    .map(({ from }) => from)
    .filter((date) => !days.some((day) => day.date === date));

/** The server's profile, corrected likewise. Badges wait for the server, since they are final. */
export function layOverProfile(
  profile: Profile,
  days: readonly ShownDay[],
): Profile & { recentTasks: ShownTask[] } {
  const shares = new Map(profile.dayPoints.map((day) => [day.date, day.points]));
  const newer = days.filter(
    (day) =>
      knowsMoreThan(profile, day) && (day.date >= profile.detailFrom || shares.has(day.date)),
  );
  const totalPoints =
    profile.totalPoints + sumBy(newer, (day) => day.points - (shares.get(day.date) ?? 0));

  const newerTasks = newer.flatMap((day) => day.tasks);
  const recentTasks = [
    ...profile.recentTasks.filter(
      (task) =>
        !newer.some((day) => day.date === task.date) &&
        !newerTasks.some(({ id }) => id === task.id),
    ),
    ...newerTasks.filter((task) => task.completedAt),
  ]
    .sort(latestCompletionFirst)
    .slice(0, RECENT_TASKS_SHOWN);

  return { ...profile, totalPoints, ...levelFor(totalPoints), recentTasks };
}
