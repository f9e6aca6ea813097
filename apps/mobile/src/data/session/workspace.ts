import type { Company } from "@shiftpoints/contract";
import { createDrain } from "@shiftpoints/pending-actions";
import { addDays, dateAt, daysBetween, PERIODS, weekStartOf } from "@shiftpoints/rules";
import * as z from "zod";
import { createStore } from "zustand/vanilla";

import type { Ports } from "../../device/ports";
import { createAnswers } from "../answers/answers";
import { ownDaysOf, trackWeeks, weeksOf } from "../answers/knownWeeks";
import { createRefresher } from "../answers/refresher";
import { weekAddressOf, weekResource } from "../answers/week";
import { createAnswerCache } from "../cache/answerCache";
import { createKeptValue } from "../cache/keptValue";
import { storageKeys } from "../cache/storageKeys";
import { isRefusal, Unreachable } from "../http/apiError";
import type { Send } from "../http/http";
import type { ServerClock } from "../http/serverClock";
import { createCompleter } from "../queue/completeTask";
import { sendCompletion } from "../queue/sendCompletion";
import type { Account } from "./account";

type WorkspaceParts = {
  ports: Ports;
  clock: ServerClock;
  account: Account;
  company: Company;
  checkAccount: () => Promise<unknown>;
  onAccessRefused: (code: string) => void;
};

/** One user in one company: her cache, and the queue's way out. It starts no timers of its own. */
export function openWorkspace(parts: WorkspaceParts) {
  const { ports, clock, account, company, checkAccount, onAccessRefused } = parts;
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

  /** What she can least do without offline is dropped last. */
  function rankOf(key: string) {
    const week = weekAddressOf(key);
    if (!week) return 2;
    if (week.memberId) return 0;
    const daysAway = Math.abs(daysBetween(week.start, weekStartOf(today())));
    if (daysAway === 0) return 4;
    if (queue.list().some((action) => weekStartOf(action.date) === week.start)) return 3;
    return daysAway === 7 ? 1 : 0;
  }

  const cache = createAnswerCache({
    ...ports,
    prefix: cachePrefix,
    now: clock.now,
    rankOf,
    isOpen,
  });
  const answers = createAnswers(send, cache);
  const known = trackWeeks(answers, cache);
  const ownWeeks = () => weeksOf(known.weeks.getState());
  const ownDays = () => ownDaysOf(known.weeks.getState());
  const chosenPeriod = createKeptValue(cache, "period", z.enum(PERIODS), "week");

  const refresher = createRefresher({
    answers,
    queue,
    today,
    checkAccount,
    ownDays,
    drain: createDrain({
      queue,
      isOpen,
      now: clock.now,
      send: (action) => sendCompletion({ send, answers, queue, ownWeeks }, action),
      alone: (work) => ports.exclusive(storageKeys.queue(account.userId), work),
    }),
  });

  const restoreWeeks = (dates: string[]) =>
    Promise.all(dates.map((date) => answers.restore(weekResource(date))));

  return {
    account,
    zone,
    today,
    now: clock.now,
    /** The time as the screens last drew it; see `keepInSync`. */
    shownTime: createStore(clock.now),
    send,
    cache,
    cachePrefix,
    answers,
    ...known,
    ...refresher,
    chosenPeriod,
    complete: createCompleter({ ...account, ownDays, now: clock.now, newId: ports.newId, zone }),
    checkAccount,
    isOpen,

    /** Reads what the first screen needs and no more, so a full cache starts as fast as an empty. */
    async load() {
      await Promise.all([known.marks.load(), chosenPeriod.load()]);
      await restoreWeeks([today(), ...queue.list().map((action) => action.date)]);
    },

    /** Reads the other weeks that can hold a completion which Performance or Profile lacks. */
    restoreRecentWeeks: () => restoreWeeks([-14, -7, 7].map((days) => addDays(today(), days))),

    close() {
      isClosed = true;
    },
  };
}

export type Workspace = ReturnType<typeof openWorkspace>;
