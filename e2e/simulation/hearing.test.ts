import { expect, onTestFinished, test } from "vitest";

import { keepHearing } from "../../apps/mobile/src/data/session/keepHearing";
import { startScene } from "./rig/scene";

const ALWAYS = { isInView: () => true, mayWait: () => true, onChange: () => () => {} };

const isWait = ({ route }) => route.includes("wait=");

/** Ana's app is open, and has a request waiting. */
async function startHearing() {
  const scene = await startScene();
  const { world, phone, network } = scene;
  const attention = {
    ...ALWAYS,
    onChange(listener) {
      attention.change = listener;
      return () => {};
    },
  };
  const offlineStates = [];
  phone.session.http.connection.subscribe(({ isOffline }) => offlineStates.push(isOffline));
  onTestFinished(keepHearing(phone.workspace.hear, attention));

  async function answerPlainRequests() {
    await world.time.pass(0);
    const next = network.open.find((exchange) => !isWait(exchange));
    await next?.deliver().then(answerPlainRequests);
  }
  async function pass(ms: number) {
    await answerPlainRequests();
    await world.time.pass(ms, answerPlainRequests);
  }
  await pass(1000);
  const waits = () => network.sent.filter(isWait);
  return { ...scene, attention, offlineStates, pass, waits, lastWait: () => waits().at(-1) };
}

test("a new task shows as soon as the wait is answered, and the app waits again", async () => {
  const { world, phone, ana, pass, waits, lastWait } = await startHearing();
  expect(lastWait().route).toBe("GET /sync?wait=50");

  const task = await world.assign(ana, { title: "Mop the lobby" });
  await lastWait().deliver();
  await pass(0);

  expect(phone.shows.task(task).title).toBe("Mop the lobby");
  const [first, second] = waits();
  expect(first.headers["if-none-match"]).toBeDefined();
  expect(second.headers["if-none-match"]).toBe(first.answer.headers.etag);
});

test("a week that was lost on its way after a wait is asked for again within seconds", async () => {
  const { world, phone, network, ana, pass, lastWait } = await startHearing();
  const task = await world.assign(ana, { title: "Mop the lobby" });

  await lastWait().deliver();
  for (const read of network.open) await read.lose();
  await pass(5000);

  expect(phone.shows.task(task).title).toBe("Mop the lobby");
});

test("a week that was lost as the app woke is asked for again within seconds", async () => {
  const { world, phone, network, ana, attention, pass } = await startHearing();
  const task = await world.assign(ana, { title: "Mop the lobby" });

  await phone.wake();
  attention.change();
  await network.open.find(({ route }) => route === "GET /sync").deliver();
  for (const read of network.open.filter((each) => !isWait(each))) await read.lose();
  await pass(5000);

  expect(phone.shows.task(task)?.title).toBe("Mop the lobby");
});

test("a completion's late answer does not bring back a role that a wait took away", async () => {
  const { world, phone, ana, task, tap, pass, lastWait } = await startHearing();
  async function hearRole(role) {
    await world.ok(world.maria, `PATCH /team/${ana.userId}`, { role });
    await lastWait().deliver();
    expect(phone.state.membership.role).toBe(role);
  }
  await hearRole("manager");
  await pass(1000);
  const completion = await tap(task);
  await completion.reachServer();
  await world.time.pass(1000);
  await hearRole("employee");

  await completion.deliver();

  expect(phone.state.membership.role).toBe("employee");
});

