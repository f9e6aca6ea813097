/** Answers and problems, as they are read afterwards. */
export const proof = {
  title: "Steps",
  none: "No proof",
  noneHint_one: "There is no answer to its step.",
  noneHint_other: "There are no answers to its {{count}} steps.",
  ticked: "Ticked",
  tickedList_one: "{{count}} step ticked: {{labels}}",
  tickedList_other: "{{count}} steps ticked: {{labels}}",
  unanswered: "Not answered",
  reading: "{{label}}: {{value}}",
  range: {
    between: "{{min}} to {{max}}",
    atLeast: "{{min}} or more",
    atMost: "{{max}} or less",
  },
  inRange: "Range: {{range}}",
  tooHigh: "Too high. It should be {{range}}.",
  tooLow: "Too low. It should be {{range}}.",
  withBadReading_one: "{{count}} of them has a reading out of range.",
  withBadReading_other: "{{count}} of them have a reading out of range.",
  withGaps_one: "{{count}} of them has steps that were not answered.",
  withGaps_other: "{{count}} of them have steps that were not answered.",
  enlarge: "Enlarge photo: {{label}}",
  previousPhoto: "Previous photo",
  nextPhoto: "Next photo",
} as const;

export const problem = {
  foundAt: "Found at: {{title}}",
  photo: "Photo {{number}}",
  noWords: "It has no description.",
  reportedBy: "Reported by {{name}}, {{when}}",
  fixed: "Fixed {{when}}",
  closedBy: "Closed by {{name}}, {{when}}",
  whatWasReported: "What was reported",
  notLoaded: "The report couldn't be loaded. {{cause}}",
} as const;
