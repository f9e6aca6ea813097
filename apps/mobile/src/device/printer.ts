import { printAsync } from "expo-print";

/** iOS rejects when its print dialog is closed without printing. */
function unlessCancelled(error: { code?: string }) {
  if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
}

/** Opens the system's print dialog for a piece of HTML. */
export async function printHtml(html: string) {
  await printAsync({ html: `<!doctype html><meta charset="utf-8">${html}` }).catch(unlessCancelled);
}

/** Only a browser keeps what was printed. */
export const forgetPrinted = (): void => undefined;
