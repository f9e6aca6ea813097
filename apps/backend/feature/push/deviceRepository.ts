import { type DeviceRequest, LIMITS } from "@shiftpoints/contract";
import { devices } from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";

/**
 * Takes the installation over from whoever had it. After a new sign-in it starts behind the pushes
 * that the user's phones have already collected. Past the user's limit, the oldest registration ends.
 */
export async function saveDevice(
  db: Queryable,
  tokenHash: string,
  { installationId, platform, pushHandle }: DeviceRequest,
  now: number,
) {
  const updatedAt = toInstant(now);
  const pushesAfter = sql`
    case when devices.token_hash = excluded.token_hash
      then devices.pushes_after else excluded.pushes_after end`;
  await db
    .insert(devices)
    // From the token's row, so that a sign-out at the same moment is no error.
    .select(sql`
      select ${installationId}, hash, ${platform}, ${pushHandle}, ${updatedAt}, last_collected_push
      from tokens join users on users.id = tokens.user_id
      where hash = ${tokenHash} for key share of tokens`)
    .onConflictDoUpdate({
      target: devices.installationId,
      set: { tokenHash, platform, pushHandle, updatedAt, pushesAfter },
    });
  await db.execute(sql`
    delete from devices where installation_id in (
      select installation_id from devices join tokens on tokens.hash = devices.token_hash
      where user_id = (select user_id from tokens where hash = ${tokenHash})
        and installation_id <> ${installationId}
      order by updated_at desc offset ${LIMITS.devicesPerUser - 1})`);
}
