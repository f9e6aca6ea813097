import { phrase } from "@shiftpoints/i18n";

import { invalidField, type Said } from "../../lib/apiError";

const refusal = (message: Said) => invalidField("body", message);

/** Each reason for which a file gives no table. */
export const unreadable = {
  damaged: () => refusal("importFault.damaged"),
  openDocument: () => refusal("importFault.openDocument"),
  openQuote: (row: number) => refusal(phrase("importFault.openQuote", { row })),
  unpacksTooLarge: (megabytes: number) =>
    refusal(phrase("importFault.unpacksTooLarge", { megabytes })),
  tooManyCells: (millions: number) => refusal(phrase("importFault.tooManyCells", { millions })),
  tooMuchText: (millions: number, row: number) =>
    refusal(phrase("importFault.tooMuchText", { millions, row })),
};
