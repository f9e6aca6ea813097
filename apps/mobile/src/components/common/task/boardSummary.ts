import { type Board, NO_GROUP, type Task } from "@shiftpoints/contract";
import { countPeopleWithLateWork, type Present, sumBy } from "@shiftpoints/rules";

import type { Oversight } from "../../../data/browse/oversight";
import type { ChosenGroup } from "../../../hooks/useChosenGroup";
import { dotted } from "../../../strings/format";
import { t } from "../../../strings/i18n";

export const tasksToSettle = (board: Board): Task[] => [
  ...board.flagged,
  ...board.leftWithAway,
  ...board.missed,
];

/** Without her own work, while somebody else could check that. */
export const tasksToCheck = (board: Board): Task[] =>
  board.toCheck.filter(({ id }) => !board.leftToOthers.includes(id));

const countInRepair = (board: Board) =>
  board.problems.filter(({ isInRepair }) => isInRepair).length;

/** What any manager could settle, beside problems and checks. */
const countUnsettled = (board: Board, tasks = tasksToSettle(board)): number =>
  tasks.length +
  board.uncovered.length +
  board.overfull.length +
  board.outgrown.length +
  board.departures.length +
  sumBy(board.lists, (list) => list.leftUndone);

const countNeeds = (board: Board, { mayChange }: Oversight): number =>
  countUnsettled(board, tasksToSettle(board).filter(mayChange)) +
  tasksToCheck(board).length +
  (board.openProblems - countInRepair(board));

export const isIdle = (board: Board): boolean =>
  countUnsettled(board) + board.toCheck.length + board.openProblems + board.notes.length === 0 &&
  !board.formerMembersWork?.tasks &&
  board.outsiders.length + board.lists.length === 0 &&
  board.members.every((one) => !one.shift && !one.away && one.tasks + one.openFromBefore === 0);

/** "4 things need you · 2 people are behind" */
export function summarizeBoard(
  board: Board,
  asOf: Present,
  reader: Oversight,
  { choice, name }: ChosenGroup,
): string {
  const needs = countNeeds(board, reader);
  const { leftUndone, ...members } = countPeopleWithLateWork(board.members, asOf);
  const behind = members.behind + board.outsiders.filter(({ late }) => late > 0).length;
  const lateOnLists = sumBy(board.lists, (list) => list.late);
  if (needs + behind + leftUndone + lateOnLists > 0) {
    return dotted(
      needs > 0 && t("board.needYou", { count: needs }),
      behind > 0 && t("board.behind", { count: behind }),
      leftUndone > 0 && t("board.leftUndone", { count: leftUndone }),
      lateOnLists > 0 && t("sharedLists.late", { count: lateOnLists }),
    );
  }
  const inRepair = countInRepair(board);
  const fromBefore = sumBy(board.members, (member) => member.openFromBefore);
  if (inRepair + fromBefore > 0) {
    return dotted(
      inRepair > 0 && t("board.inRepair", { count: inRepair }),
      fromBefore > 0 && t("board.openFromBefore", { count: fromBefore }),
    );
  }
  if (choice === NO_GROUP) return t("groups.ungroupedClear");
  if (name) return t("groups.clear", { name });
  return t(board.date === asOf.today ? "board.allClear" : "board.dayIsClear");
}
