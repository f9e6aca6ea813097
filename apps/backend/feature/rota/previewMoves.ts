import type { MembershipId, WorkMove } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { jsonRows } from "../../lib/sqlJson";
import { countedTasks } from "../../lib/taskSql";

type HeldTask = { id: string; member_id: MembershipId; routine_id: string; date: LocalDate };

async function readRows<Row>(tx: Queryable, select: Parameters<typeof jsonRows>[0]) {
  return onlyRow(await tx.select({ rows: jsonRows<Row>(select) }).from(sql`(select 1) one`)).rows;
}

/**
 * Says which routine tasks a change would take from some members, and who would get them. It makes
 * the change and takes it back, so that a preview cannot differ from the real thing.
 */
export async function previewMoves(
  tx: Queryable,
  { memberIds, from }: { memberIds: MembershipId[]; from: LocalDate },
  change: () => Promise<void>,
): Promise<WorkMove[]> {
  const held = await readRows<HeldTask>(
    tx,
    sql`
    select id, member_id, routine_id, date from ${countedTasks}
    where member_id = any(${sql.param(memberIds)}::uuid[]) and date >= ${from}::date
      and routine_id is not null and completed_at is null`,
  );

  await tx.execute(sql`savepoint preview`);
  await change();
  const moves = await readRows<WorkMove>(
    tx,
    sql`
    select routines.id as "routineId", routines.name as "routineName", count(*) as count,
      min(was.date) as "from", max(was.date) as "to",
      case when users.id is not null
        then json_build_object('userId', users.id, 'displayName', users.display_name) end as taker
    from jsonb_to_recordset(${JSON.stringify(held)}::jsonb)
      as was(id uuid, member_id uuid, routine_id uuid, date date)
    join routines on routines.id = was.routine_id
    left join lateral (select member_id from ${countedTasks} where id = was.id) holder on true
    left join memberships on memberships.id = holder.member_id
    left join users on users.id = memberships.user_id
    where holder.member_id is distinct from was.member_id
    group by routines.id, users.id
    order by routines.name, routines.id, min(was.date), users.id`,
  );
  await tx.execute(sql`rollback to savepoint preview`);
  return moves;
}
