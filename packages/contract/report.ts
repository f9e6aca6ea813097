import { addMonths, BUCKET_UNITS } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { languageField } from "./account";
import { fault } from "./fault";
import { count, id, instant, localDate, onTrack, rate } from "./fields";
import { groupLineFields, narrowing } from "./group";
import { userIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { figuresByType } from "./stats";

export const reportQuery = z.object({ from: localDate, to: localDate, ...narrowing }).check(
  z.refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: fault("validation.lastDayFirst"),
  }),
  z.refine(({ from, to }) => to < addMonths(from, 12 * LIMITS.reportYears), {
    path: ["to"],
    error: fault("validation.reportYears", { most: LIMITS.reportYears }),
    when: ({ issues }) => issues.length === 0,
  }),
);

export const exportQuery = z.safeExtend(reportQuery, {
  language: z
    .optional(languageField)
    .check(z.describe("Of the headings and the words such as `yes`. English unless given.")),
});
export type ExportQuery = z.infer<typeof exportQuery>;

export const logQuery = z.safeExtend(reportQuery, {
  language: z.optional(languageField).check(z.describe("By `Accept-Language` unless given.")),
  typeId: z
    .optional(id(fault("validation.type")).brand<"TaskTypeId", "inout">())
    .check(z.describe("Only the tasks of this type.")),
  withSteps: z
    .optional(z.enum(["true", "false"]))
    .check(z.describe("With `true`, only the tasks that have steps.")),
});
export type LogQuery = z.infer<typeof logQuery>;

const reportFiguresSchema = z.object({
  completed: count,
  missed: count,
  open: count,
  excused: count,
  sentBack: z
    ._default(count, 0)
    .check(z.describe("The tasks that a check sent back, each once, whatever became of them.")),
  taskPoints: count,
  bonusPoints: count,
  completionRate: rate,
  onTrack,
});
export type ReportFigures = z.infer<typeof reportFiguresSchema>;

const totalSchema = z.extend(reportFiguresSchema, {
  shared: z
    .optional(z.object({ completed: count, missed: count, open: count, excused: count }))
    .check(
      z.describe("How many of these are shared tasks, if any are. They are in no member's counts."),
    ),
});
export type ReportTotal = z.infer<typeof totalSchema>;

const byTitle = z.array(z.object({ title: z.string(), count }));

export const teamReportSchema = z
  .object({
    from: localDate,
    to: localDate,
    total: totalSchema,
    groups: z
      ._default(z.array(z.extend(totalSchema, groupLineFields)), [])
      .check(
        z.describe(
          "Without `groupId`: a line for each group, and last for the work of none. They add up to `total`.",
        ),
      ),
    members: z
      .array(
        z.extend(reportFiguresSchema, {
          userId: userIdSchema,
          displayName: z.string(),
          email: z.nullable(z.string()),
          photoUrl: z.nullable(z.string()),
          sharesName: z.boolean(),
          active: z.boolean(),
          outsider: z
            .optional(z.literal(true))
            .check(z.describe("She has some of the work, but is not among the people asked for.")),
        }),
      )
      .check(
        z.describe("The present members, and those who have left but had tasks in the range."),
      ),
    bucketUnit: z.enum(BUCKET_UNITS),
    series: z.array(
      z.object({
        from: localDate,
        to: localDate,
        points: count,
        completed: count,
        counted: count,
        completionRate: rate,
      }),
    ),
    openDates: z
      ._default(z.array(localDate), [])
      .check(z.describe("The dates that have an open task.")),
    byType: figuresByType,
    mostMissed: byTitle,
    mostFlagged: byTitle,
    changedAt: z
      .nullable(instant)
      .check(z.describe("The last change to its tasks after the range ended.")),
  })
  .register(z.globalRegistry, { id: "TeamReport" });
export type TeamReport = z.infer<typeof teamReportSchema>;
