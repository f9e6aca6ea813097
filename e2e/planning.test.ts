import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const TITLES = "Titles, one a line";
const TOMORROW = "2027-01-07";
const NAMES = ["Ben", "Cleo", "Dev", "Eva", "Finn", "Gus", "Hana", "Ivo", "Jo"];

/** A hotel of Ana and `count - 1` more, on a phone that counts each touch and each field entered. */
async function openHotel(count, prepare = async (_company) => ({}), phoneOptions = {}) {
  const hotel = await openAsManager(async (company) => {
    const staff = [company.ana];
    for (const name of NAMES.slice(0, count - 1))
      staff.push(await company.server.hire(company.maria, name));
    return { staff, ...(await prepare({ ...company, staff })) };
  }, phoneOptions);
  const { app, server } = hotel;
  await app.page.evaluate(() => {
    // The first was on the Team tab.
    globalThis.taps = 1;
    addEventListener("pointerdown", () => globalThis.taps++, true);
  });
  const check = async (...names) => {
    for (const name of names) await app.control(new RegExp(`^${name}`), "checkbox").tap();
  };
  return {
    ...hotel,
    check,
    taps: () => app.page.evaluate(() => globalThis.taps),
    async type(label, text) {
      await app.field(label).tap();
      await app.field(label).fill(text);
    },
    async choosePeople(field, ...names) {
      await app.tap(new RegExp(`^${field}: `));
      await check(...names);
      await app.tap("Done");
    },
    async titlesOf(person, date = "2027-01-06") {
      const { tasks } = await server.ok(person, `GET /days/${date}`);
      return tasks.map((task) => `${task.start} ${task.title}`);
    },
  };
}

test("20 rooms are shared among 3 people in at most 12 taps, and once if an answer is lost", async () => {
  const { app, staff, type, choosePeople, taps, titlesOf } = await openHotel(
    3,
    ({ server, maria, ana }) =>
      server
        .assign(maria, ana, { title: "Linen", start: "07:00", durationMin: 120 })
        .then(() => ({})),
  );
  await app.tap("Assign task");
  await app.control("Many tasks", "switch").tap();
  await choosePeople("Shared among", "Ana", "Ben", "Cleo");
  await type(TITLES, "Room 101-120");
  await expectAccessible(app.page);
  await app.tap("Preview");
  await app.see("4 tasks · 120 min · 120 min already planned");
  await app.loseNextAnswer("POST", /tasks\/batch$/);
  await app.tap("Save 20 tasks");
  expect(await taps()).toBe(11);

  await app.see(/^This needs a connection/);
  await app.tap("Save 20 tasks");
  await app.see("20 tasks assigned.");
  const [ana, ben, cleo] = await Promise.all(staff.map((person) => titlesOf(person)));
  expect([ana.length, ben.length, cleo.length]).toEqual([5, 8, 8]);
  expect(ben.slice(0, 2)).toEqual(["09:00 Room 105", "09:30 Room 106"]);

  // The next list is for the same crew, and follows the first.
  await app.tap("Assign task");
  await app.control("Many tasks", "switch").tap();
  await app.tap("As last time: Ana, Ben, Cleo");
  await type(TITLES, "Room 301, 304, 307");
  await app.tap("Preview", "Save 3 tasks");
  await app.see("For Ana, Ben, Cleo");
  await app.see("3 tasks assigned.");
  const days = await Promise.all(staff.map((person) => titlesOf(person)));
  expect(days.map((day) => day.at(-1))).toEqual([
    "11:00 Room 301",
    "13:00 Room 304",
    "13:00 Room 307",
  ]);
  await app.tap("Undo");
  await app.see("Undone for 3 tasks.");
  expect(await titlesOf(staff[1])).toEqual(ben);
});

