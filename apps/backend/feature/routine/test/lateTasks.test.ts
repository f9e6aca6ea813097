import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createHotel, TODAY } from "./hotel";

const api = await suiteBackend();

const item = (hotel, title, start) => hotel.rooms(1, { title, start })[0];
const titlesOn = async (hotel, date) => (await hotel.tasksOn(date)).map(({ title }) => title);

// Saved at 09:00, so today has no "Dawn". At 11:00 "Morning" is late.
async function lateMorning() {
  const hotel = await createHotel(api);
  const items = [item(hotel, "Dawn", "06:00"), item(hotel, "Morning", "09:00")];
  const routine = await hotel.save([hotel.ana], { items });
  api.clock.set(`${TODAY}T11:00:00.000Z`);
  return { hotel, routine };
}

test.for([
  ["an absence", (away, hotel) => hotel.setDay(hotel.ana, TODAY, { away })],
  ["a pause", (paused, hotel, routine) => hotel.change(routine, { paused })],
  [
    "a removal",
    (gone, hotel) => api.ok(hotel.maria, `PATCH /team/${hotel.ana.userId}`, { active: !gone }),
  ],
])("a late task of a routine edited today comes back after %s", async ([, setGone]) => {
  const { hotel, routine } = await lateMorning();
  await hotel.change(routine, { items: routine.items.map((one) => ({ ...one, points: 15 })) });
  await setGone(true, hotel, routine);
  expect(await titlesOn(hotel, TODAY)).toEqual([]);
  await setGone(false, hotel, routine);
  expect(await hotel.tasksOn(TODAY)).toMatchObject([{ title: "Morning", points: 15 }]);
});

test("an edit keeps a late task with its id, and a new item skips what should have ended", async () => {
  const { hotel, routine } = await lateMorning();
  const before = await hotel.tasksOn(TODAY);
  const items = [...routine.items, item(hotel, "Ended", "10:00"), item(hotel, "Noon", "12:00")];
  await hotel.change(routine, { items });
  expect(await hotel.tasksOn(TODAY)).toMatchObject([...before, { title: "Noon" }]);

  api.clock.set(`${TODAY}T15:00:00.000Z`);
  for (const paused of [true, false]) await hotel.change(routine, { paused });
  expect(await titlesOn(hotel, TODAY)).toEqual(["Morning", "Noon"]);
});

test("resuming on a later day hands nobody what should have ended", async () => {
  const { hotel, routine } = await lateMorning();
  await hotel.change(routine, { paused: true });
  api.clock.set("2027-01-07T08:00:00.000Z");
  await hotel.change(routine, { paused: false });
  expect(await titlesOn(hotel, "2027-01-07")).toEqual(["Morning"]);
});
