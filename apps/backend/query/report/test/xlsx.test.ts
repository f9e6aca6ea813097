import { read } from "@e965/xlsx";
import fc from "fast-check";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { xlsxPieces } from "../xlsx";

const api = await suiteBackend();

const WEEK = "from=2027-01-04&to=2027-01-10";

/** Each row's cells by heading, as another library than the writer reads them. */
function rowsOf(file) {
  const [sheet] = Object.values(read(file, { dense: true }).Sheets);
  const [header, ...rows] = sheet["!data"];
  return rows.map((row) => Object.fromEntries(header.map(({ v }, at) => [v, row[at]])));
}

test("both workbooks have real dates and numbers, by the company's clock", async () => {
  const { maria, ana } = await api.team({ timeZone: "Europe/Madrid" });
  await api.complete(ana, await api.assign(maria, ana, { start: "06:05", durationMin: 45 }));

  const { headers, body } = await api.call(maria, `GET /reports/tasks.xlsx?${WEEK}`);

  expect(headers.get("content-type")).toContain("spreadsheetml.sheet");
  expect(headers.get("content-disposition")).toContain("tasks-2027-01-04-to-2027-01-10.xlsx");
  expect(rowsOf(body)).toMatchObject([
    {
      date: { t: "n", w: "2027-01-06" },
      start: { t: "n", w: "06:05" },
      minutes: { t: "n", v: 45 },
      "completed at": { t: "n", w: "2027-01-06 10:00" },
    },
  ]);
  expect(rowsOf(await api.ok(maria, `GET /reports/team.xlsx?${WEEK}`))[0]).toMatchObject({
    name: { t: "s", v: "Ana" },
    missed: { t: "n", v: 0 },
    "completion rate %": { t: "n", v: 100 },
    "report from": { t: "n", w: "2027-01-04" },
    "report to": { t: "n", w: "2027-01-10" },
    "report made": { t: "n", w: "2027-01-06 10:00" },
  });
});

const TITLES = ["=1+1", "012", "2.10", "18-Mar", "'@home", '<b> & "B"', "_x0041_", "Ванная 浴室"];

test("text stays text, letter for letter", async () => {
  const { maria, ana } = await api.team();
  for (const title of TITLES) await api.assign(maria, ana, { title });

  const rows = rowsOf(await api.ok(maria, `GET /reports/tasks.xlsx?${WEEK}`));

  expect(rows.map(({ title }) => title.v).sort()).toEqual(TITLES.toSorted());
  expect(rows.filter(({ title }) => title.t !== "s" || title.f)).toEqual([]);
});

test("any tasks workbook, imported again, makes nothing new", async () => {
  const words = fc.array(fc.constantFrom(...TITLES, "Total"), { minLength: 1, maxLength: 3 });
  const anyTask = fc.record({
    title: words.map((some) => some.join(", ")),
    description: words.map((some) => some.join("\n")),
    date: fc.constantFrom("2027-01-06", "2027-01-10"),
    start: fc.constantFrom("00:00", "02:05", "23:59"),
    points: fc.nat(100),
    overnight: fc.boolean(),
  });
  const { maria, ana } = await api.team();
  const tasks = fc.sample(anyTask, { seed: 24, numRuns: 40 });
  for (const task of tasks) await api.assign(maria, ana, task);

  const file = await api.ok(maria, `GET /reports/tasks.xlsx?${WEEK}`);
  const found = await api.ok(maria, "POST /tasks/import", file);

  expect(found).toMatchObject({ tasks: [], errors: [] });
  expect(found.skipped).toHaveLength(tasks.length);
});

test("pages are read only as the workbook is sent, and no more once its reader has gone", async () => {
  const PAGES = 1000;
  let pagesRead = 0;
  let isClosed = false;
  function* pages() {
    try {
      for (; pagesRead < PAGES; pagesRead++) {
        yield Array.from({ length: 100 }, () => [crypto.randomUUID()]);
      }
    } finally {
      isClosed = true;
    }
  }

  let bytes = 0;
  for await (const piece of xlsxPieces({ header: ["title"], pages: pages() }, "tasks")) {
    bytes += piece.length;
    if (bytes > 50_000) break;
  }

  await expect.poll(() => isClosed).toBe(true);
  expect(pagesRead).toBeLessThan(PAGES / 4);
});
