export const answers = {
  notANumber: "Type a number, such as 4, -18 or 3.5",
  ambiguous: "This can be read in two ways. Type {{decimals}} or {{thousands}}.",
  done: "{{label}}: ticked",
  reading: "{{label}}: {{reading}}",
  photo: "{{label}}: photo taken",
} as const;

export const camera = {
  denied: "Shiftpoints isn't allowed to use the camera. Allow it in settings to take this photo.",
  noRoom: "This phone couldn't store the photo. Free some space and take it again.",
  failed: "No photo came from the camera. Check that this phone has free space, and try again.",
  recovered: {
    step: "Your photo was added to its step.",
    problem: "Your photo was added to your problem report, which you still have to send.",
  },
} as const;

export const photoState = {
  loading: "Loading",
  toCome: "Still to come",
  removed: "Photo removed",
  offline: "Needs a connection",
  failed: "Couldn't be loaded",
} as const;

export const unsent = {
  photosWaiting_one: "{{count}} photo waiting",
  photosWaiting_other: "{{count}} photos waiting",
  photosNotSent_one: "{{count}} photo not sent",
  photosNotSent_other: "{{count}} photos not sent",
  strandedAnswers_one: "{{count}} task with unsent answers",
  strandedAnswers_other: "{{count}} tasks with unsent answers",

  photos_one: "{{count}} photo",
  photos_other: "{{count}} photos",
  photosOf_one: "{{title}}: {{count}} photo",
  photosOf_other: "{{title}}: {{count}} photos",
  otherPhotos: "Other work",
  sendingPhotos: "Sending now",
  photosGoLast: "Photos are sent after your other work, which does not wait for them.",
  tooSlow: "The connection was too slow for a photo.",
  photosRefused_one: "{{count}} photo did not reach your manager.",
  photosRefused_other: "{{count}} photos did not reach your manager.",
  dismissPhotos_one: "This photo will not be sent.",
  dismissPhotos_other: "These photos will not be sent.",

  problem: "Problem report",
  problemAt: "Problem at {{title}}",
  reportedAt: "Reported {{when}}",
  problemNotStored: "This phone couldn't store the report. Free some space and try again.",
  problemNotSeen: "Your manager does not have this report.",
  problemsRefused_one: "{{count}} problem report was not accepted.",
  problemsRefused_other: "{{count}} problem reports were not accepted.",
  removed: "You are no longer in the company that this was for.",
  openedProblem: "Your manager has it as a problem all the same.",
  readingOpenedProblem: "Your manager has been told of the reading that was out of range.",
  readingWillBeReported: "The reading that is out of range goes to your manager all the same.",

  answersOutdone:
    "This task was already completed, so what you entered here was not saved with it.",
  answersKept: "Your answers are kept under Unsent work.",
  dismissAnswers: "What you entered for it, and any photos, will be deleted from this phone.",
  draftsTitle: "Unfinished steps and reports",
  draftsHint: "Only on this phone, until you complete the task or send the report.",
  answersAtSignOut: "Your answers and photos on {{titles}} will be deleted.",
  problemDraftsAtSignOut_one: "Your unfinished problem report will be deleted.",
  problemDraftsAtSignOut_other: "Your {{count}} unfinished problem reports will be deleted.",

  photosAtSignOut_one:
    "{{count}} photo has not been sent yet. It is kept on this phone and sent when you sign in here again.",
  photosAtSignOut_other:
    "{{count}} photos have not been sent yet. They are kept on this phone and sent when you sign in here again.",
  photosAtDeparture_one: "{{count}} photo has not reached your manager yet.",
  photosAtDeparture_other: "{{count}} photos have not reached your manager yet.",
  problemsAtSignOut_one:
    "{{count}} problem report has not been sent yet. It is kept on this phone and sent when you sign in here again.",
  problemsAtSignOut_other:
    "{{count}} problem reports have not been sent yet. They are kept on this phone and sent when you sign in here again.",
  problemsAtDeparture_one: "{{count}} problem report has not reached your manager yet.",
  problemsAtDeparture_other: "{{count}} problem reports have not reached your manager yet.",
} as const;
