export { LANGUAGES, type Language } from "@shiftpoints/i18n";
