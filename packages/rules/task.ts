import {
  addDays,
  compareText,
  DAY_MINUTES,
  type Instant,
  instantAt,
  type LocalDate,
  type LocalTime,
  minutesOf,
} from "./calendar";
import {
  type DeadlineFacts,
  isBeforeNoon,
  isPastDeadline,
  NIGHT_ENDS,
  type Present,
} from "./deadline";

export const TASK_STATUSES = ["assigned", "completed", "missed"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** What the rules need to know about a task. */
export type TaskFacts = DeadlineFacts & {
  date: LocalDate;
  points: number;
  /** When it was given to this person for this date. */
  givenAt: Instant;
  reopenedAt: Instant | null;
  completedAt: Instant | null;
};

/**
 * A status, with "assigned" told apart: a planned task's day is still to come, and it is in no
 * rate. A night's day runs from noon to noon.
 */
export type TaskState = "planned" | "open" | "completed" | "missed";

export type StateFacts = DeadlineFacts & Pick<TaskFacts, "date" | "completedAt">;

/** Derived when read, so it is right even if nothing ran at the deadline. */
export function taskState(task: StateFacts, present: Present): TaskState {
  if (task.completedAt) return "completed";
  if (task.date > present.today) return "planned";
  if (task.overnight && task.date === present.today && isBeforeNoon(present)) return "planned";
  return isPastDeadline(task, present) ? "missed" : "open";
}

/** An open task can be, and from midnight on also one that is planned for tonight. */
export const canBeCompleted = (task: StateFacts, present: Present): boolean =>
  !task.completedAt && task.date <= present.today && !isPastDeadline(task, present);

/** How many of the tasks are dated today and do not count yet. */
export const countPlannedTonight = (tasks: readonly StateFacts[], present: Present): number =>
  tasks.filter((task) => task.date === present.today && taskState(task, present) === "planned")
    .length;

const STATUS_OF_STATE: Record<TaskState, TaskStatus> = {
  planned: "assigned",
  open: "assigned",
  completed: "completed",
  missed: "missed",
};

export const taskStatus = (task: StateFacts, present: Present): TaskStatus =>
  STATUS_OF_STATE[taskState(task, present)];

/** Whether the day that a task counts on has ended, whatever time a reopening has given it since. */
export function isItsDayOver(task: Omit<StateFacts, "completedAt">, present: Present): boolean {
  const { date, dueThrough, overnight } = task;
  return isPastDeadline(dueThrough > date ? { dueThrough: date, overnight } : task, present);
}

type Start = { start: LocalTime; overnight: boolean };

export const startsNextMorning = ({ start, overnight }: Start): boolean =>
  overnight === true && start < NIGHT_ENDS;

/** The calendar date of a task's start, which in a night's morning is not the task's own. */
export const startDateOf = (task: Start & { date: LocalDate }): LocalDate =>
  startsNextMorning(task) ? addDays(task.date, 1) : task.date;

export type StartFacts = Start & { date: LocalDate; notBefore?: boolean };

export const startInstantOf = (task: StartFacts, zone: string): number =>
  instantAt(startDateOf(task), task.start, zone);

/** Whether a task that must wait for its start would be completed too early at this moment. */
export const isBeforeItsStart = (task: StartFacts, at: number, zone: string): boolean =>
  task.notBefore === true && at < startInstantOf(task, zone);

type Scheduled = Start & { id: string; title: string; givenAt: Instant };

/**
 * Orders one date's tasks: by start, with a night's morning after its evening, and then in the
 * order given. Tasks given together go by title, so that a refresh never shuffles a list.
 */
export const compareTasks = (a: Scheduled, b: Scheduled): number =>
  Number(startsNextMorning(a)) - Number(startsNextMorning(b)) ||
  compareText(a.start, b.start) ||
  compareText(a.givenAt, b.givenAt) ||
  compareText(a.title, b.title) ||
  compareText(a.id, b.id);

type Done = { id: string; completedAt: Instant | null };

export const latestCompletionFirst = (a: Done, b: Done): number =>
  compareText(b.completedAt ?? "", a.completedAt ?? "") || compareText(a.id, b.id);

// Minutes on the company's clock from the beginning of the task's own date.
export const startMinuteOf = (task: Start): number =>
  minutesOf(task.start) + (startsNextMorning(task) ? DAY_MINUTES : 0);
export const deadlineMinuteOf = ({ overnight }: Start): number =>
  DAY_MINUTES + (overnight ? minutesOf(NIGHT_ENDS) : 0);

/** Whether it would still be going at midnight, or for a night at noon. */
export const runsPastDeadline = (task: Start & { durationMin: number }): boolean =>
  startMinuteOf(task) + task.durationMin > deadlineMinuteOf(task);

const SENT_LATER_AFTER_MS = 5 * 60_000;

/** Whether a completion reached the server noticeably after it was made. */
export const wasSentLater = (task: { completedAt: Instant | null; receivedAt: Instant | null }) =>
  task.completedAt !== null &&
  task.receivedAt !== null &&
  Date.parse(task.receivedAt) - Date.parse(task.completedAt) > SENT_LATER_AFTER_MS;
