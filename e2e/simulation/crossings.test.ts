import { addDays, DAY_MS, HOUR_MS, toInstant } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { noteToOffer } from "../../apps/mobile/src/data/queue/taps";
import { lastDateToSend } from "../../packages/pending-actions";
import { startScene } from "./rig/scene";

const CHANGED = "Task changed by your manager.";

/** Ana completes her last task offline at 23:40. It is then 07:00, and she is still offline. */
async function completedLastNight(options = {}) {
  const scene = await startScene({ now: "2027-01-06T23:40Z", ...options });
  const { world, phone, network, task, ana } = scene;
  await phone.setOnline(false);
  for (const each of scene.tasks) await phone.complete(each, "The tap drips");
  const completedAt = toInstant(world.time.now());
  await world.time.sleep(7 * HOUR_MS + 20 * 60_000);

  return {
    ...scene,
    completedAt,
    edit: (change) => world.ok(world.maria, `PATCH /tasks/${task.id}`, change),
    stored: () => world.ok(world.maria, `GET /tasks/${task.id}`),
    points: () => scene.pointsOf(ana),
    async reconnect() {
      await phone.setOnline(true);
      await network.settle();
    },
    async completeAgain() {
      const [refused] = phone.actions;
      await phone.complete(phone.shows.card(refused).repeatOn, refused.note, refused);
      await network.settle();
    },
  };
}

test("a task that was reopened because it looked missed is completed at her own time", async () => {
  const { world, phone, task, completedAt, reconnect, stored, points } = await completedLastNight();
  await world.ok(world.maria, `POST /tasks/${task.id}/reopen`, { seenStatus: "missed" });
  await reconnect();

  expect(await stored()).toMatchObject({ completedAt, note: "The tap drips" });
  expect([phone.actions, phone.toasts, await points()]).toEqual([[], [], 30]);
});

test("a task that was moved to today is reverted, and one tap completes it today", async () => {
  const { world, phone, edit, reconnect, completeAgain, stored, points } =
    await completedLastNight();
  await edit({ date: world.today() });
  await reconnect();
  expect(phone.toastTexts[0]).toContain(`${CHANGED}\n“Room 101”\nIt was moved to Thu 7 Jan.`);
  expect(await points()).toBe(0);
  await completeAgain();

  const completedAt = toInstant(world.time.now());
  expect(await stored()).toMatchObject({ date: "2027-01-07", completedAt, note: "The tap drips" });
  expect(phone.actions).toEqual([]);
});

test("a rewritten task is not paid, and one tap completes it at her own time", async () => {
  const { phone, completedAt, edit, reconnect, completeAgain, stored, points } =
    await completedLastNight();
  await edit({ title: "Clean the pool", description: "Both filters", points: 90 });
  await reconnect();
  expect(phone.toastTexts[0]).toContain(
    "Its title is now “Clean the pool”.\nIts description was changed.",
  );
  expect(await points()).toBe(0);
  await completeAgain();

  expect(await stored()).toMatchObject({ completedAt, note: "The tap drips" });
  expect([phone.actions, await points()]).toEqual([[], 100]);
});

test("a task that was moved to tomorrow can be completed again tomorrow, not before", async () => {
  const { world, phone, network, edit, reconnect, completeAgain, points } =
    await completedLastNight();
  await edit({ date: addDays(world.today(), 1) });
  await reconnect();
  expect(phone.shows.card(phone.actions[0])).toMatchObject({
    headline: CHANGED,
    repeatOn: undefined,
  });

  await world.time.sleep(DAY_MS);
  await network.settle();
  await completeAgain();
  expect([phone.actions, await points()]).toEqual([[], 30]);
});

test("a card follows a task that changes again, so one tap never completes unseen wording", async () => {
  const { phone, edit, reconnect } = await completedLastNight();
  for (const title of ["Second wording", "Third wording"]) {
    await edit({ title });
    await reconnect();
    const { reasons, repeatOn } = phone.shows.card(phone.actions[0]);
    expect([reasons[0], repeatOn.title]).toEqual([`Its title is now “${title}”.`, title]);
  }
});

test("a task that went to someone else says so, and cannot be completed again", async () => {
  const { world, phone, edit, reconnect } = await completedLastNight();
  await edit({ assigneeId: world.ben.userId });
  await reconnect();

  const { reasons, repeatOn } = phone.shows.card(phone.actions[0]);
  expect([reasons[0], repeatOn]).toEqual([
    "It was taken off your list before your work arrived.",
    undefined,
  ]);
});

test("the note of a refused completion is in the task's field, and the refusal goes when it is redone", async () => {
  const { world, phone, task, edit, reconnect, reopen } = await completedLastNight();
  await edit({ date: world.today() });
  await reconnect();
  await reopen();
  expect(noteToOffer(phone.state.account, task.id)).toBe("The tap drips");

  await phone.setOnline(false);
  await phone.complete(phone.shows.task(task), "The tap still drips");
  await phone.restart();
  expect(phone.actions).toMatchObject([{ note: "The tap still drips", refusal: null }]);
});

