import fc from "fast-check";
import { expect, test } from "vitest";

import { readDate } from "../cellDates";
import { readMinutes, readTime, readWholeNumber, readYesOrNo } from "../cellValues";

const TODAY = "2027-01-06";

test.each([
  [
    30,
    ["30", "30.0000000000001", "29,9999999999", "0:30", "00:30:00", "30m", "3.00E+01", "30 Min."],
  ],
  [90, ["1h30", "1 h 30 min", "1:30", "1.5h", "1,5 horas", "90 minutos", "1 hour 30 minutes"]],
  [null, ["", ".", "20-30 min", "30.5", "1.30", "1,000", "-30", "0:75", "30s", "2 rooms", "3 0"]],
])("minutes: %s from %j", (minutes, cells) => {
  expect(cells.map(readMinutes)).toEqual(cells.map(() => minutes));
});

test.each([
  [
    "2027-03-18",
    ["20270318", "46464", "18-Mar", "Mar 18", "18th March", "Thursday, March 18th, 2027"],
  ],
  ["2027-03-18", ["18 de marzo de 2027", "Do., 18. März 2027", "18. Mrz 27", "jueves 18/03/2027"]],
  ["2027-03-18", ["2027-03-18T00:00:00.000Z", "2027-03-18T09:00", "18-Mar-27"]],
  ["2027-09-07", ["7 Sept 2027", "Sept. 7", "mar, 7 sept", "7 septiembre"]],
  ["2027-12-01", ["1 dic", "1. Dez."]],
  ["2026-12-30", ["30-Dec"]],
  [null, ["March 2027", "31 Feb", "March 18-28", "18-19 March", "Monday", "18 ma", "2027318"]],
])("dates: %s from %j", (date, cells) => {
  expect(cells.map((cell) => readDate(cell, TODAY).dayFirst)).toEqual(cells.map(() => date));
});

test("a number is the time that it shows, unless it could be a share of a day", () => {
  expect(readTime({ text: "9.30", number: 9.3 })).toBe("09:30");
  expect(readTime({ text: "9.3", number: 9.3 })).toBeNull();
  expect(readTime({ text: "0.25", number: 0.25 })).toBeNull();
});

test("any cell, however long, gives a well-formed value or none", () => {
  const piece = fc.constantFrom(..."0139:.,-/ hmt٣", "2027", "mar", "pm", "th", "min", "\ud800");
  const short = fc.oneof(fc.string({ unit: piece }), fc.string({ unit: "binary" }));
  const anyCell = fc.oneof(
    short,
    short.map((text) => text.repeat(5000)),
  );
  const isWellFormed = (text) => {
    expect(String(readTime({ text }))).toMatch(/^(null|([01]\d|2[0-3]):[0-5]\d)$/);
    expect(String(readDate(text, TODAY).monthFirst)).toMatch(/^(null|\d{4}-\d\d-\d\d)$/);
    expect(readMinutes(text) ?? 0).toSatisfy(Number.isInteger);
    expect(readWholeNumber(text) ?? 0).toSatisfy(Number.isInteger);
    expect([true, false, null]).toContain(readYesOrNo(text));
  };
  fc.assert(fc.property(anyCell, isWellFormed), { seed: 7, numRuns: 1500 });
});
