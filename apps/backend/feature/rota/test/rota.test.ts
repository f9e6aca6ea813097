import { DAY_MS } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

// Today is Wednesday 6 January 2027.
const api = await suiteBackend();
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
});

const DAY = { start: "09:00", end: "17:00" };
const SHORT = { start: "09:00", end: "13:00" };
const EARLY = { start: "05:00", end: "13:00" };
const NIGHT = { start: "22:00", end: "06:00" };

const on = (hours, weekdays = [1, 2, 3, 4, 5, 6, 7]) =>
  weekdays.map((weekday) => ({ weekday, ...hours }));
const setPattern = (shifts, more = {}) =>
  api.call(maria, "PUT /shifts", { userId: ana.userId, shifts, ...more });
const setDays = (...days) =>
  api.call(maria, "PUT /rota", { days: days.map((day) => ({ userId: ana.userId, ...day })) });
const dayOn = (date) => api.ok(ana, `GET /days/${date}`);
const shiftsOn = (...dates) => Promise.all(dates.map(async (date) => (await dayOn(date)).shift));
const rowOf = async (person, start = "") =>
  (await api.ok(maria, `GET /rota?start=${start}`)).members.find((m) => m.userId === person.userId);

describe("a weekly pattern", () => {
  test("leaves the days before it as they were worked", async () => {
    await setPattern(on(DAY));
    api.clock.advance(2 * DAY_MS);
    await setPattern([]);

    const { days } = await api.ok(ana, "GET /week");
    expect(days.map((day) => day.shift)).toEqual([null, null, DAY, DAY, null, null, null]);
    const past = await setPattern(on(SHORT), { from: "2027-01-07" });
    expect(past.body.error.fields).toEqual({ from: "A past day cannot be changed" });
  });

  const july = [on(SHORT), { from: "2027-07-01" }];
  const august = [on(DAY), { from: "2027-08-01" }];
  test.each([
    ["July first", [july, august]],
    ["August first", [august, july]],
  ])("for July only leaves June and August alone: %s", async (_, steps) => {
    await setPattern(on(DAY));
    for (const [shifts, more] of steps) await setPattern(shifts, more);

    const dates = ["2027-06-30", "2027-07-01", "2027-07-31", "2027-08-01"];
    expect(await shiftsOn(...dates)).toEqual([DAY, SHORT, SHORT, DAY]);
    const [member] = (await api.ok(maria, "GET /team")).members;
    expect(member.shifts).toMatchObject(on(DAY));
    expect(member.laterPatterns.map(({ from }) => from)).toEqual(["2027-07-01", "2027-08-01"]);

    await setPattern(on(DAY), { replaceLater: true });
    expect(await shiftsOn(...dates)).toEqual([DAY, DAY, DAY, DAY]);
  });

  test("has Sunday's night in Sunday's week, and with Monday's while it runs", async () => {
    await setDays({ date: "2027-01-10", shift: NIGHT });
    api.clock.set(Date.parse("2027-01-11T02:00:00Z"));

    expect((await rowOf(ana, "2027-01-10")).days[6].shift).toEqual(NIGHT);
    const week = await api.ok(ana, "GET /week");
    expect(week.days[0].shift).toBeNull();
    expect(week.earlierDays).toMatchObject([{ date: "2027-01-10", shift: NIGHT }]);
  });
});

