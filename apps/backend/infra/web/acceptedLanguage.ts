import {
  DEFAULT_LANGUAGE,
  habitsOf,
  LANGUAGES,
  type Language,
  pickLanguage,
} from "@shiftpoints/i18n";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

/** Our best match for a request's Accept-Language, whatever the region: es-MX gets Spanish. */
export const acceptedLanguage = (context: Context) =>
  accepts(context, {
    header: "Accept-Language",
    supports: LANGUAGES,
    default: DEFAULT_LANGUAGE,
    match(accepted) {
      const bestFirst = accepted.filter(({ q }) => q > 0).sort((a, b) => b.q - a.q);
      return pickLanguage(bestFirst.map(({ type }) => type));
    },
  }) as Language;

/** The region and the clock of its first tag. */
export const acceptedHabits = (context: Context) =>
  habitsOf(context.req.header("accept-language")?.split(/[,;\s]/, 1)[0] ?? "");
