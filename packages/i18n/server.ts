import { LANGUAGES, type Language } from "./languages";
import { createTranslator, type Translate } from "./translator";

const translators = {} as Record<Language, Translate>;
for (const language of LANGUAGES) {
  // Named only here, so that the app's bundles do not carry these words.
  const words = await import(`./locales/${language}/server/index.ts`);
  translators[language] = createTranslator(language, words);
}

/** The server holds every language, since each answer, push and mail follows its own reader. */
export const translatorFor = (language: Language): Translate => translators[language];
