import type { Company } from "@shiftpoints/contract";
import { memberships, tasks } from "@shiftpoints/infra/schema";
import {
  addDays,
  dateAt,
  deadlineKeptIn,
  LATE_ARRIVAL_DAYS,
  laterOf,
  type Present,
} from "@shiftpoints/rules";
import { and, eq, gte, isNull, lte, sql } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";

/**
 * Runs as a company leaves `present.zone`, so that the new zone neither ends open work nor revives
 * a miss. Recent misses keep their deadline too, for work that still waits on a phone. No figure
 * changes. The company's members must be locked.
 */
export async function keepDeadlinesOfOldZone(tx: Queryable, company: Company, present: Present) {
  const { id, dueThrough, overnight, keptDeadline } = tasks;
  const unfinished = await tx
    .select({ id, dueThrough, overnight, keptDeadline })
    .from(tasks)
    .innerJoin(memberships, eq(memberships.id, tasks.membershipId))
    .where(
      and(
        eq(memberships.companyId, company.id),
        isNull(tasks.completedAt),
        lte(tasks.date, laterOf(present.today, dateAt(present.now, company.timeZone))),
        gte(tasks.dueThrough, addDays(present.today, -LATE_ARRIVAL_DAYS - 1)),
      ),
    );

  const kept = unfinished.map((task) => ({
    id: task.id,
    deadline: deadlineKeptIn(company.timeZone, task, present),
  }));
  await tx.execute(sql`
    update tasks set kept_deadline = kept.deadline
    from jsonb_to_recordset(${JSON.stringify(kept)}::jsonb) as kept(id uuid, deadline timestamptz)
    where kept.id = tasks.id`);
}
