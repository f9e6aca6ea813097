import { once } from "node:events";
import { request } from "node:http";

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
  const fetching = fetch(server.url);
  const answer = await vi.waitUntil(() => waiting[0], { timeout: 30_000 });

  const closed = server.close();
  await expect(fetch(server.url)).rejects.toThrow();
  answer(new Response("saved"));
  expect(await (await fetching).text()).toBe("saved");
  await closed;
});

test("a body that takes over 15 seconds is answered 408, unless it is a task's photo", async () => {
  const onArrival = [];
  async function echo(arriving) {
    onArrival.pop()();
    return new Response(await arriving.text().catch(String));
  }
  const server = await listen(echo, "127.0.0.1", 0);
  onTestFinished(server.close);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());

  async function sendHalf(path) {
    const sending = request(server.url + path, { method: "PUT", headers: { "content-length": 2 } });
    sending.write("a");
    await new Promise((resolve) => onArrival.push(resolve));
    const status = once(sending, "response").then(([answer]) => answer.resume().statusCode);
    return { status, finish: () => sending.end("b") };
  }
  const [rota, photo] = [await sendHalf("/rota"), await sendHalf("/task-photos/1")];
  vi.advanceTimersByTime(15_000);
  photo.finish();

  expect(await Promise.all([rota.status, photo.status])).toEqual([408, 200]);
});
