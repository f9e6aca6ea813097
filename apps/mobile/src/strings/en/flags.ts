export const flags = {
  reason: {
    no_access: "No access",
    no_supplies: "No supplies",
    broken: "Something is broken",
    did_it: "Did it but could not tick it",
    other: "Other",
  },
} as const;
