export const lists = {
  title: "For anyone",
  hint: "Whoever does one first earns its points.",
  unnamed: "Ended list",
  notLoaded: "These lists couldn't be refreshed. {{cause}}",
  doneBy: "Done by {{name}}, {{when}}",
  doneByYou: "Done by you, {{when}}",
  listedBy: "Listed by",
  onWeek: "Tasks for anyone are on Week, once their day has come.",
  howItCounts:
    "A task for anyone earns its points, but is not in the completion rate, the bonus or a streak.",
  unpaid: "You wrote, changed or reopened this task, so it earns you no points.",
  plus: "plus {{count}} for anyone",
  only_one: "{{count}} task for anyone done",
  only_other: "{{count}} tasks for anyone done",
  noRate: "Tasks for anyone earn points, but make no rate.",
  noRateBefore: "only tasks for anyone in the period before",
  noneAssigned: "No assigned tasks",

  /** The empty sentences of Week, Day and the morning reminder, beside work for anyone. */
  beside: {
    noneOpen: "No assigned tasks to do",
    emptyDay: "No assigned tasks on this day.",
    onlyMissed: "No assigned task is open. {{count}} missed.",
    onlyTonight: "No assigned task is open. {{count}} planned for tonight.",
    today: {
      allDone: "Every assigned task for today is done.",
      nothing: "No assigned tasks today.",
    },
    night: {
      allDone: "Every assigned task for this shift is done.",
      nothing: "No assigned tasks in this shift.",
    },
  },

  wasFirst_one: "{{names}} got there first.",
  wasFirst_other: "{{names}} got there first.",
  cameSecond: "{{name}} got there first. Your work goes into the task's history, without points.",
  pointsGoBack_one: "You don't have the {{count}} point that you were shown.",
  pointsGoBack_other: "You don't have the {{count}} points that you were shown.",
  inHistory: {
    note: "Your note is in the task's history.",
    answers: "Your answers are in the task's history.",
    both: "Your note and answers are in the task's history.",
  },
  entered: "What you entered",
  enteredHint: "If you worked on it too, send this to the task's history. It earns no points.",
  badReading: "A reading of yours is out of range. Send it, so that your manager knows.",
  sendEntered: "Send what I entered",
} as const;
