import type { ReportFigures, TeamReport } from "@shiftpoints/contract";
import type { DateRange } from "@shiftpoints/rules";

import { dotted, figure, percent } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";

export type ReportMember = TeamReport["members"][number];

/** A file's name may have 255 bytes, and a letter takes up to four. */
const MOST_OF_NAME_IN_FILE = 40;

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
  dotted(
    personName(member),
    member.active ? member.outsider && t("groups.outsider") : t("reports.hasLeft"),
  );

/** "team-North-2027-01-04-to-2027-01-10", so that two groups' files are not mixed up. */
export function fileNameOf(kind: string, { from, to }: DateRange, groupName = ""): string {
  const words = groupName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const group = [...words.join("-")].slice(0, MOST_OF_NAME_IN_FILE).join("");
  return [kind, group, from, "to", to].filter(Boolean).join("-");
}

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
