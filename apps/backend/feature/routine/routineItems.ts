import { randomUUID } from "node:crypto";

import type { RoutineItem, RoutineItemRequest } from "@shiftpoints/contract";

/**
 * The items of a request. One without an id takes that of a held item with its title, since as a
 * new item it would lose its late task, and make a completed one again.
 */
export function toItems(sent: RoutineItemRequest[], held: RoutineItem[] = []): RoutineItem[] {
  const unclaimed = new Set(held.filter((item) => !sent.some(({ id }) => id === item.id)));

  function idForTitle(title: string) {
    const namesake = [...unclaimed].find((item) => item.title === title);
    if (!namesake) return randomUUID();
    unclaimed.delete(namesake);
    return namesake.id;
  }

  return sent.map(({ id, description, ...fields }) => ({
    ...fields,
    id: id ?? idForTitle(fields.title),
    description: description ?? "",
  }));
}
