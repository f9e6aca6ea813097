import { addDays, datesOfWeek } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { picture } from "../../apps/backend/test/routeTable";
import { photoQuery } from "../../apps/mobile/src/data/browse/photo";
import { CACHE_LIMIT_BYTES } from "../../apps/mobile/src/data/cache/answerCache";
import { weekResource } from "../../apps/mobile/src/data/weeks/week";
import { teamResource } from "../../apps/mobile/src/data/writes/team";
import { startScene } from "./rig/scene";

const unstored = ({ workspace }) => Object.values(workspace.unstoredDates.getState()).flat().sort();

async function restartOffline({ phone }) {
  phone.network.isOnline = false;
  await phone.restart();
}

test("of weeks too large to store, the days nearest to today are kept and the others told", async () => {
  const scene = await startScene({ taskCount: 0, now: "2027-01-04T09:00Z" });
  const { world, phone, network, disk, ana } = scene;
  const dates = ["2027-01-04", "2027-01-11"].flatMap(datesOfWeek);
  for (const date of dates) {
    for (let room = 0; room < 30; room++) {
      await world.assign(ana, { date, title: "房".repeat(80), description: "𠮷".repeat(1000) });
    }
  }
  const busyDates = () =>
    phone.shows.days().flatMap((day) => (day.tasks.length === 30 ? day.date : []));

  for (const [today, first, last] of [
    ["2027-01-04", "2027-01-04", "2027-01-14"],
    ["2027-01-10", "2027-01-06", "2027-01-15"],
  ]) {
    await world.time.sleep(Date.parse(`${today}T10:00Z`) - world.time.now());
    network.isOnline = true;
    await scene.reopen();
    await phone.complete(phone.shows.day().tasks[0], "Done");
    await network.settle();
    expect(busyDates()).toEqual(dates);
    const told = unstored(phone);

    await restartOffline(scene);
    const kept = busyDates();
    expect([kept[0], kept.at(-1)]).toEqual([first, last]);
    expect(kept).toEqual(expect.arrayContaining([0, 1, 2, 3].map((days) => addDays(today, days))));
    expect(told).toEqual(dates.filter((date) => !kept.includes(date)));
    expect(phone.shows.day().tasks[0]).toMatchObject({ status: "completed", note: "Done" });
    expect(phone.shows.stats("today").completed).toBe(1);
    const stored = disk.keys("cache").map((key) => key + disk.items.get(key));
    expect(Buffer.byteLength(stored.join(""))).toBeLessThan(CACHE_LIMIT_BYTES);
  }

  // Days that come back are not news.
  phone.workspace.marks.set({});
  await phone.setOnline(true);
  await network.settle();
  expect([busyDates(), phone.workspace.marks.store.getState()]).toEqual([dates, {}]);
});

test("a week that a full disk refuses is told, until it is stored", async () => {
  const { world, phone, disk, ana, reopen } = await startScene();
  await world.assign(ana);
  disk.failsToWrite = (key) => key.endsWith("2027-01-04");
  await reopen();
  expect(unstored(phone)).toEqual(datesOfWeek("2027-01-04"));

  disk.failsToWrite = () => false;
  await Promise.all([phone.pull(), phone.network.settle()]);
  expect(unstored(phone)).toEqual([]);
});

test("the photo is there offline although Profile was never opened", async () => {
  const scene = await startScene();
  const { world, phone, network, ana } = scene;
  const jpeg = await world.time.outside(() => picture().jpeg().toBuffer());
  const { photoUrl } = await world.ok(ana, "PUT /me/photo", jpeg);
  await phone.restart();
  // The simulated network carries text, so the picture is handed over as it was uploaded.
  await network.settle(async (exchange) => {
    await exchange.reachServer();
    const isPhoto = exchange.route === `GET ${photoUrl}`;
    await exchange.deliver(
      isPhoto ? { ...exchange.answer, data: new Uint8Array(jpeg).buffer } : undefined,
    );
  });
  await restartOffline(scene);

  const shown = phone.workspace.browsed.client.query(photoQuery(phone.workspace, photoUrl));
  expect(await shown).toBe(jpeg.toString("base64"));
});

test.each([
  ["at once", false],
  ["at the next start, if storage failed", true],
])("a manager made an employee loses her colleagues' data %s", async (_, storageFails) => {
  const scene = await startScene();
  const { world, phone, network, disk, ana, task } = scene;
  const setRole = (role) => world.ok(world.maria, `PATCH /team/${ana.userId}`, { role });
  await world.assign(world.ben, { title: "Ben's job" });
  await setRole("manager");
  await scene.reopen();
  const bensWeek = weekResource(world.today(), world.ben.userId);
  const { browsed } = phone.workspace;
  await Promise.all([browsed.ensure(bensWeek), browsed.ensure(teamResource), network.settle()]);
  const stored = () => [...disk.items.values()].join();
  expect(stored()).toContain("Ben's job");

  await setRole("employee");
  disk.failsToWrite = (key) => storageFails && key.includes("cache");
  await Promise.all([phone.workspace.check(), network.settle()]);
  disk.failsToWrite = () => false;
  if (storageFails) await restartOffline(scene);
  await phone.workspace.browsed.restore(bensWeek);

  expect(JSON.stringify(phone.workspace.weeks.getState())).not.toContain("Ben");
  expect(phone.workspace.browsed.peek(teamResource)).toBeUndefined();
  expect(stored()).not.toContain("Ben");
  expect(phone.shows.task(task).title).toBe("Room 101");
});
