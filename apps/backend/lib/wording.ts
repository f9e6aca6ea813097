import { phraseOfFault } from "@shiftpoints/contract";
import {
  type Formats,
  formatsFor,
  type Habits,
  isolated,
  type Language,
  type Phrase,
  phrase,
  say,
} from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { mapValues } from "es-toolkit/object";

/** The values that hold a date or a time, by name, and how each is written for the reader. */
const FORMAT_OF = { day: "spokenDate", begins: "time", ends: "time" } as const;

const templates = new Map<string, string>();

/**
 * A sentence with its placeholders still open. One import can have 18,000 errors, and i18next would
 * hold the server up for a second over them. `field` and `column` name further texts of ours.
 */
function templateOf(language: Language, { code, values = {} }: Phrase): string {
  const { field = "", column = "" } = values;
  const id = `${language} ${code} ${field} ${column}`;
  let template = templates.get(id);
  if (!template) {
    const open = mapValues(values, (_, name) => `{{${name}}}`);
    template = say(translatorFor(language), { code, values: { ...open, field, column } });
    templates.set(id, template);
  }
  return template;
}

function sentence(language: Language, said: Phrase, formats: Formats): string {
  const values = { ...said.values };
  if (said.cause) values.cause = sentence(language, said.cause, formats);
  for (const [name, format] of Object.entries(FORMAT_OF)) {
    if (values[name]) values[name] = formats[format](String(values[name]));
  }
  const template = templateOf(language, { code: said.code, values });
  return template.replace(/{{(\w+)}}/g, (_, name) => isolated(String(values[name])));
}

/** Whole sentences, one after another. All but the last come without their full stop. */
export function sayIn(language: Language, phrases: Phrase[], habits?: Habits): string {
  const formats = formatsFor({ language, ...habits });
  return phrases.map((each) => sentence(language, each, formats)).join(". ");
}

/** What a schema found wrong. Where the contract names no fault, Zod's English is passed on. */
export const phraseOfIssue = (message: string): Phrase =>
  phraseOfFault(message) ?? phrase("validation.other", { detail: message });
