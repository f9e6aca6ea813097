import { DAY_MS, weekStartOf } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import {
  describeChange,
  summarize,
} from "../../apps/mobile/src/components/common/refresh/describeFindings";
import { currentDaysOf } from "../../apps/mobile/src/data/weeks/knownWeeks";
import { weekResource } from "../../apps/mobile/src/data/weeks/week";
import { createPhone } from "./rig/phone";
import { startScene } from "./rig/scene";

const THIS_WEEK = "2027-01-04";

/** Pulls on Week. Gives the line that is shown, and what a tap on it lists. */
async function pullOnWeek({ phone, world }, { start = THIS_WEEK, memberId, handle } = {}) {
  const { withPull, pullWeek } = phone.workspace;
  const pulled = withPull(() => pullWeek({ start, memberId }));
  await phone.network.settle(handle);
  const findings = await pulled;
  const named = findings.changes.map((change) => describeChange(change, world.today()));
  return {
    line: summarize(findings, world.today()),
    list: named.map(({ title, lines }) => [title, ...lines].join(" / ")),
    marks: phone.workspace.marks.store.getState(),
  };
}

const edit = ({ world }, task, change) => world.ok(world.maria, `PATCH /tasks/${task.id}`, change);

test("a changed shift is told, and its days are marked from today on", async () => {
  const scene = await startScene();
  const shifts = [{ weekday: 4, start: "10:00", end: "18:00" }];
  await scene.world.ok(scene.world.maria, "PUT /shifts", { userId: scene.ana.userId, shifts });

  expect(await pullOnWeek(scene)).toEqual({
    line: "Shift changed",
    list: [
      "Shift changed on Thu 7 Jan / Shift 10:00–18:00",
      "Shift changed on Thu 14 Jan / Shift 10:00–18:00",
    ],
    marks: { "2027-01-07": "changed", "2027-01-14": "changed" },
  });
  expect((await pullOnWeek(scene)).line).toBe("Up to date");
});

test("a task for next week is told, and one for next month is not 'Up to date'", async () => {
  const scene = await startScene();
  const { id } = await scene.world.assign(scene.ana, { date: "2027-01-12", title: "Windows" });
  expect(await pullOnWeek(scene)).toEqual({
    line: "1 new next week",
    list: ["Windows / New on Tue 12 Jan, 09:00"],
    marks: { [id]: "new" },
  });

  await scene.world.assign(scene.ana, { date: "2027-02-12" });
  expect((await pullOnWeek(scene)).line).toBe("Changes loaded");
});

test.each([
  ["2027-01-07", "Moved to Thursday"],
  ["2027-01-12", "Moved to Tuesday"],
  ["2027-01-13", "Moved to Wed 13 Jan"],
  ["2027-03-01", "Moved to Mon 1 Mar"],
])("a task moved to %s is '%s'", async (date, line) => {
  const scene = await startScene();
  await edit(scene, scene.task, { date });

  expect((await pullOnWeek(scene)).line).toBe(line);
});

test("each change is named", async () => {
  const scene = await startScene({ taskCount: 5 });
  const { world, phone, network, tasks } = scene;
  await phone.complete(tasks[4]);
  await network.settle();
  await edit(scene, tasks[0], { start: "14:00", points: 5 });
  await edit(scene, tasks[1], { date: "2027-01-07" });
  await edit(scene, tasks[2], { assigneeId: world.ben.userId });
  await world.ok(world.maria, `DELETE /tasks/${tasks[3].id}`);
  await world.ok(world.maria, `POST /tasks/${tasks[4].id}/reopen`);

  const { line, list } = await pullOnWeek(scene);
  expect(line).toBe("1 reopened, 1 changed, 1 moved to Thursday, 2 removed");
  expect(list.sort()).toEqual([
    "Room 101 / Changed on Wed 6 Jan / Starts at 14:00, was 09:00 / Points: 5, was 20",
    "Room 102 / Moved from Wed 6 Jan to Thu 7 Jan",
    "Room 103 / Removed from Wed 6 Jan",
    "Room 104 / Removed from Wed 6 Jan",
    "Room 105 / Reopened, from Wed 6 Jan",
  ]);
});

