import { type Week, weekSchema } from "@shiftpoints/contract";
import { type LocalDate, weekStartOf } from "@shiftpoints/rules";

import type { Resource } from "./resource";

const OWN = "me";

/** Without `memberId` the week is the user's own. */
export type WeekAddress = { start: LocalDate; memberId?: string };

/** The week that holds `date`. Its days and tasks have no other home in the cache. */
export function weekResource(date: LocalDate, memberId?: string): Resource<Week> {
  const start = weekStartOf(date);
  return {
    key: `week.${memberId ?? OWN}.${start}`,
    path: "/week",
    params: { start, userId: memberId },
    schema: weekSchema,
    revisionOf: memberId ? undefined : (week) => Math.min(...week.days.map((day) => day.revision)),
    keepNewer(held, incoming) {
      const days = incoming.days.map((day, index) => {
        const heldDay = held.days[index];
        return heldDay && heldDay.revision > day.revision ? heldDay : day;
      });
      return days.every((day, index) => day === incoming.days[index])
        ? incoming
        : { ...incoming, days };
    },
  };
}

export const tasksOf = (week: Week) => week.days.flatMap((day) => day.tasks);

export function weekAddressOf(key: string): WeekAddress | null {
  const [kind, member, start] = key.split(".");
  if (kind !== "week" || !start) return null;
  return { start, memberId: member === OWN ? undefined : member };
}
