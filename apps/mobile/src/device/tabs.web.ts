import type { Exclusive } from "@shiftpoints/pending-actions";

import { createNamedLocks } from "./namedLocks";

// Plain http has no Web Locks. Two tabs may then both send an action, which the server takes once.
export const exclusive: Exclusive = window.isSecureContext
  ? async (name, work) => navigator.locks.request(name, work)
  : createNamedLocks();

export function onOtherTabWrite(listener: (key: string) => void) {
  window.addEventListener("storage", ({ key }) => key && listener(key));
}