test("what came in by itself is told by the next pull, unless she has opened it", async () => {
  const scene = await startScene();
  const { world, phone, network, ana } = scene;
  const opened = await world.assign(ana);
  await world.assign(ana, { title: "Not opened" });
  await Promise.all([phone.workspace.check(), network.settle()]);
  phone.workspace.markOpened(opened.id);

  expect((await pullOnWeek(scene)).list).toEqual(["Not opened / New on Wed 6 Jan, 09:00"]);
  expect((await pullOnWeek(scene)).line).toBe("Up to date");
});

const arriveByItself = ({ phone, network }) =>
  Promise.all([phone.workspace.check(), network.settle()]);

test("what she has not seen is still told after a restart, and only once", async () => {
  const scene = await startScene({ taskCount: 3 });
  const { world, phone, ana, tasks } = scene;
  await edit(scene, tasks[0], { start: "14:00" });
  await world.ok(world.maria, `DELETE /tasks/${tasks[1].id}`);
  await edit(scene, tasks[2], { points: 5 });
  const shifts = [{ weekday: 1, start: "10:00", end: "18:00" }];
  await world.ok(world.maria, "PUT /shifts", { userId: ana.userId, shifts });
  await arriveByItself(scene);
  phone.workspace.markOpened(tasks[2].id);
  await world.time.pass(0);

  await scene.reopen();
  expect((await pullOnWeek(scene)).list.sort()).toEqual([
    "Room 101 / Changed on Wed 6 Jan / Starts at 14:00, was 09:00",
    "Room 102 / Removed from Wed 6 Jan",
    "Shift changed on Mon 11 Jan / Shift 10:00–18:00",
  ]);
  await world.time.pass(0);
  await scene.reopen();
  expect((await pullOnWeek(scene)).line).toBe("Up to date");
});

test.each([
  [[{ start: "12:00" }, { start: "14:00" }], ["Changed on Wed 6 Jan / Starts at 14:00, was 09:00"]],
  [[{ start: "12:00" }, { start: "09:00" }], []],
  [[{ date: "2027-01-12" }], ["Moved from Wed 6 Jan to Tue 12 Jan"]],
  [[{ date: "2027-01-12" }, { date: "2027-01-07" }], ["Moved from Wed 6 Jan to Thu 7 Jan"]],
  [[{ date: "2027-01-12" }, { date: "2027-01-06" }], []],
])("the unseen edits %j are told as what they come to", async (edits, told) => {
  const scene = await startScene();
  for (const change of edits) {
    await scene.world.time.pass(1000);
    await edit(scene, scene.task, change);
    await scene.reopen();
  }
  await scene.reopen();

  expect((await pullOnWeek(scene)).list).toEqual(told.map((line) => `Room 101 / ${line}`));
});

test("a task that came and went unseen is no news", async () => {
  const scene = await startScene();
  const { id } = await scene.world.assign(scene.ana);
  await arriveByItself(scene);
  await scene.world.ok(scene.world.maria, `DELETE /tasks/${id}`);
  await arriveByItself(scene);

  expect((await pullOnWeek(scene)).line).toBe("Up to date");
});

test("a second pull, made before the first has ended, tells the news", async () => {
  const scene = await startScene();
  await scene.world.assign(scene.ana);
  await arriveByItself(scene);
  scene.phone.workspace.pullWeek({ start: THIS_WEEK });

  expect((await pullOnWeek(scene)).line).toBe("1 new");
});

test("a task completed without being opened is neither new nor changed, offline too", async () => {
  const scene = await startScene();
  const { world, phone, network, ana, task } = scene;
  const added = await world.assign(ana);
  await edit(scene, task, { start: "14:00" });
  await arriveByItself(scene);
  const marks = phone.workspace.marks.store;
  expect(marks.getState()).toEqual({ [added.id]: "new", [task.id]: "changed" });

  await phone.setOnline(false);
  for (const each of [added, task]) await phone.complete(phone.shows.task(each));
  expect(marks.getState()).toEqual({});

  await edit(scene, task, { durationMin: 45 });
  await phone.setOnline(true);
  await network.settle();
  expect(await pullOnWeek(scene)).toEqual({ line: "Up to date", list: [], marks: {} });
});

