import { LANGUAGES, type Language, LOCALES } from "./languages";
import { createTranslator, type Translate } from "./translator";

const translators = {} as Record<Language, Translate>;
for (const language of LANGUAGES) {
  translators[language] = createTranslator(language, await LOCALES[language].server());
}

/** The server holds every language, since each answer, push and mail follows its own reader. */
export const translatorFor = (language: Language): Translate => translators[language];
