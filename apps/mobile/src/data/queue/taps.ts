import {
  type Day,
  type FlagReason,
  noteField,
  type Task,
  type TaskId,
} from "@shiftpoints/contract";
import {
  type Completion,
  kindOf,
  type PendingAction,
  planCompletion,
  planFlag,
  type Queue,
  type Tap,
} from "@shiftpoints/pending-actions";

import type { Drafts } from "../cache/drafts";

/** The note that a task's field opens with: the draft, or else that of work which did not count. */
export function noteToOffer({ queue, drafts }: { queue: Queue; drafts: Drafts }, taskId: TaskId) {
  const unaccepted = queue
    .list()
    .filter((action) => action.taskId === taskId && kindOf(action).offersItsNote?.(action));
  return drafts.read(taskId) ?? unaccepted.at(-1)?.note ?? "";
}

type TapParts = {
  queue: Queue;
  drafts: Drafts;
  ownDays: () => Day[];
  now: () => number;
  newId: () => string;
  zone: string;
};

type Plan<Action> = (tap: Tap, held: readonly PendingAction[]) => Action;

/** The one way to complete or flag a task, online or not. Each resolves once it is in storage. */
export function createTaps({ queue, drafts, ownDays, now, newId, zone }: TapParts) {
  function store<Action extends PendingAction>(
    seen: Task,
    note: string | null,
    plan: Plan<Action>,
  ) {
    // Read before waiting for storage, which may take until after the deadline.
    const tap = { id: newId(), seen, note, tappedAt: now(), zone };
    return queue.add((held) =>
      plan({ ...tap, day: ownDays().find(({ date }) => date === seen.date) }, held),
    );
  }

  /** A note that no action carries stays as a draft. */
  async function storeWithNote<Action extends PendingAction>(
    seen: Task,
    typedNote: string,
    plan: Plan<Action>,
  ) {
    const note = noteField.parse(typedNote);
    const keepAsDraft = () => drafts.write(seen.id, typedNote, seen.title);
    try {
      const action = await store(seen, note, plan);
      // A tap in another tab may have been first, with a note of its own.
      if (note && note !== action.note) await keepAsDraft();
      else drafts.remove(seen.id);
      return action;
    } catch (error) {
      if (noteToOffer({ queue, drafts }, seen.id) !== typedNote) await keepAsDraft();
      throw error;
    }
  }

  return {
    /** `repeats` is a refused completion that this one sends again. */
    complete: (seen: Task, typedNote: string, repeats?: Completion) =>
      storeWithNote(seen, typedNote, (tap, held) => planCompletion({ ...tap, repeats }, held)),

    flag: (seen: Task, reason: FlagReason, typedNote: string) =>
      storeWithNote(seen, typedNote, (tap, held) => planFlag({ ...tap, reason }, held)),

    /** Its note is its own, since the task's field went with the completion. */
    flagMistake: (seen: Task, typedNote: string) =>
      store(seen, noteField.parse(typedNote), (tap, held) =>
        planFlag({ ...tap, reason: "mistake" }, held),
      ),

    withdrawFlag: (seen: Task) =>
      store(seen, null, (tap, held) => planFlag({ ...tap, reason: null }, held)),
  };
}