test("a new task that she completes on another phone loses its mark on this one", async () => {
  const scene = await startScene();
  const added = await scene.world.assign(scene.ana);
  await arriveByItself(scene);
  await scene.world.ok(scene.ana, `POST /tasks/${added.id}/complete`, {});

  const { list, marks } = await pullOnWeek(scene);
  expect([list, marks]).toEqual([[], {}]);
});

test("her own completion is no news", async () => {
  const scene = await startScene();
  await scene.phone.complete(scene.task);
  await scene.network.settle();

  expect(await pullOnWeek(scene)).toEqual({ line: "Up to date", list: [], marks: {} });
});

test("what cannot be fetched is neither 'Up to date' nor 'removed'", async () => {
  const scene = await startScene();
  await edit(scene, scene.task, { date: "2027-01-12" });
  const handle = (exchange) =>
    exchange.route.endsWith(THIS_WEEK) ? exchange.deliver() : exchange.lose();

  const { line } = await pullOnWeek(scene, { handle });
  expect(line).toBe("1 moved or removed. Some changes couldn't be loaded");
});

test.each([2, 5])(
  "a task reopened %i weeks on is due on both phones until it is deleted",
  async (weeks) => {
    const scene = await startScene();
    const { world, phone, network, task, ana } = scene;
    for (let week = 0; week < weeks; week++) {
      await world.time.sleep(7 * DAY_MS);
      for (const person of [ana, world.maria]) await world.ok(person, "GET /me");
      await scene.reopen();
    }
    const marias = createPhone(world);
    await marias.restart();
    await marias.signIn(world.maria);
    const start = weekStartOf(world.today());
    const views = [
      [scene, { start }],
      [
        { world, phone: marias },
        { start, memberId: ana.userId },
      ],
    ];
    async function pullAndSeeDue([viewer, address]) {
      const { line } = await pullOnWeek(viewer, address);
      const days = currentDaysOf(
        viewer.phone.workspace.weeks.getState(),
        world.today(),
        address.memberId,
      );
      const open = days.flatMap((day) => day.tasks).filter(({ status }) => status === "assigned");
      return [line, open.map(({ title }) => title)];
    }
    for (const view of views) await pullAndSeeDue(view);

    await world.ok(world.maria, `POST /tasks/${task.id}/reopen`);
    for (const view of views)
      expect(await pullAndSeeDue(view)).toEqual(["1 reopened", ["Room 101"]]);

    // She browses to its own week, whose copy then goes stale.
    await Promise.all([phone.workspace.own.ensure(weekResource(task.date)), network.settle()]);
    await world.ok(world.maria, `DELETE /tasks/${task.id}`);
    for (const view of views) expect(await pullAndSeeDue(view)).toEqual(["1 removed", []]);
  },
);

test("a pull while a request hangs is a new try, and ends both", async () => {
  const { world, phone, network, ana } = await startScene();
  const first = phone.pull();
  await world.time.pass(3000);
  const hanging = [...network.open];
  await world.assign(ana);

  const ends = await Promise.all([first, phone.pull(), network.settle(undefined, hanging)]);

  expect(ends).toEqual([undefined, undefined, undefined]);
  expect(phone.shows.day().tasks).toHaveLength(2);
  await world.time.pass(12_000);
  expect(phone.session.http.connection.getState().isOffline).toBe(false);
});

test("on a slow network a new try does not throw the first answer away", async () => {
  const { world, phone, ana, slowPull } = await startScene();
  await world.assign(ana);
  const { read } = await slowPull();
  await world.time.pass(3000);
  await slowPull();
  await read.deliver();

  expect(phone.shows.day().tasks).toHaveLength(2);
});
