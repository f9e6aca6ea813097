import { typedTime, withPlainDigits } from "@shiftpoints/contract";
import { LANGUAGES } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import type { LocalTime } from "@shiftpoints/rules";
import { deburr } from "es-toolkit/string";
import parseDuration from "parse-duration";

import { nameKey } from "../../lib/nameKey";
import type { Cell } from "./table";

// Each reader takes a cell as people and spreadsheets write it, and gives null for anything else.

/** Longer than any name, address or value. */
const MOST_CHARACTERS_READ = 400;

/** Without case, accents or spare spaces. */
export const plain = (cell: string) =>
  deburr(nameKey(withPlainDigits(cell.trim().slice(0, MOST_CHARACTERS_READ))));

/** Short enough to be shown. */
export const shortened = (cell: string) => [...cell.slice(0, 120)].slice(0, 60).join("");

export function readTime({ text, number }: Cell): LocalTime | null {
  // The number 0.25 could be 00:25, or 06:00 that has lost its format.
  if (number && number < 1) return null;
  return typedTime(plain(text).replace(/^[\d-]{10}[t ]/, ""));
}

/** A formula's result may be a hair off. */
function asWhole(value: number | null): number | null {
  return value !== null && Math.abs(value - Math.round(value)) < 1e-6 ? Math.round(value) : null;
}

/** "30", "30.00", "3.00E+01" or "30 pts". Three decimals could be thousands, and are refused. */
export function readWholeNumber(cell: string): number | null {
  if (/^\d(\.\d+)?e\+0\d$/.test(plain(cell))) return asWhole(Number(plain(cell)));
  const [, whole, decimals = "0"] =
    plain(cell).match(/^\+?(\d+)(?:[.,](\d+))? ?(?:pts|points|puntos)?$/) ?? [];
  return whole && decimals.length !== 3 ? asWhole(Number(`${whole}.${decimals}`)) : null;
}

// The library passes over what it does not know, and would add up "20-30 min". It gets only these.
const CLOCK_DURATION = /^(\d\d?:[0-5]\d)(:00)?( ?h)?$/;
const WORDED_DURATION =
  /^\+?(\d+([.,]\d\d?)? ?(h|hrs?|hours?|horas?) ?)?(\d+([.,]00?)? ?(m|mins?|minut[eo]s?)?)?\.?$/;

/** "30", "30m", "1h30", "1,5 horas" or "0:30". */
export function readMinutes(cell: string): number | null {
  const text = plain(cell);
  const [, clock] = text.match(CLOCK_DURATION) ?? [];
  if (clock) return asWhole(parseDuration(`${clock} h`, "m"));
  if (!WORDED_DURATION.test(text)) return readWholeNumber(text);
  const inItsSpelling = text.replaceAll(",", ".").replace(/([hm])[a-z]+/g, "$1");
  return asWhole(parseDuration(inItsSpelling, "m"));
}

const asExported = (word: "yes" | "no") =>
  LANGUAGES.map((language) => plain(translatorFor(language)(`exported.${word}`)));
const YES = [...asExported("yes"), "y", "true", "1", "x", "verdadero"];
const NO = [...asExported("no"), "n", "false", "0", "", "falso"];

export function readYesOrNo(cell: string): boolean | null {
  if (YES.includes(plain(cell))) return true;
  return NO.includes(plain(cell)) ? false : null;
}
