import type { TaskId, UserId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import { sql } from "drizzle-orm";

import type { Ledger } from "../../ledger/ledger";
import { queuePushes } from "../../ledger/pushQueue";
import type { Services } from "../../lib/services";

/**
 * Gives the company's other managers a push, if this user has just flagged this task. It follows the
 * save, which holds no lock on them: a crash in between loses the push, and never the flag.
 */
export async function tellManagersOfFlag(
  database: Services["database"],
  { taskId, userId }: { taskId: TaskId; userId: UserId },
  { before, after }: { before: Ledger; after: Ledger },
) {
  const task = after.tasks.get(taskId);
  if (!task || task.updatedAt === before.tasks.get(taskId)?.updatedAt) return;

  await database.transaction(async (tx) => {
    const managers = await tx
      .select({ membershipId: memberships.id })
      .from(memberships)
      .where(sql`
        company_id = ${task.companyId} and active and role = 'manager' and user_id <> ${userId}`)
      .orderBy(memberships.id)
      .for("no key update");
    const facts = managers.map((manager) => ({ ...manager, kind: "flagged" as const, taskId }));
    await queuePushes(tx, facts, task.updatedAt);
  });
}
