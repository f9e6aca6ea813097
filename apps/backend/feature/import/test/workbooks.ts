import { CFB, utils, write } from "@e965/xlsx";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

/** A small workbook whose rows all take their description from one shared string. */
export function sharedStringWorkbook(text = "x".repeat(2 ** 20), rowCount = 2000) {
  const header = "assignee,title,date,start,minutes,points,type,description".split(",");
  const row = "Ana,Lobby,2027-01-07,09:00,30,20,Cleaning,SHARED".split(",");
  const rows = Array.from({ length: rowCount }, () => row);
  const parts = unzipSync(workbookOf({ Plan: sheetOf([header, ...rows]) }));
  const strings = strFromU8(parts["xl/sharedStrings.xml"]).replace("SHARED", text);
  return zipSync({ ...parts, "xl/sharedStrings.xml": strToU8(strings) });
}

/** `more` holds SheetJS's settings of a sheet, such as "!rows" and "!merges". */
export const sheetOf = (rows, more = {}) => ({ ...utils.aoa_to_sheet(rows), ...more });

export function workbookOf(
  sheets,
  { hidden = [] as string[], date1904 = false, writing = {} } = {},
) {
  const SheetNames = Object.keys(sheets);
  const Sheets = SheetNames.map((name) => ({ Hidden: hidden.includes(name) ? 1 : 0 }) as const);
  const book = { SheetNames, Sheets: sheets, Workbook: { Sheets, WBProps: { date1904 } } };
  return write(book, { type: "buffer", bookSST: true, ...writing });
}

/** Changes one XML part of a workbook, for what the writer cannot write. */
export function edited(workbook, part: string, from: string | RegExp, to: string) {
  const parts = unzipSync(workbook);
  const xml = strFromU8(parts[part]);
  if (xml.replace(from, to) === xml) throw new Error(`${part} has no ${from}`);
  return zipSync({ ...parts, [part]: strToU8(xml.replace(from, to)) });
}

/** Likewise for the records of an xls file, written in hexadecimal. */
export function editedXls(workbook, from: RegExp, to: string) {
  const container = CFB.read(workbook, { type: "buffer" });
  const stream = CFB.find(container, "/Workbook");
  const records = Buffer.from(stream.content).toString("hex");
  if (!from.test(records)) throw new Error(`The workbook has no ${from}`);
  CFB.utils.cfb_add(container, "/Workbook", Buffer.from(records.replace(from, to), "hex"));
  return CFB.write(container, { type: "buffer" });
}
