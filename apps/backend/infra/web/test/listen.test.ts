import { expect, onTestFinished, test, vi } from "vitest";

import { listen } from "../listen";

test("a busy port is named", async () => {
  const first = await listen(() => new Response(), "127.0.0.1", 0);
  onTestFinished(first.close);
  const port = Number(new URL(first.url).port);
  await expect(listen(() => new Response(), "127.0.0.1", port)).rejects.toThrow(
    `Port ${port} on 127.0.0.1 is in use. Stop what is using it, or set another PORT.`,
  );
});

test("closing lets a request under way finish, and takes no new one", async () => {
  const waiting = [];
  const server = await listen(() => new Promise((answer) => waiting.push(answer)), "127.0.0.1", 0);
  const request = fetch(server.url);
  const answer = await vi.waitUntil(() => waiting[0], { timeout: 30_000 });

  const closed = server.close();
  await expect(fetch(server.url)).rejects.toThrow();
  answer(new Response("saved"));
  expect(await (await request).text()).toBe("saved");
  await closed;
});
