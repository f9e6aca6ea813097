/** Texts by their whole key, such as "day.points_one". */
export type Texts = Map<string, string>;

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

const withoutPlural = (key: string) => key.replace(PLURAL_ENDING, "");

function entriesOf(words: object, prefix = ""): [string, string][] {
  return Object.entries(words).flatMap(([name, value]) =>
    typeof value === "string" || Array.isArray(value)
      ? [[prefix + name, String(value)]]
      : entriesOf(value, `${prefix}${name}.`),
  );
}

export const textsOf = (words: object): Texts => new Map(entriesOf(words));

export const keysOf = (texts: Texts) => new Set([...texts.keys()].map(withoutPlural));

/** The forms that everyday counts take. Any other, such as Spanish has for millions, may be left out. */
function pluralFormsOf(language: string) {
  const rules = new Intl.PluralRules(language);
  const forms = Array.from({ length: 200 }, (_, count) => rules.select(count));
  return [...new Set([...forms, "other"])];
}

function placeholdersOf(text: string, key: string) {
  // "One task" may spell its count out.
  const isNeeded = (name: string) => name !== "{{count}}" || !/_(zero|one|two)$/.test(key);
  return [...new Set(text.match(/\{+[^{}]*\}+/g))].filter(isNeeded).sort().join(" ") || "nothing";
}

/** How a language's texts fail to match the English. One may have plurals where the other has none. */
export function compareWords(english: Texts, texts: Texts, language: string): string[] {
  const [wanted, held] = [keysOf(english), keysOf(texts)];
  const forms = pluralFormsOf(language);
  const faults = new Set<string>();

  for (const key of wanted) if (!held.has(key)) faults.add(`${key} is missing`);

  for (const [key, text] of texts) {
    const stem = withoutPlural(key);
    const original = english.get(key) ?? english.get(`${stem}_other`) ?? english.get(stem);
    if (original === undefined) {
      faults.add(`${key} is not in English`);
      continue;
    }
    if (!text.trim()) faults.add(`${key} is empty`);

    const [has, needs] = [placeholdersOf(text, key), placeholdersOf(original, key)];
    if (has !== needs) faults.add(`${key} has ${has} where English has ${needs}`);

    for (const form of key === stem ? [] : forms) {
      if (!texts.has(`${stem}_${form}`)) faults.add(`${stem}_${form} is missing`);
    }
  }
  return [...faults];
}
