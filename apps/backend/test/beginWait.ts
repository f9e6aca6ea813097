import { expect } from "vitest";

export const PATIENTLY = { timeout: 30_000, interval: 5 };

export const tagOf = async (api, person, route) => ({
  "if-none-match": (await api.call(person, route)).headers.get("etag"),
});

// Counted here, since the backend counts only those asleep, and an earlier wait may be awake.
const unanswered = new WeakMap();
const countWaits = (api, more) => unanswered.set(api, (unanswered.get(api) ?? 0) + more);

/**
 * Leaves a request waiting. `answer` rejects well before the wait would end by itself, with a last
 * look that would hide a change that woke nobody.
 */
export async function beginWait(api, person, route) {
  const held = await tagOf(api, person, route);
  countWaits(api, 1);
  let answer: unknown;
  api
    .call(person, `${route}${route.includes("?") ? "&" : "?"}wait=50`, undefined, held)
    .then((given) => {
      answer = given;
      countWaits(api, -1);
    });
  await expect.poll(() => api.waiting.count() >= unanswered.get(api), PATIENTLY).toBe(true);
  return {
    async answer() {
      await expect.poll(() => answer, PATIENTLY).toBeDefined();
      return answer;
    },
  };
}
