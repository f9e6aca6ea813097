import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { refusalOf, startScene } from "./rig/scene";

const errorOf = ({ world, phone }) => phone.session.now() - world.time.now();

test.each([3 * HOUR_MS, -3 * HOUR_MS, 400 * DAY_MS, -20_000 * DAY_MS])(
  "a clock that is %i ms off changes nothing, also after a restart offline",
  async (skewMs) => {
    const scene = await startScene({ skewMs, now: "2027-01-06T22:40-05:00", zone: "America/Lima" });
    const { world, phone, network, task, ana } = scene;
    await phone.setOnline(false);
    await world.time.sleep(HOUR_MS);
    await phone.restart();
    const completedAt = toInstant(world.time.now());
    await phone.complete(task);
    await world.time.sleep(7 * HOUR_MS);
    await phone.setOnline(true);
    await network.settle();

    const day = await world.ok(ana, "GET /days/2027-01-06");
    expect(day).toMatchObject({ points: 30, tasks: [{ completedAt }] });
  },
);

test("a clock that is reset offline goes on from the last answer, until it is put right", async () => {
  const scene = await startScene();
  const { world, phone } = scene;
  await phone.setOnline(false);
  await world.time.sleep(10 * MINUTE_MS);
  phone.skewMs = -world.time.now();
  await phone.restart();
  expect(errorOf(scene)).toBe(-10 * MINUTE_MS);

  await world.time.sleep(HOUR_MS);
  await phone.restart();
  expect(errorOf(scene)).toBe(-10 * MINUTE_MS);

  phone.skewMs = 0;
  expect(errorOf(scene)).toBe(0);
});

test("a slow answer does not spoil the time that a quick one taught", async () => {
  const scene = await startScene({ skewMs: HOUR_MS });
  const { read } = await scene.slowPull();
  await scene.world.time.pass(14_000);
  await read.deliver();

  expect(errorOf(scene)).toBe(0);
});

test("a slow answer leaves the time behind, never ahead, until a quick one comes", async () => {
  const scene = await startScene();
  scene.phone.skewMs = DAY_MS;
  const { read } = await scene.slowPull();
  await scene.world.time.pass(14_000);
  await read.deliver();
  expect(errorOf(scene)).toBe(-14_000);

  await (await scene.slowPull()).read.deliver();
  expect(errorOf(scene)).toBe(0);
});

test("an offset that could not be stored is stored with the next answer", async () => {
  const scene = await startScene();
  const { phone, disk } = scene;
  phone.skewMs = DAY_MS;
  for (const isFull of [true, false]) {
    disk.failsToWrite = () => isFull;
    await (await scene.slowPull()).read.deliver();
  }
  await phone.restart();

  expect(errorOf(scene)).toBe(0);
});

test("a retry that was planned by a wrong clock is not put off", async () => {
  const { world, phone, network, task, tap, pointsOf, ana } = await startScene();
  phone.skewMs = 5 * HOUR_MS;
  await (await tap(task)).lose();
  phone.skewMs = 0;
  await world.time.pass(MINUTE_MS);
  await network.settle((each) => each.deliver(each.body ? undefined : refusalOf(world, 503)));

  expect(await pointsOf(ana)).toBe(30);
});
