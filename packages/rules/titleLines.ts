// Groups are read by position, since Hermes' matchAll drops their names.

/** `101-120` or `A1 – A9`, but no part of a date, a time, a decimal or a longer chain of numbers. */
const RANGE =
  /(?<![\p{L}\d]|\d[-–:./,])(\p{L}*)(\d{1,6}) ?[-–] ?\1?(\d{1,6})(?![\p{L}\d]|[-–:./,]\d)/gu;
const QUOTED = /^["“„«](.*)["”“»]$/;

const COMMA = / ?[,，、،] ?/;
/** `304`, `A4`, `12b` or `304-306`. */
const ENTRY = "[A-Z]?\\d{1,6}(?: ?[-–] ?[A-Z]?\\d{1,6}|[A-Z])?";
const LIST = new RegExp(
  `(?<![\\p{L}\\d]|\\d[-–:./,])${ENTRY}(?:${COMMA.source}${ENTRY})+(?![\\p{L}\\d]|[-–:./,]\\d)`,
  "giu",
);
/** `1,5`, `2,500` or `100,000`. */
const AMOUNT = /^(\d+,\d{1,2}|\d{1,2}(,\d{3})+|[\d,]+,000)[a-zA-Z]?$/;

/** A part of a line that stands for several things. They are made only as they are asked for. */
type Spread = { match: RegExpExecArray; parts: Iterable<string> };

function onlyMatch(text: string, pattern: RegExp) {
  const [match, another] = text.matchAll(pattern);
  return another ? undefined : match;
}

function* countUp(letters: string, from: string, to: string) {
  for (let number = Number(from); number <= Number(to); number++) {
    yield letters + String(number).padStart(from.length, "0");
  }
}

function rangeIn(text: string): Spread | undefined {
  const match = onlyMatch(text, RANGE);
  if (!match) return undefined;
  const [, letters = "", from = "", to = ""] = match;
  return Number(from) < Number(to) ? { match, parts: countUp(letters, from, to) } : undefined;
}

function* partsOfEntries(entries: string[]) {
  for (const entry of entries) yield* rangeIn(entry)?.parts ?? [entry];
}

/** Only numbers that look alike are a list: those of `Room 301, 2 beds` or `May 6, 2027` are not. */
function listIn(line: string): Spread | undefined {
  const match = onlyMatch(line, LIST);
  if (!match || AMOUNT.test(match[0])) return undefined;

  const entries = match[0].split(COMMA);
  const widths = [...new Set(entries.map((entry) => /\d+/.exec(entry)?.[0].length ?? 0))];
  const [narrowest, widest] = [Math.min(...widths), Math.max(...widths)];
  // A small number before a word is likely to count something, as in `Floor 2, 3 rooms`.
  const isBeforeWord = /^ *\p{L}/u.test(line.slice(match.index + match[0].length));
  const isList = widest - narrowest <= 1 && (!isBeforeWord || narrowest >= 3);
  return isList ? { match, parts: partsOfEntries(entries) } : undefined;
}

function* titlesOfLine(line: string): Generator<string> {
  const spread = listIn(line) ?? rangeIn(line);
  if (!spread) return yield line;
  const quoted = QUOTED.exec(line)?.[1];
  if (quoted) return yield quoted.trim();

  const { match, parts } = spread;
  const before = line.slice(0, match.index);
  const after = line.slice(match.index + match[0].length);
  for (const part of parts) yield before + part + after;
}

/**
 * One title a line, with a line such as `Room 101-120` or `Room 301, 304` spread out unless it is
 * in quotes. Null as soon as there are more than `most`.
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
