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

import { isSame, type OwnResource } from "../http/copy";
import { requestTo } from "../http/request";

const OWN = "me";

/** Storage may have had no room for some of its days. */
const storedWeekSchema = z.extend(weekSchema, { days: z.array(daySchema) });

const isWhole = (week: Week) => week.days.length === 7;

/** Without `memberId` the week is the user's own. */
export type WeekAddress = { start: LocalDate; memberId?: UserId };

/** The week that holds `date`. Days and tasks are cached only as parts of a week. */
export function weekResource(date: LocalDate, memberId?: UserId): OwnResource<Week> {
  const start = weekStartOf(date);
  return {
    key: `week.${memberId ?? OWN}.${start}`,
    ...requestTo("GET /week", { query: { start, userId: memberId } }),
    storedSchema: storedWeekSchema,
    revisionOf: revisionOfWeek,
    agreesWithSync: isWhole,
    withNewerParts: withNewerDays,
  };
}

/** Every day that a week's answer holds, oldest first. */
export const daysOf = (week: Week): Day[] => [...week.earlierDays, ...week.days];

/** The revision that all of its days have reached. */
export const revisionOfWeek = ({ days }: Week) =>
  days.length > 0 ? Math.min(...days.map((day) => day.revision)) : 0;

/** The week with each of `others` in place of its own copy of that day, unless that is the newer. */
export function withDays(week: Week, others: readonly Day[]): Week {
  const replace = (held: Day) =>
    others.find(({ date, revision }) => date === held.date && revision >= held.revision) ?? held;
  return { ...week, days: week.days.map(replace), earlierDays: week.earlierDays.map(replace) };
}

/** A completion or a flag can have put one day of an older week ahead. */
function withNewerDays(week: Week, older: Week): Week {
  // Which earlier days belong is for the newer week to say.
  const { earlierDays } = withDays(week, newestDays([...older.earlierDays, ...week.earlierDays]));
  const merged = { ...week, days: newestDays([...older.days, ...week.days]), earlierDays };
  return isSame(week, merged) ? week : merged;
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
