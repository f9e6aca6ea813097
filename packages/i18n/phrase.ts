import type * as words from "./locales/en/server";
import type { Translate } from "./translator";

type Words = typeof words;
type Topic = "validation" | "notFound" | "refusal" | "tooMany" | "importFault";

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

export type PhraseCode = { [T in Topic]: `${T}.${keyof Words[T] & string}` }[Topic];

type ValueNames<Code> = Code extends `${infer T extends Topic}.${infer Key}`
  ? Placeholders<Words[T][Key & keyof Words[T]]>
  : never;

/** The codes of the sentences that take no values. */
export type PlainCode = {
  [Code in PhraseCode]: [ValueNames<Code>] extends [never] ? Code : never;
}[PhraseCode];

export type PhraseValues<Code> = [ValueNames<Code>] extends [never]
  ? []
  : [values: Record<ValueNames<Code>, string | number>];

export type FieldName = keyof Words["field"];
export type RecordKind = keyof Words["notFound"];
export type LimitName = keyof Words["tooMany"];

/** A sentence before it has a language. It is plain data, so it can be sent and stored. */
export type Phrase = {
  code: string;
  values?: Record<string, string | number>;
  /** Another sentence, which this one quotes whole. */
  cause?: Phrase;
};

/** The English sentence's placeholders say which values a code needs. */
export function phrase<Code extends PhraseCode>(code: Code, ...values: PhraseValues<Code>): Phrase;
export function phrase(code: string, values?: Phrase["values"]): Phrase {
  return { code, values };
}

export function say(t: Translate, { code, values = {}, cause }: Phrase): string {
  // A limit or a row's number reads as it must be typed: 1440, not 1,440.
  const texts = Object.entries(values).map(([name, value]) => [name, String(value)]);
  if (cause) texts.push(["cause", say(t, cause)]);
  // The code was checked where the phrase was made.
  const anyText = t as unknown as (key: string, values: object) => string;
  return anyText(code, Object.fromEntries(texts));
}
