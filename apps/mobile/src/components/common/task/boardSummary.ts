import type { Board, Task } from "@shiftpoints/contract";
import { countPeopleWithLateWork, type Present, sumBy } from "@shiftpoints/rules";

import { dotted } from "../../../strings/format";
import { t } from "../../../strings/i18n";

export const tasksToSettle = (board: Board): Task[] => [
  ...board.flagged,
  ...board.leftWithAway,
  ...board.missed,
];

const countNeeds = (board: Board): number =>
  tasksToSettle(board).length +
  board.uncovered.length +
  board.overfull.length +
  board.departures.length;

export const isIdle = (board: Board): boolean =>
  countNeeds(board) + board.notes.length === 0 &&
  !board.formerMembersWork?.tasks &&
  board.members.every((one) => !one.shift && !one.away && one.tasks + one.openFromBefore === 0);

/** "4 things need you · 2 people are behind" */
export function summarizeBoard(board: Board, asOf: Present): string {
  const needs = countNeeds(board);
  const { behind, leftUndone } = countPeopleWithLateWork(board.members, asOf);
  if (needs + behind + leftUndone > 0) {
    return dotted(
      needs > 0 && t("board.needYou", { count: needs }),
      behind > 0 && t("board.behind", { count: behind }),
      leftUndone > 0 && t("board.leftUndone", { count: leftUndone }),
    );
  }
  const fromBefore = sumBy(board.members, (member) => member.openFromBefore);
  if (fromBefore > 0) return t("board.openFromBefore", { count: fromBefore });
  return t(board.date === asOf.today ? "board.allClear" : "board.dayIsClear");
}
