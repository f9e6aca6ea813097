import { type BonusFacts, bonusEarnedAt, DAILY_BONUS } from "./bonus";
import type { LocalDate } from "./calendar";
import { completionRate, type Rate } from "./rate";
import { sumBy } from "./sum";
import type { TaskFacts } from "./task";

/** One day of one member, counted. */
export type DayTally = {
  date: LocalDate;
  tasks: number;
  completed: number;
  taskPoints: number;
  bonusPoints: number;
};

type TallyFacts = BonusFacts & Pick<TaskFacts, "points">;

export function tallyDay(date: LocalDate, tasksOfDay: readonly TallyFacts[]): DayTally {
  const done = tasksOfDay.filter((task) => task.completedAt);
  return {
    date,
    tasks: tasksOfDay.length,
    completed: done.length,
    taskPoints: sumBy(done, (task) => task.points),
    bonusPoints: bonusEarnedAt(tasksOfDay) ? DAILY_BONUS : 0,
  };
}

export const pointsOf = (earned: Pick<DayTally, "taskPoints" | "bonusPoints">): number =>
  earned.taskPoints + earned.bonusPoints;

export type Figures = {
  completed: number;
  counted: number;
  completionRate: Rate;
  /** Includes the bonus. */
  points: number;
  bonusPoints: number;
};

/** Pools days into one set of figures. A task counts when its date is today or earlier. */
export function poolDays(days: readonly DayTally[], today: LocalDate): Figures {
  const due = days.filter((day) => day.date <= today);
  const completed = sumBy(due, (day) => day.completed);
  const counted = sumBy(due, (day) => day.tasks);
  const bonusPoints = sumBy(due, (day) => day.bonusPoints);
  return {
    completed,
    counted,
    completionRate: completionRate(completed, counted),
    points: sumBy(due, pointsOf),
    bonusPoints,
  };
}

export const dayFigures = (
  date: LocalDate,
  tasksOfDay: readonly TallyFacts[],
  today: LocalDate,
): Figures => poolDays([tallyDay(date, tasksOfDay)], today);
