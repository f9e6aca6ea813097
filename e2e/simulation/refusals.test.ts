import { expect, test } from "vitest";

import { noteToOffer } from "../../apps/mobile/src/data/queue/taps";
import { isCompletion } from "./rig/network";
import { startScene } from "./rig/scene";

const CHANGED = "Task changed by your manager.";
const GONE = { refusal: { kind: "changed", how: "takenAway" } };

/** Ana has completed all of her tasks offline, a minute ago. */
async function completedOffline(taskCount: number) {
  const scene = await startScene({ taskCount });
  const { world, phone, network, tasks } = scene;
  await phone.setOnline(false);
  for (const task of tasks) await phone.complete(task, "The tap drips");
  await world.time.sleep(60_000);
  return {
    ...scene,
    remove: (task) => world.ok(world.maria, `DELETE /tasks/${task.id}`),
    edit: (task, change) => world.ok(world.maria, `PATCH /tasks/${task.id}`, change),
    card: () => phone.shows.card(phone.actions[0]),
    async reconnect(handle?) {
      await phone.setOnline(true);
      await network.settle(handle);
    },
  };
}

const withoutReads = (exchange) => (isCompletion(exchange) ? exchange.deliver() : exchange.lose());

test.each([
  ["deleted", "DELETE", () => undefined],
  ["reassigned", "PATCH", (world) => ({ assigneeId: world.ben.userId })],
  ["moved", "PATCH", () => ({ date: "2027-01-07" })],
])("Confirm on a task known to be %s is refused on the spot", async (_, method, change) => {
  const { world, phone, network, task } = await startScene();
  await world.ok(world.maria, `${method} /tasks/${task.id}`, change(world));
  await phone.wake();
  await network.settle();

  await expect(phone.complete(task, "Lamp broken")).rejects.toMatchObject(GONE);
  await expect(phone.workspace.flag(task, "broken", "Lamp broken")).rejects.toMatchObject(GONE);
  await phone.restart();
  expect([phone.actions, noteToOffer(phone.state.account, task.id)]).toEqual([[], "Lamp broken"]);
});

test("Confirm on a task that has just been excused counts, as its toast says", async () => {
  const { world, phone, network, task, ana, pointsOf } = await startScene({ taskCount: 2 });
  await world.ok(world.maria, `POST /tasks/${task.id}/excuse`);
  await phone.wake();
  await network.settle();

  expect(await phone.complete(task)).toMatchObject({ shownPoints: 20 });
  await network.settle();
  expect(await pointsOf(ana)).toBe(20);
});

test("a refusal alone tells the phone that a task is gone, and nothing of the bonus", async () => {
  const { phone, task, remove, reconnect, card } = await completedOffline(1);
  await remove(task);
  await reconnect(withoutReads);

  expect(card()).toMatchObject({
    reasons: ["It was deleted or given to someone else."],
    repeatOn: undefined,
  });
  await expect(phone.complete(phone.shows.task(task))).rejects.toMatchObject(GONE);
});

test("toast and card say that she has the bonus, if she has it without the refused task", async () => {
  const { phone, tasks, ana, remove, reconnect, card, pointsOf } = await completedOffline(2);
  await remove(tasks[1]);
  await reconnect();

  const reasons = [
    "It was deleted or given to someone else.",
    "You have the 10-point bonus all the same.",
  ];
  expect(await pointsOf(ana)).toBe(30);
  expect(card().reasons).toEqual(reasons);
  expect(phone.toastTexts).toEqual([[CHANGED, "“Room 102”", ...reasons].join("\n")]);
});

test("a card says that the bonus is not there, until it is", async () => {
  const { world, phone, task, ana, remove, reconnect, card } = await completedOffline(1);
  await remove(task);
  const added = await world.assign(ana);
  await reconnect();
  expect(card().reasons[1]).toBe("You don't have the 10-point bonus that you were shown.");

  await phone.complete(added);
  await reconnect();
  expect(card().reasons[1]).toBe("You have the 10-point bonus all the same.");
});

test("several refusals have one toast, which counts them", async () => {
  const { phone, tasks, remove, edit, reconnect, reopen } = await completedOffline(5);
  await edit(tasks[0], { points: 2 });
  for (const task of tasks.slice(1)) await remove(task);
  await reconnect();
  await reopen();

  expect(phone.toastTexts.map((text) => text.split("\n"))).toEqual([
    [
      CHANGED,
      "4 tasks were not accepted: “Room 102”, “Room 103”, “Room 104”, …",
      "1 task earned other points than you were shown.",
      "The details are under Unsent work.",
    ],
  ]);
});

test("a refusal is told even if the next request hangs", async () => {
  const { world, phone, network, task, remove } = await completedOffline(2);
  await remove(task);
  await phone.setOnline(true);
  await network.open.find(isCompletion).deliver();
  await world.time.pass(10_000);

  expect(phone.toasts).toEqual([CHANGED]);
});

test("a card follows a task that is given back, and one tap completes it at her own time", async () => {
  const { world, phone, task, ana, edit, reconnect, card } = await completedOffline(1);
  await edit(task, { assigneeId: world.ben.userId });
  await reconnect();
  expect(card()).toMatchObject({ isTaskGone: true, repeatOn: undefined });

  await edit(task, { assigneeId: ana.userId });
  await reconnect();
  expect([card().reasons[0], card().isTaskGone]).toEqual(["It has been given back to you.", false]);

  const [refused] = phone.actions;
  const { note, completedAt } = refused;
  await phone.complete(card().repeatOn, note, refused);
  await reconnect();
  expect(await world.ok(ana, `GET /tasks/${task.id}`)).toMatchObject({
    note,
    completedAt,
    flag: null,
  });
  expect(phone.actions).toEqual([]);
});

test("a card follows a reworded task that is then excused, and then deleted", async () => {
  const { world, task, edit, remove, reconnect, card } = await completedOffline(1);
  await edit(task, { title: "Clean the pool" });
  await reconnect();
  await world.ok(world.maria, `POST /tasks/${task.id}/excuse`);
  await reconnect();
  expect(card().reasons[0]).toBe("It was excused, and no longer counts.");

  await remove(task);
  await reconnect();
  expect([card().reasons[0], card().isTaskGone]).toEqual([
    "It is no longer on that day's list.",
    true,
  ]);
});
