import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays, dateAt, HOUR_MS, instantAt, timeAt, toInstant } from "../calendar";
import { MOST_REMINDERS, planReminders } from "../reminders";

const ZONE = "Europe/London";
const ALL_ON = { morning: true, midShift: true, endShift: true, morningTime: "07:00" };
const DONE = "2027-01-01T00:00:00.000Z";

/** `marks` has an o for each incomplete task, an x for a completed one and an f for a flagged one. */
function day(date: string, hours: string | null, marks = "") {
  const [start, end] = hours?.split("-") ?? [];
  const tasks = [...marks].map((mark) => ({
    date,
    start: "03:00",
    dueThrough: date,
    completedAt: mark === "x" ? DONE : null,
    flag: mark === "f" ? { reason: "other" } : null,
  }));
  return { date, shift: hours ? { start, end } : null, tasks };
}

function plan(days, from: string, prefs = {}) {
  const now = instantAt(from.slice(0, 10), from.slice(11), ZONE);
  return planReminders({ days, prefs: { ...ALL_ON, ...prefs }, now, zone: ZONE });
}

const slots = (...args: Parameters<typeof plan>) =>
  plan(...args).map(({ kind, at }) => `${kind} ${dateAt(at, ZONE).slice(5)} ${timeAt(at, ZONE)}`);

describe("a day shift", () => {
  test("has a morning, a midpoint and an end reminder while a task remains", () => {
    expect(slots([day("2027-01-06", "09:00-17:00", "xo")], "2027-01-06 00:00")).toEqual([
      "morning 01-06 07:00",
      "midShift 01-06 13:00",
      "endShift 01-06 16:30",
    ]);
  });

  test("with all tasks finished at 11:00 has nothing at 13:00 or 16:30", () => {
    expect(slots([day("2027-01-06", "09:00-17:00", "xx")], "2027-01-06 11:00")).toEqual([]);
  });

  test("leaves a flagged task out", () => {
    expect(slots([day("2027-01-06", "09:00-17:00", "xf")], "2027-01-06 11:00")).toEqual([]);
    const reminders = plan([day("2027-01-06", "09:00-17:00", "of")], "2027-01-06 00:00");
    expect(reminders.map(({ open }) => open)).toEqual([1, 1, 1]);
  });

  test("does not urge a task before the start that it must wait for", () => {
    function countsWithStart(start) {
      const plain = day("2027-01-06", "09:00-17:00", "o");
      const tasks = plain.tasks.map((task) => ({ ...task, start, notBefore: true }));
      return plan([{ ...plain, tasks }], "2027-01-06 00:00").map(
        ({ kind, open }) => `${kind} ${open}`,
      );
    }
    expect(countsWithStart("13:00")).toEqual(["morning 1", "midShift 1", "endShift 1"]);
    expect(countsWithStart("13:01")).toEqual(["morning 1", "endShift 1"]);
    expect(countsWithStart("16:45")).toEqual(["morning 1"]);
  });

  test("has no reminder in the past, nor one for this very moment", () => {
    expect(slots([day("2027-01-06", "09:00-17:00", "o")], "2027-01-06 13:00")).toEqual([
      "endShift 01-06 16:30",
    ]);
  });

  test("does not look at tomorrow's tasks, even if it ends at midnight", () => {
    const days = [day("2027-01-06", "16:00-00:00", "x"), day("2027-01-07", null, "o")];
    expect(slots(days, "2027-01-06 12:00")).toEqual(["morning 01-07 07:00"]);
  });
});

test("the morning reminder needs a shift or tasks, and comes at her time", () => {
  const days = [
    day("2027-01-07", "09:00-17:00"),
    day("2027-01-08", null, "o"),
    day("2027-01-09", null),
  ];
  expect(slots(days, "2027-01-06 12:00", { morningTime: "05:45" })).toEqual([
    "morning 01-07 05:45",
    "morning 01-08 05:45",
  ]);
});

test("acceptance check 8: Notification preferences", () => {
  const days = [day("2027-01-07", "09:00-17:00", "o")];
  expect(slots(days, "2027-01-06 12:00", { morning: false })).toEqual([
    "midShift 01-07 13:00",
    "endShift 01-07 16:30",
  ]);
});

describe("a night shift", () => {
  const night = (date: string, first: string, second: string, from = `${date} 12:00`) =>
    plan([day(date, "22:00-06:00", first), day(addDays(date, 1), null, second)], from, {
      morning: false,
    });
  const instants = (reminders) => reminders.map(({ at }) => toInstant(at).slice(0, 16));

  test("has its midpoint at 02:00", () => {
    expect(instants(night("2027-01-06", "", "o"))).toEqual([
      "2027-01-07T02:00",
      "2027-01-07T05:30",
    ]);
  });

  test("looks at both its dates, and tells what midnight has made missed", () => {
    expect(night("2027-01-06", "ox", "oox")[0]).toMatchObject({ open: 2, missed: 1 });
    expect(night("2027-01-06", "o", "")[0]).toMatchObject({ open: 0, missed: 1 });
    expect(night("2027-01-06", "x", "x")).toEqual([]);
  });

  test("that began last Sunday still reminds on Monday", () => {
    expect(night("2027-01-10", "x", "o", "2027-01-11 01:00")).toMatchObject([
      { kind: "midShift", date: "2027-01-10" },
      { kind: "endShift", date: "2027-01-10" },
    ]);
  });

  test("of 7 hours, as the clocks go forward, has its midpoint after three and a half", () => {
    expect(instants(night("2027-03-27", "", "o"))).toEqual([
      "2027-03-28T01:30",
      "2027-03-28T04:30",
    ]);
  });

  test("of 9 hours, as the clocks go back, has its midpoint after four and a half", () => {
    expect(instants(night("2027-10-30", "", "o"))).toEqual([
      "2027-10-31T01:30",
      "2027-10-31T05:30",
    ]);
  });

  test("whose end equals its start lasts a whole day", () => {
    expect(slots([day("2027-01-06", "08:00-08:00", "o")], "2027-01-06 07:30")).toEqual([
      "midShift 01-06 20:00",
      "endShift 01-07 07:30",
    ]);
  });
});

