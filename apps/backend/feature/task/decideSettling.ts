import type {
  SettleAction,
  Settled,
  SettleRequest,
  TaskEvent,
  TaskId,
  TaskToSettle,
} from "@shiftpoints/contract";

import { decideLeftExcused } from "../../ledger/decideDeparture";
import { decideExcuse, decideReopening } from "../../ledger/decideWhatCounts";
import { findFlag } from "../../ledger/flagView";
import type { Ledger, TaskChange } from "../../ledger/ledger";
import { checkSeen, existingTask, shownStatus } from "../../ledger/managerChecks";
import { ApiError } from "../../lib/apiError";
import { type Checker, decideCheck } from "./decideCheck";
import { decideCredit } from "./decideCredit";
import { decideFlagDismissal } from "./decideFlags";

type Asked = Omit<TaskToSettle, "id"> & Pick<SettleRequest, "reason">;

/** Dismisses a task's flag, or else takes its miss or its departure off the board. No figure changes. */
function decideDismissal(ledger: Ledger, taskId: TaskId, asked: Asked): TaskChange[] {
  const task = existingTask(ledger, taskId);
  const isOnBoard = task.excuse?.departure || shownStatus(task, ledger.present) === "missed";
  if (asked.flag || task.flag || task.claims || !isOnBoard) {
    return decideFlagDismissal(ledger, taskId, asked);
  }
  checkSeen(task, asked, ledger.present);
  if (task.excuse) return decideLeftExcused(task);
  return [{ taskId, task, event: { kind: "miss_dismissed" } }];
}

type Decide = (ledger: Ledger, taskId: TaskId, asked: Asked, checker: Checker) => TaskChange[];

const checking =
  (passed: boolean): Decide =>
  (ledger, taskId, { reason, ...seen }, checker) =>
    decideCheck(ledger, taskId, { passed, note: reason || null, ...seen }, checker);

const DECIDE: Record<SettleAction, Decide> = {
  excuse: decideExcuse,
  reopen: decideReopening,
  dismiss: decideDismissal,
  credit: decideCredit,
  pass: checking(true),
  sendBack: checking(false),
};

/** Does one thing to several tasks. One that would be refused on its own is skipped. */
export function decideSettling(
  ledger: Ledger,
  { action, reason, tasks }: SettleRequest,
  checker: Checker,
) {
  const changes: TaskChange[] = [];
  const outcome: Settled = { settled: [], skipped: [] };

  for (const [id, seen] of new Map(tasks.map(({ id, ...seen }) => [id, seen]))) {
    try {
      changes.push(...DECIDE[action](ledger, id, { reason, ...seen }, checker));
      outcome.settled.push(id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      outcome.skipped.push(id);
    }
  }
  return { changes, outcome };
}

/** Whether a task's latest change did just what is asked, as when an answer was lost. */
export function isAlreadyDone(
  { tasks, present }: Ledger,
  { id, flag, action, reason }: TaskToSettle & Omit<SettleRequest, "tasks">,
  latest: TaskEvent,
): boolean {
  const task = tasks.get(id);
  if (!task) return false;
  const hasSameReason = latest.note === (reason || null);
  switch (action) {
    case "excuse":
      return latest.kind === "excused" && hasSameReason;
    case "reopen":
      return (
        latest.kind === "reopened" && hasSameReason && shownStatus(task, present) === "assigned"
      );
    case "credit":
      return latest.kind === "credited" && (!flag || flag.userId === task.assigneeId);
    case "dismiss":
      if (latest.kind === "miss_dismissed") return !flag;
      if (!flag && shownStatus(task, present) === "missed") return false;
      return latest.kind === "flag_dismissed" && !findFlag(task, flag);
    // A task keeps its check, so a repeated one was never skipped.
    case "pass":
    case "sendBack":
      return false;
  }
}
