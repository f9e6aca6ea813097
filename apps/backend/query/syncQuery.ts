import type { Sync, SyncQuery } from "@shiftpoints/contract";
import type { Habits } from "@shiftpoints/i18n";
import { companies, memberships, users } from "@shiftpoints/infra/schema";
import { MINUTE_MS, nextDeadline, presentAt } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import { membershipFields, userFields } from "../feature/account/userRepository";
import { collectPushes } from "../feature/push/pushInbox";
import { onlyRow, prepared, type Queryable, type Slot } from "../infra/database/database";
import type { ActiveMember } from "../lib/caller";
import type { Services } from "../lib/services";
import type { WakeOn } from "../lib/waiting";
import { readProfile } from "./profileQuery";
import { herListIds, type ListBounds, listBounds, selectSharedMark } from "./sharedListsSql";

const selectState = prepared("selectSyncState", (db, slot: Slot<ListBounds>) =>
  db
    .select({
      user: userFields,
      membership: membershipFields,
      company: companies,
      revision: memberships.revision,
      revisedAt: memberships.revisedAt,
      prefs: users.prefs,
      listIds: herListIds(slot),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(eq(memberships.id, slot("membershipId"))),
);

/** All that a phone needs to tell whether its copies are current. Of tasks, it reads only her lists. */
export async function readSync(
  db: Queryable,
  caller: ActiveMember,
  { installationId, after }: SyncQuery,
  now: number,
  habits: Habits,
  wakeOn?: WakeOn,
): Promise<Sync> {
  const { membershipId, userId, tokenHash, zone } = caller;
  const present = presentAt(now, zone);
  // Pushes first, so that the revision covers every change that one of them tells of.
  const collected = installationId
    ? await collectPushes(db, { userId, tokenHash, installationId, after }, now, habits)
    : null;
  const bounds = listBounds(membershipId, present);
  const { listIds, ...state } = onlyRow(await selectState(db, bounds));
  const sync = { ...state, prefs: { userId, ...state.prefs }, collected };
  if (listIds.length === 0) return sync;

  wakeOn?.(...listIds.map((id) => `list:${id}` as const));
  if (nextDeadline(present) - now <= MINUTE_MS) wakeOn?.("clock");
  const { mark } = onlyRow(await selectSharedMark(db, bounds));
  return { ...sync, sharedMark: mark ?? undefined };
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
