export const mail = {
  reset: {
    subject: "Reset your Shiftpoints password",
    open: "Open this link to choose a new Shiftpoints password. It works once, within an hour.",
    notYou: "If you did not ask for it, ignore this mail. Your password stays as it is.",
  },
  resetNotice: {
    subject: "A manager made a link to reset your Shiftpoints password",
    made: "Your manager {{name}} made a link for choosing a new Shiftpoints password for you. It works once, within an hour.",
    notYou:
      "If you did not ask for it, change your password, which ends the link. If your password no longer works, use “Forgot password?”.",
  },
  signInNotice: {
    subject: "A manager made a link to sign in to your Shiftpoints account",
    made: "Your manager {{name}} made a link that signs in to your Shiftpoints account. It works once, within {{days}} days.",
    notYou:
      "Using it removes your e-mail address and password, and signs out your other phones. If you did not ask for it, talk to your manager.",
  },
} as const;
