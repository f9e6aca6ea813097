export const photoRoom = {
  megabytes: "{{size}} MB",
  gigabytes: "{{size}} GB",
  used: "Photos take {{used}} of your company's {{quota}}.",
  warning: {
    nearly_full:
      "Photos take {{used}} of your company's {{quota}}. Once that is full, new photos wait on the phones. Keep photos for less time, or ask whoever runs your server for more room.",
    full: "Your company's {{quota}} for photos is full, so new photos wait on the phones. Keep photos for less time, or ask whoever runs your server for more room.",
    disk_full:
      "The server has no room for photos, so new ones wait on the phones. Tell whoever runs your server.",
  },
  choose: "Choose how long to keep photos",
  keepFor: "Keep photos",
  always: "For good",
  days: "{{days}} days",
  years_one: "{{count}} year",
  years_other: "{{count}} years",
  deletesNone: "No photo is deleted for its age.",
  deletesOlder:
    "Each night, photos older than {{time}} are deleted for good. An open problem, a flagged task and a task that waits for its check keep theirs. Readings and notes stay.",
  question: "Keep photos for {{time}}?",
  noneYet: "No photo would be deleted yet.",
  tonight_one:
    "{{count}} photo ({{size}}) is that old already, and will be deleted tonight. This cannot be undone.",
  tonight_other:
    "{{count}} photos ({{size}}) are that old already, and will be deleted tonight. This cannot be undone.",
} as const;
