import { addDays, DAY_MS, dateAt, HOUR_MS, MINUTE_MS, sumBy, timeAt } from "@shiftpoints/rules";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { naiveFigures } from "../../test/naiveCount";
import { withRecord } from "../../test/withRecord";

const api = await suiteBackend();

const WEEK = "from=2027-01-04&to=2027-01-10";
const rowsOf = (file) => Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;

test("a file keeps titles as text in any script, says what it is, and imports again", async () => {
  const { maria, ana } = await api.team();
  const titles = ['-5° freezer, "B"', "=1+1", "Ванная 浴室", "'@home"];
  for (const title of titles) await api.assign(maria, ana, { title, description: "a\nb" });
  await api.assign(maria, ana, { title: "Night", start: "02:00", overnight: true });

  const { headers, body } = await api.call(maria, `GET /reports/tasks.csv?${WEEK}`);

  expect(headers.get("content-disposition")).toContain("tasks-2027-01-04-to-2027-01-10.csv");
  expect(body.toString()).toMatch(
    /^\uFEFFassignee,title,date,start,minutes,points,type,description,/,
  );
  expect(body.toString()).toContain(
    ",excused because,report from,report to,report made,handed on,flagged by\r\n",
  );
  expect(rowsOf(body).filter(({ title }) => /^[=+@-]/.test(title))).toEqual([]);
  expect(rowsOf(body)[0]).toMatchObject({
    "report to": "2027-01-10",
    "report made": "2027-01-06 09:00",
  });
  expect(await api.ok(maria, "POST /tasks/import", body)).toMatchObject({ tasks: [], errors: [] });

  const tomorrows = body.toString().replaceAll("2027-01-06", "2027-01-07");
  await api.ok(maria, "POST /tasks/import?save=true", tomorrows);
  const { tasks } = await api.ok(ana, "GET /days/2027-01-07");
  expect(tasks.map(({ title }) => title).sort()).toEqual([...titles, "Night"].sort());
  expect(tasks.at(-1).overnight).toBe(true);
  expect(tasks[0].description).toBe("a\nb");
});

test("someone who left in the middle of the range is in it, and not in a later one", async () => {
  const { maria, ana } = await api.team();
  await api.complete(ana, await api.assign(maria, ana));
  await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });

  expect(rowsOf(await api.ok(maria, `GET /reports/team.csv?${WEEK}`))).toMatchObject([
    { name: "Ana", "total points": "30", "completion rate %": "100", member: "left" },
    { name: "Maria", "completion rate %": "" },
  ]);
  const later = await api.ok(maria, "GET /reports/team?from=2027-02-01&to=2027-02-28");
  expect(later).toMatchObject({ members: [{ displayName: "Maria" }], series: [] });
});

test("a past range says when it was changed after it ended; a night's own hours are no change", async () => {
  const { maria, ana } = await api.team();
  const night = await api.assign(maria, ana, { date: "2027-01-10", overnight: true });
  const [first, second] = [await api.assign(maria, ana), await api.assign(maria, ana)];
  const changedAt = async () => (await api.ok(maria, `GET /reports/team?${WEEK}`)).changedAt;

  api.clock.set("2027-01-08T09:00:00Z");
  await api.ok(maria, `POST /tasks/${first.id}/excuse`);
  api.clock.set("2027-01-11T03:00:00Z");
  await api.complete(ana, night);
  expect(await changedAt()).toBeNull();

  await api.ok(maria, `DELETE /tasks/${second.id}`);
  expect(await changedAt()).toBe("2027-01-11T03:00:00.000Z");
});

test("the tasks most often missed and flagged are named", async () => {
  const { maria, ana } = await api.team();
  for (const title of ["Lobby", "Stairs", "Stairs"]) {
    const { id } = await api.assign(maria, ana, { title });
    if (title === "Lobby") await api.ok(ana, `POST /tasks/${id}/flag`, { reason: "no_access" });
  }
  api.clock.advance(DAY_MS);
  await api.assign(maria, ana, { title: "Still open" });

  expect(await api.ok(maria, `GET /reports/team?${WEEK}`)).toMatchObject({
    mostMissed: [
      { title: "Stairs", count: 2 },
      { title: "Lobby", count: 1 },
    ],
    mostFlagged: [{ title: "Lobby", count: 1 }],
  });
});

