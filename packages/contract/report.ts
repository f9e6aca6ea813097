import { addMonths, BUCKET_UNITS } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { count, instant, localDate, onTrack, rate } from "./fields";
import { userIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { figuresByType } from "./stats";

export const reportQuery = z.object({ from: localDate, to: localDate }).check(
  z.refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "The last day cannot be before the first",
  }),
  z.refine(({ from, to }) => to < addMonths(from, 12 * LIMITS.reportYears), {
    path: ["to"],
    error: `A report can cover at most ${LIMITS.reportYears} years`,
    when: ({ issues }) => issues.length === 0,
  }),
);

const reportFiguresSchema = z.object({
  completed: count,
  missed: count,
  open: count,
  excused: count,
  taskPoints: count,
  bonusPoints: count,
  completionRate: rate,
  onTrack,
});
export type ReportFigures = z.infer<typeof reportFiguresSchema>;

const byTitle = z.array(z.object({ title: z.string(), count }));

export const teamReportSchema = z
  .object({
    from: localDate,
    to: localDate,
    total: reportFiguresSchema,
    members: z
      .array(
        z.extend(reportFiguresSchema, {
          userId: userIdSchema,
          displayName: z.string(),
          email: z.nullable(z.string()),
          photoUrl: z.nullable(z.string()),
          sharesName: z.boolean(),
          active: z.boolean(),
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
