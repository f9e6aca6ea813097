import { DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
});

const profile = () => api.ok(ana, "GET /me/profile");
const badges = async () =>
  (await profile()).badges.flatMap(({ id, earnedAt }) => (earnedAt ? id : []));
const reopen = (task) => api.ok(maria, `POST /tasks/${task.id}/reopen`);

async function work(fields = {}) {
  api.clock.advance(MINUTE_MS);
  return (await api.complete(ana, await api.assign(maria, ana, fields))).task;
}

async function workOn(...dates: string[]) {
  const tasks = [];
  for (const date of dates) {
    api.clock.set(`2027-01-${date}T09:00:00Z`);
    tasks.push(await work());
  }
  return tasks;
}

test("it has the total, the level and the last ten completions, latest first", async () => {
  const tasks = [];
  for (let count = 0; count < 13; count++) tasks.push(await work({ points: count ? 21 : 0 }));
  await api.assign(maria, ana);

  expect(await profile()).toMatchObject({
    user: { id: ana.userId },
    totalPoints: 262,
    level: 2,
    levelProgress: 12,
    recentTasks: tasks.slice(3).reverse(),
  });
});

test("completions of one moment are ordered by id", async () => {
  const tasks = await Promise.all(Array.from({ length: 12 }, () => api.assign(maria, ana)));
  for (const task of tasks) await api.complete(ana, task);

  const ids = (list) => list.map((task) => task.id);
  expect(ids((await profile()).recentTasks)).toEqual(ids(tasks).sort().slice(0, 10));
});

test("dayPoints has recent days with points, and older days with a reopened task", async () => {
  const [, old] = await workOn("06", "07", "25");
  await api.assign(maria, ana, { date: "2027-01-26" });
  api.clock.set("2027-02-20T09:00:00Z");
  await reopen(old);

  expect(await profile()).toMatchObject({
    totalPoints: 60,
    detailFrom: "2027-01-20",
    dayPoints: [
      { date: "2027-01-07", points: 0 },
      { date: "2027-01-25", points: 30 },
    ],
  });
});

describe("a badge stays, though nobody looked before its evidence went", () => {
  test("first_task and points_500, after a reopening", async () => {
    const tasks = [];
    for (let count = 0; count < 5; count++) tasks.push(await work({ points: 98 }));
    for (const task of tasks) await reopen(task);

    const { totalPoints, badges } = await profile();
    expect(totalPoints).toBe(0);
    expect(badges.map((badge) => badge.earnedAt)).toEqual([
      tasks[0].completedAt,
      null,
      null,
      tasks[4].completedAt,
      null,
    ]);
  });

  test("streak_5, after a task is added to its fifth day", async () => {
    await api.assign(maria, ana);
    await workOn("07", "08", "11", "12", "14");
    await api.assign(maria, ana);

    expect(await badges()).toEqual(["first_task", "streak_5"]);
  });

  test("week_100pct, after a reopening in the next week", async () => {
    const [task] = await workOn("06");
    api.clock.advance(5 * DAY_MS);
    await reopen(task);

    expect(await badges()).toEqual(["first_task", "week_100pct"]);
  });

  test("week_100pct, after a colleague's reopened task lands on a free day of that week", async () => {
    await workOn("06");
    const missed = await api.assign(maria, maria, { date: "2027-01-08" });
    api.clock.advance(5 * DAY_MS);
    await reopen(missed);
    await api.ok(maria, `PATCH /tasks/${missed.id}`, { assigneeId: ana.userId });

    expect(await badges()).toEqual(["first_task", "week_100pct"]);
  });
});

test("reading it writes nothing, and the nightly job stores the same badges", async () => {
  await work();
  const stored = await api.dump();

  const shown = await profile();
  expect(await api.dump()).toEqual(stored);

  await api.nightlyJobs.keepRecentBadges();
  expect(await api.rows("select badge_id from user_badges")).toEqual([{ badge_id: "first_task" }]);
  expect(await profile()).toEqual(shown);
});

test("week_100pct waits for the week's end", async () => {
  await workOn("06");
  api.clock.set("2027-01-10T23:59:00Z");
  expect(await badges()).toEqual(["first_task"]);
  api.clock.advance(MINUTE_MS);
  expect(await badges()).toEqual(["first_task", "week_100pct"]);
});

test("moving a missed task onto today earns no streak half-way through the move", async () => {
  await workOn("06", "07");
  const missed = await api.assign(maria, ana);
  await workOn("08", "09", "10");

  await api.ok(maria, `PATCH /tasks/${missed.id}`, { date: "2027-01-10" });

  expect(await badges()).toEqual(["first_task"]);
});
