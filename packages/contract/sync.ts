import * as z from "zod";

import { userSchema } from "./account";
import { companySchema, membershipSchema } from "./company";
import { instant, revision } from "./fields";
import { prefsSchema, pushesQuery, pushesSchema } from "./notification";

/** Without `installationId` no pushes are collected. */
export const syncQuery = pushesQuery.partial();
export type SyncQuery = z.infer<typeof syncQuery>;

export const syncSchema = z
  .object({
    user: userSchema,
    membership: membershipSchema,
    company: companySchema,
    revision,
    revisedAt: instant.nullable().describe("When `revision` last rose, if that is known."),
    prefs: prefsSchema,
    collected: pushesSchema.nullable().describe("As GET /pushes answers."),
  })
  .meta({ id: "Sync" });
export type Sync = z.infer<typeof syncSchema>;
