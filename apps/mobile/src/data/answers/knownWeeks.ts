import type { Day, TaskId, UserId, Week } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import * as z from "zod";
import { createStore } from "zustand/vanilla";

import type { AnswerCache } from "../cache/answerCache";
import { createKeptValue } from "../cache/keptValue";
import type { Answers } from "./answers";
import {
  daysOf,
  newestDays,
  revisionOfWeek,
  tasksOf,
  type WeekAddress,
  weekAddressOf,
  weekResource,
} from "./week";
import { changesBetween } from "./weekChanges";

export type KnownWeek = WeekAddress & Week;

const marksSchema = z.record(z.string(), z.enum(["new", "changed"]));
const MOST_MARKS = 1000;

/** Every week in memory, by key, and which of her tasks are new or changed since she opened them. */
export function trackWeeks(answers: Answers, cache: AnswerCache) {
  const weeks = createStore<Record<string, KnownWeek>>(() => ({}));
  const marks = createKeptValue(cache, "marks", marksSchema, {});

  function mark(before: Week, after: Week) {
    const { added, changed } = changesBetween(tasksOf(before), tasksOf(after));
    if (added.length + changed.length === 0) return;
    const next = { ...marks.store.getState() };
    for (const task of added) next[task.id] = "new";
    for (const task of changed) next[task.id] ??= "changed";
    marks.set(Object.fromEntries(Object.entries(next).slice(-MOST_MARKS)));
  }

  answers.client.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    const key = String(event.query.queryKey[0]);
    const address = weekAddressOf(key);
    const week = address && answers.peek(weekResource(address.start, address.memberId))?.data;
    const before = weeks.getState()[key];
    if (!week || (week.days === before?.days && week.earlierDays === before.earlierDays)) return;
    weeks.setState({ [key]: { ...address, ...week } });
    if (before && !address.memberId) mark(before, week);
  });

  function markOpened(taskId: TaskId) {
    const { [taskId]: opened, ...others } = marks.store.getState();
    if (opened) marks.set(others);
  }

  return { weeks, marks, markOpened };
}

type KnownWeeks = Record<string, KnownWeek>;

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