test("100 repeating tasks for 10 people take at most 120 taps once, and then none", async () => {
  const { app, staff, type, choosePeople, taps, titlesOf } = await openHotel(10);
  await app.tap("Routines");
  await app.see("No routines yet");
  await app.tap("New routine");
  await type("Name", "Rooms");
  await choosePeople("People", "Ana", ...NAMES);
  await app.control("Share it out", "radio").tap();
  await type(TITLES, "Room 101-150\nRoom 201-250");
  await app.tap("Preview", "Save 10 routines");
  await app.see("10 routines saved.");
  expect(await taps()).toBe(20);
  await app.see("Rooms, Ana");

  const days = await Promise.all(staff.map((person) => titlesOf(person, TOMORROW)));
  expect(days.map((day) => day.length)).toEqual(Array(10).fill(10));
  expect(new Set(days.flat()).size).toBe(100);
});

test("a repeating task says so, and is edited for one day or from that day on", async () => {
  const { app, server, ana, titlesOf } = await openHotel(1);
  await app.tap("Assign task");
  await app.chooseAssignee("Ana");
  await app.fill({ Title: "Lobby", Date: TOMORROW });
  await app.control("Repeat", "switch").tap();
  await app.control("Sunday", "checkbox").tap();
  await app.tap("Preview");
  await app.see("Every Monday to Saturday, from Thu 7 Jan");
  await app.tap("Save routine");
  await app.see("Routine saved.");

  async function rename(date, title, scope, toast) {
    const { tasks } = await server.ok(ana, `GET /days/${date}`);
    await app.page.goto(`tasks/${tasks[0].id}`);
    await app.see("Routine");
    await app.tap("Edit or reassign");
    await app.fill({ Title: title });
    await app.tap("Save", scope);
    await app.see(toast);
  }
  await rename("2027-01-11", "Lobby and bar", "This day only", "Task saved.");
  await rename("2027-01-09", "Hall", "From this day on", "Routine saved.");

  const dates = ["08", "09", "10", "11", "12"].map((day) => `2027-01-${day}`);
  expect(await Promise.all(dates.map((date) => titlesOf(ana, date)))).toEqual([
    ["09:00 Lobby"],
    ["09:00 Hall"],
    [],
    ["09:00 Lobby and bar"],
    ["09:00 Hall"],
  ]);
});

test("a day is copied once, and its tasks are reassigned, moved, deleted and brought back", async () => {
  const { app, server, maria, ana, staff, tasks, check, choosePeople, titlesOf } = await openHotel(
    2,
    async ({ server, maria, ana }) => {
      const tasks = [];
      for (const hour of [10, 11, 12, 13]) {
        tasks.push(await server.assign(maria, ana, { title: `Room ${hour}`, start: `${hour}:00` }));
      }
      return { tasks };
    },
  );
  await app.page.goto(`days/2027-01-06?memberId=${ana.userId}`);
  await app.see("Room 10");
  await app.tap("Copy day");
  await check("Friday", "Saturday");
  await app.context.setOffline(true);
  await app.tap("Copy");
  await app.see(/^This needs a connection/);
  await app.context.setOffline(false);
  await app.tap("Copy");
  await app.see("Copied to 2 dates.");
  await app.tap("Copy day");
  await check("Saturday");
  await app.tap("Copy");
  await app.see(/^4 tasks are on Sat 9 Jan already, and were skipped: Room 10, Room 11/);
  await check("Sunday");
  await app.tap("Copy");
  await app.see("Copied to 1 date.");
  expect(await titlesOf(ana, "2027-01-09")).toEqual(await titlesOf(ana));

  await app.tap("Select tasks");
  await check("Room 10", "Room 11");
  await expectAccessible(app.page);
  await app.tap("Reassign");
  await choosePeople("Give to", "Ben");
  await server.complete(ana, tasks[0]);
  await app.tap("Confirm");
  await app.see("1 had changed meanwhile, and was left as it is.");
  expect(await titlesOf(staff[1])).toEqual(["11:00 Room 11"]);

  await app.tap("Select tasks");
  await check("Room 12");
  await server.ok(maria, "PUT /rota", {
    days: [{ userId: ana.userId, date: TOMORROW, shift: null }],
  });
  await app.tap("Move");
  await app.see("Ana is off on Thu 7 Jan.");
  await app.tap("Confirm");
  await app.see("1 task moved.");
  expect(await titlesOf(ana, TOMORROW)).toEqual(["12:00 Room 12"]);

  await app.tap("Select tasks", "Select all", "Delete", "Confirm");
  await app.see("1 task deleted.");
  expect(await titlesOf(ana)).toEqual(["10:00 Room 10"]);

  await app.see("From Ana");
  await expectAccessible(app.page);
  await app.loseNextAnswer("POST", /batch\/undo$/);
  await app.tap("Undo");
  await app.see("Undo wasn't confirmed. Try again.");
  await app.tap("Undo");
  await app.see("Undone for 1 task.");
  await app.see("Room 13");
});

