import type { MembershipId, Sync, SyncQuery } from "@shiftpoints/contract";
import type { Habits } from "@shiftpoints/i18n";
import { companies, memberships, users } from "@shiftpoints/infra/schema";
import { presentAt } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import { membershipFields, userFields } from "../feature/account/userRepository";
import { collectPushes } from "../feature/push/pushInbox";
import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import type { ActiveMember } from "../lib/caller";
import type { Services } from "../lib/services";
import { readProfile } from "./profileQuery";

const selectState = prepared("selectSyncState", (db, slot: Slot<{ membershipId: MembershipId }>) =>
  db
    .select({
      user: userFields,
      membership: membershipFields,
      company: companies,
      revision: memberships.revision,
      revisedAt: memberships.revisedAt,
      prefs: users.prefs,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(eq(memberships.id, slot("membershipId"))),
);

/** All that a phone needs to tell whether its copies are current. It reads no task. */
export async function readSync(
  db: Queryable,
  { membershipId, userId, tokenHash }: ActiveMember,
  { installationId, after }: SyncQuery,
  now: number,
  habits: Habits,
): Promise<Sync> {
  // Pushes first, so that the revision covers every change that one of them tells of.
  const collected = installationId
    ? await collectPushes(db, { userId, tokenHash, installationId, after }, now, habits)
    : null;
  const state = onlyRow(await selectState(db, { membershipId }));
  return { ...state, prefs: { userId, ...state.prefs }, collected };
}

/** What a phone would ask for next after a completion, so that it needs no second request. */
export const readAfterCompletion = async (
  { database: { db }, clock }: Services,
  caller: ActiveMember,
  query: SyncQuery,
  habits: Habits,
) => ({
  profile: await readProfile(db, caller, presentAt(clock(), caller.zone)),
  sync: await readSync(db, caller, query, clock(), habits),
});
