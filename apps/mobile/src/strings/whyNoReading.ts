import { isAmbiguousReading, LIMITS, readingField, typedReading } from "@shiftpoints/contract";

import { t } from "./i18n";

/** What is wrong with a typed reading, or with an end of a range. Undefined for a blank too. */
export function whyNoReading(text: string): string | undefined {
  const typed = text.trim();
  if (isAmbiguousReading(typed)) {
    const thousands = typed.replace(/[.,，．]/, "");
    return t("answers.ambiguous", { thousands, decimals: `${typed}0` });
  }
  const value = typedReading(typed);
  if (value === null || readingField.safeParse(value).success) return undefined;
  return Number.isNaN(value) ? t("answers.notANumber") : t("validation.reading", LIMITS.reading);
}
