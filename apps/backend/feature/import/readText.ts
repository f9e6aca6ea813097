import { isUtf8 } from "node:buffer";

import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { CsvError, type Options, parse } from "csv-parse/sync";
import { maxBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";

import { invalidField } from "../../lib/apiError";
import { HEADER_ROWS, hasHeader } from "./hasHeader";
import { isFilled, type Line, type Table } from "./table";
import { unreadable } from "./unreadable";

const DELIMITERS = [",", ";", "\t", "|"];

function split(text: string, options: Options): Line[] {
  const lines: Line[] = [];
  parse(text, {
    ...options,
    record_delimiter: "\n",
    ltrim: true,
    // A spreadsheet copies `"VIP" room` as it is, with no quotation marks around it.
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record: (texts, { records, empty_lines }) => {
      const cells = texts.map((text) => ({ text }));
      if (cells.some(isFilled)) lines.push({ row: records + empty_lines, cells });
      return null;
    },
  });
  return lines;
}

/** The one that gives a header, or else the most cells. A title would mislead a guess from the first line. */
function delimiterOf(text: string) {
  const top = (delimiter: string) =>
    split(text, { delimiter, to_line: 2 * HEADER_ROWS, skip_records_with_error: true });
  return (
    DELIMITERS.find((delimiter) => hasHeader(top(delimiter))) ??
    maxBy(DELIMITERS, (delimiter) => sumBy(top(delimiter), (line) => line.cells.length))
  );
}

function linesOf(text: string): Line[] {
  try {
    return split(text, { delimiter: delimiterOf(text) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable.openQuote(Number(error.records) + Number(error.empty_lines) + 1);
  }
}

/** A quotation mark that is never closed takes in the rows up to a stray one, as in `12" pan`. */
function checkNoRowsSwallowed(lines: Line[], source: string) {
  const ranOn = (text: string) =>
    text.startsWith('"') &&
    text.includes("\n") &&
    !source.includes(`"${text.replaceAll('"', '""')}"`);
  const broken = lines.find(({ cells }) => cells.some((cell) => ranOn(cell.text)));
  if (broken) throw unreadable.openQuote(broken.row);
}

/** The cells of a CSV or TSV file, or of pasted text. */
export function readText(file: Uint8Array, chosenEncoding?: string): Table {
  const assumed = normalizeEncoding(chosenEncoding || (isUtf8(file) ? "utf-8" : "windows-1252"));
  if (!assumed) throw invalidField("encoding", "importFault.encoding");
  const text = legacyHookDecode(file, assumed).replace(/\r\n?/g, "\n");

  const lines = linesOf(text);
  checkNoRowsSwallowed(lines, text);
  const encoding = getBOMEncoding(file) ?? assumed;
  return { lines, encoding, sheets: [], sheet: null, hiddenRows: 0 };
}
