import type { UserId } from "@shiftpoints/contract";
import { addDays, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useEffect } from "react";

import { weekResource } from "../data/answers/week";
import { useWorkspace } from "./SessionContext";

/** Loads the weeks on either side of the one shown, so that an arrow never waits. */
export function useNeighbourWeeks(date: LocalDate, memberId?: UserId) {
  const { answers } = useWorkspace();
  const start = weekStartOf(date);
  useEffect(() => {
    for (const days of [-7, 7]) {
      // A week that fails here says so when it is opened.
      answers.ensure(weekResource(addDays(start, days), memberId)).catch(() => undefined);
    }
  }, [answers, start, memberId]);
}
