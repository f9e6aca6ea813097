import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, PERIODS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { prefsResource } from "../../apps/mobile/src/data/own/resources";
import { saidBy, shownOn } from "./rig/agreement";
import { startScene } from "./rig/scene";

test("pulls that overlap share one request, answered 304 when nothing changed", async () => {
  const { world, phone, network } = await startScene();
  const days = phone.workspace.weeks.getState();
  await world.time.pass(5000);
  network.sent.length = 0;
  const first = phone.pull();
  await world.time.pass(1000);
  await Promise.all([first, phone.pull(), network.settle()]);

  expect(network.sent).toMatchObject([
    { route: "GET /week?start=2027-01-04", answer: { status: 304 } },
  ]);
  expect(phone.shows.updatedAt()).toBe(world.time.now());
  expect(phone.workspace.weeks.getState()).toBe(days);
});

test("a pull does not settle for a request that left before it", async () => {
  const { world, phone, network, ana } = await startScene();
  await phone.wake();
  const early = [...network.open];
  for (const exchange of early) await exchange.reachServer();
  const added = await world.assign(ana);
  await Promise.all([phone.pull(), network.settle(undefined, early)]);
  await network.settle();

  expect(phone.shows.day().tasks).toHaveLength(2);
  expect(phone.workspace.marks.store.getState()).toEqual({ [added.id]: "new" });
});

test("a hanging server ends the pull at 15 s, and the data keeps its time", async () => {
  const { world, phone, task } = await startScene();
  const fetchedAt = phone.shows.updatedAt();
  const ended = phone.pull();
  await world.time.pass(15_000);

  expect((await ended).message).toBe("The server didn't answer in time.");
  expect([phone.shows.updatedAt(), phone.shows.task(task).id]).toEqual([fetchedAt, task.id]);
});

test("a server that was down is found again within a minute", async () => {
  const { world, phone, network, ana } = await startScene();
  await phone.setOnline(false);
  await world.assign(ana);
  network.isOnline = true;
  await world.time.pass(MINUTE_MS, network.settle);

  expect(phone.session.http.connection.getState().isOffline).toBe(false);
  expect(phone.shows.day().tasks).toHaveLength(2);
});

test("a refusal that comes as bytes, as for a photo, does not read as being offline", async () => {
  const { phone, network } = await startScene();
  const request = { method: "GET", path: "/photos/gone", responseType: "arraybuffer" };
  const ended = phone.workspace.send(request).catch((error) => error);
  await network.settle(async (exchange) => {
    await exchange.reachServer();
    const data = new TextEncoder().encode(exchange.answer.data).buffer;
    await exchange.deliver({ ...exchange.answer, data });
  });

  expect(await ended).toMatchObject({ status: 404 });
  expect(phone.session.http.connection.getState().isOffline).toBe(false);
});

test("a slow read does not undo a write that overtook it", async () => {
  const { world, phone, network, ana } = await startScene();
  const { own } = phone.workspace;
  const ended = own.pull(prefsResource);
  await world.time.pass(0);
  await network.open[0].reachServer();
  await world.time.pass(1000);
  const prefs = await world.ok(ana, "PUT /prefs", { morning: false });
  own.take(prefsResource, { data: prefs, serverTime: world.time.now() }, own.state.getState());
  await Promise.all([ended, network.settle()]);

  expect(own.peek(prefsResource).data.morning).toBe(false);
});

test("a write made during a pull shows although the pull's answer lacks it", async () => {
  const { world, phone, network, ana, slowPull } = await startScene();
  await slowPull();
  await world.assign(ana);
  await Promise.all([phone.workspace.refetchAll(), network.settle()]);

  expect([phone.shows.day().counted, phone.shows.stats("today").counted]).toEqual([2, 2]);
});

test("past midnight today moves and open tasks are missed, offline too", async () => {
  const { world, phone, tasks } = await startScene({ taskCount: 2, zone: "Asia/Kolkata" });
  await phone.setOnline(false);
  await phone.complete(tasks[0]);
  await world.time.pass(9.5 * HOUR_MS);

  expect(phone.workspace.shownTime.getState()).toBe(Date.parse("2027-01-07T00:00+05:30"));
  expect(tasks.map((task) => phone.shows.task(task).status)).toEqual(["completed", "missed"]);
  expect(phone.shows.stats("today").completionRate).toBeNull();
  expect(phone.shows.stats("week")).toMatchObject({ completionRate: 0.5, missed: 1 });
});

/** Ana's tasks are open again and her revision is lower, as in a backup from before her work. */
async function restoreBackup(world, tasks) {
  for (const { id } of tasks) await world.ok(world.maria, `POST /tasks/${id}/reopen`);
  await world.sql(`update memberships set revision = 0 where user_id = '${world.ana.userId}'`);
}

test("a server restored from a backup is believed at once, older weeks included", async () => {
  const { world, phone, network, ana, task, reopen } = await startScene();
  await phone.complete(task);
  await network.settle();
  await world.time.sleep(14 * DAY_MS);
  await reopen();
  await restoreBackup(world, [task]);
  await reopen();

  const weeks = [0, 7, 14].map((days) => addDays("2027-01-04", days));
  expect(phone.shows.profile().totalPoints).toBe(0);
  expect(shownOn(phone, weeks, PERIODS)).toEqual(await saidBy(world, ana, weeks, PERIODS));
});

test("a completion sent to a restored server stays completed", async () => {
  const { world, phone, network, tasks } = await startScene({ taskCount: 2 });
  await phone.complete(tasks[0]);
  await network.settle();
  await restoreBackup(world, [tasks[0]]);
  await phone.complete(tasks[1]);
  await network.settle((exchange) => (phone.actions[0] ? exchange.deliver() : exchange.lose()));

  expect(tasks.map((task) => phone.shows.task(task).status)).toEqual(["assigned", "completed"]);
});
