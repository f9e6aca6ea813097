import { expect, test } from "vitest";

import { isNewsHere } from "../../apps/mobile/src/notifications/isNewsHere";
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

const pushAbout = (about, task) => ({ about, tasks: [task], createdAt: task.givenAt });

test("a task whose completion is still on the phone is not announced as new", async () => {
  const { phone, tasks } = await startScene({ taskCount: 2 });
  await phone.setOnline(false);
  await phone.complete(tasks[0]);

  const areNews = tasks.map((task) => isNewsHere(pushAbout("newTask", task), phone.workspace));
  expect(areNews).toEqual([false, true]);
});

test("only what was completed on this phone is confirmed on it, also after a restart", async () => {
  const { world, phone, network, ana, tasks, reopen } = await startScene({ taskCount: 2 });
  await phone.complete(tasks[0]);
  await network.settle();
  await world.ok(ana, `POST /tasks/${tasks[1].id}/complete`, {});
  await reopen();

  const areNews = tasks.map((task) => isNewsHere(pushAbout("completion", task), phone.workspace));
  expect(areNews).toEqual([true, false]);
});
