import { type BonusFacts, bonusEarnedAt, DAILY_BONUS } from "./bonus";
import type { LocalDate } from "./calendar";
import type { Present } from "./deadline";
import { completionRate, type Rate } from "./rate";
import { withoutShared } from "./sharedList";
import { sumBy } from "./sum";
import { countPlannedTonight, type StateFacts, type TaskFacts } from "./task";

/** One day of one member, counted. Her shared tasks are in `taskPoints` alone. */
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
    tasks: withoutShared(tasksOfDay).length,
    completed: withoutShared(done).length,
    taskPoints: sumBy(done, (task) => task.points),
    bonusPoints: bonusEarnedAt(tasksOfDay) ? DAILY_BONUS : 0,
  };
}

/** A day with only shared work has points, and no tasks. */
export const hasTasksOrPoints = (day: DayTally): boolean => day.tasks > 0 || day.taskPoints > 0;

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

/** Work from a shared list shows in the points alone. */
export const hasWork = ({ counted, points }: Pick<Figures, "counted" | "points">): boolean =>
  counted > 0 || points > 0;

/** Pools the days up to today into one set of figures, less the tasks planned for tonight. */
export function poolDays(days: readonly DayTally[], today: LocalDate, plannedTonight = 0): Figures {
  const due = days.filter((day) => day.date <= today);
  const completed = sumBy(due, (day) => day.completed);
  const counted = sumBy(due, (day) => day.tasks) - plannedTonight;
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
  tasksOfDay: readonly (TallyFacts & StateFacts)[],
  present: Present,
): Figures =>
  poolDays([tallyDay(date, tasksOfDay)], present.today, countPlannedTonight(tasksOfDay, present));

/** Adds up days that have their figures already, as a week's do. */
export function sumFigures(days: readonly Figures[]): Figures {
  const completed = sumBy(days, (day) => day.completed);
  const counted = sumBy(days, (day) => day.counted);
  return {
    completed,
    counted,
    completionRate: completionRate(completed, counted),
    points: sumBy(days, (day) => day.points),
    bonusPoints: sumBy(days, (day) => day.bonusPoints),
  };
}
