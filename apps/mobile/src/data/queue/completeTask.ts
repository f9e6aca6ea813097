import { type Day, noteField, type Task, type TaskId } from "@shiftpoints/contract";
import { type PendingAction, planCompletion, type Queue } from "@shiftpoints/pending-actions";

import type { Drafts } from "../cache/drafts";

/** The note that a task's field opens with: the draft, or else that of work which did not count. */
export function noteToOffer({ queue, drafts }: { queue: Queue; drafts: Drafts }, taskId: TaskId) {
  const unaccepted = queue
    .list()
    .filter((action) => action.taskId === taskId && (action.refusal || !action.correction));
  return drafts.read(taskId) ?? unaccepted.at(-1)?.note ?? "";
}

type CompleterParts = {
  queue: Queue;
  drafts: Drafts;
  ownDays: () => Day[];
  now: () => number;
  newId: () => string;
  zone: string;
};

export function createCompleter({ queue, drafts, ownDays, now, newId, zone }: CompleterParts) {
  /**
   * The one way to complete a task, online or not. `repeats` is a refused completion that this one
   * sends again. Resolves once the work is in storage. On any rejection the note stays as a draft.
   */
  return async function complete(seen: Task, typedNote: string, repeats?: PendingAction) {
    const note = noteField.parse(typedNote);
    // Read before waiting for storage, which may take until after the deadline.
    const tap = { id: newId(), seen, note, tappedAt: now(), zone, repeats };
    try {
      const action = await queue.add((held) =>
        planCompletion({ ...tap, day: ownDays().find(({ date }) => date === seen.date) }, held),
      );
      drafts.remove(seen.id);
      return action;
    } catch (error) {
      const isKept = noteToOffer({ queue, drafts }, seen.id) === typedNote;
      if (!isKept) await drafts.write(seen.id, typedNote, seen.title);
      throw error;
    }
  };
}
