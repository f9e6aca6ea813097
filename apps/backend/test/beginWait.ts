import { expect } from "vitest";

export const PATIENTLY = { timeout: 30_000, interval: 5 };

export const tagOf = async (api, person, route) => ({
  "if-none-match": (await api.call(person, route)).headers.get("etag"),
});

/**
 * Leaves a request waiting. `answer` rejects well before the wait would end by itself, with a last
 * look that would hide a change that woke nobody.
 */
export async function beginWait(api, person, route) {
  const held = await tagOf(api, person, route);
  const others = api.waiting.count();
  let answer: unknown;
  api
    .call(person, `${route}${route.includes("?") ? "&" : "?"}wait=50`, undefined, held)
    .then((given) => {
      answer = given;
    });
  await expect.poll(api.waiting.count, PATIENTLY).toBe(others + 1);
  return {
    async answer() {
      await expect.poll(() => answer, PATIENTLY).toBeDefined();
      return answer;
    },
  };
}
