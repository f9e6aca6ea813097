import {
  createInstance,
  type FormatterModule,
  type PostProcessorModule,
  type TFunction,
} from "i18next";

import { type Formats, formatsFor } from "./formats";
import { isolated } from "./isolated";
import type { Language } from "./languages";
import type * as appWords from "./locales/en/app";
import type * as serverWords from "./locales/en/server";

declare module "i18next" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can extend the library's
  interface CustomTypeOptions {
    resources: { translation: typeof appWords & typeof serverWords };
  }
}

/** Its keys and their values are typed from the English files. */
export type Translate = TFunction;

/** Every number in a sentence is written the reader's way, so that no caller can forget it. */
const numbersIn = (formats: Formats): FormatterModule => ({
  type: "formatter",
  init() {},
  add() {},
  addCached() {},
  format: (value) => (typeof value === "number" ? formats.number(value) : value),
});

/** The stop of "2:00 p.m." also ends its sentence. */
const oneFullStop: PostProcessorModule = {
  type: "postProcessor",
  name: "oneFullStop",
  process: (sentence) => sentence.replace(/(\u00a0[ap]\.m\.)\./g, "$1"),
};

const MOST_SENTENCES_KEPT = 2000;

export function createTranslator(
  language: Language,
  words: object,
  formats: Formats = formatsFor({ language }),
): Translate {
  const i18n = createInstance().use(numbersIn(formats)).use(oneFullStop);
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: { ...words } } },
    initAsync: false,
    // A sentence is plain text, so a value needs no escaping, only keeping to its place.
    interpolation: { escape: isolated, alwaysFormat: true },
    postProcess: oneFullStop.name,
  });

  // Spanish has a plural form for whole millions, which our words leave to `_other`.
  const say = (key: string, values?: object) =>
    i18n.t([key, `${key}_other`] as never, values as never);
  const said = new Map<string, unknown>();

  /** i18next is slow, and each row of a list asks for several sentences whenever it is drawn. */
  function remembering(key: never, values?: object) {
    // A server runs for months.
    if (said.size >= MOST_SENTENCES_KEPT) said.clear();
    const id = `${key} ${JSON.stringify(values)}`;
    if (!said.has(id)) said.set(id, say(key, values));
    return said.get(id);
  }

  return remembering as unknown as Translate;
}
