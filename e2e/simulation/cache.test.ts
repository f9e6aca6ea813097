import { addDays, DAY_MS, PERIODS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import {
  boardResource,
  otherStatsResource,
  reportResource,
} from "../../apps/mobile/src/data/browse/resources";
import { CACHE_LIMIT_BYTES } from "../../apps/mobile/src/data/cache/answerCache";
import { weekResource } from "../../apps/mobile/src/data/weeks/week";
import { LOGIN_PAGE } from "./rig/network";
import { startScene } from "./rig/scene";

const THIS_WEEK = "2027-01-04";

test("a start shows every screen from the cache before any answer", async () => {
  const { world, phone, task, disk } = await startScene();
  const fetchedAt = world.time.now();
  await world.time.pass(60_000);
  await phone.restart();

  expect(phone.shows.updatedAt()).toBe(fetchedAt);
  expect(phone.shows.task(task).title).toBe("Room 101");
  expect(phone.shows.days()).toHaveLength(21);
  expect(PERIODS.map((period) => phone.shows.stats(period).counted)).toEqual([1, 1, 1, 1]);
  expect(phone.shows.profile().totalPoints).toBe(0);
  expect([...disk.items.values()].join()).not.toContain(JSON.parse(disk.secret).token);
});

test("a login page is neither cached nor taken as a sign-out", async () => {
  const { phone, network, disk } = await startScene();
  const before = new Map(disk.items);
  await phone.restart();
  await network.settle((exchange) => exchange.deliver(LOGIN_PAGE));

  expect(disk.items).toEqual(before);
  expect(phone.state.status).toBe("atWork");
  expect(phone.session.http.connection.getState().isOffline).toBe(true);
});

test.each([
  ["the tap", false],
  ["the sync", true],
])("a read from before the tap that lands after %s leaves it completed", async (_, isSynced) => {
  const { phone, task, tap, slowPull } = await startScene();
  const { read } = await slowPull();
  const completion = await tap(task);
  if (isSynced) await completion.deliver();
  await read.deliver();

  const done = { completionRate: 1, points: 30, tasks: [{ status: "completed" }] };
  expect(phone.actions).toHaveLength(isSynced ? 0 : 1);
  expect(phone.shows.day()).toMatchObject(done);
  await phone.restart();
  expect(phone.shows.day()).toMatchObject(done);
});

test.each([
  ["in its week", "2027-01-06T09:00Z"],
  ["to the next week", "2027-01-10T09:00Z"],
])("a task moved %s does not reopen on its old day once it is sent", async (_, now) => {
  const { world, phone, network, task, tap } = await startScene({ now });
  const date = addDays(world.today(), 1);
  await (await tap(task)).lose();
  await world.ok(world.maria, `PATCH /tasks/${task.id}`, { date });
  await phone.setOnline(false);
  await world.time.sleep(DAY_MS);
  // On another phone: this one saw the old date, which alone would have it refused.
  await world.ok(world.ana, `POST /tasks/${task.id}/complete`);
  network.isOnline = true;
  phone.workspace.sendQueue({ urge: true });
  await network.settle((exchange) => (phone.actions[0] ? exchange.deliver() : exchange.lose()));
  await phone.restart();

  const shown = phone.shows.days().flatMap((day) => day.tasks);
  expect(shown).toMatchObject([{ date, status: "completed" }]);
});

test.each([
  ["corrupt", (disk, key) => disk.items.set(key, '{"data":{"sta')],
  ["of an older shape", (disk, key) => disk.items.set(key, '{"data":{"days":[]},"etag":"x"}')],
  [
    "too large to read",
    (disk, key) => Object.assign(disk, { failsToRead: (read) => read === key }),
  ],
])("an entry that is %s is fetched again, and the queue is untouched", async (_, spoil) => {
  const { phone, network, disk, task, tap } = await startScene();
  await (await tap(task, "Kept")).lose();
  spoil(disk, disk.keys(THIS_WEEK)[0]);
  await phone.restart();
  expect(phone.shows.day()).toBeUndefined();
  await network.settle((exchange) => (exchange.body ? exchange.lose() : exchange.deliver()));

  expect(phone.shows.task(task)).toMatchObject({ status: "completed", note: "Kept" });
  expect(phone.actions).toHaveLength(1);
});

test("a damaged index takes the cache with it, and nothing else", async () => {
  const { phone, disk, task, tap, reopen, pointsOf, ana } = await startScene();
  await (await tap(task)).lose();
  const [index] = disk.keys("index");
  disk.items.set(index, "[{").set(index.replace("index", "unlisted"), "x");
  await reopen();

  expect(disk.keys("unlisted")).toEqual([]);
  expect([await pointsOf(ana), phone.shows.day().points]).toEqual([30, 30]);
});

/** Stores a week of about `bytes`, mostly in characters of three bytes each. */
const storeWeek = ({ workspace }, weeksAway: number, bytes: number) =>
  workspace.cache.write(keyOf(weeksAway), () => ({ fetchedAt: 0, text: "房".repeat(bytes / 3) }));
const keyOf = (weeksAway: number) => weekResource(addDays(THIS_WEEK, 7 * weeksAway)).key;

test("the cache stays under 2 MB by dropping the weeks least lately seen", async () => {
  const { world, phone, disk } = await startScene();
  const held = (weeks) => weeks.filter((weeksAway) => disk.keys(keyOf(weeksAway)).length > 0);
  async function view(weeksAway: number) {
    await world.time.pass(1000);
    phone.workspace.cache.markSeen(keyOf(weeksAway));
    await storeWeek(phone, weeksAway, 600_000);
    const stored = disk.keys("cache").map((key) => key + disk.items.get(key));
    expect(Buffer.byteLength(stored.join(""))).toBeLessThan(CACHE_LIMIT_BYTES);
  }

  for (const weeksAway of [-2, -3, -4, -2]) await view(weeksAway);
  await phone.restart();
  await view(-5);
  expect(held([-2, -3, -4, -5])).toEqual([-2, -4, -5]);

  // The weeks that are fetched for the basement were never seen, and must still find room.
  for (const weeksAway of [1, -1, 0]) await storeWeek(phone, weeksAway, 600_000);
  await view(-6);
  expect(held([1, 0, -1, -2, -4, -5, -6])).toEqual([1, 0, -1]);
  await storeWeek(phone, 0, 990_000);
  expect(held([1, 0, -1])).toEqual([0, -1]);
  expect(["stats", "profile", "prefs"].flatMap(disk.keys)).toHaveLength(3);
});

test.each([
  ["reports", (date) => reportResource({ from: date, to: date })],
  ["members' figures", (date, memberId) => otherStatsResource({ period: "week", date, memberId })],
  ["boards", boardResource],
])("%s that were browsed never take the room of the user's own work", async (_, resourceOf) => {
  const { world, phone, disk } = await startScene();
  for (const weeksAway of [1, -1]) await storeWeek(phone, weeksAway, 300_000);
  const own = disk.keys("cache");

  for (let weeksBack = 1; weeksBack <= 8; weeksBack++) {
    const { key } = resourceOf(addDays(THIS_WEEK, -7 * weeksBack), world.ben.userId);
    await world.time.pass(1000);
    phone.workspace.cache.markSeen(key);
    await phone.workspace.cache.write(key, () => ({ fetchedAt: 0, text: "x".repeat(300_000) }));
  }

  expect(disk.keys("cache")).toEqual(expect.arrayContaining(own));
});

test("an answer too large for one row removes the older one and harms no other", async () => {
  const { phone, disk } = await startScene();
  const others = disk.keys("cache").filter((key) => !key.endsWith(keyOf(1)));
  await storeWeek(phone, 1, 1_200_000);

  expect(disk.keys("cache")).toEqual(others);
});
