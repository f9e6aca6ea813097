import * as locales from "./locales";

export type Language = keyof typeof locales;

export const LOCALES = { ...locales };
export const LANGUAGES = Object.keys(LOCALES) as [Language, ...Language[]];
export const DEFAULT_LANGUAGE: Language = "en";

export const isLanguage = (code: unknown): code is Language =>
  LANGUAGES.some((language) => language === code);

/** The first that we have of a reader's languages, given as tags such as "es-MX". */
export const pickLanguage = (tags: readonly string[]): Language =>
  tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find(isLanguage) ?? DEFAULT_LANGUAGE;
