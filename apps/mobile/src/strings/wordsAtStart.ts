import type { Language } from "@shiftpoints/i18n";
import * as en from "@shiftpoints/i18n/english";

/** What is there before the session starts. A phone's bundle holds every language anyway. */
export const wordsAtStart: Partial<Record<Language, object>> = { en };
