/** What stands for a deleted account's name, and for the reason of a departure's excuse. */
export const departed = {
  name: "Former member",
  excuse: "No longer in the company",
} as const;
