import * as z from "zod/mini";

import { fault } from "./fault";
import { body, count, instant, localDate, localTime, text, trueOrFalse } from "./fields";
import { problemIdSchema, taskIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";

const prefsFields = body({
  morning: trueOrFalse("morning"),
  midShift: trueOrFalse("midShift"),
  endShift: trueOrFalse("endShift"),
  completion: trueOrFalse("completion"),
  newTask: trueOrFalse("newTask"),
  weeklySummary: trueOrFalse("weeklySummary"),
  morningTime: localTime,
});

export const prefsSchema = z
  .extend(prefsFields, { userId: userIdSchema })
  .register(z.globalRegistry, { id: "NotificationPrefs" });
export type NotificationPrefs = z.infer<typeof prefsSchema>;

export const prefsChangeRequest = z.partial(prefsFields);
export type PrefsChangeRequest = z.infer<typeof prefsChangeRequest>;

const installationId = text("installationId", LIMITS.opaqueId);

export const deviceRequest = body({
  installationId,
  platform: z.enum(["ios", "android", "web"], fault("validation.platform")),
  pushHandle: text("pushHandle", { min: 1, max: 4096 }),
});
export type DeviceRequest = z.infer<typeof deviceRequest>;

export const pushesQuery = z.object({
  installationId,
  after: z.optional(z.string().check(z.regex(/^\d{0,15}$/, fault("validation.afterPush")))),
});

export const pushSchema = z
  .object({
    id: z.string().check(z.describe("A whole number as text. Later pushes have higher ones.")),
    kind: z
      .enum(["newTask", "completion", "weeklySummary"])
      .check(z.describe("Its toggle in /prefs.")),
    about: z.enum([
      "newTask",
      "reopened",
      "shiftChanged",
      "flagged",
      "credited",
      "problem",
      "problemClosed",
      "toCheck",
      "completion",
      "weeklySummary",
    ]),
    title: z.string(),
    body: z.string(),
    taskId: z.nullable(taskIdSchema).check(z.describe("The first of `tasks`.")),
    tasks: z.array(z.object({ id: taskIdSchema, title: z.string(), date: localDate })),
    problemIds: z
      .optional(z.array(problemIdSchema))
      .check(z.describe("Only in a push about problems, which has no `tasks`.")),
    week: z.nullable(localDate).check(z.describe("A weekly summary's Monday.")),
    progress: z
      .nullable(z.object({ completed: count, counted: count }))
      .check(z.describe("For a completion, how far its day has come.")),
    createdAt: instant,
  })
  .register(z.globalRegistry, { id: "Push" });
export type Push = z.infer<typeof pushSchema>;

export const pushesSchema = z.object({
  pushes: z.array(pushSchema),
  lastPushId: z
    .string()
    .check(z.describe("The `after` to send next. It also passes what was left out.")),
  isRegistered: z.boolean().check(z.describe("False until PUT /devices is sent with this token.")),
});
export type CollectedPushes = z.infer<typeof pushesSchema>;
