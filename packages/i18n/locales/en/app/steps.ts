/** Answering a task's steps. */
export const steps = {
  progress: "{{answered}} of {{total}} answered",
  withUnit: "{{label}} ({{unit}})",
  takePhoto: "Take photo",
  retakePhoto: "Retake",
  named: "{{action}}: {{label}}",
  missing_one: "{{count}} step still needs an answer.",
  missing_other: "{{count}} steps still need an answer.",
  whatDidYouDo: "What did you do about it?",
  whatDidYouDoHint: "This is the task's note. You earn the same points.",
  noteMissing: "A reading is out of range. Say what you did about it.",
  noteNeeded: "Write a few words. You earn the same points.",
} as const;
