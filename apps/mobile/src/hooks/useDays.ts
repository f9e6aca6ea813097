import type { Day, UserId } from "@shiftpoints/contract";
import { layOverDays, type ShownDay } from "@shiftpoints/pending-actions";
import { type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useMemo } from "react";
import { useStore } from "zustand";

import { currentDaysOf, ownDaysOf } from "../data/answers/knownWeeks";
import { weekResource } from "../data/answers/week";
import { useNextDeadline, useToday, useWorkspace } from "./SessionContext";
import { useResource } from "./useResource";

const NO_DAYS: Day[] = [];

/** Days as they are shown: unsent completions laid over them, statuses as of now. */
function useShownDays(days: readonly Day[]): ShownDay[] {
  const { account, now, zone } = useWorkspace();
  const actions = useStore(account.actions);
  const deadline = useNextDeadline();
  // biome-ignore lint/correctness/useExhaustiveDependencies: statuses change at a deadline
  return useMemo(
    () => layOverDays(days, actions, now(), zone),
    [days, actions, now, zone, deadline],
  );
}

/** The week that holds `date`: the user's own, or for a manager a member's. */
export function useWeek(date: LocalDate, memberId?: UserId) {
  // A member works on another phone, so a copy of her week is never known to be fresh.
  const week = useResource(weekResource(date, memberId), memberId ? "always" : true);
  const { withPull, pullWeek } = useWorkspace();
  const live = {
    ...week,
    pull: () => withPull(() => pullWeek({ start: weekStartOf(date), memberId })),
  };
  const days = useShownDays(live.data?.days ?? NO_DAYS);
  return { live, days, earlierDays: useShownDays(live.data?.earlierDays ?? NO_DAYS) };
}

/** One day of such a week. */
export function useDay(date: LocalDate, memberId?: UserId) {
  const { live, days } = useWeek(date, memberId);
  const day = days.find((each) => each.date === date);
  // Storage may have had room for the week, but not for this day.
  return { day, live: day ? live : { ...live, data: undefined, fetchedAt: undefined } };
}

/** The days in which to look for due work, whatever its date: the user's own, or a member's. */
export function useCurrentDays(memberId?: UserId): ShownDay[] {
  const weeks = useStore(useWorkspace().weeks);
  const today = useToday();
  return useShownDays(
    useMemo(() => currentDaysOf(weeks, today, memberId), [weeks, today, memberId]),
  );
}

/** All of the user's own days that the phone has in memory, oldest first. */
export function useOwnDays(): ShownDay[] {
  const weeks = useStore(useWorkspace().weeks);
  return useShownDays(useMemo(() => ownDaysOf(weeks), [weeks]));
}
