import { BUCKET_UNITS, type DayTally, type History, PERIODS } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import { count, instant, localDate, localTime, onTrack, rate, revision } from "./fields";
import { type TaskTypeId, taskTypeIdSchema } from "./ids";
import { taskTypeSchema } from "./team";
import { figures, memberQuery } from "./week";

const period = z.enum(PERIODS, fault("validation.period"));

export const statsQuery = z.extend(memberQuery, {
  period: z._default(period, "week"),
  date: z
    .optional(localDate)
    .check(z.describe("Any date of an earlier week or month, for that one.")),
});

const range = { from: localDate, to: localDate };

const series = z.array(
  z.object({
    ...range,
    hour: z.optional(count),
    points: count,
    completed: count,
    counted: count,
    completionRate: rate,
  }),
);

export const figuresByType = z.array(
  z.object({
    typeId: taskTypeIdSchema,
    name: z.string(),
    color: z.string(),
    completed: count,
    missed: count,
    open: count,
    counted: count,
  }),
);

const historySchema = z.object({
  days: z
    .array(z.tuple([localDate, count, count, count, count]))
    .check(
      z.describe(
        "date, tasks, completed, task points, bonus points. Tuples keep years of days small.",
      ),
    ),
  detailFrom: localDate,
  types: z.array(
    z.object({
      typeId: taskTypeIdSchema,
      date: z.nullable(localDate),
      tasks: count,
      completed: count,
    }),
  ),
  reopened: z
    .array(
      z.object({
        date: localDate,
        dueThrough: localDate,
        overnight: z._default(z.boolean(), false),
        keptDeadline: z.nullish(instant),
        typeId: z.optional(taskTypeIdSchema),
        tasks: count,
      }),
    )
    .check(
      z.describe("Uncompleted tasks that stay open past their date: reopened ones, and nights'."),
    ),
  credits: z.array(
    z.object({
      date: localDate,
      earnedAt: instant,
      amount: count,
      kind: z.enum(["task", "shared", "bonus"]),
    }),
  ),
  // Release 1.1.0 cached tallies without these two, and those must still be read.
  nightTasks: z
    ._default(z.array(z.object({ date: localDate, completedAt: z.nullable(instant) })), [])
    .check(z.describe("The overnight tasks of the days that have their credits here.")),
  unfinished: z
    ._default(
      z.array(
        z.object({
          date: localDate,
          dueThrough: localDate,
          overnight: z.boolean(),
          keptDeadline: z.nullish(instant),
          start: localTime,
          durationMin: count,
          completedAt: z.nullable(instant),
        }),
      ),
      [],
    )
    .check(z.describe("The uncompleted tasks of yesterday and today, to tell when one is late.")),
});
export type PackedHistory = z.infer<typeof historySchema>;

export const unpackHistory = ({ reopened, ...packed }: PackedHistory): History<TaskTypeId> => ({
  ...packed,
  extended: reopened,
  days: packed.days.map(
    ([date, tasks, completed, taskPoints, bonusPoints]): DayTally => ({
      date,
      tasks,
      completed,
      taskPoints,
      bonusPoints,
    }),
  ),
});

export const packHistory = ({ extended, ...history }: History<TaskTypeId>): PackedHistory => ({
  ...history,
  reopened: extended,
  days: history.days.map((day) => [
    day.date,
    day.tasks,
    day.completed,
    day.taskPoints,
    day.bonusPoints,
  ]),
});

/** What the figures were computed from, so that the phone can compute them again offline. */
export const statsSourceSchema = z.object({
  to: localDate,
  revision,
  taskTypes: z.array(taskTypeSchema),
  history: historySchema.check(z.describe("From the start of the previous period to today.")),
});
export type StatsSource = z.infer<typeof statsSourceSchema>;

export const statsSchema = z
  .extend(statsSourceSchema, {
    period,
    today: localDate,
    ...range,
    ...figures,
    missed: count,
    open: count,
    onTrack,
    openDates: z.array(localDate).check(z.describe("The dates that have an open task.")),
    night: z
      .nullable(localDate)
      .check(z.describe("Last night's date, while `today` gives that night.")),
    previous: z.nullable(z.object({ ...range, ...figures, series, asOf: z.nullable(localTime) })),
    change: z.object({ points: z.nullable(z.number()), completionRate: z.nullable(z.number()) }),
    bucketUnit: z.enum(BUCKET_UNITS),
    series,
    byType: figuresByType,
    bestDays: z.array(z.object({ date: localDate, points: count })),
    weekdayPattern: z.array(rate).check(z.length(7)),
    weekdayCounts: z.array(count).check(z.length(7)),
  })
  .register(z.globalRegistry, { id: "Stats" });
export type Stats = z.infer<typeof statsSchema>;
