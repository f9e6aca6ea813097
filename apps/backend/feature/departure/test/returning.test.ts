import { beforeEach, describe, expect, test } from "vitest";

import type { Manager, Person } from "../../../test/apiHelpers";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, TODAY } from "../../routine/test/hotel";

const api = await suiteBackend();
let hotel: Awaited<ReturnType<typeof createHotel>>;
let maria: Manager, ana: Person, ben: Person;

beforeEach(async () => {
  hotel = await createHotel(api);
  ({ maria, ana, ben } = hotel);
});

const leave = () => api.ok(ana, "POST /me/leave");
const rejoin = async () => api.ok(ana, "POST /join", await api.ok(maria, "POST /invites"));
const change = (fields) => api.call(maria, `PATCH /team/${ana.userId}`, fields);
const remove = (fields = {}) =>
  api.ok(maria, `PATCH /team/${ana.userId}`, { active: false, ...fields });
const departures = async () => (await api.ok(maria, "GET /board")).departures;
const read = ({ id }) => api.ok(maria, `GET /tasks/${id}`);
const statesOf = async (tasks) =>
  (await Promise.all(tasks.map(read))).map((task) => (task.excuse ? "excused" : task.status));

describe("a return", () => {
  test("gives her the open task and the rate that she had, and Today showed who left", async () => {
    await api.complete(ana, await api.assign(maria, ana));
    const open = await api.assign(maria, ana);

    await leave();
    expect(await departures()).toMatchObject([
      { displayName: "Ana", hasLeft: true, tasks: [{ id: open.id }] },
    ]);
    await rejoin();

    expect(await api.ok(ana, `GET /days/${TODAY}`)).toMatchObject({
      completed: 1,
      counted: 2,
      bonusPoints: 0,
      excused: [],
    });
    expect(await departures()).toEqual([]);
    const { events } = await api.ok(maria, `GET /tasks/${open.id}/history`);
    expect(events.at(-1)).toMatchObject({ kind: "reopened", departure: "returned" });
  });

  test.each([
    ["left", leave, rejoin, "missed"],
    ["was removed", remove, () => change({ active: true }), "excused"],
    ["was removed and invited", remove, rejoin, "excused"],
  ])("two days after she %s", async (_, go, comeBack, ofOpenTask) => {
    const tasks = [];
    for (const date of [TODAY, "2027-01-07", "2027-01-08", "2027-01-09"]) {
      tasks.push(await api.assign(maria, ana, { date }));
    }
    await api.ok(maria, `POST /tasks/${tasks[3].id}/excuse`);

    await go();
    api.clock.set("2027-01-08T12:00:00Z");
    await comeBack();

    expect(await statesOf(tasks)).toEqual([ofOpenTask, "excused", "assigned", "excused"]);
  });

  test("at 02:00 keeps the night's deadline, and a tap from before her going lands", async () => {
    const night = await api.assign(maria, ana, { start: "23:00", overnight: true });
    api.clock.set("2027-01-07T01:00:00Z");
    await leave();
    api.clock.set("2027-01-07T02:00:00Z");
    await rejoin();

    expect(await read(night)).toMatchObject({ excuse: null, dueAt: night.dueAt });
    const completedAt = "2027-01-06T23:30:00.000Z";
    await api.complete(ana, night, { completedAt });
    expect(await read(night)).toMatchObject({ completedAt });
  });
});

test("what a departure excused stays on Today until it is handed on or dismissed", async () => {
  const [given, dismissed] = [await api.assign(maria, ana), await api.assign(maria, ana)];
  await remove();
  api.clock.set("2027-01-20T09:00:00Z");
  expect(await departures()).toMatchObject([{ hasLeft: false, tasks: [{}, {}] }]);
  expect((await api.ok(maria, `GET /board?date=${TODAY}`)).departures).toEqual([]);

  await api.ok(maria, `PATCH /tasks/${given.id}`, { assigneeId: ben.userId });
  expect(await departures()).toMatchObject([{ tasks: [{ id: dismissed.id }] }]);
  await api.ok(maria, "POST /tasks/settle", { action: "dismiss", tasks: [{ id: dismissed.id }] });

  expect(await departures()).toEqual([]);
  await change({ active: true });
  expect(await statesOf([given, dismissed])).toEqual(["assigned", "excused"]);
  expect((await read(given)).assigneeId).toBe(ben.userId);
});

