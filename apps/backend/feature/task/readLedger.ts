import type { CompanyId, MembershipId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import { presentAt } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import { rotaAround } from "../../lib/rotaSql";
import type { Ledger, LedgerScope } from "./ledger";
import { storedTasks } from "./taskView";

type Bounds = Required<LedgerScope> & { companyId: CompanyId };

const selectMembersDays = prepared("selectMembersDays", (db, slot: Slot<Bounds>) => {
  const ofNamedTasks = (column: string) =>
    sql`select ${sql.raw(column)} from tasks where id = any(${slot("taskIds")}::uuid[])`;
  const dates = sql`array(${ofNamedTasks("date")}) || ${slot("dates")}::date[]`;
  return db
    .select({
      id: memberships.id,
      userId: memberships.userId,
      active: memberships.active,
      revision: memberships.revision,
      rota: rotaAround(dates),
      typeTotals: memberships.typeTotals,
      tasks: storedTasks<{ membershipId: MembershipId; appliedActionIds: string[] }>(
        sql`t.date = any(${dates})`,
        { membershipId: sql`t.member_id`, appliedActionIds: sql`t.applied_action_ids` },
      ),
    })
    .from(memberships)
    .where(sql`
      company_id = ${slot("companyId")} and id = any(array(
        ${ofNamedTasks("member_id")}
        union all
        select id from memberships
        where user_id = any(${slot("userIds")}::uuid[]) and company_id = ${slot("companyId")}))`);
});

/** One statement, so each member's revision is that of the tasks. Other companies' are left out. */
export async function readLedger(
  db: Queryable,
  { companyId, zone }: { companyId: CompanyId; zone: string },
  { taskIds, userIds = [], dates = [] }: LedgerScope,
  clock: () => number,
): Promise<Ledger> {
  const found = await selectMembersDays(db, { companyId, taskIds, userIds, dates });

  const members: Ledger["members"] = new Map();
  const tasks: Ledger["tasks"] = new Map();
  for (const { tasks: held, ...member } of found) {
    members.set(member.userId, member);
    for (const task of held) tasks.set(task.id, task);
  }
  return {
    members,
    tasks,
    dates: new Set([...dates, ...taskIds.flatMap((id) => tasks.get(id)?.date ?? [])]),
    // After the read, so that stored times follow the order of the changes.
    present: presentAt(clock(), zone),
  };
}
