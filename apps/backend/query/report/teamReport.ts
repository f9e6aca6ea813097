import type { CompanyId, ReportFigures, TeamReport } from "@shiftpoints/contract";
import {
  compareText,
  completionRate,
  countInTime,
  countPlannedTonight,
  type DateRange,
  type DayTally,
  datedBucketUnitOf,
  datedSeries,
  deadlineOf,
  earlierOf,
  isOnTrack,
  type Present,
  sumBy,
  taskState,
} from "@shiftpoints/rules";
import { groupBy } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import { byName, markNamesakes } from "../../lib/nameKey";
import { TITLES_SHOWN, type UndoneTask } from "./reportQuery";
import { readReportSums } from "./reportSums";

type Counts = Omit<DayTally, "date"> & Record<"open" | "inTime" | "excused" | "sentBack", number>;

function figuresOf(rows: readonly Counts[]): ReportFigures {
  const sum = (field: keyof Counts) => sumBy(rows, (row) => row[field]);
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

/** Takes tonight's planned tasks out of some sums, and says how many of the others are open. */
function countedSums<Key extends "userId" | "typeId" | "date", Row extends { tasks: number }>(
  rows: readonly (Row & Record<Key, string>)[],
  key: Key,
  pending: readonly UndoneTask[],
  present: Present,
) {
  const byKey = groupBy(pending, (task): string => task[key]);
  return rows.map((row) => {
    const own = byKey[row[key]] ?? [];
    const planned = countPlannedTonight(own, present);
    const inTime = countInTime(own, present);
    return { ...row, tasks: row.tasks - planned, open: own.length - planned, inTime };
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

/** A range's figures, from the tallies behind each member's Performance. Planned tasks do not count. */
export async function readTeamReport(
  db: Queryable,
  companyId: CompanyId,
  range: DateRange,
  present: Present,
): Promise<TeamReport> {
  const counted = { from: range.from, to: earlierOf(range.to, present.today) };
  const sums = await readReportSums(db, { companyId, ...counted, today: present.today });

  const pending = sums.recentUndone.filter((task) => taskState(task, present) !== "missed");
  const open = pending.filter((task) => taskState(task, present) === "open");
  const sentBack = new Map(sums.sentBack.map(({ userId, count }) => [userId, count]));
  const listed = countedSums(sums.members, "userId", pending, present)
    .map((member) => ({ ...member, sentBack: sentBack.get(member.userId) ?? 0 }))
    .filter(
      (member) =>
        member.active || member.tasks + member.taskPoints + member.excused + member.sentBack > 0,
    );
  const members = markNamesakes(listed).map((member) => {
    const { userId, displayName, email, photoUrl, sharesName, active } = member;
    return { userId, displayName, email, photoUrl, sharesName, active, ...figuresOf([member]) };
  });
  const types = countedSums(sums.types, "typeId", pending, present).filter(
    ({ tasks }) => tasks > 0,
  );
  const byType = types.map(({ tasks, inTime: _, ...type }) => ({
    ...type,
    counted: tasks,
    missed: tasks - type.completed - type.open,
  }));
  const bucketUnit = datedBucketUnitOf(counted);
  const endedAt = deadlineOf({ dueThrough: range.to, overnight: false }, present.zone);

  return {
    ...range,
    total: figuresOf(listed),
    members: members.sort(byName),
    bucketUnit,
    series: datedSeries(countedSums(sums.days, "date", pending, present), counted, bucketUnit),
    openDates: [...new Set(open.map((task) => task.date))].sort(),
    byType: byType.sort((a, b) => b.counted - a.counted || compareText(a.name, b.name)),
    mostMissed: mostMissed(sums.undone, pending),
    mostFlagged: sums.mostFlagged,
    changedAt: sums.changedAt && Date.parse(sums.changedAt) >= endedAt ? sums.changedAt : null,
  };
}
