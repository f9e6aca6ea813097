import type { RotaNews } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { isSwitchedOn } from "../../ledger/pushQueue";
import type { RotaHolder } from "./rotaRepository";

export type MemberNews = { member: RotaHolder; news: RotaNews };

/** Queues "Your shifts changed" for the active members who want it, and gives the pushes' keys. */
export async function queueRotaPushes(tx: Queryable, told: MemberNews[], now: Instant) {
  const facts = told.map(({ member, news }) => ({ id: member.id, news }));
  const queued = tx.$with("queued", {}).as(sql`
    insert into pushes (member_id, kind, rota_news, created_at, deliver_at)
    select memberships.id, 'shiftChanged', told.news, ${now}::timestamptz, ${now}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(facts)}::jsonb) as told(id uuid, news jsonb)
    join memberships on memberships.id = told.id
    join users on users.id = memberships.user_id
    where memberships.active and ${isSwitchedOn(sql`'shiftChanged'`)}
    returning member_id, id`);
  return tx
    .with(queued)
    .select({ member_id: sql<string>`member_id`, id: sql<string>`id::text` })
    .from(sql`queued`);
}

/**
 * One action gives a person one push, so the new tasks that followed from a change of shifts move
 * into the push about the shifts. The members are locked, so their later pushes are this action's.
 */
export async function foldInLaterPushes(
  tx: Queryable,
  rotaPushes: Awaited<ReturnType<typeof queueRotaPushes>>,
) {
  await tx.execute(sql`
    with later as (
      delete from pushes
      using jsonb_to_recordset(${JSON.stringify(rotaPushes)}::jsonb) as own(member_id uuid, id bigint)
      where pushes.member_id = own.member_id and pushes.id > own.id
      returning own.member_id, own.id, pushes.task_ids
    ), folded as (
      select member_id, id, array_agg(task_id) as task_ids
      from later, unnest(task_ids) task_id group by member_id, id
    )
    update pushes set task_ids = folded.task_ids from folded
    where pushes.member_id = folded.member_id and pushes.id = folded.id`);
}
