import type { StoredPrefs } from "@shiftpoints/infra/schema";

export const DEFAULT_PREFS: StoredPrefs = {
  morning: true,
  midShift: true,
  endShift: true,
  completion: true,
  newTask: true,
  weeklySummary: true,
  morningTime: "07:00",
};
