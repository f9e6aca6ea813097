import fc from "fast-check";
import { expect, test } from "vitest";

import {
  addDays,
  deadlineOf,
  instantAt,
  MINUTE_MS,
  nextSlot,
  presentAt,
  shiftSpan,
  startDateOf,
  timeAt,
  toDayHours,
} from "..";

const ZONE = "America/Mexico_City";
const [TUE, WED, THU] = ["2027-01-05", "2027-01-06", "2027-01-07"];
const onWednesdayAt = (time) => presentAt(instantAt(WED, time, ZONE), ZONE);

/** From Tuesday on: "08:00-16:00", several of those, "off", or "any" without a rota. */
const daysOf = (duties) =>
  duties.map((duty, place) => ({
    date: addDays(TUE, place),
    available: duty !== "off",
    ...toDayHours(
      (duty.match(/\S+-\S+/g) ?? []).map((each) => ({
        start: each.slice(0, 5),
        end: each.slice(6),
      })),
    ),
  }));

const [DAY, NIGHT] = ["08:00-16:00", "22:00-06:00"];

test.each([
  ["on shift", [DAY, DAY, DAY], "10:02", [WED, "10:05", false]],
  ["before her shift", [DAY, DAY, DAY], "06:00", [WED, "08:00", false]],
  ["with just enough of it left", [DAY, DAY, DAY], "15:30", [WED, "15:30", false]],
  ["about to go home", [DAY, DAY, DAY], "15:31", [THU, "08:00", false]],
  ["off today", [DAY, "off", DAY], "10:00", [THU, "08:00", false]],
  ["between two shifts", ["off", "08:00-11:00 17:00-21:00"], "12:00", [WED, "17:00", false]],
  ["in last night's shift", [NIGHT, NIGHT], "02:00", [TUE, "02:00", true]],
  ["asleep after it", [NIGHT, NIGHT], "09:00", [WED, "22:00", true]],
  ["at work just before midnight", [NIGHT, NIGHT], "23:58", [WED, "00:00", true]],
  ["in a night that runs past noon", ["22:00-14:00"], "11:50", [WED, "11:50", false]],
  ["in a night that begins before noon", ["off", "10:00-02:00"], "10:30", [WED, "10:30", false]],
  ["without a rota", ["any", "any", "any"], "03:01", [WED, "03:05", false]],
  ["without a rota, at midnight", ["any", "any", "any"], "23:45", [THU, "09:00", false]],
])("half an hour's work for someone %s", (_, duties, time, [date, start, overnight]) => {
  expect(nextSlot(daysOf(duties), 30, onWednesdayAt(time))).toEqual({ date, start, overnight });
});

test("someone with no shift to come has no slot", () => {
  expect(nextSlot(daysOf([DAY, DAY, "off"]), 30, onWednesdayAt("17:00"))).toBeUndefined();
});

test("a slot is never past, lies within a shift, and ends before its task is missed", () => {
  const time = fc.nat(24 * 60 - 1).map((minutes) => timeAt(minutes * MINUTE_MS, "UTC"));
  const duty = fc.tuple(time, time).map((ends) => ends.join("-"));
  const holds = fc.property(duty, duty, time, (tuesday, wednesday, now) => {
    const days = daysOf([tuesday, wednesday, DAY]);
    const present = onWednesdayAt(now);
    const slot = nextSlot(days, 30, present);
    const from = instantAt(startDateOf(slot), slot.start, ZONE);
    const until = from + 30 * MINUTE_MS;

    const spans = days.map(({ date, shift }) => shiftSpan(date, shift, ZONE));
    expect(spans.some(({ startsAt, endsAt }) => startsAt <= from && until <= endsAt)).toBe(true);
    expect(from).toBeGreaterThanOrEqual(present.now);
    expect(until).toBeLessThanOrEqual(deadlineOf({ ...slot, dueThrough: slot.date }, ZONE));
  });
  fc.assert(holds, { seed: 26, numRuns: 500 });
});
