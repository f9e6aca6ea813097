import { utils } from "@e965/xlsx";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";

import { readTable } from "../readTable";
import { edited, editedXls, sheetOf, workbookOf } from "./workbooks";

const HEADER = ["assignee", "title", "date"];
const FIRST_SHEET = "xl/worksheets/sheet1.xml";

const plan = (title) => sheetOf([HEADER, ["Ana", title, "2027-01-07"]]);
const textsOf = ({ lines }) => lines.map(({ cells }) => cells.map((cell) => cell.text));
const titlesOf = ({ lines }) => lines.slice(1).map(({ row, cells }) => `${row} ${cells[1].text}`);
const withTabInView = (workbook, tab) =>
  edited(
    workbook,
    "xl/workbook.xml",
    /(<bookViews>.*<\/bookViews>)?<sheets>/,
    `<bookViews><workbookView activeTab="${tab}"/></bookViews><sheets>`,
  );

describe("a workbook", () => {
  const days = () => ({ Old: plan("Attic"), Mon: plan("Lobby"), "Sáb & Dom": plan("Pool") });

  test("gives the sheet that was in view, or the chosen one, and never a hidden one", () => {
    const file = withTabInView(workbookOf(days(), { hidden: ["Old"] }), 2);

    expect(readTable(file)).toMatchObject({ sheet: "Sáb & Dom", sheets: ["Mon", "Sáb & Dom"] });
    expect(titlesOf(readTable(file))).toEqual(["2 Pool"]);
    expect(titlesOf(readTable(file, { sheet: "Mon" }))).toEqual(["2 Lobby"]);
    expect(readTable(withTabInView(file, 0)).sheet).toBe("Mon");
    expect(() => readTable(file, { sheet: "Old" })).toThrow("no sheet of this name");
  });

  test("passes over a sheet of notes in view", () => {
    const file = workbookOf({ Notes: sheetOf([["Read me"]]), Plan: plan("Lobby") });
    expect(readTable(file).sheet).toBe("Plan");
  });

  test("leaves out hidden and filtered rows, and counts those that hold something", () => {
    const rows = [HEADER, ["Ben", "Attic"], ["Ana", "Lobby"], [], ["Ben", "Bar"], ["Ana", "Pool"]];
    const hidden = { hidden: true };
    const more = { "!rows": [{}, hidden, {}, hidden, hidden], "!autofilter": { ref: "A1:C6" } };
    const table = readTable(workbookOf({ Plan: sheetOf(rows, more) }));

    expect([titlesOf(table), table.hiddenRows]).toEqual([["3 Lobby", "6 Pool"], 2]);
  });

  test("saved as xls gives the sheet that was in view too", () => {
    const file = workbookOf(days(), { hidden: ["Old"], writing: { bookType: "xls" } });
    const windowUpToItsTab = /(3d001200.{20})0000/;
    expect(readTable(editedXls(file, windowUpToItsTab, "$10200")).sheet).toBe("Sáb & Dom");
  });

  test("saved as xls leaves out its hidden rows too", () => {
    const sheet = sheetOf([HEADER, ["Ben", "Attic"], ["Ana", "Lobby"]]);
    const file = workbookOf({ Plan: sheet }, { writing: { bookType: "xls" } });
    const dimensions = /00020e00.{28}/;
    const secondRowHidden = "08021000010000000200ff000000000020010f00";
    const table = readTable(editedXls(file, dimensions, `$&${secondRowHidden}`));

    expect([titlesOf(table), table.hiddenRows]).toEqual([["3 Lobby"], 1]);
  });

  describe.each(["xlsx", "xls"])("saved as %s", (bookType) => {
    const saved = (sheet, options = {}) =>
      readTable(workbookOf({ Plan: sheet }, { ...options, writing: { bookType } }));

    test.each([
      [0.25, "h:mmAM/PM", { text: "06:00" }],
      [0.25, "hhmm", { text: "06:00" }],
      [0.75, "[$-409]h:mm\\ AM/PM;@", { text: "18:00" }],
      [0, "h:mm", { text: "00:00" }],
      [0.0208333, "h:mm", { text: "00:30" }],
      [1.5 / 24, "[mm]", { text: "01:30" }],
      [25 / 24, "[h]:mm", { text: "25:00" }],
      [25 / 24, "hh:mm", { text: "01:00" }],
      [1, "h:mm", { text: "00:00" }],
      [46394, "d-mmm", { text: "2027-01-07" }],
      [46394.375, "m/d/yy h:mm", { text: "2027-01-07T09:00" }],
      [9.3, "0.00", { text: "9.30", number: 9.3 }],
      [12, "000", { text: "012", number: 12 }],
      [30, '0 "min"', { text: "30 min", number: 30 }],
      [30.0000000000001, "General", { text: "30", number: 30.0000000000001 }],
      [123456789012, "General", { text: "123456789012", number: 123456789012 }],
    ])("%d formatted %s is %o", (v, z, cell) => {
      expect(saved(sheetOf([[{ t: "n", v, z }]])).lines[0].cells).toEqual([cell]);
    });

    test("dates may count from 1904", () => {
      const row = [
        { t: "n", v: 46394 - 1462, z: "d-mmm" },
        { t: "n", v: 0.25, z: "h:mm" },
      ];
      expect(textsOf(saved(sheetOf([row]), { date1904: true }))).toEqual([["2027-01-07", "06:00"]]);
    });

    test("a merged person or date belongs to each row beside it", () => {
      const rows = [
        ["Week 1"],
        HEADER,
        ["Ana", "Lobby", "7 Jan"],
        [null, "Pool"],
        [],
        ["Ben", "Bar"],
      ];
      const merges = [
        { s: { r: 0, c: 0 }, e: { r: 0, c: 2 } },
        { s: { r: 2, c: 0 }, e: { r: 4, c: 0 } },
        { s: { r: 2, c: 2 }, e: { r: 5, c: 2 } },
      ];
      expect(textsOf(saved(sheetOf(rows, { "!merges": merges })))).toEqual([
        ["Week 1", "", ""],
        HEADER,
        ["Ana", "Lobby", "7 Jan"],
        ["Ana", "Pool", "7 Jan"],
        ["Ben", "Bar", "7 Jan"],
      ]);
    });

    test("a hidden first sheet is passed over", () => {
      const table = readTable(workbookOf(days(), { hidden: ["Old"], writing: { bookType } }));
      expect([table.sheets, titlesOf(table)]).toEqual([["Mon", "Sáb & Dom"], ["2 Lobby"]]);
    });
  });

  test.each([
    ["2027-01-07", "2027-01-07"],
    ["2027-01-07T09:00:00Z", "2027-01-07T09:00"],
    ["06:00:00", "06:00"],
    ["1899-12-30T06:00:00", "06:00"],
  ])("reads the ISO-typed cell %s", (iso, text) => {
    const cell = `<c r="A1" t="d"><v>${iso}</v></c>`;
    const file = edited(workbookOf({ Plan: sheetOf([[1]]) }), FIRST_SHEET, /<c .*<\/c>/, cell);
    expect(textsOf(readTable(file))).toEqual([[text]]);
  });

  test("takes no notice of coloured empty cells, however far away or on whichever sheet", () => {
    const headerOnly = workbookOf({ Plan: sheetOf([HEADER]) });
    const wide = edited(headerOnly, FIRST_SHEET, "</row>", '<c r="BB1" s="0"/></row>');
    expect(textsOf(readTable(wide))).toEqual([HEADER]);

    const lastCell = '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>';
    for (const part of [FIRST_SHEET, "xl/worksheets/sheet2.xml"]) {
      const file = edited(workbookOf(days()), part, "</sheetData>", lastCell);
      expect(textsOf(readTable(file))).toEqual([HEADER, ["Ana", "Attic", "2027-01-07"]]);
    }
  });

  test("is refused if its few cells span millions", () => {
    const diagonal = Array.from(
      { length: 1500 },
      (_, at) =>
        `<row r="${at + 1}"><c r="${utils.encode_cell({ r: at, c: at })}"><v>1</v></c></row>`,
    );
    const file = edited(workbookOf(days()), FIRST_SHEET, /<row .*<\/row>/, diagonal.join(""));
    expect(() => readTable(file)).toThrow("2 million cells");
  });

  test("saved as ods is named, with how to save it", () => {
    const file = workbookOf(days(), { writing: { bookType: "ods" } });
    expect(() => readTable(file)).toThrow(/\.ods.*Save As.*xlsx/);
  });
});

