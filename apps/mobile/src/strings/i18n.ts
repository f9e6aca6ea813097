import {
  createTranslator,
  DEFAULT_LANGUAGE,
  type Language,
  LOCALES,
  type Translate,
} from "@shiftpoints/i18n";
import { createStore } from "zustand/vanilla";

import { wordsAtStart } from "./wordsAtStart";

/** The language that is shown. Its `t` is a new function whenever texts may read differently. */
export const wording = createStore<{ language: Language; t: Translate }>(() => ({
  language: DEFAULT_LANGUAGE,
  t: createTranslator(DEFAULT_LANGUAGE, wordsAtStart),
}));

export const currentLanguage = (): Language => wording.getState().language;

/** For code outside React. A component or a hook takes its own from `useT`, to be drawn again. */
export const t = ((key: never, values: never) => wording.getState().t(key, values)) as Translate;

/** On the web this fetches the language's script, and so can fail. */
export const loadTranslator = async (language: Language): Promise<Translate> =>
  createTranslator(language, await LOCALES[language].app());

export async function showLanguage(language: Language) {
  wording.setState({ language, t: await loadTranslator(language) });
}

/** Has every text worded again in the same language, as after a change of formats. */
export const repaintWords = () =>
  wording.setState((shown) => ({ t: shown.t.bind(null) as Translate }));
