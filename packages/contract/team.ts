import * as z from "zod";

import { role } from "./company";
import {
  body,
  count,
  instant,
  localDate,
  localTime,
  onTrack,
  optionalDate,
  rate,
  sentUserId,
  text,
  trueOrFalse,
  wholeNumber,
} from "./fields";
import { companyIdSchema, taskTypeIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";

const weeklyShift = z.object(
  { weekday: wholeNumber("Weekday", { min: 1, max: 7 }), start: localTime, end: localTime },
  "A shift needs a weekday, a start and an end",
);

export const shiftSchema = weeklyShift
  .extend({ id: z.string(), companyId: companyIdSchema, userId: userIdSchema })
  .meta({ id: "Shift" });
export type Shift = z.infer<typeof shiftSchema>;

export const shiftsRequest = body({
  userId: sentUserId,
  shifts: z
    .array(weeklyShift, "Shifts must be a list")
    .refine(
      (shifts) => new Set(shifts.map((shift) => shift.weekday)).size === shifts.length,
      "A weekday can have one shift",
    ),
  from: localDate.optional().describe("Today unless given. It holds until the next pattern."),
  replaceLater: trueOrFalse("Replace later")
    .optional()
    .describe("Drops the patterns after `from`."),
  seenShifts: z
    .array(weeklyShift, "Shifts must be a list")
    .optional()
    .describe("What the screen showed for that date. If it has changed, nothing is stored."),
});
export type ShiftsRequest = z.infer<typeof shiftsRequest>;

export const shiftsSchema = z.object({ shifts: z.array(shiftSchema) });

/** What tells one member from another. Optional, as release 1.0.0 stored members without it. */
export const identityFields = {
  email: z.string().optional(),
  photoUrl: z.string().nullable().optional(),
  sharesName: z.boolean().optional().describe("In a list: another member has the same name."),
};

export const memberSchema = z
  .object({
    userId: userIdSchema,
    displayName: z.string(),
    ...identityFields,
    role,
    active: z.boolean(),
    hasLeft: z.boolean().optional().describe("Left by choice, so only an invite brings them back."),
    completed: count,
    counted: count,
    completionRate: rate,
    onTrack,
    shifts: z.array(shiftSchema).describe("The pattern that holds today."),
    laterPatterns: z
      .array(z.object({ from: localDate, shifts: z.array(weeklyShift) }))
      .optional()
      .describe("Patterns that begin after today, oldest first, if there are any."),
  })
  .meta({ id: "Member" });
export type Member = z.infer<typeof memberSchema>;

export const teamQuery = z.object({ start: optionalDate });

export const teamSchema = z.object({
  start: localDate,
  members: z.array(memberSchema),
  /** Present while the server's daily backup fails, with the time of the last one that it made. */
  backupsStopped: z.object({ lastAt: instant.nullable() }).optional(),
});
export type Team = z.infer<typeof teamSchema>;

export const memberChangeRequest = body({
  active: trueOrFalse("Active"),
  role,
  handOnTo: sentUserId.describe("With a removal: who gets the tasks that would be excused."),
  seen: z
    .object({ active: trueOrFalse("Active"), role })
    .describe("What the screen showed. If the member has changed since, nothing is stored."),
}).partial();
export type MemberChangeRequest = z.infer<typeof memberChangeRequest>;

export const leaveQuery = z.object({
  handOnTo: sentUserId.optional().describe("For a manager: who gets her tasks."),
});

export const taskTypeSchema = z
  .object({
    id: taskTypeIdSchema,
    companyId: companyIdSchema,
    name: z.string(),
    color: z.string(),
    retired: z
      .boolean()
      .optional()
      .describe("No longer offered for new tasks. Those that have it keep it."),
  })
  .meta({ id: "TaskType" });
export type TaskType = z.infer<typeof taskTypeSchema>;

export const taskTypesSchema = z.object({ taskTypes: z.array(taskTypeSchema) });

const COLOR_ERROR = "Enter a colour as #rrggbb";

export const taskTypeRequest = body({
  name: text("Name", LIMITS.typeName),
  color: z
    .string(COLOR_ERROR)
    .trim()
    .regex(/^#([0-9a-fA-F]{3}){1,2}$/, COLOR_ERROR),
});
export type TaskTypeRequest = z.infer<typeof taskTypeRequest>;

export const taskTypeChangeRequest = taskTypeRequest
  .extend({ retired: trueOrFalse("Retired") })
  .partial();
export type TaskTypeChangeRequest = z.infer<typeof taskTypeChangeRequest>;
