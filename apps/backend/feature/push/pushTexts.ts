import { FORMER_MEMBER } from "@shiftpoints/contract";
import { type Formats, formatsFor, type Habits, isolated, type Translate } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import type { WeeklyShift } from "@shiftpoints/infra/schema";
import {
  addDays,
  type DateRange,
  type Figures,
  isPastDeadline,
  type LocalDate,
  patternOn,
  poolDays,
  type Reading,
  type RotaHours,
  rotaOn,
  type ShiftHours,
  startDateOf,
  sumBy,
  wholePercent,
} from "@shiftpoints/rules";

import type { PushKind } from "../../ledger/pushQueue";
import { type ProblemOfPush, type PushFacts, type TaskOfPush, TITLES_TO_CHECK } from "./pushFacts";

type Words = { title: string; body: string };

const TITLES_SHOWN = 3;
const RUNS_SHOWN = 4;
const READINGS_SHOWN = 3;

type Reader = { t: Translate; formats: Formats };

const pointsOf = (tasks: TaskOfPush[]) => sumBy(tasks, (task) => task.points);
const quoted = (text: string | null) => text && `“${isolated(text)}”`;
const dotted = (...parts: (string | null)[]) => parts.filter(Boolean).join(" · ");

/** Dates, never "today": the push may be read on another day. */
function datesText({ t, formats }: Reader, { from, to }: DateRange): string {
  if (from === to) return formats.shortDate(from);
  return t("push.dateRange", { from: formats.shortDate(from), to: formats.shortDate(to) });
}

function titlesOf({ t }: Reader, tasks: TaskOfPush[]): string {
  const named = tasks.slice(0, TITLES_SHOWN).map((task) => isolated(task.title));
  const titles = named.join(", ");
  const more = tasks.length - named.length;
  if (more === 0) return titles;
  // Each title is isolated already.
  return t("push.titlesAndMore", { titles, more, interpolation: { escapeValue: false } });
}

/** One task's day and time, or the days that several lie between. */
function whenOf(reader: Reader, [first, ...others]: TaskOfPush[]) {
  if (!first) return null;
  const last = others.at(-1);
  if (last) return datesText(reader, { from: first.date, to: last.date });
  return `${reader.formats.shortDate(startDateOf(first))}, ${reader.formats.time(first.start)}`;
}

const hoursText = ({ time }: Formats, shifts: ShiftHours[]) =>
  shifts.map(({ start, end }) => `${time(start)}–${time(end)}`).join(", ");

/** "Mon, Tue 09:00–17:00 · Sat 10:00–14:00" */
function shiftsText({ formats }: Reader, shifts: WeeklyShift[]) {
  const daysByHours = new Map<string, string[]>();
  for (const weekday of new Set(shifts.map((shift) => shift.weekday))) {
    const hours = hoursText(
      formats,
      shifts.filter((shift) => shift.weekday === weekday),
    );
    const day = formats.shortWeekday(weekday);
    daysByHours.set(hours, [...(daysByHours.get(hours) ?? []), day]);
  }
  return dotted(...[...daysByHours].map(([hours, days]) => `${days.join(", ")} ${hours}`));
}

/** "Thu 7 Jan to Sat 9 Jan away · Mon 11 Jan 10:00–14:00" */
function daysText(reader: Reader, dates: LocalDate[], rota: RotaHours) {
  const { t } = reader;
  const runs: (DateRange & { hours: string; away: boolean })[] = [];
  for (const date of dates) {
    const { shifts, away } = rotaOn(date, rota);
    const hours = hoursText(reader.formats, shifts);
    const last = runs.at(-1);
    if (last?.hours === hours && last.away === away && addDays(last.to, 1) === date) last.to = date;
    else runs.push({ from: date, to: date, hours, away });
  }
  const named = runs.slice(0, RUNS_SHOWN).map((run) => {
    const days = datesText(reader, run);
    return run.hours ? `${days} ${run.hours}` : t(run.away ? "push.away" : "push.off", { days });
  });
  return dotted(...named, runs.length > RUNS_SHOWN ? t("push.andMore") : null);
}

function rotaText(reader: Reader, { rotaNews, rota }: PushFacts): string | null {
  const { t, formats } = reader;
  if (!rotaNews || !rota) return null;
  if ("dates" in rotaNews) return daysText(reader, rotaNews.dates, rota);
  const shifts = shiftsText(reader, patternOn(rotaNews.from, rota.patterns));
  if (!rotaNews.isAhead) return shifts || t("push.noShifts");
  const date = formats.shortDate(rotaNews.from);
  return shifts ? t("push.shiftsFrom", { date, shifts }) : t("push.noShiftsFrom", { date });
}

function earnedBy({ t }: Reader, tasks: TaskOfPush[]): string {
  const count = pointsOf(tasks);
  const bonus = sumBy(tasks, (task) => task.bonusPoints);
  return bonus > 0 ? t("push.earnedWithBonus", { count, bonus }) : t("push.earned", { count });
}

