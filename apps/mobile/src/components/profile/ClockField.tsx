import { useStore } from "zustand";

import { session } from "../../data/session/appSession";
import { CLOCK_CHOICES } from "../../data/session/chosenFormats";
import { useT } from "../../strings/useT";
import { ChoiceChips } from "../common/form/ChoiceChips";

export function ClockField() {
  const t = useT();
  const { clockChoice, chooseClock } = session.formats;
  return (
    <ChoiceChips
      label={t("profile.clock.label")}
      choices={CLOCK_CHOICES.map((value) => ({ value, label: t(`profile.clock.${value}`) }))}
      value={useStore(clockChoice)}
      onChange={chooseClock}
    />
  );
}
