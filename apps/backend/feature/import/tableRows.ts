import {
  IMPORT_COLUMNS,
  type ImportColumn,
  type ImportError,
  type ImportQuery,
  LIMITS,
} from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { uniq } from "es-toolkit/array";

import { invalidField, type Said } from "../../lib/apiError";
import { unguardFormula } from "../../lib/formulaGuard";
import { plain, shortened } from "./cellValues";
import { HEADER_ROWS } from "./hasHeader";
import { isHeader, placeColumns } from "./headings";
import type { Cell, Line } from "./table";

/** `row` is the number that a spreadsheet shows. */
export type TableRow = { row: number; cells: Record<ImportColumn, Cell> };

/** A header and the lines under it. Only the first has any above it. */
type Section = { above: Line[]; header: Line; body: Line[] };

type Places = Map<ImportColumn, number>;

const OPTIONAL_COLUMNS: ImportColumn[] = ["description", "overnight"];
const FIGURE_COLUMNS: ImportColumn[] = ["date", "start", "minutes", "points"];
const MOST_HEADINGS_TOLD = 200;
const TOTAL = /^(grand |sub ?)?(total|totals|totales|sum|suma)\b:?/;

const refusal = (message: Said) => invalidField("body", message);
const textsOf = (line: Line) => line.cells.map((cell) => cell.text.trim());
const filledOf = (line: Line) => textsOf(line).filter(Boolean);
const textIn = (line: Line, place = -1) => plain(line.cells[place]?.text ?? "");
const inAnyOrder = (line: Line) => filledOf(line).map(plain).sort().join("\n");

/** With too few known headings, it is the widest line of words, for the manager to pick from. */
function findHeader(lines: Line[]): Line {
  const top = lines.slice(0, HEADER_ROWS);
  const [widest] = top
    .filter(
      (line) => filledOf(line).length >= 3 && !filledOf(line).some((text) => /^\d/.test(text)),
    )
    .sort((a, b) => filledOf(b).length - filledOf(a).length);
  const header = top.find((line) => isHeader(textsOf(line))) ?? widest;
  if (header) return header;
  throw refusal("importFault.noHeader");
}

/** A rule of dashes, or a line of units such as "(min)" and "hh:mm". */
const isDecoration = (line: Line) =>
  filledOf(line).every((text) =>
    /^([^\p{L}\p{N}]*|\(\D*\)|[ymdh:/.-]+|min|pts)$/u.test(plain(text)),
  );

function sectionsOf(lines: Line[]): Section[] {
  const first = findHeader(lines);
  const firstHeadings = inAnyOrder(first);
  const sections: Section[] = [];
  for (const line of lines.slice(lines.indexOf(first))) {
    const beginsSection = isHeader(textsOf(line)) || inAnyOrder(line) === firstHeadings;
    const above = line === first ? lines.slice(0, lines.indexOf(first)) : [];
    if (beginsSection) sections.push({ above, header: line, body: [] });
    else sections.at(-1)?.body.push(line);
  }
  return sections;
}

/** Sorting a whole sheet puts some of its tasks above the header, where a title would stand. */
function looksLikeTask(line: Line, places: Places): boolean {
  const columns = FIGURE_COLUMNS.filter((column) => places.has(column));
  const withFigure = columns.filter((column) => /\d/.test(textIn(line, places.get(column))));
  return withFigure.length >= Math.max(2, columns.length - 1);
}

/** "Total clean" with its start forgotten is a task with an error, and must not pass for a sum. */
function isTotal(line: Line, places: Places, isLast: boolean): boolean {
  const filled = filledOf(line).map(plain);
  const hasFigure = (column: ImportColumn) => /\d/.test(textIn(line, places.get(column)));
  if (hasFigure("start")) return false;

  // In a file with one start for all rows, only this tells the tasks of a Suma from sums.
  const isTotalWord = (text: string) => text.replace(TOTAL, "") === "";
  const isWhole = [...places].every(
    ([column, place]) => OPTIONAL_COLUMNS.includes(column) || textIn(line, place),
  );
  const title = textIn(line, places.get("title"));
  if (!places.has("start") && isWhole && !isTotalWord(title)) return false;

  const saysOnlyTotal = filled.some(isTotalWord);
  const beginsWithTotal = TOTAL.test(filled[0] ?? "") && !hasFigure("date");
  const hasOnlySums = filled.length === Number(hasFigure("minutes")) + Number(hasFigure("points"));
  return saysOnlyTotal || beginsWithTotal || (isLast && hasOnlySums);
}

function rowOf(line: Line, places: Places, query: ImportQuery): TableRow {
  const cells = IMPORT_COLUMNS.map((column) => {
    const place = places.get(column);
    if (place === undefined) return [column, { text: query[`${column}Value`] ?? "" }];
    const cell = line.cells[place];
    return [column, { ...cell, text: unguardFormula(cell?.text.trim() ?? "") }];
  });
  return { row: line.row, cells: Object.fromEntries(cells) };
}

/** Reads each line as the nearest header above it says, and tells what it left out. */
export function rowsUnderHeader(lines: Line[], query: ImportQuery) {
  const tooMany = () =>
    refusal(phrase("importFault.tooManyTasks", { most: LIMITS.tasksPerRequest }));
  // At worst each task has a header and a total of its own.
  if (lines.length > HEADER_ROWS + 3 * LIMITS.tasksPerRequest) throw tooMany();

  const rows: TableRow[] = [];
  const totalRows: number[] = [];
  const ignoredRows: number[] = [];
  const errors: (ImportError & { column: ImportColumn })[] = [];
  const headings = new Set<string>();
  const ignored = new Set<string>();

  for (const { above, header, body } of sectionsOf(lines)) {
    const names = textsOf(header).map((text, place) => shortened(text) || `#${place + 1}`);
    const places = placeColumns(names, query);
    for (const [place, name] of names.entries()) {
      const isFilled = (line: Line) => line.cells[place]?.text.trim();
      if (!isFilled(header) && !body.some(isFilled)) continue;
      headings.add(name);
      if (![...places.values()].includes(place)) ignored.add(name);
    }

    const missing = IMPORT_COLUMNS.filter((column) => {
      const isNeeded = !OPTIONAL_COLUMNS.includes(column) || query[`${column}Column`];
      return isNeeded && !places.has(column) && !query[`${column}Value`];
    });
    for (const column of missing) {
      errors.push({ row: header.row, column, phrase: phrase("importFault.noColumn", { column }) });
    }
    if (missing.length > 0) continue;

    for (const line of [...above, ...body]) {
      if (above.includes(line) ? !looksLikeTask(line, places) : isDecoration(line)) {
        ignoredRows.push(line.row);
        continue;
      }
      // An unquoted delimiter has cut a cell in two, and moved or lost what follows it.
      if (textsOf(line).slice(names.length).some(Boolean)) {
        throw refusal(phrase("importFault.spareCells", { row: line.row }));
      }
      if (isTotal(line, places, line === body.at(-1))) totalRows.push(line.row);
      else rows.push(rowOf(line, places, query));
    }
  }
  if (rows.length > LIMITS.tasksPerRequest) throw tooMany();

  const layout = {
    headings: [...headings].slice(0, MOST_HEADINGS_TOLD),
    ignoredColumns: [...ignored].slice(0, MOST_HEADINGS_TOLD),
    missingColumns: uniq(errors.map(({ column }) => column)),
    totalRows,
    ignoredRows,
  };
  return { rows, errors, layout };
}
