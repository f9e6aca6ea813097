/** Only a web page declares its language. */
export function declareLanguage(_language: string) {}
