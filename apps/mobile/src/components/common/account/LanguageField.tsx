import { LANGUAGES, type Language, LOCALES } from "@shiftpoints/i18n";
import { useState } from "react";

import { session } from "../../../data/session/appSession";
import { currentLanguage } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { ChoiceChips } from "../form/ChoiceChips";

// Each under its own name, so that it can be found by someone who cannot read the screen.
const CHOICES = LANGUAGES.map((value) => ({ value, label: LOCALES[value].name }));

export function LanguageField() {
  const t = useT();
  const [hasFailed, setHasFailed] = useState(false);

  function choose(language: Language) {
    setHasFailed(false);
    session.language.choose(language).catch(() => setHasFailed(true));
  }

  return (
    <ChoiceChips
      label={t("language.label")}
      choices={CHOICES}
      value={currentLanguage()}
      onChange={choose}
      error={hasFailed ? t("language.notLoaded") : undefined}
    />
  );
}
