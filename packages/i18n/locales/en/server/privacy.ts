/** The privacy page, as HTML. Keep it true: `eraseUser` is what deleting does. */
export const privacy = {
  title: "Privacy · Shiftpoints",
  heading: "Privacy in Shiftpoints",
  intro:
    "Your data is on this server. Your manager can tell you who runs it. Shiftpoints has no advertising or tracking, and does not read your location or contacts.",
  storedHeading: "What is stored",
  identity: "Your name, your language, and your e-mail address and photo if you gave them.",
  password: "A hash of your password, never the password.",
  membership: "Your company, role and groups, your shifts, and the days on which you are away.",
  work: "Your tasks, when you completed them, your notes and flags, your points and badges, and each task's history.",
  answers:
    "Your answers to a task's steps, such as ticks and readings, and each check of your work by a manager.",
  problems:
    "The problems that you report, or that your flag or reading opens, and how they were closed.",
  photos:
    "The photos that you take for a task or a problem, without their location or other camera data. They are kept until your account is deleted or the company closes, unless its managers choose a shorter time.",
  phones:
    "Your notification settings, your notifications of the last three days, and for each phone on which you signed in a random id, its platform and its address for notifications.",
  links: "Which manager made a link for your account, and when.",
  attempts: "Counts of wrong passwords, wrong invite codes and reset mails, for up to an hour.",
  log: "In the server's log, each request's kind and time with your account's id, and where in its code the app crashed.",
  onPhone:
    "Your phone keeps a copy of your work so that it works without a signal. Signing out clears it, except for work and photos that have not been sent.",
  readersHeading: "Who sees it",
  readers:
    "Your company's managers see your name, e-mail address, photo, shifts, tasks, notes, answers, problems, photos of work and figures. They can print or export these, and pass them on. They can make a link that resets an employee's password, or that signs in someone whom they added by name. A group's leads see the same of its people and its work, but can make no link. Other employees do not see your work or notes, except that whoever takes over one of your tasks sees who did what in its history, and may see the photos that were taken for it. The people on a shared list see who completed each of its tasks, and when. Whoever runs the server can read all that is stored. A reset mail goes through the mail service that they chose.",
  changingHeading: "Changing and deleting",
  changing:
    'In <a href="/app/profile">Profile, under Account</a>, you can change your name, e-mail address and password, leave your company, and delete your account. A company that you are no longer in keeps your name and address as they were when you went.',
  deleting:
    "Deleting removes your name, e-mail address, all your photos, notes, words in problems, phones and sign-ins at once. The company keeps its tasks, the steps that you ticked, your readings, and its problems, shifts and figures under “Former member”, with what its managers wrote. Backups made earlier hold your data until whoever runs the server removes them.",
} as const;
