import { afterEach, expect, test, vi } from "vitest";

import { keepInSync } from "../../apps/mobile/src/data/session/keepInSync";

afterEach(() => vi.useRealTimers());

function storeOf(state) {
  const listeners = [];
  return {
    getState: () => state,
    setState(next) {
      state = next;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.push(listener);
      return () => {};
    },
  };
}

const flagMadeAt = (madeAt) => ({ kind: "flag", madeAt, tries: 0, nextTryAt: null });

test.for([
  ["an action's grace", "2027-01-06T09:00:00Z", [flagMadeAt("2027-01-06T09:00:00Z")]],
  ["midnight", "2027-01-06T23:59:59Z", []],
])("%s is shown at once if it passes while the phone is busy", ([, start, waiting]) => {
  vi.useFakeTimers({ now: Date.parse(start) });
  const [actions, shownTime] = [storeOf(waiting), storeOf(Date.now())];
  const workspace = {
    account: { actions, queue: { list: actions.getState } },
    weeks: storeOf({}),
    lists: storeOf({ undone: [] }),
    zone: "UTC",
    shownTime,
    now: () => Date.now(),
    today: () => new Date().toISOString().slice(0, 10),
    refresh() {},
    restoreRecentWeeks() {},
    sendQueue() {},
    catchUp() {},
  };
  const stop = keepInSync(workspace, { connection: storeOf({ isOffline: false }) }, []);

  // No timer has a turn for two seconds, and then the queue changes first.
  vi.setSystemTime(Date.now() + 2000);
  actions.setState(waiting);
  vi.advanceTimersByTime(0);

  expect(shownTime.getState()).toBe(Date.parse(start) + 2000);
  stop();
});
