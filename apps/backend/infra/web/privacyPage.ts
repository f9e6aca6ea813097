import type { Language } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";

const STORED = [
  "identity",
  "password",
  "membership",
  "work",
  "answers",
  "problems",
  "photos",
  "phones",
  "links",
  "attempts",
  "log",
] as const;

/** What the server stores about a person. No user's text is in it, so nothing is escaped. */
export function privacyPage(language: Language) {
  const t = translatorFor(language);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${t("privacy.title")}</title>
<style>body { font: 1rem/1.5 system-ui, sans-serif; max-width: 40rem; margin: auto; padding: 1rem }</style>
<main>
<h1>${t("privacy.heading")}</h1>
<p>${t("privacy.intro")}</p>

<h2>${t("privacy.storedHeading")}</h2>
<ul>
${STORED.map((what) => `<li>${t(`privacy.${what}`)}</li>`).join("\n")}
</ul>
<p>${t("privacy.onPhone")}</p>

<h2>${t("privacy.readersHeading")}</h2>
<p>${t("privacy.readers")}</p>

<h2>${t("privacy.changingHeading")}</h2>
<p>${t("privacy.changing")}</p>
<p>${t("privacy.deleting")}</p>
</main>
</html>
`;
}
