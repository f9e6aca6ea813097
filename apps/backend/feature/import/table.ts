export type Cell = {
  /** What the cell shows. A date cell gives 2027-01-07 or 2027-01-07T09:00, and a time or duration 09:00. */
  text: string;
  /** What a workbook's number cell holds, which can be more exact than what it shows. */
  number?: number;
  /** A workbook's formula that failed, and shows a code such as #N/A. */
  isError?: true;
  /** An xls formula that holds 0, which LibreOffice also stores in place of any text. */
  mayHaveLostText?: true;
};

/** A row that is neither empty nor hidden. `row` is the number that a spreadsheet shows. */
export type Line = { row: number; cells: Cell[] };

export type Table = {
  lines: Line[];
  /** A workbook's visible sheets, and the one that was read. */
  sheets: string[];
  sheet: string | null;
  /** How many rows with something in them were hidden or filtered away. */
  hiddenRows: number;
  /** Of a text file. */
  encoding: string | null;
};

export const isFilled = (cell: Cell): boolean => /\S/.test(cell.text);
