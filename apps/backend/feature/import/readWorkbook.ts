import { read, type WorkBook } from "@e965/xlsx";
import { zipSync } from "fflate";

import { ApiError, invalidField } from "../../lib/apiError";
import { hasHeader } from "./hasHeader";
import { readSheet } from "./readSheet";
import type { Table } from "./table";
import { unpackXml } from "./unpackXml";
import { unreadable } from "./unreadable";
import { xlsTabInView } from "./xlsTabInView";

/** SheetJS reads which tab of an xlsx file was in view, but its types leave that out. */
type Workbook = WorkBook & { Workbook?: { WBView?: { activeTab?: number }[] } };

const ZIP_SIGNATURE = "504b0304";
const XLS_SIGNATURE = "d0cf11e0";
const signatureOf = (file: Uint8Array) => Buffer.from(file.subarray(0, 4)).toString("hex");
const isXls = (file: Uint8Array) => signatureOf(file) === XLS_SIGNATURE;

export const isWorkbook = (file: Uint8Array): boolean =>
  [ZIP_SIGNATURE, XLS_SIGNATURE].includes(signatureOf(file));

/** Packs a zip anew, so that SheetJS gets only what was measured. */
function measured(zip: Uint8Array): Uint8Array {
  const parts = unpackXml(zip);
  // SheetJS would read it, but without knowing which of its rows and sheets are hidden.
  if (parts["content.xml"]) throw unreadable.openDocument();
  return zipSync(parts, { level: 0 });
}

function openWorkbook(file: Uint8Array): Workbook {
  try {
    return read(Buffer.from(signatureOf(file) === ZIP_SIGNATURE ? measured(file) : file), {
      cellDates: true,
      // Hidden rows come only with the styles.
      cellStyles: true,
      cellFormula: isXls(file),
      cellHTML: false,
    });
  } catch (error) {
    throw error instanceof ApiError ? error : unreadable.damaged();
  }
}

/** The chosen sheet, or the one that was in view. If that has no header, the first that has one. */
export function readWorkbook(file: Uint8Array, chosenSheet?: string): Table {
  const { SheetNames: names, Sheets: contents, Workbook: settings } = openWorkbook(file);
  const sheets = names.filter((_, at) => !settings?.Sheets?.[at]?.Hidden);

  function tableOf(sheet = ""): Table {
    const content = contents[sheet];
    if (!content) throw unreadable.damaged();
    return { ...readSheet(content), sheets, sheet, encoding: null };
  }

  if (chosenSheet) {
    if (sheets.includes(chosenSheet)) return tableOf(chosenSheet);
    throw invalidField("sheet", "importFault.noSheet");
  }

  const activeName =
    names[isXls(file) ? xlsTabInView(file) : (settings?.WBView?.[0]?.activeTab ?? 0)];
  const inView = tableOf(sheets.find((name) => name === activeName) ?? sheets[0]);
  if (hasHeader(inView.lines)) return inView;
  const withHeader = sheets.find((name) => contents[name] && hasHeader(tableOf(name).lines));
  return withHeader ? tableOf(withHeader) : inView;
}