test("a task that is flagged twice counts once among the most flagged", async () => {
  const { maria, ana } = await api.team();
  const { id, title } = await api.assign(maria, ana);
  for (const reason of ["no_access", "broken"])
    await api.ok(ana, `POST /tasks/${id}/flag`, { reason });

  const { mostFlagged } = await api.ok(maria, `GET /reports/team?${WEEK}`);
  expect(mostFlagged).toEqual([{ title, count: 1 }]);
});

test("open tasks neither count among the most missed nor crowd a miss out", async () => {
  const { maria, ana } = await api.team();
  for (const title of ["Stairs", "Room 0"]) await api.assign(maria, ana, { title });
  api.clock.advance(DAY_MS);
  for (let n = 0; n < 22; n++) await api.assign(maria, ana, { title: `Room ${n % 11}` });

  expect((await api.ok(maria, `GET /reports/team?${WEEK}`)).mostMissed).toEqual([
    { title: "Room 0", count: 1 },
    { title: "Stairs", count: 1 },
  ]);
});

test.each(["from=2027-01-10&to=2027-01-04", "from=2020-01-01&to=2027-01-04", "from=2027-01-04"])(
  "%s is refused at its field",
  async (range) => {
    const maria = await api.createCompany();
    const { body } = await api.call(maria, `GET /reports/team?${range}`);
    expect(Object.keys(body.error.fields)).toEqual(["to"]);
  },
);

const anyStep = fc.record({
  action: fc.constantFrom(
    ...Array(4).fill("assign"),
    ...Array(3).fill("complete"),
    ...["excuse", "reopen", "reassign", "remove"],
  ),
  wait: fc.constantFrom(...Array(5).fill(MINUTE_MS), 5 * HOUR_MS, 13 * HOUR_MS),
  pick: fc.nat(999),
  overnight: fc.boolean(),
});

/** Does random things through the API, and gives the tasks as its answers last had them. */
async function play(steps, maria, people) {
  const tasks = new Map();
  for (const { action, wait, pick, overnight } of steps) {
    api.clock.advance(wait);
    const task = [...tasks.values()].slice(-4)[pick % 4];
    if (!task && action !== "assign") continue;
    const person = people[pick % people.length];
    const date = addDays(dateAt(api.clock.now(), maria.company.timeZone), pick % 5 === 0 ? 1 : 0);
    const fields = { date, overnight, points: pick % 30, typeId: maria.taskTypes[pick % 3].id };
    const path = `/tasks/${task?.id}`;
    const { status, body } = await api.call(
      ...{
        assign: [maria, "POST /tasks", api.taskFor(maria, person, fields)],
        complete: [
          people.find(({ userId }) => userId === task?.assigneeId),
          `POST ${path}/complete`,
        ],
        excuse: [maria, `POST ${path}/excuse`],
        reopen: [maria, `POST ${path}/reopen`],
        reassign: [maria, `PATCH ${path}`, { assigneeId: person.userId }],
        remove: [maria, `DELETE ${path}`],
      }[action],
    );
    if (status >= 300) continue;
    if (action === "remove") tasks.delete(task.id);
    else if (action === "excuse") task.isExcused = true;
    else tasks.set((body.task ?? body).id, body.task ?? body);
  }
  return withRecord(api, maria, [...tasks.values()]);
}

