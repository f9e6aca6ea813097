import type { Task, TaskId, UserId } from "@shiftpoints/contract";
import { dateAt, isItsDayOver, presentAt } from "@shiftpoints/rules";

import { within } from "../infra/database/database";
import { changeTasks } from "../ledger/changeTasks";
import { decideEdit, decideExcuse } from "../ledger/decideManagerChanges";
import { type Ledger, scopeOfEdits, type TaskChange } from "../ledger/ledger";
import { existingTask } from "../ledger/managerChecks";
import { readCatalog, readOpenTasks } from "../ledger/taskRepository";
import { invalidField } from "../lib/apiError";
import type { Author } from "../lib/caller";
import type { Services } from "../lib/services";
import { alignRoutinesOf, type Planning } from "./alignRoutines";

type Store = Pick<Services, "database" | "clock">;

const REASON = "No longer in the company";

/**
 * Excuses a task, so that it does not turn missed. Its flag stays, since no manager has settled it.
 * A past day's reopened task is left alone, since excusing it would change that day's figures.
 */
function decideRelease(ledger: Ledger, id: TaskId): TaskChange[] {
  const before = existingTask(ledger, id);
  if (isItsDayOver(before, ledger.present)) return [];
  return decideExcuse(ledger, id, { reason: REASON }).map((change) => ({
    ...change,
    task: change.task && { ...change.task, flag: before.flag },
  }));
}

async function excuseAll(store: Store, author: Author, tasks: Task[]) {
  const taskIds = tasks.map(({ id }) => id);
  await changeTasks(store, author, { taskIds }, (ledger) =>
    taskIds.flatMap((id) => decideRelease(ledger, id)),
  );
}

async function handOnAll(store: Store, author: Author, tasks: Task[], assigneeId: UserId) {
  if (tasks.length === 0) return;
  const edits = tasks.map(({ id }) => ({ id, assigneeId }));
  const scope = scopeOfEdits(edits, dateAt(store.clock(), author.zone));
  const catalog = await readCatalog(store.database.db, author);
  await changeTasks(store, author, scope, (ledger) => {
    if (!ledger.members.get(assigneeId)?.active) {
      throw invalidField("handOnTo", "Choose someone who stays in the company");
    }
    return tasks.flatMap(({ id }) => decideEdit(ledger, catalog, id, { assigneeId }));
  });
}

/** Passes on a departed member's routines, and hands on or excuses the other tasks. */
export async function releaseWork(planning: Planning, userId: UserId, handOnTo?: UserId) {
  const { tx, clock, author } = planning;
  await alignRoutinesOf(planning, [userId]);
  const { companyId, zone } = author;
  const open = await readOpenTasks(tx, { companyId, userId }, presentAt(clock(), zone));
  const store = { clock, database: within(tx) };
  await (handOnTo ? handOnAll(store, author, open, handOnTo) : excuseAll(store, author, open));
}
