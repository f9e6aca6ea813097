import fc from "fast-check";
import { IANAZone } from "luxon";
import { expect, test } from "vitest";

import { HOUR_MS, MINUTE_MS } from "..";
import { zoneOffset } from "../zoneOffset";

test("every zone's offset is the one that Luxon gives", () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const instant = fc.integer({ min: Date.UTC(1980, 0), max: Date.UTC(2100, 0) });
  fc.assert(
    fc.property(zone, instant, (name, ms) => {
      expect(zoneOffset(ms, name)).toBe(IANAZone.create(name).offset(ms) * MINUTE_MS);
    }),
    { seed: 20270106, numRuns: 1000 },
  );
});

test("the hour after midnight belongs to its own day, and year", () => {
  expect(zoneOffset(Date.parse("2026-12-31T23:30:00Z"), "Europe/Paris")).toBe(HOUR_MS);
});
