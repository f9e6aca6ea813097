import { expect, test } from "vitest";

import { formatsFor, habitsOf, tagOf, usualClockOf } from "../formats";
import { createTranslator } from "../translator";

const TODAY = "2027-01-06";
const british = formatsFor({ language: "en", region: "GB", clock: "h23" });
const american = formatsFor({ language: "en", region: "US", clock: "h12" });
const mexican = formatsFor({ language: "es", region: "MX", clock: "h12" });
const inEach = (format) => [british, american, mexican].map(format);

test.each([
  ["00:00", "12:00\u00a0AM", "12:00\u00a0a.m."],
  ["09:05", "9:05\u00a0AM", "9:05\u00a0a.m."],
  ["12:30", "12:30\u00a0PM", "12:30\u00a0p.m."],
  ["14:00", "2:00\u00a0PM", "2:00\u00a0p.m."],
])("%s is shown on the reader's clock", (time, ...twelveHour) => {
  expect(inEach((each) => each.time(time))).toEqual([time, ...twelveHour]);
});

test("the clock is free of the region, and the day's last hour ends at midnight", () => {
  expect(formatsFor({ language: "en", region: "US", clock: "h23" }).time("00:30")).toBe("00:30");
  expect(formatsFor({ language: "en", region: "GB", clock: "h12" }).time("00:30")).toBe(
    "12:30\u00a0am",
  );
  expect(inEach((each) => each.hour("24:00"))).toEqual(["24:00", "12\u00a0AM", "12\u00a0a.m."]);
});

test("a device that tells of no clock gets the usual one of its own language and region", () => {
  const tags = ["en-US", "es-US", "en-CA", "ar-EG", "en-GB", "fr-CA", "es-ES"];
  expect(tags.map(usualClockOf)).toEqual(["h12", "h12", "h12", "h12", "h23", "h23", "h23"]);
});

test("dates follow the language and the region", () => {
  expect(inEach((each) => each.dayAndMonth("2027-09-08"))).toEqual(["8 Sep", "Sep 8", "8 sep"]);
  expect(inEach((each) => each.shortDate(TODAY))).toEqual([
    "Wed 6 Jan",
    "Wed, Jan 6",
    "mié 6 de ene",
  ]);
  expect(inEach((each) => each.spokenDate("2027-09-08"))).toEqual([
    "Wednesday 8 September",
    "Wednesday, September 8",
    "miércoles 8 de septiembre",
  ]);
  expect(formatsFor({ language: "en" }).shortDate(TODAY)).toBe("Wed 6 Jan");
});

test("a date of another year says so, by our calendar in every region", () => {
  expect(british.shortDate("2026-12-31", TODAY)).toBe("Thu 31 Dec 2026");
  expect(american.shortDate("2026-12-31", TODAY)).toBe("Thu, Dec 31, 2026");
  for (const region of ["TH", "IR", "SA"]) {
    expect(formatsFor({ language: "en", region }).monthAndYear(TODAY)).toBe("Jan 2027");
  }
});

test("weekday 1 is Monday, also where the calendar starts on Sunday", () => {
  expect(inEach((each) => each.weekdayName(1))).toEqual(["Monday", "Monday", "lunes"]);
  expect(inEach((each) => each.shortWeekday(7))).toEqual(["Sun", "Sun", "dom"]);
});

test.each([
  ["2027-01-06", "2027-01-06", "6 Jan", "Jan 6"],
  ["2027-01-04", "2027-01-10", "4–10 Jan", "Jan 4–10"],
  ["2026-12-14", "2026-12-20", "14–20 Dec 2026", "Dec 14–20, 2026"],
  ["2026-12-28", "2027-01-03", "28 Dec – 3 Jan", "Dec 28 – Jan 3"],
  ["2026-01-07", "2027-01-06", "7 Jan 2026 – 6 Jan 2027", "Jan 7, 2026 – Jan 6, 2027"],
])("the range from %s to %s", (from, to, ...shown) => {
  expect([british, american].map((each) => each.dateRange({ from, to }, TODAY))).toEqual(shown);
});

test("a date or time that is still being typed shows as nothing", () => {
  expect([american.shortDate("", TODAY), american.time("")]).toEqual(["", ""]);
});

test("a language tag carries the region and the clock to the server", () => {
  for (const region of ["MX", "419", undefined]) {
    for (const clock of ["h12", "h23", undefined]) {
      expect(habitsOf(tagOf({ language: "es", region, clock }))).toEqual({ region, clock });
    }
  }
});

test("a list ends in its language's word for and", () => {
  expect([[], ["Ana"], ["Ana", "Ben", "Cleo"]].map(british.list)).toEqual([
    "",
    "Ana",
    "Ana, Ben and Cleo",
  ]);
  expect(["Ben", "Isabel", "Hilda", "hielo"].map((last) => mexican.list(["Ana", last]))).toEqual([
    "Ana y Ben",
    "Ana e Isabel",
    "Ana e Hilda",
    "Ana y hielo",
  ]);
});

test("a number in a sentence is grouped, and a title of digits is not", () => {
  const words = {
    points_one: "{{count}} point",
    points_other: "{{count}} points",
    in: "{{title}}",
  };
  const t = createTranslator("en", words, american);
  expect([0, 1, 9105].map((count) => t("points", { count }))).toEqual([
    "0 points",
    "1 point",
    "9,105 points",
  ]);
  expect(t("in", { title: "1204" })).toBe("1204");
  expect(formatsFor({ language: "es", region: "CO" }).number(19105)).toBe("19.105");
});

test("Spanish has its plurals, with or without Intl.PluralRules", () => {
  const words = { points_one: "{{count}} punto", points_other: "{{count}} puntos" };
  const t = createTranslator("es", words, mexican);
  expect([0, 1, 2, 1_000_000].map((count) => t("points", { count }))).toEqual([
    "0 puntos",
    "1 punto",
    "2 puntos",
    "1,000,000 puntos",
  ]);
});

test("a sentence that ends in p.m. has one full stop", () => {
  const t = createTranslator("es", { until: "Hasta: {{time}}." }, mexican);
  expect(t("until", { time: mexican.time("14:00") })).toBe("Hasta: 2:00\u00a0p.m.");
});
