import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import {
  addDays,
  addMonths,
  DAY_MS,
  dateAt,
  datesOfWeek,
  daysBetween,
  instantAt,
  isTimeZone,
  MINUTE_MS,
  monthEndOf,
  nextMidnight,
  timeAt,
  toInstant,
  weekdayOf,
  weekStartOf,
} from "..";

const RUNS = { seed: 20270106, numRuns: 400 };

// Half-hour and 45-minute offsets, a 30-minute clock change, changes at midnight, both date-line ends.
const zone = fc.constantFrom(
  "UTC",
  "Europe/London",
  "America/St_Johns",
  "America/Havana",
  "America/Santiago",
  "Asia/Kolkata",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Europe/Kyiv",
  "America/Nuuk",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
const CLOCK_CHANGES = [
  "2027-03-14",
  "2027-03-28",
  "2027-04-04",
  "2027-09-05",
  "2027-09-26",
  "2027-10-03",
  "2027-10-31",
  "2027-11-07",
];
const YEAR_ENDS_AND_LEAP_DAYS = ["2026-12-31", "2028-02-29", "2032-12-31"];
const moment = fc.oneof(
  fc.integer({ min: Date.parse("2024-01-01"), max: Date.parse("2034-01-01") }),
  fc
    .tuple(
      fc.constantFrom(...CLOCK_CHANGES, ...YEAR_ENDS_AND_LEAP_DAYS),
      fc.integer({ min: -96, max: 96 }),
    )
    .map(([date, quarters]) => Date.parse(date) + quarters * 15 * MINUTE_MS),
);
const date = moment.map((ms) => toInstant(ms).slice(0, 10));

/** The platform's own reading of a wall clock, as "2027-01-06 09:00". */
const wallClock = (ms, timeZone) => new Date(ms).toLocaleString("sv-SE", { timeZone }).slice(0, 16);

afterEach(() => vi.unstubAllEnvs());

describe.each(["UTC", "Pacific/Apia", "America/Sao_Paulo"])("on a phone in %s", (phoneZone) => {
  const check = (...parts) => {
    vi.stubEnv("TZ", phoneZone);
    fc.assert(fc.property(...parts), RUNS);
  };

  test("the date and time are the company's", () =>
    check(moment, zone, (ms, timeZone) => {
      expect(`${dateAt(ms, timeZone)} ${timeAt(ms, timeZone)}`).toBe(wallClock(ms, timeZone));
    }));

  test("a wall time leads back to its first occurrence", () =>
    check(moment, zone, (ms, timeZone) => {
      const found = instantAt(dateAt(ms, timeZone), timeAt(ms, timeZone), timeZone);
      expect(wallClock(found, timeZone)).toBe(wallClock(ms, timeZone));
      expect(found).toBeLessThanOrEqual(ms);
    }));

  test("today moves on by one day exactly at the next midnight", () =>
    check(moment, zone, (ms, timeZone) => {
      const midnight = nextMidnight(ms, timeZone);
      expect(midnight).toBeGreaterThan(ms);
      expect(dateAt(midnight - 1, timeZone)).toBe(dateAt(ms, timeZone));
      expect(dateAt(midnight, timeZone)).toBe(addDays(dateAt(ms, timeZone), 1));
    }));

  test("a date's week runs from Monday to Sunday and holds it", () =>
    check(date, (day) => {
      const week = datesOfWeek(weekStartOf(day));
      const names = week.map((each) => new Date(each).toUTCString().slice(0, 3));
      expect(names).toEqual(["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]);
      expect(week[weekdayOf(day) - 1]).toBe(day);
    }));

  test("adding days and counting them agree", () =>
    check(date, fc.integer({ min: -800, max: 800 }), (day, days) => {
      expect(daysBetween(day, addDays(day, days))).toBe(days);
    }));
});

test("week 53 runs into the new year", () => {
  expect(weekStartOf("2027-01-03")).toBe("2026-12-28");
  expect(weekStartOf("2027-01-04")).toBe("2027-01-04");
});

test("months end where they should, leap years included", () => {
  expect(["2027-02-01", "2028-02-10", "2100-02-28", "2026-12-31"].map(monthEndOf)).toEqual([
    "2027-02-28",
    "2028-02-29",
    "2100-02-28",
    "2026-12-31",
  ]);
  expect(addMonths("2028-03-31", -1)).toBe("2028-02-29");
  expect(addMonths("2027-01-06", -1)).toBe("2026-12-06");
  expect(addMonths("2028-02-29", 24)).toBe("2030-02-28");
});

test("a repeated wall time is its first occurrence, and a skipped one moves forward", () => {
  expect(toInstant(instantAt("2027-10-31", "01:30", "Europe/London"))).toBe(
    "2027-10-31T00:30:00.000Z",
  );
  expect(timeAt(instantAt("2027-03-28", "01:30", "Europe/London"), "Europe/London")).toBe("02:30");
});

test("the day of a clock change is 23 or 25 hours long", () => {
  const lengthOf = (day) => {
    const start = instantAt(day, "00:00", "Europe/London");
    return (24 * (nextMidnight(start, "Europe/London") - start)) / DAY_MS;
  };
  expect(["2027-03-28", "2027-06-01", "2027-10-31"].map(lengthOf)).toEqual([23, 24, 25]);
});

test("only named zones are zones", () => {
  expect(["Europe/Lisbon", "UTC", "+05:30", "Mars/Olympus", ""].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});
