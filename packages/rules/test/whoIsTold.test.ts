import fc from "fast-check";
import { expect, test } from "vitest";

import {
  checkerIdsOf,
  instantAt,
  isAtWorkNow,
  mayChangeWork,
  mayCheck,
  presentAt,
  whoIsTold,
} from "..";

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 27, numRuns: 300 });

const ZONE = "America/Mexico_City";
const [TUESDAY, WEDNESDAY] = ["2027-01-05", "2027-01-06"];
const wednesdayAt = (time) => presentAt(instantAt(WEDNESDAY, time, ZONE), ZONE);

const NO_SHIFTS = { patterns: [], overrides: [], firstShiftOn: null };
const weekly = (...shifts) => ({
  patterns: [
    { from: TUESDAY, shifts: shifts.map(([weekday, start, end]) => ({ weekday, start, end })) },
  ],
  overrides: [],
  firstShiftOn: TUESDAY,
});
const awayOn = (date, rota) => ({ ...rota, overrides: [{ date, shifts: null, away: true }] });

const SPLIT = weekly([3, "07:00", "11:00"], [3, "17:00", "21:00"]);
const TUESDAY_NIGHT = weekly([2, "22:00", "06:00"]);

test.each([
  ["as her shift begins", SPLIT, "07:00", true],
  ["as it ends", SPLIT, "11:00", false],
  ["in her second shift", SPLIT, "20:59", true],
  ["in last night's shift", TUESDAY_NIGHT, "02:00", true],
  ["in it, though she is away today", awayOn(WEDNESDAY, TUESDAY_NIGHT), "02:00", true],
  ["in a night that she was away for", awayOn(TUESDAY, TUESDAY_NIGHT), "02:00", false],
  ["on a day without a shift", TUESDAY_NIGHT, "12:00", false],
  ["if she has no shifts at all", NO_SHIFTS, "02:00", true],
  ["if she has none and is away", awayOn(WEDNESDAY, NO_SHIFTS), "12:00", false],
])("whether a lead is at work %s", (_, rota, time, expected) => {
  expect(isAtWorkNow(rota, wednesdayAt(time))).toBe(expected);
});

const GROUPS = ["north", "south"];
const NAMES = ["a", "b", "c", "d"];
const person = (userId) =>
  fc.record({
    userId: fc.constant(userId),
    role: fc.constantFrom("manager", "employee"),
    leadGroupIds: fc.subarray(GROUPS),
    rota: fc.constantFrom(NO_SHIFTS, SPLIT),
  });
const people = fc.tuple(...NAMES.map(person));
const work = fc.record({
  groupId: fc.constantFrom(null, ...GROUPS),
  person: fc.record({ userId: fc.constantFrom(...NAMES), groupIds: fc.subarray(GROUPS) }),
  claimantIds: fc.subarray(NAMES, { maxLength: 1 }),
});

test("only those who can act are told, and all managers unless one of the told is at work", () => {
  const noon = wednesdayAt("12:00");
  holds(people, work, (everyone, task) => {
    const told = whoIsTold(task, everyone, noon);
    expect(told.filter((one) => !mayChangeWork(one, task))).toEqual([]);
    const untoldManagers = everyone.filter((one) => one.role === "manager" && !told.includes(one));
    const leadsAtWork = told.filter((one) => one.leadGroupIds.length > 0 && one.rota === NO_SHIFTS);
    expect(untoldManagers.length === 0 || leadsAtWork.length > 0).toBe(true);
  });
});

test("a lead never checks her own work, and with a manager there is always someone who can", () => {
  holds(people, work, (everyone, task) => {
    const assigneeId = task.person.userId;
    const checkerIds = checkerIdsOf(task, everyone);
    const allowed = everyone.filter(({ userId }) => mayCheck(userId, { assigneeId }, checkerIds));
    expect(allowed.filter((one) => one.userId === assigneeId && one.role !== "manager")).toEqual(
      [],
    );
    expect(allowed.length > 0 || everyone.every(({ role }) => role !== "manager")).toBe(true);
  });
});
