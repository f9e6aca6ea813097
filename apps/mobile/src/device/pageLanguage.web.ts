/** Screen readers choose their voice by this, and browsers whether to offer a translation. */
export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
