import type { SeenByManager, TaskId } from "@shiftpoints/contract";
import type { EventDetails } from "@shiftpoints/infra/schema";
import {
  type Instant,
  isItsDayOver,
  isPastDeadline,
  overseesWork,
  presentAt,
} from "@shiftpoints/rules";
import { omit } from "es-toolkit/object";

import { editsBetween } from "../../ledger/decideEdit";
import { dayKey, type Ledger, type LedgerTask, type TaskChange } from "../../ledger/ledger";
import { workOf } from "../../ledger/ledgerScope";
import { existingTask, isAsSeen, isAssigneeGone } from "../../ledger/managerChecks";
import { NO_PROOF } from "../../ledger/proofView";
import { canBeMissed } from "../../ledger/taskView";

/** A task's names are looked up when it is read, so neither a history nor a save needs them. */
const NO_NAMES = {
  assignerName: "",
  typeName: "",
  typeColor: "",
  claimantNames: null,
  checkerName: null,
};
const NAMES = Object.keys(NO_NAMES) as (keyof typeof NO_NAMES)[];

/** What a task that was kept for Undo before an upgrade may lack. */
const LATER_FIELDS = { ...NO_PROOF, groupId: null };

/** Keeps the task as it was in the change's event, from where Undo takes it. */
export function undoable(ledger: Ledger, change: TaskChange): TaskChange {
  const before = omit(existingTask(ledger, change.taskId), NAMES);
  return { ...change, event: { ...change.event, details: { ...change.event.details, before } } };
}

/** A batch's change to one task, which is still the last thing in that task's history. */
export type BatchStep = SeenByManager & {
  id: TaskId;
  at: Instant;
  isDeletion: boolean;
  before: NonNullable<EventDetails["before"]>;
};

function undoStep(ledger: Ledger, step: BatchStep, miss: LedgerTask | undefined): TaskChange[] {
  const { present } = ledger;
  const then = presentAt(Date.parse(step.at), present.zone);
  const task: LedgerTask = { ...LATER_FIELDS, ...step.before, ...NO_NAMES };
  const current = ledger.tasks.get(step.id);

  // A lead's groups, or who is in them, may have changed since her batch.
  if (!current && !step.isDeletion) return [];
  if (ledger.lead && !overseesWork(ledger.lead.scope, workOf(ledger, task))) return [];

  const isStale = current ? !isAsSeen(current, step, present) : Boolean(step.seenUpdatedAt);
  // A deleted miss stays deleted, since its work may have been credited meanwhile.
  if (isStale || task.handedOnAs) return [];

  const counts = !task.excuse && canBeMissed(task);
  const makesAMiss = counts && isPastDeadline(task, present) && !isPastDeadline(task, then);
  const hidesAMiss = current && isItsDayOver(current, present);
  const isDue = counts && !task.shared && !isPastDeadline(task, present);
  if (makesAMiss || hidesAMiss || (isDue && isAssigneeGone(ledger, task))) return [];

  const changesHands = current && current.assigneeId !== task.assigneeId;
  const details = {
    edits: current && editsBetween(current, task),
    waitsAgain: task.unassigned ? true : undefined,
    shared: task.unassigned === "anyone" || undefined,
  };
  const restoring: TaskChange = {
    taskId: task.id,
    task,
    event: { kind: "restored", details },
    push: isDue && changesHands ? { kind: "newTask" } : undefined,
  };
  const leftAMiss = current && counts && isItsDayOver(task, then);
  if (!leftAMiss) return [restoring];
  // Excusing or deleting that miss was a change too.
  if (!miss || miss.excuse) return [];
  return [restoring, { taskId: miss.id, task: null, event: { kind: "deleted" } }];
}

/** Puts tasks back as they were, each in place of any miss that it left. Some may have to stay. */
export function decideUndo(ledger: Ledger, steps: BatchStep[]): TaskChange[] {
  const misses = new Map<string, LedgerTask>();
  for (const task of ledger.tasks.values()) {
    if (task.handedOnAs) misses.set(task.handedOnAs + dayKey(task), task);
  }
  return steps.flatMap((step) => undoStep(ledger, step, misses.get(step.id + dayKey(step.before))));
}
