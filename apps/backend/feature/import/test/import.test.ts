import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import { beforeEach, expect, test } from "vitest";

import { guardFormula, unguardFormula } from "../../../lib/formulaGuard";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";
import { editedXls, sharedStringWorkbook, sheetOf, workbookOf } from "./workbooks";

const api = await suiteBackend();

const HEADER = "assignee,title,date,start,minutes,points,type,description";
const ROW = "Ana,Café,2027-01-07,09:00,30,20,Cleaning,";
const CAFE = { title: "Café", date: "2027-01-07", start: "09:00", durationMin: 30, points: 20 };
const csv = (...rows: string[]) => [HEADER, ...rows].join("\n");

let maria: Manager;
let ana: Person;
beforeEach(async () => {
  ({ maria, ana } = await api.team());
});

const send = (file, query = "") => api.call(maria, `POST /tasks/import?${query}`, file);
const preview = async (file, query = "") => (await send(file, query)).body;
const storedTitles = async () =>
  (await api.rows("select title from tasks order by title")).map(({ title }) => title);

test.each([
  ["a clean file", csv(ROW)],
  ["a byte-order mark and Windows line ends", `\uFEFF${csv(ROW, "").replaceAll("\n", "\r\n")}`],
  ["semicolons under a title", `Rooms, week 1\n\n${csv(ROW).replaceAll(",", ";")}`],
  ["tabs in UTF-16", Buffer.from(`\uFEFF${csv(ROW).replaceAll(",", "\t")}`, "utf16le")],
  ["Windows' own encoding", Buffer.from(csv(ROW), "latin1")],
  ["empty rows", csv("", ",,,,,,,", ROW, " ")],
  [
    "other columns, order and case",
    "Type,Floor,Points ,MINUTES,Start,Date,Title,Assignee \ncleaning,2,20.00,٣٠,9:00,7 Jan 2027,Café, ANA",
  ],
])("%s gives the same task", async (_, file) => {
  expect(await preview(file)).toMatchObject({
    tasks: [{ ...CAFE, assigneeId: ana.userId, typeName: "Cleaning" }],
    skipped: [],
    errors: [],
  });
  expect(await storedTitles()).toEqual([]);
});

test("times are read as people write them, and others are refused", async () => {
  const times = [
    "9:00",
    "9.00",
    "9 AM",
    "09:00:00",
    "9h",
    "0900",
    "9:30 p.m.",
    "12 AM",
    "9.5",
    "25:00",
  ];
  const { tasks, errors } = await preview(
    csv(...times.map((time, at) => `Ana,T${at},2027-01-07,${time},30,20,General,`)),
  );

  expect(tasks.map((task) => task.start)).toEqual([...Array(6).fill("09:00"), "21:30", "00:00"]);
  expect(errors).toMatchObject([
    { row: 10, column: "start" },
    { row: 11, column: "start" },
  ]);
});

test("a date that could be two is asked about, unless another row settles it", async () => {
  const on = (date) => ROW.replace("2027-01-07", date);
  const datesOf = async (...args) => (await preview(...args)).tasks.map((task) => task.date);

  expect(await preview(csv(on("03/04/2027")))).toMatchObject({
    tasks: [],
    needsDateOrder: true,
    errors: [{ row: 2, column: "date", message: '"03/04/2027" could be 2027-04-03 or 2027-03-04' }],
  });
  expect(await datesOf(csv(on("03/04/2027")), "dateOrder=monthFirst")).toEqual(["2027-03-04"]);
  expect(await datesOf(csv(on("03/04/2027"), on("13/04/27")))).toEqual([
    "2027-04-03",
    "2027-04-13",
  ]);
  expect(await datesOf(csv(on("3/4/2027"), on("4/13/2027")))).toEqual(["2027-03-04", "2027-04-13"]);
  expect(
    (await preview(csv(on("3/4/2027"), on("4/13/2027"), on("14/4/2027")))).needsDateOrder,
  ).toBe(true);
});

test("a bad row stores nothing and is named; mended and sent twice, each task exists once", async () => {
  const bad = await send(csv(ROW, "Ana,Lobby,2027-01-07,10:00,3,20,General,"), "save=true");
  expect(outcome(bad)).toBe("400 invalid_request");
  expect(Object.keys(bad.body.error.fields)).toEqual(["rows.3.minutes"]);
  expect(await storedTitles()).toEqual([]);

  const mended = csv(ROW, "Ana,Lobby,2027-01-07,10:00,30,20,General,");
  const answers = await Promise.all([send(mended, "save=true"), send(mended, "save=true")]);

  expect(answers.map(({ body }) => body.skipped).sort()).toEqual([[], [2, 3]]);
  expect(await storedTitles()).toEqual(["Café", "Lobby"]);
  expect(await api.rows("select from pushes")).toHaveLength(1);
  api.clock.set("2027-01-20T09:00:00Z");
  expect(await preview(mended)).toMatchObject({ tasks: [], skipped: [2, 3], errors: [] });
});

test("each error is at its row and column", async () => {
  const twin = await api.hire(maria, "Ben");
  await api.hire(maria, "ben");
  const stranger = await api.createCompany({ manager: "Olga" });

  const { tasks, errors } = await preview(
    csv(
      ROW.replace("Ana", "Ben"),
      ROW.replace("Ana", twin.email.toUpperCase()),
      ROW.replace("Ana", stranger.email),
      "Ana,,31/02/2027,09:00,30,101,Gardening,",
      ROW.replace("2027-01-07", "2027-01-05"),
    ),
  );

  expect(tasks).toMatchObject([{ row: 3, assigneeId: twin.userId }]);
  expect(errors.map(({ row, column }) => `${row} ${column}`).join()).toBe(
    "2 assignee,4 assignee,5 type,5 date,5 title,5 points,6 date",
  );
  expect(errors[0].message).toContain("e-mail address");
});

