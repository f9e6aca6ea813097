import type { Day, UserId, Week } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Browsed } from "../browse/browsed";
import type { OwnStore } from "../own/store";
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

/** Every week in memory, by key: her own and members'. It only follows their two homes. */
export function trackWeeks(own: OwnStore, browsed: Browsed): WeeksStore {
  const weeks = createStore<KnownWeeks>(() => ({}));

  function follow(key: string) {
    const address = weekAddressOf(key);
    if (!address) return;
    const resource = weekResource(address.start, address.memberId);
    const week = (address.memberId ? browsed.peek(resource) : own.peek(resource))?.data;
    const { [key]: before, ...others } = weeks.getState();
    if (week?.days === before?.days && week?.earlierDays === before?.earlierDays) return;
    if (week) weeks.setState({ [key]: { ...address, ...week } });
    else weeks.setState(others, true);
  }

  own.state.subscribe(({ copies }, before) => {
    for (const key of Object.keys(copies)) if (copies[key] !== before.copies[key]) follow(key);
  });
  browsed.client.getQueryCache().subscribe(({ type, query }) => {
    if (type === "updated" || type === "removed") follow(String(query.queryKey[0]));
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
