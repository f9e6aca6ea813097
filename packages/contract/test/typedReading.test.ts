import fc from "fast-check";
import { expect, test } from "vitest";

import { isAmbiguousReading, readingAsTyped, typedReading } from "../typedNumber";

test.each([
  ["-18", -18],
  ["−18", -18],
  ["– 18", -18],
  ["3,5", 3.5],
  [" +3.5 ", 3.5],
  [",5", 0.5],
  ["4.", 4],
  ["0", 0],
  ["-0", 0],
  ["٣٫٥", 3.5],
  ["－１８．５", -18.5],
  ["0,125", 0.125],
  ["1234.567", 1234.567],
  ["1,2500", 1.25],
  ["١٫٢٥٠", 1.25],
  ["", null],
  [" \u200e", null],
])("%j is read as %j", (typed, value) => {
  expect(typedReading(typed)).toBe(value);
});

test.each(["-", ",", "4°", "1e3", "0x10", "1,000.5", "1 000", "2-4", "--1"])(
  "%j is no number",
  (typed) => {
    expect(typedReading(typed)).toBe(Number.NaN);
  },
);

test.each(["1,000", "1.250", "−12,500", "１２０，０００"])(
  "%j could be read in two ways",
  (typed) => {
    expect([typedReading(typed), isAmbiguousReading(typed)]).toEqual([Number.NaN, true]);
  },
);

test("every reading can be put back into its field", () => {
  const thousandths = fc.integer({ min: -999_999, max: 999_999 }).map((whole) => whole / 1000);
  const readings = fc.oneof(thousandths, fc.double({ min: -1e9, max: 1e9, noNaN: true }));
  const property = fc.property(readings, (value) => typedReading(readingAsTyped(value)) === value);
  fc.assert(property, { seed: 26, numRuns: 300 });
});
