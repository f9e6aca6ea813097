import { addDays, DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { summarize } from "../../apps/mobile/src/components/common/refresh/describeFindings";
import { noticesOfPushes } from "../../apps/mobile/src/notifications/pushNotices";
import { isFlagging } from "./rig/network";
import { startScene } from "./rig/scene";

test("work that arrives too late shows as a flag, and the employee is told so", async () => {
  const { world, phone, network, task } = await startScene();
  await phone.setOnline(false);
  await phone.complete(task, "The tap drips");
  await world.time.sleep(15 * DAY_MS);
  await phone.setOnline(true);
  await network.settle();

  expect(phone.toastTexts.join()).toContain("Your manager has it as a flag, with your note.");
  expect(phone.shows.task(task).flag).toMatchObject({ reason: "did_it", note: "The tap drips" });
});

test("“I did it” on a task that was moved is refused again, if the first refusal was lost", async () => {
  const { world, phone, network, task } = await startScene();
  await phone.setOnline(false);
  await world.time.sleep(MINUTE_MS);
  await phone.workspace.flag(phone.shows.task(task), "did_it", "Before lunch");
  await world.time.sleep(MINUTE_MS);
  await world.ok(world.maria, `PATCH /tasks/${task.id}`, { date: addDays(task.date, 1) });
  await phone.setOnline(true);
  await network.open.find(isFlagging).loseAnswer();
  await network.settle();
  await phone.wake();
  await network.settle();

  const answers = network.sent.filter(isFlagging).flatMap(({ answer }) => answer ?? []);
  expect(answers.map(({ status }) => status)).toEqual([409, 409]);
  expect(phone.actions).toMatchObject([{ note: "Before lunch", refusal: { isFlagged: true } }]);
  const flaggings = `select from task_events where task_id = '${task.id}' and kind = 'flagged'`;
  expect(await world.sql(flaggings)).toHaveLength(1);
});

test("a pull names a task that was excused", async () => {
  const { world, phone, network, task } = await startScene();
  await world.ok(world.maria, `POST /tasks/${task.id}/excuse`);

  const pulling = phone.workspace.pullWeek({ start: "2027-01-04" });
  await network.settle();

  expect(summarize(await pulling, world.today())).toBe("1 excused");
});

test("a manager's flags are one notice that opens Today, apart from her own new task", async () => {
  const { world, ana, tasks } = await startScene({ taskCount: 2 });
  const { maria } = world;
  const installationId = maria.userId;
  await world.ok(maria, "PUT /devices", { installationId, platform: "web", pushHandle: "h" });
  for (const { id } of tasks) await world.ok(ana, `POST /tasks/${id}/flag`, { reason: "broken" });
  await world.assign(maria);

  const { pushes } = await world.ok(maria, `GET /pushes?installationId=${installationId}`);
  expect(noticesOfPushes(pushes)).toMatchObject([
    { title: "New task", target: { screen: "Task" } },
    { title: "2 tasks flagged", target: { screen: "Today" } },
  ]);
});
