import { phraseOfFault } from "@shiftpoints/contract";
import { formatsFor, type Language, type Phrase, phrase, say } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";

/** A value named `day` is a date, which is spelled out for the reader. */
function withDaySpelled(language: Language, said: Phrase): Phrase {
  if (!said.values?.day) return said;
  const day = formatsFor({ language }).spokenDate(String(said.values.day));
  return { ...said, values: { ...said.values, day } };
}

/** Whole sentences, one after another. All but the last come without their full stop. */
export const sayIn = (language: Language, phrases: Phrase[]): string =>
  phrases.map((each) => say(translatorFor(language), withDaySpelled(language, each))).join(". ");

/** What a schema found wrong. Where the contract names no fault, Zod's English is passed on. */
export const phraseOfIssue = (message: string): Phrase =>
  phraseOfFault(message) ?? phrase("validation.other", { detail: message });
