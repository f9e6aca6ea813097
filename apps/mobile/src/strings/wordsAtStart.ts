import * as english from "@shiftpoints/i18n/english";

/** Until the reader's language is known. A phone's bundle holds every language anyway. */
export const wordsAtStart: object = english;
