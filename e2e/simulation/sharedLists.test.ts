import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, PERIODS, weekStartOf } from "@shiftpoints/rules";
import { expect, onTestFinished, test } from "vitest";

import { watchAchievements } from "../../apps/mobile/src/data/session/achievements";
import { ownDaysOf } from "../../apps/mobile/src/data/weeks/knownWeeks";
import { watchDays } from "../../apps/mobile/src/data/weeks/shownDays";
import { describeEarnings } from "../../apps/mobile/src/strings/describeNews";
import { saidBy, shownOn } from "./rig/agreement";
import { FRIDGE, LIGHTS, SHELF } from "./rig/proofScene";
import { requestsOf, startScene } from "./rig/scene";

/** Beside Ana's own `task`, she and Ben share a daily list of 22:00 tasks, worth 10 points each. */
async function startListScene({ item = {}, titles = ["Bins", "Floor", "Till"], ...terms } = {}) {
  const scene = await startScene();
  const { world, phone, ana } = scene;
  const { maria, ben } = world;
  const size = { typeId: maria.taskTypes[0].id, start: "22:00", durationMin: 10, points: 10 };
  const routine = await world.ok(maria, "POST /routines", {
    name: "Closing",
    mode: "anyone",
    assigneeIds: [ana.userId, ben.userId],
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7] },
    from: world.today(),
    until: addDays(world.today(), 2),
    items: titles.map((title) => ({ title, ...size, ...item })),
    ...terms,
  });
  const hear = () => requestsOf(scene, phone.workspace.check);
  const requestsToJoin = await hear();
  const list = () => phone.shows.lists()[0];
  const weeks = () => [weekStartOf(world.today())];

  return {
    ...scene,
    requestsToJoin,
    hear,
    list,
    listed: list().open,
    openTitles: () => list()?.open.map(({ title }) => title),
    benDoes: ({ id }, body = {}) => world.ok(ben, `POST /tasks/${id}/complete`, body),
    change: (fields) => world.ok(maria, `PATCH /routines/${routine.id}`, fields),
    lastEventOf: async ({ id }) =>
      (await world.ok(maria, `GET /tasks/${id}/history`)).events.at(-1),
    card: () => phone.shows.card(phone.actions[0]),
    figures: () => shownOn(phone, weeks(), PERIODS),
    figuresOnServer: () => saidBy(world, ana, weeks(), PERIODS),

    async reconnect() {
      await phone.setOnline(true);
      await scene.network.settle();
    },

    async pull(handle?) {
      let findings = null;
      const start = async () => {
        findings = await phone.workspace.withPull(() =>
          phone.workspace.pullWeek({ start: weeks()[0] }),
        );
      };
      return { requests: (await requestsOf(scene, start, handle)).sort(), ...findings };
    },
  };
}

test("her lists are asked for only when they have changed, and never while she is on none", async () => {
  const scene = await startListScene();
  const { world, phone, listed, hear } = scene;
  expect(scene.requestsToJoin).toContain("GET /shared-tasks");
  expect(await requestsOf(scene, phone.restart)).toEqual(["GET /sync"]);

  await scene.benDoes(listed[0]);
  expect(await hear()).toEqual(["GET /sync", "GET /shared-tasks"]);
  expect(scene.list().done).toMatchObject([{ title: "Bins", userName: "Ben" }]);
  expect(await requestsOf(scene, () => phone.complete(listed[1]))).toEqual([
    "POST /tasks/complete",
    "GET /shared-tasks",
  ]);
  expect(await requestsOf(scene, () => phone.complete(scene.task))).toEqual([
    "POST /tasks/complete",
  ]);
  expect(await requestsOf(scene, phone.restart)).toEqual(["GET /sync"]);

  await scene.change({ assigneeIds: [world.ben.userId] });
  await hear();
  expect(phone.shows.lists()).toEqual([]);
  await world.time.sleep(7 * DAY_MS);
  expect(await requestsOf(scene, phone.restart)).not.toContain("GET /shared-tasks");
});

test("a pull fetches her lists, and says so if it could not", async () => {
  const { listed, benDoes, openTitles, pull } = await startListScene();
  expect(await pull()).toMatchObject({
    requests: ["GET /shared-tasks", "GET /week"],
    hasChanged: false,
  });

  await benDoes(listed[0]);
  expect(await pull()).toMatchObject({
    requests: ["GET /shared-tasks", "GET /sync", "GET /week"],
    hasChanged: true,
    isComplete: true,
  });
  expect(openTitles()).toEqual(["Floor", "Till"]);

  const loseLists = (exchange) =>
    exchange.route.includes("shared") ? exchange.lose() : exchange.deliver();
  expect(await pull(loseLists)).toMatchObject({ isComplete: false });
});

