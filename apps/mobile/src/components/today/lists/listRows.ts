import type { Board, BoardList, BoardMember, ListedTask } from "@shiftpoints/contract";
import { countBy, sortBy } from "es-toolkit/array";

export type ListRow = { key: string } & (
  | { kind: "list"; list: BoardList; isUnfolded: boolean; overdue: ListedTask[] }
  | { kind: "listed"; task: ListedTask; canSettle: boolean }
  | { kind: "listedExcused"; task: BoardList["excused"][number] }
);

const STATES: BoardList["state"][] = ["running", "over", "planned"];

export const keyOfList = ({ routineId, date, groupId }: BoardList) =>
  `list ${routineId} ${date} ${groupId}`;

export const neediestFirst = ({ lists, groups }: Board) =>
  sortBy(lists, [
    ({ leftUndone }) => leftUndone === 0,
    ({ late }) => late === 0,
    ({ state }) => STATES.indexOf(state),
    ({ groupId }) => groups.findIndex((group) => group.groupId === groupId),
  ]);

/** A list's card, and once it is unfolded a row for each task: open, then done, then excused. */
export function rowsOfList(list: BoardList, board: Board, isUnfolded: boolean): ListRow[] {
  // Someone's word that she did it is settled among the flags.
  const canSettle = (task: ListedTask) =>
    !task.completedAt && !board.flagged.some(({ id }) => id === task.id);
  const overdue = list.tasks.filter((task) => (task.late || task.leftUndone) && canSettle(task));
  const card: ListRow = { kind: "list", key: keyOfList(list), list, isUnfolded, overdue };
  if (!isUnfolded) return [card];

  const tasks = sortBy(list.tasks, [({ completedAt }) => completedAt !== null]).map(
    (task): ListRow => ({
      kind: "listed",
      key: `listed ${task.id}`,
      task,
      canSettle: canSettle(task),
    }),
  );
  const excused = list.excused.map(
    (task): ListRow => ({ kind: "listedExcused", key: `listed ${task.id}`, task }),
  );
  return [card, ...tasks, ...excused];
}

/** A settled miss stays on its list, but needs nobody. An open task has left it. */
export function withoutSettled(list: BoardList, isSettled: (task: ListedTask) => boolean) {
  if (!list.tasks.some(isSettled)) return list;
  const tasks = list.tasks.flatMap((task) => {
    if (!isSettled(task) || task.completedAt) return task;
    return task.status === "missed" ? { ...task, leftUndone: false } : [];
  });
  const count = (fact: "late" | "leftUndone") => tasks.filter((task) => task[fact]).length;
  return {
    ...list,
    tasks,
    total: tasks.length,
    late: count("late"),
    leftUndone: count("leftUndone"),
  };
}

/** `sharedDone` is how many shared tasks she has completed for the date of her line. */
export type Person = BoardMember & { sharedDone: number };

export function withSharedWork({ members, lists }: Board): Person[] {
  const done = countBy(
    lists.flatMap(({ tasks }) => tasks),
    ({ userId, date }): string => `${userId} ${date}`,
  );
  return members.map((member) => ({
    ...member,
    sharedDone: done[`${member.userId} ${member.date}`] ?? 0,
  }));
}