/** A week with an open task has no percent yet. */
function workText({ t }: Reader, figures: Figures, open: number): string {
  const { completed, counted, completionRate } = figures;
  if (completionRate === null) return t(figures.points > 0 ? "push.onlyShared" : "push.noTasks");
  if (open > 0) return t("push.weekSoFar", { completed, counted, open });
  return t("push.weekDone", { completed, counted, percent: wholePercent(completionRate) });
}

/** "Walk-in fridge: 55 °F" */
function readingText({ t, formats }: Reader, { step, value }: Reading) {
  const reading = [formats.exactNumber(value), step.unit].filter(Boolean).join(" ");
  return t("push.reading", { label: step.label, reading });
}

/** Where it is and what is wrong. One without words still says what it has. */
function problemText(reader: Reader, problem: ProblemOfPush) {
  const { t } = reader;
  const { kind, text, readings, photos, taskTitle } = problem;
  return dotted(
    taskTitle && isolated(taskTitle),
    kind === "broken" ? t("push.flagReason.broken") : null,
    ...readings.slice(0, READINGS_SHOWN).map((reading) => readingText(reader, reading)),
    readings.length > READINGS_SHOWN ? t("push.andMore") : null,
    quoted(text),
    photos > 0 ? t("push.photos", { count: photos }) : null,
  );
}

function problemsOf({ problems }: PushFacts): [ProblemOfPush, ...ProblemOfPush[]] {
  const [first, ...others] = problems ?? [];
  if (!first) throw new Error("A push about a problem was worded without one");
  return [first, ...others];
}

const WORDS: Record<PushKind, (reader: Reader, push: PushFacts, now: number) => Words> = {
  newTask: (reader, { tasks }) => ({
    title: reader.t("push.newTasks", { count: tasks.length }),
    body: dotted(
      titlesOf(reader, tasks),
      whenOf(reader, tasks),
      reader.t("push.points", { count: pointsOf(tasks) }),
    ),
  }),

  reopened(reader, { tasks, reason }) {
    const areSentBack = tasks.every((task) => task.isSentBack);
    return {
      title: reader.t(areSentBack ? "push.sentBack" : "push.reopened", { count: tasks.length }),
      body: dotted(titlesOf(reader, tasks), whenOf(reader, tasks), quoted(reason)),
    };
  },

  toCheck: (reader, { tasks }) => ({
    title: reader.t("push.toCheck"),
    body: dotted(
      titlesOf(reader, tasks.slice(0, TITLES_TO_CHECK)),
      tasks.length > TITLES_TO_CHECK ? reader.t("push.andMore") : null,
    ),
  }),

  shiftChanged(reader, push) {
    const count = push.tasks.length;
    return {
      title: reader.t("push.shiftsChanged"),
      body: dotted(rotaText(reader, push), count > 0 ? reader.t("push.newTasks", { count }) : null),
    };
  },

  flagged(reader, { tasks }) {
    const { t } = reader;
    const flag = tasks[0]?.flag;
    if (!flag) throw new Error("A push about a flag was worded without one");
    const reason = t(flag.isHandedOver ? "push.beforeHandOver" : `push.flagReason.${flag.reason}`);
    return {
      title: t("push.flagged", { name: flag.by }),
      body: dotted(titlesOf(reader, tasks), reason, quoted(flag.note)),
    };
  },

  problem(reader, push) {
    const { t } = reader;
    const [problem] = problemsOf(push);
    const name = problem.reporterName === FORMER_MEMBER ? t("departed.name") : problem.reporterName;
    return { title: t("push.problem", { name }), body: problemText(reader, problem) };
  },

  problemClosed(reader, push) {
    const { t } = reader;
    const problems = problemsOf(push);
    const [first] = problems;
    const count = problems.length;
    const areFixed = problems.every(({ wasRepaired }) => wasRepaired);
    return {
      title: t(areFixed ? "push.problemFixed" : "push.problemClosed", { count }),
      body: dotted(
        problemText(reader, first),
        first.closingNote && t("push.closingNote", { note: first.closingNote }),
        count > 1 ? t("push.andMore") : null,
      ),
    };
  },

  credited: (reader, { tasks }) => ({
    title: reader.t("push.credited", { count: tasks.length }),
    body: dotted(titlesOf(reader, tasks), earnedBy(reader, tasks)),
  }),

  completion: (reader, { tasks }) => ({
    title: reader.t("push.completed", { count: tasks.length }),
    body: dotted(titlesOf(reader, tasks), earnedBy(reader, tasks)),
  }),

  weeklySummary(reader, { week, days, undone }, now) {
    const { t } = reader;
    if (!week) throw new Error("A weekly summary was stored without its week");
    const figures = poolDays(days, addDays(week, 6));
    const open = undone.filter((task) => !isPastDeadline(task, { now, zone: task.zone })).length;
    return {
      title: t("push.yourWeek"),
      body: dotted(t("push.points", { count: figures.points }), workText(reader, figures, open)),
    };
  },
};

/** A push's title and body in its reader's language, for her phone and for a vendor. */
export function wordsOf(push: PushFacts, now: number, habits?: Habits): Words {
  const { kind, language } = push;
  const reader = { t: translatorFor(language), formats: formatsFor({ language, ...habits }) };
  return WORDS[kind](reader, push, now);
}
