/** Work that a manager passes or sends back. */
export const checks = {
  pass: "Pass",
  sendBack: "Send back",
  waiting: "It is waiting to be checked.",
  ownWork: "Somebody else has to check your own work.",
  passedBy: "Passed by {{name}}, {{when}}",
  sentBackBy: "Sent back by {{name}}, {{when}}",
  dueAgain: {
    endOfDay: "It is due again by the end of {{date}}.",
    atTime: "It is due again by {{time}} on {{date}}.",
  },
  noteHint: "The employee reads it.",
  noteNeeded: "Say what has to be put right.",
  share: "{{name}} ({{count}})",
  doneBy: "Completed by {{names}}.",
} as const;
