import { DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const deliver = vi.fn();
const api = await suiteBackend({ pushDelivery: { deliver } });
const PHONE = { installationId: "phone", platform: "android", pushHandle: "handle" };
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  deliver.mockReset();
  ({ maria, ana } = await api.team({ timeZone: "Asia/Kolkata" }));
  await api.ok(ana, "PUT /devices", PHONE);
});

const inbox = async (person = ana, after = "") =>
  (await api.ok(person, `GET /pushes?installationId=phone&after=${after}`)).pushes;
const kinds = async (person = ana) => (await inbox(person)).map((push) => push.kind);

describe("collecting", () => {
  test("gives the caller's pushes after a given one, oldest first", async () => {
    await api.assign(maria, maria);
    await api.complete(ana, await api.assign(maria, ana));

    const [first, second] = await inbox();
    expect(await kinds()).toEqual(["newTask", "completion"]);
    expect([await inbox(ana, first.id), await inbox(ana, second.id)]).toEqual([[second], []]);
  });

  test("a device belongs to whoever registered it last, until they sign out", async () => {
    for (const person of [ana, maria]) await api.assign(maria, person);
    expect([await kinds(ana), await kinds(maria)]).toEqual([["newTask"], []]);

    await api.ok(maria, "PUT /devices", PHONE);
    expect([await kinds(ana), await kinds(maria)]).toEqual([[], ["newTask"]]);

    await api.ok(maria, "POST /auth/sign-out");
    expect(await kinds(await api.ok(null, "POST /auth/sign-in", maria))).toEqual([]);
  });

  test("a reassignment tells the new assignee, and the old one's push goes stale", async () => {
    const task = await api.assign(maria, maria);
    await api.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: ana.userId });
    await api.ok(maria, `PATCH /tasks/${task.id}`, { title: "Renamed" });
    expect(await inbox()).toMatchObject([{ kind: "newTask", taskId: task.id }]);

    await api.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: maria.userId });
    expect(await inbox()).toEqual([]);
  });

  test("a push is stale after three days, and is then cleared", async () => {
    await api.assign(maria, ana);
    api.clock.advance(3 * DAY_MS - 1);
    await api.jobs.clearExpired();
    expect(await kinds()).toEqual(["newTask"]);

    api.clock.advance(1);
    expect(await kinds()).toEqual([]);
    await api.jobs.clearExpired();
    expect(await api.rows("select from pushes")).toEqual([]);
  });

  test("a removed member gets nothing of the company's", async () => {
    await api.assign(maria, ana);
    await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
    await api.jobs.deliverPushes();

    expect(await inbox()).toEqual([]);
    expect(deliver).not.toHaveBeenCalled();
  });
});

test("a push whose toggle is off is not queued, and toggles saved at once all hold", async () => {
  const toggles = ["newTask", "completion", "weeklySummary"];
  await Promise.all(toggles.map((toggle) => api.ok(ana, "PUT /prefs", { [toggle]: false })));
  await api.complete(ana, await api.assign(maria, ana));
  api.clock.set("2027-01-10T18:00:00+05:30");
  await api.jobs.queueWeeklySummaries();

  expect(await api.rows("select kind from pushes")).toEqual([{ kind: "weeklySummary" }]);
  expect(await inbox()).toEqual([]);
});

describe("the weekly summary", () => {
  async function summariesAt(moment: string) {
    api.clock.set(`${moment}+05:30`);
    await Promise.all([1, 2, 3].map(() => api.jobs.queueWeeklySummaries()));
    return (await inbox()).filter((push) => push.kind === "weeklySummary").map((push) => push.body);
  }

  test("comes once a week, on Sunday at 18:00 in the company's zone", async () => {
    await api.complete(ana, await api.assign(maria, ana));
    await api.assign(maria, ana, { date: "2027-01-10" });
    const whileOpen = "30 points · 1 of 2 done, 1 to go";
    const onceMissed = "30 points · 1 of 2 done (50%)";

    expect(await summariesAt("2027-01-10T17:59:00")).toEqual([]);
    expect(await summariesAt("2027-01-10T18:00:00")).toEqual([whileOpen]);
    expect(await summariesAt("2027-01-11T09:00:00")).toEqual([onceMissed]);
    expect(await summariesAt("2027-01-17T18:00:00")).toEqual(["0 points · no tasks"]);
  });

  test.each([
    ["2027-01-11T17:59:00", ["30 points · 1 of 1 done (100%)"]],
    ["2027-01-11T18:00:00", []],
  ])("with the server off until %s, is %j", async (moment, expected) => {
    await api.complete(ana, await api.assign(maria, ana));
    await api.assign(maria, ana, { date: "2027-01-11" });

    expect(await summariesAt(moment)).toEqual(expected);
  });
});

describe("a plugged-in delivery", () => {
  test("gets each push once, with the user's devices, from any number of runs", async () => {
    for (let count = 0; count < 60; count++) await api.assign(maria, ana);

    await Promise.all([1, 2, 3].map(() => api.jobs.deliverPushes()));
    api.clock.advance(10 * MINUTE_MS);
    await api.jobs.deliverPushes();

    const calls = deliver.mock.calls.toSorted(([a], [b]) => a.id - b.id);
    expect(calls).toEqual((await inbox()).map((push) => [push, [PHONE]]));
    expect(calls).toHaveLength(60);
  });

  test("is tried again five minutes after it fails, and holds no other push up", async () => {
    const [first, second] = [await api.assign(maria, ana), await api.assign(maria, ana)];
    deliver.mockRejectedValueOnce(new Error("The vendor is down"));

    const counts = [];
    for (const wait of [0, 4, 1, 5]) {
      api.clock.advance(wait * MINUTE_MS);
      await api.jobs.deliverPushes();
      counts.push(deliver.mock.calls.length);
    }

    expect(counts).toEqual([2, 2, 3, 3]);
    expect(deliver.mock.calls.map(([push]) => push.taskId)).toEqual([
      first.id,
      second.id,
      first.id,
    ]);
  });

  test("does not reach a device whose token has expired", async () => {
    for (const _ of [1, 2]) {
      api.clock.advance(15 * DAY_MS);
      await api.ok(maria, "GET /me");
    }
    await api.assign(maria, ana);
    await api.jobs.deliverPushes();

    expect(deliver).not.toHaveBeenCalled();
  });
});
