import { type KeyValueStorage, parseStored } from "@shiftpoints/pending-actions";
import { MINUTE_MS } from "@shiftpoints/rules";
import * as z from "zod";

import { storageKeys } from "../cache/storageKeys";

const storedSchema = z.object({ offsetMs: z.number(), lastServerTime: z.number() });

/** The server's time, kept as an offset from the phone's clock, which may be wrong by any amount. */
export function createServerClock(storage: KeyValueStorage, deviceNow: () => number) {
  let known = { offsetMs: 0, lastServerTime: 0 };
  let saved = known;

  function save() {
    const isNews =
      known.offsetMs !== saved.offsetMs || known.lastServerTime - saved.lastServerTime > MINUTE_MS;
    if (!isNews) return;
    saved = known;
    // Without this write the next start only uses the offset before it, until the first answer.
    storage.setItem(storageKeys.clock, JSON.stringify(known)).catch(() => undefined);
  }

  return {
    async load() {
      known = parseStored(storedSchema, await storage.getItem(storageKeys.clock)) ?? known;
      saved = known;
    },

    now(): number {
      // A flat battery can reset a cheap phone's clock. Time then goes on from the last known.
      if (deviceNow() + known.offsetMs < known.lastServerTime) {
        known = { ...known, offsetMs: known.lastServerTime - deviceNow() };
      }
      return deviceNow() + known.offsetMs;
    },

    /** Call as a request leaves; call the result with the time that its answer carries. */
    startExchange() {
      const sentAt = deviceNow();
      return (serverTime: number) => {
        // The server read its clock between our sending and now. An offset that fits that is kept,
        // so a slow answer does not spoil what a quick one taught.
        const lowest = serverTime - deviceNow();
        const fits = known.offsetMs >= lowest && known.offsetMs <= serverTime - sentAt;
        known = { offsetMs: fits ? known.offsetMs : lowest, lastServerTime: serverTime };
        save();
      };
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
