import {
  type Day,
  daySchema,
  type UserId,
  userIdSchema,
  type Week,
  weekSchema,
} from "@shiftpoints/contract";
import { compareText, type LocalDate, weekStartOf } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { requestTo } from "../http/request";
import type { Resource } from "./resource";

const OWN = "me";

/** Storage may have had no room for some of its days. */
const storedWeekSchema = z.extend(weekSchema, { days: z.array(daySchema) });

const isWhole = (week: Week) => week.days.length === 7;

/** Without `memberId` the week is the user's own. */
export type WeekAddress = { start: LocalDate; memberId?: UserId };

/** The week that holds `date`. Days and tasks are cached only as parts of a week. */
export function weekResource(date: LocalDate, memberId?: UserId): Resource<Week> {
  const start = weekStartOf(date);
  return {
    key: `week.${memberId ?? OWN}.${start}`,
    ...requestTo("GET /week", { query: { start, userId: memberId } }),
    storedSchema: storedWeekSchema,
    keepNewer: withNewerDays,
    // A sync and the phone's completions say nothing about a colleague's week.
    ...(!memberId && { revisionOf: revisionOfWeek, agreesWithSync: isWhole, afterCompletion }),
  };
}

/** Every day that a week's answer holds, oldest first. */
export const daysOf = (week: Week): Day[] => [...week.earlierDays, ...week.days];

/** The revision that all of its days have reached. */
export const revisionOfWeek = ({ days }: Week) =>
  days.length > 0 ? Math.min(...days.map((day) => day.revision)) : 0;

/** The week with `day` in place of its own copy of it, unless that copy is the newer. */
export function withDay(week: Week, day: Day): Week {
  const replace = (held: Day) =>
    held.date === day.date && held.revision <= day.revision ? day : held;
  return { ...week, days: week.days.map(replace), earlierDays: week.earlierDays.map(replace) };
}

function afterCompletion(week: Week, completed: Day): Week {
  const { days, earlierDays } = withDay(week, completed);
  const raise = (day: Day) => ({ ...day, revision: Math.max(day.revision, completed.revision) });
  return { ...week, days: days.map(raise), earlierDays: earlierDays.map(raise) };
}

function withNewerDays(held: Week, incoming: Week): Week {
  const isNoOlder = daysOf(held).every((day) => day.revision <= revisionOfWeek(incoming));
  if (isNoOlder && isWhole(incoming)) return incoming;
  // Which earlier days belong is for the later answer to say.
  const later = revisionOfWeek(held) >= revisionOfWeek(incoming) ? held : incoming;
  return {
    start: incoming.start,
    days: newestDays([...held.days, ...incoming.days]),
    earlierDays: newestDays([...held.earlierDays, ...incoming.earlierDays]).filter(({ date }) =>
      later.earlierDays.some((day) => day.date === date),
    ),
  };
}

/** Each date once, in its copy with the highest revision, oldest first. */
export function newestDays(days: readonly Day[]): Day[] {
  const byDate = new Map<LocalDate, Day>();
  for (const day of days) {
    if (day.revision >= (byDate.get(day.date)?.revision ?? 0)) byDate.set(day.date, day);
  }
  return [...byDate.values()].sort((a, b) => compareText(a.date, b.date));
}

export const tasksOf = (week: Week) => daysOf(week).flatMap((day) => day.tasks);

export function weekAddressOf(key: string): WeekAddress | null {
  const [kind, member, start] = key.split(".");
  if (kind !== "week" || !start) return null;
  return { start, memberId: member === OWN ? undefined : userIdSchema.parse(member) };
}
