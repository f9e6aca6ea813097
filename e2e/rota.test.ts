import { datesOfWeek } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { openApp } from "./setup/steps";

// Today is Wednesday 6 January 2027.
const EARLY = { start: "07:00", end: "15:00" };
const LATE = { start: "14:00", end: "22:00" };
const NIGHT = { start: "22:00", end: "06:00" };
const THIS_WEEK = datesOfWeek("2027-01-04");

/** Ana, Bea and Cy work early and Dan nights, every day. Maria's phone is on Week, where it opens. */
async function openHotel(phone = {}) {
  const server = await startTestServer({ now: "2027-01-04T06:00:00Z" });
  const maria = await server.createCompany();
  const people = [];
  for (const [name, hours] of Object.entries({ Ana: EARLY, Bea: EARLY, Cy: EARLY, Dan: NIGHT })) {
    const person = await server.hire(maria, name);
    const shifts = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, ...hours }));
    await server.ok(maria, "PUT /shifts", { userId: person.userId, shifts });
    people.push(person);
  }
  const [ana, bea, cy, dan] = people;
  const setDay = ({ userId }, date, duty) =>
    server.ok(maria, "PUT /rota", { days: [{ userId, date, ...duty }] });
  await setDay(bea, THIS_WEEK[0], { shift: LATE });
  await server.clock.set("2027-01-06T06:00:00Z");

  const app = await openApp(server, phone);
  await app.signIn(maria);
  await app.see(/^Updated /);
  // Counted by the page itself, so that no step can go uncounted.
  await app.page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener("touchstart", () => globalThis.taps++, true);
  });
  const taps = () => app.page.evaluate(() => globalThis.taps);
  const rotaOf = async (start) => (await server.ok(maria, `GET /rota?start=${start}`)).members;
  return { server, maria, ana, bea, cy, dan, app, taps, setDay, rotaOf };
}

async function openRota(app) {
  await app.openTab("Team");
  await app.tap("Rota");
}

test("a sick call: her 10 tasks go to those at work, in at most 6 taps", async () => {
  const { server, maria, ana, bea, app, taps, rotaOf } = await openHotel();
  for (let room = 101; room <= 110; room++)
    await server.assign(maria, ana, { title: `Room ${room}` });
  await server.assign(maria, bea, { durationMin: 60 });

  await openRota(app);
  await app.tap(/^Ana, Wednesday 6 January: 07:00–15:00, 10 tasks/);
  await app.see("Away for longer");
  await app.tap("Away");
  await app.see("10 tasks are still with Ana");
  await expectAccessible(app.page);
  await app.tap("Share among those on shift");
  await app.see("10 tasks were handed on.");

  expect(await taps()).toBeLessThanOrEqual(6);
  const minutes = (await rotaOf(THIS_WEEK[0])).map(({ days }) => days[2].plannedMin);
  expect(minutes).toEqual([0, 180, 180, 0, 0]);
  await app.control(/^Ana, Wednesday 6 January: Away, No tasks/).waitFor();

  const hers = await openApp(server);
  await hers.signIn(ana);
  await hers.tap(/^Today, Wednesday 6 January\. Away\./);
  await hers.see("Away");
});

test("next week is last week's with 2 changes, in at most 12 taps, on a narrow phone", async () => {
  const { ana, cy, app, taps, setDay, rotaOf } = await openHotel({
    width: 320,
    colorScheme: "dark",
  });
  await setDay(cy, THIS_WEEK[4], { shift: null });
  await setDay(ana, THIS_WEEK[3], { away: true });
  await setDay(cy, "2027-01-13", { shift: LATE });

  await openRota(app);
  await app.tap("Next week");
  await app.control(/^Ana, Monday 11 January/).waitFor();
  await app.tap("Copy last week");
  await app.see(/^3 days change\..*set singly:\sCy, Wed 13 Jan: 14:00–22:00$/s);
  await app.tap("Confirm", /^Ana, Tuesday 12 January/, "14:00–22:00");
  await app.tap(/^Bea, Sunday 17 January/, "Off");
  const sunday = app.control(/^Bea, Sunday 17 January: Off, changed from the usual/);
  await sunday.waitFor();
  await app.page.getByRole("dialog").waitFor({ state: "hidden" });

  expect(await taps()).toBeLessThanOrEqual(12);
  expect((await sunday.boundingBox()).width).toBeGreaterThanOrEqual(44);
  await expectAccessible(app.page);
  const shifts = (await rotaOf("2027-01-11")).map(({ days }) => days.map((day) => day.shift));
  expect(shifts.slice(0, 3)).toEqual([
    [EARLY, LATE, EARLY, EARLY, EARLY, EARLY, EARLY],
    [LATE, EARLY, EARLY, EARLY, EARLY, EARLY, null],
    [EARLY, EARLY, EARLY, EARLY, null, EARLY, EARLY],
  ]);
});

