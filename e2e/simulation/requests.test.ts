import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, PERIODS, weekStartOf } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { prefsResource } from "../../apps/mobile/src/data/own/resources";
import { createDice } from "./random/dice";
import { saidBy, shownOn } from "./rig/agreement";
import { isCompletion } from "./rig/network";
import { requestsOf, startScene } from "./rig/scene";

async function expectTrue({ world, phone, ana }) {
  const weeks = [-7, 0, 7].map((days) => addDays(weekStartOf(world.today()), days));
  expect(shownOn(phone, weeks, PERIODS)).toEqual(await saidBy(world, ana, weeks, PERIODS));
  expect(phone.shows.profile().badges).toEqual((await world.ok(ana, "GET /me/profile")).badges);
}

test("opening the app or returning to it with nothing changed takes one request", async () => {
  const scene = await startScene();
  for (const open of [scene.phone.restart, scene.phone.wake]) {
    await scene.world.time.pass(HOUR_MS);
    expect(await requestsOf(scene, open)).toEqual(["GET /sync"]);
    expect(scene.phone.shows.updatedAt()).toBe(scene.world.time.now());
  }
});

test("a new day adds only the tallies", async () => {
  const scene = await startScene();
  await scene.phone.setOnline(false);
  await scene.world.time.sleep(DAY_MS);
  scene.network.isOnline = true;

  expect(await requestsOf(scene, scene.phone.restart)).toEqual(["GET /sync", "GET /stats"]);
  await expectTrue(scene);
});

test("a completion takes one request, and leaves every screen true and nothing to fetch", async () => {
  const scene = await startScene({ taskCount: 2 });
  const { world, phone, tasks } = scene;
  for (const task of tasks) {
    await world.time.pass(HOUR_MS);
    expect(await requestsOf(scene, () => phone.complete(task))).toEqual(["POST /tasks/complete"]);
    await expectTrue(scene);
  }

  expect(phone.shows.profile().badges[0].earnedAt).not.toBeNull();
  expect(await requestsOf(scene, phone.restart)).toEqual(["GET /sync"]);
  await expectTrue(scene);
});

test("three completions in a row take three, and only one sent alone or last brings the rest", async () => {
  const scene = await startScene({ taskCount: 3 });
  const { phone, network, tasks } = scene;
  network.sent.length = 0;
  for (const task of tasks) await scene.tap(task);
  await network.settle();

  expect(network.sent.map(({ body }) => "sync" in body)).toEqual([true, false, true]);
  expect(phone.actions).toEqual([]);
  await expectTrue(scene);
});

test("a task reopened five weeks on is completed in one request too", async () => {
  const scene = await startScene();
  const { world, phone, task, ana } = scene;
  for (let week = 0; week < 5; week++) {
    await world.time.sleep(7 * DAY_MS);
    for (const person of [ana, world.maria]) await world.ok(person, "GET /me");
    await scene.reopen();
  }
  await world.ok(world.maria, `POST /tasks/${task.id}/reopen`);
  await scene.reopen();

  const sent = await requestsOf(scene, () => phone.complete(phone.shows.task(task)));

  expect(sent).toEqual(["POST /tasks/complete"]);
  expect(phone.shows.task(task).status).toBe("completed");
  await expectTrue(scene);
});

test("an open app learns of a change by its check, whatever the toggles", async () => {
  const scene = await startScene();
  const { world, phone, ana } = scene;
  expect(await requestsOf(scene, phone.workspace.check)).toEqual(["GET /sync"]);

  await world.ok(ana, "PUT /prefs", { newTask: false });
  expect(await requestsOf(scene, phone.workspace.check)).toEqual(["GET /sync", "GET /prefs"]);
  expect(phone.workspace.own.peek(prefsResource).data.newTask).toBe(false);

  await world.assign(ana);
  await requestsOf(scene, phone.workspace.check);
  expect(phone.shows.day().tasks).toHaveLength(2);
  expect(await requestsOf(scene, phone.workspace.check)).toEqual(["GET /sync"]);
});

test("a restored server that has reached the same revision again is not taken for unchanged", async () => {
  const scene = await startScene();
  const { world, phone, ana, task } = scene;
  const { revision } = phone.shows.day();
  await world.time.pass(MINUTE_MS);
  await world.ok(world.maria, `PATCH /tasks/${task.id}`, { title: "Entered again" });
  await world.sql(`update memberships set revision = ${revision} where user_id = '${ana.userId}'`);
  await scene.reopen();

  expect(phone.shows.task(task).title).toBe("Entered again");
});

test.each([1, 2, 3, 4, 5, 6])(
  "after any mix of changes one check makes the phone true: seed %i",
  async (seed) => {
    const scene = await startScene({ taskCount: 4 });
    const { world, phone, network, ana } = scene;
    const { maria } = world;
    const dice = createDice(seed);
    const tasks = [...scene.tasks];
    const someDate = () => addDays(world.today(), dice.pick([0, 0, 1, 6, 20]));
    const onSomeTask = (route: string, body?) =>
      world.call(maria, route.replace("{id}", dice.pick(tasks).id), body);
    const changes = [
      async () => tasks.push(await world.assign(ana, { date: someDate() })),
      () => onSomeTask("PATCH /tasks/{id}", { date: someDate() }),
      () => onSomeTask("POST /tasks/{id}/reopen"),
      () => onSomeTask("DELETE /tasks/{id}"),
      () => world.ok(maria, `PATCH /task-types/${tasks[0].typeId}`, { name: world.newId() }),
      () => world.call(ana, `POST /tasks/${dice.pick(tasks).id}/complete`),
      () => world.time.sleep(dice.pick([MINUTE_MS, DAY_MS, 3 * DAY_MS])),
      phone.restart,
    ];

    for (let round = 0; round < 12; round++) {
      await dice.pick(changes)();
      const open = phone.shows.day()?.tasks.find((task) => task.status === "assigned");
      if (open && dice.pick([true, false])) await phone.complete(open);
      await network.settle();
      await requestsOf(scene, phone.workspace.check);
      await expectTrue(scene);
    }
  },
);

test.each(["a change of network", "a restart", "a check that is answered"])(
  "completions that waited offline are not fetched again partway, after %s",
  async (cause) => {
    const scene = await startScene({ taskCount: 3 });
    const { world, phone, network, tasks } = scene;
    await phone.setOnline(false);
    for (const task of tasks) await phone.complete(task);
    await world.time.pass(MINUTE_MS / 2);
    network.isOnline = true;
    const reconnect = {
      "a change of network": phone.wake,
      "a restart": phone.restart,
      "a check that is answered": phone.workspace.check,
    }[cause];

    const sent = await requestsOf(scene, reconnect, async (exchange) => {
      // A completion overtakes the sync, which then shows a revision that no copy has yet.
      await network.open.find(isCompletion)?.reachServer();
      await exchange.deliver();
    });

    expect(sent.filter((route) => route !== "GET /sync")).toEqual(
      tasks.map(() => "POST /tasks/complete"),
    );
    expect(sent.length).toBeLessThanOrEqual(tasks.length + 1);
    await expectTrue(scene);
  },
);
