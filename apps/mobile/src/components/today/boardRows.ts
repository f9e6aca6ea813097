import {
  type Board,
  type BoardGroup,
  type BoardMember,
  canBeCredited,
  type Departure,
  type ListedTask,
  type Problem,
  type RoutineProblem,
  type Task,
} from "@shiftpoints/contract";
import {
  compareText,
  mostBehindFirst,
  type Present,
  SHIFT_PHASES,
  type ShiftPhase,
  shiftPhasesAt,
} from "@shiftpoints/rules";
import { chunk, difference, groupBy, partition } from "es-toolkit/array";

import type { Oversight } from "../../data/browse/oversight";
import { shownName } from "../../strings/serverWords";
import { tasksToCheck } from "../common/task/boardSummary";
import { groupNeeds } from "./groupNeeds";
import {
  keyOfList,
  type ListRow,
  neediestFirst,
  type Person,
  rowsOfList,
  withSharedWork,
} from "./lists/listRows";

/** A long list of needs must not push the people off the screen. */
const SHOWN_AT_FIRST = 3;

type NeedGroup =
  | "problems"
  | "toCheck"
  | "flagged"
  | "departures"
  | "routines"
  | "leftWithAway"
  | "missedYesterday"
  | "missed";
export type Group = NeedGroup | ShiftPhase | "lists" | "notes";

export type BoardRow = { key: string } & (
  | { kind: "groupLine"; line: BoardGroup }
  | { kind: "heading"; group: Group; count: number; selectable?: Task[] }
  | { kind: "more"; group: Group; count: number; isExpanded: boolean }
  | { kind: "creditAll"; name: string; tasks: Task[] }
  | { kind: "problem"; problem: Problem }
  | { kind: "task"; task: Task }
  | { kind: "check"; task: Task }
  | { kind: "departure"; departure: Departure }
  | { kind: "routine"; problem: RoutineProblem }
  | { kind: "people"; people: Person[]; phase: ShiftPhase; columns: number }
  | { kind: "note"; task: Task }
  | { kind: "noNotes" }
  | ListRow
);

/** `paneColumns` is how many people stand side by side in their pane. With 0 there is no pane. */
type Layout = Pick<Oversight, "hasChoice" | "mayChange"> & {
  paneColumns: number;
  expanded: readonly Group[];
  /** The keys of the shared lists whose tasks are shown. */
  unfolded: readonly string[];
};

/** Names a task as it is shown. Once it has changed, it is another row. */
export const shownKey = (task: Task | ListedTask) =>
  `${task.id} ${task.updatedAt} ${"flag" in task ? task.flag?.at : "listed"}`;

const routineKey = ({ routineId, date, kind, userId }: RoutineProblem) =>
  `${routineId} ${date} ${userId ?? kind}`;

/** One row for each person who says that she did several tasks. */
function creditAllRows(board: Board, { today }: Present, { mayChange }: Layout): BoardRow[] {
  const creditable = board.flagged.filter(
    (task) => task.flag && canBeCredited(task, task.flag, today) && mayChange(task),
  );
  const people = [...board.members, ...(board.formerMembers ?? [])];
  return Object.entries(groupBy(creditable, (task) => task.flag?.userId ?? task.assigneeId))
    .filter(([, tasks]) => tasks.length > 1)
    .map(([userId, tasks]) => {
      const person = people.find((one) => one.userId === userId);
      const name = shownName(person?.displayName ?? tasks[0]?.flag?.handOver?.userName ?? "");
      return { kind: "creditAll", key: `credit ${userId}`, name, tasks };
    });
}

