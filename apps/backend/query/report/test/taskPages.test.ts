import { translatorFor } from "@shiftpoints/i18n/server";
import { presentAt } from "@shiftpoints/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

import { createClosingList } from "../../../feature/task/test/closingList";
import { areaOf } from "../../../lib/area";
import { suiteBackend } from "../../../test/suiteBackend";
import { taskPages } from "../taskPages";

const api = await suiteBackend();

const RANGE = { from: "2027-01-01", to: "2027-06-30" };
/** Each is on a page of its own. */
const DATES = ["2027-01-10", "2027-02-20", "2027-04-01"];
const oneOfThree = fc.integer({ min: 0, max: 2 });
const move = fc.record({
  task: fc.integer({ min: 0, max: 5 }),
  person: fc.option(oneOfThree, { nil: undefined }),
  date: fc.option(oneOfThree, { nil: undefined }),
});

test("tasks that are moved and reassigned between the pages of an export are each in it once", async () => {
  const { maria, ana } = await api.team();
  const people = [ana, await api.hire(maria, "Ben"), maria];
  const titles = [..."abcdef"];
  const { tasks } = await api.ok(maria, "POST /tasks/batch", {
    tasks: titles.map((title, n) =>
      api.taskFor(maria, people[n % 3], { title, date: DATES[n >> 1] }),
    ),
  });
  const area = areaOf({ companyId: maria.company.id, role: "manager" });
  const present = presentAt(api.clock.now(), "UTC");

  const movesAfterEachPage = fc.array(fc.array(move, { maxLength: 3 }), { minLength: 4 });
  const property = fc.asyncProperty(movesAfterEachPage, async (rounds) => {
    const listed = [];
    const waiting = rounds.values();
    for await (const rows of taskPages(
      api.database,
      { ...RANGE, area, groups: { byId: new Map() } },
      present,
      translatorFor("en"),
    )) {
      for (const [email, title, date] of rows) {
        listed.push(title);
        const task = await api.ok(maria, `GET /tasks/${tasks[titles.indexOf(title)].id}`);
        const assignee = people.find(({ userId }) => userId === task.assigneeId);
        expect([email, date]).toEqual([assignee.email, task.date]);
      }
      for (const { task, person, date } of waiting.next().value ?? []) {
        const change = { assigneeId: people[person]?.userId, date: DATES[date] };
        await api.ok(maria, `PATCH /tasks/${tasks[task].id}`, change);
      }
    }
    expect(listed.sort()).toEqual(titles);
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});

test("shared tasks that are ticked or given to someone during an export are each in it once", async () => {
  const { maria, ana, ben, listed, edit } = await createClosingList(api, { until: "2027-01-06" });
  const area = areaOf({ companyId: maria.company.id, role: "manager" });
  const subject = { ...RANGE, area, groups: { byId: new Map() } };
  const pages = taskPages(
    api.database,
    subject,
    presentAt(api.clock.now(), "UTC"),
    translatorFor("en"),
  );

  const { value: rows } = await pages.next();
  await api.complete(ana, listed[0]);
  await edit(listed[1], { assigneeId: ben.userId });
  for await (const more of pages) rows.push(...more);
  expect(rows.map(([, title]) => title)).toEqual(["Room 101", "Room 102", "Room 103"]);
});
