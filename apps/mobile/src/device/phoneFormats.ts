import { usualClockOf } from "@shiftpoints/i18n";
import { getCalendars, getLocales } from "expo-localization";

import type { Ports } from "./ports";

/** Intl throws at anything else. */
const REGION = /^([a-z]{2}|\d{3})$/i;

export const phoneFormats: Ports["phoneFormats"] = () => {
  // A browser may list a bare "es" before "es-MX".
  const { languageTag, regionCode: region } =
    getLocales().find((locale) => REGION.test(locale.regionCode ?? "")) ?? {};
  const [{ uses24hourClock }] = getCalendars();
  // Browsers do not tell of the clock's setting.
  if (uses24hourClock === null) return { region, clock: usualClockOf(languageTag) };
  return { region, clock: uses24hourClock ? "h23" : "h12" };
};
