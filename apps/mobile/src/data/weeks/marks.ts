import type { Week } from "@shiftpoints/contract";
import { addDays, type Present } from "@shiftpoints/rules";
import * as z from "zod/mini";

import type { AnswerCache } from "../cache/answerCache";
import { createKeptValue } from "../cache/keptValue";
import type { WeeksStore } from "./knownWeeks";
import { netChanges } from "./netChanges";
import { tasksOf } from "./week";
import { type Change, changeSchema, changesBetween, isGone, subjectOf } from "./weekChanges";

const marksSchema = z.record(z.string(), z.enum(["new", "changed"]));
const MOST_MARKS = 1000;
const NEWS_FOR_DAYS = 7;

/** A change marks its task, by id. One that leaves no task to mark marks its day, by date. */
function markedBy(change: Change): string {
  if (change.kind === "shift") return change.date;
  return isGone(change) ? change.task.date : change.task.id;
}

/**
 * What the user has not seen of her own weeks, kept over a restart. A mark stays until she opens
 * its task or day. The change behind it is untold until then, or until a pull has named it.
 */
export function trackMarks(weeks: WeeksStore, cache: AnswerCache, present: () => Present) {
  const marks = createKeptValue(cache, "marks", marksSchema, {});
  // A key of two parts ranks lowest in the cache, so this never takes the room of a week.
  const untold = createKeptValue(cache, "marks.untold", z.array(changeSchema), []);
  const isMarked = (taskIdOrDate: string) => taskIdOrDate in marks.store.getState();

  function mark(changes: Change[]) {
    if (changes.length === 0) return;
    const next = { ...marks.store.getState() };
    for (const change of changes) {
      next[markedBy(change)] ??= change.kind === "added" ? "new" : "changed";
    }
    marks.set(Object.fromEntries(Object.entries(next).slice(-MOST_MARKS)));
    untold.set([...untold.store.getState(), ...changes].slice(-MOST_MARKS));
  }

  function isStillNews(change: Change) {
    const { today } = present();
    if (!isMarked(markedBy(change))) return false;
    if (change.kind === "shift") return change.date >= today;
    return change.task.dueThrough >= addDays(today, -NEWS_FOR_DAYS);
  }

  const untoldChanges = () => netChanges(untold.store.getState()).filter(isStillNews);

  function keepUntold(kept: Change[]) {
    const subjects = new Set(kept.map(subjectOf));
    const held = untold.store.getState();
    const left = held.filter((change) => subjects.has(subjectOf(change)));
    if (left.length < held.length) untold.set(left);
  }

  function markOpened(...taskIdsOrDates: string[]) {
    if (!taskIdsOrDates.some(isMarked)) return;
    const others = { ...marks.store.getState() };
    for (const opened of taskIdsOrDates) delete others[opened];
    marks.set(others);
    keepUntold(untoldChanges());
  }

  function compare(was: Week, week: Week) {
    mark(changesBetween([was], [week], present()));
    // She has seen what she has completed, on whichever phone.
    markOpened(...tasksOf(week).flatMap((task) => (task.completedAt ? task.id : [])));
  }

  weeks.subscribe((now, before) => {
    for (const [key, week] of Object.entries(now)) {
      const was = before[key];
      if (was && was !== week && !week.memberId) compare(was, week);
    }
  });

  return {
    marks,
    markOpened,
    loadMarks: () => Promise.all([marks.load(), untold.load()]),
    untoldChanges,
    markTold: () => keepUntold([]),
  };
}
