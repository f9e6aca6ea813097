import type { TaskId, UserId } from "@shiftpoints/contract";
import { type KeyValueStorage, keysUnder, parseStored } from "@shiftpoints/pending-actions";
import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";

import { storageKeys } from "./storageKeys";

const draftSchema = z.object({
  text: z.string(),
  /** Names the draft once its task has left the phone. Release 1.0.0 stored the bare text. */
  title: z.nullable(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

/** Half-typed notes, by task. One that cannot be stored is still there until the app is closed. */
export function createDrafts(storage: KeyValueStorage, userId: UserId) {
  const prefix = storageKeys.drafts(userId);
  const byTask = createStore<Record<string, Draft>>(() => ({}));

  async function readEntry(key: string): Promise<[string, Draft]> {
    const stored = await storage.getItem(key);
    const draft = parseStored(draftSchema, stored) ?? { text: stored ?? "", title: null };
    return [key.slice(prefix.length), draft];
  }

  const removeStored = (taskId: TaskId) =>
    storage.removeItem(prefix + taskId).catch(() => undefined);

  return {
    byTask,

    async load() {
      const entries = await Promise.all((await keysUnder(storage, prefix)).map(readEntry));
      byTask.setState(Object.fromEntries(entries), true);
    },

    read: (taskId: TaskId): string | undefined => byTask.getState()[taskId]?.text,

    write(taskId: TaskId, text: string, title: string | null = null): Promise<void> {
      byTask.setState({ [taskId]: { text, title } });
      if (!text) return removeStored(taskId);
      const json = JSON.stringify({ text, title });
      return storage.setItem(prefix + taskId, json).catch(() => undefined);
    },

    remove(taskId: TaskId): Promise<void> {
      const { [taskId]: removed, ...others } = byTask.getState();
      if (removed) byTask.setState(others, true);
      return removeStored(taskId);
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
