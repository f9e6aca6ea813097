import type { UserId } from "@shiftpoints/contract";
import { addDays, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useEffect } from "react";

import { useWorkspace } from "./SessionContext";
import { useAfterPaint } from "./useAfterPaint";

/** Loads the weeks on either side of the one shown, so that an arrow never waits. */
export function useNeighbourWeeks(date: LocalDate, memberId?: UserId) {
  const { weekAt } = useWorkspace();
  const start = useAfterPaint(weekStartOf(date));
  useEffect(() => {
    if (!start) return;
    for (const days of [-7, 7]) {
      // A week that fails here says so when it is opened.
      weekAt(addDays(start, days), memberId)
        .ensure()
        .catch(() => undefined);
    }
  }, [weekAt, start, memberId]);
}
