import type { Day, UserId, Week } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Answers } from "./answers";
import {
  daysOf,
  newestDays,
  revisionOfWeek,
  type WeekAddress,
  weekAddressOf,
  weekResource,
} from "./week";

export type KnownWeek = WeekAddress & Week;
export type KnownWeeks = Record<string, KnownWeek>;
export type WeeksStore = StoreApi<KnownWeeks>;

/** Every week in memory, by key. */
export function trackWeeks(answers: Answers): WeeksStore {
  const weeks = createStore<KnownWeeks>(() => ({}));

  answers.client.getQueryCache().subscribe((event) => {
    const key = String(event.query.queryKey[0]);
    const { [key]: before, ...others } = weeks.getState();
    if (event.type === "removed" && before) weeks.setState(others, true);
    if (event.type !== "updated" || event.action.type !== "success") return;

    const address = weekAddressOf(key);
    const week = address && answers.peek(weekResource(address.start, address.memberId))?.data;
    if (!week || (week.days === before?.days && week.earlierDays === before.earlierDays)) return;
    weeks.setState({ [key]: { ...address, ...week } });
  });

  return weeks;
}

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
