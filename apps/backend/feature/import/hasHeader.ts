import { isHeader } from "./headings";
import type { Line } from "./table";

/** How far down the header may stand, under a title. */
export const HEADER_ROWS = 30;

export const hasHeader = (lines: Line[]): boolean =>
  lines.slice(0, HEADER_ROWS).some(({ cells }) => isHeader(cells.map((cell) => cell.text)));
