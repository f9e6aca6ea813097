import type { RoutineId, UserId } from "@shiftpoints/contract";
import { type EventDetails, listPlaces, memberships } from "@shiftpoints/infra/schema";
import type { ListPlace, LocalDate } from "@shiftpoints/rules";
import { and, eq, inArray } from "drizzle-orm";

import type { Queryable } from "../infra/database/database";

type Listed = { routineId?: RoutineId | null; date?: LocalDate; dueThrough?: LocalDate };

/** The list that a task was on, though it may since have been moved or deleted. */
export function listOf({ task, events }: { task?: Listed; events: { details: EventDetails }[] }) {
  const { routineId, date } = events.find(({ details }) => details.shared)?.details ?? {};
  return { routineId, date, dueThrough: task?.date === date ? task?.dueThrough : date };
}

/** When someone was on a task's list: that of its date, or of the day for which it was reopened. */
export async function readListPlaces(
  db: Queryable,
  userId: UserId,
  { routineId, date, dueThrough = date }: Listed,
): Promise<ListPlace[]> {
  if (!routineId || !date || !dueThrough) return [];
  const { active, endedAt } = memberships;
  const places = await db
    .select({ since: listPlaces.since, until: listPlaces.until, active, endedAt })
    .from(listPlaces)
    .innerJoin(memberships, eq(memberships.id, listPlaces.membershipId))
    .where(
      and(
        eq(memberships.userId, userId),
        eq(listPlaces.routineId, routineId),
        inArray(listPlaces.date, [date, dueThrough]),
      ),
    );
  // Her going ends the places of past dates too, which no routine changes any more.
  return places.map((place) => ({
    since: place.since,
    until: place.until ?? (place.active ? null : (place.endedAt ?? place.since)),
  }));
}
