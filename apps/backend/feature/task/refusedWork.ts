import type { TaskId, UserId } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import { ApiError } from "../../lib/apiError";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { changeTasks } from "./changeTasks";
import { readTaskWithPast } from "./claimRepository";
import { decideClaim, decideDisowning } from "./decideClaims";
import { type ActionId, claimOf } from "./storedFlags";
import { tellManagersOfFlag } from "./tellManagers";
import { lostTenureAt } from "./tenures";

/** What someone said about her work on a task, which may have left her before the word arrived. */
type Tap = {
  userId: UserId;
  /** As the request's path has it. */
  taskId: string;
  actionId: ActionId;
  note: string | null;
  says: "completed" | "did_it" | "mistake";
  /** Not given for a tap that was made just now. */
  at: string | null | undefined;
};

/** Gives whether her claim now stands. */
async function keepClaim(services: Services, taskId: TaskId, tap: Tap): Promise<boolean> {
  const { userId, note, actionId } = tap;
  if (!tap.at || Date.parse(tap.at) > services.clock()) return false;
  const past = await readTaskWithPast(services.database.db, taskId, userId);
  if (!past) return false;

  const { events, isMember, zone } = past;
  const at = toInstant(Date.parse(tap.at));
  const tenure = lostTenureAt(past.task, events, { userId, isMember, at }, zone);
  if (!tenure) return false;

  const author = { companyId: past.task.companyId, userId, zone };
  const change = await changeTasks(services, author, { taskIds: [taskId] }, (ledger) => {
    const task = ledger.tasks.get(taskId);
    const now = toInstant(ledger.present.now);
    const times = tap.says === "completed" ? { at: now, completedAt: at } : { at };
    return task ? decideClaim(task, { userId, note, tenure, ...times }, actionId) : [];
  });
  await tellManagersOfFlag(services.database, { taskId, userId }, change);
  const task = change.after.tasks.get(taskId);
  return Boolean(task && claimOf(task, userId));
}

async function dropClaim(services: Services, taskId: TaskId, { userId, actionId }: Tap) {
  const past = await readTaskWithPast(services.database.db, taskId, userId);
  if (!past?.task.claims) return;
  const author = { companyId: past.task.companyId, userId, zone: past.zone };
  await changeTasks(services, author, { taskIds: [taskId] }, (ledger) => {
    const task = ledger.tasks.get(taskId);
    return task ? decideDisowning(task, userId, actionId) : [];
  });
}

/**
 * Throws a tap's error again. Work that was done before the task left her is first put before the
 * managers, and the refusal then says so.
 */
export async function keepAndRefuse(services: Services, tap: Tap, error: unknown): Promise<never> {
  if (!(error instanceof ApiError) || !isId(tap.taskId)) throw error;
  const taskId = recordId(tap.taskId, "Task");
  if (tap.says === "mistake") await dropClaim(services, taskId, tap);
  else if (await keepClaim(services, taskId, tap)) {
    // Any task that the refusal holds is from before the flag, which the next read brings.
    error.details.flagged = true;
  }
  throw error;
}
