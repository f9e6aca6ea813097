/** Shared lists, as those in charge read of them. */
export const sharedLists = {
  late_one: "{{count}} shared task is late",
  late_other: "{{count}} shared tasks are late",
  notDone: "Not done: {{titles}}",
  tooMany: "There are too many shared tasks to list here. The tasks file in Reports has them all.",
  give: "Give to someone",
  reasonHint: "Optional. It is kept in the task's history.",
  onList: "It is on a shared list, and counts against no person.",
  doneBy: "Done by {{name}}, from a shared list",
  returns: "It goes back on its list, for anyone.",
  cameSecond: "It arrived second, so it earned no points",
  allPoints: "all points from shared lists",
  pointsElsewhere: "Their points are with the people who did them.",
  unpaid:
    "Tasks that you write or change here earn you no points. Your colleagues earn them in full.",
} as const;
