import { setImmediate } from "node:timers/promises";

const real = { setTimeout, clearTimeout, now: Date.now };

function use({ now, ...timers }) {
  Object.assign(globalThis, timers);
  Date.now = now;
}

/** Lets the app run until it waits for a timer, the network or a stalled disk. */
export const idle = () => setImmediate();

/** Takes over the process's timers and clock until `stop`, so that the app's time is ours to move. */
export function startVirtualTime(start: number) {
  let now = start;
  const timers = new Set<{ at: number; run: () => void }>();
  const virtual = {
    now: () => now,
    setTimeout(run: () => void, delay = 0) {
      const timer = { at: now + delay, run };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer) || real.clearTimeout(timer),
  };
  use(virtual);

  /** Fires each timer at its moment, and then runs `afterEach`. */
  async function pass(ms: number, afterEach: () => Promise<unknown> = idle) {
    const end = now + ms;
    await idle();
    for (;;) {
      const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (!next) break;
      timers.delete(next);
      now = Math.max(now, next.at);
      next.run();
      await afterEach();
    }
    now = end;
  }

  return {
    now: virtual.now,
    pass,

    /** As a phone in a pocket: each timer that fell due fires once, on waking. */
    async sleep(ms: number) {
      await idle();
      now += ms;
      await pass(0);
    },

    /** Runs the server's side, whose database driver needs real timers, while the app stands still. */
    async outside<Result>(work: () => Result | Promise<Result>) {
      await idle();
      use(real);
      try {
        return await work();
      } finally {
        use(virtual);
      }
    },

    stop: () => use(real),
  };
}
