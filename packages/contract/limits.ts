/** Lengths count Unicode code points, after trimming. */
export const LIMITS = {
  jsonBodyBytes: 64 * 1024,
  photoBytes: 1024 * 1024,
  /** A batch of tasks, or a spreadsheet of them. */
  bulkBodyBytes: 2 * 1024 * 1024,
  tasksPerRequest: 2000,
  /** What the members' days that one such request changes may hold already. */
  tasksOnDaysOfRequest: 50_000,
  /** A whole week of 500 members, and some more. */
  rotaDaysPerRequest: 4000,
  photoSide: 512,
  /** A task's or a problem's photo, as it is stored: its longer side, and its size. */
  taskPhotoSide: 1600,
  taskPhotoBytes: 500_000,
  smallTaskPhotoSide: 320,
  /** The same photo as it is sent, which may be straight from a camera. */
  sentTaskPhotoBytes: 10 * 1024 * 1024,
  taskPhotoArrivalSeconds: 300,
  /** One person's photos that no work names yet, and how long those are kept. */
  unusedPhotosPerUser: 500,
  unusedPhotoDays: 30,
  /** The photos that one person's work can name in 24 hours without their having arrived. */
  photosToComePerDay: 5000,
  keepPhotosDays: { min: 7, max: 3650 },
  photosPerProblem: 5,
  problemsPerAnswer: 200,
  /** New ones from one member: far more than a phone gathers offline. */
  problemsPerHour: 200,
  /** Those that a former member made before she went, and that arrive afterwards. */
  problemsAfterGoing: 30,
  stepsPerTask: 30,
  stepId: { min: 1, max: 64 },
  stepLabel: { min: 1, max: 120 },
  stepUnit: { min: 0, max: 16 },
  reading: { min: -1_000_000_000, max: 1_000_000_000 },
  email: { min: 1, max: 254 },
  password: { min: 8, max: 256 },
  displayName: { min: 1, max: 60 },
  companyName: { min: 2, max: 60 },
  typeName: { min: 1, max: 40 },
  title: { min: 1, max: 80 },
  description: { min: 0, max: 1000 },
  note: { min: 0, max: 500 },
  opaqueId: { min: 1, max: 256 },
  /** An invite code, or the link or message that holds it. */
  pastedInvite: { min: 1, max: 500 },
  durationMin: { min: 5, max: 480 },
  points: { min: 0, max: 100 },
  inviteUses: { min: 1, max: 10_000, default: 50 },
  inviteDays: { min: 1, max: 365, default: 7 },
  tasksPerMemberAndDay: 200,
  routineName: { min: 1, max: 80 },
  routineEveryWeeks: { min: 1, max: 8 },
  routinesPerCompany: 1000,
  /** Their lists, waiting changes and covers together, as JSON. */
  routineBytesPerCompany: 4 * 1024 * 1024,
  /** Changes to one company's rota, routines and team that a process has in hand. */
  planningRequestsAtOnce: 32,
  itemsPerRoutine: 200,
  peoplePerRoutine: 100,
  waitingChangesPerRoutine: 10,
  daysPerCover: 366,
  /** Items times people, where each person does the list. */
  tasksPerRoutineAndDay: 1000,
  /** The steps of those tasks together. One date of a routine is saved in one transaction. */
  stepsPerRoutineAndDay: 10_000,
  /** The unassigned tasks that one board lists. Their dates are all listed. */
  uncoveredTasksOnBoard: 1000,
  tasksToCheckOnBoard: 500,
  /** The shared tasks that one board lists. All are counted. */
  sharedTasksOnBoard: 2000,
  /** Of all of one person's lists together, the earliest dates first. */
  sharedTasksShown: 1000,
  monthsAhead: 24,
  reportYears: 5,
  groupName: { min: 1, max: 60 },
  groupsPerCompany: 500,
  peoplePerGroup: 1000,
  leadsPerGroup: 50,
  tasksPerLog: 20_000,
  /** Those of completed tasks, in the page for printing. */
  photosPerLog: 5000,
  taskTypesPerCompany: 100,
  validInvitesPerCompany: 200,
  zoneChangesPerCompany: 100,
  peoplePerRequest: 100,
  signInLinkDays: 7,
  resetMailsPerHour: 3,
  waitSeconds: 50,
  tokensPerUser: 50,
  devicesPerUser: 20,
} as const;

export const textLength = (text: string): number => [...text.trim()].length;
