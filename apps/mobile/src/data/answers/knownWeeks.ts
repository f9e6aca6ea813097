import type { Week } from "@shiftpoints/contract";
import * as z from "zod";
import { createStore } from "zustand/vanilla";

import type { AnswerCache } from "../cache/answerCache";
import { createKeptValue } from "../cache/keptValue";
import type { Answers } from "./answers";
import { tasksOf, type WeekAddress, weekAddressOf, weekResource } from "./week";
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
    if (!week || week.days === before?.days) return;
    weeks.setState({ [key]: { ...address, ...week } });
    if (before && !address.memberId) mark(before, week);
  });

  function markOpened(taskId: string) {
    const { [taskId]: opened, ...others } = marks.store.getState();
    if (opened) marks.set(others);
  }

  return { weeks, marks, markOpened };
}

export const ownDaysOf = (weeks: Record<string, KnownWeek>) =>
  Object.values(weeks).flatMap((week) => (week.memberId ? [] : week.days));
