import { randomUUID } from "node:crypto";

import { addDays } from "@shiftpoints/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createHotel, DAILY, TODAY } from "./hotel";
import { createNaiveHotel, hourOfItem } from "./naiveHotel";

const api = await suiteBackend();

const NAMES = ["Ana", "Ben", "Cleo"];
const ITEM_IDS = [randomUUID(), randomUUID(), randomUUID()];
const dateOf = (day: number) => addDays(TODAY, day);
const clockTime = (hour: number) => `${String(hour).padStart(2, "0")}:00`;

const person = fc.nat(2);
// Mostly the same few days, so that the steps meet.
const daysAhead = fc.constantFrom(0, 0, 0, 1, 1, 2, 14, 16);
const termGroups = [
  { people: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }) },
  { mode: fc.constantFrom("first", "each") },
  { items: fc.subarray([0, 1, 2], { minLength: 1 }), points: fc.integer({ min: 1, max: 3 }) },
  {
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4 }),
    everyWeeks: fc.constantFrom(1, 1, 1, 2),
  },
  { paused: fc.constantFrom(false, false, true) },
];
const step = (kind: string, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const single = fc.constantFrom("delete", "excuse", "edit", "reassign", "move", "complete", "flag");
const steps = fc.oneof(
  {
    weight: 3,
    arbitrary: step("edit", {
      daysAhead,
      change: fc.oneof(...termGroups.map((g) => fc.record(g))),
    }),
  },
  {
    weight: 3,
    arbitrary: step("rota", { daysAhead, person, absence: fc.constantFrom("away", "off", null) }),
  },
  { weight: 4, arbitrary: step("single", { action: single, pick: fc.nat(7), person }) },
  step("cover", { daysAhead, person }),
  { weight: 2, arbitrary: step("wait", { hours: fc.constantFrom(4, 4, 24, 24, 72, 480) }) },
);

function createRun(hotel, naive, routine, toRequest) {
  const { maria } = hotel;
  const people = [hotel.ana, hotel.ben, hotel.cleo];

  async function changeSingly(task, action: string, other: number) {
    const path = `/tasks/${task.id}`;
    const overrule = async (route, body, result) => {
      await api.ok(maria, route, body);
      Object.assign(task, { isOverruled: true }, result);
    };
    if (action === "delete") return overrule(`DELETE ${path}`, undefined, { isDeleted: true });
    if (action === "excuse") return overrule(`POST ${path}/excuse`, {}, { isExcused: true });
    if (action === "edit") return overrule(`PATCH ${path}`, { points: 99 }, { points: 99 });
    if (action === "move") {
      return overrule(`PATCH ${path}`, { date: dateOf(task.day + 1) }, { day: task.day + 1 });
    }
    if (action === "reassign" && other !== task.person) {
      return overrule(`PATCH ${path}`, { assigneeId: people[other].userId }, { person: other });
    }
    if (task.day !== naive.clock.day) return;
    const isFlag = action === "flag";
    const body = isFlag ? { reason: "no_access" } : {};
    await api.ok(people[task.person], `POST ${path}/${isFlag ? "flag" : "complete"}`, body);
    task[isFlag ? "isFlagged" : "isDone"] = true;
  }

  const STEPS = {
    async edit({ change }, day) {
      await hotel.change(routine, { ...toRequest(change), applyFrom: dateOf(day) });
      naive.edit(change, day);
    },
    async rota({ person, absence }, day) {
      if ((naive.absences.get(`${person} ${day}`) ?? null) === absence) return;
      const fields = { away: { away: true }, off: { shift: null }, null: { usual: true } }[absence];
      await hotel.setDay(people[person], dateOf(day), fields);
      naive.setAbsence(person, day, absence);
    },
    async cover({ person }, day) {
      if (!naive.runsOn(day) || naive.absences.get(`${person} ${day}`) === "away") return;
      const covered = naive.peopleOn(day).find((listed) => listed !== person);
      if (covered === undefined) return;
      const forUserId = people[covered].userId;
      const cover = { date: dateOf(day), assigneeId: people[person].userId, forUserId };
      await api.ok(maria, `POST /routines/${routine.id}/cover`, cover);
      naive.setCover(day, covered, person);
      naive.align(day);
    },
    async single({ action, pick, person }) {
      const open = naive
        .visibleTasks()
        .filter((task) => task.day >= naive.clock.day && !task.isDone && !task.isExcused)
        .filter((task) => !task.waits)
        .sort((a, b) => a.day - b.day);
      if (open[pick]) await changeSingly(open[pick], action, person);
    },
    async wait({ hours }) {
      const { clock } = naive;
      clock.day += Math.floor((clock.hour + hours) / 24);
      clock.hour = (clock.hour + hours) % 24;
      api.clock.set(`${dateOf(clock.day)}T${clockTime(clock.hour)}:00Z`);
      await api.jobs.extendRoutines();
      naive.extend();
    },
  };

  const storedLine = (t) =>
    [t.date, t.who, t.title, t.points, t.done, t.excused, t.unassigned].join();
  const naiveLine = (t) =>
    [
      dateOf(t.day),
      NAMES[t.person],
      `Item ${t.item}`,
      t.points,
      !!t.isDone,
      !!t.isExcused,
      t.waits,
    ].join();
  const seenIds = new Set();

  async function compare() {
    const stored = await api.rows(`
      select t.id, t.date::text, u.display_name as who, t.title, t.points, t.unassigned,
        t.completed_at is not null as done, t.excuse is not null as excused,
        coalesce(t.list_owner_id, u.id) as owner
      from tasks t join memberships m on m.id = t.member_id join users u on u.id = m.user_id`);
    const expected = naive.visibleTasks();
    expect(stored.map(storedLine).sort()).toEqual(expected.map(naiveLine).sort());

    // A task keeps its id, and a new one has an id never seen before.
    for (const task of expected) {
      const alike = stored.filter((row) => storedLine(row) === naiveLine(task));
      const isIt = ({ id, owner }) => !seenIds.has(id) && owner === people[task.slot.owner].userId;
      task.id ??= alike.find(isIt)?.id;
      seenIds.add(task.id);
      expect(alike.map(({ id }) => id)).toContain(task.id);
    }
  }

  return { compare, take: (next) => STEPS[next.kind](next, naive.clock.day + next.daysAhead) };
}

test("whatever managers, employees and downtime do, the tasks are those of a naive model", async () => {
  const hotel = await createHotel(api);
  const people = [hotel.ana, hotel.ben, hotel.cleo];
  const shifts = DAILY.weekdays.map((weekday) => ({ weekday, start: "06:00", end: "16:00" }));
  for (const { userId } of people) await api.ok(hotel.maria, "PUT /shifts", { userId, shifts });
  const restore = await api.snapshot();

  const toRequest = ({ people: listed, items, points, weekdays, everyWeeks, ...others }) => ({
    ...others,
    assigneeIds: listed?.map((at) => people[at].userId),
    repeat: weekdays && { weekdays, everyWeeks },
    items: items?.flatMap((at) =>
      hotel.rooms(1, {
        id: ITEM_IDS[at],
        title: `Item ${at}`,
        start: clockTime(hourOfItem(at)),
        points,
      }),
    ),
  });

  const firstTerms = fc.record({ ...Object.assign({}, ...termGroups), paused: fc.constant(false) });
  const story = fc.array(steps, { minLength: 10, maxLength: 16 });
  await fc.assert(
    fc.asyncProperty(firstTerms, story, async (terms, taken) => {
      await restore();
      api.clock.set(`${TODAY}T09:00:00Z`);
      const routine = await hotel.save([], toRequest(terms));
      const run = createRun(hotel, createNaiveHotel(terms, 9), routine, toRequest);
      await run.compare();
      for (const next of taken) {
        await run.take(next);
        await run.compare();
      }
    }),
    { seed: 15, numRuns: 40, endOnFailure: true },
  );
  expect(api.logs).toEqual([]);
}, 180_000);
