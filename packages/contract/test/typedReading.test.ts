import { expect, test } from "vitest";

import { typedReading } from "../typedNumber";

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
