import { addDays, HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { isHeldUp } from "../../apps/mobile/src/data/session/keepInSync";
import { isCompletion, LOGIN_PAGE } from "./rig/network";
import { refusalOf, startScene } from "./rig/scene";

test("a completion in flight when the app is killed is sent again and credited once", async () => {
  const { phone, task, tap, reopen, pointsOf, ana, completionsSent } = await startScene();
  await tap(task, "Done early");
  await reopen();

  expect(completionsSent()).toHaveLength(2);
  expect(await pointsOf(ana)).toBe(30);
  expect(phone.actions).toEqual([]);
  expect(phone.shows.task(task)).toMatchObject({ status: "completed", note: "Done early" });
});

test("a lost answer ends in success, not in “Task changed”", async () => {
  const { world, phone, network, task, tap, pointsOf, ana } = await startScene();
  await (await tap(task, "Done early")).loseAnswer();
  expect(phone.actions).toMatchObject([{ tries: 1, lastError: "noConnection" }]);
  await world.time.pass(MINUTE_MS, network.settle);

  expect([phone.actions, phone.toasts]).toEqual([[], []]);
  expect(await pointsOf(ana)).toBe(30);
});

test("the timer, a reconnect and a pull together send each action once", async () => {
  const { world, phone, network, tasks } = await startScene({ taskCount: 3 });
  await phone.setOnline(false);
  for (const task of tasks) await phone.complete(task);
  await world.time.pass(MINUTE_MS - 1);
  network.isOnline = true;
  network.sent.length = 0;
  await Promise.all([world.time.pass(1), phone.wake(), phone.pull(), network.settle()]);

  expect(network.sent.filter(isCompletion)).toHaveLength(3);
  expect(phone.actions).toEqual([]);
});

test("a refused action and one that always fails hold up no other", async () => {
  const scene = await startScene({ taskCount: 3 });
  const { world, phone, network, tasks } = scene;
  const [deleted, failing, sound] = tasks;
  const sends = ({ id }) => scene.completionsSent().filter(({ route }) => route.includes(id));
  const serve = () =>
    network.settle((exchange) =>
      exchange.deliver(exchange.route.includes(failing.id) ? refusalOf(world, 500) : undefined),
    );
  await world.ok(world.maria, `DELETE /tasks/${deleted.id}`);
  for (const task of tasks) await phone.complete(task);
  await serve();
  await world.time.pass(HOUR_MS, serve);

  expect(tasks.map((task) => sends(task).length)).toEqual([1, 4, 1]);
  expect(phone.shows.task(sound)).toMatchObject({ receivedAt: expect.any(String) });
});

test("retries come after 1, 5 and 30 minutes, then every 30", async () => {
  const { world, phone, network, task } = await startScene();
  const start = world.time.now();
  const minutes = [];
  const loseAll = () =>
    network.settle((exchange) => {
      if (isCompletion(exchange)) minutes.push((world.time.now() - start) / MINUTE_MS);
      return exchange.lose();
    });
  await phone.complete(task);
  await loseAll();
  await world.time.pass(100 * MINUTE_MS, loseAll);

  expect(minutes).toEqual([0, 1, 6, 36, 66, 96]);
  expect(phone.actions).toMatchObject([{ tries: 6, nextTryAt: start + 126 * MINUTE_MS }]);
});

test.each([
  ["reconnecting", ({ phone }) => phone.wake()],
  ["opening the app", ({ phone }) => phone.restart()],
  ["a pull", ({ phone }) => void phone.pull()],
  ["signing in", ({ phone, ana }) => phone.signOut().then(() => phone.signIn(ana))],
])("%s sends at once, whatever the back-off says", async (_, act) => {
  const scene = await startScene();
  await (await scene.tap(scene.task)).lose();
  await act(scene);
  await scene.network.settle();

  expect(await scene.pointsOf(scene.ana)).toBe(30);
});

const proxy = (status: number) => (world) => ({ ...refusalOf(world, status), headers: {} });

test.each([
  ["408", (world) => refusalOf(world, 408)],
  ["429", (world) => refusalOf(world, 429)],
  ["500", (world) => refusalOf(world, 500)],
  ["503", (world) => refusalOf(world, 503)],
  ["a login page", () => LOGIN_PAGE],
  ["a 200 of another shape", (world) => refusalOf(world, 200)],
  ["a proxy's 401", proxy(401)],
  ["a proxy's 404", proxy(404)],
  ["a proxy's 502", proxy(502)],
])("%s is retried", async (_, answerFor) => {
  const { world, phone, network, task, tap, pointsOf, ana } = await startScene();
  await (await tap(task)).deliver(answerFor(world));
  expect(phone.actions).toMatchObject([{ tries: 1, refusal: null }]);
  expect(phone.shows.task(task).status).toBe("completed");

  await world.time.pass(MINUTE_MS, network.settle);
  expect(await pointsOf(ana)).toBe(30);
});

test("a completion reads as waiting after a moment, and times out at 15 s", async () => {
  const { world, phone, task, tap } = await startScene();
  const readsAsWaiting = () => isHeldUp(phone.actions[0], phone.workspace.shownTime.getState());
  await tap(task);
  expect(readsAsWaiting()).toBe(false);
  await world.time.pass(14_999);
  expect([readsAsWaiting(), phone.actions[0].tries]).toEqual([true, 0]);
  await world.time.pass(1);

  expect(phone.actions[0].lastError).toBe("timeout");
});

test("409 reverts the task, and keeps its title, time and note until dismissed", async () => {
  const { world, phone, network, task, reopen } = await startScene();
  await world.ok(world.maria, `PATCH /tasks/${task.id}`, { assigneeId: world.ben.userId });
  const { id, completedAt } = await phone.complete(task, " Tap drips ");
  await network.settle();
  expect(phone.shows.day()).toMatchObject({ tasks: [], points: 0 });
  await reopen();

  expect(phone.toasts).toEqual(["Task changed by your manager."]);
  expect(phone.actions).toMatchObject([{ title: "Room 101", note: "Tap drips", completedAt }]);
  await phone.state.account.queue.remove(id);
  await reopen();
  expect(phone.actions).toEqual([]);
});

test("a move and other refusals revert the task with their reason", async () => {
  const { world, phone, network, tasks, tap } = await startScene({ taskCount: 2 });
  await world.ok(world.maria, `PATCH /tasks/${tasks[0].id}`, { date: addDays(world.today(), 1) });
  await tap(tasks[0], "First");
  await network.settle();
  await (await tap(tasks[1], "Second")).deliver(refusalOf(world, 400));
  await network.settle();

  expect(phone.toasts).toEqual(["Task changed by your manager.", "Reason 400"]);
  expect(phone.actions.map(({ note }) => note)).toEqual(["First", "Second"]);
  expect(tasks.map((task) => phone.shows.task(task).status)).toEqual(["assigned", "assigned"]);
});

test("a note that another phone's completion has outdone is kept", async () => {
  const { world, phone, network, task, ana } = await startScene();
  await world.ok(ana, `POST /tasks/${task.id}/complete`, { note: "From the tablet" });
  await phone.complete(task, "From the phone");
  await network.settle();

  expect(phone.shows.task(task).note).toBe("From the tablet");
  expect(phone.actions).toMatchObject([{ note: "From the phone", refusal: { kind: "outdone" } }]);
});

test("if the action cannot be stored, the tap fails and the task stays open", async () => {
  const { phone, network, disk, task, completionsSent } = await startScene();
  await phone.state.account.drafts.write(task.id, "Half a note");
  disk.failsToWrite = (key) => key.includes("queue");
  await expect(phone.complete(task, "Half a note")).rejects.toThrow("The disk is full");
  await network.settle();

  expect(phone.shows.task(task).status).toBe("assigned");
  expect(completionsSent()).toEqual([]);
  expect(await phone.state.account.drafts.read(task.id)).toBe("Half a note");
});

test("an action stays until the answer that includes it is in storage", async () => {
  const { phone, network, disk, task } = await startScene();
  disk.failsToWrite = (key) => key.includes("cache");
  await phone.complete(task);
  await network.settle();
  await phone.restart();

  expect(phone.actions).toHaveLength(1);
  expect(phone.shows.task(task).status).toBe("completed");
});

test("a second tap on a waiting task adds no action, and its other note stays as a draft", async () => {
  const { phone, task, tap } = await startScene();
  await (await tap(task, "The tap drips")).lose();
  const { drafts } = phone.state.account;

  await phone.complete(task, "The tap drips ");
  expect(drafts.read(task.id)).toBeUndefined();
  await phone.complete(task, "And the lamp is out");

  expect(phone.actions).toMatchObject([{ note: "The tap drips" }]);
  expect(drafts.read(task.id)).toBe("And the lamp is out");
});
