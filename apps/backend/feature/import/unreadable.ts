import { invalidField } from "../../lib/apiError";

const refusal = (message: string) => invalidField("body", message);

/** Each reason for which a file gives no table. */
export const unreadable = {
  damaged: () => refusal("The file could not be read. Save it as xlsx or CSV, without a password."),
  openDocument: () =>
    refusal("This is an OpenDocument file (.ods). Choose File → Save As, and the type xlsx."),
  openQuote: (row: number) => refusal(`Row ${row} has a quotation mark that is not closed`),
  unpacksTooLarge: (megabytes: number) =>
    refusal(`The workbook can unpack to at most ${megabytes} MB`),
  tooManyCells: (millions: number) =>
    refusal(`A sheet can span at most ${millions} million cells. Copy the tasks to a new sheet.`),
  tooMuchText: (millions: number, row: number) =>
    refusal(
      `A file can hold at most ${millions} million characters. Its longest row is row ${row}`,
    ),
};
