/** One sentence for each rate limit. */
export const tooMany = {
  signUps: "Too many new accounts on this server: the limit is {{most}} a day",
  invitedSignUps: "Too many new accounts by this company's invites: the limit is {{most}} a day",
  signUpsByCode: "Too many new accounts by a code: the limit is {{most}} a day",
  addedPeople: "Too many people added to this company: the limit is {{most}} a day",
  newCompanies: "Too many new companies on this server: the limit is {{most}} a day",
  resetMails: "Too many reset mails: the limit is {{most}} in {{minutes}} minutes",
  noticeMails: "Too many mails about a link: the limit is {{most}} in {{minutes}} minutes",
  wrongPasswords: "Too many wrong passwords: the limit is {{most}} in {{minutes}} minutes",
  problems: "Too many problems reported: the limit is {{most}} in {{minutes}} minutes",
  wrongCodes: "Too many wrong codes: the limit is {{most}} in {{minutes}} minutes",
  wrongChecks: "Too many wrong codes on this server: the limit is {{most}} in {{minutes}} minutes",
  crashReports: "Too many crash reports: the limit is {{most}} in {{minutes}} minutes",
} as const;
