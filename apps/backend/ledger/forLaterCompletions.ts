// What an edit or a reopening leaves on a task, to judge a completion that arrives after it.

import type { HeldChance } from "@shiftpoints/infra/schema";
import { dueAtOf, laterOf, type Present } from "@shiftpoints/rules";
import { union } from "es-toolkit/array";

import type { Ledger, LedgerTask } from "./ledger";
import type { StoredTask } from "./taskView";

type Timed = Pick<
  StoredTask,
  "assigneeId" | "date" | "dueThrough" | "overnight" | "givenAt" | "reopenedAt"
>;

/** The time in which the assignee can complete a task, as it now stands. */
function presentChance(task: Timed, zone: string): HeldChance {
  const { assigneeId, date, givenAt, reopenedAt } = task;
  const from = laterOf(givenAt, reopenedAt ?? givenAt);
  return { assigneeId, date, from, until: dueAtOf(task, zone) };
}

/** Remembers the time that the assignee has had so far: work done in it may still be on its way. */
export function withPresentChance(task: LedgerTask, { zone }: Present): HeldChance[] {
  const chance = presentChance(task, zone);
  const { assigneeId, date, until } = chance;
  const chances = task.chances ?? [];
  const isKnown = chances.some(
    (held) => held.assigneeId === assigneeId && held.date === date && held.until >= until,
  );
  return isKnown ? chances : [...chances, chance];
}

/**
 * A lead who edits or reopens a shared task could otherwise make points for herself. Any routine's
 * task may have been on a list, and a tick from that time can still be credited.
 */
export const unpaidAfterChange = ({ lead }: Ledger, { routineId, unpaidIds }: LedgerTask) =>
  lead && routineId ? union(unpaidIds ?? [], [lead.scope.userId]) : unpaidIds;
