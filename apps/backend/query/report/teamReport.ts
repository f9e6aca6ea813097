import type { ReportFigures, ReportTotal, TeamReport } from "@shiftpoints/contract";
import {
  compareText,
  completionRate,
  countInTime,
  countPlannedTonight,
  type DateRange,
  datedBucketUnitOf,
  datedSeries,
  deadlineOf,
  earlierOf,
  isOnTrack,
  overseesPerson,
  type Present,
  sumBy,
  taskState,
} from "@shiftpoints/rules";
import { groupBy } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import type { ScopedArea } from "../../lib/area";
import { byName, markNamesakes } from "../../lib/nameKey";
import { byGroup, groupLines, hasGroupLines } from "../groupLines";
import { TITLES_SHOWN } from "./reportOutline";
import type { Owner, Person, Sums, UndoneTask } from "./reportParts";
import { readReportSums } from "./reportSums";

type Counts = Sums & Record<"open" | "inTime" | "excused" | "sentBack", number>;

/** Every line of a report is the sum of some of these, which is why the lines add up. */
type Entry = Owner & Partial<Counts>;

function figuresOf(entries: readonly Entry[]): ReportFigures {
  const sum = (field: keyof Counts) => sumBy(entries, (entry) => entry[field] ?? 0);
  return {
    completed: sum("completed"),
    missed: sum("tasks") - sum("completed") - sum("open"),
    open: sum("open"),
    excused: sum("excused"),
    sentBack: sum("sentBack"),
    taskPoints: sum("taskPoints"),
    bonusPoints: sum("bonusPoints"),
    completionRate: completionRate(sum("completed"), sum("tasks")),
    onTrack: isOnTrack({ completed: sum("completed"), counted: sum("tasks") }, sum("inTime")),
  };
}

function totalOf(entries: readonly Entry[]): ReportTotal {
  const { completed, missed, open, excused } = figuresOf(entries.filter(({ userId }) => !userId));
  const hasShared = completed + missed + open + excused > 0;
  return {
    ...figuresOf(entries),
    shared: hasShared ? { completed, missed, open, excused } : undefined,
  };
}

/** What to add to sums that hold these tasks: tonight's planned ones come out, and the others are open. */
function pendingCounts(pending: readonly UndoneTask[], present: Present) {
  const planned = countPlannedTonight(pending, present);
  return { tasks: -planned, open: pending.length - planned, inTime: countInTime(pending, present) };
}

function pendingEntries(pending: readonly UndoneTask[], present: Present): Entry[] {
  const byOwner = groupBy(pending, ({ userId, groupId }): string => `${userId} ${groupId}`);
  return Object.values(byOwner).map((tasks) => {
    const { userId = null, groupId = null } = tasks[0] ?? {};
    return { userId, groupId, ...pendingCounts(tasks, present) };
  });
}

const hasWork = ({ completed, missed, open, excused, sentBack, taskPoints }: ReportFigures) =>
  completed + missed + open + excused + sentBack + taskPoints > 0;

/** The area's present people, and anyone else with some of its work. Of those, a lead learns the name. */
function memberLines(people: Person[], entries: Entry[], { scope }: ScopedArea) {
  const byPerson = groupBy(entries, ({ userId }): string => userId ?? "nobody");
  const lines = people.flatMap(({ groupIds, isOfArea, ...person }) => {
    const figures = figuresOf(byPerson[person.userId] ?? []);
    if (!(isOfArea && person.active) && !hasWork(figures)) return [];
    const known = overseesPerson(scope, { groupIds })
      ? person
      : { ...person, email: null, photoUrl: null };
    return { ...known, outsider: isOfArea ? undefined : (true as const), ...figures };
  });
  return markNamesakes(lines).sort(byName);
}

function countedSums<Key extends "typeId" | "date", Row extends { tasks: number }>(
  rows: readonly (Row & Record<Key, string>)[],
  key: Key,
  pending: readonly UndoneTask[],
  present: Present,
) {
  const byKey = groupBy(pending, (task): string => task[key]);
  return rows.map((row) => {
    const { tasks, open } = pendingCounts(byKey[row[key]] ?? [], present);
    return { ...row, tasks: row.tasks + tasks, open };
  });
}

/** What is undone and not pending is missed. Equal counts keep the order that they came in. */
function mostMissed(undone: TeamReport["mostMissed"], pending: readonly UndoneTask[]) {
  const counts = new Map(undone.map(({ title, count }) => [title, count]));
  for (const { title } of pending) counts.set(title, (counts.get(title) ?? 0) - 1);
  return Array.from(counts, ([title, count]) => ({ title, count }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, TITLES_SHOWN);
}

/** A range's figures, counted as each member's Performance counts them. Planned tasks do not count. */
export async function readTeamReport(
  db: Queryable,
  area: ScopedArea,
  { from, to }: DateRange,
  present: Present,
): Promise<TeamReport> {
  const counted = { from, to: earlierOf(to, present.today) };
  const sums = await readReportSums(db, { area, ...counted, today: present.today });

  const pending = sums.recentUndone.filter((task) => taskState(task, present) !== "missed");
  const open = pending.filter((task) => taskState(task, present) === "open");
  const entries: Entry[] = [
    ...sums.sums,
    ...sums.excused,
    ...sums.sentBack,
    ...pendingEntries(pending, present),
  ];
  const entriesOf = byGroup(entries);
  const types = countedSums(sums.types, "typeId", pending, present).filter(
    ({ tasks }) => tasks > 0,
  );
  const byType = types.map(({ tasks, ...type }) => ({
    ...type,
    counted: tasks,
    missed: tasks - type.completed - type.open,
  }));
  const bucketUnit = datedBucketUnitOf(counted);
  const endedAt = deadlineOf({ dueThrough: to, overnight: false }, present.zone);

  return {
    from,
    to,
    total: totalOf(entries),
    groups: hasGroupLines(area) ? groupLines(sums.groups, (id) => totalOf(entriesOf(id))) : [],
    members: memberLines(sums.members, entries, area),
    bucketUnit,
    series: datedSeries(countedSums(sums.days, "date", pending, present), counted, bucketUnit),
    openDates: [...new Set(open.map((task) => task.date))].sort(),
    byType: byType.sort((a, b) => b.counted - a.counted || compareText(a.name, b.name)),
    mostMissed: mostMissed(sums.undone, pending),
    mostFlagged: sums.mostFlagged,
    changedAt: sums.changedAt && Date.parse(sums.changedAt) >= endedAt ? sums.changedAt : null,
  };
}
