import type { UserId } from "@shiftpoints/contract";
import { addDays, datesOfWeek, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { uniqBy } from "es-toolkit/array";
import { useEffect, useRef } from "react";

import { useToday } from "../../hooks/SessionContext";
import { useCurrentDays, useWeek } from "../../hooks/useDays";
import { useNeighbourWeeks } from "../../hooks/useNeighbourWeeks";
import { dateOrElse } from "../common/base/routes";
import { useListRows } from "./useListRows";
import { useStillToDo } from "./useStillToDo";

/**
 * Drops the choice of a week once the calendar has reached it. Week then follows the calendar
 * again, and is not left behind on the Monday after.
 */
function useReturnToThisWeek(chosen: string | undefined, thisWeek: LocalDate, drop: () => void) {
  const thisWeekBefore = useRef(thisWeek);
  useEffect(() => {
    if (chosen && chosen >= thisWeekBefore.current && chosen <= thisWeek) drop();
    thisWeekBefore.current = thisWeek;
  });
}

export type WeekChoice = {
  memberId?: UserId;
  /** From the address. Without it the screen follows this week. */
  start?: string;
  onChoose: (start: LocalDate | undefined) => void;
};

export function useWeekScreen({ memberId, start: chosen, onChoose }: WeekChoice) {
  const today = useToday();
  const thisWeek = weekStartOf(today);
  const start = weekStartOf(dateOrElse(chosen, today));
  const { live, days } = useWeek(start, memberId);
  const currentDays = useCurrentDays(memberId);
  useNeighbourWeeks(start, memberId);
  useReturnToThisWeek(chosen, thisWeek, () => onChoose(undefined));

  const isThisWeek = start === thisWeek;
  const ownListRows = useListRows(live.error);
  const listRows = isThisWeek && !memberId ? ownListRows : [];
  // Last Sunday's night, or a task reopened from an earlier week, is to be done now too.
  const toDo = useStillToDo(isThisWeek ? currentDays : [], listRows.length > 0);

  return {
    today,
    start,
    isThisWeek,
    live,
    days,
    /** Those that storage had no room for, until the server answers. */
    missingDates: datesOfWeek(start).filter((date) => !days.some((day) => day.date === date)),
    toDo,
    // A task that has gone from her day to a list is in both, until both have been fetched.
    rows: uniqBy([...toDo.tasks, ...listRows], ({ id }) => id),
    step(weeks: -1 | 1) {
      const next = addDays(start, 7 * weeks);
      onChoose(next === thisWeek ? undefined : next);
    },
  };
}
