import { createInstance, type TFunction } from "i18next";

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

export function createTranslator(language: Language, words: object): Translate {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: { ...words } } },
    initAsync: false,
    // A sentence is plain text, so a value needs no escaping, only keeping to its place.
    interpolation: { escape: isolated },
  });

  const said = new Map<string, unknown>();

  /** Keeps the sentences that take no value or only a count: every row of a list asks for several. */
  function remembering(key: never, values?: { count?: number }) {
    const isPlain = Object.keys(values ?? {}).every((name) => name === "count");
    if (!isPlain) return i18n.t(key, values as never);
    const id = `${key} ${values?.count}`;
    if (!said.has(id)) said.set(id, i18n.t(key, values as never));
    return said.get(id);
  }

  return remembering as unknown as Translate;
}
