import { wasCredited } from "@shiftpoints/pending-actions";

import { ownDaysOf, weeksOf } from "../weeks/knownWeeks";
import { daysOf, weekResource } from "../weeks/week";
import type { Workspace } from "./workspace";

/**
 * Gives a function that removes the cards of refused work which a manager has credited. The day
 * is stored first, or a restart could show the work as undone with no card to say why.
 */
export function createCreditedCardRemover({ account: { queue }, weeks, own, isOpen }: Workspace) {
  const leavingIds = new Set<string>();

  return async function removeCreditedCards() {
    const refused = queue.list().filter(({ id, refusal }) => refusal && !leavingIds.has(id));
    if (refused.length === 0) return;
    const days = ownDaysOf(weeks.getState());
    const credited = refused.filter((action) => wasCredited(action, days));
    const theirWeeks = weeksOf(weeks.getState()).filter((week) =>
      daysOf(week).some((day) => credited.some(({ date }) => date === day.date)),
    );

    for (const { id } of credited) leavingIds.add(id);
    try {
      for (const { start } of theirWeeks) await own.save(weekResource(start).key);
      // A closed workspace has stored nothing.
      if (!isOpen()) return;
      for (const { id } of credited) await queue.remove(id);
    } catch {
      // The cards stay until the next call.
    } finally {
      for (const { id } of credited) leavingIds.delete(id);
    }
  };
}
