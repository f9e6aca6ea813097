import type { Task } from "@shiftpoints/contract";
import { compareText, laterOf, toInstant } from "@shiftpoints/rules";
import { Mutex } from "async-mutex";

import { isWaiting, type PendingAction, pendingActionSchema } from "./action";
import { type KeyValueStorage, keysUnder, parseStored } from "./storage";

type QueueParts = {
  storage: KeyValueStorage;
  /** One user's. Each action has a key of its own under it, so no write can lose another action. */
  prefix: string;
  now: () => number;
  newId: () => string;
  onChange: (actions: readonly PendingAction[]) => void;
};

const oldestFirst = (a: PendingAction, b: PendingAction) =>
  compareText(a.completedAt, b.completedAt) || compareText(a.id, b.id);

/** One user's stored completions. Memory changes only after storage has. */
export function createQueue({ storage, prefix, now, newId, onChange }: QueueParts) {
  let actions: readonly PendingAction[] = [];
  const inTurn = new Mutex();

  function publish(next: readonly PendingAction[]) {
    actions = next;
    onChange(actions);
  }

  const without = (id: string) => actions.filter((action) => action.id !== id);
  const write = (action: PendingAction) =>
    storage.setItem(prefix + action.id, JSON.stringify(action));

  return {
    list: () => actions,

    /** Reads storage again. What cannot be understood is left there for a release that can. */
    load: () =>
      inTurn.runExclusive(async () => {
        const keys = await keysUnder(storage, prefix);
        const stored = await Promise.all(keys.map((key) => storage.getItem(key)));
        const loaded = stored.flatMap((json) => parseStored(pendingActionSchema, json) ?? []);
        if (JSON.stringify(loaded.sort(oldestFirst)) !== JSON.stringify(actions)) publish(loaded);
      }),

    /** Resolves once the completion is in storage. A second tap gives the first one's action. */
    add(task: Task, note: string | null, timeZone: string) {
      // Read before waiting for storage, which may take until after midnight.
      const tappedAt = toInstant(now());
      return inTurn.runExclusive(async () => {
        // She saw the task as given or reopened, so her tap came after, whatever the clock says.
        const openSince = laterOf(task.givenAt, task.reopenedAt ?? task.givenAt);
        const earlier = actions.find(
          (action) =>
            action.taskId === task.id &&
            isWaiting(action) &&
            action.completedAt >= (task.reopenedAt ?? ""),
        );
        if (earlier) return earlier;

        const action: PendingAction = {
          version: 1,
          id: newId(),
          taskId: task.id,
          note,
          completedAt: laterOf(tappedAt, openSince),
          tries: 0,
          nextTryAt: null,
          lastError: null,
          refusal: null,
          title: task.title,
          date: task.date,
          timeZone,
        };
        await write(action);
        publish([...actions, action].sort(oldestFirst));
        return action;
      });
    },

    replace: (changed: PendingAction) =>
      inTurn.runExclusive(async () => {
        await write(changed);
        publish(actions.map((action) => (action.id === changed.id ? changed : action)));
      }),

    remove: (id: string) =>
      inTurn.runExclusive(async () => {
        await storage.removeItem(prefix + id);
        publish(without(id));
      }),
  };
}

export type Queue = ReturnType<typeof createQueue>;
