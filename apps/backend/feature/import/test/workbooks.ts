import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeWorkbook from "write-excel-file/node";

/** A small workbook whose rows all take their description from one shared string. */
export async function sharedStringWorkbook(text = "x".repeat(2 ** 20), rowCount = 2000) {
  const header = "assignee,title,date,start,minutes,points,type,description".split(",");
  const row = "Ana,Lobby,2027-01-07,09:00,30,20,Cleaning,SHARED".split(",");
  const rows = Array.from({ length: rowCount }, () => row);
  const parts = unzipSync(await writeWorkbook([header, ...rows]).toBuffer());
  const strings = strFromU8(parts["xl/sharedStrings.xml"]).replace("SHARED", text);
  return zipSync({ ...parts, "xl/sharedStrings.xml": strToU8(strings) });
}
