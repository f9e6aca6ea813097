import type { TaskId, UserId } from "@shiftpoints/contract";
import type { KeyValueStorage } from "@shiftpoints/pending-actions";

import { storageKeys } from "./storageKeys";

/** Half-typed notes, by task. A draft that cannot be stored is still on the screen. */
export function createDrafts(storage: KeyValueStorage, userId: UserId) {
  const keyOf = (taskId: TaskId) => storageKeys.drafts(userId) + taskId;
  return {
    read: (taskId: TaskId) => storage.getItem(keyOf(taskId)).catch(() => null),

    write(taskId: TaskId, text: string): Promise<void> {
      const key = keyOf(taskId);
      return (text ? storage.setItem(key, text) : storage.removeItem(key)).catch(() => undefined);
    },
  };
}
