import { hash } from "node:crypto";

/** The same seed gives the same throws. */
export function createDice(seed: number) {
  let throws = 0;
  const fraction = () =>
    Number.parseInt(hash("sha1", `${seed}/${throws++}`).slice(0, 8), 16) / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (probability: number) => fraction() < probability,
    /** Undefined for an empty list. */
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
