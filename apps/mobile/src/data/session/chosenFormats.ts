import { CLOCKS, type Clock } from "@shiftpoints/i18n";
import { createStore } from "zustand/vanilla";

import type { Ports } from "../../device/ports";
import { showFormats } from "../../strings/i18n";
import { storageKeys } from "../cache/storageKeys";

export const CLOCK_CHOICES = ["phone", ...CLOCKS] as const;
type ClockChoice = Clock | "phone";

/** Dates, times and numbers follow the phone, but for a clock that has been chosen on it. */
export function createChosenFormats({ storage, phoneFormats }: Ports) {
  const clockChoice = createStore<ClockChoice>(() => "phone");

  function show(choice: ClockChoice) {
    const phone = phoneFormats();
    clockChoice.setState(choice);
    showFormats(choice === "phone" ? phone : { ...phone, clock: choice });
  }

  return {
    clockChoice,

    async load() {
      const stored = await storage.getItem(storageKeys.clockChoice).catch(() => null);
      show(CLOCK_CHOICES.find((choice) => choice === stored) ?? "phone");
    },

    /** For when the phone's settings may have changed. */
    followPhone: () => show(clockChoice.getState()),

    /** On a full phone the choice still holds until the app is closed. */
    async chooseClock(choice: ClockChoice) {
      show(choice);
      await storage.setItem(storageKeys.clockChoice, choice).catch(() => undefined);
    },
  };
}
