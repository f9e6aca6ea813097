import { FORMER_MEMBER, type Profile, phraseOfFault } from "@shiftpoints/contract";
import { type Phrase, say } from "@shiftpoints/i18n";
import { BADGE_IDS } from "@shiftpoints/rules";

import { t } from "./i18n";

// What the contract and the server give as a code, in the language that is shown now.

/** A field's error. One that is no fault of the contract's has its words already. */
export function describeFault(message: string | undefined): string | undefined {
  const fault = message && phraseOfFault(message);
  return fault ? say(t, fault) : message;
}

/** Null if the app has no words for one of them, as for a newer server's. */
export function describePhrases(phrases: Phrase[] = []): string | null {
  // A missing text reads as its own key.
  const isKnown = (phrase: Phrase) => !say(t, phrase).startsWith(phrase.code);
  if (phrases.length === 0 || !phrases.every(isKnown)) return null;
  return phrases.map((phrase) => say(t, phrase)).join(". ");
}

/** A name from the server, which may be what stands for a deleted account's. */
export const shownName = (name: string): string =>
  name === FORMER_MEMBER ? t("departed.name") : name;

type Badge = Profile["badges"][number];

/** A badge of a newer server keeps that server's words. */
export function describeBadge(badge: Badge): Badge {
  const id = BADGE_IDS.find((known) => known === badge.id);
  if (!id) return badge;
  return {
    ...badge,
    name: t(`badge.${id}.name`),
    description: t(`badge.${id}.description`),
    rule: t(`badge.${id}.rule`),
  };
}
