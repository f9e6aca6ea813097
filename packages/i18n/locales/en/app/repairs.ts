/** What a manager does about a problem. */
export const repairs = {
  make: "Make a task",
  openTask: "Open task",
  whoFixesIt: "Who fixes it?",
  fullForm: "Use the full form",
  noSlot: "No shift in the next 7 days",
  title: "Fix: {{what}}",
  untitled: "Fix a reported problem",
  /** Never shown. A repair gets the first type whose name holds one of these. */
  typeWords: "maint repair manten repara",
  given: "{{name}} has the task, for {{when}}.",
  takenBack: "The task was deleted.",
  stands: {
    missed: "{{name}} missed the task that was made from it, for {{when}}.",
    excused: "{{name}} was excused from the task that was made from it.",
    deleted: "The task that was made from it was deleted.",
  },
  notMade: "No new task was made.",
  isClosed: "This problem is already closed.",
  close: "Close",
  closeQuestion: "Close this problem?",
  closeEffect: "It can't be opened again.",
  taskStays: "{{name}} keeps the task.",
  noteHint: "Optional. Whoever reported it can read it.",
  closed: "Problem closed.",
  noteNotSaved: "Your note was not saved.",
  all: {
    title: "All problems",
    more: "More problems",
    none: "No problems have been reported.",
  },
} as const;
