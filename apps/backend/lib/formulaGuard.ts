// A spreadsheet runs a cell that begins like a formula. An apostrophe before it keeps it text.
// One that splits the file at another separator than ours ignores our quotation marks too, so a
// cell can begin after any separator or line break within the text.

const CELL_START = String.raw`(?:^|[,;|\t\r\n])`;
/** A reader may drop spaces and quotation marks. Apostrophes get one more, to come back unchanged. */
const PADDING = String.raw`(?:['"]|[^\S\t\r\n])*`;
const FORMULA_SIGN = "[-=+@]";

const UNGUARDED = new RegExp(`(${CELL_START}${PADDING})(${FORMULA_SIGN})`, "g");
const GUARDED = new RegExp(`(${CELL_START}${PADDING})'(${FORMULA_SIGN})`, "g");

export const guardFormula = (text: string): string => text.replace(UNGUARDED, "$1'$2");

export const unguardFormula = (cell: string): string => cell.replace(GUARDED, "$1$2");
