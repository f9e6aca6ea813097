import type { SharedTasks, Week } from "@shiftpoints/contract";
import type { Queue } from "@shiftpoints/pending-actions";
import { addDays, datesOfWeek, daysBetween, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import { createStore } from "zustand/vanilla";

import type { AnswerCache, Entry } from "../cache/answerCache";
import type { Copy } from "../http/copy";
import { daysOf, weekAddressOf, weekResource } from "../weeks/week";
import { cutListsToFit, cutToFit } from "./daysToStore";
import { listsResource } from "./resources";

type Calendar = { today: () => LocalDate; queue: Queue };

export const datesWithUnsentWork = (queue: Queue) =>
  queue.list().flatMap(({ taskId, date }) => (taskId ? date : []));

/** The Mondays of the weeks that must work offline: this, last, next, and any with unsent work. */
export function nearWeekStarts({ today, queue }: Calendar): LocalDate[] {
  const around = [0, -7, 7].map((days) => addDays(today(), days));
  return [...new Set([...around, ...datesWithUnsentWork(queue)].map(weekStartOf))];
}

const RANK = {
  browsed: 0,
  neighbouringWeek: 1,
  oneOfAKind: 2,
  lists: 3,
  unsentWork: 4,
  thisWeek: 5,
};

/** What the user can least do without offline has the highest rank, and is dropped last. */
export function rankInCache(key: string, { today, queue }: Calendar): number {
  if (key === listsResource.key) return RANK.lists;
  const week = weekAddressOf(key);
  // A key of several parts names a date, a range or a member, and browsing adds those without end.
  if (!week || week.memberId) return key.includes(".") ? RANK.browsed : RANK.oneOfAKind;
  const daysAway = Math.abs(daysBetween(week.start, weekStartOf(today())));
  if (daysAway === 0) return RANK.thisWeek;
  if (datesWithUnsentWork(queue).map(weekStartOf).includes(week.start)) return RANK.unsentWork;
  return daysAway === 7 ? RANK.neighbouringWeek : RANK.browsed;
}

type StoreParts = Calendar & {
  cache: AnswerCache;
  held: (key: string) => Copy<unknown> | undefined;
  heldWeek: (start: LocalDate) => Copy<Week> | undefined;
  heldLists: () => Copy<SharedTasks> | undefined;
};

/** A part of an answer must never be taken for the whole by a 304 or a sync. */
const partOf = <Data>(whole: Copy<Data>, data: Data) => ({
  ...whole,
  data,
  etag: null,
  mustFetch: true,
});

/** Writes her own copies to storage, and knows which days found no room there. */
export function createOfflineStore({ cache, held, heldWeek, heldLists, ...calendar }: StoreParts) {
  /** By the key of their week, or of her lists. */
  const unstoredDates = createStore<Record<string, LocalDate[]>>(() => ({}));
  const lastLeftOut = new Map<string, LocalDate[]>();

  function noteUnstored(key: string, dates: LocalDate[]) {
    if (String(dates) !== String(unstoredDates.getState()[key] ?? [])) {
      unstoredDates.setState({ [key]: dates });
    }
  }

  function noteDropped(key: string) {
    const week = weekAddressOf(key);
    if (week && !week.memberId) noteUnstored(key, datesOfWeek(week.start));
    if (key === listsResource.key && heldLists()?.data.mark) noteUnstored(key, [calendar.today()]);
  }

  /** The near weeks share their room, so saving one can change which days of another are stored. */
  function nearWeeksCutToFit() {
    const answers = nearWeekStarts(calendar).flatMap((start) => heldWeek(start) ?? []);
    const needs = {
      today: calendar.today(),
      datesWithUnsentWork: datesWithUnsentWork(calendar.queue),
    };
    const cutWeeks = cutToFit(
      answers.map((answer) => answer.data),
      needs,
    );

    return answers.map((answer, index) => {
      const data = cutWeeks[index] ?? answer.data;
      const entry = data === answer.data ? answer : partOf(answer, data);
      const leftOut = daysOf(answer.data).filter((day) => !daysOf(data).includes(day));
      return { key: weekResource(data.start).key, entry, leftOut: leftOut.map((day) => day.date) };
    });
  }

  function listsCutToFit(answer: Copy<SharedTasks>) {
    const { data, leftOut } = cutListsToFit(answer.data);
    noteUnstored(listsResource.key, leftOut);
    return leftOut.length > 0 ? partOf(answer, data) : answer;
  }

  /** The entry under `key`, and those of the near weeks that gain or lose a day by it. */
  function entriesFor(key: string): Record<string, Entry> {
    const lists = key === listsResource.key && heldLists();
    if (lists) return { [key]: listsCutToFit(lists) };

    const nearWeeks = weekAddressOf(key) ? nearWeeksCutToFit() : [];
    if (!nearWeeks.some((week) => week.key === key)) {
      const answer = held(key);
      noteUnstored(key, []);
      return answer ? { [key]: answer } : {};
    }
    const changed = nearWeeks.filter(
      (week) =>
        week.key === key || String(week.leftOut) !== String(lastLeftOut.get(week.key) ?? []),
    );
    for (const week of changed) {
      lastLeftOut.set(week.key, week.leftOut);
      noteUnstored(week.key, week.leftOut);
    }
    return Object.fromEntries(changed.map((week) => [week.key, week.entry]));
  }

  return {
    unstoredDates,
    noteDropped,

    /** Once this resolves, storage holds nothing older under the key than memory does. */
    async save(key: string) {
      try {
        await cache.writeAll(() => entriesFor(key));
      } catch (error) {
        noteDropped(key);
        throw error;
      }
    },
  };
}
