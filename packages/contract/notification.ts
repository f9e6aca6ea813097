import * as z from "zod";

import { body, count, instant, localDate, localTime, text, trueOrFalse } from "./fields";
import { taskIdSchema, userIdSchema } from "./ids";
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

export const prefsSchema = prefsFields
  .extend({ userId: userIdSchema })
  .meta({ id: "NotificationPrefs" });
export type NotificationPrefs = z.infer<typeof prefsSchema>;

export const prefsChangeRequest = prefsFields.partial();
export type PrefsChangeRequest = z.infer<typeof prefsChangeRequest>;

const installationId = text("installationId", LIMITS.opaqueId);

export const deviceRequest = body({
  installationId,
  platform: z.enum(["ios", "android", "web"], "Platform must be ios, android or web"),
  pushHandle: text("pushHandle", { min: 1, max: 4096 }),
});
export type DeviceRequest = z.infer<typeof deviceRequest>;

export const pushesQuery = z.object({
  installationId,
  after: z
    .string()
    .regex(/^\d{0,15}$/, "after must be the id of a push")
    .optional(),
});

export const pushSchema = z
  .object({
    id: z.string().describe("A whole number as text. Later pushes have higher ones."),
    kind: z.enum(["newTask", "completion", "weeklySummary"]).describe("Its toggle in /prefs."),
    about: z.enum([
      "newTask",
      "reopened",
      "shiftChanged",
      "flagged",
      "credited",
      "completion",
      "weeklySummary",
    ]),
    title: z.string(),
    body: z.string(),
    taskId: taskIdSchema.nullable().describe("The first of `tasks`."),
    tasks: z.array(z.object({ id: taskIdSchema, title: z.string(), date: localDate })),
    week: localDate.nullable().describe("A weekly summary's Monday."),
    progress: z
      .object({ completed: count, counted: count })
      .nullable()
      .describe("For a completion, how far its day has come."),
    createdAt: instant,
  })
  .meta({ id: "Push" });
export type Push = z.infer<typeof pushSchema>;

export const pushesSchema = z.object({
  pushes: z.array(pushSchema),
  lastPushId: z.string().describe("The `after` to send next. It also passes what was left out."),
  isRegistered: z.boolean().describe("False until PUT /devices is sent with this token."),
});
export type CollectedPushes = z.infer<typeof pushesSchema>;