test("at a desk: arrow keys, a range of leave, an overlap and a second manager's change", async () => {
  const { cy, app, setDay, rotaOf } = await openHotel({ width: 1280, height: 800 });
  const awayDays = async () =>
    [...(await rotaOf("2027-01-04"))[1].days, ...(await rotaOf("2027-01-11"))[1].days]
      .filter((day) => day.away)
      .map((day) => day.date.slice(8));
  await app.page.goto("rota");

  await app.control(/^Ana, Thursday 7 January/).focus();
  for (const key of ["ArrowDown", "ArrowRight", "Enter"]) await app.page.keyboard.press(key);
  await app.tap("Away for longer");
  await app.fill({ "Last day away": "2027-01-12" });
  await app.tap("Mark away");
  await app.see("Bea, 8–12 Jan: Away");
  expect(await awayDays()).toEqual(["08", "09", "10", "11", "12"]);
  await expectAccessible(app.page);
  await app.tap(/^Bea, Sunday 10 January: Away/, "Back from this day on");
  await app.see("Bea, 10–12 Jan: no longer away");
  expect(await awayDays()).toEqual(["08", "09"]);

  await app.tap(/^Dan, Friday 8 January/, "Other hours");
  await app.fill({ Start: "05:00", End: "13:00" });
  await app.tap("Save hours");
  await app.see(/^Dan's shift on Thursday 7 January ends at 06:00 the next day/);
  await app.tap("Cancel", /^Cy, Friday 8 January/);
  await setDay(cy, "2027-01-08", { shift: LATE });
  await app.tap("Off");
  await app.see("Someone else has changed Cy's shifts meanwhile");
  await app.see("14:00–22:00 · No tasks");
});

test("the weekday editor holds from a date, and shows what a second manager saved", async () => {
  const { server, maria, ana, app } = await openHotel();
  const shiftOn = async (date) => (await server.ok(ana, `GET /days/${date}`)).shift;
  await app.openTab("Team");
  await app.tap(/^Ana, /);
  await app.fill({ "Holds from": "2027-02-01", "Monday end": "11:00" });
  await server.ok(maria, "PUT /shifts", { userId: ana.userId, shifts: [{ weekday: 1, ...LATE }] });

  await app.tap("Save shifts");
  await app.see(/^Someone else has saved: Mon 14:00–22:00\./);
  expect(await shiftOn("2027-02-01")).toEqual(LATE);
  await app.tap("Save shifts");
  await app.see("Shifts saved.");

  expect(await shiftOn("2027-01-25")).toEqual(LATE);
  expect(await shiftOn("2027-02-01")).toEqual({ start: "07:00", end: "11:00" });
  await app.fill({ "Holds from": "2027-01-06" });
  await app.see("From Mon 1 Feb: Mon 07:00–11:00");
});

test("the task form lists available people first, and knows each day's shift", async () => {
  const { server, maria, ana, bea, cy, app, setDay } = await openHotel();
  await setDay(ana, THIS_WEEK[2], { away: true });
  await setDay(bea, THIS_WEEK[2], { shift: null });
  await setDay(cy, "2027-01-20", { shift: NIGHT });
  await server.assign(maria, cy);
  await app.page.goto("assign");

  await app.tap(/^Assignee: /);
  await app.see("07:00–15:00 · 1 task · 30 min planned");
  const rows = app.page.getByRole("dialog").getByRole("button", { name: /tasks?/ });
  const names = (await rows.allInnerTexts()).map((row) => row.split("\n").at(-2));
  expect(names).toEqual(["Cy", "Dan", "Maria (you)", "Bea", "Ana"]);
  await rows.last().tap();
  await app.see("Ana is away on Wed 6 Jan.");
  await app.chooseAssignee("Bea");
  await app.see("Bea is off on Wed 6 Jan.");
  await app.chooseAssignee("Cy");
  await app.fill({ "Start time": "14:45" });
  await app.see("This is outside Cy's shift, 07:00–15:00.");

  await app.fill({ Date: "2027-01-20" });
  await app.page.getByRole("switch", { name: "Overnight", checked: true }).waitFor();
});

test("the preview of many tasks warns of each person who is not at work for them", async () => {
  const { bea, app, setDay } = await openHotel();
  await setDay(bea, THIS_WEEK[2], { away: true });
  await app.page.goto("assign");
  await app.control("Many tasks", "switch").tap();
  await app.tap(/^Shared among: /);
  await app.see("Away · No tasks");
  for (const name of [/^Ana/, /^Bea/, /^Dan/]) await app.control(name, "checkbox").tap();
  await app.tap("Done");
  await app.fill({ "Titles, one a line": "Room 1-9", "Start time": "14:00" });
  await app.tap("Preview");

  await app.see("1 is outside the shift of Wed 6 Jan, 07:00–15:00.");
  await app.see("Wed 6 Jan · Away");
  await app.see("3 are outside the shift of Wed 6 Jan, 22:00–06:00.");
});

test("a split day is set in the rota and in the editor, and is on her Week and Day", async () => {
  const { server, ana, app } = await openHotel({ width: 320 });
  await openRota(app);
  await app.tap(/^Ana, Thursday 7 January/, "Other hours", "Add a shift");
  await app.fill({ Start: "10:00", End: "14:00", "Start 2": "13:00", "End 2": "22:00" });
  await app.see("A day's shifts can't overlap.");
  await expectAccessible(app.page);
  await app.fill({ "Start 2": "17:00" });
  await app.tap("Save hours", /^Ana, Thursday 7 January: 10:00–14:00, 17:00–22:00/, "Away");
  await app.tap(/^Ana, Thursday 7 January: Away/, "Back this day: 10:00–14:00, 17:00–22:00");
  await app.see("Ana, 7 Jan: no longer away");

  await app.tap("Back", /^Ana, Employee/, "Add a shift on Friday");
  await app.fill({ "Friday start 2": "18:00", "Friday end 2": "20:00" });
  await app.tap("Save shifts");
  await app.see("Shifts saved.");

  const hers = await openApp(server);
  await hers.signIn(ana);
  await hers.control(/^Friday 8 January\. Shift 07:00 to 15:00\. Shift 18:00 to 20:00/).waitFor();
  await hers.tap(/^Thursday 7 January/);
  await hers.see("Shifts 10:00–14:00, 17:00–22:00");
});

test("leave and a first shift say what routine work they move, before they are saved", async () => {
  const { server, maria, ana, bea, app, rotaOf } = await openHotel({ colorScheme: "dark" });
  const item = {
    title: "Check",
    typeId: maria.taskTypes[0].id,
    start: "09:00",
    durationMin: 30,
    points: 10,
  };
  for (const [name, people] of Object.entries({
    Linen: [ana],
    Lobby: [ana, bea],
    Post: [maria, bea],
  })) {
    await server.ok(maria, "POST /routines", {
      name,
      assigneeIds: people.map(({ userId }) => userId),
      mode: "first",
      repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7] },
      from: THIS_WEEK[2],
      items: [item],
    });
  }
  await openRota(app);
  await app.tap(/^Ana, Thursday 7 January/, "Away for longer");
  await app.fill({ "Last day away": "2027-01-20" });
  await app.tap("Mark away");
  await app.see("This takes 28 routine tasks from Ana");
  await app.see("Linen · 7–20 Jan · 14 tasks have nobody");
  await app.see("Lobby · 7–20 Jan · 14 tasks go to Bea");
  await expectAccessible(app.page);
  expect((await rotaOf(THIS_WEEK[0]))[0].days[3].away).toBe(false);
  await app.tap("Confirm");
  await app.see("Ana, 7–20 Jan: Away");

  await app.tap(/^Maria.*, Friday 8 January/);
  await app.see("With a first shift, Maria is off on every day without one from Fri 8 Jan on.");
  await app.tap("07:00–15:00");
  await app.see("Post · 9–20 Jan · 12 tasks go to Bea");
  await app.tap("Confirm");
  await app.control(/^Maria.*, Saturday 9 January: Off/).waitFor();
});

test("at 02:00 today's sheet points to last night, which can still be changed", async () => {
  const { server, app } = await openHotel();
  await server.clock.set("2027-01-07T02:00:00Z");
  await app.page.goto("rota");

  await app.tap(/^Dan, Thursday 7 January/);
  await app.see("Last night's shift runs until 06:00. To change it, open Wed 6 Jan.");
  await app.tap("Cancel", /^Dan, Wednesday 6 January/, "Away");
  await app.control(/^Dan, Wednesday 6 January: Away/).waitFor();
});
