import type { UserId } from "@shiftpoints/contract";
import { parseStored } from "@shiftpoints/pending-actions";
import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";

import type { Ports } from "../../device/ports";
import { storageKeys } from "../cache/storageKeys";
import { forgetInstallation } from "./installation";

const storedSchema = z.object({
  /** The server that the stored sign-in is for. Release 1.0.0 stored none. */
  address: z.nullable(z.string()),
  /** By user id, the server at which that user first signed in on this phone. */
  firstServers: z.record(z.string(), z.string()),
});
type Stored = z.infer<typeof storedSchema>;

/** Which server this phone talks to: the one built into the app, or else the one typed in. */
export function createChosenServer(ports: Ports) {
  const { baseUrl: builtIn, storage } = ports;
  const address = createStore<string | null>(() => builtIn);
  let stored: Stored = { address: null, firstServers: {} };

  async function read() {
    stored = parseStored(storedSchema, await storage.getItem(storageKeys.server)) ?? stored;
  }

  /** Reads first, so that a start at which storage failed does not erase what was known. */
  async function store(present: string, signedIn?: UserId) {
    await read();
    const firstServers = { ...(signedIn && { [signedIn]: present }), ...stored.firstServers };
    const next = { address: present, firstServers };
    await storage.setItem(storageKeys.server, JSON.stringify(next));
    stored = next;
  }

  const isLeftFor = (next: string | null) => stored.address !== null && stored.address !== next;

  return {
    /** Null until one is typed in. On the web it is empty, which means the page's own origin. */
    address,
    canBeChanged: builtIn === null,

    async load() {
      await read();
      const present = builtIn ?? stored.address;
      if (isLeftFor(present)) await forgetInstallation(ports);
      address.setState(present, true);
    },

    /** The app was replaced by a build for another address. */
    hasMoved: () => isLeftFor(address.getState()),

    async change(next: string) {
      await read();
      if (isLeftFor(next)) await forgetInstallation(ports);
      await store(next);
      address.setState(next, true);
    },

    /** Notes that this user is signed in at the present server. */
    async noteSignIn(userId: UserId) {
      const present = address.getState();
      if (!present || (stored.address === present && stored.firstServers[userId])) return;
      await store(present, userId);
    },

    /**
     * A copy of a server, such as a trial of a backup, knows the same user id. It gets a queue of
     * its own, so that it cannot take work that was meant for the first. A new built-in address
     * is different: whoever made the build has moved the server, and the work follows.
     */
    queuePrefix(userId: UserId) {
      const present = address.getState();
      const first = stored.firstServers[userId] ?? present;
      const isFirst = builtIn !== null || present === null || present === first;
      return isFirst ? storageKeys.queue(userId) : storageKeys.queueElsewhere(userId, present);
    },
  };
}
