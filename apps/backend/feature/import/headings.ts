import { IMPORT_COLUMNS } from "@shiftpoints/contract";

import { nameKey } from "../../lib/nameKey";

export function isHeader(cells: string[]) {
  const names = new Set(cells.map(nameKey));
  return IMPORT_COLUMNS.filter((column) => names.has(column)).length >= 3;
}
