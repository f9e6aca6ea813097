import { countBy, uniqBy } from "es-toolkit/array";

/** One name a line. Cells pasted from a spreadsheet's row make one name. */
export const namesOfLines = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean);

const keyOf = (name: string) => name.normalize("NFKC").toLowerCase();

/** Those of the new names that the team would then have more than once. */
export function repeatedNames(added: string[], present: string[]): string[] {
  const uses = countBy([...added, ...present], keyOf);
  return uniqBy(added, keyOf).filter((name) => uses[keyOf(name)] !== 1);
}
