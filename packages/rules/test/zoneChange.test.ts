import fc from "fast-check";
import { expect, test } from "vitest";

import { deadlineKeptIn, deadlineOf, isPastDeadline, presentAt, zoneAt } from "..";

test("an instant belongs to the zone that the company had then", () => {
  const company = {
    timeZone: "Asia/Tokyo",
    earlierZones: [
      { timeZone: "UTC", until: "2027-01-05T10:00:00.000Z" },
      { timeZone: "Europe/Paris", until: "2027-01-06T10:00:00.000Z" },
    ],
  };
  const zones = ["05", "06", "07"].map((day) => zoneAt(`2027-01-${day}T09:00:00.000Z`, company));
  expect(zones).toEqual(["UTC", "Europe/Paris", "Asia/Tokyo"]);
});

test("no run of zone changes shortens an open task's time, or moves a miss's deadline", () => {
  const anyZone = fc.constantFrom("Pacific/Pago_Pago", "America/Denver", "Pacific/Kiritimati");
  const anyTask = fc.record({ dueThrough: fc.constant("2027-01-06"), overnight: fc.boolean() });
  const anyMoment = fc.integer({ min: Date.UTC(2027, 0, 6), max: Date.UTC(2027, 0, 9) });
  fc.assert(
    fc.property(anyTask, anyMoment, fc.array(anyZone), (given, now, zones) => {
      let task = given;
      let present = presentAt(now, "UTC");
      for (const zone of zones) {
        const old = deadlineOf(task, present.zone);
        const wanted = isPastDeadline(task, present) ? old : Math.max(old, deadlineOf(given, zone));
        task = { ...task, keptDeadline: deadlineKeptIn(zone, task, present) };
        present = presentAt(now, zone);
        expect(deadlineOf(task, zone)).toBe(wanted);
      }
    }),
    { seed: 20270106, numRuns: 200 },
  );
});
