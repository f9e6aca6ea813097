import { type DateRange, dateAt, type Present, timeAt } from "@shiftpoints/rules";
import Papa from "papaparse";

import { guardFormula } from "../../lib/formulaGuard";

export type Cell = string | number | null;

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

/** "2027-01-06 09:30", by the company's clock. */
export const wallTime = (ms: number, zone: string) => `${dateAt(ms, zone)} ${timeAt(ms, zone)}`;

function lines(rows: Cell[][]): string {
  const guarded = rows.map((row) =>
    row.map((cell) => (typeof cell === "string" ? guardFormula(cell) : cell)),
  );
  return rows.length > 0 ? `${Papa.unparse(guarded)}\r\n` : "";
}

/**
 * A report's range and when it was made. Every row has them, since a line above the header would
 * stop other programs from reading the file.
 */
export const ABOUT_COLUMNS = ["report from", "report to", "report made"] as const;

/** A report as CSV. The header has `ABOUT_COLUMNS`, and the rows are given without them. */
export async function* reportPieces(
  header: readonly string[],
  pages: AsyncIterable<Cell[][]> | Iterable<Cell[][]>,
  { from, to }: DateRange,
  { now, zone }: Present,
) {
  const about = [from, to, wallTime(now, zone)];
  const place = header.indexOf(ABOUT_COLUMNS[0]);
  yield BYTE_ORDER_MARK + lines([[...header]]);
  for await (const rows of pages) yield lines(rows.map((row) => row.toSpliced(place, 0, ...about)));
}
