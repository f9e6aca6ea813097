import type { Day, UserId, Week } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import type { StoreApi } from "zustand/vanilla";

import { daysOf, newestDays, revisionOfWeek, type WeekAddress, weekResource } from "./week";

export type KnownWeek = WeekAddress & Week;
export type KnownWeeks = Record<string, KnownWeek>;
export type WeeksStore = StoreApi<KnownWeeks>;

export const weeksOf = (weeks: KnownWeeks, memberId?: UserId) =>
  Object.values(weeks).filter((week) => week.memberId === memberId);

/** All of the user's own days in memory, each date once, oldest first. */
export const ownDaysOf = (weeks: KnownWeeks) => newestDays(weeksOf(weeks).flatMap(daysOf));

/**
 * The days in which to look for due work, oldest first. This week's answer says which earlier days
 * have any, so an older copy of an earlier day has no say: its task may have been deleted since.
 */
export function currentDaysOf(weeks: KnownWeeks, today: LocalDate, memberId?: UserId): Day[] {
  const thisWeek = weeks[weekResource(today, memberId).key];
  return newestDays(weeksOf(weeks, memberId).flatMap(daysOf)).filter(
    (day) => !thisWeek || day.date >= thisWeek.start || day.revision >= revisionOfWeek(thisWeek),
  );
}
