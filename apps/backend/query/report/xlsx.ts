import { DAY_MS } from "@shiftpoints/rules";
import { writeXlsxStream } from "hucre/xlsx";

import type { Cell, ReportTable } from "./reportTable";

/** How a column's text is stored and shown. A date in too narrow a column shows as ####. */
type Kind = { toValue: (text: string) => Date | number | string; numFmt?: string; width: number };

// A workbook's times have no zone. The writer takes them from UTC's fields.
const DATE: Kind = { toValue: (date) => new Date(date), numFmt: "yyyy-mm-dd", width: 12 };
const WALL_TIME: Kind = {
  toValue: (time) => new Date(`${time.replace(" ", "T")}Z`),
  numFmt: "yyyy-mm-dd hh:mm",
  width: 18,
};
const TIME_OF_DAY: Kind = {
  toValue: (time) => Date.parse(`1970-01-01T${time}Z`) / DAY_MS,
  numFmt: "hh:mm",
  width: 8,
};
/** A workbook reads `_x0041_` as "A" unless its underscore is escaped, which the writer omits. */
const TEXT: Kind = { toValue: (text) => text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_"), width: 18 };

const KIND_OF_COLUMN: Record<string, Kind> = {
  date: DATE,
  start: TIME_OF_DAY,
  "completed at": WALL_TIME,
  "done at": WALL_TIME,
  "passed at": WALL_TIME,
  "sent back at": WALL_TIME,
  "report from": DATE,
  "report to": DATE,
  "report made": WALL_TIME,
};

/** A workbook of one sheet. Its text cells are never formulas, so they need no guard. */
export function xlsxPieces({ header, headings, pages }: ReportTable, sheetName: string) {
  const kinds = header.map((column) => KIND_OF_COLUMN[column] ?? TEXT);
  const valuesOf = (row: Cell[]) =>
    kinds.map(({ toValue }, at) => {
      const cell = row[at] ?? null;
      if (cell === "") return null;
      return typeof cell === "string" ? toValue(cell) : cell;
    });
  async function* rows() {
    for await (const page of pages) yield* page.map(valuesOf);
  }
  return writeXlsxStream(rows(), {
    name: sheetName,
    columns: kinds.map(({ numFmt, width }, at) => ({
      header: (headings ?? header)[at],
      numFmt,
      width,
    })),
    freezePane: { rows: 1 },
  });
}
