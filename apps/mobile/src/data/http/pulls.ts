/** A pull this soon after another is a repeated gesture, and shares its request. */
export const SAME_PULL_MS = 2000;

type Pull = { startedAt: number; done: Promise<unknown>; endAs: (next: Promise<unknown>) => void };

/** The pulls under way, by key. One that a new try takes over ends as that one does. */
export function createPulls(now: () => number) {
  const pulls = new Map<string, Pull>();

  function run(key: string, ask: () => Promise<unknown>) {
    const running = pulls.get(key);
    if (running && now() - running.startedAt < SAME_PULL_MS) return running.done;

    let endAs: Pull["endAs"] = () => undefined;
    const done = new Promise((resolve) => {
      endAs = resolve;
    });
    pulls.set(key, { startedAt: now(), done, endAs });
    running?.endAs(done);

    const asked = ask();
    Promise.allSettled([asked]).then(() => {
      if (pulls.get(key)?.done !== done) return;
      pulls.delete(key);
      endAs(asked);
    });
    return done;
  }

  return { run, isRunning: (key: string) => pulls.has(key) };
}