test("a title that looks like a formula comes back as it was", async () => {
  const { tasks } = await preview(
    csv(ROW.replace("Café", `"'-5° freezer, ""B"""`), ROW.replace("Café", "'=1+1")),
  );
  expect(tasks.map((task) => task.title)).toEqual(['-5° freezer, "B"', "=1+1"]);

  const anyText = fc.string({ unit: fc.constantFrom("'", "=", "-", "@", "a") });
  const comesBack = (text) =>
    unguardFormula(guardFormula(text)) === text && !/^[=@-]/.test(guardFormula(text));
  fc.assert(fc.property(anyText, comesBack), { seed: 15 });
});

const workbook = () =>
  workbookOf({
    Plan: sheetOf([
      ["Week 1"],
      HEADER.split(","),
      [
        "Ana",
        "Café",
        { t: "n", v: 46394, z: "dd/mm/yyyy" },
        { t: "n", v: 9 / 24, z: "h:mm" },
        30,
        20,
        "Cleaning",
      ],
    ]),
  });

test("an xlsx file's date and time cells are read as they show", async () => {
  const read = await preview(workbook());
  expect(read).toMatchObject({ tasks: [{ ...CAFE, row: 3 }], errors: [] });
});

test("a formula that failed is an error, and no title", async () => {
  const row = ROW.split(",").map((text) => (text === "Café" ? { t: "e", v: 0x2a } : text));
  expect(await preview(workbookOf({ Plan: sheetOf([HEADER.split(","), row]) }))).toMatchObject({
    tasks: [],
    errors: [{ row: 2, column: "title", message: expect.stringContaining("#N/A") }],
  });
});

test("an xls formula whose text was stored as 0 is an error, and no title", async () => {
  const row = ROW.split(",").map((text) => (text === "Café" ? null : text));
  const file = workbookOf(
    { Plan: sheetOf([HEADER.split(","), row]) },
    { writing: { bookType: "xls" } },
  );
  const dimensions = /00020e00.{28}/;
  const formulaInB2 = `06001a0001000100${"00".repeat(16)}040017010041`;
  expect(await preview(editedXls(file, dimensions, `$&${formulaInB2}`))).toMatchObject({
    tasks: [],
    errors: [{ row: 2, column: "title", message: expect.stringContaining("as xlsx") }],
  });
});

test("what is past a limit, or is no table, is refused in words", async () => {
  const parts = unzipSync(workbook());
  const sheet = "xl/worksheets/sheet1.xml";
  const withSheet = (xml) => zipSync({ ...parts, [sheet]: strToU8(xml) });
  const rows = (count) => Array.from({ length: count }, (_, at) => ROW.replace("Café", `R${at}`));

  for (const [file, words] of [
    [withSheet(" ".repeat(40_000_000)), "at most 16 MB"],
    [workbook().subarray(0, 500), "could not be read"],
    [csv(...rows(2001)), "at most 2000 tasks"],
    [csv(...rows(201)), "Row 202, date: A member can have at most 200"],
    [csv('Ana,"Lobby,2027-01-07'), "Row 2 has a quotation mark"],
    [csv(`${ROW}wet, slippery`), "Row 2 has more cells"],
    [HEADER.replace("points", "worth"), 'no column "points"'],
    ["", "header row"],
  ]) {
    const { status, body } = await send(file, "save=true");
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(words)]);
  }
  expect(outcome(await send("x".repeat(2 * 1024 * 1024 + 1)))).toBe("413 too_large");
  expect(await storedTitles()).toEqual([]);
});

test("2,000 rows that share one string of a megabyte are refused for their size", async () => {
  for (const letter of ["x", " "]) {
    const { status, body } = await send(sharedStringWorkbook(letter.repeat(2 ** 20)));
    expect([status, body.error.fields]).toEqual([
      400,
      { body: "A file can hold at most 16 million characters. Its longest row is row 2" },
    ]);
  }
});

test("a huge cell is an error at its row, and does not come back", async () => {
  const read = await preview(sharedStringWorkbook("x".repeat(2 ** 20), 1));
  expect(read.errors).toMatchObject([{ row: 2, column: "description" }]);
  expect(JSON.stringify(read).length).toBeLessThan(500);
});

test("the answer names the sheet or the encoding, and the query chooses another", async () => {
  const day = (title) =>
    sheetOf(
      [HEADER, ROW, ROW.replace("Café", title)].map((row) => row.split(",")),
      { "!rows": [{}, { hidden: true }] },
    );
  const week = workbookOf({ Mon: day("Lobby"), Tue: day("Pool") });
  const polish = Buffer.from(csv(ROW.replace("Café", "\xa3azienka")), "latin1");

  expect(await preview(week)).toMatchObject({
    sheets: ["Mon", "Tue"],
    sheet: "Mon",
    hiddenRows: 1,
    encoding: null,
  });
  expect(await preview(polish)).toMatchObject({ sheets: [], encoding: "windows-1252" });
  await send(week, "sheet=Tue&save=true");
  await send(polish, "encoding=windows-1250&save=true");
  expect((await storedTitles()).sort()).toEqual(["Pool", "Łazienka"]);
});
