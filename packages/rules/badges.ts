import {
  addDays,
  compareText,
  type Instant,
  instantAt,
  type LocalDate,
  laterOf,
  toInstant,
  weekStartOf,
} from "./calendar";
import type { DayTally } from "./day";
import type { Credit } from "./history";

export type BadgeDay = Pick<DayTally, "date" | "tasks" | "completed"> & {
  lastCompletedAt: Instant | null;
};

export type BadgeFacts = {
  /** Each day that has tasks that count, oldest first. */
  days: readonly BadgeDay[];
  credits: readonly Pick<Credit, "earnedAt" | "amount">[];
  today: LocalDate;
  zone: string;
};

export const isFullyCompleted = (day: Pick<DayTally, "tasks" | "completed">): boolean =>
  day.tasks > 0 && day.completed === day.tasks;

/** Whether a change to a day could make the facts stop showing a badge that they show now. */
export function mayTakeBadgeEvidence(before: DayTally, after: DayTally, today: LocalDate): boolean {
  const losesPoints = after.completed < before.completed || after.bonusPoints < before.bonusPoints;
  const isNoLongerFull = isFullyCompleted(before) && !isFullyCompleted(after);
  // A past day without tasks may lie inside a streak or a perfect week.
  const fillsPastGap = before.tasks === 0 && before.date < today;
  return losesPoints || isNoLongerFull || fillsPastGap;
}

const lastCompletionOf = (days: readonly BadgeDay[], earliest: Instant): Instant =>
  days.reduce((latest, day) => laterOf(latest, day.lastCompletedAt ?? latest), earliest);

function pointsReachedAt({ credits }: BadgeFacts, points: number): Instant | null {
  let total = 0;
  for (const credit of [...credits].sort((a, b) => compareText(a.earnedAt, b.earnedAt))) {
    total += credit.amount;
    if (total >= points) return credit.earnedAt;
  }
  return null;
}

/** Days without tasks are not in the list, so they neither count nor break a streak. */
function streakReachedAt({ days }: BadgeFacts, length: number): Instant | null {
  let streak: BadgeDay[] = [];
  for (const day of days) {
    streak = isFullyCompleted(day) ? [...streak, day] : [];
    if (streak.length === length) return lastCompletionOf(streak, "");
  }
  return null;
}

function fullWeekEndedAt({ days, today, zone }: BadgeFacts): Instant | null {
  for (let first = 0, next = 0; first < days.length; first = next) {
    const nextMonday = addDays(weekStartOf(days[first]?.date ?? today), 7);
    if (nextMonday > today) break;
    while ((days[next]?.date ?? nextMonday) < nextMonday) next += 1;
    const week = days.slice(first, next);
    if (week.every(isFullyCompleted)) {
      return lastCompletionOf(week, toInstant(instantAt(nextMonday, "00:00", zone)));
    }
  }
  return null;
}

export const BADGE_IDS = [
  "first_task",
  "streak_5",
  "week_100pct",
  "points_500",
  "points_2000",
] as const;

export type Badge = {
  id: (typeof BADGE_IDS)[number];
  /** The list in `BadgeFacts` that decides it. */
  reads: "days" | "credits";
  /** When these facts first met the rule, if they do. Keeping a badge is the caller's job. */
  earnedAt: (facts: BadgeFacts) => Instant | null;
};

export const BADGES: readonly Badge[] = [
  {
    id: "first_task",
    reads: "credits",
    // Every completion has a credit, even one of 0 points.
    earnedAt: (facts) => pointsReachedAt(facts, 0),
  },
  {
    id: "streak_5",
    reads: "days",
    earnedAt: (facts) => streakReachedAt(facts, 5),
  },
  {
    id: "week_100pct",
    reads: "days",
    earnedAt: fullWeekEndedAt,
  },
  {
    id: "points_500",
    reads: "credits",
    earnedAt: (facts) => pointsReachedAt(facts, 500),
  },
  {
    id: "points_2000",
    reads: "credits",
    earnedAt: (facts) => pointsReachedAt(facts, 2000),
  },
];