describe("overnight tasks", () => {
  const nightOf = (date: string, marks: string) => {
    const night = day(date, "22:00-06:00", marks);
    return { ...night, tasks: night.tasks.map((task) => ({ ...task, overnight: true })) };
  };

  test("are still open after midnight, and the next night's are not counted with them", () => {
    const days = [nightOf("2027-01-06", "xoo"), nightOf("2027-01-07", "ooooo")];
    expect(plan(days, "2027-01-06 22:00").slice(0, 3)).toMatchObject([
      { kind: "midShift", open: 2, missed: 0, openDates: ["2027-01-06"] },
      { kind: "endShift", open: 2, missed: 0, openDates: ["2027-01-06"] },
      { kind: "morning", date: "2027-01-07", open: 7 },
    ]);
  });

  test("that are all done leave the night quiet, whatever the next one holds", () => {
    const days = [nightOf("2027-01-06", "xx"), nightOf("2027-01-07", "oo")];
    expect(slots(days, "2027-01-06 22:00", { morning: false })).toEqual([
      "midShift 01-08 02:00",
      "endShift 01-08 05:30",
    ]);
  });
});

test("a reopened task of any date is counted until its new deadline, also on a day off", () => {
  const old = day("2026-11-02", "09:00-17:00", "o");
  old.tasks[0].dueThrough = "2027-01-06";
  const tomorrow = day("2027-01-07", "09:00-17:00");
  expect(
    plan([old, day("2027-01-06", "09:00-17:00", "x"), tomorrow], "2027-01-06 06:00"),
  ).toMatchObject([
    { kind: "morning", open: 1 },
    { kind: "midShift", open: 1, openDates: ["2026-11-02"] },
    { kind: "endShift", open: 1 },
    { kind: "morning", date: "2027-01-07", open: 0 },
  ]);
  expect(slots([old, day("2027-01-06", null)], "2027-01-06 06:00")).toEqual([
    "morning 01-06 07:00",
  ]);
});

test("a skipped morning time moves forward, and a repeated one is its first occurrence", () => {
  const at = (date: string) =>
    plan([day(date, null, "o")], `${date} 00:00`, { morningTime: "01:30" }).map((each) =>
      toInstant(each.at),
    );
  expect(at("2027-03-28")).toEqual(["2027-03-28T01:30:00.000Z"]);
  expect(at("2027-10-31")).toEqual(["2027-10-31T00:30:00.000Z"]);
});

test("past iOS's limit the latest are dropped, and past ones take no place", () => {
  const days = Array.from({ length: 40 }, (_, at) =>
    day(addDays("2027-01-01", at), "09:00-17:00", "o"),
  );
  const kept = slots(days.reverse(), "2027-01-06 00:00");
  expect(kept).toHaveLength(MOST_REMINDERS);
  expect([kept[0], kept.at(-1)]).toEqual(["morning 01-06 07:00", "morning 01-27 07:00"]);
});

test("any fortnight has one reminder a slot, in order, and a toggle removes only its own", () => {
  const time = fc.integer({ min: 0, max: 95 }).map((at) => timeAt((at * HOUR_MS) / 4, "UTC"));
  const hours = fc.option(fc.tuple(time, time).map((pair) => pair.join("-")));
  const marks = fc.string({ unit: fc.constantFrom("o", "x"), maxLength: 3 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(hours, marks), { maxLength: 14 }),
      fc.constantFrom("2027-01-04", "2027-03-22", "2027-10-25"),
      fc.constantFrom("America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu", ZONE),
      fc.integer({ min: 0, max: 200 }),
      fc.constantFrom("morning", "midShift", "endShift"),
      (specs, monday, zone, hoursIn, switchedOff) => {
        const days = specs.map((spec, at) => day(addDays(monday, at), ...spec));
        const input = { days, prefs: ALL_ON, now: Date.parse(monday) + hoursIn * HOUR_MS, zone };
        const all = planReminders(input);
        const times = all.map(({ at }) => at);

        expect(new Set(all.map(({ kind, date }) => kind + date)).size).toBe(all.length);
        expect(times).toEqual(times.filter((at) => at > input.now).sort((a, b) => a - b));
        expect(planReminders({ ...input, prefs: { ...ALL_ON, [switchedOff]: false } })).toEqual(
          all.filter(({ kind }) => kind !== switchedOff),
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
