import { isWaiting, type PendingAction } from "@shiftpoints/pending-actions";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { session } from "../data/session/appSession";
import { isHeldUp } from "../data/session/keepInSync";
import { useSignedIn } from "./SessionContext";

// Without a company nothing is being sent, so whatever waits is held up.
const endOfTime = createStore(() => Number.POSITIVE_INFINITY);

/** How many of these completions have not gone out within a moment. */
export function useHeldUpCount(actions: readonly PendingAction[]): number {
  const state = useSignedIn();
  const time = state.status === "atWork" ? state.workspace.shownTime : endOfTime;
  return useStore(time, (now) => actions.filter((action) => isHeldUp(action, now)).length);
}

export function useOutbox() {
  const actions = useStore(useSignedIn().account.actions);
  return {
    waiting: actions.filter(isWaiting),
    refused: actions.filter((action) => !isWaiting(action)),
  };
}

export function useOutboxCounts() {
  const { waiting, refused } = useOutbox();
  const isOffline = useStore(session.http.connection, (connection) => connection.isOffline);
  return { isOffline, heldUp: useHeldUpCount(waiting), refused: refused.length };
}
