import { strFromU8, Unzip, UnzipInflate, zipSync } from "fflate";
import { readSheet } from "read-excel-file/node";

import { ApiError, invalidField } from "../../lib/apiError";

const MOST_UNPACKED_MB = 16;
const MOST_PARTS = 1000;
/** Small enough that one step cannot unpack far past the limit. */
const STEP_BYTES = 4096;

/** Counts what really comes out, since a zip can lie about its sizes. */
function unpack(zip: Uint8Array): Record<string, Uint8Array> {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let at = 0; at < zip.length; at += STEP_BYTES) {
    unzip.push(zip.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= zip.length);
    if (size > MOST_UNPACKED_MB * 1024 * 1024 || parts.size > MOST_PARTS) {
      throw invalidField("body", `The workbook can unpack to at most ${MOST_UNPACKED_MB} MB`);
    }
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The address of a row or a cell that lies beyond AZ9999. */
const FAR_ADDRESS = /<(\w+:)?(row|c)\s([^<>]*?\s)?r\s*=\s*["'](?!A?[A-Z]?\d{1,4}["'])/;

/** The reader fills in every cell up to the farthest, so one stray cell could take gigabytes. */
function checkExtent(part: Uint8Array) {
  const xml = strFromU8(part, true);
  if (xml.includes("sheetData") && FAR_ADDRESS.test(xml)) {
    const advice = "Copy the tasks to a new workbook, or save them as CSV.";
    throw invalidField("body", `The workbook has cells beyond AZ9999. ${advice}`);
  }
}

/** A date or time cell has no zone. The reader puts it in UTC's fields, whatever the server's. */
function textOf(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? "");
  const toTheMinute = new Date(Math.round(value.getTime() / 60_000) * 60_000).toISOString();
  const isTimeAlone = toTheMinute < "1905";
  return toTheMinute.slice(isTimeAlone ? 11 : 0, 16);
}

/** The cells of an xlsx file's first sheet, as text. */
export async function readWorkbook(file: Uint8Array): Promise<string[][]> {
  try {
    const parts = unpack(file);
    Object.values(parts).forEach(checkExtent);
    // The reader gets only what was checked. Trimming would go through a shared text once a cell.
    const rows = await readSheet(Buffer.from(zipSync(parts, { level: 0 })), { trim: false });
    return rows.map((row) => row.map(textOf));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw invalidField("body", "The file could not be read. Save it as xlsx or CSV.");
  }
}
