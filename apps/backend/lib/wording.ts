import { phraseOfFault } from "@shiftpoints/contract";
import {
  type Formats,
  formatsFor,
  type Habits,
  type Language,
  type Phrase,
  phrase,
  say,
} from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";

/** The values that hold a date or a time, by name, and how each is written for the reader. */
const FORMAT_OF = { day: "spokenDate", begins: "time", ends: "time" } as const;

function formatted(said: Phrase, formats: Formats): Phrase {
  const values = { ...said.values };
  for (const [name, format] of Object.entries(FORMAT_OF)) {
    if (values[name]) values[name] = formats[format](String(values[name]));
  }
  return { ...said, values };
}

/** Whole sentences, one after another. All but the last come without their full stop. */
export function sayIn(language: Language, phrases: Phrase[], habits?: Habits): string {
  const formats = formatsFor({ language, ...habits });
  return phrases.map((each) => say(translatorFor(language), formatted(each, formats))).join(". ");
}

/** What a schema found wrong. Where the contract names no fault, Zod's English is passed on. */
export const phraseOfIssue = (message: string): Phrase =>
  phraseOfFault(message) ?? phrase("validation.other", { detail: message });
