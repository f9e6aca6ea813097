import type { Task } from "@shiftpoints/contract";
import { DAY_MS } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();
let maria: Manager;
let ana: Person;
let task: Task;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  task = await api.assign(maria, ana);
});

const show = () => api.ok(maria, `GET /tasks/${task.id}`);
const edit = (fields) => api.call(maria, `PATCH /tasks/${task.id}`, fields);
const seenOf = (shown) => ({ seenStatus: shown.status, seenUpdatedAt: shown.updatedAt });
const refusedField = ({ status, body }) => `${status} ${Object.keys(body.error.fields)}`;

describe.each([
  ["an edit", (seen) => edit({ points: 5, ...seen })],
  [
    "a deletion",
    (seen) => api.call(maria, `DELETE /tasks/${task.id}?${new URLSearchParams(seen)}`),
  ],
  ["a reopening", (seen) => api.call(maria, `POST /tasks/${task.id}/reopen`, seen)],
])("%s from a screen that shows Missed", (_, write) => {
  beforeEach(() => {
    api.clock.advance(DAY_MS);
  });

  async function expectStale(seen) {
    const current = await show();
    const stored = await api.dump("tokens");
    const { status, body } = await write(seen);
    expect([status, body.error.code, body.error.reason]).toEqual([409, "task_changed", "stale"]);
    expect(body.error.task).toEqual(current);
    expect(await api.dump("tokens")).toEqual(stored);
  }

  test("is refused once the offline completion has arrived, and erases nothing", async () => {
    const { seenStatus, seenUpdatedAt } = seenOf(await show());
    await api.complete(ana, task, { completedAt: "2027-01-06T23:40:00Z", note: "Leak" });

    await expectStale({ seenStatus });
    await expectStale({ seenUpdatedAt });
    expect(await show()).toMatchObject({ status: "completed", note: "Leak" });
  });

  test("is refused after another manager's edit, even in the same millisecond", async () => {
    const shown = (await edit({ title: "Mine" })).body;
    await edit({ title: "Theirs" });

    await expectStale(seenOf(shown));
  });

  test("goes through while nothing has changed", async () => {
    expect((await write(seenOf(await show()))).status).toBeLessThan(300);
  });
});

test("of two edits from the same screen at once, one is refused", async () => {
  const answers = await Promise.all([1, 2].map((points) => edit({ points, ...seenOf(task) })));

  expect(answers.map(outcome).sort()).toEqual(["200", "409 task_changed"]);
});

test("an edit that is sent again after its answer was lost is no conflict", async () => {
  const request = { title: "New", ...seenOf(task) };
  const first = await edit(request);

  expect((await edit(request)).body).toEqual(first.body);
});

describe("nobody is handed a miss", () => {
  test.each([
    ["no date", {}, "2027-01-09"],
    ["its old date", { date: "2027-01-06" }, "2027-01-09"],
    ["a new date", { date: "2027-01-11" }, "2027-01-11"],
  ])("a missed task that is reassigned with %s", async (_, fields, date) => {
    api.clock.advance(3 * DAY_MS);
    const ben = await api.hire(maria, "Ben");

    const { body } = await edit({ assigneeId: ben.userId, ...fields });

    expect(body).toMatchObject({ date, dueThrough: date, status: "assigned" });
    expect((await api.ok(ana, "GET /days/2027-01-06")).counted).toBe(1);
    expect((await api.ok(ben, "GET /days/2027-01-06")).counted).toBe(0);
  });

  test("last night's task can be given and reassigned until noon", async () => {
    const lastNight = api.taskFor(maria, ana, { overnight: true, start: "05:00" });
    api.clock.set("2027-01-07T11:59:00Z");
    task = await api.ok(maria, "POST /tasks", lastNight);
    expect((await edit({ assigneeId: maria.userId })).body.date).toBe("2027-01-06");

    api.clock.set("2027-01-07T12:00:00Z");
    expect(refusedField(await api.call(maria, "POST /tasks", lastNight))).toBe("400 date");
    expect((await edit({ assigneeId: ana.userId })).body).toMatchObject({
      date: "2027-01-07",
      dueAt: "2027-01-08T12:00:00.000Z",
    });
  });

  test("an open night task cannot be made an ordinary one whose midnight has passed", async () => {
    await edit({ overnight: true });
    api.clock.set("2027-01-07T02:00:00Z");

    expect(refusedField(await edit({ overnight: false }))).toBe("400 date");
    expect((await edit({ overnight: false, date: "2027-01-07" })).body.status).toBe("assigned");
  });
});
