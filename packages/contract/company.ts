import { isTimeZone } from "@shiftpoints/rules";
import * as z from "zod";

import { body, count, instant, text, wholeNumber } from "./fields";
import { companyIdSchema, membershipIdSchema, userIdSchema } from "./ids";
import { LIMITS } from "./limits";

export const role = z.enum(["employee", "manager"], "Role must be employee or manager");
export type Role = z.infer<typeof role>;

export const companySchema = z
  .object({
    id: companyIdSchema,
    name: z.string(),
    timeZone: z.string(),
    earlierZones: z
      .array(z.object({ timeZone: z.string(), until: instant }))
      .default([])
      .describe("The zones that it had before, oldest first."),
    createdAt: instant,
  })
  .meta({ id: "Company" });
export type Company = z.infer<typeof companySchema>;

export const membershipSchema = z
  .object({
    id: membershipIdSchema,
    companyId: companyIdSchema,
    userId: userIdSchema,
    role,
    joinedAt: instant,
    active: z.boolean(),
  })
  .meta({ id: "Membership" });
export type Membership = z.infer<typeof membershipSchema>;

export const joinedSchema = z.object({ company: companySchema, membership: membershipSchema });
export type Joined = z.infer<typeof joinedSchema>;

export const createCompanyRequest = body({
  name: text("Company name", LIMITS.companyName),
  timeZone: text("Time zone", LIMITS.opaqueId).refine(
    isTimeZone,
    "Choose an IANA time zone, such as Europe/Lisbon",
  ),
});
export type CreateCompanyRequest = z.infer<typeof createCompanyRequest>;

export const companyChangeRequest = createCompanyRequest.partial();
export type CompanyChangeRequest = z.infer<typeof companyChangeRequest>;

export const inviteRequest = body({
  maxUses: wholeNumber("Uses", LIMITS.inviteUses).default(LIMITS.inviteUses.default),
  expiresInDays: wholeNumber("Days", LIMITS.inviteDays).default(LIMITS.inviteDays.default),
});

export const inviteSchema = z
  .object({
    code: z.string(),
    companyId: companyIdSchema,
    createdBy: userIdSchema,
    expiresAt: instant,
    uses: count,
    maxUses: count,
  })
  .meta({ id: "InviteCode" });
export type InviteCode = z.infer<typeof inviteSchema>;

export const invitesSchema = z.object({ invites: z.array(inviteSchema) });
export type Invites = z.infer<typeof invitesSchema>;

export const joinRequest = body({
  code: text("Invite code", LIMITS.opaqueId)
    .normalize("NFKC")
    .toUpperCase()
    .overwrite((code) => code.replace(/[\s\p{Pd}\p{Cf}]/gu, "")),
});
export type JoinRequest = z.infer<typeof joinRequest>;
