/** `101-120` or `A1 – A9`, but no part of a date, a time, a decimal or a longer chain of numbers. */
const RANGE =
  /(?<![\p{L}\d]|\d[-–:./,])(\p{L}*)(\d{1,6}) ?[-–] ?\1?(\d{1,6})(?![\p{L}\d]|[-–:./,]\d)/gu;
const QUOTED = /^["“„«](.*)["”“»]$/;

function* titlesOfLine(line: string): Generator<string> {
  const [range, ...otherRanges] = line.matchAll(RANGE);
  if (!range || otherRanges.length > 0) return yield line;

  // By position, since Hermes' matchAll drops the names of groups.
  const [, letters = "", from = "", to = ""] = range;
  const quoted = QUOTED.exec(line)?.[1];
  if (Number(from) >= Number(to)) return yield line;
  if (quoted) return yield quoted.trim();

  const before = line.slice(0, range.index) + letters;
  const after = line.slice(range.index + range[0].length);
  for (let number = Number(from); number <= Number(to); number++) {
    yield before + String(number).padStart(from.length, "0") + after;
  }
}

/**
 * One title a line, with a line such as `Room 101-120` spread out unless it is in quotes.
 * Null as soon as there are more than `most`.
 */
export function titlesOfLines(text: string, most: number): string[] | null {
  const titles: string[] = [];
  const lines = text.split(/[\r\n]+/).map((line) => line.replaceAll("\t", " ").trim());
  for (const line of lines.filter(Boolean)) {
    for (const title of titlesOfLine(line)) {
      if (titles.length === most) return null;
      titles.push(title);
    }
  }
  return titles;
}