describe("a single day", () => {
  test("says how many of its minutes are still to do", async () => {
    await api.complete(ana, await api.assign(maria, ana, { durationMin: 45 }));
    await api.assign(maria, ana);
    expect((await rowOf(ana)).days[2]).toMatchObject({ plannedMin: 75, remainingMin: 30 });
  });

  test("can have other hours, be off or be away, and be taken back", async () => {
    await setPattern(on(DAY));
    await api.assign(maria, ana, { date: "2027-01-07", durationMin: 45 });
    await api.assign(maria, ana, { date: "2027-01-07" });
    const { revision } = await dayOn("2027-01-07");

    await setDays(
      { date: "2027-01-07", shift: SHORT },
      { date: "2027-01-08", shift: null },
      { date: "2027-01-09", away: true },
    );

    expect((await rowOf(ana)).days.slice(3)).toMatchObject([
      { shift: SHORT, away: false, available: true, overridden: true, plannedMin: 75 },
      { shift: null, away: false, available: false, usualShift: DAY, plannedMin: 0 },
      { shift: null, away: true, available: false },
      { shift: DAY, away: false, available: true, overridden: false },
    ]);
    expect(await dayOn("2027-01-09")).toMatchObject({ away: true, revision: revision + 1 });

    await setDays(
      { date: "2027-01-07", away: false },
      { date: "2027-01-08", usual: true },
      { date: "2027-01-09", away: false },
    );
    expect(await shiftsOn("2027-01-07", "2027-01-08", "2027-01-09")).toEqual([SHORT, DAY, DAY]);
  });

  test("is in a completion's answer", async () => {
    await setDays({ date: "2027-01-06", shift: SHORT });
    const { day } = await api.complete(ana, await api.assign(maria, ana));
    expect(day.shift).toEqual(SHORT);
  });

  test("leaves her available before her first shift, unless away or off", async () => {
    await setDays({ date: "2027-01-07", away: true }, { date: "2027-01-08", shift: null });
    const available = async () => (await rowOf(ana)).days.slice(2).map((day) => day.available);
    expect(await available()).toEqual([true, false, false, true, true]);
    await setDays({ date: "2027-01-09", shift: DAY });
    expect(await available()).toEqual([true, false, false, true, false]);
  });

  test("has its swapped hours, or is off, again when leave over it is taken back", async () => {
    const dates = ["2027-01-07", "2027-01-08", "2027-01-09"];
    await setPattern(on(DAY));
    await setDays({ date: dates[1], shift: SHORT }, { date: dates[2], shift: null });

    await setDays(...dates.map((date) => ({ date, away: true })));
    expect((await rowOf(ana)).days[4]).toMatchObject({ shifts: [], plannedShifts: [SHORT] });
    await setDays(...dates.map((date) => ({ date, away: false })));
    expect(await shiftsOn(...dates)).toEqual([DAY, SHORT, null]);
  });

  test("can be last night's until noon", async () => {
    await setPattern(on(NIGHT));
    api.clock.set("2027-01-07T11:59:00Z");
    expect((await setDays({ date: "2027-01-06", away: true })).body).toEqual({ changed: 1 });
    api.clock.set("2027-01-07T12:00:00Z");
    expect((await setDays({ date: "2027-01-06", away: false })).status).toBe(400);
  });

  test.each([
    [{ date: "2027-01-04", away: true }, "days.1.date"],
    [{ date: "2027-01-08", shifts: [DAY, SHORT] }, "days.1.shifts"],
    [{ date: "2027-01-08", shifts: [EARLY, NIGHT] }, "days.1.shifts"],
    [{ date: "2027-01-08", shifts: [DAY, null] }, "days.1.shifts.1"],
    [{ date: "2027-01-08", shifts: [DAY], shift: DAY }, "days.1"],
    [{ date: "2027-01-08", shifts: [DAY], away: true }, "days.1"],
    [{ date: "2029-02-01", away: true }, "days.1.date"],
    [{ date: "2027-01-07", shift: null }, "days.1.date"],
    [{ date: "2027-01-08" }, "days.1"],
    [{ date: "2027-01-08", away: true, shift: DAY }, "days.1"],
    [{ date: "2027-01-08", usual: true, shift: null }, "days.1"],
    [{ date: "2027-01-08", shift: { start: "9", end: "17:00" } }, "days.1.shift.start"],
  ])("%j is refused by name, and the good day beside it is not stored", async (bad, field) => {
    const { status, body } = await setDays({ date: "2027-01-07", away: true }, bad);
    expect([status, ...Object.keys(body.error.fields)]).toEqual([400, field]);
    expect(await api.rows("select * from rota_days")).toEqual([]);
  });
});

