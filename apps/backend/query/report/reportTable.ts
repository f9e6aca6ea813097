import { FORMER_MEMBER } from "@shiftpoints/contract";
import type { Translate } from "@shiftpoints/i18n";
import { type DateRange, dateAt, type Present, timeAt } from "@shiftpoints/rules";

export type Cell = string | number | null;
type Pages = AsyncIterable<Cell[][]> | Iterable<Cell[][]>;

/** A report's cells, a few rows at a time, before they are written in any format. */
export type ReportTable = {
  header: readonly string[];
  /** What the file calls the columns of `header`, if not by those names. */
  headings?: string[];
  pages: Pages;
};

export const nameCell = (name: string, t: Translate): string =>
  name === FORMER_MEMBER ? t("departed.name") : name;

/** "2027-01-06 09:30", by the company's clock. */
export const wallTime = (ms: number, zone: string) => `${dateAt(ms, zone)} ${timeAt(ms, zone)}`;

/**
 * A report's range and when it was made. Every row has them, since a line above the header would
 * stop other programs from reading the file.
 */
export const ABOUT_COLUMNS = ["report from", "report to", "report made"] as const;

/** The header has `ABOUT_COLUMNS`, and the rows are given without them. */
export function reportTable(
  header: readonly string[],
  pages: Pages,
  { from, to }: DateRange,
  { now, zone }: Present,
): ReportTable {
  const about = [from, to, wallTime(now, zone)];
  const place = header.indexOf(ABOUT_COLUMNS[0]);
  async function* wholePages() {
    for await (const rows of pages) yield rows.map((row) => row.toSpliced(place, 0, ...about));
  }
  return { header, pages: wholePages() };
}
