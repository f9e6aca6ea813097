import type { Completed, CompleteRequest, Task, TaskId } from "@shiftpoints/contract";
import { dateAt, judgeCompletion, toInstant } from "@shiftpoints/rules";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { ApiError } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import { isId, recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { lockMembers } from "../team/memberRepository";
import { settleDay } from "./ledger";
import { saveCompletion, selectDayOfTask } from "./ledgerRepository";
import { toDay, toTasks } from "./taskView";

const taskChanged = () => new ApiError(409, "task_changed", "Task changed by your manager.");

const REFUSALS = {
  reopened: taskChanged,
  rewritten: taskChanged,
  too_late: () => new ApiError(422, "task_missed", "This work arrived too late to count."),
  task_not_due: () => new ApiError(422, "task_not_due", "This task is not due yet."),
  task_missed: () =>
    new ApiError(422, "task_missed", "This task was missed. Your manager can reopen it."),
};

export function createCompletionUsecase({ database, clock }: Services) {
  /** Null if another change to this member's tasks came between reading the day and saving it. */
  async function attempt(
    db: Queryable,
    { memberId, zone }: ActiveMember,
    taskId: TaskId,
    request: CompleteRequest,
  ): Promise<Completed | null> {
    const actionId = request.actionId ?? null;
    const [stored] = await selectDayOfTask(db, { memberId, taskId, actionId });
    if (!stored) throw taskChanged();

    const now = clock();
    const today = dateAt(now, zone);
    const { revision, shifts, typeTotals, wasApplied } = stored;
    const before = toTasks(stored.records, { now, zone, today });
    const task = onlyRow(before.filter(({ id }) => id === taskId));
    const { date, points } = task;

    const claimedAt = request.completedAt ? Date.parse(request.completedAt) : now;
    const verdict = judgeCompletion(task, { claimedAt, wasApplied, seen: request.seen }, now, zone);
    if (verdict.outcome === "already_completed") {
      return { task, day: toDay({ revision, shifts, tasks: before }, date, today) };
    }
    if (verdict.outcome !== "completed") throw REFUSALS[verdict.outcome]();

    const { note } = request;
    const { completedAt } = verdict;
    const receivedAt = toInstant(now);
    const done: Task = {
      ...task,
      status: "completed",
      note,
      completedAt,
      receivedAt,
      updatedAt: receivedAt,
    };
    const tasks = before.map((other) => (other === task ? done : other));
    const settled = settleDay({ memberId, revision, typeTotals, date, tasks: before }, tasks);

    const completion = { taskId, points, note, actionId, completedAt, receivedAt };
    const [saved] = await saveCompletion(db, Object.assign(completion, settled));
    if (!saved) return null;
    return { task: done, day: toDay({ revision: saved.revision, shifts, tasks }, date, today) };
  }

  return async function complete(caller: ActiveMember, id: string, request: CompleteRequest) {
    if (!isId(id)) throw taskChanged();
    const taskId = recordId(id, "Task");

    // Nearly always there is no race, and two statements do. A loser waits its turn for the lock.
    const completed =
      (await attempt(database.db, caller, taskId, request)) ??
      (await database.transaction(async (tx) => {
        await lockMembers(tx, caller.companyId, [caller.userId]);
        return attempt(tx, caller, taskId, request);
      }));
    if (!completed) throw new Error("A member's revision moved while their row was locked");
    return completed;
  };
}
