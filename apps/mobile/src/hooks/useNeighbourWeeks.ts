import type { UserId } from "@shiftpoints/contract";
import { addDays, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useEffect } from "react";

import { afterPaint } from "../device/afterPaint";
import { useWorkspace } from "./SessionContext";

/** Loads the weeks on either side of the one shown, so that an arrow never waits. */
export function useNeighbourWeeks(date: LocalDate, memberId?: UserId) {
  const { weekAt } = useWorkspace();
  const start = weekStartOf(date);
  useEffect(() => {
    const load = (days: number) => weekAt(addDays(start, days), memberId).ensure();
    // A week that fails here says so when it is opened.
    afterPaint().then(() => Promise.allSettled([load(-7), load(7)]));
  }, [weekAt, start, memberId]);
}
