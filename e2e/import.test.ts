import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { sheetOf, workbookOf } from "../apps/backend/feature/import/test/workbooks";
import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const PASTE = "Or paste cells, with their header";
const cells = (minutes: number) =>
  "assignee\ttitle\tdate\tstart\tminutes\tpoints\ttype\n" +
  `Ana\tLobby\t03/04/2027\t9 AM\t30\t20\tcleaning\nAna\tStairs\t03/04/2027\t10:00\t${minutes}\t5\tGeneral`;

async function choose(app, file) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.tap("Choose a file"),
  ]);
  await chooser.setFiles({ mimeType: "application/octet-stream", ...file });
}

async function pick(app, field: RegExp, option: string) {
  await app.tap(field);
  await app.page.getByRole("dialog").getByText(option, { exact: true }).tap();
}

test("pasted cells are checked, asked about, kept while offline and then imported", async () => {
  const { app, server, ana } = await openAsManager();
  await app.tap("Import tasks");
  await app.fill({ [PASTE]: cells(2) });
  await app.tap("Preview", "Day, then month");
  await app.see(/^1 error\./);
  await app.see("Row 3, minutes");
  await expectAccessible(app.page);

  await app.fill({ [PASTE]: cells(20) });
  await app.tap("Preview", "Day, then month");
  await app.see("Ana · Sat 3 Apr, 09:00 · Cleaning · 30 min · 20 points");
  await app.context.setOffline(true);
  await app.tap("Import 2 tasks");
  await app.see(/^This needs a connection/);
  await app.context.setOffline(false);
  await app.tap("Import 2 tasks");

  await app.see("2 tasks imported");
  expect((await server.ok(ana, "GET /days/2027-04-03")).tasks).toHaveLength(2);
});

test("the sample imports as it is, once", async () => {
  const { app } = await openAsManager();
  await app.tap("Import tasks");
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap("Get a sample"),
  ]);
  const file = {
    name: "mine.csv",
    mimeType: "text/csv",
    buffer: readFileSync(await download.path()),
  };

  await choose(app, file);
  await app.tap("Import 1 task");
  await app.see("1 task imported");
  await choose(app, file);

  await app.see("0 new tasks · 1 already there");
});

test("a file gets its encoding, a column and a missing value in the preview", async () => {
  const { app, server, ana } = await openAsManager(undefined, { width: 320, colorScheme: "dark" });
  // In Windows-1250, the byte A3 is Ł.
  const text =
    "assignee;Zadanie;date;start;minutes;type;Floor\nAna;\xA3azienka;2027-04-03;09:00;30;Cleaning;2";
  await app.tap("Import tasks");
  await choose(app, { name: "plan.csv", buffer: Buffer.from(text, "latin1") });
  await app.see(/^Missing: Title, Points\./);
  await app.see("Ignored columns: Zadanie, Floor");
  await expectAccessible(app.page);

  await pick(app, /^Column “Zadanie”: Ignored/, "Title");
  await app.see(/^Missing: Points\./);
  await app.fill({ "Points for all rows": "10" });
  await pick(app, /^Encoding: /, "Central European (Windows-1250)");
  await app.see("Łazienka");

  await app.fill({ "Points for all rows": "15" });
  await app.control("Import 1 task").waitFor({ state: "hidden" });
  await app.tap("Preview", "Import 1 task");
  await app.see("1 task imported");
  const { tasks } = await server.ok(ana, "GET /days/2027-04-03");
  expect(tasks).toMatchObject([{ title: "Łazienka", points: 15 }]);
});

test("a workbook's preview names its sheet and what it leaves out, and offers the rest", async () => {
  const { app, server, ana } = await openAsManager();
  const header = ["assignee", "title", "date", "start", "minutes", "points", "type", "Floor"];
  const row = (title, date) => ["Ana", title, date, "09:00", 30, 20, "Cleaning", "Second"];
  const buffer = workbookOf({
    Monday: sheetOf([header, row("Lobby", "2027-04-05"), row("Cellar", "2027-04-05")], {
      "!rows": [{}, {}, { hidden: true }],
    }),
    Tuesday: sheetOf([header, row("Stairs", "2027-04-06")]),
  });
  await app.tap("Import tasks");
  await choose(app, { name: "week.xlsx", buffer });
  await app.see("1 hidden row left out");
  await app.see("Ignored column: Floor");

  await pick(app, /^Sheet: Monday/, "Tuesday");
  await app.see("Stairs");
  await app.tap("Match columns");
  await pick(app, /^Column “Floor”/, "Description");
  await app.tap("Import 1 task");
  await app.see("1 task imported");
  const { tasks } = await server.ok(ana, "GET /days/2027-04-06");
  expect(tasks).toMatchObject([{ title: "Stairs", description: "Second" }]);
});