describe("a split day", () => {
  const LUNCH = { start: "10:00", end: "14:00" };
  const DINNER = { start: "17:00", end: "22:00" };
  const BOTH = { shift: { start: "10:00", end: "22:00" }, shifts: [LUNCH, DINNER] };

  test("has both shifts on Week, the rota, the board and in pushes", async () => {
    await api.ok(ana, "PUT /devices", {
      installationId: "phone",
      platform: "web",
      pushHandle: "x",
    });
    const { body } = await setPattern([...on(DINNER, [2, 3]), ...on(LUNCH, [2, 3])]);
    await setDays({ date: "2027-01-07", shifts: [DINNER, LUNCH] });

    expect(new Set(body.shifts.map(({ id }) => id)).size).toBe(4);
    expect((await api.ok(ana, "GET /week")).days.slice(2, 4)).toMatchObject([BOTH, BOTH]);
    expect((await rowOf(ana)).days.slice(2, 4)).toMatchObject([BOTH, BOTH]);
    expect((await api.ok(maria, "GET /board")).members[0]).toMatchObject(BOTH);
    const { pushes } = await api.ok(ana, "GET /pushes?installationId=phone");
    expect(pushes.map((push) => push.body)).toEqual([
      "Tue, Wed 10:00–14:00, 17:00–22:00",
      "Thu 7 Jan 10:00–14:00, 17:00–22:00",
    ]);
  });

  test("has three shifts at most", async () => {
    const four = [10, 11, 12, 13].map((hour) => ({
      weekday: 1,
      start: `${hour}:00`,
      end: `${hour + 1}:00`,
    }));
    expect((await setPattern(four)).body.error.fields).toEqual({
      shifts: "A day can have up to 3 shifts",
    });
    expect(outcome(await setPattern(four.slice(1)))).toBe("200");
  });

  test("is changed meanwhile if its break is new, but not to a caller that knows no breaks", async () => {
    const date = "2027-01-07";
    await setDays({ date, shifts: BOTH.shifts });
    const seen = { shift: BOTH.shift, away: false };
    const stale = await setDays({ date, away: true, seen: { ...seen, shifts: [BOTH.shift] } });
    expect(outcome(stale)).toBe("409 rota_changed");
    expect(outcome(await setDays({ date, away: true, seen }))).toBe("200");
  });
});

describe("overlapping shifts", () => {
  test("are refused within a pattern, also from Sunday into Monday", async () => {
    const { body } = await setPattern([...on(EARLY, [1]), ...on(NIGHT, [7])]);
    expect(body.error.message).toBe(
      "Ana's shift on Sunday 10 January ends at 06:00 the next day, after the next one begins at 05:00",
    );
    const touching = [...on({ start: "06:00", end: "14:00" }, [1]), ...on(NIGHT, [7])];
    expect(outcome(await setPattern(touching))).toBe("200");
  });

  test("are refused at either end of a pattern, and beside a changed day", async () => {
    await setPattern(on(NIGHT));
    expect((await setPattern(on(EARLY), { from: "2027-02-01" })).status).toBe(400);

    await setPattern(on(DAY));
    await setPattern(on(EARLY), { from: "2027-02-01" });
    expect((await setPattern(on(NIGHT))).status).toBe(400);

    await setDays({ date: "2027-01-20", shift: EARLY });
    expect((await setPattern(on(NIGHT), { replaceLater: true })).status).toBe(400);
  });

  test("are judged after all the days of a request, and when one is taken back", async () => {
    await setPattern(on(EARLY));
    const night = { date: "2027-01-07", shift: NIGHT };
    expect(Object.keys((await setDays(night)).body.error.fields)).toEqual(["days.0.shift"]);
    expect((await setDays(night, { date: "2027-01-08", shift: null })).status).toBe(200);
    expect((await setDays({ date: "2027-01-08", usual: true })).status).toBe(400);
  });
});

