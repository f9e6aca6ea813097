import { type KeyValueStorage, parseStored } from "@shiftpoints/pending-actions";
import { MINUTE_MS } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { storageKeys } from "../cache/storageKeys";

const storedSchema = z.object({
  offsetMs: z.number(),
  lastServerTime: z.number(),
  /** Added only while the phone's clock stands before the last answer. */
  setbackMs: z._default(z.number(), 0),
});

/** The server's time, kept as an offset from the phone's clock, which may be wrong by any amount. */
export function createServerClock(storage: KeyValueStorage, deviceNow: () => number) {
  let known = { offsetMs: 0, lastServerTime: 0, setbackMs: 0 };
  let saved: typeof known | null = known;

  function save() {
    const isStored =
      known.offsetMs === saved?.offsetMs &&
      known.setbackMs === saved.setbackMs &&
      Math.abs(known.lastServerTime - saved.lastServerTime) <= MINUTE_MS;
    if (isStored) return;
    saved = known;
    storage.setItem(storageKeys.clock, JSON.stringify(known)).catch(() => {
      // The next answer tries again.
      saved = null;
    });
  }

  return {
    async load() {
      known = parseStored(storedSchema, await storage.getItem(storageKeys.clock)) ?? known;
      saved = known;
    },

    now(): number {
      const time = deviceNow() + known.offsetMs;
      if (time >= known.lastServerTime) return time;
      // A flat battery can reset a cheap phone's clock. Time then goes on from the last known.
      // The offset stays, for when the phone puts its clock right before we are online again.
      if (time + known.setbackMs < known.lastServerTime) {
        known = { ...known, setbackMs: known.lastServerTime - time };
        save();
      }
      return time + known.setbackMs;
    },

    /** Call as a request leaves; call the result with the time that its answer carries. */
    startExchange() {
      const sentAt = deviceNow();
      return (serverTime: number) => {
        // The server read its clock between our sending and now. An offset that fits that is kept,
        // so a slow answer does not spoil what a quick one taught.
        const lowest = serverTime - deviceNow();
        const fits = known.offsetMs >= lowest && known.offsetMs <= serverTime - sentAt;
        known = {
          offsetMs: fits ? known.offsetMs : lowest,
          lastServerTime: serverTime,
          setbackMs: 0,
        };
        save();
      };
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
