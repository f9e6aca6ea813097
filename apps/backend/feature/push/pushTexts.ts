import {
  type Figures,
  type Instant,
  type LocalDate,
  type LocalTime,
  wholePercent,
} from "@shiftpoints/rules";

import type { NewPush } from "./pushRepository";

type Subject = { id: string; title: string; points: number; updatedAt: Instant };

const pointsText = (points: number) => `${points} ${points === 1 ? "point" : "points"}`;

// A date, never "today": the push may be read on another day.
const dayFormat = new Intl.DateTimeFormat("en-GB", {
  weekday: "short",
  day: "numeric",
  month: "short",
  timeZone: "UTC",
});

export const newTaskPush = (task: Subject & { date: LocalDate; start: LocalTime }): NewPush => ({
  kind: "newTask",
  title: "New task",
  body: `${task.title} · ${dayFormat.format(new Date(task.date))}, ${task.start} · ${pointsText(task.points)}`,
  taskId: task.id,
  createdAt: task.updatedAt,
});

export const completionPush = (task: Subject, bonusPoints: number): NewPush => ({
  kind: "completion",
  title: "Task completed",
  body: `${task.title} · +${pointsText(task.points)}${bonusPoints ? ` and a ${bonusPoints}-point bonus` : ""}`,
  taskId: task.id,
  createdAt: task.updatedAt,
});

export function weeklySummaryPush(week: Figures, createdAt: Instant): NewPush {
  const work =
    week.completionRate === null
      ? "no tasks"
      : `${week.completed} of ${week.counted} done (${wholePercent(week.completionRate)}%)`;
  const body = `${pointsText(week.points)} · ${work}`;
  return { kind: "weeklySummary", title: "Your week", body, taskId: null, createdAt };
}
