import { lastRestore, memberships } from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";

import type { Access } from "../../infra/backup/replacedAccess";
import type { Loaded } from "../../infra/backup/restore";
import type { Queryable } from "../../infra/database/database";
import { endAllSecrets, endSecrets, keepCredentials } from "./endedCredentials";
import {
  admitLaterManagers,
  endLeadings,
  eraseDeletedUsers,
  keepMemberChanges,
} from "./endedMemberships";

/**
 * Whether the backup went on from where the replaced database stood still, as on moving back from
 * PostgreSQL, or on a spare machine that takes each night's backup. Its passwords are then the old ones.
 */
async function isBehindBackup(tx: Queryable, replaced: Access, backTo: number) {
  const theirs = replaced.lastRestore;
  const [ours] = await tx.select().from(lastRestore);
  const isSideCopy = theirs && toInstant(Date.parse(theirs.restored_at)) !== ours?.restoredAt;
  if (isSideCopy && Date.parse(theirs.endings_until) < backTo) return true;

  const revisions = new Map(
    replaced.memberships.map((m) => [m.company_id + m.user_id, m.revision]),
  );
  const members = await tx.select().from(memberships);
  return members.some((m) => m.revision > (revisions.get(m.companyId + m.userId) ?? Infinity));
}

/** Ends in a loaded backup what the database that it replaces had ended, and records the restore. */
export async function keepEndings({ tx, replaced, backTo, now }: Loaded) {
  let endingsUntil = backTo;
  if (replaced === "unreadable") {
    await endAllSecrets(tx);
  } else if (replaced?.users.length && !(await isBehindBackup(tx, replaced, backTo))) {
    // Before the addresses, so that a company does not learn a leaver's new one.
    await keepMemberChanges(tx, replaced, now);
    await endLeadings(tx, replaced);
    await eraseDeletedUsers(tx, replaced, now);
    await keepCredentials(tx, replaced);
    await endSecrets(tx, replaced);
    await admitLaterManagers(tx, replaced, now);
    endingsUntil = now;
  }
  await tx.delete(lastRestore);
  await tx.insert(lastRestore).values({
    restoredAt: toInstant(now),
    backTo: toInstant(backTo),
    endingsUntil: toInstant(endingsUntil),
  });
}
