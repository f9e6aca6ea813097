import type { Board, Task } from "@shiftpoints/contract";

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
  board.members.every((one) => !one.shift && !one.away && one.tasks + one.openFromBefore === 0);

/** "4 things need you · 2 people are behind" */
export function summarizeBoard(board: Board): string {
  const needs = countNeeds(board);
  const behind = board.members.filter(({ late, away }) => late > 0 && !away).length;
  return dotted(
    needs > 0 ? t("board.needYou", { count: needs }) : t("board.allClear"),
    behind > 0 && t("board.behind", { count: behind }),
  );
}
