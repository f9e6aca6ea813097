import { readText } from "./readText";
import { isWorkbook, readWorkbook } from "./readWorkbook";
import type { Table } from "./table";

type Choices = { sheet?: string; encoding?: string };

/** The cells of a workbook or of a text file. Its bytes say which it is. */
export function readTable(file: Uint8Array, { sheet, encoding }: Choices = {}): Table {
  return isWorkbook(file) ? readWorkbook(file, sheet) : readText(file, encoding);
}
