import { expect, test } from "vitest";

import { newsHere } from "../../apps/mobile/src/notifications/newsHere";
import { noticesOfPushes } from "../../apps/mobile/src/notifications/pushNotices";
import { startScene } from "./rig/scene";

const newTask = { kind: "newTask", about: "newTask", tasks: [{ id: "a", date: "2027-01-06" }] };
const shifts = { kind: "newTask", about: "shiftChanged", tasks: [] };

test.each([
  [[newTask, shifts], "1 new task, your shifts changed"],
  [[shifts, shifts], "Your shifts changed"],
])("pushes that arrive together have one sentence for a title (%#)", (pushes, title) => {
  expect(noticesOfPushes(pushes)).toMatchObject([{ title, target: { screen: "Week" } }]);
});

async function noticesOn({ world, ana, phone }) {
  await world.ok(ana, "PUT /devices", { installationId: "a", platform: "ios", pushHandle: "a" });
  const { pushes } = await world.ok(ana, "GET /pushes?installationId=a");
  return noticesOfPushes(newsHere(pushes, phone.workspace));
}

test("a task whose completion is still on the phone is not announced as new", async () => {
  const scene = await startScene({ taskCount: 2 });
  await scene.phone.setOnline(false);
  await scene.world.time.pass(1000);
  await scene.phone.complete(scene.task);

  expect(await noticesOn(scene)).toMatchObject([
    { title: "New task", body: "Room 102 · Wed 6 Jan, 09:00 · 20 points" },
  ]);

  const ofBoth = { ...newTask, tasks: scene.tasks, createdAt: scene.task.givenAt };
  expect(newsHere([ofBoth], scene.phone.workspace)).toMatchObject([
    { title: "1 new task", body: "Room 102" },
  ]);
});

test("only what was completed on this phone is confirmed on it, also after a restart", async () => {
  const scene = await startScene({ taskCount: 2 });
  const { world, phone, network, ana, tasks } = scene;
  await phone.complete(tasks[0]);
  await network.settle();
  await world.ok(ana, `POST /tasks/${tasks[1].id}/complete`, {});
  await scene.reopen();

  expect(await noticesOn(scene)).toMatchObject([
    { title: "Task completed", body: "Room 101 · 2 of 2 done for 6 Jan" },
  ]);
});
