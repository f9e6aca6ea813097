import { createStore } from "zustand/vanilla";

import type { Browsed } from "../browse/browsed";
import type { OwnStore } from "../own/store";
import type { KnownWeeks, WeeksStore } from "../weeks/knownWeeks";
import { weekAddressOf, weekResource } from "../weeks/week";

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
