import * as z from "zod/mini";

import { languageField, nameChangeRequest, userSchema } from "./account";
import { role } from "./company";
import { fault } from "./fault";
import {
  body,
  count,
  id,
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
import { narrowing, newcomersGroup } from "./group";
import { companyIdSchema, groupIdSchema, taskTypeIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";
import { movesField, previewField, shiftChecks } from "./shifts";

const weeklyShift = z.object(
  { weekday: wholeNumber("weekday", { min: 1, max: 7 }), start: localTime, end: localTime },
  fault("validation.weeklyShift"),
);

export const shiftSchema = z
  .extend(weeklyShift, { id: z.string(), companyId: companyIdSchema, userId: userIdSchema })
  .register(z.globalRegistry, { id: "Shift" });
export type Shift = z.infer<typeof shiftSchema>;

const byWeekday = (shifts: z.infer<typeof weeklyShift>[]) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => shifts.filter((shift) => shift.weekday === weekday));

export const shiftsRequest = body({
  userId: sentUserId,
  shifts: z.array(weeklyShift, fault("validation.shiftList")).check(...shiftChecks(byWeekday)),
  preview: previewField,
  from: z
    .optional(localDate)
    .check(z.describe("Today unless given. It holds until the next pattern.")),
  replaceLater: z
    .optional(trueOrFalse("replaceLater"))
    .check(z.describe("Drops the patterns after `from`.")),
  seenShifts: z
    .optional(z.array(weeklyShift, fault("validation.shiftList")))
    .check(
      z.describe("What the screen showed for that date. If it has changed, nothing is stored."),
    ),
});
export type ShiftsRequest = z.infer<typeof shiftsRequest>;

export const shiftsSchema = z.object({ shifts: z.array(shiftSchema), moves: movesField });

/** What tells one member from another. Optional, as release 1.0.0 stored members without it. */
export const identityFields = {
  email: z.optional(z.nullable(z.string())),
  photoUrl: z.optional(z.nullable(z.string())),
  sharesName: z
    .optional(z.boolean())
    .check(z.describe("In a list: another member has the same name.")),
};

/** Tells namesakes apart: the address, or without one the end of the id, such as "#3f9a". */
export const memberMark = ({ userId, email }: { userId: string; email?: string | null }) =>
  email || `#${userId.slice(-4)}`;

export const memberSchema = z
  .object({
    userId: userIdSchema,
    displayName: z.string(),
    ...identityFields,
    role,
    active: z.boolean(),
    groupIds: z
      ._default(z.array(groupIdSchema), [])
      .check(
        z.describe("The groups that she is in, or would return to. A lead is told only her own."),
      ),
    leadGroupIds: z._default(z.array(groupIdSchema), []).check(z.describe("Those that she leads.")),
    hasLeft: z
      .optional(z.boolean())
      .check(z.describe("Left by choice. Without `canGetLink`, only an invite brings them back.")),
    language: z.optional(userSchema.shape.language),
    canGetLink: z
      .optional(z.boolean())
      .check(z.describe("Added by name, and never a manager or in another company.")),
    awaitsSignIn: z
      .optional(z.boolean())
      .check(z.describe("Added by name, and has not signed in yet.")),
    lacksCredentials: z
      .optional(z.boolean())
      .check(z.describe("Has no address or no password, so cannot become a manager yet.")),
    lastSignInLink: z
      .optional(z.object({ madeBy: z.string(), at: instant }))
      .check(z.describe("Who made the newest sign-in link, and when.")),
    completed: count,
    counted: count,
    completionRate: rate,
    onTrack,
    shifts: z.array(shiftSchema).check(z.describe("The pattern that holds today.")),
    laterPatterns: z
      .optional(z.array(z.object({ from: localDate, shifts: z.array(weeklyShift) })))
      .check(z.describe("Patterns that begin after today, oldest first, if there are any.")),
  })
  .register(z.globalRegistry, { id: "Member" });
export type Member = z.infer<typeof memberSchema>;

export const teamQuery = z.object({ start: optionalDate, ...narrowing });

export const teamSchema = z.object({
  start: localDate,
  members: z.array(memberSchema),
  /** Present while the server's daily backup fails, with the time of the last one that it made. */
  backupsStopped: z.optional(z.object({ lastAt: z.nullable(instant) })),
  restored: z
    .optional(z.object({ at: instant, backTo: instant }))
    .check(z.describe("For a week after a restore: when it was, and the moment of its backup.")),
  photos: z
    .optional(
      z.object({
        usedBytes: count,
        quotaBytes: count,
        warning: z.nullable(z.enum(["nearly_full", "full", "disk_full"])),
      }),
    )
    .check(z.describe("Once the company has had a photo of a task or a problem.")),
});
export type Team = z.infer<typeof teamSchema>;

export const newMemberRequest = z.extend(nameChangeRequest, {
  id: z
    .optional(id(fault("validation.uuid")).brand<"UserId", "inout">())
    .check(z.describe("Becomes the `userId`. With it, the call is safe to repeat.")),
  language: z.optional(languageField).check(z.describe("English unless given.")),
  groupId: newcomersGroup,
});
export type NewMemberRequest = z.infer<typeof newMemberRequest>;

const PEOPLE_ERROR = fault("validation.peopleCount", { most: LIMITS.peoplePerRequest });

export const newMembersRequest = body({
  people: z
    .array(newMemberRequest, PEOPLE_ERROR)
    .check(z.minLength(1, PEOPLE_ERROR), z.maxLength(LIMITS.peoplePerRequest, PEOPLE_ERROR)),
  groupId: newcomersGroup,
});

export const memberChangeRequest = z.partial(
  body({
    active: trueOrFalse("active"),
    role,
    handOnTo: sentUserId.check(
      z.describe(
        "With a removal: who gets the tasks that would be excused, and her `soleRoutines`.",
      ),
    ),
    revokeInvites: trueOrFalse("revokeInvites").check(
      z.describe("True revokes all of the company's invite codes, in the same save."),
    ),
    seen: z
      .object({ active: trueOrFalse("active"), role })
      .check(
        z.describe("What the screen showed. If the member has changed since, nothing is stored."),
      ),
  }),
);
export type MemberChangeRequest = z.infer<typeof memberChangeRequest>;

export const leaveQuery = z.object({
  handOnTo: z.optional(sentUserId).check(z.describe("For a manager: who gets her tasks.")),
});

export const taskTypeSchema = z
  .object({
    id: taskTypeIdSchema,
    companyId: companyIdSchema,
    name: z.string(),
    color: z.string(),
    retired: z
      .optional(z.boolean())
      .check(z.describe("No longer offered for new tasks. Those that have it keep it.")),
  })
  .register(z.globalRegistry, { id: "TaskType" });
export type TaskType = z.infer<typeof taskTypeSchema>;

export const taskTypesSchema = z.object({ taskTypes: z.array(taskTypeSchema) });

const COLOR_ERROR = fault("validation.color");

export const taskTypeRequest = body({
  name: text("name", LIMITS.typeName),
  color: z.string(COLOR_ERROR).check(z.trim(), z.regex(/^#([0-9a-fA-F]{3}){1,2}$/, COLOR_ERROR)),
});
export type TaskTypeRequest = z.infer<typeof taskTypeRequest>;

export const taskTypeChangeRequest = z.partial(
  z.extend(taskTypeRequest, { retired: trueOrFalse("retired") }),
);
export type TaskTypeChangeRequest = z.infer<typeof taskTypeChangeRequest>;
