import { HOUR_MS, toInstant } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { resumeAfterRemoval, seenIn } from "..";
import { NOW, openQueue, taskOf } from "./samples";
import firstRelease from "./storedQueue.v1.json";
import secondForm from "./storedQueue.v2.json";
import thirdForm from "./storedQueue.v3.json";

const gistOf = ({ id, taskId, note, completedAt }) => [id, taskId, note, completedAt];

// Phones hold queues in these forms. Add a file for each new form, and never edit an old one.
test("a queue stored by the first release is opened and sent", async () => {
  const { queue, send } = openQueue(firstRelease);
  const sent = await send();

  expect(sent.map(gistOf)).toEqual([
    ["a1", "t1", null, "2027-01-06T09:00:00.000Z"],
    ["a2", "t2", "水龙头漏水 🚰", "2027-01-06T09:10:00.000Z"],
  ]);
  expect(sent[1]).toMatchObject({ kind: "completion", tries: 2, lastError: "noConnection" });
  expect(seenIn(sent[0])).toEqual({ date: "2027-01-06", title: "Room 101", steps: [] });
  expect(queue.list()).toMatchObject([
    { title: "Room 103", note: "Lamp broken", refusal: { kind: "changed" }, wasAnnounced: true },
  ]);
});

test.each([
  ["This task is not due yet.", { kind: "notDue" }],
  ["This task was missed. Your manager can reopen it.", { kind: "missed" }],
  ["Note is too long", { kind: "other", serverMessage: "Note is too long" }],
])("the first release's refusal “%s” keeps its meaning", async (message, refusal) => {
  const key = "shiftpoints.queue.ana.a3";
  const stored = { ...JSON.parse(firstRelease[key]), refusal: { kind: "refused", message } };
  const { queue } = openQueue({ [key]: JSON.stringify(stored) });
  await queue.load();

  expect(queue.list()[0].refusal).toEqual(refusal);
});

test.each([
  [2, secondForm],
  [3, thirdForm],
])("a queue stored as version %i opens whole", async (_, stored) => {
  const { queue } = openQueue(stored);
  await queue.load();

  expect(queue.list()).toEqual(
    Object.values(stored).map((json) => ({ companyId: null, ...JSON.parse(json), version: 3 })),
  );
});

test("work refused for her removal is sent again in its own company, unless she took it back", async () => {
  const { queue, send } = openQueue(thirdForm);
  await queue.load();
  await resumeAfterRemoval(queue, "another company");
  expect(await send()).toMatchObject([{ id: "c4" }, { id: "c7" }]);

  await resumeAfterRemoval(queue, "company");
  expect(await send()).toMatchObject([{ id: "c1" }]);
});

test("what cannot be read is left in storage and holds up nothing", async () => {
  const unreadable = {
    "shiftpoints.queue.ana.later": '{"version":4}',
    "shiftpoints.queue.ana.kind": secondForm["shiftpoints.queue.ana.b1"].replace(
      '"completion"',
      '"new"',
    ),
    "shiftpoints.queue.ana.torn": '{"version":1,"id',
    "shiftpoints.queue.ben.a1": firstRelease["shiftpoints.queue.ana.a1"],
  };
  const { complete, items, send } = openQueue(unreadable);
  await complete(taskOf("t"));

  expect(await send()).toHaveLength(1);
  expect(Object.fromEntries(items)).toEqual(unreadable);
});

test("a double tap is one action, and a tap after a reopening is another", async () => {
  const { queue, complete } = openQueue();
  const taps = await Promise.all([1, 2].map(() => complete(taskOf("t"), "Done")));
  expect(taps[1]).toBe(taps[0]);

  // The phone's clock is a second behind the server's.
  const reopenedAt = toInstant(NOW + 1000);
  await complete(taskOf("t", { reopenedAt }), "Again");
  expect(queue.list()).toMatchObject([
    { note: "Done" },
    { note: "Again", completedAt: reopenedAt },
  ]);
});

test("an action has the time of its tap, however long storage keeps it waiting", async () => {
  const { queue, clock, complete } = openQueue();
  const loading = queue.load();
  const adding = complete(taskOf("t"));
  clock.now += 12 * HOUR_MS;
  await loading;

  expect((await adding).completedAt).toBe(toInstant(NOW));
});

test("actions keep the order in which they were made, though the clock is put back", async () => {
  const { clock, complete, send } = openQueue();
  await complete(taskOf("first"));
  clock.now -= HOUR_MS;
  await complete(taskOf("second"));

  expect((await send()).map(({ taskId }) => taskId)).toEqual(["first", "second"]);
});

test("a refusal goes once its task is done again, also if it comes after that", async () => {
  const { queue, items, complete } = openQueue();
  const refusal = { kind: "changed" };
  await queue.update((await complete(taskOf("early"))).id, { refusal });
  const late = await complete(taskOf("late"));
  for (const id of ["early", "late"]) await complete(taskOf(id, { title: "Rewritten" }));
  await queue.update(late.id, { refusal });

  expect(queue.list()).toMatchObject([{ title: "Rewritten" }, { title: "Rewritten" }]);
  expect(items.size).toBe(2);
});

test("an update does not bring back what was dismissed", async () => {
  const { queue, items, complete } = openQueue();
  const { id } = await complete(taskOf("t"));
  await Promise.all([queue.remove(id), queue.update(id, { wasAnnounced: true })]);

  expect([queue.list(), items.size]).toEqual([[], 0]);
});
