import { isUtf8 } from "node:buffer";

import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { IMPORT_COLUMNS, type ImportColumn, LIMITS } from "@shiftpoints/contract";
import { sum, sumBy } from "es-toolkit/math";
import Papa from "papaparse";

import { invalidField } from "../../lib/apiError";
import { unguardFormula } from "../../lib/formulaGuard";
import { nameKey } from "../../lib/nameKey";
import { readWorkbook } from "./readWorkbook";

/** `row` is the number that a spreadsheet shows. */
export type TableRow = { row: number; cells: Record<ImportColumn, string> };

const OPTIONAL_COLUMNS: ImportColumn[] = ["description", "overnight"];
const DELIMITERS = [",", ";", "\t", "|"];
/** How far down the header may stand, under a title. */
const HEADER_ROWS = 30;
const MOST_MILLION_CHARACTERS = 16;

const refusal = (message: string) => invalidField("body", message);

function isHeader(cells: string[]) {
  const names = new Set(cells.map(nameKey));
  return IMPORT_COLUMNS.filter((column) => names.has(column)).length >= 3;
}

/** A workbook's cells can all point at one long text, so a small file can hold gigabytes. */
function checkAmountOfText(lines: string[][]) {
  const lengths = lines.map((line) => sumBy(line, (cell) => cell.length));
  if (sum(lengths) <= MOST_MILLION_CHARACTERS * 1_000_000) return;
  const row = lengths.indexOf(lengths.reduce((a, b) => Math.max(a, b))) + 1;
  throw refusal(
    `A file can hold at most ${MOST_MILLION_CHARACTERS} million characters. Its longest row is row ${row}`,
  );
}

function readText(file: Uint8Array): string[][] {
  // A byte-order mark wins. Without one, Excel on Windows writes its own encoding.
  const decoded = legacyHookDecode(file, isUtf8(file) ? "utf-8" : "windows-1252");
  const text = decoded.replace(/\r\n?/g, "\n");
  const split = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, { delimiter, newline: "\n", preview });

  // A title above the header would mislead a guess made from the first line.
  const delimiter = DELIMITERS.find((each) => split(each, HEADER_ROWS).data.some(isHeader));
  if (!delimiter) return [];
  const { data, errors } = split(delimiter);
  const [broken] = errors;
  if (broken) throw refusal(`Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed`);
  return data;
}

function checkHeader(header: string[]) {
  for (const column of IMPORT_COLUMNS) {
    const count = header.filter((name) => name === column).length;
    if (count > 1) throw refusal(`The header has the column "${column}" more than once`);
    if (count === 0 && !OPTIONAL_COLUMNS.includes(column)) {
      throw refusal(`The header has no column "${column}"`);
    }
  }
}

/** The rows under the header of a CSV, TSV or xlsx file. Empty rows and other columns are left out. */
export async function readTable(file: Uint8Array): Promise<TableRow[]> {
  const isZip = Buffer.from(file.subarray(0, 4)).toString("latin1") === "PK\x03\x04";
  const lines = isZip ? await readWorkbook(file) : readText(file);
  checkAmountOfText(lines);

  const headerAt = lines.slice(0, HEADER_ROWS).findIndex(isHeader);
  const header = lines[headerAt]?.map(nameKey);
  if (!header) {
    const columns = IMPORT_COLUMNS.slice(0, -1).join(", ");
    throw refusal(`Send a CSV, TSV or xlsx file with a header row that names: ${columns}`);
  }
  checkHeader(header);

  const rows: TableRow[] = [];
  for (const [index, line] of lines.entries()) {
    if (index <= headerAt || line.every((cell) => !cell.trim()) || isHeader(line)) continue;
    if (rows.length === LIMITS.tasksPerRequest) {
      throw refusal(`A file can have at most ${LIMITS.tasksPerRequest} tasks`);
    }
    // An unquoted delimiter has cut a cell in two, and moved or lost what follows it.
    if (line.slice(header.length).some((cell) => cell.trim())) {
      throw refusal(`Row ${index + 1} has more cells than the header`);
    }
    const cellIn = (column: string) => unguardFormula(line[header.indexOf(column)]?.trim() ?? "");
    const cells = Object.fromEntries(IMPORT_COLUMNS.map((column) => [column, cellIn(column)]));
    rows.push({ row: index + 1, cells: cells as TableRow["cells"] });
  }
  return rows;
}
