import type { ReportFigures, TeamReport } from "@shiftpoints/contract";

import { dotted, figure, percent } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";

export type ReportMember = TeamReport["members"][number];

/** The table's columns, on a wide screen and on paper. */
export const COLUMNS = [
  "completed",
  "missed",
  "open",
  "excused",
  "taskPoints",
  "bonusPoints",
  "totalPoints",
  "completionRate",
] as const;

export function cellOf(figures: ReportFigures, column: (typeof COLUMNS)[number]): string {
  if (column === "totalPoints") return figure(figures.taskPoints + figures.bonusPoints);
  return column === "completionRate" ? percent(figures[column]) : figure(figures[column]);
}

export const nameOf = (member: ReportMember): string =>
  dotted(personName(member), !member.active && t("reports.hasLeft"));

/** It has no column, since most companies check no work. */
export const describeSentBack = ({ sentBack }: Pick<ReportFigures, "sentBack">) =>
  sentBack > 0 && t("reports.sentBack", { count: sentBack });

/** "12 done · 1 missed · 2 excused" */
export const describeTasks = ({
  completed,
  missed,
  open,
  excused,
  sentBack,
}: ReportFigures): string =>
  dotted(
    t("reports.done", { count: completed }),
    t("performance.types.missed", { count: missed }),
    open > 0 && t("performance.types.open", { count: open }),
    excused > 0 && t("reports.excused", { count: excused }),
    describeSentBack({ sentBack }),
  );

export const describePoints = ({ taskPoints, bonusPoints }: ReportFigures): string =>
  dotted(
    t("common.points", { count: taskPoints + bonusPoints }),
    bonusPoints > 0 && t("week.withBonus", { count: bonusPoints }),
  );