function needRows(board: Board, asOf: Present, layout: Layout): BoardRow[] {
  const { expanded, mayChange } = layout;

  function section(group: NeedGroup, rows: BoardRow[], selectable?: Task[]): BoardRow[] {
    const count = rows.length;
    if (count === 0) return [];
    // The board lists only the newest problems.
    const inAll = group === "problems" ? board.openProblems : count;
    const heading: BoardRow = { kind: "heading", key: group, group, count: inAll, selectable };
    const top = [heading, ...(group === "flagged" ? creditAllRows(board, asOf, layout) : [])];
    // The button takes the room of a row, so it never stands for just one.
    if (count <= SHOWN_AT_FIRST + 1) return [...top, ...rows];
    const isExpanded = expanded.includes(group);
    const more: BoardRow = { kind: "more", key: `more ${group}`, group, count, isExpanded };
    return [...top, ...(isExpanded ? rows : rows.slice(0, SHOWN_AT_FIRST)), more];
  }

  function taskSection(group: NeedGroup, tasks: Task[]) {
    const rows = tasks.map((task): BoardRow => ({ kind: "task", key: task.id, task }));
    return section(group, rows, tasks.filter(mayChange));
  }

  const routines = [...board.uncovered, ...board.overfull, ...board.outgrown]
    .sort((a, b) => compareText(a.date, b.date))
    .map((problem): BoardRow => ({ kind: "routine", key: routineKey(problem), problem }));
  const departures = board.departures.map(
    (departure): BoardRow => ({ kind: "departure", key: `gone ${departure.userId}`, departure }),
  );
  const [inRepair, unattended] = partition(board.problems, ({ isInRepair }) => isInRepair);
  const problems = [...unattended, ...inRepair].map(
    (problem): BoardRow => ({ kind: "problem", key: problem.id, problem }),
  );
  const checkable = tasksToCheck(board);
  const checks = [...checkable, ...difference(board.toCheck, checkable)].map(
    (task): BoardRow => ({ kind: "check", key: `check ${task.id}`, task }),
  );
  return [
    ...section("problems", problems),
    ...taskSection("flagged", board.flagged),
    ...section("departures", departures),
    ...section("routines", routines),
    ...taskSection("leftWithAway", board.leftWithAway),
    ...taskSection(board.date === asOf.today ? "missedYesterday" : "missed", board.missed),
    ...listRows(board, layout),
    // Last, because unfolded it would bury the others.
    ...section("toCheck", checks, checkable),
  ];
}

function listRows(board: Board, { expanded, unfolded }: Layout): BoardRow[] {
  const group = "lists";
  const count = board.lists.length;
  if (count === 0) return [];
  const isLong = count > SHOWN_AT_FIRST + 1;
  const isExpanded = expanded.includes(group);
  const rows = neediestFirst(board).flatMap((list, place) => {
    // The one that she is working in stays, also once it needs her no longer.
    const isUnfolded = unfolded.includes(keyOfList(list));
    const isShown = !isLong || isExpanded || isUnfolded || place < SHOWN_AT_FIRST;
    return isShown ? rowsOfList(list, board, isUnfolded) : [];
  });
  const more: BoardRow = { kind: "more", key: `more ${group}`, group, count, isExpanded };
  return [{ kind: "heading", key: group, group, count }, ...rows, ...(isLong ? [more] : [])];
}

const earliestShiftFirst = (a: BoardMember, b: BoardMember) =>
  compareText(a.shift?.start ?? "", b.shift?.start ?? "");

function peopleRows(board: Board, asOf: Present, columns: number, phases: ShiftPhase[]) {
  const phaseOf = shiftPhasesAt(asOf);
  const everyone = withSharedWork(board);
  return phases.flatMap((phase): BoardRow[] => {
    const members = everyone
      // Someone who has done shared work is not off, though she has no shift and no task.
      .filter((member) => phaseOf({ ...member, tasks: member.tasks + member.sharedDone }) === phase)
      .sort(phase === "ahead" ? earliestShiftFirst : mostBehindFirst);
    if (members.length === 0) return [];
    return [
      { kind: "heading", key: phase, group: phase, count: members.length },
      ...chunk(members, columns).map(
        (people): BoardRow => ({
          kind: "people",
          key: `${people[0]?.userId}`,
          people,
          phase,
          columns,
        }),
      ),
    ];
  });
}

function noteRows({ date, notes }: Board, asOf: Present): BoardRow[] {
  if (date > asOf.today) return [];
  const heading: BoardRow = { kind: "heading", key: "notes", group: "notes", count: notes.length };
  if (notes.length === 0) return [heading, { kind: "noNotes", key: "noNotes" }];
  return [
    heading,
    ...notes.map((task): BoardRow => ({ kind: "note", key: `note ${task.id}`, task })),
  ];
}

const ABSENT: ShiftPhase[] = ["away", "off"];
const AT_WORK = SHIFT_PHASES.filter((phase) => !ABSENT.includes(phase));

/** The screen as lists, so that 500 members cost no more to draw than 12. */
export function boardRows(board: Board, asOf: Present, layout: Layout) {
  const { paneColumns } = layout;
  const lines = (layout.hasChoice ? groupNeeds(board, layout.mayChange) : []).map(
    (line): BoardRow => ({ kind: "groupLine", key: `group ${line.groupId}`, line }),
  );
  const needs = [...lines, ...needRows(board, asOf, layout)];
  const notes = noteRows(board, asOf);
  const atWork = peopleRows(board, asOf, paneColumns || 1, AT_WORK);
  const absent = peopleRows(board, asOf, paneColumns || 1, ABSENT);
  return paneColumns > 0
    ? { rows: [...needs, ...notes], paneRows: [...atWork, ...absent] }
    : { rows: [...needs, ...atWork, ...notes, ...absent], paneRows: [] };
}

export const keyOfRow = (row: BoardRow) => row.key;