test("a routine made from a day survives a second manager, and is paused, copied and ended", async () => {
  const { app, server, maria, ana, titlesOf } = await openHotel(
    1,
    ({ server, maria, ana }) => server.assign(maria, ana, { title: "Lobby" }).then(() => ({})),
    { width: 1280, height: 900 },
  );
  await app.page.goto(`days/2027-01-06?memberId=${ana.userId}`);
  await app.tap("Make a routine");
  await app.see("Every day, from Thu 7 Jan");
  await app.control("Next dates", "group").getByText("Ana").first().waitFor();
  await app.fill({ Name: "Mornings" });
  await app.control("Save").press("Enter");
  await app.see("Routine saved.");
  expect([await titlesOf(ana), await titlesOf(ana, TOMORROW)]).toEqual([
    ["09:00 Lobby"],
    ["09:00 Lobby"],
  ]);

  await app.page.goto("routines");
  await app.tap("Edit Mornings");
  await app.fill({ [TITLES]: "Stairs 1-2" });
  await app.control("Sunday", "checkbox").press("Space");
  const [{ id, items }] = (await server.ok(maria, "GET /routines")).routines;
  await server.ok(maria, `PATCH /routines/${id}`, { items: [{ ...items[0], title: "Hall" }] });
  await app.tap("Save");
  await app.see(/^Not saved: this routine has changed/);
  await expectAccessible(app.page);
  await app.tap("Save");
  await app.see("Every Monday to Saturday, from Thu 7 Jan");
  await app.see("Routine saved.");
  expect(await titlesOf(ana, TOMORROW)).toEqual(["09:00 Hall", "09:30 Stairs 1", "10:00 Stairs 2"]);

  await app.tap("Pause Mornings", "Confirm");
  await app.see("Paused");
  expect(await titlesOf(ana, TOMORROW)).toEqual([]);
  await app.tap("Duplicate Mornings", "Save", "End Mornings", "Confirm");
  await app.see("Routine ended.");
  await expectAccessible(app.page);
  expect((await server.ok(maria, "GET /routines")).routines).toMatchObject([
    { name: "Mornings (copy)" },
  ]);
  expect(await titlesOf(ana, TOMORROW)).toHaveLength(3);
});

test("a routine's editor shows today's shifts, and the dates from which a change applies", async () => {
  const { app, server, maria, ana } = await openHotel(1);
  const typeId = maria.taskTypes[0].id;
  await server.ok(maria, "POST /routines", {
    name: "Lobby",
    assigneeIds: [ana.userId],
    mode: "first",
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7] },
    from: "2027-01-06",
    items: [{ title: "Mop", typeId, start: "10:00", durationMin: 30, points: 5 }],
  });
  await server.clock.set("2027-01-07T09:00:00Z");
  await server.ok(maria, "PUT /rota", {
    days: [{ userId: ana.userId, date: TOMORROW, away: true }],
  });
  await app.page.goto("routines");
  await app.tap("Edit Lobby", /^People: /);
  await app.see("Away · No tasks");
  await app.tap("Done");

  const nextDates = () => app.control("Next dates", "group").innerText();
  await expect.poll(nextDates).toMatch(/^Every day\s+Thu 7 Jan\s+Nobody available/);
  await app.fill({ "Changes apply from": "2027-02-01" });
  await expect.poll(nextDates).toMatch(/^Every day\s+Mon 1 Feb\s+Ana/);
});
