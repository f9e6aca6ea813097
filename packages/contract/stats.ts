import { BUCKET_UNITS, type DayTally, type History, PERIODS } from "@shiftpoints/rules";
import * as z from "zod";

import { count, instant, localDate, localTime, onTrack, rate, revision } from "./fields";
import { type TaskTypeId, taskTypeIdSchema } from "./ids";
import { taskTypeSchema } from "./team";
import { figures, memberQuery } from "./week";

const period = z.enum(PERIODS, "Period must be today, week, month or all");

export const statsQuery = memberQuery.extend({
  period: period.default("week"),
  date: localDate.optional().describe("Any date of an earlier week or month, for that one."),
});

const range = { from: localDate, to: localDate };

const series = z.array(
  z.object({
    ...range,
    hour: count.optional(),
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
    .describe(
      "date, tasks, completed, task points, bonus points. Tuples keep years of days small.",
    ),
  detailFrom: localDate,
  types: z.array(
    z.object({
      typeId: taskTypeIdSchema,
      date: localDate.nullable(),
      tasks: count,
      completed: count,
    }),
  ),
  reopened: z
    .array(
      z.object({
        date: localDate,
        dueThrough: localDate,
        overnight: z.boolean().default(false),
        keptDeadline: instant.nullish(),
        typeId: taskTypeIdSchema.optional(),
        tasks: count,
      }),
    )
    .describe("Uncompleted tasks that stay open past their date: reopened ones, and nights'."),
  credits: z.array(
    z.object({
      date: localDate,
      earnedAt: instant,
      amount: count,
      kind: z.enum(["task", "bonus"]),
    }),
  ),
  // Release 1.1.0 cached tallies without these two, and those must still be read.
  nightTasks: z
    .array(z.object({ date: localDate, completedAt: instant.nullable() }))
    .default([])
    .describe("The overnight tasks of the days that have their credits here."),
  unfinished: z
    .array(
      z.object({
        date: localDate,
        dueThrough: localDate,
        overnight: z.boolean(),
        keptDeadline: instant.nullish(),
        start: localTime,
        durationMin: count,
        completedAt: instant.nullable(),
      }),
    )
    .default([])
    .describe("The uncompleted tasks of yesterday and today, to tell when one is late."),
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
  history: historySchema.describe("From the start of the previous period to today."),
});
export type StatsSource = z.infer<typeof statsSourceSchema>;

export const statsSchema = statsSourceSchema
  .extend({
    period,
    today: localDate,
    ...range,
    ...figures,
    missed: count,
    open: count,
    onTrack,
    openDates: z.array(localDate).describe("The dates that have an open task."),
    night: localDate.nullable().describe("Last night's date, while `today` gives that night."),
    previous: z.object({ ...range, ...figures, series, asOf: localTime.nullable() }).nullable(),
    change: z.object({ points: z.number().nullable(), completionRate: z.number().nullable() }),
    bucketUnit: z.enum(BUCKET_UNITS),
    series,
    byType: figuresByType,
    bestDays: z.array(z.object({ date: localDate, points: count })),
    weekdayPattern: z.array(rate).length(7),
    weekdayCounts: z.array(count).length(7),
  })
  .meta({ id: "Stats" });
export type Stats = z.infer<typeof statsSchema>;
