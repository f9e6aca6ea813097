// A browser opens six HTTP/1.1 connections to a server for all its tabs, and a tab waits on up to
// two. So of the tabs in view, only the two that were used last wait, and a tap always finds a
// connection. They agree by messages, since plain http has no Web Locks.
import { createStore } from "zustand/vanilla";

import { newId } from "./newId";
import type { Subscribe } from "./ports";

const MOST_WAITING_TABS = 2;

/** `usedAt` is 0 for a tab that is hidden or closed. */
type TabNews = { tab: string; usedAt: number };

const channel = new BroadcastChannel("shiftpoints.turnToWait");
const own: TabNews = { tab: newId(), usedAt: 0 };
const othersUsedAt = new Map<string, number>();
const hasTurn = createStore(() => true);

function decide() {
  const usedLater = [...othersUsedAt.values()].filter((usedAt) => usedAt > own.usedAt);
  hasTurn.setState(usedLater.length < MOST_WAITING_TABS, true);
}

function announce(isInView: boolean) {
  // The fraction parts tabs that open in the same millisecond.
  own.usedAt = isInView ? Date.now() + Math.random() : 0;
  channel.postMessage(own);
  decide();
}

channel.addEventListener("message", ({ data }: MessageEvent<TabNews>) => {
  othersUsedAt.set(data.tab, data.usedAt);
  decide();
});

const announceUse = () => announce(document.visibilityState === "visible");
document.addEventListener("visibilitychange", announceUse);
window.addEventListener("focus", announceUse);
window.addEventListener("pagehide", () => announce(false));
announceUse();

export const hasTurnToWait = (): boolean => hasTurn.getState();

export const onTurnChange: Subscribe = hasTurn.subscribe;
