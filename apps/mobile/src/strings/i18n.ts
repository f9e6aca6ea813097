import {
  createTranslator,
  DEFAULT_LANGUAGE,
  formatsFor,
  type Habits,
  type Language,
  LOCALES,
  type Reader,
  type Translate,
  tagOf,
} from "@shiftpoints/i18n";
import { createStore } from "zustand/vanilla";

import { wordsAtStart } from "./wordsAtStart";

const held = { ...wordsAtStart };

/** On the web this fetches the language's script, and so can fail. */
async function wordsOf(language: Language) {
  held[language] ??= await LOCALES[language].app();
  return held[language];
}

function wordingOf({ language, region, clock }: Reader, words: object) {
  const formats = formatsFor({ language, region, clock });
  return { language, region, clock, words, formats, t: createTranslator(language, words, formats) };
}

/** The language and formats shown. Its `t` is a new function whenever texts may read differently. */
export const wording = createStore(() =>
  wordingOf({ language: DEFAULT_LANGUAGE }, held[DEFAULT_LANGUAGE] ?? {}),
);

export const currentLanguage = (): Language => wording.getState().language;

/** Tells the server how to word an error or a push. */
export const currentTag = () => tagOf(wording.getState());

/** For code outside React. A component or a hook takes its own from `useT`, to be drawn again. */
export const t = ((key: never, values: never) => wording.getState().t(key, values)) as Translate;

/** For texts that someone else is to read. */
export const loadTranslator = async (language: Language): Promise<Translate> =>
  createTranslator(language, await wordsOf(language));

export async function showLanguage(language: Language) {
  const words = await wordsOf(language);
  wording.setState((shown) => wordingOf({ ...shown, language }, words));
}

export function showFormats({ region, clock }: Habits) {
  const shown = wording.getState();
  if (shown.region === region && shown.clock === clock) return;
  wording.setState(wordingOf({ ...shown, region, clock }, shown.words));
}
