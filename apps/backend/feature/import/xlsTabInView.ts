import { CFB } from "@e965/xlsx";

// An xls workbook is a row of records, each with two bytes for its kind and two for its length.
// Window1 ([MS-XLS] 2.4.345) names the tab in view. SheetJS does not pass it on.
const HEAD_BYTES = 4;
const WINDOW_1 = 0x003d;
const TAB_OFFSET = 10;

/** Which sheet of an xls file was in view, counting from 0. */
export function xlsTabInView(file: Uint8Array): number {
  const stream = CFB.find(CFB.read(Buffer.from(file), { type: "buffer" }), "/Workbook");
  const records = Buffer.from(stream?.content ?? []);
  const lastStart = records.length - HEAD_BYTES - TAB_OFFSET - 2;
  for (let at = 0; at <= lastStart; at += HEAD_BYTES + records.readUInt16LE(at + 2)) {
    if (records.readUInt16LE(at) === WINDOW_1) {
      return records.readUInt16LE(at + HEAD_BYTES + TAB_OFFSET);
    }
  }
  return 0;
}
