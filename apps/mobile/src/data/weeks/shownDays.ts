import type { Day, UserId } from "@shiftpoints/contract";
import { layOverDays, type PendingAction, type ShownDay } from "@shiftpoints/pending-actions";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { KnownWeeks, WeeksStore } from "./knownWeeks";

type Sources = {
  weeks: WeeksStore;
  account: { actions: StoreApi<readonly PendingAction[]> };
  now: () => number;
  zone: string;
};

/** Any change raises the revision of every day, and that alone changes nothing on a screen. */
function reuse(was: ShownDay | undefined, day: ShownDay): ShownDay {
  if (!was || day.revision < was.revision) return day;
  const shared = replaceEqualDeep(was, { ...day, revision: was.revision });
  return shared === was ? was : { ...shared, revision: day.revision };
}

/**
 * Some days as a screen shows them: with the waiting actions laid over, and statuses as of now.
 * The list, each day and each task stay the same objects until they say something else.
 */
export function watchDays(
  sources: Sources,
  pick: (weeks: KnownWeeks) => readonly Day[],
  memberId?: UserId,
) {
  const { weeks, account, now, zone } = sources;
  let madeFrom: unknown[] = [];
  let shown: ShownDay[] = [];

  return {
    subscribe(listener: () => void) {
      const stops = [weeks.subscribe(listener), account.actions.subscribe(listener)];
      return () => {
        for (const stop of stops) stop();
      };
    },

    getState() {
      const [known, actions] = [weeks.getState(), account.actions.getState()];
      if (shallow(madeFrom, [known, actions])) return shown;
      madeFrom = [known, actions];

      const before = new Map(shown.map((day) => [day.date, day]));
      // Her tick on a shared list would join whichever day has its date.
      const days = layOverDays(pick(known), memberId ? [] : actions, now(), zone).map((day) =>
        reuse(before.get(day.date), day),
      );
      if (!shallow(shown, days)) shown = days;
      return shown;
    },
  };
}
