import { type Company, groupIdSchema, type Me, NO_GROUP } from "@shiftpoints/contract";
import { resumeAfterRemoval } from "@shiftpoints/pending-actions";
import { addDays, dateAt, PERIODS } from "@shiftpoints/rules";
import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";

import type { Ports } from "../../device/ports";
import { createKeptValue } from "../cache/keptValue";
import { storageKeys } from "../cache/storageKeys";
import { isRefusal, Unreachable } from "../http/apiError";
import type { Send } from "../http/http";
import type { ServerClock } from "../http/serverClock";
import { trackLists } from "../own/lists";
import { datesWithUnsentWork } from "../own/offlineStore";
import { listsResource } from "../own/resources";
import { trackCompletedHere } from "../queue/completedHere";
import { drainsInCompany } from "../queue/drains";
import { createTaps } from "../queue/taps";
import { ownDaysOf } from "../weeks/knownWeeks";
import { weekResource } from "../weeks/week";
import type { Account } from "./account";
import { openCopies } from "./copies";
import { createRefresher } from "./refresher";

const groupChoiceSchema = z.nullable(z.union([z.literal(NO_GROUP), groupIdSchema]));

type WorkspaceParts = {
  ports: Ports;
  clock: ServerClock;
  account: Account;
  company: Company;
  /** Hears what each sync says about the user, her role and her company. */
  onAccount: (me: Me) => Promise<unknown>;
  onAccessRefused: (code: string) => void;
};

/** One user in one company: her cache, and the queue's way out. It starts no timers of its own. */
export function openWorkspace(parts: WorkspaceParts) {
  const { ports, clock, account, company, onAccount, onAccessRefused } = parts;
  const { queue } = account;
  const zone = company.timeZone;
  const cachePrefix = storageKeys.cache(account.userId, company.id);
  const today = () => dateAt(clock.now(), zone);
  let isClosed = false;
  const isOpen = () => !isClosed && account.isOpen();

  const send: Send = async (request) => {
    if (!isOpen()) throw new Unreachable("noConnection");
    try {
      return await account.send(request);
    } catch (error) {
      // A late refusal from a company that she has left says nothing about her present one.
      if (isOpen() && isRefusal(error, 403)) onAccessRefused(error.code);
      throw error;
    }
  };

  const copies = openCopies({
    ports,
    cachePrefix,
    send,
    queue,
    now: clock.now,
    zone,
    isOpen,
    onAccount,
  });
  const { cache, own, sync, completions } = copies;
  const ownDays = () => ownDaysOf(copies.weeks.getState());
  const { lists, stop: stopTrackingLists } = trackLists({ ...copies, account });
  const chosenPeriod = createKeptValue(cache, "period", z.enum(PERIODS), "week");
  const chosenGroup = createKeptValue(cache, "chosenGroup", groupChoiceSchema, null);
  const hidesFirstSteps = createKeptValue(cache, "hidesFirstSteps", z.boolean(), false);
  const seenProblemEndings = createKeptValue(cache, "seenProblemEndings", z.array(z.string()), []);
  const completedHere = trackCompletedHere(cache);

  // A task that she completes from its row is never opened, but she has seen it.
  const stopWatchingTaps = account.actions.subscribe((actions, before) => {
    const taps = actions.filter(({ id }) => !before.some((held) => held.id === id));
    copies.markOpened(...taps.flatMap((tap) => tap.taskId ?? []));
    completedHere.add(taps);
  });

  const drains = drainsInCompany(company.id, {
    ...account,
    send,
    completions,
    browsed: copies.browsed,
    isOpen,
    now: clock.now,
    exclusive: ports.exclusive,
  });
  const refresher = createRefresher({ ...copies, ...drains, queue, today });

  const restoreWeeks = (dates: string[]) =>
    Promise.all(dates.map((date) => own.restore(weekResource(date))));

  /** Work that was queued before the company changed its zone tells its times in the new one. */
  const rezoneQueue = () =>
    Promise.allSettled(
      queue
        .list()
        .filter(({ timeZone }) => timeZone !== zone)
        .map(({ id }) => queue.update(id, { timeZone: zone })),
    );

  return {
    account,
    zone,
    today,
    now: clock.now,
    /** The time as the screens last drew it; see `keepInSync`. */
    shownTime: createStore(clock.now),
    send,
    cachePrefix,
    ...copies,
    ...refresher,
    lists,
    sendPhotos: drains.sendPhotos,
    isSendingPhoto: drains.isSendingPhoto,
    chosenPeriod,
    chosenGroup,
    hidesFirstSteps,
    seenProblemEndings,
    completedHere,
    ...createTaps({ ...account, companyId: company.id, ownDays, lists, now: clock.now, zone }),
    collectPushesWith: sync.collectPushesWith,
    isOpen,

    /** Reads what the first screen needs and no more, so a full cache starts as fast as an empty. */
    async load() {
      await Promise.all([
        copies.loadMarks(),
        own.restore(listsResource),
        // The queue outlives the cache, as when a session expires.
        completedHere.load().then(() => completedHere.add(queue.list())),
        chosenPeriod.load(),
        chosenGroup.load(),
        hidesFirstSteps.load(),
        seenProblemEndings.load(),
        rezoneQueue(),
        resumeAfterRemoval(queue, company.id),
      ]);
      await restoreWeeks([today(), ...datesWithUnsentWork(queue)]);
    },

    /** Reads the other weeks that can hold a completion which Performance or Profile lacks. */
    restoreRecentWeeks: () => restoreWeeks([-14, -7, 7].map((days) => addDays(today(), days))),

    close() {
      isClosed = true;
      stopWatchingTaps();
      stopTrackingLists();
    },
  };
}

export type Workspace = ReturnType<typeof openWorkspace>;
