import type { Exclusive } from "@shiftpoints/pending-actions";
import { Mutex } from "async-mutex";

/** Named locks within one running app. */
export function createNamedLocks(): Exclusive {
  const locks = new Map<string, Mutex>();
  return (name, work) => {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(work);
  };
}
