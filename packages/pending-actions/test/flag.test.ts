import { expect, test } from "vitest";

import { lastDateToSend, layOverDays, planFlag, RefusedOnTheSpot } from "..";
import { dayOf, NOW, openQueue, taskOf } from "./samples";

const ID = "00000000-0000-4000-8000-000000000001";
const task = taskOf(ID, { flag: null });

function openFlagQueue(stored?) {
  const opened = openQueue(stored);
  let taps = 0;
  return {
    ...opened,
    flag(reason, note = null, day = undefined) {
      const tap = {
        id: `flag${++taps}`,
        seen: task,
        day,
        reason,
        note,
        tappedAt: NOW,
        zone: "UTC",
      };
      return opened.queue.add((held) => planFlag(tap, held));
    },
    shownDay: (held = task) => layOverDays([dayOf([held])], opened.queue.list(), NOW, "UTC")[0],
  };
}

test("a flag shows at once and after a restart, changes no figure, and never expires", async () => {
  const { flag, items, shownDay } = openFlagQueue();
  const before = shownDay();
  const action = await flag("no_access", "Do not disturb");

  const restarted = openFlagQueue(Object.fromEntries(items));
  await restarted.queue.load();

  const shown = { reason: "no_access", note: "Do not disturb", at: "2027-01-06T12:00:00.000Z" };
  const tasks = [{ ...task, flag: shown, unsentFlag: action }];
  expect(restarted.shownDay()).toEqual({ ...before, tasks });
  expect(lastDateToSend(action, Date.parse("2027-01-16"))).toBeUndefined();
});

test("the actions on a task show and go in the order made, and a double tap is one", async () => {
  const { flag, complete, send, shownDay } = openFlagQueue();
  await Promise.all([flag("broken"), flag("broken")]);
  await flag(null);
  expect(shownDay().tasks[0].flag).toBeNull();
  await flag("broken");
  expect(shownDay().tasks[0].flag.reason).toBe("broken");
  await complete(task);

  expect(shownDay().tasks[0]).toMatchObject({ status: "completed", flag: null });
  const sent = await send();
  expect(sent.map((each) => each.reason)).toEqual(["broken", null, "broken", undefined]);
});

test("a flag is neither made nor shown on a task that has become another job", async () => {
  const { flag, shownDay } = openFlagQueue();
  const rewritten = { ...task, title: "Another job", updatedAt: "2027-01-02T08:00:00.000Z" };

  await expect(flag("other", null, dayOf([rewritten]))).rejects.toThrow(RefusedOnTheSpot);
  await flag("other");
  expect(shownDay(rewritten).tasks[0].flag).toBeNull();
});

test("a refused flag goes only with its note, and a flag hides no refused completion", async () => {
  const { flag, complete, send, server, queue } = openFlagQueue();
  server.answer = () => ({ outcome: "news", refusal: { kind: "changed" } });
  await complete(task, "Done");
  await flag("other", "First");
  await send();

  await flag(null);
  expect(queue.list().map(({ note }) => note)).toEqual(["Done", "First", null]);
  await flag("other", "Second");
  await flag("other", "First, again");
  expect(queue.list().map(({ note }) => note)).toEqual(["Done", null, "Second", "First, again"]);
});
