import Papa from "papaparse";

import { guardFormula } from "../../lib/formulaGuard";
import type { Cell, ReportTable } from "./reportTable";

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

function lines(rows: Cell[][]): string {
  const guarded = rows.map((row) =>
    row.map((cell) => (typeof cell === "string" ? guardFormula(cell) : cell)),
  );
  return rows.length > 0 ? `${Papa.unparse(guarded)}\r\n` : "";
}

export async function* csvPieces({ header, headings, pages }: ReportTable) {
  yield BYTE_ORDER_MARK + lines([headings ?? [...header]]);
  for await (const rows of pages) yield lines(rows);
}
