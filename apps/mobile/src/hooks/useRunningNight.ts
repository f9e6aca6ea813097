import type { ShownDay } from "@shiftpoints/pending-actions";
import { presentAt, runningNight } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { shortDate } from "../strings/format";
import { useT } from "../strings/useT";
import { useNextDeadline, useWorkspace } from "./SessionContext";

/** The overnight shift that is being worked, if one is, and what the figures of today do not say of it. */
export function useRunningNight(days: readonly ShownDay[]) {
  const t = useT();
  const { now, shownTime, zone } = useWorkspace();
  // These two draw the screen again at a deadline, and when a night shift begins or ends.
  useNextDeadline();
  useStore(shownTime, (shown) => runningNight(days, presentAt(shown, zone))?.date);

  const present = presentAt(now(), zone);
  const night = runningNight(days, present);
  const day = days.find(({ date }) => date === night?.date);
  // After midnight the day that the calendar marks, and on Monday the whole week, is another.
  const isPastMidnight = day && day.date < present.today;

  return {
    present,
    night,
    progress:
      isPastMidnight && day.counted > 0
        ? t("week.night.progress", {
            date: shortDate(day.date, present.today),
            completed: day.completed,
            counted: day.counted,
          })
        : undefined,
  };
}
