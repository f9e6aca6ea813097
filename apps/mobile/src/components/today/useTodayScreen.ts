import type {
  Board,
  ListedTask,
  RoutineProblem,
  SettleAction,
  Task,
  UserId,
} from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { uniqBy, xor } from "es-toolkit/array";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import type { GroupChoice } from "../../data/browse/oversight";
import { boardResource } from "../../data/browse/resources";
import { useOversight, useWorkspace } from "../../hooks/SessionContext";
import { useBoard } from "../../hooks/useBoard";
import { personName } from "../../strings/personName";
import { shownName } from "../../strings/serverWords";
import { useT, useWorded } from "../../strings/useT";
import { useSettling } from "../common/flag/useSettling";
import { shieldScreen } from "../common/gesture/TapShield";
import { useIsWide } from "../common/layout/width";
import { isIdle, tasksToCheck, tasksToSettle } from "../common/task/boardSummary";
import { boardRows, type Group, shownKey } from "./boardRows";
import { withoutSettled } from "./lists/listRows";
import { useProblemActions } from "./problems/useProblemActions";
import type { TaskAction } from "./TaskActions";

const TWO_COLUMNS_FROM = 1200;
const NO_ROWS = { rows: [], paneRows: [] };

type Tasks = Task[] | ListedTask[];

type OpenSheet =
  { kind: "reassign" | "move"; tasks: Tasks } | { kind: "cover"; problem: RoutineProblem };

/** Leaves out what the manager has just settled, until the next answer does so itself. */
function without(board: Board, settled: ReadonlySet<string>): Board {
  const unsettled = (tasks: Task[]) => tasks.filter((task) => !settled.has(shownKey(task)));
  return {
    ...board,
    flagged: unsettled(board.flagged),
    leftWithAway: unsettled(board.leftWithAway),
    missed: unsettled(board.missed),
    toCheck: unsettled(board.toCheck),
    lists: board.lists.map((list) => withoutSettled(list, (task) => settled.has(shownKey(task)))),
    departures: board.departures
      .map((departure) => ({ ...departure, tasks: unsettled(departure.tasks) }))
      .filter(({ tasks }) => tasks.length > 0),
  };
}

function usePaneColumns() {
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1;
  return useIsWide() ? columns : 0;
}

export function useTodayScreen(date: LocalDate) {
  const t = useT();
  const { live, chosen, asOf } = useBoard(date);
  const { hasChoice, mayChange } = useOversight();
  const { browsed } = useWorkspace();
  const settling = useSettling(nameOf);
  const problemActions = useProblemActions();
  const paneColumns = usePaneColumns();
  const [expanded, setExpanded] = useState<Group[]>([]);
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const [sheet, setSheet] = useState<OpenSheet>();
  // A task that changes gets another key, so it leaves the selection and is shown again.
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const [settled, setSettled] = useState<{ on?: Board; keys: ReadonlySet<string> }>();

  const board = useMemo(
    () => (live.data && settled?.on === live.data ? without(live.data, settled.keys) : live.data),
    [live.data, settled],
  );
  const { rows, paneRows } = useWorded(
    () =>
      board && !isIdle(board)
        ? boardRows(board, asOf, { paneColumns, expanded, unfolded, hasChoice, mayChange })
        : NO_ROWS,
    [board, asOf, paneColumns, expanded, unfolded, hasChoice, mayChange],
  );
  const members = useMemo(
    () => new Map(board?.members.map((member) => [member.userId, member])),
    [board?.members],
  );
  const isSelected = (task: Task) => selectedKeys.has(shownKey(task));
  // A completed task can wait for a check while somebody else's flag stands on it.
  const listedTasks = board ? [...tasksToSettle(board), ...tasksToCheck(board)] : [];
  const formerNameOf = (userId: UserId) =>
    board?.formerMembers?.find((one) => one.userId === userId)?.displayName;

  function nameOf(userId: UserId): string {
    const member = members.get(userId) ?? board?.outsiders.find((one) => one.userId === userId);
    return member ? personName(member) : shownName(formerNameOf(userId) ?? "");
  }

  /** Names someone who has no card on this board: a former member, or one of another group. */
  function strangerOf(userId: UserId) {
    if (members.has(userId)) return undefined;
    const name = nameOf(userId);
    return formerNameOf(userId) ? t("board.formerMember", { name }) : name;
  }

  function select(tasks: Tasks, isOn: boolean) {
    setSelectedKeys((before) => {
      const keys = new Set(before);
      for (const task of tasks) {
        if (isOn) keys.add(shownKey(task));
        else keys.delete(shownKey(task));
      }
      return keys;
    });
  }

  function markSettled(tasks: Tasks) {
    // Since the tap, other rows may have been settled, and another board may have come.
    const boardOf = (choice?: GroupChoice) => boardResource(date, choice);
    const on = browsed.peek(boardOf(chosen.choice))?.data;
    setSettled((before) => {
      const earlier = before && before.on === on ? before.keys : [];
      return { on, keys: new Set([...earlier, ...tasks.map(shownKey)]) };
    });
    const keys = new Set(tasks.map(shownKey));
    browsed.amendOthers(boardOf, chosen.choice, (other) => without(other, keys));
    select(tasks, false);
    // The next row now lies under the finger.
    shieldScreen();
  }

  return {
    live,
    chosen,
    board,
    asOf,
    rows,
    paneRows,
    paneColumns,
    error: settling.error,
    memberOf: (userId: UserId | null) => (userId ? members.get(userId) : undefined),
    strangerOf,
    nameOf,
    problemActions,
    canCheck: (task: Task) =>
      board !== undefined && tasksToCheck(board).some(({ id }) => id === task.id),
    toggleExpanded: (group: Group) => setExpanded(xor(expanded, [group])),
    toggleUnfolded: (listKey: string) => setUnfolded(xor(unfolded, [listKey])),

    selected: uniqBy(listedTasks.filter(isSelected), ({ id }) => id),
    isSelected,
    select,

    sheet,
    closeSheet: () => setSheet(undefined),
    cover: (problem: RoutineProblem) => setSheet({ kind: "cover", problem }),
    markSettled,

    handOnWaiting(problem: RoutineProblem) {
      const waiting = board?.uncovered.find((each) => each === problem)?.tasks ?? [];
      // `Task` types its `assigneeId` as an id, also where it is null.
      setSheet({ kind: "reassign", tasks: waiting as unknown as Task[] });
    },

    async act(action: TaskAction | SettleAction, tasks: Tasks) {
      if (action === "reassign" || action === "move") setSheet({ kind: action, tasks });
      else if (await settling.settle(action, tasks)) markSettled(tasks);
    },
  };
}

export type TodayState = ReturnType<typeof useTodayScreen>;
