/** For people without an e-mail address: adding them, their sign-in codes, and their account. */
export const slips = {
  add: {
    title: "Add people",
    hint: "They need no e-mail. You can plan their work at once, and each signs in by scanning a code.",
    names: "Names ({{language}})",
    namesHint: "One name a line, for those who read this language.",
    none: "Enter at least one name",
    tooMany: "Add at most {{most}} people at a time",
    tooLong: "A name can have at most {{most}} characters. Put each on its own line.",
    save_one: "Add {{count}} person",
    save_other: "Add {{count}} people",
    done_one: "{{count}} person added.",
    done_other: "{{count}} people added.",
    namesakeQuestion: "Add a name twice?",
    namesakeWarning:
      "These names would be on the team more than once: {{names}}. If they are different people, an initial helps to tell them apart.",
  },

  list: {
    title: "Sign-in codes",
    notSignedIn: "Not signed in yet",
    waiting_one: "{{count}} person has not signed in yet",
    waiting_other: "{{count}} people have not signed in yet",
    hint: "Print a slip for each person, or show them their code. A new code ends their earlier one.",
    lastCode: "Last code: {{when}}, by {{name}}",
    show: "Code",
    showFor: "Code for {{name}}",
    print_one: "Print {{count}} slip",
    print_other: "Print {{count}} slips",
    printNone: "Print slips",
    none: "Everyone has signed in",
    noneHint: "If someone needs a new code, open them on Team.",
  },

  code: {
    action: "New sign-in code",
    question: "Make a new code for {{name}}?",
    replaces: "Their earlier code or slip stops working.",
    signsOut: "Using it signs them out of other phones.",
    clears: "Using it signs them out of other phones, and removes their e-mail and password.",
    title: "Sign-in code for {{name}}",
    terms: "Show or send it only to {{name}}: it opens their account.",
    message: "Sign in to Shiftpoints as {{name}}: {{link}}",
    print: "Print slip",
    needsCredentials:
      "A manager needs an e-mail and a password. {{name}} can add them under Profile.",
  },

  slip: {
    scan: "Scan this with your phone's camera to see your tasks.",
    terms: "It is only for you, and works once. Expires: {{date}}, {{time}}",
  },

  link: {
    title: "Sign in with a code",
    entrance: "No e-mail? Use a code",
    howTo: "Ask your manager for a sign-in code, and scan it with this phone's camera.",
    paste: "Or paste its link",
    notALink: "That is not a sign-in link of this server",
    open: "Continue",
    greeting: "Hello, {{name}}",
    at: "Your tasks at {{company}} are one tap away.",
    signIn: "Sign in as {{name}}",
    clears: "This removes the e-mail and password of your account. You can add them again later.",
    notValid: "This code no longer works",
    notValidHint: "It was used, replaced or has expired. Your manager can make a new one.",
    stay: "Continue as {{name}}",
    switchQuestion: "Sign {{name}} out of this phone?",
    switchKeeps_one:
      "{{name}} has {{count}} unsent change. It is kept on this phone, and sent when they sign in here again.",
    switchKeeps_other:
      "{{name}} has {{count}} unsent changes. They are kept on this phone, and sent when they sign in here again.",
    switchNeedsCode: "{{name}} will need a new code from a manager to sign in again.",
  },

  account: {
    signOutWarning: "You have no e-mail here, so you will need a new code from your manager.",
    ended:
      "Your session has ended. Ask your manager for a new code, and open it on this phone. Work that was not sent is kept, and goes out then.",
    codeMadeTitle: "A sign-in code was made for you",
    codeMade: "{{name}} made a sign-in code for you on {{date}}.",
    codeMadeAdvice: "A code opens your account. If you did not get one of these, ask who did.",
    add: "Add e-mail and password",
    addHint: "With these you can sign in on any phone, without a code.",
    added: "E-mail and password added.",
    beforeJoining:
      "A manager can bring you back to your company. For any other company, you must first add an e-mail and a password below.",
    leaveWarning:
      "Your access ends at once. The company keeps your past work. To come back, ask a manager.",
  },
} as const;
