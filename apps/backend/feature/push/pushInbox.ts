import type { CollectedPushes, UserId } from "@shiftpoints/contract";
import type { Habits } from "@shiftpoints/i18n";
import { devices, memberships, tokens, users } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import { oldestFreshPush } from "../../ledger/pushQueue";
import { oldestLiveUse } from "../account/tokenRepository";
import { currentPushes } from "./currentPushes";
import { pushFactsSql } from "./pushFacts";

type Reader = { userId: UserId; tokenHash: string; installationId: string; after?: string };
type Inbox = Required<Omit<Reader, "tokenHash">> & { madeAfter: Instant; usedAfter: Instant };

/** No row unless the installation is the user's. */
const selectInbox = prepared("selectInbox", (db, slot: Slot<Inbox>) =>
  db
    .select({
      tokenHash: devices.tokenHash,
      lastCollected: users.lastCollectedPush,
      waiting: pushFactsSql(sql`
        p.id > greatest(${slot("after")}, devices.pushes_after)
        and p.created_at > ${slot("madeAfter")}`),
    })
    .from(devices)
    .innerJoin(tokens, eq(tokens.hash, devices.tokenHash))
    .innerJoin(users, eq(users.id, tokens.userId))
    .leftJoin(memberships, and(eq(memberships.userId, users.id), sql`memberships.active`))
    .where(
      and(
        eq(devices.installationId, slot("installationId")),
        eq(tokens.userId, slot("userId")),
        gt(tokens.usedAt, slot("usedAfter")),
      ),
    ),
);

/** Keeps the pushes up to this one from any phone on which the user signs in later. */
export async function noteCollected(db: Queryable, userId: UserId, pushId: number) {
  await db
    .update(users)
    .set({ lastCollectedPush: pushId })
    .where(and(eq(users.id, userId), lt(users.lastCollectedPush, pushId)));
}

/** The pushes after `after`, worded as things now stand. With none new, it is one read. */
export async function collectPushes(
  db: Queryable,
  { userId, tokenHash, installationId, after: given }: Reader,
  now: number,
  habits: Habits,
): Promise<CollectedPushes> {
  const after = given || "0";
  const limits = { madeAfter: oldestFreshPush(now), usedAfter: oldestLiveUse(now) };
  const [inbox] = await selectInbox(db, { userId, installationId, after, ...limits });
  if (!inbox) return { pushes: [], lastPushId: after, isRegistered: false };

  // One that an earlier sign-in registered has to register again, and must not lose these by that.
  const isRegistered = inbox.tokenHash === tokenHash;
  const newestId = inbox.waiting.at(-1)?.id;
  if (isRegistered && newestId && Number(newestId) > inbox.lastCollected) {
    await noteCollected(db, userId, Number(newestId));
  }
  const pushes = currentPushes(inbox.waiting, now, habits);
  return { pushes, lastPushId: newestId ?? after, isRegistered };
}
