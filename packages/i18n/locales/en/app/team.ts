export const team = {
  title: "Team",
  notDownloaded: "The team hasn't been downloaded yet.",
  members_one: "{{count}} member",
  members_other: "{{count}} members",
  rates: "Completion rates, {{week}}",
  you: "{{name}} (you)",
  namesake: "{{name}} ({{email}})",
  role: { employee: "Employee", manager: "Manager" },
  removed: "Removed",
  nothingCounted: "No tasks due",
  assign: "Assign task",

  backups: {
    restored:
      "A backup was restored, so the data went back to {{backTo}}. Anything saved between then and {{at}} must be entered again.",
    stopped:
      "Backups have stopped. The last one was made on {{date}}. Tell whoever runs your Shiftpoints server.",
    neverMade:
      "Backups are failing, and there is none yet. Tell whoever runs your Shiftpoints server.",
  },

  invite: {
    create: "New invite code",
    title: "Invite code",
    terms: "Expires at {{when}}. Up to {{count}} people can join with it.",
    copy: "Copy code",
    copied: "Copied",
    share: "Share",
    message:
      "Join {{company}} on Shiftpoints at {{link}} or with the invite code {{code}}. It expires at {{when}}.",
    notPassedOn: "That didn't work here. Select the text to copy it, or show the QR code.",
  },

  member: {
    title: "Member",
    gone: "This person isn't in your team",
    openWeek: "Open week",
    access: "Role and access",
    promote: {
      action: "Make manager",
      question: "Make {{name}} a manager?",
      warning: "Managers assign tasks, see everyone's work and can remove members.",
      done: "{{name}} is now a manager.",
    },
    demote: {
      action: "Make employee",
      question: "Make {{name}} an employee?",
      warning: "Employees see only their own work, and can't assign tasks or open Team.",
      done: "{{name}} is now an employee.",
    },
    remove: {
      action: "Remove from company",
      question: "Remove {{name}} from the company?",
      warning:
        "Their access ends at their next refresh. Their past work and points stay, and a manager can restore them.",
      done: "{{name}} was removed.",
    },
    restore: {
      action: "Restore to company",
      question: "Restore {{name}} to the company?",
      warning:
        "They get their role, past work and points back, and the tasks that are still due and were not handed on.",
      done: "{{name}} was restored.",
    },
  },

  shifts: {
    title: "Shifts",
    hint: "The usual week, in the company's time zone. Change single days in Rota.",
    start: "{{weekday}} start",
    end: "{{weekday}} end",
    save: "Save shifts",
    saved: "Shifts saved.",
    incomplete: "Enter a start and an end for each shift.",
  },

  types: {
    title: "Task types",
    notDownloaded: "The task types haven't been downloaded yet.",
    hint: "A new name or colour also shows on the tasks that already have the type.",
    add: "Add a type",
    edit: "Edit {{name}}",
    editRetired: "Edit {{name}}, retired",
    retired: "Retired",
    retire: "Retire this type",
    bringBack: "Bring this type back",
    wasRetired: "“{{name}}” is no longer offered. Its tasks and figures stay.",
    wasBroughtBack: "“{{name}}” is offered again.",
    name: "Name",
    color: "Colour",
    saved: "“{{name}}” saved.",
    colors: {
      own: "Current",
      grey: "Grey",
      blue: "Blue",
      amber: "Amber",
      green: "Green",
      red: "Red",
      purple: "Purple",
      pink: "Pink",
      teal: "Teal",
    },
  },

  form: {
    editTitle: "Edit task",
    assignee: "Assignee",
    chooseAssignee: "Choose a member",
    searchAssignee: "Name",
    title: "Title",
    description: "Description",
    optional: "Optional",
    type: "Type",
    date: "Date",
    start: "Start time",
    duration: "Duration (minutes)",
    points: "Points",
    range: "{{min}} to {{max}}",
    chooseDate: "Choose a date",
    chooseTime: "Choose a time",
    pastMidnight:
      "This task would run past midnight. It counts as missed unless it is completed before then.",
    staysMissed: "This date has passed. The task stays missed unless you reopen it.",
    movesToToday: "Its day is over, so it moves to today. A miss stays on the old day.",
    missStays: "A miss stays on the old day. You can excuse it there.",
    lastNightRuns: "Last night's shift runs until {{end}}. For that shift, choose {{date}}.",
    overnightHint: "For night work: it can be completed until {{time}} on the next day.",
    overnightChosen:
      "Starts {{startDate}}, {{start}}. It counts on {{countsOn}} and is due by {{time}} on {{date}}.",
    pastNight:
      "This task would run past {{time}}. It counts as missed unless it is completed before then.",
    stale:
      "Not saved: this task has changed. Check it at the top, then save again. What you typed is still here.",
    staleCompleted:
      "Not saved: this task has been completed, and can only be edited once it is reopened.",
    taskNow: "The task as it is now",
    yourVersion: "Your version",
    checkFields: "Not saved. Check the marked fields.",
    saveAndAdd: "Save and add another",
    assigned: "“{{title}}” assigned to {{name}}.",
    saved: "Task saved.",
  },

  task: {
    heading: "Manage",
    assignedTo: "Assigned to {{name}}",
    edit: "Edit or reassign",
    delete: "Delete task",
    deleteQuestion: "Delete “{{title}}”?",
    deleteWarning: "It no longer counts in any completion rate. This can't be undone.",
    deleted: "Task deleted.",
    reopen: "Reopen task",
    reopenQuestion: "Reopen “{{title}}”?",
    reopenCompleted: {
      endOfDay:
        "Its points are taken back, and its note stays only in its history. It is due again by the end of {{date}}.",
      atTime:
        "Its points are taken back, and its note stays only in its history. It is due again by {{time}} on {{date}}.",
    },
    reopenMissed: {
      endOfDay: "It can be completed again until the end of {{date}}.",
      atTime: "It can be completed again until {{time}} on {{date}}.",
    },
    reopened: "Task reopened.",
    notReopened: {
      completed: "Not reopened: this task has been completed meanwhile.",
      changed: "Not reopened: this task has changed meanwhile. Check it, then try again.",
    },
    notDeleted: {
      completed: "Not deleted: this task has been completed meanwhile.",
      changed: "Not deleted: this task has changed meanwhile. Check it, then try again.",
    },
    unsent: "It can be reopened once its completion has been sent.",
  },
} as const;
