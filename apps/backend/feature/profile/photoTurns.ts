import type { UserId } from "@shiftpoints/contract";
import { Mutex } from "async-mutex";

import { tooBusy } from "../../lib/apiError";

const MOST_IN_HAND = 32;
const MOST_IN_HAND_FOR_ONE_USER = 2;

/**
 * Lets one photo be decoded at a time, since a small file can unpack to 100 MB, and decoding uses
 * the threads that also check passwords. Only so many wait for their turn.
 */
export function createPhotoTurns() {
  const decoder = new Mutex();
  const inHand: UserId[] = [];

  return async function inTurn<Result>(userId: UserId, decode: () => Promise<Result>) {
    const own = inHand.filter((each) => each === userId);
    if (inHand.length >= MOST_IN_HAND || own.length >= MOST_IN_HAND_FOR_ONE_USER) {
      throw tooBusy("refusal.busyWithPhotos");
    }
    inHand.push(userId);
    try {
      return await decoder.runExclusive(decode);
    } finally {
      inHand.splice(inHand.indexOf(userId), 1);
    }
  };
}
