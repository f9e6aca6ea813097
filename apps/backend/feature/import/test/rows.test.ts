import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();

const HEADER = "assignee,title,date,start,minutes,points,type,description";
const row = (title, description = "") => `Ana,${title},7-Jan,09:00,0:30,20,General,${description}`;
const csv = (...rows) => [HEADER, ...rows].join("\n");
const HALL = { title: "Hall", date: "2027-01-07", start: "09:00", durationMin: 30, points: 20 };

let maria: Manager;
let ana: Person;
beforeEach(async () => {
  ({ maria, ana } = await api.team());
});

const preview = (file, query = "") => api.ok(maria, `POST /tasks/import?${query}`, file);
const save = (file) => preview(file, "save=true");

test.each([
  "Assigned to,Task,Date,Time,Duration (min),Points,Type,Overnight?,Floor,",
  "Employee,Task,Date:,Start time,Duration,Pts,Category,overnight,Floor,",
  "Empleada,Tarea,Fecha,Hora,Duración,Puntos,Tipo,¿Nocturna?,Floor,",
])("the header %s is read, and what is ignored is named", async (header) => {
  expect(await preview(`${header}\n${row("Hall", "sí")},2,east`)).toMatchObject({
    tasks: [{ ...HALL, overnight: true }],
    ignoredColumns: ["Floor", "#10"],
  });
});

test("rules and a line of units are no tasks, and are named", async () => {
  const file = csv(
    ",,yyyy-mm-dd,hh:mm,(min),,,",
    "---,---",
    row("Hall").replace("Ana", "Ana."),
    "```",
  );
  expect(await preview(file)).toMatchObject({ tasks: [HALL], errors: [], ignoredRows: [2, 3, 5] });
});

test("tasks that were sorted above the header are read, and a title there is named", async () => {
  const file = ["Week 2,,4 Jan,10 Jan", row("Hall"), csv(row("Bar"))].join("\n");
  expect(await preview(file)).toMatchObject({
    tasks: [HALL, { title: "Bar" }],
    errors: [],
    ignoredRows: [1],
  });
});

test("with one start for all rows, the tasks of a Suma are no totals", async () => {
  await api.hire(maria, "Suma");
  const file = "title,assignee,minutes\nHall,Suma,30\nTotal clean,Ana,30\nTotal,Ana,30\nTotal,,60";
  const values = "dateValue=7-Jan&startValue=9:00&pointsValue=20&typeValue=General";
  expect(await preview(file, values)).toMatchObject({
    tasks: [HALL, { title: "Total clean" }],
    errors: [],
    totalRows: [4, 5],
  });
});

test("rows under a second header are read as it says", async () => {
  const swapped = HEADER.replace("minutes,points", "points,minutes");
  const { tasks } = await preview(csv(row("Hall"), swapped, "Ana,Bar,7-Jan,09:00,20,30,General,"));
  expect(tasks).toMatchObject([HALL, { ...HALL, title: "Bar" }]);
});

test("she picks the columns that are not known, and gives one value for a missing one", async () => {
  const file = "Wer,Was,Wann,Time\nAna,Hall,7-Jan,9:00";
  expect(await preview(file)).toMatchObject({
    tasks: [],
    headings: ["Wer", "Was", "Wann", "Time"],
    missingColumns: ["assignee", "title", "date", "minutes", "points", "type"],
  });
  const refused = await api.call(maria, "POST /tasks/import?save=true", file);
  expect(outcome(refused)).toBe("400 invalid_request");

  const picks = "assigneeColumn=Wer&titleColumn=was&dateColumn=Wann";
  const values = "minutesValue=30&pointsValue=20&typeValue=General&startValue=11:00";
  expect(await preview(file, `${picks}&${values}`)).toMatchObject({ tasks: [HALL], errors: [] });
});

test("a name without its accents is taken where it fits one member", async () => {
  const jose = await api.hire(maria, "José");
  const file = csv(row("Hall").replace("Ana", "Jose"));
  expect((await preview(file)).tasks).toMatchObject([{ assigneeId: jose.userId }]);
  await api.hire(maria, "Josè");
  expect(await preview(file)).toMatchObject({ tasks: [], errors: [{ column: "assignee" }] });
});

test("totals are left out and named, and a task called Total is not one", async () => {
  const noStart = row("Total clean").replace("09:00", "");
  const file = csv(row("Total"), noStart, "Total Ana,,,,60,40,,", ",Total:,,,60,,,", ",,,,60,40,,");
  expect(await preview(file)).toMatchObject({
    tasks: [{ title: "Total" }],
    errors: [{ row: 3, column: "start" }],
    totalRows: [4, 5, 6],
  });
});

test("rows alike but for the description are each made once", async () => {
  const [east, west, north] = ["east", "west", "north"].map((side) => row("Hall", side));
  expect(await save(csv(east, west, east))).toMatchObject({ tasks: [HALL, HALL], skipped: [4] });
  expect((await preview(csv(north, east, west))).tasks).toMatchObject([{ description: "north" }]);
  expect((await preview(csv(east, `${west} wing`))).tasks).toEqual([]);
});

test("a file sent again does not double what was reassigned, moved or renamed", async () => {
  const ben = await api.hire(maria, "Ben");
  const edits = [
    { assigneeId: ben.userId },
    { date: "2027-01-09" },
    { start: "11:00", title: "Z" },
  ];
  const file = csv(...["A", "B", "C", "D"].map((title) => row(title)));
  const { tasks } = await save(file);
  for (const [at, edit] of edits.entries()) {
    await api.ok(maria, `PATCH /tasks/${tasks[at].id}`, edit);
    await api.ok(maria, `PATCH /tasks/${tasks[3].id}`, edit);
  }
  expect(await save(file)).toMatchObject({ tasks: [], skipped: [2, 3, 4, 5] });
  api.clock.set("2027-01-12T09:00:00Z");
  expect((await save(file)).tasks).toEqual([]);
});

test("a trip through a spreadsheet doubles nothing, yet rooms 2.1 and 2.10 are two", async () => {
  await save(csv(row("012"), row("2.10"), row('"Hall\nand bar"'), row("3.1")));
  expect((await preview(csv(row("12"), row("2.1"), row("Hall and bar")))).tasks).toEqual([]);
  const { tasks } = await preview(csv(row("2.1"), row("2.10"), row("3.10")));
  expect(tasks).toMatchObject([{ title: "2.1" }, { title: "3.10" }]);
});

test.each(["csv"])("any %s export, imported again, makes nothing new", async (kind) => {
  const unit = fc.constantFrom(..."012.,;|\t\r\n \"'=-@éŁ浴😀", "Total", "date", "e\u0301");
  const anyTask = fc.record({
    title: fc.string({ unit }).filter((title) => title.trim() !== ""),
    description: fc.string({ unit }),
    date: fc.constantFrom("2027-01-07", "2027-01-08"),
    start: fc.constantFrom("00:00", "02:00", "23:00"),
    overnight: fc.boolean(),
  });
  const tasks = fc.sample(anyTask, { seed: 7, numRuns: 150 });
  await api.ok(maria, "POST /tasks/batch", {
    tasks: tasks.map((task) => api.taskFor(maria, ana, task)),
  });
  const { body } = await api.call(
    maria,
    `GET /reports/tasks.${kind}?from=2027-01-07&to=2027-01-08`,
  );

  const again = await preview(body);
  expect(again).toMatchObject({ tasks: [], errors: [] });
  expect(again.skipped).toHaveLength(tasks.length);
});
