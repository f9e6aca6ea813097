import type { DeviceRequest } from "@shiftpoints/contract";
import { pushes } from "@shiftpoints/infra/schema";
import { MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { and, eq, sql } from "drizzle-orm";

import type { Session } from "../../infra/database/database";
import { describeError } from "../../lib/describeError";
import type { Services } from "../../lib/services";
import { jsonRows } from "../../lib/sqlJson";
import { oldestLiveUse } from "../account/tokenRepository";
import { isFresh, oldestFreshPush, pushFields } from "./pushRepository";

const BATCH_SIZE = 50;
const RETRY_AFTER_MS = 5 * MINUTE_MS;

/** Moving their next try ahead keeps other processes off them, and retries them after a crash. */
const claimDuePushes = (db: Session, now: number) =>
  db
    .update(pushes)
    .set({ deliverAt: toInstant(now + RETRY_AFTER_MS) })
    .where(sql`(member_id, id) in (
      select member_id, id from pushes
      where deliver_at <= ${toInstant(now)} and ${isFresh(oldestFreshPush(now))}
      order by id limit ${BATCH_SIZE} for update skip locked)`)
    .returning({
      memberId: pushes.memberId,
      push: pushFields,
      devices: jsonRows<DeviceRequest>(sql`
        select installation_id as "installationId", platform, push_handle as "pushHandle"
        from memberships m
        join tokens on tokens.user_id = m.user_id and tokens.used_at > ${oldestLiveUse(now)}
        join devices on devices.token_hash = tokens.hash
        where m.id = pushes.member_id and m.active`),
    });

/** Hands every waiting push to the delivery, if one is plugged in. */
export async function deliverPushes(services: Services): Promise<void> {
  const { database, clock, logger, pushDelivery } = services;
  if (!pushDelivery) return;

  const claimed = await claimDuePushes(database.db, clock());
  claimed.sort((a, b) => Number(a.push.id) - Number(b.push.id));
  for (const { memberId, push, devices } of claimed) {
    try {
      if (devices.length > 0) await pushDelivery.deliver(push, devices);
    } catch (error) {
      logger.warn({ pushId: push.id, error: describeError(error) }, "A push was not delivered");
      continue;
    }
    await database.db
      .update(pushes)
      .set({ deliverAt: null })
      .where(and(eq(pushes.memberId, memberId), eq(pushes.id, Number(push.id))));
  }
  if (claimed.length >= BATCH_SIZE) await deliverPushes(services);
}
