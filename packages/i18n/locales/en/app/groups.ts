export const groups = {
  title: "Groups",
  notDownloaded: "The groups haven't been downloaded yet.",
  empty: "No groups yet",
  emptyHint:
    "Make one for each site, department or client, and name a lead to run it. A small team needs none.",
  group: "Group",
  none: "No group",
  memberOf: "In {{groups}}",
  leadOf: "Leads {{groups}}",
  ledBy: "Led by {{names}}",
  noLead: "No lead",
  people_one: "{{count}} person",
  people_other: "{{count}} people",
  andMore: "{{names}} and {{more}} more",
  create: "New group",
  gone: "This group no longer exists",

  form: {
    name: "Name",
    people: "People",
    leads: "Leads",
    nobody: "Nobody yet",
    search: "Name or group",
    leadsHint:
      "A lead plans and checks this group's work, and sees its people's days and figures. Leads can't change their own tasks.",
    stale:
      "Not saved: this group has changed. It is shown as it is now, with your changes. Check it, then save again.",
    saved: "“{{name}}” saved.",
  },

  remove: {
    action: "Delete group",
    question: "Delete “{{name}}”?",
    warning:
      "Its people stay in the company, with their tasks and routines. Its leads stop leading it. Past work keeps its name in reports. This can't be undone.",
    done: "“{{name}}” deleted.",
  },

  staysLead: "They stay a lead, and see only their own work and that of the groups that they lead.",
  inviteInto: "Invite into",
  invitedInto: "Whoever joins with it is put in {{name}}.",
} as const;
