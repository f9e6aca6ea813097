import * as z from "zod/mini";

import { userSchema } from "./account";
import { count, instant, localDate, revision } from "./fields";
import { taskSchema } from "./task";

export const RECENT_TASKS_SHOWN = 10;

export const profileSchema = z
  .object({
    user: userSchema,
    totalPoints: count,
    level: count,
    levelProgress: count,
    badges: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        description: z.string(),
        rule: z.string(),
        earnedAt: z.nullable(instant),
      }),
    ),
    recentTasks: z.array(taskSchema).check(z.describe("Latest completion first, then by id.")),
    revision,
    detailFrom: localDate,
    dayPoints: z
      .array(z.object({ date: localDate, points: count }))
      .check(
        z.describe(
          "Each day's share of the total, so that the phone can count unsent completions: days " +
            "from detailFrom on that have points, and earlier days with a reopened task.",
        ),
      ),
  })
  .register(z.globalRegistry, { id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;

export const photoSchema = z.object({ photoUrl: z.string() });