describe("a second manager", () => {
  test("is told that the pattern has changed, and a repeated request is not", async () => {
    const first = () => setPattern(on(DAY), { seenShifts: [] });
    await first();
    expect(outcome(await setPattern(on(SHORT), { seenShifts: [] }))).toBe("409 rota_changed");
    expect(outcome(await first())).toBe("200");
    expect(await shiftsOn("2027-01-07")).toEqual([DAY]);
  });

  test("does not promote someone who was removed meanwhile", async () => {
    const seen = { role: "employee", active: true };
    const change = (fields) => api.call(maria, `PATCH /team/${ana.userId}`, { ...fields, seen });
    await change({ active: false });
    expect(outcome(await change({ role: "manager" }))).toBe("409 member_changed");
    expect((await change({ active: false })).body).toMatchObject({ role: "employee" });
  });

  test("loses a race for the same day, and is told", async () => {
    const seen = { shift: null, away: false };
    const answers = await Promise.all(
      [DAY, SHORT].map((shift) => setDays({ date: "2027-01-07", shift, seen })),
    );
    expect(answers.map(outcome).sort()).toEqual(["200", "409 rota_changed"]);
    expect(await shiftsOn("2027-01-07")).toEqual([answers[0].status === 200 ? DAY : SHORT]);
  });
});

test("one action is one push, which tells the days as they are when it is collected", async () => {
  await api.ok(ana, "PUT /devices", { installationId: "phone", platform: "web", pushHandle: "x" });
  const away = ["07", "08", "09"].map((day) => ({ date: `2027-01-${day}`, away: true }));
  await setDays(...away, { date: "2027-01-11", shift: DAY });
  await setDays(...away);
  await setPattern(on(SHORT, [1, 2]), { from: "2027-02-01" });

  const { pushes } = await api.ok(ana, "GET /pushes?installationId=phone");
  expect(pushes.map((push) => push.body)).toEqual([
    "Thu 7 Jan to Sat 9 Jan away · Mon 11 Jan 09:00–17:00",
    "From Mon 1 Feb: Mon, Tue 09:00–13:00",
  ]);
});

test("a change of shifts and the routine's tasks that follow it are one push a person", async () => {
  const bea = await api.hire(maria, "Bea");
  const cy = await api.hire(maria, "Cy");
  const date = "2027-01-07";
  const { typeId, start, durationMin, points } = api.taskFor(maria, ana);
  const items = ["Lobby", "Stairs"].map((title) => ({ title, typeId, start, durationMin, points }));
  await api.ok(maria, "PUT /shifts", { userId: bea.userId, shifts: on(DAY, [1]) });
  for (const second of [bea, cy]) {
    await api.ok(maria, "POST /routines", {
      name: `With ${second.displayName}`,
      assigneeIds: [ana.userId, second.userId],
      mode: "first",
      repeat: { weekdays: [4] },
      from: date,
      items,
    });
  }
  for (const person of [ana, bea, cy]) {
    await api.ok(person, "PUT /devices", {
      installationId: person.userId,
      platform: "web",
      pushHandle: "x",
    });
  }
  await api.rows("delete from pushes");

  await setDays({ date, away: true }, { date, userId: bea.userId, shift: DAY });

  const told = [];
  for (const person of [ana, bea, cy]) {
    const { pushes } = await api.ok(person, `GET /pushes?installationId=${person.userId}`);
    told.push(pushes.map(({ title, body }) => `${title}: ${body}`));
  }
  expect(told).toEqual([
    ["Your shifts changed: Thu 7 Jan away"],
    ["Your shifts changed: Thu 7 Jan 09:00–17:00 · 2 new tasks"],
    [expect.stringMatching(/^2 new tasks: /)],
  ]);
});
