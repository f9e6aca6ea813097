import { compareText, type Instant, type LocalDate, type LocalTime, minutesOf } from "./calendar";

export const TASK_STATUSES = ["assigned", "completed", "missed"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** What the rules need to know about a task. */
export type TaskFacts = {
  date: LocalDate;
  points: number;
  /** Its date, or the day on which a manager last reopened it. */
  dueThrough: LocalDate;
  /** When it was given to this person for this date. */
  givenAt: Instant;
  reopenedAt: Instant | null;
  completedAt: Instant | null;
};

/** Derived when read, so it is right even if nothing ran at midnight. */
export function taskStatus(
  task: Pick<TaskFacts, "completedAt" | "dueThrough">,
  today: LocalDate,
): TaskStatus {
  if (task.completedAt) return "completed";
  return task.dueThrough < today ? "missed" : "assigned";
}

type Scheduled = { id: string; start: LocalTime; givenAt: Instant };

/** By start time, then in the order given, so that a refresh never shuffles a list. */
export const compareTasks = (a: Scheduled, b: Scheduled): number =>
  compareText(a.start, b.start) || compareText(a.givenAt, b.givenAt) || compareText(a.id, b.id);

type Done = { id: string; completedAt: Instant | null };

export const latestCompletionFirst = (a: Done, b: Done): number =>
  compareText(b.completedAt ?? "", a.completedAt ?? "") || compareText(a.id, b.id);

export const runsPastMidnight = (task: { start: LocalTime; durationMin: number }): boolean =>
  minutesOf(task.start) + task.durationMin > 24 * 60;

const SENT_LATER_AFTER_MS = 5 * 60_000;

/** Whether a completion reached the server noticeably after it was made. */
export const wasSentLater = (task: { completedAt: Instant | null; receivedAt: Instant | null }) =>
  task.completedAt !== null &&
  task.receivedAt !== null &&
  Date.parse(task.receivedAt) - Date.parse(task.completedAt) > SENT_LATER_AFTER_MS;
