import type { Phrase, PhraseCode, PhraseValues } from "@shiftpoints/i18n";
import * as z from "zod/mini";

/** A schema's message. Zod takes only text, so the code and its values travel as JSON. */
export const fault = <Code extends PhraseCode>(code: Code, ...values: PhraseValues<Code>): string =>
  JSON.stringify({ code, values: values[0] });

/** Null for a message that `fault` did not make, such as one of Zod's own. */
export const phraseOfFault = (message: string): Phrase | null =>
  message.startsWith('{"code":') ? JSON.parse(message) : null;

const codeAndValues = z.object({
  code: z.string(),
  values: z.optional(z.record(z.string(), z.union([z.string(), z.number()]))),
});

export const phraseSchema = z
  .extend(codeAndValues, { cause: z.optional(codeAndValues) })
  .register(z.globalRegistry, { id: "Phrase" });
