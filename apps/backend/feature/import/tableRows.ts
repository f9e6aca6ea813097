import { IMPORT_COLUMNS, type ImportColumn, LIMITS } from "@shiftpoints/contract";

import { invalidField } from "../../lib/apiError";
import { unguardFormula } from "../../lib/formulaGuard";
import { nameKey } from "../../lib/nameKey";
import { isHeader } from "./headings";
import type { Line } from "./table";

/** `row` is the number that a spreadsheet shows. */
export type TableRow = { row: number; cells: Record<ImportColumn, string> };
const OPTIONAL_COLUMNS: ImportColumn[] = ["description", "overnight"];
const refusal = (message: string) => invalidField("body", message);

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
export function rowsUnderHeader(table: Line[]): TableRow[] {
  const lines = table.map(({ cells }) => cells.map((cell) => cell.text));

  const headerAt = lines.findIndex(isHeader);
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
      throw refusal(`Row ${table[index]?.row ?? 0} has more cells than the header`);
    }
    const cellIn = (column: string) => unguardFormula(line[header.indexOf(column)]?.trim() ?? "");
    const cells = Object.fromEntries(IMPORT_COLUMNS.map((column) => [column, cellIn(column)]));
    rows.push({ row: table[index]?.row ?? 0, cells: cells as TableRow["cells"] });
  }
  return rows;
}
