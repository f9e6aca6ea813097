// The scope in the single save: what a lead's decision is shown, and what it may not do.
import type { UserId } from "@shiftpoints/contract";
import { type GroupedWork, isOwnWork, overseesPerson, overseesWork } from "@shiftpoints/rules";

import { idTaken, invalidField, notFound, ownWork } from "../lib/apiError";
import type { Scope } from "../lib/scope";
import { holderIn, type Ledger, type LedgerTask, type TaskChange } from "./ledger";
import { missesEndedBy } from "./missesLeftBehind";

type Placed = Pick<LedgerTask, "groupId" | "assigneeId" | "unassigned" | "claims">;

/** A task as the rules of the scope take it. */
export function workOf(ledger: Ledger, task: Placed): GroupedWork {
  const { groupId, assigneeId: userId } = task;
  const groupIds = holderIn(ledger, userId)?.groupIds ?? [];
  return {
    groupId,
    person: task.unassigned ? undefined : { userId, groupIds },
    claimantIds: task.claims?.map((claim) => claim.userId),
  };
}

/**
 * The ledger without the members and tasks that lie outside a scope. After a save it keeps the
 * tasks of the ledger from `before` it, so that she can be answered with what she changed.
 */
export function ledgerWithin(scope: Scope | null, whole: Ledger, before?: Ledger): Ledger {
  if (scope === null || scope.role === "manager") return whole;
  const lead: Ledger["lead"] = { scope, outsiders: new Map(), ownTaskIds: new Set() };
  const shown: Ledger = { ...whole, members: new Map(), tasks: new Map(), lead };

  for (const [userId, member] of whole.members) {
    if (overseesPerson(scope, member)) shown.members.set(userId, member);
    else lead.outsiders.set(userId, { id: member.id, active: member.active, groupIds: [] });
  }
  for (const [id, task] of whole.tasks) {
    const work = workOf(whole, task);
    if (overseesWork(scope, work) || before?.tasks.has(id)) shown.tasks.set(id, task);
    else if (work.person?.userId === scope.userId) lead.ownTaskIds.add(id);
  }
  return shown;
}

/** Who is given work by a change. A credit and an Undo only return it to whoever had it. */
function receiverOf({ task, event }: TaskChange, before?: LedgerTask): UserId | undefined {
  if (!task || task.unassigned || event.kind === "credited" || event.kind === "restored") return;
  const hadIt = before?.assigneeId === task.assigneeId && !before.unassigned;
  return hadIt ? undefined : task.assigneeId;
}

/** Refuses all of a lead's changes if one of them leaves her scope, or touches her own work. */
export function checkWithinScope(scope: Scope | null, whole: Ledger, changes: TaskChange[]) {
  if (scope === null || scope.role === "manager") return;
  const oversees = (task: LedgerTask) => overseesWork(scope, workOf(whole, task));

  for (const change of changes) {
    const before = whole.tasks.get(change.taskId);
    const after = change.task;
    // Her decision was not shown that task, so it has made a new one with the same id.
    if (before && !oversees(before)) throw idTaken();

    const touched = [before, after, ...missesEndedBy(whole, change)];
    if (touched.some((task) => task && isOwnWork(scope, workOf(whole, task)))) throw ownWork();

    const receiverId = receiverOf(change, before);
    const receiver = receiverId && whole.members.get(receiverId);
    if (receiver && !overseesPerson(scope, receiver)) throw notFound("Member", "assigneeId");
    // Reopening her person's shared task returns it to its list, which may be no group's.
    const leavesScope = after && !oversees(after) && change.event.kind !== "reopened";
    if (leavesScope) throw invalidField("groupId", "refusal.needsOwnGroup");
  }
}
