import { addDays } from "@shiftpoints/rules";
import { xor } from "es-toolkit/array";
import fc from "fast-check";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createHotel, DAILY, datesFrom, TODAY } from "./hotel";

const api = await suiteBackend();

const DATES = datesFrom(TODAY, 3);
const STARTS = ["09:00", "14:30", "21:00"];
const HOURS = [
  { start: "06:00", end: "15:00" },
  { start: "08:00", end: "18:00" },
  { start: "14:00", end: "23:00" },
];
const weekOf = (hours) => DAILY.weekdays.map((weekday) => ({ weekday, ...hours }));

/** Each way to change people or the rota. It is made with true, and reversed with false. */
function waysOf(hotel, routine, place: number, date: string) {
  const { maria, setDay, change } = hotel;
  const person = [hotel.ana, hotel.ben, hotel.cleo][place];
  const { userId } = person;
  const listed = routine.assigneeIds;
  const withList = (list) => (isOn) => change(routine, { assigneeIds: isOn ? list : listed });
  const withHours = (shift) => (isOn) => setDay(person, date, isOn ? { shift } : { usual: true });
  const withGroup = (memberIds) => (isOn) =>
    api.ok(maria, `PATCH /groups/${routine.groupId}`, {
      memberIds: isOn ? memberIds : routine.peopleIds,
    });
  const cover = `/routines/${routine.id}/cover`;
  return {
    away: (away) => setDay(person, date, { away }),
    off: withHours(null),
    otherHours: withHours({ start: "10:00", end: "12:00" }),
    noShifts: (isOn) =>
      api.ok(maria, "PUT /shifts", { userId, shifts: isOn ? [] : weekOf(HOURS[place]) }),
    removed: (isOn) => api.ok(maria, `PATCH /team/${userId}`, { active: !isOn }),
    onlyHer: withList([userId]),
    reordered: withList(routine.peopleIds.toReversed()),
    regrouped: withGroup(xor(routine.peopleIds, [userId])),
    emptied: withGroup([]),
    paused: (paused) => change(routine, { paused }),
    // A cover is refused if she is away or removed, which then changes nothing.
    covered: (isOn) =>
      isOn
        ? api.call(maria, `POST ${cover}`, { date, assigneeId: userId })
        : api.ok(maria, `DELETE ${cover}?date=${date}`),
  };
}

const WAYS = [
  "away",
  "away",
  "off",
  "otherHours",
  "noShifts",
  "removed",
  "onlyHer",
  "reordered",
  "regrouped",
  "regrouped",
  "emptied",
  "paused",
  "covered",
];

const story = fc
  .record({
    mode: fc.constantFrom("first", "each"),
    isForGroup: fc.boolean(),
    listed: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
    changes: fc.uniqueArray(
      fc.record({ way: fc.constantFrom(...WAYS), place: fc.nat(2), day: fc.constantFrom(0, 0, 1) }),
      { selector: ({ place }) => place, minLength: 1 },
    ),
    waits: fc.array(fc.constantFrom(0, 1, 2, 7), { minLength: 6, maxLength: 6 }),
  })
  .filter(({ changes, isForGroup }) => {
    // Someone who was removed cannot be put on a list, or into a group.
    const ways = changes.map(({ way }) => way);
    const naming = ["onlyHer", "regrouped", "emptied", ...(isForGroup ? ["reordered"] : [])];
    return !(ways.includes("removed") && ways.some((way) => naming.includes(way)));
  });

test("changes of people or rota lose no owed work, and their reverse leaves the same tasks", async () => {
  const hotel = await createHotel(api);
  const people = [hotel.ana, hotel.ben, hotel.cleo];
  for (const [place, { userId }] of people.entries()) {
    await api.ok(hotel.maria, "PUT /shifts", { userId, shifts: weekOf(HOURS[place]) });
  }
  // A group's order then does not hang on ids, which differ from run to run.
  await api.rows(`
    update memberships set joined_at = joined_at - interval '1 minute' * (
      select ascii(display_name) from users where id = user_id)`);
  const items = STARTS.flatMap((start) => hotel.rooms(1, { start, title: start }));
  const restore = await api.snapshot();

  async function withSomeoneOrOnToday() {
    const { uncovered } = await api.ok(hotel.maria, "GET /board");
    return [...(await hotel.tasks()), ...uncovered.flatMap(({ tasks }) => tasks)];
  }
  const workOf = ({ date, title }) => `${date} ${title}`;
  const withIds = (tasks) => tasks.map((task) => `${workOf(task)} ${task.id}`).sort();
  const owed = DATES.flatMap((date) => STARTS.map((title) => workOf({ date, title })));

  await fc.assert(
    fc.asyncProperty(story, async ({ mode, isForGroup, listed, changes, waits }) => {
      await restore();
      let hour = 9;
      const setClock = () => api.clock.set(`${TODAY}T${String(hour).padStart(2, "0")}:00:00Z`);
      setClock();
      const onList = listed.map((place) => people[place]);
      const memberIds = onList.map(({ userId }) => userId);
      const group = await api.ok(hotel.maria, "POST /groups", { name: "Rooms", memberIds });
      const fields = { mode, items, until: DATES.at(-1), groupId: group.id };
      const routine = await hotel.save(isForGroup ? [] : onList, fields);
      const before = await hotel.tasks();

      let isPaused = false;
      for (const [step, { way, place, day }] of [...changes, ...changes.toReversed()].entries()) {
        hour = Math.min(hour + waits[step], 23);
        setClock();
        const isOn = step < changes.length;
        await waysOf(hotel, routine, place, addDays(TODAY, day))[way](isOn);
        if (way === "paused") isPaused = isOn;

        const work = (await withSomeoneOrOnToday()).map(workOf).sort();
        expect(mode === "each" ? [...new Set(work)] : work).toEqual(isPaused ? [] : owed);
      }

      expect(withIds(await withSomeoneOrOnToday())).toEqual(withIds(before));
      // Later, a colleague keeps what would otherwise go back to someone who has gone home.
      if (hour < 15) expect(await hotel.tasks()).toEqual(before);
    }),
    { seed: 22, numRuns: 80, endOnFailure: true },
  );
  expect(api.logs).toEqual([]);
}, 180_000);