test.each([
  ["drops", () => undefined],
  ["rewrites", (etag) => etag.replace(/"$/, '-gzip"')],
])("behind a proxy that %s ETags, it asks at a poll's pace and still hears", async (_, alter) => {
  const { world, phone, network, ana } = await startScene();
  network.onServed = ({ answer: { headers } }) => {
    headers.etag &&= alter(headers.etag);
  };
  await Promise.all([phone.workspace.check(), network.settle()]);
  onTestFinished(keepHearing(phone.workspace.hear, ALWAYS));
  await network.settle();

  await world.time.pass(40_000, network.settle);
  const task = await world.assign(ana, { title: "Mop the lobby" });
  await world.time.pass(20_000, network.settle);

  expect(network.sent.filter(isWait).length).toBeLessThan(20);
  expect(phone.shows.task(task).title).toBe("Mop the lobby");
});

test("her own completion costs no further read, even if the wait tells of it first", async () => {
  const { network, task, tap, pass, lastWait } = await startHearing();
  const sentBefore = network.sent.length;

  const completion = await tap(task);
  await completion.reachServer();
  await lastWait().deliver();
  await pass(1000);

  expect(
    network.sent
      .slice(sentBefore)
      .filter((each) => !isWait(each))
      .map(({ route }) => route),
  ).toEqual([completion.route]);
});

test.each([
  ["hangs up", (wait) => wait.lose()],
  ["answers 504", (wait) => wait.deliver({ status: 504, headers: {}, data: "Gateway Timeout" })],
])(
  "when a proxy %s after 30 seconds, it asks again at once and is never offline",
  async (_, cut) => {
    const { offlineStates, pass, waits, lastWait } = await startHearing();

    for (const count of [2, 3, 4]) {
      await pass(30_000);
      await cut(lastWait());
      await pass(0);
      expect(waits()).toHaveLength(count);
    }

    expect(offlineStates).not.toContain(true);
  },
);

test("the 15 seconds begin when the wait ends, and silence then shows as offline", async () => {
  const { network, offlineStates, pass } = await startHearing();
  network.isOnline = false;

  await pass(63_900);
  expect(offlineStates).not.toContain(true);
  await pass(200);
  expect(offlineStates).toContain(true);
});

test("after an outage of any length it waits again within 20 seconds", async () => {
  const { network, offlineStates, pass, waits, lastWait } = await startHearing();
  network.isOnline = false;
  await lastWait().lose();
  await pass(600_000);

  network.isOnline = true;
  await pass(20_000);

  expect([waits().length, offlineStates.at(-1)]).toEqual([2, false]);
});

test("a server that ends the wait early is not asked again at once", async () => {
  const { world, network, offlineStates, pass, waits, lastWait } = await startHearing();
  await pass(20_000);
  const sentBefore = network.sent.length;

  const headers = { "x-server-time": new Date(world.time.now()).toISOString() };
  await lastWait().deliver({ status: 304, headers, data: "" });

  await pass(999);
  expect(network.sent).toHaveLength(sentBefore);
  await pass(4001);
  expect(waits()).toHaveLength(2);
  expect(offlineStates).not.toContain(true);
});

test("500 phones that were cut off together come back spread over seconds", async () => {
  const { time } = (await startScene()).world;
  const cutAt = time.now();
  const perSecond = [0, 0, 0, 0, 0];
  for (let phone = 0; phone < 500; phone++) {
    const stop = keepHearing(async (wait) => {
      if (wait) throw new Error("The server is stopping");
      perSecond[Math.floor((time.now() - cutAt) / 1000)] += 1;
      stop();
    }, ALWAYS);
  }

  await time.pass(5000);

  expect(perSecond.reduce((sum, count) => sum + count)).toBe(500);
  // 125 are expected, give or take 10.
  expect(Math.max(...perSecond)).toBeLessThan(200);
});

test("out of view it asks nothing, and with no connection to spare it polls", async () => {
  const { network, attention, offlineStates, pass } = await startHearing();
  const sentBefore = network.sent.length;
  const sentSince = () => network.sent.slice(sentBefore).map(({ route }) => route);

  Object.assign(attention, { isInView: () => false }).change();
  await pass(120_000);
  expect(sentSince()).toEqual([]);

  Object.assign(attention, { isInView: () => true, mayWait: () => false }).change();
  await pass(40_000);
  expect(sentSince()).toEqual(["GET /sync", "GET /sync"]);
  expect(offlineStates).not.toContain(true);
});
