export const server = {
  title: "Your company's server",
  hint: "Your manager knows its address. Any link to Shiftpoints from your company works too.",
  address: "Server address",
  example: "Such as tasks.example.com",
  connect: "Connect",
  change: "Change server",
  current: "Server: {{host}}",
  signsOut: "You sign in again afterwards. Work that was not sent is kept for its own server.",
  notAnAddress: "Enter an address, such as tasks.example.com",
  needsHttps: "Outside your own network, the address must start with https://",
  plainHttpRefused:
    "Android lets this app use only an address that starts with https://. Ask your manager for one.",
  notReached: "Nothing answers at {{host}}. Check the spelling and your connection.",
  notOurs: "{{host}} is not a Shiftpoints server, or a sign-in page stands before it.",
  enterAddress: "Enter address",
  openLogin: "Open sign-in page",
  link: {
    openInApp: "Open in the app",
    withoutApp: "If the app isn't installed, carry on here.",
    asks: "This link is for {{host}}. Connect only if that is your company's server.",
    notUsable: "That link is for a server that this app can't use. Open it in your browser.",
  },
  obstacles: {
    noServer: "Enter your company's server to send and fetch work.",
    foreignAnswer: "This network or your company's proxy wants you to sign in.",
    tokenDropped: "Your company's proxy is blocking the app. Tell whoever runs the server.",
  },
} as const;
