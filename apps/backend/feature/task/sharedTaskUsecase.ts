import type { CompleteRequest, UserId } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { memberships, users } from "@shiftpoints/infra/schema";
import { type Instant, toInstant } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { changeTasks } from "../../ledger/changeTasks";
import { readListPlaces } from "../../ledger/listPlaces";
import { existingTask } from "../../ledger/managerChecks";
import { isMember } from "../../ledger/memberRepository";
import { readTaskPast } from "../../ledger/taskPast";
import { asListedFor, type StoredTask } from "../../ledger/taskView";
import { ApiError } from "../../lib/apiError";
import { type ActiveMember, notOverseeing } from "../../lib/caller";
import { memberName } from "../../lib/identitySql";
import type { Services } from "../../lib/services";
import { decideSharedCompletion } from "./decideSharedCompletion";
import { refusalOf } from "./employeeRefusals";
import { proofOfTap } from "./proofOfTap";

async function doneByOther(
  db: Queryable,
  { companyId }: ActiveMember,
  userId: UserId,
  completedAt: Instant,
) {
  const { userName } = await db
    .select({ userName: memberName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isMember(companyId, userId))
    .then(onlyRow);
  return new ApiError(409, "task_changed", phrase("refusal.doneByOther", { name: userName }), {
    reason: "done_by_other",
    doneBy: { userId, userName, completedAt },
  });
}

/** Gives the ledgers of a save that left the task completed by the caller, or refuses her. */
export async function completeSharedTask(
  services: Pick<Services, "database" | "clock">,
  caller: ActiveMember,
  { task, zoneThen }: { task: StoredTask; zoneThen?: string },
  request: CompleteRequest,
) {
  const { db } = services.database;
  const { userId } = caller;
  const taskId = task.id;
  const places = await readListPlaces(db, userId, task);
  const past = request.results?.length ? await readTaskPast(db, taskId, userId) : null;
  const proofAsSeen = past ? proofOfTap(past, request, toInstant(services.clock())) : undefined;

  const extent = { taskIds: [taskId], days: [{ taskId, assigneeId: userId }] };
  const saved = await changeTasks(services, notOverseeing(caller), extent, (ledger) =>
    decideSharedCompletion(ledger, { taskId, userId, zoneThen, places, proofAsSeen }, request),
  );

  const { present } = saved.after;
  const stored = existingTask(saved.after, taskId);
  if (stored.unassigned) {
    throw refusalOf("reopened", asListedFor(userId, stored), present);
  }
  if (stored.completedAt && stored.assigneeId !== userId) {
    throw await doneByOther(db, caller, stored.assigneeId, stored.completedAt);
  }
  return saved;
}
