import type { LocalDate } from "@shiftpoints/rules";
import { useEffect, useRef } from "react";

/**
 * Drops the choice of a week once the calendar has reached it. Week then follows the calendar
 * again, and is not left behind on the Monday after.
 */
export function useReturnToThisWeek(
  chosen: string | undefined,
  thisWeek: LocalDate,
  drop: () => void,
) {
  const thisWeekBefore = useRef(thisWeek);
  useEffect(() => {
    if (chosen && chosen >= thisWeekBefore.current && chosen <= thisWeek) drop();
    thisWeekBefore.current = thisWeek;
  });
}
