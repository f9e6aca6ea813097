import { CLOCKS, formatsFor, LANGUAGES } from "@shiftpoints/i18n";
import { expect, test } from "vitest";

import { typedTime } from "../typedTime";

test.each([
  ["12:00 AM", "00:00"],
  ["12:30 PM", "12:30"],
  ["12:30am", "00:30"],
  ["2 p. m.", "14:00"],
  ["2:00\u202fp.\u00a0m.", "14:00"],
  ["230p", "14:30"],
  [" 14:00 ", "14:00"],
  ["1430", "14:30"],
  ["14.30", "14:30"],
  ["١٤:٣٠", "14:30"],
  ["１４：３０", "14:30"],
])("%s is %s", (typed, time) => {
  expect(typedTime(typed)).toBe(time);
});

test.each(["", "24:00", "13 PM", "0:30 AM", "9:60", "9:5", "noon", "9-5"])(
  "%s is no time",
  (typed) => {
    expect(typedTime(typed)).toBeNull();
  },
);

test("every time that is shown can be typed back", () => {
  const times = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, "0")}:05`);
  for (const language of LANGUAGES) {
    for (const region of ["US", "MX", "GB", "CA", "CO", "ES", "FI", "419"]) {
      for (const clock of CLOCKS) {
        const shown = times.map(formatsFor({ language, region, clock }).time);
        expect(shown.map(typedTime)).toEqual(times);
      }
    }
  }
});
