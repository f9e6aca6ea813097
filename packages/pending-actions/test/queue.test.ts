import { HOUR_MS, toInstant } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { createDrain, createQueue } from "..";
import { NOW, taskOf } from "./samples";
import firstRelease from "./storedQueue.v1.json";

function openQueue(stored = {}) {
  const items = new Map<string, string>(Object.entries(stored));
  const clock = { now: NOW };
  let ids = 0;
  const queue = createQueue({
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
      getAllKeys: async () => [...items.keys()],
    },
    prefix: "shiftpoints.queue.ana.",
    now: () => clock.now,
    newId: () => `new${++ids}`,
    onChange() {},
  });

  async function sendAll() {
    const sent = [];
    await createDrain({
      queue,
      async send({ id, taskId, note, completedAt }) {
        sent.push([id, taskId, note, completedAt]);
        return { outcome: "done" };
      },
      now: () => clock.now,
      alone: (work) => work(),
      isOpen: () => true,
      onRefused() {},
    })();
    return sent;
  }
  return { queue, items, clock, sendAll };
}

// Phones hold queues in this form. Add a file for each new form, and never edit an old one.
test("a queue stored by the first release is opened and sent", async () => {
  const { queue, sendAll } = openQueue(firstRelease);

  expect(await sendAll()).toEqual([
    ["a1", "t1", null, "2027-01-06T09:00:00.000Z"],
    ["a2", "t2", "水龙头漏水 🚰", "2027-01-06T09:10:00.000Z"],
  ]);
  expect(queue.list()).toMatchObject([
    { title: "Room 103", note: "Lamp broken", refusal: { kind: "changed" } },
  ]);
});

test("what cannot be read is left in storage and holds up nothing", async () => {
  const unreadable = {
    "shiftpoints.queue.ana.later": '{"version":2}',
    "shiftpoints.queue.ana.torn": '{"version":1,"id',
    "shiftpoints.queue.ben.a1": firstRelease["shiftpoints.queue.ana.a1"],
  };
  const { queue, items, sendAll } = openQueue(unreadable);
  await queue.add(taskOf("t"), null, "UTC");

  expect(await sendAll()).toHaveLength(1);
  expect(Object.fromEntries(items)).toEqual(unreadable);
});

test("a double tap is one action, and a tap after a reopening is another", async () => {
  const { queue } = openQueue();
  const taps = await Promise.all([1, 2].map(() => queue.add(taskOf("t"), "Done", "UTC")));
  expect(taps[1]).toBe(taps[0]);

  // The phone's clock is a second behind the server's.
  const reopenedAt = toInstant(NOW + 1000);
  await queue.add(taskOf("t", { reopenedAt }), "Again", "UTC");
  expect(queue.list()).toMatchObject([
    { note: "Done" },
    { note: "Again", completedAt: reopenedAt },
  ]);
});

test("an action has the time of its tap, however long storage keeps it waiting", async () => {
  const { queue, clock } = openQueue();
  const loading = queue.load();
  const adding = queue.add(taskOf("t"), null, "UTC");
  clock.now += 12 * HOUR_MS;
  await loading;

  expect((await adding).completedAt).toBe(toInstant(NOW));
});
