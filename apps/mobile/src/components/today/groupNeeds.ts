import type { Board, BoardGroup, Task } from "@shiftpoints/contract";

/** The groups' lines, counting what the headline counts: only what the reader has to settle. */
export function groupNeeds(board: Board, mayChange: (task: Task) => boolean): BoardGroup[] {
  const barred = (tasks: Task[]) => tasks.filter((task) => !mayChange(task));
  const notHers = {
    problems: board.problems.filter(({ isInRepair }) => isInRepair),
    toCheck: board.toCheck.filter(({ id }) => board.leftToOthers.includes(id)),
    flagged: barred(board.flagged),
    toHandOn: barred(board.leftWithAway),
    missed: barred(board.missed),
  };
  return board.groups.map((line) => {
    const hers = (need: keyof typeof notHers) =>
      line[need] - notHers[need].filter(({ groupId = null }) => groupId === line.groupId).length;
    return {
      ...line,
      problems: hers("problems"),
      toCheck: hers("toCheck"),
      flagged: hers("flagged"),
      toHandOn: hers("toHandOn"),
      missed: hers("missed"),
    };
  });
}
