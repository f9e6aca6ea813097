// A spreadsheet runs a cell that begins like a formula. An apostrophe before it keeps it text.
// Text that already begins with apostrophes gets one more, so that it comes back as it was.

export const guardFormula = (text: string): string =>
  /^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text;

export const unguardFormula = (cell: string): string =>
  /^'+[=+\-@\t\r]/.test(cell) ? cell.slice(1) : cell;