describe("handing on", () => {
  test("takes along what was edited or added since the sheet opened", async () => {
    const edited = await api.assign(maria, ana);
    await api.ok(maria, `PATCH /tasks/${edited.id}`, { title: "Room 102" });
    await api.assign(maria, ana);

    await remove({ handOnTo: ben.userId });

    expect((await api.ok(ben, `GET /days/${TODAY}`)).tasks).toHaveLength(2);
  });

  test("works although she has gone meanwhile", async () => {
    const task = await api.assign(maria, ana);
    await leave();

    await remove({ handOnTo: ben.userId, seen: { role: "employee", active: true } });

    expect(await read(task)).toMatchObject({ assigneeId: ben.userId, excuse: null });
  });

  test.each(["first", "each"])(
    "puts him in her place where she is alone on a routine (%s)",
    async (mode) => {
      const alone = await hotel.save([ana], { name: "Lobby", mode });
      const shared = await hotel.save([ana, hotel.cleo]);
      const { soleRoutines } = await api.ok(maria, `GET /open-tasks?userId=${ana.userId}`);
      expect(soleRoutines).toEqual([{ id: alone.id, name: "Lobby" }]);
      api.clock.set(`${TODAY}T16:00:00Z`);

      await remove({ handOnTo: ben.userId });

      const listOf = async ({ id }) => (await api.ok(maria, `GET /routines/${id}`)).assigneeIds;
      expect([await listOf(alone), await listOf(shared)]).toEqual([
        [ben.userId],
        shared.assigneeIds,
      ]);
      for (const date of [TODAY, "2027-01-20"]) {
        expect(await hotel.holdersOn(date)).toEqual(["Ben", "Cleo"]);
      }
    },
  );

  test.each([
    ["first", false],
    ["each", false],
    ["each", true],
  ])("gives him only what is left of her routine (%s, gone already: %s)", async (mode, isGone) => {
    await hotel.save([ana], { mode, items: hotel.rooms(4) });
    const [done, deleted, edited, open] = await hotel.tasksOn(TODAY);
    await api.complete(ana, await read(done));
    await api.ok(maria, `DELETE /tasks/${deleted.id}`);
    await api.ok(maria, `PATCH /tasks/${edited.id}`, { points: 20 });
    if (isGone) await leave();

    await remove({ handOnTo: ben.userId });

    expect(await hotel.tasksOn(TODAY)).toMatchObject([
      { id: done.id, who: "Ana" },
      { id: edited.id, who: "Ben" },
      { id: open.id, who: "Ben" },
    ]);
    expect(await hotel.holdersOn("2027-01-07")).toEqual(Array(4).fill("Ben"));
  });

  test("changes no task, routine or invite if the removal is refused", async () => {
    await api.assign(maria, ana);
    await api.assign(maria, maria);
    await hotel.save([ana]);
    const removal = { active: false, handOnTo: ben.userId, revokeInvites: true };
    const stored = await api.dump("tokens");

    const refusals = [
      await change({ ...removal, seen: { role: "manager", active: true } }),
      await api.call(maria, `PATCH /team/${maria.userId}`, removal),
    ];

    expect(refusals.map(outcome)).toEqual(["409 member_changed", "409 last_manager"]);
    expect((await change({ ...removal, handOnTo: ana.userId })).status).toBe(400);
    expect(await api.dump("tokens")).toEqual(stored);
  });
});

test("a history tells a manager which namesake left and which took over, and an employee no address", async () => {
  const other = await api.hire(maria, "Ana", "other.ana@example.com");
  const task = await api.assign(maria, ana);
  await remove({ handOnTo: other.userId });
  const changeSeenBy = async (reader) =>
    (await api.ok(reader, `GET /tasks/${task.id}/history`)).events.at(-1).changes.assignee;

  expect(await changeSeenBy(maria)).toEqual({
    from: `Ana (${ana.email})`,
    to: "Ana (other.ana@example.com)",
  });
  expect(await changeSeenBy(other)).toEqual({ from: "Ana", to: "Ana" });
});
