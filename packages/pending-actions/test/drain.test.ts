import { MINUTE_MS } from "@shiftpoints/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

import { NOW, openQueue, taskOf } from "./samples";

const failing = (failure: string) => () => ({ outcome: "failed", failure });
const tasksIn = (actions) => actions.map(({ taskId }) => taskId);

async function queueOf(...taskIds: string[]) {
  const opened = openQueue();
  for (const id of taskIds) await opened.complete(taskOf(id));
  return opened;
}

test("a drain keeps to the back-off: 1, 5 and 30 minutes, then every 30", async () => {
  const { clock, server, send } = await queueOf("t");
  server.answer = failing("serverDeclined");
  const minutes = [];
  for (let minute = 0; minute <= 100; minute++) {
    clock.now = NOW + minute * MINUTE_MS;
    if ((await send()).length > 0) minutes.push(minute);
  }

  expect(minutes).toEqual([0, 1, 6, 36, 66, 96]);
});

test("no number of tries ahead of time lengthens the wait", async () => {
  const seconds = fc.array(fc.integer({ min: 0, max: 59 }), { minLength: 1 });
  const property = fc.asyncProperty(seconds, async (moments) => {
    const { queue, clock, server, send } = await queueOf("t");
    server.answer = failing("noConnection");
    await send();
    for (const second of moments.sort((a, b) => a - b)) {
      clock.now = NOW + second * 1000;
      expect(await send({ urge: true })).toHaveLength(1);
    }
    expect(queue.list()).toMatchObject([{ tries: 1, nextTryAt: NOW + MINUTE_MS }]);
  });
  await fc.assert(property, { seed: 5, numRuns: 30 });
});

test("a later action on a task does not overtake one that failed, and other tasks go on", async () => {
  const { complete, server, send } = await queueOf("t");
  await complete(taskOf("t", { title: "Rewritten" }));
  await complete(taskOf("other"));
  server.answer = ({ title }) =>
    title === "Task t" ? failing("serverDeclined")() : { outcome: "done" };
  const titlesSent = async (options?) => (await send(options)).map(({ title }) => title);

  expect(await titlesSent()).toEqual(["Task t", "Task other"]);
  expect(await titlesSent()).toEqual([]);
  server.answer = () => ({ outcome: "done" });
  expect(await titlesSent({ urge: true })).toEqual(["Task t", "Rewritten"]);
});

test("one try without an answer fails the whole round", async () => {
  const { queue, server, send } = await queueOf("a", "b", "c");
  server.answer = failing("timeout");

  expect(await send()).toHaveLength(1);
  const failed = { tries: 1, lastError: "timeout", nextTryAt: NOW + MINUTE_MS };
  expect(queue.list()).toMatchObject([failed, failed, failed]);
});

test("an action that never gets an answer holds up no other, and keeps its back-off", async () => {
  const { queue, server, send } = await queueOf("blocked", "b", "c");
  server.answer = ({ taskId }) =>
    taskId === "blocked" ? failing("foreignAnswer")() : { outcome: "done" };
  await send();

  expect(tasksIn(await send({ serverAnswered: true }))).toEqual(["b", "c", "blocked"]);
  expect(await send({ serverAnswered: true })).toEqual([]);
  expect(queue.list()).toMatchObject([{ tries: 1, nextTryAt: NOW + MINUTE_MS }]);
  expect(await send({ serverAnswered: true, outageEnded: true })).toHaveLength(1);
});

test("hearing the server again does not hurry an action that the server itself declined", async () => {
  const { server, send } = await queueOf("t");
  server.answer = failing("serverDeclined");
  await send();

  expect(await send({ serverAnswered: true, outageEnded: true })).toEqual([]);
});
