import * as z from "zod/mini";

import { userSchema } from "./account";
import { companySchema, membershipSchema } from "./company";
import { instant, revision } from "./fields";
import { prefsSchema, pushesQuery, pushesSchema } from "./notification";

/** Without `installationId` no pushes are collected. */
export const syncQuery = z.partial(pushesQuery);
export type SyncQuery = z.infer<typeof syncQuery>;

export const syncSchema = z
  .object({
    user: userSchema,
    membership: membershipSchema,
    company: companySchema,
    revision,
    revisedAt: z
      .nullable(instant)
      .check(z.describe("When `revision` last rose, if that is known.")),
    sharedMark: z
      .optional(z.string())
      .check(z.describe("Differs whenever GET /shared-tasks would. Absent while that is empty.")),
    prefs: prefsSchema,
    collected: z.nullable(pushesSchema).check(z.describe("As GET /pushes answers.")),
  })
  .register(z.globalRegistry, { id: "Sync" });
export type Sync = z.infer<typeof syncSchema>;
