import {
  type Day,
  DETAIL_FIELDS,
  type DetailField,
  daySchema,
  type Task,
  taskSchema,
  type Week,
} from "@shiftpoints/contract";
import {
  areSameSteps,
  compareText,
  isSameDuty,
  type LocalDate,
  type Present,
  taskState,
} from "@shiftpoints/rules";
import * as z from "zod/mini";

import { daysOf, newestDays, revisionOfWeek } from "./week";

const dutySchema = z.pick(daySchema, { shift: true, shifts: true, away: true });

export const changeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["added", "reopened"]), task: taskSchema }),
  z.object({ kind: z.enum(["changed", "moved"]), task: taskSchema, was: taskSchema }),
  // It `left` its day. Only the server can tell whether it was `removed`, or moved far away.
  z.object({ kind: z.enum(["left", "removed", "excused"]), task: taskSchema }),
  z.extend(dutySchema, { kind: z.literal("shift"), date: daySchema.shape.date, was: dutySchema }),
]);
export type Change = z.infer<typeof changeSchema>;
export type TaskChange = Exclude<Change, { kind: "shift" }>;

export const isGone = ({ kind }: Change) => ["left", "removed", "excused"].includes(kind);

/** A task or a shift has one change at most. */
export const subjectOf = (change: Change) =>
  change.kind === "shift" ? change.date : change.task.id;

/** A task leaves out what it does not ask for. */
const isEdited = (field: DetailField, was: Task, task: Task) =>
  field === "steps"
    ? !areSameSteps(was.steps, task.steps)
    : (was[field] ?? false) !== (task[field] ?? false);

export const editedFields = (was: Task, task: Task): DetailField[] =>
  DETAIL_FIELDS.filter((field) => isEdited(field, was, task));

/** A task that was moved may still be in an old copy of another week. The later state counts. */
function tasksById(days: readonly Day[]) {
  const tasks = days.flatMap((day) => day.tasks);
  tasks.sort((a, b) => compareText(a.updatedAt, b.updatedAt));
  return new Map(tasks.map((task) => [task.id, task]));
}

export function changeBetween(was: Task, task: Task): TaskChange | undefined {
  if (was.date !== task.date) return { kind: "moved", task, was };
  if (was.reopenedAt !== task.reopenedAt) return { kind: "reopened", task };
  return editedFields(was, task).length > 0 ? { kind: "changed", task, was } : undefined;
}

const dutyOf = ({ shift, shifts, away }: Day) => ({ shift, shifts, away });
const dayOn = (date: LocalDate, days: Day[]) => days.find((day) => day.date === date);

/**
 * What managers did between two states of the same weeks of one member. A task that she has completed
 * is no news to her, and nor is a day that the phone merely gained or lost.
 */
export function changesBetween(before: readonly Week[], after: readonly Week[], present: Present) {
  // A week that no longer brings an earlier day knows better than an older copy of that day.
  const isOverruled = ({ date, revision }: Day) =>
    after.some(
      (week) =>
        revision < revisionOfWeek(week) &&
        before.some((was) => was.start === week.start && dayOn(date, was.earlierDays)),
    );
  const daysBefore = newestDays(before.flatMap(daysOf));
  const daysAfter = newestDays(after.flatMap(daysOf)).filter((day) => !isOverruled(day));
  const tasksBefore = tasksById(daysBefore);
  const tasksAfter = tasksById(daysAfter);
  // An earlier day comes with a week for as long as it has such a task.
  const isDueEarlier = (task: Task, weeks: readonly Week[]) =>
    taskState(task, present) === "open" && weeks.some((week) => dayOn(task.date, week.earlierDays));

  const changes: Change[] = [];
  for (const task of tasksAfter.values()) {
    // The miss that a task leaves behind has a new id, but is no new work.
    if (task.completedAt || task.handedOnAs) continue;
    const was = tasksBefore.get(task.id);
    const change = was && changeBetween(was, task);
    if (change) changes.push(change);
    else if (!was && (dayOn(task.date, daysBefore) || isDueEarlier(task, after))) {
      changes.push({ kind: task.reopenedAt ? "reopened" : "added", task });
    }
  }
  for (const task of tasksBefore.values()) {
    const day = dayOn(task.date, daysAfter);
    if (!tasksAfter.has(task.id) && (day || isDueEarlier(task, before))) {
      const isExcused = day?.excused.some(({ id }) => id === task.id);
      // A shared task leaves her day only by going back to its list.
      if (task.shared) changes.push({ kind: "reopened", task });
      else changes.push({ kind: isExcused ? "excused" : "left", task });
    }
  }
  for (const day of daysAfter) {
    const was = dayOn(day.date, daysBefore);
    if (was && day.date >= present.today && !isSameDuty(was, day)) {
      changes.push({ kind: "shift", date: day.date, ...dutyOf(day), was: dutyOf(was) });
    }
  }
  return changes;
}
