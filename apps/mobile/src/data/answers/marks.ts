import type { Present } from "@shiftpoints/rules";
import * as z from "zod";

import type { AnswerCache } from "../cache/answerCache";
import { createKeptValue } from "../cache/keptValue";
import type { WeeksStore } from "./knownWeeks";
import { type Change, changesBetween } from "./weekChanges";

const marksSchema = z.record(z.string(), z.enum(["new", "changed"]));
const MOST_MARKS = 1000;

/** A change marks its task, by id. One that leaves no task to mark marks its day, by date. */
export function markedBy(change: Change): string {
  if (change.kind === "shift") return change.date;
  const isGone = ["left", "removed", "excused"].includes(change.kind);
  return isGone ? change.task.date : change.task.id;
}

/** Which of the user's tasks and days are new or changed since she last opened them. */
export function trackMarks(weeks: WeeksStore, cache: AnswerCache, present: () => Present) {
  const marks = createKeptValue(cache, "marks", marksSchema, {});

  function mark(changes: Change[]) {
    if (changes.length === 0) return;
    const next = { ...marks.store.getState() };
    for (const change of changes) {
      next[markedBy(change)] ??= change.kind === "added" ? "new" : "changed";
    }
    marks.set(Object.fromEntries(Object.entries(next).slice(-MOST_MARKS)));
  }

  weeks.subscribe((now, before) => {
    for (const [key, week] of Object.entries(now)) {
      const was = before[key];
      if (was && was !== week && !week.memberId) mark(changesBetween([was], [week], present()));
    }
  });

  function markOpened(taskIdOrDate: string) {
    const { [taskIdOrDate]: opened, ...others } = marks.store.getState();
    if (opened) marks.set(others);
  }

  return { marks, markOpened };
}
