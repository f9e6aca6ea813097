export const en = {
  name: "English",
  /** Whose formats hold where the reader's region is not known. */
  region: "GB",
  /** Ends a list. */
  and: (others: string, last: string) => `${others} and ${last}`,
  app: () => import("./app"),
};
