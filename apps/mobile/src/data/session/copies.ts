import type { Me, UserId, Week } from "@shiftpoints/contract";
import type { Queue } from "@shiftpoints/pending-actions";
import { type LocalDate, presentAt } from "@shiftpoints/rules";

import type { Ports } from "../../device/ports";
import { createBrowsed } from "../browse/browsed";
import { photoQuery } from "../browse/photo";
import { createAnswerCache } from "../cache/answerCache";
import type { Send } from "../http/http";
import { trackOwnCompletions } from "../own/completions";
import { pullLists } from "../own/lists";
import { createOfflineStore, rankInCache } from "../own/offlineStore";
import { listsResource, profileResource } from "../own/resources";
import { createOwnStore, type OwnStore } from "../own/store";
import { createSync } from "../own/sync";
import { withUpdates } from "../own/updates";
import { weeksOf } from "../weeks/knownWeeks";
import { trackMarks } from "../weeks/marks";
import { type WeekAddress, weekResource } from "../weeks/week";
import { createWeekPull } from "../weeks/weekPull";
import { trackWeeks } from "./trackWeeks";

type CopiesParts = {
  ports: Pick<Ports, "storage" | "exclusive" | "afterPaint">;
  cachePrefix: string;
  send: Send;
  queue: Queue;
  now: () => number;
  zone: string;
  isOpen: () => boolean;
  onAccount: (me: Me) => Promise<unknown>;
};

/** Wires together the phone's copies of the server's answers, in memory and in storage. */
export function openCopies(parts: CopiesParts) {
  const { ports, cachePrefix, send, queue, now, zone, isOpen, onAccount } = parts;
  const present = () => presentAt(now(), zone);
  const calendar = { queue, today: () => present().today };

  const cache = createAnswerCache({
    ...ports,
    prefix: cachePrefix,
    now,
    isOpen,
    rankOf: (key) => rankInCache(key, calendar),
    onDropped: (key): void => offline.noteDropped(key),
  });
  const offline = createOfflineStore({
    ...calendar,
    cache,
    held: (key) => store.state.getState().copies[key],
    heldWeek: (start) => store.peek(weekResource(start)),
    heldLists: () => store.peek(listsResource),
  });
  const store: OwnStore = createOwnStore(cache, offline.save);
  const sync = createSync({ store, send, now, onAccount });
  const own = withUpdates(store, { sync, send, now, zone });
  const browsed = createBrowsed({ send, cache, now, afterPaint: ports.afterPaint });

  /** A week in whichever home it has: her own in the store, a member's in the query cache. */
  function weekAt(date: LocalDate, memberId?: UserId) {
    const resource = weekResource(date, memberId);
    const home = memberId ? browsed : own;
    return {
      restore: () => home.restore(resource),
      ensure: () => home.ensure(resource),
      pull: () => home.pull(resource),
      amend: (change: (week: Week) => Week, madeAt: number) =>
        memberId ? browsed.amend(resource, change) : own.amend(resource, change, madeAt),
    };
  }

  const weeks = trackWeeks(own, browsed);
  const ownWeeks = () => weeksOf(weeks.getState());
  const { untoldChanges, markTold, ...marking } = trackMarks(weeks, cache, present);
  const pull = ({ start, memberId }: WeekAddress) => weekAt(start, memberId).pull();

  return {
    cache,
    own,
    browsed,
    sync,
    weeks,
    weekAt,
    ownWeeks,
    ...marking,
    unstoredDates: offline.unstoredDates,
    completions: trackOwnCompletions({ own, sync, queue, ownWeeks }),
    pullWeek: createWeekPull({
      weeks,
      untoldChanges,
      markTold,
      present,
      send,
      pull,
      pullLists: () => pullLists({ own, sync }),
    }),

    /** Takes in what another tab has stored under `key`. */
    reread: (key: string) => Promise.all([own.reread(key), browsed.reread(key)]),

    /** Has the user's photo in storage, whether or not Profile was ever opened. */
    keepPhoto() {
      const photoUrl = own.peek(profileResource)?.data.user.photoUrl ?? null;
      return browsed.client.query(photoQuery({ cache, send, now }, photoUrl));
    },
  };
}

export type Copies = ReturnType<typeof openCopies>;
