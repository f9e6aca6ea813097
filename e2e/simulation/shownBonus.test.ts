import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { startScene } from "./rig/scene";

/** Ana finishes her day offline and is shown the bonus. Then she gets a task that her phone does not know. */
async function finishedBeforeNewWork() {
  const scene = await startScene();
  const { world, phone, network, task, ana } = scene;
  await phone.setOnline(false);
  await world.time.sleep(MINUTE_MS);
  expect(await phone.complete(task)).toMatchObject({ shownBonus: 10 });
  await world.time.sleep(MINUTE_MS);
  await world.assign(ana, { title: "Lobby" });
  await world.time.sleep(MINUTE_MS);

  return {
    ...scene,
    manage: (route, body?) => world.ok(world.maria, route, body),
    async reconnect() {
      await phone.setOnline(true);
      await network.settle();
    },
  };
}

test("she has her bonus although her finished task was excused after new work came", async () => {
  const { task, ana, manage, reconnect, pointsOf } = await finishedBeforeNewWork();
  await manage(`POST /tasks/${task.id}/excuse`);
  await reconnect();

  expect(await pointsOf(ana)).toBe(30);
});

test("Credit brings the bonus that she had earned before new work came", async () => {
  const { world, task, ana, manage, reconnect, pointsOf } = await finishedBeforeNewWork();
  await manage(`PATCH /tasks/${task.id}`, { assigneeId: world.ben.userId });
  await reconnect();
  await manage("POST /tasks/settle", { action: "credit", tasks: [{ id: task.id }] });

  expect(await pointsOf(ana)).toBe(30);
});

test.each([
  ["returns with her", false, "The 10-point bonus now waits."],
  ["is deleted meanwhile", true, "You don't have the 10-point bonus that you were shown."],
])(
  "she is told when a departure cost her a shown bonus, and its work %s",
  async (_, isDeleted, toast) => {
    const { world, phone, network, task, ana, pointsOf } = await startScene();
    await phone.setOnline(false);
    const lobby = await world.assign(ana, { title: "Lobby" });
    await world.time.sleep(MINUTE_MS);
    await phone.complete(task);
    await world.time.sleep(MINUTE_MS);
    await world.ok(world.maria, `PATCH /team/${ana.userId}`, { active: false });
    if (isDeleted) await world.ok(world.maria, `DELETE /tasks/${lobby.id}`);
    await world.ok(world.maria, `PATCH /team/${ana.userId}`, { active: true });
    await phone.setOnline(true);
    await network.settle();

    expect(await pointsOf(ana)).toBe(20);
    expect(phone.toasts).toEqual([toast]);
  },
);