test.each([true, false])(
  "changed points are told, with the true figure (online: %s)",
  async (isOnline) => {
    const { world, phone, network, task, pointsOf, ana } = await startScene();
    await world.ok(world.maria, `PATCH /tasks/${task.id}`, { points: 2 });
    network.isOnline = isOnline;
    expect(await phone.complete(task)).toMatchObject({ shownPoints: 20, shownBonus: 10 });
    await phone.setOnline(true);
    await network.settle();

    expect(phone.toastTexts).toEqual([
      "You earned 2 points, not 20.\n“Room 101”\nYour manager changed its points.",
    ]);
    expect(await pointsOf(ana)).toBe(12);
  },
);

test("a bonus that now waits is told, and no longer once it is earned", async () => {
  const { world, phone, network, task, ana } = await startScene();
  const added = await world.assign(ana, { title: "Fold towels" });
  await phone.complete(task);
  await network.settle();
  expect(phone.toastTexts).toEqual([
    "The 10-point bonus now waits.\n“Room 101”\nYour manager added or changed “Fold towels”, which is still to do.",
  ]);

  expect(await phone.complete(added)).toMatchObject({ shownBonus: 10 });
  await network.settle();
  expect(phone.actions).toEqual([]);
});

test("a card about a waiting bonus follows the day", async () => {
  const { world, phone, network, task, ana } = await startScene();
  const added = await world.assign(ana, { title: "Fold towels" });
  await phone.complete(task);
  await network.settle();
  await world.time.sleep(DAY_MS);
  await network.settle();
  expect(phone.shows.card(phone.actions[0]).headline).toBe("The 10-point bonus was not earned.");

  await world.ok(world.maria, `DELETE /tasks/${added.id}`);
  await phone.wake();
  await network.settle();
  expect(phone.shows.card(phone.actions[0])).toMatchObject({
    headline: "",
    isBonusEarnedSince: true,
  });
});

test("a task that is added after she finished offline takes no bonus, and nothing is said", async () => {
  const { world, phone, network, task, ana, pointsOf } = await startScene();
  await phone.setOnline(false);
  await phone.complete(task);
  await world.time.sleep(HOUR_MS);
  await world.assign(ana);
  await phone.setOnline(true);
  await network.settle();

  expect([phone.toasts, await pointsOf(ana)]).toEqual([[], 30]);
});

test("news that comes in the background has its toast when the app is opened, once", async () => {
  const { phone, edit, network, reopen } = await completedLastNight({ taskCount: 2 });
  await edit({ points: 2 });
  phone.isInForeground = false;
  network.isOnline = true;
  await reopen();
  expect([phone.toasts, phone.actions.length]).toEqual([[], 1]);

  await phone.wake();
  await reopen();
  expect(phone.toasts).toEqual(["You earned 2 points, not 20."]);
});

test("work that arrives after 14 days is told that it came too late, and keeps its note", async () => {
  const { world, phone, reconnect } = await completedLastNight();
  await world.time.sleep(14 * DAY_MS);
  await reconnect();

  expect(phone.toasts).toEqual(["This work came too late."]);
  expect(phone.actions).toMatchObject([{ note: "The tap drips", refusal: { kind: "tooLate" } }]);
});

test("work that arrives on the last date of its warning counts", async () => {
  const { world, phone, reconnect, points } = await completedLastNight();
  await world.time.sleep(13 * DAY_MS + 16 * HOUR_MS);
  expect(lastDateToSend(phone.actions[0], world.time.now())).toBe(world.today());
  await reconnect();

  expect(await points()).toBe(30);
});

test("Confirm at 00:00:05 offline is refused on the spot, and the note outlasts a restart", async () => {
  const { world, phone, task } = await startScene({ now: "2027-01-06T23:59:50Z" });
  await phone.setOnline(false);
  await world.time.pass(15_000);
  await expect(phone.complete(task, "Lamp broken")).rejects.toMatchObject({
    refusal: { kind: "missed" },
  });
  await phone.restart();

  expect([phone.actions, phone.shows.task(task).status]).toEqual([[], "missed"]);
  expect(phone.state.account.drafts.byTask.getState()).toEqual({
    [task.id]: { text: "Lamp broken", title: "Room 101" },
  });
});

test("a draft that release 1.0.0 stored is in the task's field", async () => {
  const { phone, disk, ana, task } = await startScene();
  disk.items.set(`shiftpoints.draft.${ana.userId}.${task.id}`, '{"half a');
  await phone.restart();

  expect(noteToOffer(phone.state.account, task.id)).toBe('{"half a');
});
