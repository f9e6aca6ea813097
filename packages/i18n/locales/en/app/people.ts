export const people = {
  account: "Account",
  save: "Save",
  privacy: "Privacy",
  openInBrowser: "Open this address in a browser.",
  invited: {
    to: "You are invited to {{company}}.",
    withCode: "You are invited to a company, with the code {{code}}.",
    howToJoin: "Sign up, or sign in if you have an account, and you join it.",
    notValid: "This invite is not valid any more. Ask your manager for a new one.",
  },
  alreadyMember:
    "You already belong to {{company}}. To use another invite, first leave it in Profile.",
  unsentWork_one:
    "{{count}} completed task has not been sent yet. If you go now, it will not count. Send it first.",
  unsentWork_other:
    "{{count}} completed tasks have not been sent yet. If you go now, they will not count. Send them first.",
  unsentFlags_one: "{{count}} change to a flag has not reached your manager yet.",
  unsentFlags_other: "{{count}} changes to flags have not reached your manager yet.",

  name: { title: "Change name", done: "Name changed." },
  email: {
    title: "Change e-mail",
    hint: "You will sign in with this address, so check it well.",
    done: "E-mail changed.",
  },
  password: {
    title: "Change password",
    hint: "Your other phones and browsers will be signed out.",
    current: "Current password",
    done: "Password changed.",
  },

  deletion: {
    title: "Delete account",
    removed:
      "This removes your name, e-mail address, photos and notes, and signs you out everywhere.",
    kept: "A company that you worked for keeps its figures, and any steps that you answered, under “Former member”.",
    leaves:
      "You leave the company, and your open and planned tasks are excused or passed on by their routines. The company keeps its figures, and any steps that you answered, under “Former member”.",
    question: "Delete the account {{email}}?",
    final: "This can't be undone.",
  },

  leave: {
    action: "Leave company",
    question: "Leave {{company}}?",
    warning:
      "Your access ends at once. The company keeps your past work, and only an invite brings you back.",
    left: "Left",
    cannotRestore: "This person left by choice. Only an invite brings them back.",
  },

  standing: {
    lastManager: "A company needs at least one active manager. Make someone else a manager first.",
    alone:
      "You are the only member, so the company closes for good when you go. Its invite codes stop working, and any photos of its tasks are deleted.",
  },

  departure: {
    tasks_one: "{{count}} open or planned task",
    tasks_other: "{{count}} open or planned tasks",
    more: "and {{count}} more",
    handOn: "Hand on to",
    nobody: "Nobody",
    excused:
      "Tasks that are not handed on are excused, and count in no figure. They count again after a return, if still due. A past day's reopened task stays, and counts.",
    routines_one:
      "{{count}} task comes from a routine, which passes it on if someone else is available.",
    routines_other:
      "{{count}} tasks come from routines, which pass them on if someone else is available.",
    sole_one: "This routine will have nobody: {{names}}",
    sole_other: "These routines will have nobody: {{names}}",
    soleHandedOn_one: "This routine is handed on for good: {{names}}",
    soleHandedOn_other: "These routines are handed on for good: {{names}}",
    absent: "{{name}} is away or off on {{dates}}, when some of this work is due.",
    left: "{{name}} left on {{date}}",
    removed: "{{name}} was removed on {{date}}",
    wereExcused_one: "{{count}} task was excused, and nobody has it.",
    wereExcused_other: "{{count}} tasks were excused, and nobody has them.",
    dismiss: "Dismiss",
    dismissed_one: "{{count}} task stays excused.",
    dismissed_other: "{{count}} tasks stay excused.",
    revoke_one: "Revoke the invite code",
    revoke_other: "Revoke all {{count}} invite codes",
    revokeHint: "With a valid code, they could join again under another address.",
  },

  link: {
    qrCode: "QR code of the link",
    copy: "Copy link",
    onlyHere:
      "This link works only on this device. Open Shiftpoints at the address that your team uses, and share it from there.",
  },

  reset: {
    action: "Reset password",
    title: "Reset link for {{name}}",
    terms:
      "Show or send it only to {{name}}: it opens their account. It works once, until {{when}}. They are told that you made it.",
    message: "Choose a new Shiftpoints password at {{link}} before {{when}}.",
  },

  invites: {
    title: "Invites",
    notDownloaded: "The invite codes haven't been downloaded yet.",
    none: "No code is valid now",
    noneHint: "Make one, and pass it to those who should join.",
    state: "Used {{uses}} of {{maxUses}} times. Expires at {{when}}.",
    show: "Show",
    showCode: "Show {{code}}",
    revoke: "Revoke",
    revokeCode: "Revoke {{code}}",
    revokeQuestion: "Revoke {{code}}?",
    revokeWarning: "Nobody more can join with it. Those who have joined stay.",
  },

  company: {
    title: "Company",
    saved: "Company saved.",
    zoneQuestion: "Change the time zone to {{zone}}?",
    zoneWarning:
      "Dates and times stay as written. Days end by the new zone from now on. An open task keeps the later of its two deadlines.",
    zoneChanged: "The company's time zone is now {{zone}}.",
  },

  firstSteps: {
    title: "Next steps",
    hide: "Hide",
    hideNamed: "Hide next steps",
    invite: "Nobody else has joined yet. Add people by name, or pass an invite code to your team.",
    shifts: "Set shifts: open a member, and choose their working days.",
    routine: "Make a routine: a list of tasks that repeats by itself.",
  },
} as const;
