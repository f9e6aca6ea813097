import { DAY_MS, toInstant } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { canRepeat, layOverDays, planFlag, reviewAcceptance } from "..";
import { dayOf, NOW, openQueue, taskOf } from "./samples";

const FRIDGE = { id: "fridge", kind: "number", label: "Fridge", max: 5 };
const SHELF = { id: "shelf", kind: "photo", label: "Shelf" };
const results = [
  { stepId: "fridge", value: 13 },
  { stepId: "shelf", photoId: "photo" },
];
const logOf = (fields = {}) => taskOf("log", { steps: [FRIDGE, SHELF], ...fields });
const kindsOf = (actions) => actions.map(({ kind }) => kind);

async function completedLog() {
  const opened = openQueue();
  return { ...opened, action: await opened.complete(logOf(), "Moved the milk", { results }) };
}

test("a photo has a drain of its own, and follows the work that names it", async () => {
  const { server, send, sendLast } = await completedLog();
  server.answer = () => ({ outcome: "failed", failure: "serverDeclined" });
  expect([kindsOf(await send()), await sendLast()]).toEqual([["completion"], []]);

  server.answer = () => ({ outcome: "done" });
  expect(kindsOf(await send({ urge: true }))).toEqual(["completion"]);
  expect(await sendLast()).toMatchObject([{ kind: "photo", id: "photo", title: "Task log" }]);
});

test("a completion that finds no room leaves no photo in the queue", async () => {
  const { queue, items, complete } = openQueue();
  items.set = (key, value) => {
    if (items.size > 0) throw new Error("Full");
    return Map.prototype.set.call(items, key, value);
  };

  await expect(complete(logOf(), "Note", { results })).rejects.toThrow("Full");
  expect([queue.list(), items.size]).toEqual([[], 0]);
});

test.each([
  [1, []],
  [31, ["photo"]],
])("%i days after a refusal, work that names the same photo sends %j again", async (days, sent) => {
  const { queue, action, server, send, sendLast } = await completedLog();
  server.answer = () => ({ outcome: "news", refusal: { kind: "missed" } });
  await send();
  server.answer = () => ({ outcome: "done" });
  await sendLast();
  const tap = { id: "later", seen: logOf(), note: action.note, results, zone: "UTC" };
  const tappedAt = NOW + days * DAY_MS;
  await queue.add((held) => planFlag({ ...tap, reason: "did_it", tappedAt }, held));
  await send();

  expect(kindsOf(await sendLast())).toEqual(sent);
});

test.each([
  ["has lost a step", { steps: [SHELF] }, true],
  ["has its steps in another order", { steps: [SHELF, FRIDGE] }, true],
  ["has another range", { steps: [{ ...FRIDGE, max: 4 }, SHELF] }, false],
  ["has a further step", { steps: [FRIDGE, SHELF, { ...SHELF, id: "floor" }] }, false],
  ["was sent back", { reopenedAt: toInstant(NOW + 1) }, false],
])("whether answers can be sent again for a task that %s", async (_, change, can) => {
  expect(canRepeat((await completedLog()).action, logOf(change), NOW + 2)).toBe(can);
});

test("a completion shows with its answers on an older copy that had other steps", async () => {
  const { queue } = await completedLog();
  const older = logOf({ steps: [{ ...SHELF, id: "old" }], updatedAt: "2026-12-31T08:00:00.000Z" });

  expect(layOverDays([dayOf([older])], queue.list(), NOW, "UTC")[0].tasks).toMatchObject([
    { status: "completed", steps: [FRIDGE, SHELF], results },
  ]);
});

test("answers that another phone's have outdone are kept", async () => {
  const { queue, action } = await completedLog();
  const review = (stored) => {
    const task = logOf({ note: action.note, results: stored });
    return reviewAcceptance(queue, action, { task, day: dayOf([task]) }, NOW);
  };

  expect(await review(results)).toEqual({ outcome: "done" });
  expect((await review([{ ...results[0], value: 4 }, results[1]])).refusal.kind).toBe("outdone");
});
