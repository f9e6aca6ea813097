import { deburr } from "es-toolkit/string";

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  detail?: string;
  /** More words that find it, which are not shown. */
  keywords?: string;
};

/** Without case, marks in any script, or letters such as ł, ø and ı that have none to take off. */
const plain = (text: string) =>
  deburr(text.normalize("NFKD"))
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(/[_,]/g, " ")
    .toLowerCase();

/** A search for options that hold every typed word, whatever the case and accents. */
export function searchIn<Value extends string>(options: readonly Option<Value>[]) {
  const entries = options.map((option) => ({
    option,
    label: plain(option.label),
    text: plain([option.label, option.detail, option.keywords].join(" ")),
  }));
  return (typed: string): Option<Value>[] => {
    const words = plain(typed).split(/\s+/);
    const holdsAll = (text: string) => words.every((word) => text.includes(word));
    return entries
      .filter(({ text }) => holdsAll(text))
      .sort((a, b) => Number(holdsAll(b.label)) - Number(holdsAll(a.label)))
      .map(({ option }) => option);
  };
}
