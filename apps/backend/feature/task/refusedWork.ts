import type { TaskId, UserId } from "@shiftpoints/contract";
import { type Instant, toInstant, zoneAt } from "@shiftpoints/rules";

import { changeTasks } from "../../ledger/changeTasks";
import type { LedgerTask, TaskChange } from "../../ledger/ledger";
import { listOf, readListPlaces } from "../../ledger/listPlaces";
import { readTaskPast, type TaskPast } from "../../ledger/taskPast";
import { ApiError } from "../../lib/apiError";
import { notOverseeing } from "../../lib/caller";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { keepStrayReadings } from "../problem/strayReadings";
import { keepFinding } from "../problem/tapFindings";
import { type ActionId, claimOf, decideClaim, decideDisowning } from "./decideFlags";
import { proofOfTap, type SentProof } from "./proofOfTap";
import { lostTenureAt } from "./tenures";

/** What someone said about her work on a task, which may have left her before the word arrived. */
type Tap = SentProof & {
  userId: UserId;
  /** As the request's path has it. */
  taskId: string;
  actionId?: ActionId;
  note: string | null;
  says: "completed" | "did_it" | "mistake" | "broken";
  /** Not given for a tap that was made just now. */
  at: string | null | undefined;
};

function changeClaims(
  services: Services,
  { task: { id, companyId }, zones }: TaskPast,
  userId: UserId,
  decide: (task: LedgerTask, now: Instant) => TaskChange[],
) {
  const author = notOverseeing({ companyId, userId, zone: zones.timeZone });
  return changeTasks(services, author, { taskIds: [id] }, (ledger) => {
    const task = ledger.tasks.get(id);
    return task ? decide(task, toInstant(ledger.present.now)) : [];
  });
}

/**
 * Whether work on a list would be lost without a claim. It is not where she can tick the task
 * again, or came second.
 */
function isLostFromList({ task, events, isMember }: TaskPast, tap: Tap, { details }: ApiError) {
  if (!events.some((event) => event.details.shared)) return false;
  if (!isMember || !task.shared || task.unassigned === "withdrawn") return true;
  return !task.completedAt && (tap.says === "did_it" || details.reason === "too_late");
}

/** Gives whether her claim now stands. */
async function keepClaim(
  services: Services,
  taskId: TaskId,
  tap: Tap,
  refusal: ApiError,
): Promise<boolean> {
  const { userId, note, actionId } = tap;
  if (!tap.at || Date.parse(tap.at) > services.clock()) return false;
  const past = await readTaskPast(services.database.db, taskId, userId);
  if (!past) return false;

  const { events, isMember, zones } = past;
  const at = toInstant(Date.parse(tap.at));
  const places = isLostFromList(past, tap, refusal)
    ? await readListPlaces(services.database.db, userId, listOf(past))
    : [];
  const tenure = lostTenureAt(
    past.task,
    events,
    { userId, isMember, at, places },
    zoneAt(at, zones),
  );
  if (!tenure) return false;

  const proof = proofOfTap(past, tap, at);
  const { after } = await changeClaims(services, past, userId, (task, now) => {
    const times = tap.says === "completed" ? { at: now, completedAt: at } : { at };
    return decideClaim(task, { userId, note, tenure, ...times, ...proof }, actionId);
  });
  const task = after.tasks.get(taskId);
  return Boolean(task && claimOf(task, userId));
}

async function dropClaim(services: Services, taskId: TaskId, { userId, actionId }: Tap) {
  const past = await readTaskPast(services.database.db, taskId, userId);
  if (!past) return;
  await changeClaims(services, past, userId, (task) => decideDisowning(task, userId, actionId));
}

/**
 * Throws a tap's error again. Work that was done before the task left her is first put before the
 * managers, as is what she found wrong there, and the refusal then says so.
 */
export async function keepAndRefuse(services: Services, tap: Tap, error: unknown): Promise<never> {
  if (!(error instanceof ApiError) || !isId(tap.taskId)) throw error;
  const taskId = recordId(tap.taskId, "Task");
  if (tap.says === "mistake") await dropClaim(services, taskId, tap);
  else if (tap.says !== "broken" && (await keepClaim(services, taskId, tap, error))) {
    error.details.flagged = true;
  }
  // She is about to answer that task's present steps again, with what they lacked.
  const unproven = error.code === "proof_missing" && error.details.task;
  error.details.problemId = await (unproven
    ? keepStrayReadings(services, unproven, tap)
    : keepFinding(services, taskId, tap));
  throw error;
}
