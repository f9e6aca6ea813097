export const es = {
  name: "Español",
  region: "419",
  // "y" becomes "e" before the sound of i: "Ana e Hilda", but "agua y hielo".
  and: (others: string, last: string) =>
    `${others} ${/^h?[ií](?![aeouáéó])/i.test(last) ? "e" : "y"} ${last}`,
  app: () => import("./app"),
};
