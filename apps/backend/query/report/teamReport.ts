import type { CompanyId, ReportFigures, TeamReport } from "@shiftpoints/contract";
import {
  compareText,
  completionRate,
  type DateRange,
  type DayTally,
  datedBucketUnitOf,
  datedSeries,
  deadlineOf,
  earlierOf,
  earliestOpenDate,
  type Present,
  sumBy,
} from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { byName, markNamesakes } from "../../lib/nameKey";
import { readReportSums } from "./reportQuery";

type Counts = Omit<DayTally, "date"> & { open: number; excused: number };

function figuresOf(rows: readonly Counts[]): ReportFigures {
  const sum = (field: keyof Counts) => sumBy(rows, (row) => row[field]);
  return {
    completed: sum("completed"),
    missed: sum("tasks") - sum("completed") - sum("open"),
    open: sum("open"),
    excused: sum("excused"),
    taskPoints: sum("taskPoints"),
    bonusPoints: sum("bonusPoints"),
    completionRate: completionRate(sum("completed"), sum("tasks")),
  };
}

/** A range's figures, from the tallies behind each member's Performance. Planned days do not count. */
export async function readTeamReport(
  db: Queryable,
  companyId: CompanyId,
  range: DateRange,
  present: Present,
): Promise<TeamReport> {
  const counted = { from: range.from, to: earlierOf(range.to, present.today) };
  const sums = await readReportSums(db, {
    companyId,
    ...counted,
    dayOpenFrom: earliestOpenDate(false, present),
    nightOpenFrom: earliestOpenDate(true, present),
  });

  const listed = sums.members.filter(
    (member) => member.active || member.tasks + member.excused > 0,
  );
  const members = markNamesakes(listed).map((member) => {
    const { userId, displayName, email, photoUrl, sharesName, active } = member;
    return { userId, displayName, email, photoUrl, sharesName, active, ...figuresOf([member]) };
  });
  const byType = sums.types.map(({ tasks, ...type }) => ({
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
    series: datedSeries(sums.days, counted, bucketUnit),
    byType: byType.sort((a, b) => b.counted - a.counted || compareText(a.name, b.name)),
    mostMissed: sums.mostMissed,
    mostFlagged: sums.mostFlagged,
    changedAt: sums.changedAt && Date.parse(sums.changedAt) >= endedAt ? sums.changedAt : null,
  };
}
