import * as z from "zod/mini";

import { count, instant, localDate, localTime, optionalDate, rate, revision } from "./fields";
import { idInAddress, taskIdSchema } from "./ids";
import { profileSchema } from "./profile";
import { dayHoursFields } from "./shifts";
import { syncSchema } from "./sync";
import { excuseFields, taskSchema } from "./task";

/** A manager adds `userId` to see a member's view. */
export const memberQuery = z.object({ userId: z.optional(idInAddress<"UserId">()) });
export const weekQuery = z.extend(memberQuery, { start: optionalDate });

export const figures = {
  completed: count,
  counted: count,
  completionRate: rate,
  points: count.check(z.describe("Includes the bonus.")),
  bonusPoints: count,
};

const excusedTaskSchema = z.object({
  id: taskIdSchema,
  title: z.string(),
  start: localTime,
  overnight: z.boolean(),
  groupId: taskSchema.shape.groupId,
  ...excuseFields,
  handedOnAs: taskSchema.shape.handedOnAs,
  updatedAt: instant,
});
export type ExcusedTask = z.infer<typeof excusedTaskSchema>;

export const daySchema = z
  .object({
    date: localDate,
    ...dayHoursFields,
    away: z
      ._default(z.boolean(), false)
      .check(z.describe("Sick or on leave. Such a day has no shift.")),
    tasks: z.array(taskSchema),
    // Release 1.0.0 cached days without it, and those must still be read.
    excused: z
      ._default(z.array(excusedTaskSchema), [])
      .check(z.describe("Not in `tasks`, nor in any figure.")),
    ...figures,
    revision,
  })
  .register(z.globalRegistry, { id: "Day" });
export type Day = z.infer<typeof daySchema>;

export const weekSchema = z.object({
  start: localDate,
  days: z.array(daySchema).check(z.length(7)),
  earlierDays: z
    ._default(
      // Release 1.0.0 cached weeks without it, and those must still be read.
      z.array(daySchema),
      [],
    )
    .check(
      z.describe(
        "Days before `start`, oldest first, with a task whose deadline is still ahead and not " +
          "before this week: one that was reopened, or one of Sunday's night. Until Monday " +
          "noon also Sunday, if its shift is overnight.",
      ),
    ),
});
export type Week = z.infer<typeof weekSchema>;

export const completedSchema = z.object({
  task: taskSchema,
  day: daySchema,
  revisionBefore: revision.check(
    z.describe("Only this completion lies between it and the day's revision."),
  ),
  sync: z.optional(syncSchema),
  profile: z.optional(profileSchema),
});
export type Completed = z.infer<typeof completedSchema>;