test("a pull finds the list that she is back on, though no sync has told of it", async () => {
  const { world, ana, change, hear, pull, openTitles } = await startListScene();
  await change({ assigneeIds: [world.ben.userId] });
  await hear();
  await change({ assigneeIds: [ana.userId, world.ben.userId] });

  expect(await pull()).toMatchObject({ hasChanged: true, isComplete: true });
  expect(openTitles()).toEqual(["Bins", "Floor", "Till"]);
});

test("someone who was never on a list pulls with one request", async () => {
  const scene = await startScene();
  const start = weekStartOf(scene.world.today());
  const pull = () => scene.phone.workspace.pullWeek({ start });
  expect(await requestsOf(scene, pull)).toEqual(["GET /week"]);
});

test("an offline tick shows as the server will count it, over a restart, and is paid once", async () => {
  const scene = await startListScene();
  const { world, phone, network, ana, listed } = scene;
  await phone.setOnline(false);
  await scene.reopen();
  const [tick, again] = await Promise.all([
    phone.complete(listed[0], "Full"),
    phone.complete(listed[0], "Full"),
  ]);
  expect(again.id).toBe(tick.id);
  expect(describeEarnings(tick)).toBe("Task completed. You earned 10 points.");

  await scene.reopen();
  expect(scene.openTitles()).toEqual(["Floor", "Till"]);
  expect(phone.shows.day()).toMatchObject({ completed: 0, counted: 1, points: 10, bonusPoints: 0 });
  const asColleagues = watchDays(phone.workspace, ownDaysOf, world.ben.userId).getState();
  expect(asColleagues.flatMap((day) => day.tasks)).toMatchObject([{ title: "Room 101" }]);
  const shownOffline = scene.figures();

  await phone.setOnline(true);
  await network.settle((exchange) => exchange.loseAnswer());
  await scene.reopen();
  expect(phone.actions).toEqual([]);
  expect(await scene.pointsOf(ana)).toBe(10);
  expect(shownOffline).toEqual(await scene.figuresOnServer());
});

test("her day is finished by her own last task, and not again by a shared one", async () => {
  const { phone, network, task, listed } = await startListScene();
  const moments = [];
  onTestFinished(watchAchievements(phone.workspace, (moment) => moments.push(moment)));
  for (const each of [listed[0], task, listed[1]]) {
    await phone.complete(each);
    await network.settle();
  }

  expect(moments.filter(({ kind }) => kind === "day")).toEqual([{ kind: "day", tasks: 1 }]);
});

test("the second is told who was first, and her points go back", async () => {
  const scene = await startListScene({ item: { steps: [FRIDGE] } });
  const { phone, listed } = scene;
  await phone.setOnline(false);
  await phone.answer(listed[0], FRIDGE, { typed: "9" });
  await phone.complete(listed[0], "Moved the milk");
  await scene.benDoes(listed[0], { results: [{ stepId: "fridge", value: 3 }] });
  await scene.reconnect();

  expect(phone.toastTexts.map((text) => text.split("\n"))).toEqual([
    [
      "Ben got there first.",
      "“Bins”",
      "You don't have the 10 points that you were shown.",
      "Your note and answers are in the task's history.",
      "Your manager has been told of the reading that was out of range.",
    ],
  ]);
  expect(phone.shows.profile().totalPoints).toBe(0);
  expect(await scene.lastEventOf(listed[0])).toMatchObject({
    kind: "also_completed",
    note: "Moved the milk",
    results: [{ value: 9 }],
  });
});

test("a refusal alone shows who did the task, and several share one toast that names her", async () => {
  const { phone, network, listed, list, benDoes } = await startListScene();
  await phone.setOnline(false);
  for (const task of listed.slice(0, 2)) {
    await phone.complete(task);
    await benDoes(task);
  }
  await phone.setOnline(true);
  await network.settle((exchange) => (exchange.body ? exchange.deliver() : exchange.lose()));

  expect(list()).toMatchObject({
    open: [{ title: "Till" }],
    done: [{ userName: "Ben" }, { userName: "Ben" }],
  });
  expect(phone.toasts).toEqual(["Ben got there first."]);
});