test("the board, the report and both files equal a naive count and each member's Performance", async () => {
  const seen = new Set();
  const anyZone = fc.constantFrom("UTC", "Pacific/Kiritimati", "America/St_Johns");
  const anySteps = fc.array(anyStep, { minLength: 30, maxLength: 40 });

  async function check(timeZone, steps) {
    api.clock.set("2027-01-04T10:00:00Z");
    const { maria, ana } = await api.team({ timeZone });
    const people = [ana, await api.hire(maria, "Ben"), maria];
    const tasks = await play(steps, maria, people);
    const today = dateAt(api.clock.now(), timeZone);
    const range = "from=2027-01-01&to=2027-01-31";

    const statusOf = (task) => {
      if (task.isExcused) return "excused";
      if (task.completedAt) return "completed";
      const isBeforeNoon = timeAt(api.clock.now(), timeZone) < "12:00";
      if (task.date > today || (task.date === today && task.overnight && isBeforeNoon)) {
        return "planned";
      }
      return Date.parse(task.dueAt) <= api.clock.now() ? "missed" : "open";
    };
    const report = await api.ok(maria, `GET /reports/team?${range}`);
    const board = await api.ok(maria, "GET /board");
    const memberRows = rowsOf(await api.ok(maria, `GET /reports/team.csv?${range}`));
    const taskRows = rowsOf(await api.ok(maria, `GET /reports/tasks.csv?${range}`));

    for (const person of people) {
      const own = tasks.filter((task) => task.assigneeId === person.userId);
      const counted = own.filter((task) => !task.isExcused);
      const begun = counted.filter((task) => statusOf(task) !== "planned");
      const countOf = (status) =>
        own.filter((task) => task.date <= today && statusOf(task) === status).length;
      const { completed, completionRate } = naiveFigures(begun, "2027-01-01", today);
      const { points, bonusPoints } = naiveFigures(counted, "2027-01-01", today);
      const shared = {
        completed,
        missed: countOf("missed"),
        open: countOf("open"),
        completionRate,
        bonusPoints,
      };
      const isOwn = (row) =>
        row.userId === person.userId || (row.email ?? row.assignee) === person.email;

      expect(report.members.find(isOwn)).toMatchObject({
        ...shared,
        excused: countOf("excused"),
        taskPoints: points - bonusPoints,
      });
      expect(await api.ok(person, "GET /stats?period=month")).toMatchObject({ ...shared, points });
      expect(memberRows.find(isOwn)).toMatchObject({
        missed: `${shared.missed}`,
        "total points": `${points}`,
      });
      expect(
        taskRows
          .filter(isOwn)
          .map((row) => `${row.date} ${row.status}`)
          .sort(),
      ).toEqual(own.map((task) => `${task.date} ${statusOf(task)}`).sort());
      const todays = naiveFigures(begun, today, today);
      expect(board.members.find(isOwn)).toMatchObject({
        completed: todays.completed,
        counted: todays.counted,
      });
    }
    for (const figure of ["completed", "missed", "open"]) {
      expect(sumBy(report.members, (member) => member[figure])).toBe(report.total[figure]);
      expect(sumBy(report.byType, (type) => type[figure])).toBe(report.total[figure]);
    }
    expect(sumBy(report.series, (bucket) => bucket.completed)).toBe(report.total.completed);
    for (const task of tasks) seen.add(statusOf(task));
  }

  await fc.assert(fc.asyncProperty(anyZone, anySteps, check), {
    seed: 16,
    numRuns: 10,
    endOnFailure: true,
  });
  expect(seen.size).toBe(5);
});

test("the tasks file has a line for each flag, also one from before a hand-over", async () => {
  const { maria, ana } = await api.team();
  const ben = await api.hire(maria, "Ben");
  const { id, givenAt } = await api.assign(maria, ana);
  api.clock.advance(HOUR_MS);
  await api.ok(maria, `PATCH /tasks/${id}`, { assigneeId: ben.userId });
  await api.call(ana, `POST /tasks/${id}/complete`, { completedAt: givenAt, note: "All done" });
  await api.ok(ben, `POST /tasks/${id}/flag`, { reason: "no_access", note: "Locked" });

  expect(rowsOf(await api.ok(maria, `GET /reports/tasks.csv?${WEEK}`))).toMatchObject([
    {
      name: "Ben",
      flag: "did_it\nno_access",
      "flag note": "All done\nLocked",
      "flagged by": "Ana\nBen",
    },
  ]);
});
