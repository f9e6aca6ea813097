import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createSites } from "../../group/test/sites";
import { DAILY, TODAY } from "../../routine/test/hotel";
import { instant, TOMORROW } from "./closingList";

const api = await suiteBackend();

/** North's closing list of two tasks, at 10 points each. */
async function createNorthsList(writer) {
  const sites = await createSites(api);
  const { maria, north } = sites;
  const item = { typeId: maria.taskTypes[0].id, start: "22:00", durationMin: 30, points: 10 };
  const routine = await api.ok(sites[writer], "POST /routines", {
    name: "Closing",
    groupId: north.id,
    mode: "anyone",
    repeat: DAILY,
    from: TODAY,
    items: ["Bins", "Floor"].map((title) => ({ ...item, title })),
  });
  const listOf = (person) => api.ok(person, "GET /shared-tasks");
  return {
    ...sites,
    routine,
    listed: (await listOf(sites.ana)).tasks,
    change: (person, fields) => api.ok(person, `PATCH /routines/${routine.id}`, fields),
    /** What she would earn by each of today's tasks, and then of tomorrow's. */
    async offeredTo(person) {
      const { tasks, upcoming } = await listOf(person);
      return [...tasks, ...upcoming].map(({ points }) => points);
    },
  };
}

test("a list that a lead wrote pays her nothing, whoever saves it later, and a colleague in full", async () => {
  const { maria, nora, ana, routine, listed, change, offeredTo } = await createNorthsList("nora");
  await change(maria, { items: routine.items.map((item) => ({ ...item, points: 15 })) });
  expect(await offeredTo(nora)).toEqual([0, 0, 0, 0]);
  expect(await offeredTo(ana)).toEqual([15, 15, 15, 15]);

  expect(await api.complete(nora, listed[0])).toMatchObject({
    task: { points: 0 },
    day: { points: 0 },
  });
  expect(await api.rows("select amount from point_entries")).toEqual([{ amount: 0 }]);
  expect((await api.ok(nora, "GET /me/profile")).totalPoints).toBe(0);
  await api.ok(maria, `POST /tasks/${listed[0].id}/reopen`);
  expect((await api.complete(ana, listed[0])).day.points).toBe(15);

  api.clock.set(instant("09:00", "2027-01-25"));
  await api.jobs.extendRoutines();
  expect(await offeredTo(nora)).toEqual([0, 0, 0, 0]);
});

test("of a manager's list she forgoes what she changes, from the date of her change", async () => {
  const { nora, routine, change, offeredTo } = await createNorthsList("maria");
  await change(nora, { name: "Close" });
  expect(await offeredTo(nora)).toEqual([10, 10, 10, 10]);
  await change(nora, {
    applyFrom: TOMORROW,
    itemChanges: [{ id: routine.items[0].id, points: 100 }],
  });
  expect(await offeredTo(nora)).toEqual([10, 10, 0, 10]);
  await change(nora, { overnight: true });
  expect(await offeredTo(nora)).toEqual([0, 0, 0, 0]);
});

test("she forgoes a single task that she edits or reopens", async () => {
  const { maria, nora, ana, listed, change, offeredTo } = await createNorthsList("maria");
  await api.ok(nora, `PATCH /tasks/${listed[0].id}`, { points: 100 });
  await api.complete(ana, listed[1]);
  await api.ok(nora, `POST /tasks/${listed[1].id}/reopen`);
  await change(maria, { name: "Close" });

  expect(await offeredTo(nora)).toEqual([0, 0, 10, 10]);
  expect(await offeredTo(ana)).toEqual([100, 10, 10, 10]);
});

/** Gives the time of a tap that waits on her phone while she goes on as a lead. */
function tapTime() {
  api.clock.set(instant("15:01"));
  return { completedAt: instant("15:00") };
}

test("a waiting tick is credited with nothing of a task that she gave away and raised", async () => {
  const { maria, nora, ana, listed } = await createNorthsList("maria");
  const [{ id }, other] = listed;
  const tap = tapTime();
  for (const task of listed) {
    await api.ok(nora, `PATCH /tasks/${task.id}`, { assigneeId: ana.userId, points: 100 });
  }
  await api.call(nora, `POST /tasks/${id}/complete`, tap);

  const credit = { action: "credit", tasks: [{ id }] };
  expect((await api.ok(maria, "POST /tasks/settle", credit)).settled).toEqual([id]);
  expect((await api.ok(nora, "GET /me/profile")).totalPoints).toBe(0);
  expect((await api.complete(ana, other)).task.points).toBe(100);
});

test("nor is she paid for a raised one by a tick from when it was her own", async () => {
  const { maria, nora, listed, change } = await createNorthsList("maria");
  await change(maria, { mode: "first", assigneeIds: [nora.userId] });
  const tap = tapTime();
  await change(maria, { mode: "anyone" });
  await api.ok(nora, `PATCH /tasks/${listed[0].id}`, { points: 100 });

  const { day } = await api.ok(nora, `POST /tasks/${listed[0].id}/complete`, tap);
  expect(day).toMatchObject({ points: 0, tasks: [{ status: "completed" }] });
});

test("a group's list follows who is in it, and its tasks stay the group's", async () => {
  const { ana, dora, eve, sam, north, listed, setPeople, offeredTo } =
    await createNorthsList("maria");
  expect((await api.call(sam, `GET /tasks/${listed[0].id}`)).status).toBe(404);
  await setPeople(north, [eve, dora]);

  expect([await offeredTo(ana), await offeredTo(eve)]).toEqual([[], [10, 10, 10, 10]]);
  expect((await api.complete(dora, listed[0])).task.groupId).toBe(north.id);
});

test("her quick ticks show on every board, though they paid nothing", async () => {
  const { maria, nora, north, listed } = await createNorthsList("nora");
  for (const task of listed) await api.complete(nora, task);

  for (const query of ["", `?groupId=${north.id}`]) {
    const { members } = await api.ok(maria, `GET /board${query}`);
    const hers = members.find(({ userId }) => userId === nora.userId);
    expect(hers).toMatchObject({ tasks: 0, completed: 0, mostTicksInAMinute: 2 });
  }
});
