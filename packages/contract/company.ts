import { isTimeZone } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { fault } from "./fault";
import { body, count, instant, text, wholeNumber } from "./fields";
import { newcomersGroup } from "./group";
import { companyIdSchema, groupIdSchema, membershipIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";

export const role = z.enum(["employee", "manager"], fault("validation.role"));
export type Role = z.infer<typeof role>;

export const companySchema = z
  .object({
    id: companyIdSchema,
    name: z.string(),
    timeZone: z.string(),
    earlierZones: z
      ._default(z.array(z.object({ timeZone: z.string(), until: instant })), [])
      .check(z.describe("The zones that it had before, oldest first.")),
    keepPhotosDays: z
      .nullish(count)
      .check(z.describe("How long the photos of tasks and problems are kept. Null is for good.")),
    createdAt: instant,
  })
  .register(z.globalRegistry, { id: "Company" });
export type Company = z.infer<typeof companySchema>;

export const membershipSchema = z
  .object({
    id: membershipIdSchema,
    companyId: companyIdSchema,
    userId: userIdSchema,
    role,
    joinedAt: instant,
    active: z.boolean(),
    // Release 1.1.0 stored memberships on the phone without the rest.
    groupIds: z
      ._default(z.array(groupIdSchema), [])
      .check(z.describe("The groups that she is in.")),
    leadGroupIds: z._default(z.array(groupIdSchema), []).check(z.describe("Those that she leads.")),
    groups: z
      ._default(z.array(z.object({ id: groupIdSchema, name: z.string() })), [])
      .check(z.describe("The names of both kinds, and for a manager of all groups.")),
    ledUserIds: z
      ._default(z.array(userIdSchema), [])
      .check(z.describe("For a lead: the people of the groups that she leads, former ones too.")),
  })
  .register(z.globalRegistry, { id: "Membership" });
export type Membership = z.infer<typeof membershipSchema>;

export const joinedSchema = z.object({ company: companySchema, membership: membershipSchema });
export type Joined = z.infer<typeof joinedSchema>;

export const createCompanyRequest = body({
  name: text("companyName", LIMITS.companyName),
  timeZone: text("timeZone", LIMITS.opaqueId).check(
    z.refine(isTimeZone, fault("validation.timeZone")),
  ),
});
export type CreateCompanyRequest = z.infer<typeof createCompanyRequest>;

const keepDays = wholeNumber("days", LIMITS.keepPhotosDays);

export const oldPhotosQuery = z.object({
  days: z.pipe(
    z.pipe(
      z.string(fault("validation.wholeNumber", { field: "days", ...LIMITS.keepPhotosDays })),
      z.transform(Number),
    ),
    keepDays,
  ),
});

export const oldPhotosSchema = z.object({ photos: count, bytes: count });

export const companyChangeRequest = z.partial(
  z.extend(createCompanyRequest, {
    keepPhotosDays: z
      .nullable(keepDays)
      .check(z.describe("Older photos are deleted each night. Null keeps them for good.")),
  }),
);
export type CompanyChangeRequest = z.infer<typeof companyChangeRequest>;

export const inviteRequest = body({
  maxUses: z._default(wholeNumber("uses", LIMITS.inviteUses), LIMITS.inviteUses.default),
  expiresInDays: z._default(wholeNumber("days", LIMITS.inviteDays), LIMITS.inviteDays.default),
  groupId: newcomersGroup,
});
export type InviteRequest = z.infer<typeof inviteRequest>;

export const inviteSchema = z
  .object({
    code: z.string(),
    companyId: companyIdSchema,
    createdBy: userIdSchema,
    expiresAt: instant,
    uses: count,
    maxUses: count,
    groupId: z.nullish(groupIdSchema).check(z.describe("Null also once its group is deleted.")),
  })
  .register(z.globalRegistry, { id: "InviteCode" });
export type InviteCode = z.infer<typeof inviteSchema>;

export const invitesSchema = z.object({ invites: z.array(inviteSchema) });
export type Invites = z.infer<typeof invitesSchema>;

/** People paste the invite's link, or the whole message that held it. */
const codeIn = (typed: string) => /\/join\/([a-z0-9]+)/i.exec(typed)?.[1] ?? typed;

export const joinRequest = body({
  code: text("inviteCode", LIMITS.pastedInvite).check(
    z.normalize("NFKC"),
    z.overwrite(codeIn),
    z.toUpperCase(),
    z.overwrite((code) => code.replace(/[\s\p{Pd}\p{Cf}]/gu, "")),
  ),
});
export type JoinRequest = z.infer<typeof joinRequest>;

export const invitedToSchema = z.object({ companyName: z.string() });
