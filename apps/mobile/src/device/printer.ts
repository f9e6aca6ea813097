import { printAsync } from "expo-print";

import { type FetchFile, saveFetchedFile, shareFile } from "./files";

/** The print dialog takes a page only as a string, in the app's memory. */
const MOST_PRINTED_BYTES = 5_000_000;

/** iOS rejects when its print dialog is closed without printing. */
function unlessCancelled(error: { code?: string }) {
  if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
}

/** Opens the system's print dialog for a piece of HTML. */
export async function printHtml(html: string) {
  await printAsync({ html: `<!doctype html><meta charset="utf-8">${html}` }).catch(unlessCancelled);
}

/** Prints a whole page from the server. A large one goes to the share sheet as a file. */
export async function printFetchedPage(name: string, fetchFile: FetchFile) {
  const file = await saveFetchedFile(name, fetchFile);
  if (file.size > MOST_PRINTED_BYTES) await shareFile(file);
  else await printAsync({ html: await file.text() }).catch(unlessCancelled);
}

/** Only a browser keeps what was printed. */
export const forgetPrinted = (): void => undefined;