test.each(["confirms", "sends what she entered"])(
  "a colleague's tick comes while it is half answered, and she %s",
  async (deed) => {
    const scene = await startListScene({ item: { steps: [LIGHTS, FRIDGE, SHELF] } });
    const { world, phone, network, listed } = scene;
    const [task] = listed;
    await phone.answer(task, FRIDGE, { typed: "9" });
    await phone.takePhoto(task, SHELF);
    await phone.state.account.drafts.write(task.id, "It is warm", task.title);
    const results = [
      { stepId: "lights", done: true },
      { stepId: "fridge", value: 3 },
      { stepId: "shelf", photoId: world.newId() },
    ];
    await scene.benDoes(task, { results });
    await scene.reopen();

    const action = await (deed === "confirms"
      ? phone.complete(task, "It is warm")
      : phone.sendEntered(scene.list().done[0]));
    expect(describeEarnings(action)).toMatch(/^Ben got there first. .* without points.$/);
    expect(phone.shows.day().points).toBe(0);
    await network.settle();

    const event = await scene.lastEventOf(task);
    expect(event).toMatchObject({
      kind: "also_completed",
      note: "It is warm",
      results: [{ value: 9 }, { stepId: "shelf" }],
    });
    expect(network.sent.at(-1)).toMatchObject({
      route: `PUT /task-photos/${event.results[1].photoId}`,
      answer: { status: 204 },
    });
    expect((await world.ok(world.maria, "GET /problems")).problems).toMatchObject([
      { text: "It is warm", readings: [{ value: 9 }] },
    ]);
    expect([phone.actions, phone.toasts, scene.disk.keys("raft.")]).toEqual([[], [], []]);
  },
);

test("a task that is sent back leaves her day for the list, and a pull calls it reopened", async () => {
  const scene = await startListScene({ item: { needsCheck: true } });
  const { world, phone, network, listed } = scene;
  await phone.complete(listed[0]);
  await network.settle();
  await world.time.pass(MINUTE_MS);
  await world.ok(world.maria, `POST /tasks/${listed[0].id}/check`, { passed: false, note: "Lids" });

  expect((await scene.pull()).changes).toMatchObject([
    { kind: "reopened", task: { title: "Bins" } },
  ]);
  expect(phone.shows.day().points).toBe(0);
  const [again] = scene.list().open;
  expect(again).toMatchObject({ title: "Bins", check: { note: "Lids" } });

  await phone.complete(again);
  await network.settle();
  expect(await scene.pointsOf(scene.ana)).toBe(10);
});

test("a waiting tick can be called a mistake", async () => {
  const { world, phone, listed, reconnect } = await startListScene();
  await phone.setOnline(false);
  await phone.complete(listed[0]);
  await phone.workspace.flagMistake(phone.shows.task(listed[0]), "Wrong row");
  expect(phone.shows.task(listed[0]).flag.reason).toBe("mistake");
  await reconnect();

  expect((await world.ok(world.maria, "GET /board")).flagged).toMatchObject([
    { flag: { note: "Wrong row" } },
  ]);
});

test("a tick that crossed a pause is offered again once the list is back", async () => {
  const scene = await startListScene();
  const { world, phone, network, listed, change, card } = scene;
  await phone.setOnline(false);
  await phone.complete(listed[0], "Full");
  await world.time.pass(1000);
  await change({ paused: true });
  await scene.reconnect();
  expect(card().repeatOn).toBeUndefined();
  await expect(phone.complete(listed[1])).rejects.toMatchObject({ refusal: { how: "takenAway" } });

  await change({ paused: false });
  await scene.hear();
  expect(card().reasons[0]).toBe("It is on the list again.");
  await phone.complete(card().repeatOn, "Full", phone.actions[0]);
  await network.settle();
  expect([phone.actions, await scene.pointsOf(scene.ana)]).toEqual([[], 10]);
});

test("without signal, a night's list stays one list past midnight, and the next begins at noon", async () => {
  const scene = await startListScene({ overnight: true });
  const { world, phone, listed, list } = scene;
  const night = world.today();
  await scene.benDoes(listed[0]);
  await scene.hear();
  await phone.setOnline(false);

  await world.time.sleep(17 * HOUR_MS);
  await scene.reopen();
  await phone.complete(list().open[0]);
  expect(list()).toMatchObject({
    open: [{ title: "Till", date: night }],
    done: [{ title: "Floor" }, { title: "Bins" }],
  });

  await world.time.sleep(10 * HOUR_MS);
  expect(list()).toMatchObject({ open: Array(3).fill({ date: addDays(night, 1) }), done: [] });
  expect(phone.shows.day(night).points).toBe(10);
  await scene.reconnect();
  expect(await scene.pointsOf(scene.ana)).toBe(10);
});

test("of lists too large to store, today's are kept, and she is told of the rest", async () => {
  const titles = Array.from({ length: 200 }, (_, index) => `Item ${index}`);
  const scene = await startListScene({ titles, item: { description: "é".repeat(1000) } });
  const { world, phone } = scene;
  expect(phone.workspace.unstoredDates.getState().lists).toEqual([addDays(world.today(), 1)]);

  await phone.setOnline(false);
  await scene.reopen();
  expect(scene.list().open).toHaveLength(200);
});
