import { compareText } from "@shiftpoints/rules";
import { Mutex } from "async-mutex";
import * as z from "zod/mini";

import { isWaiting } from "./action";
import { version1Schema, version2Schema } from "./earlierVersions";
import type { Completion } from "./kinds/completion";
import { kindOf, type PendingAction, pendingActionSchema, timeOf } from "./kinds/table";
import { planPhotos } from "./planPhotos";
import { type KeyValueStorage, keysUnder, parseStored } from "./storage";

type QueueParts = {
  storage: KeyValueStorage;
  /** One user's. Each action has a key of its own under it, so no write can lose another action. */
  prefix: string;
  onChange: (actions: readonly PendingAction[]) => void;
};

const storedSchema = z.union([pendingActionSchema, version2Schema, version1Schema]);

const inOrderMade = (a: PendingAction, b: PendingAction) =>
  a.position - b.position || compareText(timeOf(a), timeOf(b)) || compareText(a.id, b.id);

/** What may change in an action once it is stored. */
type Progress = Pick<
  Completion,
  | "tries"
  | "nextTryAt"
  | "lastError"
  | "refusal"
  | "correction"
  | "wasAnnounced"
  | "shownBonus"
  | "timeZone"
>;

/** One user's stored actions, in the order made. Memory changes only after storage has. */
export function createQueue({ storage, prefix, onChange }: QueueParts) {
  let actions: readonly PendingAction[] = [];
  const inTurn = new Mutex();

  function publish(all: readonly PendingAction[]) {
    const outdated = all.filter(
      (action, index) =>
        !isWaiting(action) &&
        all.slice(index + 1).some((later) => kindOf(action).isMadeUpFor?.(action, later)),
    );
    // One that cannot be removed now is found again by the next load.
    for (const { id } of outdated) storage.removeItem(prefix + id).catch(() => undefined);
    actions = all.filter((action) => !outdated.includes(action));
    onChange(actions);
  }

  const write = (action: PendingAction) =>
    storage.setItem(prefix + action.id, JSON.stringify(action));

  /** If one cannot be written, none stays. */
  async function writeInOrder(added: readonly PendingAction[]) {
    const written: PendingAction[] = [];
    try {
      for (const action of added) {
        await write(action);
        written.push(action);
      }
    } catch (error) {
      await Promise.allSettled(written.map(({ id }) => storage.removeItem(prefix + id)));
      throw error;
    }
  }

  return {
    list: () => actions,

    /** Reads storage again. What cannot be understood is left there for a release that can. */
    load: () =>
      inTurn.runExclusive(async () => {
        const keys = await keysUnder(storage, prefix);
        const stored = await Promise.all(keys.map((key) => storage.getItem(key)));
        const loaded = stored.flatMap((json) => parseStored(storedSchema, json) ?? []);
        if (JSON.stringify(loaded.sort(inOrderMade)) !== JSON.stringify(actions)) publish(loaded);
      }),

    /**
     * Stores the action that `plan` makes when its turn comes, so each tap knows of those before.
     * `plan` may give a held action instead, as for a double tap.
     */
    add: <Action extends PendingAction>(plan: (held: readonly PendingAction[]) => Action) =>
      inTurn.runExclusive(async () => {
        const planned = plan(actions);
        if (actions.includes(planned)) return planned;
        const next = (actions.at(-1)?.position ?? 0) + 1;
        const photos = planPhotos(planned, actions).map((photo, index) => ({
          ...photo,
          position: next + index,
        }));
        const action = { ...planned, position: next + photos.length };
        // The photos first, so that no kill leaves work whose photos would never be sent.
        await writeInOrder([...photos, action]);
        publish([...actions, ...photos, action]);
        return action;
      }),

    /** Does nothing to an action that was removed meanwhile. */
    update: (id: string, change: Partial<Progress>) =>
      inTurn.runExclusive(async () => {
        const held = actions.find((action) => action.id === id);
        if (!held) return;
        const changed = { ...held, ...change };
        await write(changed);
        publish(actions.map((action) => (action === held ? changed : action)));
      }),

    remove: (id: string) =>
      inTurn.runExclusive(async () => {
        await storage.removeItem(prefix + id);
        publish(actions.filter((action) => action.id !== id));
      }),
  };
}

export type Queue = ReturnType<typeof createQueue>;
