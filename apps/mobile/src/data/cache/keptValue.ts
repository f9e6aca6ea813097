import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";

import type { AnswerCache } from "./answerCache";

/** A small value that lives and ends with the cache, such as a remembered choice. */
export function createKeptValue<Value>(
  cache: AnswerCache,
  key: string,
  schema: z.ZodMiniType<Value>,
  initial: Value,
) {
  const store = createStore(() => initial);
  const entrySchema = z.object({ value: schema });

  return {
    store,

    async load() {
      const entry = await cache.read(key, entrySchema);
      if (entry) store.setState(entry.value, true);
    },

    /** Resolves when stored, or when storing has failed: nothing depends on such a value. */
    set(value: Value): Promise<void> {
      store.setState(value, true);
      const latest = () => ({ value: store.getState(), fetchedAt: 0 });
      return cache.write(key, latest).catch(() => undefined);
    },
  };
}
