import { type FlagReason, isolated } from "@shiftpoints/contract";
import type { WeeklyShift } from "@shiftpoints/infra/schema";
import {
  addDays,
  type DateRange,
  type Figures,
  isPastDeadline,
  type LocalDate,
  patternOn,
  poolDays,
  type RotaHours,
  rotaOn,
  type ShiftHours,
  startDateOf,
  sumBy,
  wholePercent,
} from "@shiftpoints/rules";

import type { PushKind } from "../../ledger/pushQueue";
import type { PushFacts, TaskOfPush } from "./pushFacts";

type Words = { title: string; body: string };

const TITLES_SHOWN = 3;
const RUNS_SHOWN = 4;
const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

const FLAG_REASON_TEXTS: Record<FlagReason, string> = {
  no_access: "No access",
  no_supplies: "No supplies",
  broken: "Something is broken",
  did_it: "Did it but could not tick it",
  other: "Other",
  mistake: "Ticked by mistake",
};

const dayFormat = new Intl.DateTimeFormat("en-GB", {
  weekday: "short",
  day: "numeric",
  month: "short",
  timeZone: "UTC",
});

// A date, never "today": the push may be read on another day.
const dayText = (date: LocalDate) => dayFormat.format(new Date(date));
const pointsText = (points: number) => `${points} ${points === 1 ? "point" : "points"}`;
const pointsOf = (tasks: TaskOfPush[]) => pointsText(sumBy(tasks, (task) => task.points));
const quoted = (text: string | null) => text && `“${isolated(text)}”`;
const dotted = (...parts: (string | null)[]) => parts.filter(Boolean).join(" · ");

function titlesOf(tasks: TaskOfPush[]) {
  const named = tasks.slice(0, TITLES_SHOWN).map((task) => isolated(task.title));
  const more = tasks.length - named.length;
  return named.join(", ") + (more > 0 ? ` and ${more} more` : "");
}

/** One task's day and time, or the days that several lie between. */
function whenOf([first, ...others]: TaskOfPush[]) {
  if (!first) return null;
  const last = others.at(-1);
  if (!last) return `${dayText(startDateOf(first))}, ${first.start}`;
  return [...new Set([first.date, last.date])].map(dayText).join(" to ");
}

const hoursText = (shifts: ShiftHours[]) =>
  shifts.map(({ start, end }) => `${start}–${end}`).join(", ");

/** "Mon, Tue 09:00–17:00 · Sat 10:00–14:00" */
function shiftsText(shifts: WeeklyShift[]) {
  const daysByHours = new Map<string, (string | undefined)[]>();
  for (const weekday of new Set(shifts.map((shift) => shift.weekday))) {
    const hours = hoursText(shifts.filter((shift) => shift.weekday === weekday));
    daysByHours.set(hours, [...(daysByHours.get(hours) ?? []), WEEKDAYS[weekday - 1]]);
  }
  return dotted(...[...daysByHours].map(([hours, days]) => `${days.join(", ")} ${hours}`));
}

/** "Thu 7 Jan to Sat 9 Jan away · Mon 11 Jan 10:00–14:00" */
function daysText(dates: LocalDate[], rota: RotaHours) {
  const runs: (DateRange & { duty: string })[] = [];
  for (const date of dates) {
    const { shifts, away } = rotaOn(date, rota);
    const withoutShift = away ? "away" : "off";
    const duty = hoursText(shifts) || withoutShift;
    const last = runs.at(-1);
    if (last?.duty === duty && addDays(last.to, 1) === date) last.to = date;
    else runs.push({ from: date, to: date, duty });
  }
  const named = runs
    .slice(0, RUNS_SHOWN)
    .map(({ from, to, duty }) => `${[...new Set([from, to])].map(dayText).join(" to ")} ${duty}`);
  return dotted(...named, runs.length > RUNS_SHOWN ? "and more" : null);
}

function rotaText({ rotaNews, rota }: PushFacts) {
  if (!rotaNews || !rota) return null;
  if ("dates" in rotaNews) return daysText(rotaNews.dates, rota);
  const shifts = shiftsText(patternOn(rotaNews.from, rota.patterns));
  if (rotaNews.isAhead) return `From ${dayText(rotaNews.from)}: ${shifts || "no shifts"}`;
  return shifts || "You have no shifts now";
}

const newTasksText = (tasks: TaskOfPush[]) =>
  tasks.length === 1 ? "New task" : `${tasks.length} new tasks`;

function earnedBy(tasks: TaskOfPush[]) {
  const bonus = sumBy(tasks, (task) => task.bonusPoints);
  return `+${pointsOf(tasks)}${bonus > 0 ? ` and a ${bonus}-point bonus` : ""}`;
}

/** A week with an open task has no percent yet. */
function workText({ completed, counted, completionRate }: Figures, open: number): string {
  if (completionRate === null) return "no tasks";
  const done = `${completed} of ${counted} done`;
  return open > 0 ? `${done}, ${open} to go` : `${done} (${wholePercent(completionRate)}%)`;
}

const WORDS: Record<PushKind, (push: PushFacts, now: number) => Words> = {
  newTask: ({ tasks }) => ({
    title: newTasksText(tasks),
    body: dotted(titlesOf(tasks), whenOf(tasks), pointsOf(tasks)),
  }),

  reopened: ({ tasks, reason }) => ({
    title: tasks.length === 1 ? "Task reopened" : `${tasks.length} tasks reopened`,
    body: dotted(titlesOf(tasks), whenOf(tasks), quoted(reason)),
  }),

  shiftChanged: (push) => ({
    title: "Your shifts changed",
    body: dotted(rotaText(push), push.tasks.length > 0 ? newTasksText(push.tasks) : null),
  }),

  flagged({ tasks }) {
    const flag = tasks[0]?.flag;
    if (!flag) throw new Error("A push about a flag was worded without one");
    const reason = flag.isHandedOver
      ? "Did it before the hand-over"
      : FLAG_REASON_TEXTS[flag.reason];
    return {
      title: `${isolated(flag.by)} flagged a task`,
      body: dotted(titlesOf(tasks), reason, quoted(flag.note)),
    };
  },

  credited: ({ tasks }) => ({
    title: tasks.length === 1 ? "Task credited to you" : `${tasks.length} tasks credited to you`,
    body: dotted(titlesOf(tasks), earnedBy(tasks)),
  }),

  completion: ({ tasks }) => ({
    title: tasks.length === 1 ? "Task completed" : `${tasks.length} tasks completed`,
    body: dotted(titlesOf(tasks), earnedBy(tasks)),
  }),

  weeklySummary({ week, days, undone }, now) {
    if (!week) throw new Error("A weekly summary was stored without its week");
    const figures = poolDays(days, addDays(week, 6));
    const open = undone.filter((task) => !isPastDeadline(task, { now, zone: task.zone })).length;
    return {
      title: "Your week",
      body: dotted(pointsText(figures.points), workText(figures, open)),
    };
  },
};

/** A push's title and body, for whoever collects it and for a vendor. */
export const wordsOf = (push: PushFacts, now: number): Words => WORDS[push.kind](push, now);
