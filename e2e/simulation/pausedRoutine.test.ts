import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { startScene } from "./rig/scene";

test.each([
  ["heard", (exchange) => exchange.deliver()],
  ["did not hear", (exchange) => exchange.loseAnswer()],
])("Credit settles work on a paused routine's task, whose refusal she %s", async (_, handle) => {
  const { world, phone, network, ana, pointsOf } = await startScene({ taskCount: 0 });
  const manage = (route, body?) => world.ok(world.maria, route, body);
  const pull = () => Promise.all([phone.pull(), network.settle()]);
  const typeId = world.maria.taskTypes[0].id;
  const routine = await manage("POST /routines", {
    name: "Rooms",
    assigneeIds: [ana.userId],
    mode: "first",
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7] },
    from: world.today(),
    items: [{ title: "Room 101", typeId, start: "16:00", durationMin: 30, points: 20 }],
  });
  await pull();
  await phone.setOnline(false);
  await world.time.sleep(MINUTE_MS);
  await phone.complete(phone.shows.day().tasks[0], "Done");
  for (const change of [{ paused: true }, { paused: false, assigneeIds: [world.ben.userId] }]) {
    await world.time.sleep(MINUTE_MS);
    await manage(`PATCH /routines/${routine.id}`, change);
  }
  await phone.setOnline(true);
  await network.settle(handle);

  const { flagged } = await manage("GET /board");
  await manage("POST /tasks/settle", { action: "credit", tasks: [{ id: flagged[0].id }] });
  await pull();

  expect((await manage("GET /board")).flagged).toEqual([]);
  expect(await pointsOf(ana)).toBe(30);
  expect(phone.actions).toEqual([]);
});
