import { HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { isCompletion, LOGIN_PAGE } from "./rig/network";
import { refusalOf, startScene } from "./rig/scene";

const lose = (exchange) => exchange.lose();

test("after “Send now” failed twice, any answer of the server sends the queue at once", async () => {
  const { world, phone, network, task, pointsOf, ana } = await startScene();
  await phone.complete(task);
  await network.settle(lose);
  for (let presses = 0; presses < 2; presses++) {
    phone.workspace.sendQueue({ urge: true });
    await network.settle(lose);
  }
  expect(phone.actions).toMatchObject([{ tries: 1, nextTryAt: world.time.now() + MINUTE_MS }]);

  phone.workspace.check();
  await network.settle();
  expect(await pointsOf(ana)).toBe(30);
});

test("a server that comes back with no network event has the work within a minute", async () => {
  const { world, phone, network, task, pointsOf, ana } = await startScene();
  await phone.complete(task);
  await network.settle(lose);
  await world.time.pass(10 * MINUTE_MS, () => network.settle(lose));
  await world.time.pass(MINUTE_MS, network.settle);

  expect(await pointsOf(ana)).toBe(30);
});

test.each([
  ["the server fails on it", (world) => refusalOf(world, 500), [0, 1, 6, 36]],
  // It gets one more try, since the first answer to another request may be the end of an outage.
  ["a firewall stops it", () => LOGIN_PAGE, [0, 0, 1, 6, 36]],
])(
  "while other requests succeed, an action keeps its back-off if %s",
  async (_, answerFor, expected) => {
    const { world, phone, network, task } = await startScene();
    const start = world.time.now();
    const minutes = [];
    async function serve() {
      for (const askAlso of [false, true]) {
        if (askAlso) phone.workspace.check();
        await network.settle((exchange) => {
          if (!isCompletion(exchange)) return exchange.deliver();
          minutes.push((world.time.now() - start) / MINUTE_MS);
          return exchange.deliver(answerFor(world));
        });
      }
    }
    await phone.complete(task);
    await serve();
    await world.time.pass(HOUR_MS, serve);

    expect(minutes).toEqual(expected);
  },
);

test("a server that hangs costs “Send now” one timeout, however much waits", async () => {
  const { world, phone, network, tasks, completionsSent } = await startScene({ taskCount: 5 });
  await phone.setOnline(false);
  for (const task of tasks) await phone.complete(task);
  await network.settle();
  network.isOnline = true;
  network.sent.length = 0;

  let hasEnded = false;
  phone.workspace.sendQueue({ urge: true }).then(() => {
    hasEnded = true;
  });
  await world.time.pass(15_000);

  expect([hasEnded, completionsSent().length]).toEqual([true, 1]);
  expect(phone.actions.map(({ lastError }) => lastError)).toEqual(Array(5).fill("timeout"));
});
