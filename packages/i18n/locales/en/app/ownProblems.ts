/** Reporting a problem, and following it. */
export const ownProblems = {
  report: "Report a problem",
  finish: "Finish your unsent report",
  question: "What is wrong?",
  questionHint: "A few words or a photo will do.",
  anotherPhoto: "Take another photo",
  removePhoto: "Remove photo {{number}}",
  send: "Send report",
  saved: "Report saved for your manager.",
  title: "Your reports",
  notDownloaded: "Your earlier reports haven't been downloaded yet.",
  none: "You haven't reported a problem.",
  noneHint: "Report one from Week or from a task, and follow it here.",
  onlyNewest: "Older reports are not shown.",
  state: { open: "Open", inRepair: "Being repaired", fixed: "Fixed", closed: "Closed" },
  news: {
    fixed_one: "{{count}} problem that you reported was fixed.",
    fixed_other: "{{count}} problems that you reported were fixed.",
    closed_one: "{{count}} problem that you reported was closed.",
    closed_other: "{{count}} problems that you reported were closed.",
  },
} as const;
