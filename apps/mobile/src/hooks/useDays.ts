import type { Day, UserId } from "@shiftpoints/contract";
import type { ShownDay } from "@shiftpoints/pending-actions";
import { type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { useCallback, useMemo } from "react";

import { currentDaysOf, type KnownWeeks, ownDaysOf } from "../data/weeks/knownWeeks";
import { watchDays } from "../data/weeks/shownDays";
import { weekResource } from "../data/weeks/week";
import { useNextDeadline, useToday, useWorkspace } from "./SessionContext";
import { useFollowed } from "./useFollowed";
import { useOwnStatus } from "./useOwn";
import { useBrowsed } from "./useResource";
import { useScreenStore } from "./useScreenStore";

/** Draws the caller again only when one of the picked days says something else. */
function useShownDays(pick: (weeks: KnownWeeks) => readonly Day[], memberId?: UserId): ShownDay[] {
  const workspace = useWorkspace();
  const deadline = useNextDeadline();
  // biome-ignore lint/correctness/useExhaustiveDependencies: statuses change at a deadline
  const days = useMemo(
    () => watchDays(workspace, pick, memberId),
    [workspace, pick, memberId, deadline],
  );
  return useScreenStore(days);
}

/** Keeps the week that holds `date` up to date, in whichever home it has. */
function useWeekStatus(date: LocalDate, memberId?: UserId) {
  const { withPull, pullWeek } = useWorkspace();
  const start = weekStartOf(date);
  const resource = useMemo(() => weekResource(start, memberId), [start, memberId]);
  const hers = useOwnStatus(memberId ? undefined : resource);
  // A member works on another phone, so a copy of her week is never known to be fresh.
  const members = useBrowsed(resource, { enabled: Boolean(memberId), refetchOnMount: "always" });
  useFollowed(memberId && resource);
  const { fetchedAt, error } = memberId ? members : hers;
  const pull = () => withPull(() => pullWeek({ start, memberId }));
  return { key: resource.key, fetchedAt, error, pull };
}

/** The week that holds `date`: the user's own, or for a manager a member's. */
export function useWeek(date: LocalDate, memberId?: UserId) {
  const status = useWeekStatus(date, memberId);
  const { key } = status;
  const days = useShownDays(
    useCallback((weeks) => weeks[key]?.days ?? [], [key]),
    memberId,
  );
  const earlierDays = useShownDays(
    useCallback((weeks) => weeks[key]?.earlierDays ?? [], [key]),
    memberId,
  );
  const data = status.fetchedAt === undefined ? undefined : days;
  return { live: { ...status, data }, days, earlierDays };
}

/** One day of such a week. */
export function useDay(date: LocalDate, memberId?: UserId) {
  const status = useWeekStatus(date, memberId);
  const { key } = status;
  const [day] = useShownDays(
    useCallback(
      (weeks) => weeks[key]?.days.filter((each) => each.date === date) ?? [],
      [key, date],
    ),
    memberId,
  );
  // Storage may have had room for the week, but not for this day.
  return { day, live: { ...status, data: day, fetchedAt: day && status.fetchedAt } };
}

/** The days in which to look for due work, whatever its date: the user's own, or a member's. */
export function useCurrentDays(memberId?: UserId): ShownDay[] {
  const today = useToday();
  return useShownDays(
    useCallback((weeks) => currentDaysOf(weeks, today, memberId), [today, memberId]),
    memberId,
  );
}

/** All of the user's own days that the phone has in memory, oldest first. */
export const useOwnDays = () => useShownDays(ownDaysOf);