describe("text", () => {
  const tsv = (...rows) => [HEADER.join("\t"), ...rows].join("\n");
  const read = (text) => readTable(Buffer.from(text));

  test("keeps quotation marks that are part of a cell, beside cells that are quoted", () => {
    const pasted = tsv('Ana\t"VIP" room', "", 'Ana\t"Two\nlines"', '\t12" pan', 'Ana\t"""A""\nB"');
    expect(titlesOf(read(pasted))).toEqual([
      '2 "VIP" room',
      "4 Two\nlines",
      '5 12" pan',
      '6 "A"\nB',
    ]);
  });

  test.each(["Ana\tPool", 'Ana\t12" pan'])("names an open quotation mark above %j", (row) => {
    expect(() => read(tsv("", 'Ana\t"VIP room', row))).toThrow("Row 3 has a quotation mark");
  });

  test("is split where no heading is known, so that the columns can be picked", () => {
    expect(textsOf(read("Kto;Co;Kiedy\nAna;Hol, bar;jutro"))[1]).toEqual([
      "Ana",
      "Hol, bar",
      "jutro",
    ]);
  });

  test("gives back whatever cells another program wrote", () => {
    const unit = fc.constantFrom("a", "é", '"', ",", ";", "\t", "|", "\n", " ");
    const row = fc.tuple(fc.string({ unit }), fc.constant("Lobby"), fc.string({ unit }));
    const delimiters = fc.constantFrom(",", ";", "\t", "|");
    const trimmed = (rows) => rows.map((cells) => cells.map((cell) => cell.trim()));
    const comesBack = (rows, delimiter) => {
      const table = [HEADER, ...rows];
      const written = Papa.unparse(table, { delimiter });
      expect(trimmed(textsOf(read(written)))).toEqual(trimmed(table));
    };
    fc.assert(fc.property(fc.array(row), delimiters, comesBack), { seed: 24 });
  });

  test.each([
    [undefined, "Ba\xf1o", "Baño", "windows-1252"],
    ["windows-1250", "\xa3azienka", "Łazienka", "windows-1250"],
    ["CP1251", "\xd5\xee\xeb\xeb", "Холл", "windows-1251"],
  ])("is read with the encoding %s, which is named", (encoding, bytes, title, named) => {
    const table = readTable(Buffer.from(tsv(`Ana\t${bytes}`), "latin1"), { encoding });
    expect([titlesOf(table), table.encoding]).toEqual([[`2 ${title}`], named]);
  });

  test("follows its byte-order mark whatever is chosen, and refuses an unknown encoding", () => {
    const file = Buffer.from(`\uFEFF${tsv("Ana\tŁazienka")}`, "utf16le");
    const table = readTable(file, { encoding: "windows-1251" });

    expect([titlesOf(table), table.encoding]).toEqual([["2 Łazienka"], "utf-16le"]);
    expect(() => readTable(file, { encoding: "morse" })).toThrow("Name an encoding");
  });
});
