import type { CompanyId } from "@shiftpoints/contract";
import { memberships, tasks } from "@shiftpoints/infra/schema";
import { addDays, earlierOf, LATE_ARRIVAL_DAYS, type Present, toInstant } from "@shiftpoints/rules";
import { and, eq, gte, isNull, lte, sql } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { presentChance } from "./presentChance";

/**
 * A new time zone can put a deadline before work that was done in time and still waits on a phone.
 * So each unfinished task remembers the time that it has had under the old zone, `present.zone`.
 * No figure changes. The company's members must be locked.
 */
export async function keepChancesOfOldZone(tx: Queryable, companyId: CompanyId, present: Present) {
  const unfinished = await tx
    .select({ task: tasks, assigneeId: memberships.userId })
    .from(tasks)
    .innerJoin(memberships, eq(memberships.id, tasks.membershipId))
    .where(
      and(
        eq(memberships.companyId, companyId),
        isNull(tasks.completedAt),
        lte(tasks.date, present.today),
        gte(tasks.dueThrough, addDays(present.today, -LATE_ARRIVAL_DAYS - 1)),
      ),
    );

  const held = unfinished.map(({ task, assigneeId }) => {
    const chance = presentChance({ ...task, assigneeId }, present.zone);
    chance.until = earlierOf(chance.until, toInstant(present.now));
    return { id: task.id, chances: [...(task.chances ?? []), chance] };
  });
  await tx.execute(sql`
    update tasks set chances = held.chances
    from jsonb_to_recordset(${JSON.stringify(held)}::jsonb) as held(id uuid, chances jsonb)
    where held.id = tasks.id`);
}
