// Hermes has no Intl.Segmenter.
import { splitGraphemes } from "unicode-segmenter/grapheme";

function firstCharacter(word: string): string {
  const [character = ""] = splitGraphemes(word.replace(/^\p{Cf}+/u, ""));
  return character.toUpperCase();
}

/** The first characters of the first and the last word, each whole: a flag, a letter with its marks. */
export function initialsOf(name: string): string {
  const [first = "", ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)].map(firstCharacter).join("");
}
