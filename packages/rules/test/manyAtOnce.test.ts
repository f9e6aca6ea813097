import fc from "fast-check";
import { expect, test } from "vitest";

import { minutesOf, shareOut, startsInTurn, sumBy, titlesOfLines } from "..";

const RUNS = { seed: 20270106, numRuns: 500 };
const duration = fc.integer({ min: 5, max: 480 });

test.each([
  [" Lobby \r\n\r\nRoom 9-11\n", ["Lobby", "Room 9", "Room 10", "Room 11"]],
  ["Room 008 – 010, beds", ["Room 008, beds", "Room 009, beds", "Room 010, beds"]],
  ["A1-A2\nB1-2", ["A1", "A2", "B1", "B2"]],
  ["Floor 2 room 1-2", ["Floor 2 room 1", "Floor 2 room 2"]],
  ['"Rooms 1-5"', ["Rooms 1-5"]],
  ["“Rooms 1-5”", ["Rooms 1-5"]],
  ["Room 301, 304, 307", ["Room 301", "Room 304", "Room 307"]],
  ["Room 301,304,307", ["Room 301", "Room 304", "Room 307"]],
  ["Room 301, 304-305 beds", ["Room 301 beds", "Room 304 beds", "Room 305 beds"]],
  ["Table 8-9, 12b", ["Table 8", "Table 9", "Table 12b"]],
  ["A1、B3", ["A1", "B3"]],
  ['"Room 301, 304"', ["Room 301, 304"]],
])("%j is spread out", (text, titles) => {
  expect(titlesOfLines(text, 100)).toEqual(titles);
});

test.each([
  "Audit 2027-01-06",
  "Bar 9:00-10:30",
  "Bar 9-10:30",
  "Bar 9-11am",
  "Bags 1.5-2",
  "Room 120-101",
  "Room 301, 2 beds",
  "Floor 2, 3 rooms",
  "Room 12, 10:30",
  "Audit May 6, 2027",
  "Dilute to 1,5",
  "Float of 12,500",
  "Fold 100,000 napkins",
  "Floors 1-2, rooms 3-4",
  "-5° freezer",
  '"A" and "B"',
])("%j stays one title", (line) => {
  expect(titlesOfLines(line, 100)).toEqual([line]);
});

test("a range gives each of its numbers once, as wide as the first, or nothing past the limit", () => {
  const small = fc.nat(300);
  fc.assert(
    fc.property(small, small, fc.integer({ min: 1, max: 5 }), (from, more, width) => {
      const write = (number) => String(number).padStart(width, "0");
      const titles = titlesOfLines(`Room ${write(from)}-${from + more + 1}`, 200);
      const all = Array.from({ length: more + 2 }, (_, step) => `Room ${write(from + step)}`);
      expect(titles).toEqual(all.length > 200 ? null : all);
    }),
    RUNS,
  );
  expect(titlesOfLines("Room 1-999999\n".repeat(1000), 2000)).toBeNull();
});

test("a night's starts go on past midnight, and a day's do not", () => {
  const hours = [60, 60, 60];
  expect(startsInTurn({ start: "23:00", overnight: true }, hours)).toEqual([
    "23:00",
    "00:00",
    "01:00",
  ]);
  expect(startsInTurn({ start: "23:00", overnight: false }, hours)).toEqual(["23:00", null, null]);
  expect(startsInTurn({ start: "10:30", overnight: true }, hours)).toEqual([
    "10:30",
    "11:30",
    null,
  ]);
});

test("each task starts when those before it have ended", () => {
  fc.assert(
    fc.property(fc.array(duration), (durations) => {
      const starts = startsInTurn({ start: "06:45", overnight: false }, durations);
      const wanted = durations.map((_, place) => 405 + sumBy(durations.slice(0, place), Number));
      expect(starts.map((start) => start && minutesOf(start))).toEqual(
        wanted.map((minutes) => (minutes < 1440 ? minutes : null)),
      );
    }),
    RUNS,
  );
});

test("new tasks follow those that a person has, and use a gap only if they fit in it", () => {
  const at = (start, durationMin, overnight = false) => ({ start, durationMin, overnight });
  const held = [at("11:45", 15), at("09:00", 60), at("10:00", 60), at("16:00", 30)];
  expect(startsInTurn(at("09:00", 0), [30, 30, 30], held)).toEqual(["11:00", "12:00", "12:30"]);
  const night = [at("23:00", 90, true), at("00:30", 30, true)];
  expect(startsInTurn(at("23:00", 0, true), [30], night)).toEqual(["01:00"]);
});

test("no new task overlaps one that is held", () => {
  const hour = fc.integer({ min: 10, max: 23 });
  const work = fc.record({
    start: hour.map((h) => `${h}:00`),
    overnight: fc.constant(false),
    durationMin: duration,
  });
  fc.assert(
    fc.property(fc.array(duration), fc.array(work), (durations, held) => {
      const starts = startsInTurn({ start: "09:00", overnight: false }, durations, held);
      const overlaps = (start, length) => (task) =>
        minutesOf(start) < minutesOf(task.start) + task.durationMin &&
        minutesOf(task.start) < minutesOf(start) + length;
      expect(
        starts.filter((start, place) => start && held.some(overlaps(start, durations[place]))),
      ).toEqual([]);
    }),
    RUNS,
  );
});

test("rooms go in runs, and fewer to someone who is busy", () => {
  const rooms = [1, 2, 3, 4, 5, 6, 7].map((room) => ({ room, durationMin: 30 }));
  const shares = shareOut(rooms, [{ plannedMin: 0 }, { plannedMin: 60 }, { plannedMin: 0 }]);
  expect(shares.map(({ tasks }) => tasks.map(({ room }) => room))).toEqual([
    [1, 2, 3],
    [4],
    [5, 6, 7],
  ]);
});

test("each task goes to one person, and handing one on would make nothing more even", () => {
  const loads = fc.array(fc.nat(600), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.array(fc.oneof(duration, fc.constant(30))), loads, (durations, planned) => {
      const tasks = durations.map((durationMin, place) => ({ durationMin, place }));
      const shares = shareOut(
        tasks,
        planned.map((plannedMin) => ({ plannedMin })),
      );
      expect(shares.flatMap((share) => share.tasks).sort((a, b) => a.place - b.place)).toEqual(
        tasks,
      );

      const loadOf = (share) =>
        share.person.plannedMin + sumBy(share.tasks, (task: { durationMin }) => task.durationMin);
      const lightest = Math.min(...shares.map(loadOf));
      for (const share of shares) {
        for (const task of share.tasks)
          expect(loadOf(share) - task.durationMin).toBeLessThanOrEqual(lightest);
      }
    }),
    RUNS,
  );
});
