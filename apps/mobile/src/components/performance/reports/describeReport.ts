import type { ReportFigures, TeamReport } from "@shiftpoints/contract";
import { completionRate, type DateRange } from "@shiftpoints/rules";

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

/** The shared lists' line has no points: those are with the people who earned them. */
export type LineFigures = ReportFigures & { isOfLists?: true };

/** What the people's lines lack of the total. */
export function sharedLine({ total: { shared } }: TeamReport): LineFigures | undefined {
  if (!shared) return undefined;
  const { completed, missed, open } = shared;
  return {
    ...shared,
    sentBack: 0,
    taskPoints: 0,
    bonusPoints: 0,
    completionRate: completionRate(completed, completed + missed + open),
    onTrack: false,
    isOfLists: true,
  };
}

/** What stands over the people's lines, which begin with the shared lists' if there is one. */
export const peopleHeading = ({ total }: TeamReport): string =>
  t(total.shared ? "reports.listsAndPeople" : "reports.people");

export function cellOf(figures: LineFigures, column: (typeof COLUMNS)[number]): string {
  if (figures.isOfLists && column.endsWith("Points")) return "";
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
const describeSentBack = ({ sentBack }: Pick<ReportFigures, "sentBack">) =>
  sentBack > 0 && t("reports.sentBack", { count: sentBack });

/** Says why someone has points beside "0 done". */
const describeOnlyShared = ({ completed, taskPoints }: ReportFigures) =>
  completed === 0 && taskPoints > 0 && t("sharedLists.allPoints");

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

export function describePoints(figures: LineFigures): string {
  const { taskPoints, bonusPoints, isOfLists } = figures;
  if (isOfLists) return t("sharedLists.pointsElsewhere");
  return dotted(
    t("common.points", { count: taskPoints + bonusPoints }),
    bonusPoints > 0 && t("week.withBonus", { count: bonusPoints }),
    describeOnlyShared(figures),
  );
}

/** What the table's columns do not say of a line. */
export const describeRest = (figures: LineFigures): string =>
  figures.isOfLists
    ? describePoints(figures)
    : dotted(describeSentBack(figures), describeOnlyShared(figures));
