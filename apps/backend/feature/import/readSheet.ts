import { type CellObject, type Range, utils, type WorkSheet } from "@e965/xlsx";
import { DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { maxBy, partition, uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { Duration } from "luxon";

import { type Cell, isFilled, type Table } from "./table";
import { unreadable } from "./unreadable";

/** Only cells that hold something, by their column. Rows and columns count from 0. */
type Row = { index: number; cells: Map<number, Cell> };

const MOST_MILLION_CHARACTERS = 16;
const MOST_MILLION_CELLS = 2;
const EMPTY: Cell = { text: "" };

/** A time or a duration is stored as the time since one of these days. The latest is first. */
const ZERO_DAYS = ["1904-01-01", "1899-12-31", "1899-12-30"].map(Date.parse);
const FIRST_REAL_DAY = Date.parse("1905-01-01");

/** As `[h]:mm`, which goes on past 24 hours. */
const ELAPSED_FORMAT = /\[[hms]+\]/i;

/** A date or time cell has no zone. SheetJS puts it in UTC's fields. */
function textOfDate(date: Date, format: string): string {
  const instant = Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
  if (instant >= FIRST_REAL_DAY) {
    return new Date(instant).toISOString().slice(0, 16).replace("T00:00", "");
  }
  const zeroDay = ZERO_DAYS.find((day) => day <= instant);
  // A spreadsheet shows a date that cannot be as ####, too.
  if (!zeroDay) return "####";
  const length = instant - zeroDay;
  // A formula's 23:00 plus two hours holds 25 hours, and shows 01:00.
  const isAfterMidnight = Math.floor(length / DAY_MS) === 1 && !ELAPSED_FORMAT.test(format);
  return Duration.fromMillis(isAfterMidnight ? length - DAY_MS : length).toFormat("hh:mm");
}

function cellOf({ t: type, v: value, w: shown, z: format, f: formula }: CellObject): Cell {
  if (value instanceof Date) return { text: textOfDate(value, String(format)) };
  if (type === "e") return { text: shown ?? "#N/A", isError: true };
  if (typeof value === "string") return { text: value };
  if (type !== "n" || typeof value !== "number") return { text: shown ?? "" };
  if (formula && value === 0) return { text: "0", number: 0, mayHaveLostText: true };
  // Without a format of its own, a long number would be shown cut short, as 1.23457E+11.
  const isPlainInteger = format === "General" && Number.isInteger(value);
  return { text: isPlainInteger || !shown ? String(value) : shown, number: value };
}

/** Goes by the cells that exist and not by the sheet's range, which one coloured cell can make vast. */
function rowsOf(sheet: WorkSheet): Row[] {
  const rows = new Map<number, Row>();
  for (const address of Object.keys(sheet).filter((key) => !key.startsWith("!"))) {
    const cell = cellOf(sheet[address]);
    if (!cell.text) continue;
    const { r: index, c: column } = utils.decode_cell(address);
    const row = rows.get(index) ?? { index, cells: new Map() };
    row.cells.set(column, cell);
    rows.set(index, row);
  }
  return [...rows.values()].sort((a, b) => a.index - b.index);
}

/** A workbook's cells can all point at one long text, so a small file can hold gigabytes. */
function checkAmountOfText(rows: Row[]) {
  const lengthOf = (row: Row) => sumBy([...row.cells.values()], (cell) => cell.text.length);
  if (sumBy(rows, lengthOf) <= MOST_MILLION_CHARACTERS * 1_000_000) return;
  throw unreadable.tooMuchText(MOST_MILLION_CHARACTERS, (maxBy(rows, lengthOf)?.index ?? 0) + 1);
}

/** A cell that is merged downwards belongs to each row that has something beside it. */
function fillMerged(rows: Row[], merges: Range[]) {
  const cellsByRow = new Map(rows.map((row) => [row.index, row.cells]));
  const lastRow = rows.at(-1)?.index ?? 0;
  for (const { s: start, e: end } of merges) {
    const cell = cellsByRow.get(start.r)?.get(start.c) ?? EMPTY;
    for (let index = start.r + 1; index <= Math.min(end.r, lastRow); index++) {
      cellsByRow.get(index)?.set(start.c, cell);
    }
  }
}

/** The visible rows, all equally wide. Columns that are empty throughout are left out. */
export function readSheet(sheet: WorkSheet): Pick<Table, "lines" | "hiddenRows"> {
  const rows = rowsOf(sheet);
  checkAmountOfText(rows);
  const filled = rows.filter((row) => [...row.cells.values()].some(isFilled));
  fillMerged(filled, sheet["!merges"] ?? []);

  const [hidden, visible] = partition(filled, (row) => !!sheet["!rows"]?.[row.index]?.hidden);
  const columns = uniq(visible.flatMap((row) => [...row.cells.keys()])).sort((a, b) => a - b);
  if (visible.length * columns.length > MOST_MILLION_CELLS * 1_000_000) {
    throw unreadable.tooManyCells(MOST_MILLION_CELLS);
  }
  const lines = visible.map(({ index, cells }) => ({
    row: index + 1,
    cells: columns.map((column) => cells.get(column) ?? EMPTY),
  }));
  return { lines, hiddenRows: hidden.length };
}
