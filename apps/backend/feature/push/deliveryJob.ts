import type { DeviceRequest, MembershipId } from "@shiftpoints/contract";
import { memberships, pushes, users } from "@shiftpoints/infra/schema";
import { MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { and, eq, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { describeError } from "../../infra/database/describeError";
import type { PushDelivery } from "../../infra/push/pushDelivery";
import { oldestFreshPush } from "../../ledger/pushQueue";
import type { Services } from "../../lib/services";
import { jsonRows } from "../../lib/sqlJson";
import { oldestLiveUse } from "../account/tokenRepository";
import { currentPushes } from "./currentPushes";
import { pushFactsSql } from "./pushFacts";
import { noteCollected } from "./pushInbox";

const BATCH_SIZE = 50;
const RETRY_AFTER_MS = 5 * MINUTE_MS;

type PushKey = { membershipId: MembershipId; id: number };

/**
 * Moving their next try ahead keeps other processes off them, and retries them after a crash.
 * A try that is much further off was set by a clock that ran ahead.
 */
const claimDuePushes = (db: Queryable, now: number): Promise<PushKey[]> =>
  db
    .update(pushes)
    .set({ deliverAt: toInstant(now + RETRY_AFTER_MS) })
    .where(sql`(member_id, id) in (
      select member_id, id from pushes
      where (deliver_at <= ${toInstant(now)} or deliver_at > ${toInstant(now + 2 * RETRY_AFTER_MS)})
        and created_at > ${oldestFreshPush(now)}
      order by id limit ${BATCH_SIZE} for update skip locked)`)
    .returning({ membershipId: pushes.membershipId, id: pushes.id });

/** Reads the member's later pushes too, since one of them may take this one's place. */
const selectRecipient = (db: Queryable, { membershipId, id }: PushKey, now: number) =>
  db
    .select({
      userId: users.id,
      waiting: pushFactsSql(sql`p.id >= ${id}`),
      devices: jsonRows<DeviceRequest>(sql`
        select installation_id as "installationId", platform, push_handle as "pushHandle"
        from tokens join devices on devices.token_hash = tokens.hash
        where tokens.user_id = users.id and tokens.used_at > ${oldestLiveUse(now)}
          and devices.pushes_after < ${id}`),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.id, membershipId), sql`memberships.active`));

async function handOver(db: Queryable, delivery: PushDelivery, key: PushKey, now: number) {
  const [recipient] = await selectRecipient(db, key, now);
  if (!recipient || recipient.devices.length === 0) return;
  const push = currentPushes(recipient.waiting, now).find(({ id }) => Number(id) === key.id);
  if (!push) return;
  await delivery.deliver(push, recipient.devices);
  await noteCollected(db, recipient.userId, key.id);
}

/** Hands every waiting push to the delivery, if one is plugged in. */
export async function deliverPushes(services: Services): Promise<void> {
  const { database, clock, logger, pushDelivery } = services;
  if (!pushDelivery) return;

  const claimed = await claimDuePushes(database.db, clock());
  claimed.sort((a, b) => a.id - b.id);
  for (const key of claimed) {
    try {
      await handOver(database.db, pushDelivery, key, clock());
    } catch (error) {
      logger.warn({ pushId: key.id, error: describeError(error) }, "A push was not delivered");
      continue;
    }
    await database.db
      .update(pushes)
      .set({ deliverAt: null })
      .where(and(eq(pushes.membershipId, key.membershipId), eq(pushes.id, key.id)));
  }
  if (claimed.length >= BATCH_SIZE) await deliverPushes(services);
}
